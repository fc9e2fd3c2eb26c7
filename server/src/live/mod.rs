//! Live updates: hints over a WebSocket that something changed. Correctness never depends on them.
//!
//! A writer calls `send_update`. In each server process, the `LiveListener` receives the update from
//! PostgreSQL and the `LiveHub` forwards it to the connections that subscribed to its topic.

mod catalog_pacer;
mod connection;
mod handlers;
mod hub;
mod listener;
mod updates;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::hub::LiveHub;
pub use self::listener::LiveListener;
pub use self::updates::{LiveUpdate, send_update, send_updates};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::open_live_connection);
}
