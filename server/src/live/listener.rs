//! Receives the updates of every server process through PostgreSQL's LISTEN.

use std::convert::Infallible;
use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use apalis_postgres::PgListener;
use tokio::task::JoinSet;
use tokio::time::sleep;

use super::catalog_pacer::CatalogPacer;
use super::updates::NOTIFY_CHANNEL;
use super::{LiveHub, LiveUpdate};

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// Live updates cause at most 2,000 catalog requests a second, per event and process.
const CATALOG_DELAY_PER_SUBSCRIBER: Duration = Duration::from_micros(500);

/// Forwards updates to the hub until it is dropped.
pub struct LiveListener {
    _tasks: JoinSet<()>,
}

impl LiveListener {
    pub fn start_forwarding(database_url: &str, hub: Data<LiveHub>) -> Self {
        let mut tasks = JoinSet::new();
        tasks.spawn(supervise_listener(database_url.to_owned(), hub));
        Self { _tasks: tasks }
    }
}

async fn supervise_listener(database_url: String, hub: Data<LiveHub>) {
    let mut is_reconnect = false;
    loop {
        let Err(error) = forward_updates(&database_url, &hub, is_reconnect).await;
        tracing::warn!("live update listener failed and reconnects in {RECONNECT_DELAY:?}: {error:#}");
        is_reconnect = true;
        sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_updates(
    database_url: &str,
    hub: &Data<LiveHub>,
    is_reconnect: bool,
) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect(database_url).await?;
    listener.eager_reconnect(false);
    listener.listen(NOTIFY_CHANNEL).await?;
    if is_reconnect {
        hub.report_lost_updates();
        tracing::info!("live update listener reconnected");
    }
    let mut catalog_pacer = CatalogPacer::new(hub.clone().into_inner(), CATALOG_DELAY_PER_SUBSCRIBER);
    loop {
        // `recv` would reconnect silently, although PostgreSQL discards the notifications in between.
        let notification = listener.try_recv().await?.context("the database connection closed")?;
        match serde_json::from_str(notification.payload()) {
            Ok(LiveUpdate::Catalog { event_id }) => catalog_pacer.schedule_update(event_id),
            Ok(update) => {
                hub.publish_update(update);
            }
            // During a deployment, a newer process can send a variant that this one lacks.
            Err(error) => tracing::warn!(%error, "ignored an unreadable live update"),
        }
    }
}
