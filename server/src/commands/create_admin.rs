use std::io::stdin;

use anyhow::Context;
use clap::Args;
use serde_json::json;

use crate::auth::{PasswordHasher, SignUpRequest};
use crate::config::DatabaseConfig;
use crate::database::Database;
use crate::database::migrations::require_current_schema;
use crate::language::Language;
use crate::users::{self, NewUser};
use crate::validation::parse_input;

#[derive(Args)]
pub struct CreateAdminArguments {
    #[command(flatten)]
    database: DatabaseConfig,

    /// Email address to sign in with.
    #[arg(long)]
    email: String,

    /// Name shown to other users.
    #[arg(long)]
    display_name: String,
}

pub async fn create_admin(arguments: CreateAdminArguments) -> anyhow::Result<()> {
    require_current_schema(&arguments.database.database_url)?;
    let password = stdin().lines().next().context("expected the password on standard input")??;
    let request: SignUpRequest = parse_input(json!({
        "email": arguments.email,
        "password": password,
        "displayName": arguments.display_name,
    }))?;

    let new_user = NewUser {
        email: Some(request.email),
        password_hash: Some(PasswordHasher::default().hash_password(request.password).await?),
        display_name: request.display_name,
        language: Language::default(),
        is_administrator: true,
    };
    let database = Database::new(&arguments.database);
    let user = database.write(move |connection| users::queries::insert_user(connection, &new_user)).await?;
    println!("{}", user.id);
    Ok(())
}
