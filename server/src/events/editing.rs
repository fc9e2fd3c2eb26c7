//! Editing an event's settings. The caller holds the event's row lock.

use diesel::PgConnection;

use super::{EventInput, EventRow, EventStatus, errors, queries, require_publishable};
use crate::error::ApiResult;

/// Applies `input` unless it removes a day that circles use or a setting that a published event needs.
pub fn edit_event(
    connection: &mut PgConnection,
    event: &EventRow,
    input: &EventInput,
) -> ApiResult<EventRow> {
    if event.status == EventStatus::Published {
        require_publishable(input)?;
    }
    if let Some(last_used_day) = queries::find_last_used_day(connection, event.id)?
        && last_used_day > input.count_days()
    {
        return Err(errors::day_in_use(last_used_day));
    }
    queries::update_event(connection, event.id, input)
}
