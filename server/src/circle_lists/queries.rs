use diesel::prelude::*;
use diesel::sql_types::Integer;
use diesel::upsert::excluded;
use itertools::Itertools;

use super::changes::CircleListChanges;
use crate::bulk_insert::INSERT_CHUNK_SIZE;
use crate::catalog::versions::increment_catalog_version;
use crate::error::ApiResult;
use crate::ids::{CircleId, EventId, ParticipationId};
use crate::placements::{CircleListing, StoredParticipation, write_assignments};
use crate::schema::{circles, participations};

pub fn write_changes(
    connection: &mut PgConnection,
    event_id: EventId,
    changes: &CircleListChanges,
    withdrawn_ids: &[ParticipationId],
) -> ApiResult<()> {
    if changes.participations.is_empty() && withdrawn_ids.is_empty() {
        return Ok(());
    }
    let catalog_version = increment_catalog_version(connection, event_id)?;
    diesel::update(participations::table.filter(participations::id.eq_any(withdrawn_ids)))
        .set((
            participations::withdrawn_at.eq(diesel::dsl::now),
            participations::catalog_version.eq(catalog_version),
        ))
        .execute(connection)?;
    for chunk in changes.circles.chunks(INSERT_CHUNK_SIZE) {
        upsert_circles(connection, chunk)?;
    }
    for chunk in changes.participations.chunks(INSERT_CHUNK_SIZE) {
        upsert_participations(connection, chunk, catalog_version)?;
    }
    unlink_artworks_of_other_circles(connection, event_id)?;
    Ok(write_assignments(connection, event_id, &changes.assignments)?)
}

/// A participation moves to another circle when a list gains or loses its external IDs. The artworks do not move.
fn unlink_artworks_of_other_circles(connection: &mut PgConnection, event_id: EventId) -> QueryResult<usize> {
    const STATEMENT: &str = "
        UPDATE products SET artwork_id = NULL
        FROM participations, artworks
        WHERE participations.id = products.participation_id AND artworks.id = products.artwork_id
            AND participations.event_id = $1 AND artworks.circle_id <> participations.circle_id";
    diesel::sql_query(STATEMENT).bind::<Integer, _>(event_id).execute(connection)
}

fn upsert_circles(
    connection: &mut PgConnection,
    listings: &[(CircleId, CircleListing)],
) -> QueryResult<usize> {
    diesel::insert_into(circles::table)
        .values(listings.iter().map(|(id, listing)| (circles::id.eq(id), listing)).collect_vec())
        .on_conflict(circles::id)
        .do_update()
        .set((
            circles::name.eq(excluded(circles::name)),
            circles::name_kana.eq(excluded(circles::name_kana)),
            circles::rep_name.eq(excluded(circles::rep_name)),
            circles::rep_name_kana.eq(excluded(circles::rep_name_kana)),
            circles::genre.eq(excluded(circles::genre)),
        ))
        .execute(connection)
}

fn upsert_participations(
    connection: &mut PgConnection,
    rows: &[StoredParticipation],
    catalog_version: i32,
) -> QueryResult<usize> {
    diesel::insert_into(participations::table)
        .values(
            rows.iter().map(|row| (row, participations::catalog_version.eq(catalog_version))).collect_vec(),
        )
        .on_conflict(participations::id)
        .do_update()
        .set((
            participations::circle_id.eq(excluded(participations::circle_id)),
            participations::external_id.eq(excluded(participations::external_id)),
            participations::day.eq(excluded(participations::day)),
            participations::published.eq(excluded(participations::published)),
            participations::withdrawn_at.eq(excluded(participations::withdrawn_at)),
            participations::catalog_version.eq(catalog_version),
        ))
        .execute(connection)
}
