use diesel::prelude::*;
use itertools::Itertools;

use super::records::SpaceIdSet;
use crate::ids::{EventId, ParticipationId, SpaceId};
use crate::imports::bulk::INSERT_CHUNK_SIZE;
use crate::schema::{participations, placements};

/// All the spaces that one participation is to hold.
pub struct Assignment {
    pub participation_id: ParticipationId,
    pub day: i32,
    pub space_ids: SpaceIdSet,
}

#[derive(Insertable)]
#[diesel(table_name = placements, treat_none_as_default_value = false)]
struct NewPlacement {
    space_id: SpaceId,
    day: i32,
    participation_id: ParticipationId,
}

/// Replaces the spaces of each assigned participation. Withdrawn participations release theirs first.
pub fn write_assignments(
    connection: &mut PgConnection,
    event_id: EventId,
    assignments: &[Assignment],
) -> QueryResult<()> {
    let mut released_ids: Vec<ParticipationId> = participations::table
        .filter(participations::event_id.eq(event_id))
        .filter(participations::withdrawn_at.is_not_null())
        .select(participations::id)
        .load(connection)?;
    released_ids.extend(assignments.iter().map(|assignment| assignment.participation_id));
    diesel::delete(placements::table.filter(placements::participation_id.eq_any(released_ids)))
        .execute(connection)?;

    let new_placements = assignments
        .iter()
        .flat_map(|&Assignment { participation_id, day, ref space_ids }| {
            space_ids.iter().map(move |&space_id| NewPlacement { space_id, day, participation_id })
        })
        .collect_vec();
    for chunk in new_placements.chunks(INSERT_CHUNK_SIZE) {
        diesel::insert_into(placements::table).values(chunk).execute(connection)?;
    }
    Ok(())
}
