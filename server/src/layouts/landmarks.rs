//! Changes an event's landmarks. The caller holds the event's row lock.

use diesel::prelude::*;
use itertools::Itertools;
use uuid::Uuid;

use super::definitions::{LandmarkDefinition, MAX_LANDMARK_COUNT};
use super::files::parse_landmark_file;
use super::guard::require_halls;
use super::{HallNames, errors};
use crate::catalog::versions::record_layout_change;
use crate::error::ApiResult;
use crate::ids::{EventId, LandmarkId};
use crate::schema::landmarks;
use crate::spaces::Landmark;
use crate::tables::TableFile;

pub fn insert_landmark(
    connection: &mut PgConnection,
    event_id: EventId,
    definition: &LandmarkDefinition,
    idempotency_key: Option<Uuid>,
) -> ApiResult<Landmark> {
    if let Some(key) = idempotency_key
        && let Some(landmark_id) = find_landmark_id_by_key(connection, event_id, key)?
    {
        return update_landmark(connection, event_id, landmark_id, definition);
    }
    require_halls(connection, event_id, [&definition.hall])?;
    if list_definitions(connection, event_id)?.len() as u64 >= MAX_LANDMARK_COUNT {
        return Err(errors::too_many_landmarks());
    }
    record_layout_change(connection, event_id)?;
    Ok(diesel::insert_into(landmarks::table)
        .values((
            landmarks::event_id.eq(event_id),
            definition,
            landmarks::idempotency_key.eq(idempotency_key),
        ))
        .returning(Landmark::as_returning())
        .get_result(connection)?)
}

pub fn update_landmark(
    connection: &mut PgConnection,
    event_id: EventId,
    landmark_id: LandmarkId,
    definition: &LandmarkDefinition,
) -> ApiResult<Landmark> {
    require_halls(connection, event_id, [&definition.hall])?;
    record_layout_change(connection, event_id)?;
    Ok(diesel::update(landmarks::table.find(landmark_id).filter(landmarks::event_id.eq(event_id)))
        .set(definition)
        .returning(Landmark::as_returning())
        .get_result(connection)?)
}

/// Returns the deleted landmark.
pub fn delete_landmark(
    connection: &mut PgConnection,
    event_id: EventId,
    landmark_id: LandmarkId,
) -> ApiResult<Landmark> {
    record_layout_change(connection, event_id)?;
    Ok(diesel::delete(landmarks::table.find(landmark_id).filter(landmarks::event_id.eq(event_id)))
        .returning(Landmark::as_returning())
        .get_result(connection)?)
}

/// Replaces all of the event's landmarks.
pub fn replace_landmarks(
    connection: &mut PgConnection,
    event_id: EventId,
    definitions: &[LandmarkDefinition],
) -> ApiResult<()> {
    require_halls(connection, event_id, definitions.iter().map(|definition| &definition.hall))?;
    if list_definitions(connection, event_id)? == definitions {
        return Ok(());
    }
    record_layout_change(connection, event_id)?;
    diesel::delete(landmarks::table.filter(landmarks::event_id.eq(event_id))).execute(connection)?;
    let rows = definitions.iter().map(|definition| (landmarks::event_id.eq(event_id), definition));
    diesel::insert_into(landmarks::table).values(rows.collect_vec()).execute(connection)?;
    Ok(())
}

/// Replaces all of the event's landmarks with those in `file`, and returns them.
pub fn import_landmark_file(
    connection: &mut PgConnection,
    event_id: EventId,
    file: &TableFile,
) -> ApiResult<Vec<LandmarkDefinition>> {
    let definitions = parse_landmark_file(file, &HallNames::load_stored_names(connection, event_id)?)?;
    replace_landmarks(connection, event_id, &definitions)?;
    Ok(definitions)
}

fn find_landmark_id_by_key(
    connection: &mut PgConnection,
    event_id: EventId,
    idempotency_key: Uuid,
) -> QueryResult<Option<LandmarkId>> {
    landmarks::table
        .filter(landmarks::event_id.eq(event_id))
        .filter(landmarks::idempotency_key.eq(idempotency_key))
        .select(landmarks::id)
        .first(connection)
        .optional()
}

fn list_definitions(
    connection: &mut PgConnection,
    event_id: EventId,
) -> QueryResult<Vec<LandmarkDefinition>> {
    landmarks::table
        .filter(landmarks::event_id.eq(event_id))
        .order(landmarks::id)
        .select(LandmarkDefinition::as_select())
        .load(connection)
}
