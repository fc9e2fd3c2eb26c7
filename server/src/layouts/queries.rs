use diesel::prelude::*;
use diesel::upsert::excluded;

use super::definitions::SpaceDefinition;
use super::find_overlaps;
use super::model::Layout;
use crate::bulk_insert::INSERT_CHUNK_SIZE;
use crate::error::ApiResult;
use crate::ids::{EventId, SpaceId};
use crate::schema::{landmarks, placements, spaces};
use crate::spaces::{list_landmarks, list_spaces};

#[derive(PartialEq, Queryable, Selectable, Insertable)]
#[diesel(table_name = spaces, treat_none_as_default_value = false)]
pub struct StoredSpace {
    pub id: SpaceId,
    pub event_id: EventId,
    pub sort_order: i32,
    #[diesel(embed)]
    pub definition: SpaceDefinition,
}

pub fn load_layout(connection: &mut PgConnection, event_id: EventId) -> ApiResult<Layout> {
    let spaces = list_spaces(connection, event_id)?;
    Ok(Layout { overlaps: find_overlaps(&spaces), spaces, landmarks: list_landmarks(connection, event_id)? })
}

pub fn list_stored_spaces(connection: &mut PgConnection, event_id: EventId) -> QueryResult<Vec<StoredSpace>> {
    spaces::table
        .filter(spaces::event_id.eq(event_id))
        .order(spaces::sort_order)
        .select(StoredSpace::as_select())
        .load(connection)
}

pub fn list_halls(connection: &mut PgConnection, event_id: EventId) -> QueryResult<Vec<String>> {
    spaces::table.filter(spaces::event_id.eq(event_id)).select(spaces::hall).distinct().load(connection)
}

pub fn upsert_spaces(connection: &mut PgConnection, changed_spaces: &[StoredSpace]) -> QueryResult<()> {
    for chunk in changed_spaces.chunks(INSERT_CHUNK_SIZE) {
        diesel::insert_into(spaces::table)
            .values(chunk)
            .on_conflict(spaces::id)
            .do_update()
            .set((
                spaces::x.eq(excluded(spaces::x)),
                spaces::y.eq(excluded(spaces::y)),
                spaces::w.eq(excluded(spaces::w)),
                spaces::h.eq(excluded(spaces::h)),
                spaces::rotation.eq(excluded(spaces::rotation)),
                spaces::sort_order.eq(excluded(spaces::sort_order)),
            ))
            .execute(connection)?;
    }
    Ok(())
}

/// Deletes the spaces, their placements, and the landmarks of halls that have no spaces left.
pub fn delete_spaces(
    connection: &mut PgConnection,
    event_id: EventId,
    space_ids: &[SpaceId],
) -> QueryResult<()> {
    diesel::delete(placements::table.filter(placements::space_id.eq_any(space_ids))).execute(connection)?;
    diesel::delete(spaces::table.filter(spaces::id.eq_any(space_ids))).execute(connection)?;
    let halls = list_halls(connection, event_id)?;
    diesel::delete(
        landmarks::table.filter(landmarks::event_id.eq(event_id)).filter(landmarks::hall.ne_all(halls)),
    )
    .execute(connection)?;
    Ok(())
}
