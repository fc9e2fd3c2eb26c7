use diesel::PgConnection;

use super::{EventRow, errors, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::organizers::queries::is_organizer;

/// Returns the event if `user` organizes it or is an administrator.
///
/// Other users get 403 whether or not `event_id` exists, so that they cannot discover drafts.
pub fn require_organizer(
    connection: &mut PgConnection,
    user: &CurrentUser,
    event_id: EventId,
) -> ApiResult<EventRow> {
    if !user.is_administrator && !is_organizer(connection, user.id, event_id)? {
        return Err(errors::organizer_required());
    }
    queries::find_event(connection, event_id)
}
