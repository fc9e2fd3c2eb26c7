//! Publishes updates to every server process through PostgreSQL's NOTIFY.

use anyhow::Context;
use diesel::prelude::*;
use diesel::sql_types::{Array, Text};
use serde::{Deserialize, Serialize};

use crate::error::ApiResult;
use crate::ids::{ApplicationId, EventId, UserId};

pub const NOTIFY_CHANNEL: &str = "live_updates";

/// An update with a `user_id` goes to that user's connections only.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum LiveUpdate {
    Catalog { event_id: EventId },
    Checks { user_id: UserId, event_id: EventId },
    Application { user_id: UserId, application_id: ApplicationId },
    Messages { user_id: UserId },
}

/// Sends `update` when the caller's transaction commits. A rollback discards it.
pub fn notify(connection: &mut PgConnection, update: &LiveUpdate) -> ApiResult<()> {
    notify_all(connection, &[*update])
}

/// Like `notify`, with one statement for all `updates`.
pub fn notify_all(connection: &mut PgConnection, updates: &[LiveUpdate]) -> ApiResult<()> {
    if updates.is_empty() {
        return Ok(());
    }
    let payloads: Result<Vec<String>, _> = updates.iter().map(serde_json::to_string).collect();
    diesel::sql_query("SELECT pg_notify($1, payload) FROM unnest($2) AS payload")
        .bind::<Text, _>(NOTIFY_CHANNEL)
        .bind::<Array<Text>, _>(payloads.context("cannot serialize a live update")?)
        .execute(connection)?;
    Ok(())
}
