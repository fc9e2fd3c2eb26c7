use diesel::dsl::exists;
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::ids::{EventId, UserId};
use crate::schema::{event_organizers, users};
use crate::users::UserRow;

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = users)]
#[serde(rename_all = "camelCase")]
pub struct Organizer {
    #[diesel(column_name = id)]
    user_id: UserId,
    display_name: String,
}

pub(super) fn list_organizers(connection: &mut PgConnection, event_id: EventId) -> ApiResult<Vec<Organizer>> {
    Ok(event_organizers::table
        .inner_join(users::table)
        .filter(event_organizers::event_id.eq(event_id))
        .order((users::display_name, users::id))
        .select(Organizer::as_select())
        .load(connection)?)
}

/// Returns whether `user` is an administrator or the organizer of an event.
pub fn manages_any_event(connection: &mut PgConnection, user: &UserRow) -> ApiResult<bool> {
    if user.is_administrator {
        return Ok(true);
    }
    let appointments = event_organizers::table.filter(event_organizers::user_id.eq(user.id));
    Ok(diesel::select(exists(appointments)).get_result(connection)?)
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

pub(super) fn delete_organizer(
    connection: &mut PgConnection,
    event_id: EventId,
    user_id: UserId,
) -> ApiResult<()> {
    diesel::delete(event_organizers::table.find((event_id, user_id))).execute(connection)?;
    Ok(())
}
