use diesel::prelude::*;
use diesel::sql_types::{Array, Integer, Nullable, Text};
use itertools::Itertools;

use super::records::{ParticipationRecord, SpaceIdSet, StoredParticipation};
use crate::bulk_insert::INSERT_CHUNK_SIZE;
use crate::ids::{EventId, ParticipationId, SpaceId};
use crate::schema::{circles, participations, placements, spaces};
use crate::spaces::{Space, SpaceRow};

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

/// Lists those of `space_ids` that belong to the event, in space order.
pub fn list_spaces_by_id(
    connection: &mut PgConnection,
    event_id: EventId,
    space_ids: &[SpaceId],
) -> QueryResult<Vec<Space>> {
    let rows = spaces::table
        .filter(spaces::event_id.eq(event_id))
        .filter(spaces::id.eq_any(space_ids))
        .order((spaces::sort_order, spaces::id))
        .select(SpaceRow::as_select())
        .load(connection)?;
    Ok(rows.into_iter().map(Space::from).collect())
}

/// Finds one of `space_ids` that another circle holds on the day of `participation`, with that circle's name.
pub fn find_other_holder(
    connection: &mut PgConnection,
    participation: &StoredParticipation,
    space_ids: &SpaceIdSet,
) -> QueryResult<Option<(Space, String)>> {
    let row: Option<(SpaceRow, String)> = placements::table
        .inner_join(spaces::table)
        .inner_join(participations::table.inner_join(circles::table))
        .filter(placements::space_id.eq_any(space_ids))
        .filter(placements::day.eq(participation.day))
        .filter(participations::id.ne(participation.id))
        .filter(participations::withdrawn_at.is_null())
        .select((SpaceRow::as_select(), circles::name))
        .first(connection)
        .optional()?;
    Ok(row.map(|(space, circle_name)| (space.into(), circle_name)))
}

/// Publishes `records`, and stores the space code of those whose mail is pending. This is one statement, because
/// PostgreSQL checks every foreign key again when a transaction updates a row twice.
pub fn mark_participations_published(
    connection: &mut PgConnection,
    records: &[&ParticipationRecord],
    catalog_version: i32,
) -> QueryResult<usize> {
    const STATEMENT: &str = "
        UPDATE participations
        SET published = true, catalog_version = $1, mailed_space_code = coalesce(record.space_code, mailed_space_code)
        FROM unnest($2, $3) AS record (id, space_code)
        WHERE participations.id = record.id";
    let mailed_space_codes =
        records.iter().map(|record| record.format_space_code().filter(|_| record.is_mail_pending()));
    diesel::sql_query(STATEMENT)
        .bind::<Integer, _>(catalog_version)
        .bind::<Array<Integer>, _>(records.iter().map(|record| record.participation.id).collect_vec())
        .bind::<Array<Nullable<Text>>, _>(mailed_space_codes.collect_vec())
        .execute(connection)
}
