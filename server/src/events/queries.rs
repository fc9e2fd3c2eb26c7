use diesel::dsl::exists;
use diesel::prelude::*;

use super::{EventInput, EventRow, EventStatus};
use crate::catalog::versions::increment_catalog_version;
use crate::error::ApiResult;
use crate::ids::{EventId, UserId};
use crate::schema::{event_organizers, events};

/// Finds an event of any status.
pub fn find_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    Ok(events::table.find(event_id).select(EventRow::as_select()).first(connection)?)
}

/// Finds a published or finished event. A draft is `NotFound`.
pub fn find_public_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    Ok(events::table
        .find(event_id)
        .filter(events::status.ne(EventStatus::Draft))
        .select(EventRow::as_select())
        .first(connection)?)
}

/// Returns the stored values of an event's editable fields.
pub fn find_event_input(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventInput> {
    Ok(events::table.find(event_id).select(EventInput::as_select()).first(connection)?)
}

/// Inserts a draft.
pub fn insert_event(connection: &mut PgConnection, input: &EventInput) -> ApiResult<EventRow> {
    Ok(diesel::insert_into(events::table)
        .values(input)
        .returning(EventRow::as_returning())
        .get_result(connection)?)
}

/// Replaces every field of `input` and increments the catalog version.
pub fn update_event(
    connection: &mut PgConnection,
    event_id: EventId,
    input: &EventInput,
) -> ApiResult<EventRow> {
    increment_catalog_version(connection, event_id)?;
    Ok(diesel::update(events::table.find(event_id))
        .set(input)
        .returning(EventRow::as_returning())
        .get_result(connection)?)
}

pub fn update_event_status(
    connection: &mut PgConnection,
    event_id: EventId,
    status: EventStatus,
) -> ApiResult<EventRow> {
    increment_catalog_version(connection, event_id)?;
    Ok(diesel::update(events::table.find(event_id))
        .set(events::status.eq(status))
        .returning(EventRow::as_returning())
        .get_result(connection)?)
}

pub fn is_organizer(connection: &mut PgConnection, user_id: UserId, event_id: EventId) -> ApiResult<bool> {
    Ok(diesel::select(exists(event_organizers::table.find((event_id, user_id)))).get_result(connection)?)
}

/// Does nothing if the user already organizes the event.
pub fn insert_organizer(connection: &mut PgConnection, event_id: EventId, user_id: UserId) -> ApiResult<()> {
    diesel::insert_into(event_organizers::table)
        .values((event_organizers::event_id.eq(event_id), event_organizers::user_id.eq(user_id)))
        .on_conflict_do_nothing()
        .execute(connection)?;
    Ok(())
}
