//! Replaces stored spaces, writing only what differs. The caller holds the event's row lock.

use std::collections::{HashMap, HashSet};

use diesel::PgConnection;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::definitions::SpaceDefinition;
use super::queries::{self, StoredSpace};
use crate::bulk_insert::reserve_ids;
use crate::catalog::versions::record_layout_change;
use crate::error::ApiResult;
use crate::ids::{EventId, SpaceId};
use crate::placements::{
    ParticipationSummary, RecordScope, load_participation_records, record_public_changes,
};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpaceChanges {
    pub added_count: usize,
    /// Spaces whose position, size or rotation changed.
    pub moved_count: usize,
    pub removed_count: usize,
    /// Placed circles that lose a space, each with the spaces that it held before.
    pub displaced_circles: Vec<ParticipationSummary>,
}

/// The halls whose spaces a change replaces.
pub enum HallScope {
    WholeEvent,
    /// Other halls stay, and existing halls keep their order.
    Halls(HashSet<String>),
}

impl HallScope {
    pub fn from_spaces(spaces: &[SpaceDefinition]) -> Self {
        Self::Halls(spaces.iter().map(|space| &space.hall).dedup().cloned().collect())
    }
}

/// Replaces the spaces in `scope` with `new_spaces`, which must all be in `scope`.
pub fn replace_spaces(
    connection: &mut PgConnection,
    event_id: EventId,
    new_spaces: &[SpaceDefinition],
    scope: &HallScope,
) -> ApiResult<SpaceChanges> {
    let stored_spaces = queries::list_stored_spaces(connection, event_id)?;
    let stored_by_key: HashMap<_, _> =
        stored_spaces.iter().map(|space| (space.definition.get_identity_key(), space)).collect();
    let pairs = merge_spaces(&stored_spaces, new_spaces, scope)
        .into_iter()
        .map(|definition| (definition, stored_by_key.get(&definition.get_identity_key()).copied()))
        .collect_vec();

    let added_count = pairs.iter().filter(|(_, stored)| stored.is_none()).count();
    let mut reserved_ids = reserve_ids(connection, "spaces", added_count)?;
    let mut removed_ids: HashSet<SpaceId> = stored_spaces.iter().map(|space| space.id).collect();
    let mut changed_spaces = Vec::new();
    let mut moved_count = 0;
    for (sort_order, (definition, stored)) in (0..).zip(pairs) {
        let id = stored.map_or_else(|| SpaceId(reserved_ids.take_id()), |stored| stored.id);
        removed_ids.remove(&id);
        if stored.is_some_and(|stored| stored.definition != *definition) {
            moved_count += 1;
        }
        let space = StoredSpace { id, event_id, sort_order, definition: definition.clone() };
        if stored != Some(&space) {
            changed_spaces.push(space);
        }
    }

    if !changed_spaces.is_empty() || !removed_ids.is_empty() {
        record_layout_change(connection, event_id)?;
    }
    queries::upsert_spaces(connection, &changed_spaces)?;
    let displaced_circles = remove_spaces(connection, event_id, &removed_ids)?;
    Ok(SpaceChanges { added_count, moved_count, removed_count: removed_ids.len(), displaced_circles })
}

/// Returns the event's resulting spaces in space order.
fn merge_spaces<'a>(
    stored_spaces: &'a [StoredSpace],
    new_spaces: &'a [SpaceDefinition],
    scope: &HallScope,
) -> Vec<&'a SpaceDefinition> {
    let HallScope::Halls(replaced_halls) = scope else {
        return sort_spaces(new_spaces.iter().collect(), &[]);
    };
    let stored_definitions = stored_spaces.iter().map(|space| &space.definition);
    let stored_halls = stored_definitions.clone().map(|space| space.hall.as_str()).dedup().collect_vec();
    let kept_spaces = stored_definitions.filter(|space| !replaced_halls.contains(&space.hall));
    sort_spaces(kept_spaces.chain(new_spaces).collect(), &stored_halls)
}

/// Orders halls as in `leading_halls` and then by first occurrence, and blocks by first occurrence.
fn sort_spaces<'a>(
    mut spaces: Vec<&'a SpaceDefinition>,
    leading_halls: &[&'a str],
) -> Vec<&'a SpaceDefinition> {
    let halls = leading_halls.iter().copied().chain(spaces.iter().map(|space| space.hall.as_str()));
    let hall_indexes: HashMap<_, usize> = halls.dedup().unique().zip(0..).collect();
    let blocks = spaces.iter().map(|space| (&space.hall, &space.block));
    let block_indexes: HashMap<_, usize> = blocks.dedup().unique().zip(0..).collect();
    spaces.sort_by_cached_key(|&SpaceDefinition { hall, block, number, side, day, .. }| {
        (hall_indexes[hall.as_str()], block_indexes[&(hall, block)], number, side, day)
    });
    spaces
}

fn remove_spaces(
    connection: &mut PgConnection,
    event_id: EventId,
    space_ids: &HashSet<SpaceId>,
) -> ApiResult<Vec<ParticipationSummary>> {
    if space_ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut displaced_records = load_participation_records(connection, event_id, RecordScope::Active)?;
    displaced_records.retain(|record| record.spaces.iter().any(|space| space_ids.contains(&space.id)));
    let published_records =
        displaced_records.iter().filter(|record| record.participation.published).collect_vec();
    record_public_changes(connection, event_id, &published_records)?;
    queries::delete_spaces(connection, event_id, &space_ids.iter().copied().collect_vec())?;
    Ok(displaced_records.iter().map(ParticipationSummary::from).collect())
}
