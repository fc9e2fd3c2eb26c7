use std::net::TcpListener;
use std::time::Duration;

use actix_web::HttpServer;
use actix_web::dev::Server;
use anyhow::Context;

use crate::config::Config;
use crate::console;
use crate::database::migrations::require_current_schema;
use crate::jobs::{JobWorker, run_periodic_tasks};
use crate::live::LiveListener;
use crate::routes::build_app;
use crate::state::AppData;

/// A client that reads only after sending its whole upload needs this time to receive an early refusal.
const CLIENT_DISCONNECT_TIMEOUT: Duration = Duration::from_secs(30);
/// Above the 60 s for which common reverse proxies reuse an idle connection. Actix's default is 5 s.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);
/// How long requests may continue after SIGTERM. An open WebSocket always uses all of it.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 5;

pub async fn run_server(config: Config) -> anyhow::Result<()> {
    require_current_schema(&config.database.database_url)?;
    console::validate_directory(&config)?;
    let listener = TcpListener::bind(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let app_data = AppData::new(config)?;

    let database_url = &app_data.state.config.database.database_url;
    let _live_listener = LiveListener::start_forwarding(database_url, app_data.live_hub.clone());
    let job_worker = JobWorker::start_processing(app_data.state.clone())?;
    tokio::spawn(run_periodic_tasks(app_data.state.clone()));
    build_http_server(app_data, listener)?.await?;
    job_worker.stop_processing().await;
    Ok(())
}

fn build_http_server(app_data: AppData, listener: TcpListener) -> std::io::Result<Server> {
    let server = HttpServer::new(move || build_app(&app_data))
        .client_disconnect_timeout(CLIENT_DISCONNECT_TIMEOUT)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?;
    Ok(server.run())
}
