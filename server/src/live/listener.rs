//! Receives the updates of every server process through PostgreSQL's LISTEN.

use std::convert::Infallible;
use std::time::Duration;

use actix_web::web::Data;
use apalis_postgres::PgListener;
use tokio::task::JoinSet;
use tokio::time::sleep;

use super::LiveHub;
use super::updates::NOTIFY_CHANNEL;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Forwards updates to the hub until it is dropped.
pub struct LiveListener {
    _tasks: JoinSet<()>,
}

impl LiveListener {
    pub fn start(database_url: &str, hub: Data<LiveHub>) -> Self {
        let mut tasks = JoinSet::new();
        tasks.spawn(supervise_listener(database_url.to_owned(), hub));
        Self { _tasks: tasks }
    }
}

/// Updates sent while the connection is down are lost; clients see those changes at their next refresh.
async fn supervise_listener(database_url: String, hub: Data<LiveHub>) {
    loop {
        let Err(error) = forward_updates(&database_url, &hub).await;
        tracing::warn!("live update listener failed and reconnects in {RECONNECT_DELAY:?}: {error:#}");
        sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_updates(database_url: &str, hub: &LiveHub) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect(database_url).await?;
    listener.listen(NOTIFY_CHANNEL).await?;
    loop {
        match serde_json::from_str(listener.recv().await?.payload()) {
            Ok(update) => hub.publish_update(update),
            // During a deployment, a newer process can send a variant that this one lacks.
            Err(error) => tracing::warn!(%error, "ignored an unreadable live update"),
        }
    }
}
