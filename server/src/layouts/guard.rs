use diesel::PgConnection;

use super::{errors, queries};
use crate::error::ApiResult;
use crate::ids::EventId;

/// Fails unless each of `halls` has spaces in the event.
pub fn require_halls<'a>(
    connection: &mut PgConnection,
    event_id: EventId,
    halls: impl IntoIterator<Item = &'a String>,
) -> ApiResult<()> {
    let stored_halls = queries::list_halls(connection, event_id)?;
    match halls.into_iter().find(|hall| !stored_halls.contains(hall)) {
        Some(hall) => Err(errors::unknown_hall(hall)),
        None => Ok(()),
    }
}
