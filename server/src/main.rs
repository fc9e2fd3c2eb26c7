use std::io::{IsTerminal, stderr};

use clap::Parser;
use meguri_server::commands::create_admin::{CreateAdminArguments, create_admin};
use meguri_server::commands::import_event::{ImportEventArguments, import_event};
use meguri_server::commands::serve::run_server;
use meguri_server::config::{Config, DatabaseConfig};
use meguri_server::database::migrations::run_migrations;
use meguri_server::openapi::render_openapi;
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Serve the HTTP API and run background jobs.
    Serve(Box<Config>),
    /// Apply pending database migrations.
    Migrate(DatabaseConfig),
    /// Print the OpenAPI document.
    PrintOpenapi,
    /// Create an administrator. The password is read from standard input.
    CreateAdmin(CreateAdminArguments),
    /// Create or update an event from a directory of files, and print its ID.
    ImportEvent(ImportEventArguments),
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    initialize_logging();
    match Command::parse() {
        Command::Serve(config) => run_server(*config).await,
        Command::Migrate(database) => run_migrations(&database.database_url).await,
        Command::PrintOpenapi => render_openapi().map(|document| print!("{document}")),
        Command::CreateAdmin(arguments) => create_admin(arguments).await,
        Command::ImportEvent(arguments) => import_event(arguments).await,
    }
}

/// Logs to standard error, because standard output carries the result of a subcommand.
fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("info"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(stderr)
        .with_ansi(stderr().is_terminal())
        .init();
}
