//! Settings, read from environment variables or the equivalent command line options.

use std::net::SocketAddr;
use std::path::PathBuf;

use clap::builder::BoolishValueParser;
use clap::{ArgGroup, Args, Parser, value_parser};
use lettre::message::Mailbox;
use url::Url;

use crate::social::OidcConfig;

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of pooled connections.
    #[arg(long, env, default_value_t = 16, value_parser = value_parser!(u32).range(1..))]
    pub database_pool_size: u32,
}

#[derive(Parser, Clone)]
#[command(group(ArgGroup::new("mail_transport").required(true)))]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Key that signs session tokens, at least 32 bytes.
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// IP address and port to listen on, such as 127.0.0.1:8080.
    #[arg(long, env)]
    pub bind_address: SocketAddr,

    /// URL at which clients reach this server.
    #[arg(long, env)]
    pub public_url: Url,

    /// Directory that stores uploaded images and videos.
    #[arg(long, env)]
    pub media_directory: PathBuf,

    /// SMTP server for outgoing mail, such as smtps://user:password@mail.example.com.
    #[arg(long, env, group = "mail_transport", hide_env_values = true)]
    pub smtp_url: Option<String>,

    /// Directory that receives outgoing mail as files, instead of an SMTP server.
    #[arg(long, env, group = "mail_transport")]
    pub mail_directory: Option<PathBuf>,

    /// Sender of outgoing mail, such as "Meguri <no-reply@example.com>".
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Address at which users reach the operator.
    #[arg(long, env)]
    pub contact_email: String,

    #[command(flatten)]
    pub oidc: OidcConfig,

    /// Directory of the built back office, served under /console.
    #[arg(long, env)]
    pub console_directory: Option<PathBuf>,

    /// Take the client's IP address from X-Forwarded-For. By default, only on a loopback connection.
    #[arg(long, env, num_args = 0..=1, default_missing_value = "true", value_parser = BoolishValueParser::new())]
    pub trust_proxy: Option<bool>,
}
