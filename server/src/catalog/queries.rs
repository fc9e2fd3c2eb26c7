//! Reads catalogs. The caller provides one snapshot, so that the version matches the rows.

use std::collections::{BTreeMap, HashMap};

use diesel::dsl::auto_type;
use diesel::prelude::*;
use itertools::Itertools;

use super::model::{Catalog, CatalogCircle, CatalogParticipation, CatalogProduct};
use crate::circles::choose_event_genre;
use crate::error::ApiResult;
use crate::events::queries::find_public_event;
use crate::events::{CircleCounts, Event, is_public};
use crate::ids::{EventId, ParticipationId, SpaceId};
use crate::schema::{applications, circles, events, participations, placements, products, spaces};
use crate::spaces::{list_landmarks, list_spaces};

/// A delta is built per `since_version`. Above this many changed rows, the cached full catalog is cheaper.
const MAX_DELTA_CHANGES: i64 = 1000;
/// Lower than the `catalog_version` of every participation.
const BEFORE_FIRST_VERSION: i32 = -1;

/// Matches the participations that appear in the catalog.
#[auto_type]
pub fn is_listed() -> _ {
    participations::published.and(participations::withdrawn_at.is_null())
}

#[auto_type]
fn is_changed_since(event_id: EventId, version: i32) -> _ {
    participations::event_id.eq(event_id).and(participations::catalog_version.gt(version))
}

/// A draft is `NotFound`.
pub fn find_catalog_version(connection: &mut PgConnection, event_id: EventId) -> ApiResult<i32> {
    Ok(events::table
        .find(event_id)
        .filter(is_public())
        .select(events::catalog_version)
        .get_result(connection)?)
}

pub fn load_full_catalog(
    connection: &mut PgConnection,
    circle_counts: &CircleCounts,
    event_id: EventId,
) -> ApiResult<Catalog> {
    let row = find_public_event(connection, event_id)?;
    let event = circle_counts.build_event(connection, row)?;
    let mut catalog = load_listed_rows(connection, event, BEFORE_FIRST_VERSION)?;
    add_layout(connection, &mut catalog)?;
    Ok(Catalog { full: true, ..catalog })
}

/// Returns `None` above `MAX_DELTA_CHANGES`. A changed layout counts as one change per space.
pub fn load_catalog_delta(
    connection: &mut PgConnection,
    circle_counts: &CircleCounts,
    event_id: EventId,
    since_version: i32,
) -> ApiResult<Option<Catalog>> {
    let row = find_public_event(connection, event_id)?;
    let is_layout_changed = row.layout_catalog_version > since_version;
    let changed_participations = participations::table
        .filter(is_changed_since(event_id, since_version))
        .filter(participations::published);

    let mut change_count: i64 = changed_participations.count().get_result(connection)?;
    if is_layout_changed {
        change_count +=
            spaces::table.filter(spaces::event_id.eq(event_id)).count().get_result::<i64>(connection)?;
    }
    if change_count > MAX_DELTA_CHANGES {
        return Ok(None);
    }

    let event = circle_counts.build_event(connection, row)?;
    let mut catalog = load_listed_rows(connection, event, since_version)?;
    catalog.removed_participation_ids = changed_participations
        .filter(participations::withdrawn_at.is_not_null())
        .order(participations::id)
        .select(participations::id)
        .load(connection)?;
    if is_layout_changed {
        add_layout(connection, &mut catalog)?;
    }
    Ok(Some(catalog))
}

#[derive(Queryable)]
struct ListingRow {
    participation_id: ParticipationId,
    day: i32,
    cut_url: Option<String>,
    application_genre: Option<String>,
    circle: CatalogCircle,
}

/// Loads the listed participations that changed after `since_version`, with their circles and products.
fn load_listed_rows(connection: &mut PgConnection, event: Event, since_version: i32) -> ApiResult<Catalog> {
    let mut space_ids = load_space_ids(connection, event.id, since_version)?;
    let mut circles = BTreeMap::new();
    let mut participations = Vec::new();
    for row in load_listings(connection, event.id, since_version)? {
        let ListingRow { participation_id, day, cut_url, application_genre, mut circle } = row;
        participations.push(CatalogParticipation {
            id: participation_id,
            circle_id: circle.id,
            day,
            space_ids: space_ids.remove(&participation_id).unwrap_or_default(),
            cut_url,
        });
        circle.genre = choose_event_genre(application_genre, circle.genre);
        circles.insert(circle.id, circle);
    }
    Ok(Catalog {
        catalog_version: event.catalog_version,
        layout_version: event.layout_version,
        full: false,
        circles: circles.into_values().collect(),
        participations,
        products: load_products(connection, event.id, since_version)?,
        removed_participation_ids: Vec::new(),
        spaces: None,
        landmarks: None,
        event,
    })
}

fn add_layout(connection: &mut PgConnection, catalog: &mut Catalog) -> ApiResult<()> {
    catalog.spaces = Some(list_spaces(connection, catalog.event.id)?);
    catalog.landmarks = Some(list_landmarks(connection, catalog.event.id)?);
    Ok(())
}

fn load_listings(
    connection: &mut PgConnection,
    event_id: EventId,
    since_version: i32,
) -> ApiResult<Vec<ListingRow>> {
    Ok(participations::table
        .inner_join(circles::table)
        .left_join(applications::table)
        .filter(is_changed_since(event_id, since_version).and(is_listed()))
        .order(participations::id)
        .select((
            participations::id,
            participations::day,
            participations::cut_url,
            applications::genre.nullable(),
            CatalogCircle::as_select(),
        ))
        .load(connection)?)
}

fn load_space_ids(
    connection: &mut PgConnection,
    event_id: EventId,
    since_version: i32,
) -> ApiResult<HashMap<ParticipationId, Vec<SpaceId>>> {
    let rows: Vec<(ParticipationId, SpaceId)> = placements::table
        .inner_join(participations::table)
        .inner_join(spaces::table)
        .filter(is_changed_since(event_id, since_version).and(is_listed()))
        .order((spaces::sort_order, spaces::id))
        .select((placements::participation_id, placements::space_id))
        .load(connection)?;
    Ok(rows.into_iter().into_group_map())
}

fn load_products(
    connection: &mut PgConnection,
    event_id: EventId,
    since_version: i32,
) -> ApiResult<Vec<CatalogProduct>> {
    Ok(products::table
        .inner_join(participations::table)
        .filter(is_changed_since(event_id, since_version).and(is_listed()))
        .order((products::participation_id, products::sort_order, products::id))
        .select(CatalogProduct::as_select())
        .load(connection)?)
}
