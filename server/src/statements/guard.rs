use diesel::prelude::*;

use super::errors;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::schema::{event_organizers, events};

/// Returns the events whose payments `user` may confirm. Fails for a user who organizes none.
pub fn require_organized_events(
    connection: &mut PgConnection,
    user: &CurrentUser,
) -> ApiResult<Vec<EventId>> {
    if user.is_administrator {
        return Ok(events::table.select(events::id).load(connection)?);
    }
    let event_ids: Vec<EventId> = event_organizers::table
        .filter(event_organizers::user_id.eq(user.id))
        .select(event_organizers::event_id)
        .load(connection)?;
    if event_ids.is_empty() {
        return Err(errors::organizer_required());
    }
    Ok(event_ids)
}
