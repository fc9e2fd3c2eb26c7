//! Publishes updates to every server process through PostgreSQL's NOTIFY.

use anyhow::Context;
use diesel::prelude::*;
use diesel::sql_types::{Array, Text};
use serde::{Deserialize, Serialize};

use crate::error::ApiResult;
use crate::ids::{ApplicationId, EventId, UserId};

pub const NOTIFY_CHANNEL: &str = "live_updates";

// Unlike `sql_query`, a typed query is prepared once per connection. Diesel has no type for the `void`
// that `pg_notify` returns; the result is never read.
define_sql_function!(fn pg_notify(channel: Text, payload: Text) -> Text);
define_sql_function!(fn unnest(elements: Array<Text>) -> Text);

/// An update with a `user_id` goes to that user's connections only.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum LiveUpdate {
    Catalog { event_id: EventId },
    Checks { user_id: UserId, event_id: EventId },
    Application { user_id: UserId, application_id: ApplicationId },
    Messages { user_id: UserId },
}

/// Sends `update` when the caller's transaction commits. A rollback discards it.
pub fn send_update(connection: &mut PgConnection, update: &LiveUpdate) -> ApiResult<()> {
    send_updates(connection, &[*update])
}

/// Like `send_update`, with one statement for all `updates`.
pub fn send_updates(connection: &mut PgConnection, updates: &[LiveUpdate]) -> ApiResult<()> {
    if updates.is_empty() {
        return Ok(());
    }
    let payloads: Result<Vec<String>, _> = updates.iter().map(serde_json::to_string).collect();
    let payloads = payloads.context("cannot serialize a live update")?;
    diesel::select(pg_notify(NOTIFY_CHANNEL, unnest(payloads))).execute(connection)?;
    Ok(())
}
