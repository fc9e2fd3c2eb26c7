//! Creating an event from the back office.

use diesel::PgConnection;
use uuid::Uuid;

use super::{EventInput, EventRow, editing, errors, queries, require_organizer};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::organizers::queries::{insert_organizer, manages_any_event};
use crate::users::queries::lock_user;

/// Creates a draft, or replaces the settings of the event that was created with `idempotency_key`.
pub fn create_event(
    connection: &mut PgConnection,
    user: &CurrentUser,
    input: &EventInput,
    idempotency_key: Option<Uuid>,
) -> ApiResult<EventRow> {
    if !manages_any_event(connection, user)? {
        return Err(errors::event_creation_forbidden());
    }
    // The lock serializes the lookup and the insert.
    lock_user(connection, user.id)?;
    if let Some(key) = idempotency_key
        && let Some(event_id) = queries::find_event_id_by_key(connection, key)?
    {
        require_organizer(connection, user, event_id)?;
        let event = queries::lock_event(connection, event_id)?;
        return editing::edit_event(connection, &event, input);
    }

    let event = queries::insert_event(connection, input, idempotency_key)?;
    if !user.is_administrator {
        insert_organizer(connection, event.id, user.id)?;
    }
    Ok(event)
}
