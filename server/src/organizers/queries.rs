use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::ids::{EventId, UserId};
use crate::schema::{event_organizers, users};

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = users)]
#[serde(rename_all = "camelCase")]
pub struct Organizer {
    #[diesel(column_name = id)]
    user_id: UserId,
    display_name: String,
}

pub fn list_organizers(connection: &mut PgConnection, event_id: EventId) -> ApiResult<Vec<Organizer>> {
    Ok(event_organizers::table
        .inner_join(users::table)
        .filter(event_organizers::event_id.eq(event_id))
        .order((users::display_name, users::id))
        .select(Organizer::as_select())
        .load(connection)?)
}

pub fn delete_organizer(connection: &mut PgConnection, event_id: EventId, user_id: UserId) -> ApiResult<()> {
    diesel::delete(event_organizers::table.find((event_id, user_id))).execute(connection)?;
    Ok(())
}
