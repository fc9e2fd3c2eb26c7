use diesel::prelude::*;
use diesel::sql_types::Integer;
use diesel::upsert::excluded;
use itertools::Itertools;

use super::changes::CircleListChanges;
use super::reuse::{CircleMerge, ContentOwners};
use crate::bulk_insert::INSERT_CHUNK_SIZE;
use crate::catalog::versions::increment_catalog_version;
use crate::circles::queries::{clear_profile, has_profile};
use crate::error::ApiResult;
use crate::ids::{CircleId, EventId, ParticipationId};
use crate::placements::{CircleListing, StoredParticipation, write_assignments};
use crate::schema::{artworks, circles, messages, participations, products, reports};

pub fn load_content_owners(connection: &mut PgConnection, event_id: EventId) -> QueryResult<ContentOwners> {
    let has_artworks = diesel::dsl::exists(artworks::table.filter(artworks::circle_id.eq(circles::id)));
    let has_messages = diesel::dsl::exists(messages::table.filter(messages::circle_id.eq(circles::id)));
    let has_reports = diesel::dsl::exists(reports::table.filter(reports::circle_id.eq(circles::id)));
    let circle_ids: Vec<CircleId> = circles::table
        .inner_join(participations::table)
        .filter(participations::event_id.eq(event_id))
        .filter(has_profile().or(has_artworks).or(has_messages).or(has_reports))
        .select(circles::id)
        .load(connection)?;
    let participation_ids: Vec<ParticipationId> = products::table
        .inner_join(participations::table)
        .filter(participations::event_id.eq(event_id))
        .filter(products::artwork_id.is_not_null())
        .select(participations::id)
        .load(connection)?;
    Ok(ContentOwners {
        circle_ids: circle_ids.into_iter().collect(),
        participation_ids: participation_ids.into_iter().collect(),
    })
}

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
    for &(participation_id, circle_id) in &changes.detached_participations {
        diesel::update(participations::table.find(participation_id))
            .set(participations::circle_id.eq(circle_id))
            .execute(connection)?;
    }
    for chunk in changes.participations.chunks(INSERT_CHUNK_SIZE) {
        upsert_participations(connection, chunk, catalog_version)?;
    }
    for merge in &changes.content_merges {
        merge_content(connection, merge)?;
    }
    unlink_artworks_of_other_circles(connection, event_id)?;
    Ok(write_assignments(connection, event_id, &changes.assignments)?)
}

/// Moves the artworks, messages and reports of `source_id` to `target_id`, and fills the empty fields of the latter's
/// profile. The source keeps no copy, which a take-down would miss and a later import could publish again.
fn merge_content(
    connection: &mut PgConnection,
    &CircleMerge { source_id, target_id }: &CircleMerge,
) -> QueryResult<usize> {
    const STATEMENT: &str = "
        UPDATE circles AS target
        SET bio = COALESCE(NULLIF(target.bio, ''), source.bio),
            links = COALESCE(NULLIF(target.links, '{}'), source.links),
            icon_url = COALESCE(target.icon_url, source.icon_url)
        FROM circles AS source
        WHERE source.id = $1 AND target.id = $2";
    diesel::sql_query(STATEMENT)
        .bind::<Integer, _>(source_id)
        .bind::<Integer, _>(target_id)
        .execute(connection)?;
    clear_profile(connection, source_id)?;
    diesel::update(messages::table.filter(messages::circle_id.eq(source_id)))
        .set(messages::circle_id.eq(target_id))
        .execute(connection)?;
    diesel::update(reports::table.filter(reports::circle_id.eq(source_id)))
        .set(reports::circle_id.eq(target_id))
        .execute(connection)?;
    diesel::update(artworks::table.filter(artworks::circle_id.eq(source_id)))
        .set(artworks::circle_id.eq(target_id))
        .execute(connection)
}

/// When a list splits a circle, its artworks stay with only one of the resulting circles.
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
