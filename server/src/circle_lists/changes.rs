//! Computes the rows that a matched circle list adds or changes.

use std::collections::{HashMap, HashSet};

use diesel::{PgConnection, QueryResult};
use itertools::Itertools;

use super::file::{CircleList, ListedParticipation};
use crate::bulk_insert::reserve_ids;
use crate::ids::{CircleId, EventId, ParticipationId};
use crate::placements::{
    Assignment, CircleListing, ParticipationRecord, ParticipationSummary, SpaceIdSet, StoredParticipation,
};

#[derive(Default)]
pub struct CircleListChanges {
    pub circles: Vec<(CircleId, CircleListing)>,
    /// Every participation whose own row, circle or spaces change.
    pub participations: Vec<StoredParticipation>,
    pub assignments: Vec<Assignment>,
    /// The placed participations whose assignment has no spaces, as they were stored.
    pub cleared_placements: Vec<ParticipationSummary>,
}

/// A listed participation and the stored one that it continues.
type MatchedPair<'a> = (&'a ListedParticipation, Option<&'a ParticipationRecord>);

/// `matched_records` is parallel to `list.participations`. `connection` only supplies the IDs of new rows.
pub fn build_changes(
    connection: &mut PgConnection,
    event_id: EventId,
    list: &CircleList,
    matched_records: &[Option<&ParticipationRecord>],
    stored_records: &[ParticipationRecord],
) -> QueryResult<CircleListChanges> {
    let mut pairs_by_circle: Vec<Vec<MatchedPair>> = vec![Vec::new(); list.circles.len()];
    for (listed, &record) in list.participations.iter().zip(matched_records) {
        pairs_by_circle[listed.circle_index].push((listed, record));
    }
    let reused_records = choose_reused_circles(&pairs_by_circle, stored_records);
    let mut circle_ids = reserve_ids(connection, "circles", count_absent_records(&reused_records))?;
    let mut participation_ids =
        reserve_ids(connection, "participations", count_absent_records(matched_records))?;

    let mut changes = CircleListChanges::default();
    for (circle, pairs, reused_record) in itertools::izip!(&list.circles, pairs_by_circle, reused_records) {
        // A circle that splits from another one inherits its listing.
        let source_record = reused_record.or_else(|| pairs.iter().find_map(|&(_, record)| record));
        let listing =
            circle.merge_listing(source_record.map(|record| record.circle.clone()).unwrap_or_default());
        let is_circle_changed = reused_record.map(|record| &record.circle) != Some(&listing);
        let circle_id = reused_record
            .map_or_else(|| CircleId(circle_ids.take_id()), |record| record.participation.circle_id);
        if is_circle_changed {
            changes.circles.push((circle_id, listing));
        }

        for (listed, record) in pairs {
            let stored = record.map(|record| &record.participation);
            let participation = StoredParticipation {
                id: stored.map_or_else(|| ParticipationId(participation_ids.take_id()), |stored| stored.id),
                event_id,
                circle_id,
                application_id: None,
                external_id: circle.external_id.clone().or_else(|| stored?.external_id.clone()),
                day: listed.day,
                published: true,
                withdrawn_at: None,
            };
            let space_ids = choose_space_ids(listed, record);
            if space_ids.is_empty() {
                let placed_record = record.filter(|record| record.is_active() && !record.spaces.is_empty());
                changes.cleared_placements.extend(placed_record.map(ParticipationSummary::from));
            }
            let is_unchanged = record.is_some_and(|record| {
                record.participation == participation && record.collect_space_ids() == space_ids
            });
            if is_circle_changed || !is_unchanged {
                changes.assignments.push(Assignment {
                    participation_id: participation.id,
                    day: listed.day,
                    space_ids,
                });
                changes.participations.push(participation);
            }
        }
    }
    Ok(changes)
}

fn count_absent_records(records: &[Option<&ParticipationRecord>]) -> usize {
    records.iter().filter(|record| record.is_none()).count()
}

/// Returns, for each listed circle, a record whose stored circle it continues. The matched records can belong to
/// several circles, or share one with another listed circle, when a file gains or loses its external IDs.
fn choose_reused_circles<'a>(
    pairs_by_circle: &[Vec<MatchedPair<'a>>],
    stored_records: &[ParticipationRecord],
) -> Vec<Option<&'a ParticipationRecord>> {
    let ids_by_circle_and_day: HashMap<(CircleId, i32), ParticipationId> = stored_records
        .iter()
        .map(|ParticipationRecord { participation, .. }| {
            ((participation.circle_id, participation.day), participation.id)
        })
        .collect();
    // A circle has at most one participation a day, withdrawn ones included.
    let has_day_conflict = |circle_id: CircleId, (listed, record): &MatchedPair| {
        let stored_id = ids_by_circle_and_day.get(&(circle_id, listed.day));
        stored_id.is_some() && stored_id != record.map(|record| &record.participation.id)
    };
    let mut reused_circle_ids = HashSet::new();
    let choose_record = |pairs: &Vec<MatchedPair<'a>>| {
        pairs.iter().filter_map(|&(_, record)| record).find(|record| {
            let circle_id = record.participation.circle_id;
            !pairs.iter().any(|pair| has_day_conflict(circle_id, pair)) && reused_circle_ids.insert(circle_id)
        })
    };
    pairs_by_circle.iter().map(choose_record).collect_vec()
}

/// A file without the space column keeps the spaces of a participation that stays on its day.
fn choose_space_ids(listed: &ListedParticipation, record: Option<&ParticipationRecord>) -> SpaceIdSet {
    match (&listed.space_ids, record) {
        (Some(space_ids), _) => space_ids.clone(),
        (None, Some(record)) if record.participation.day == listed.day => record.collect_space_ids(),
        (None, _) => SpaceIdSet::new(),
    }
}
