//! Computes the rows that a matched circle list adds or changes.

use diesel::{PgConnection, QueryResult};
use itertools::Itertools;

use super::file::{CircleList, ListedParticipation};
use super::queries::load_content_owners;
use super::reuse::{CircleMerge, choose_reused_circles, find_content_merges, find_day_conflicts};
use crate::bulk_insert::reserve_ids;
use crate::ids::{CircleId, EventId, ParticipationId};
use crate::placements::{
    Assignment, CircleListing, ParticipationRecord, ParticipationSummary, SpaceIdSet, StoredParticipation,
};

#[derive(Default)]
pub struct CircleListChanges {
    pub circles: Vec<(CircleId, CircleListing)>,
    pub content_merges: Vec<CircleMerge>,
    /// Each moves to a new circle before `participations` are written, which frees its day in a reused circle.
    pub detached_participations: Vec<(ParticipationId, CircleId)>,
    /// Every listed participation whose own row, circle or spaces change.
    pub participations: Vec<StoredParticipation>,
    pub assignments: Vec<Assignment>,
    /// The placed participations whose assignment has no spaces, as they were stored.
    pub cleared_placements: Vec<ParticipationSummary>,
}

/// A listed participation and the stored one that it continues.
type MatchedPair<'a> = (&'a ListedParticipation, Option<&'a ParticipationRecord>);

/// `matched_records` is parallel to `list.participations`. Reserves the IDs of new rows, but writes no row.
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
    let content_owners = load_content_owners(connection, event_id)?;
    let reused_ids = choose_reused_circles(list, matched_records, &content_owners);
    let content_merges = find_content_merges(list, matched_records, &reused_ids, &content_owners);
    let conflicting_records = find_day_conflicts(list, matched_records, &reused_ids, stored_records);
    let mut circle_ids =
        reserve_ids(connection, "circles", count_absent_values(&reused_ids) + conflicting_records.len())?;
    let mut participation_ids =
        reserve_ids(connection, "participations", count_absent_values(matched_records))?;

    let mut changes = CircleListChanges { content_merges, ..CircleListChanges::default() };
    for record in conflicting_records {
        let circle_id = CircleId(circle_ids.take_id());
        changes.circles.push((circle_id, record.circle.clone()));
        changes.detached_participations.push((record.participation.id, circle_id));
    }
    for (circle, pairs, reused_id) in itertools::izip!(&list.circles, pairs_by_circle, reused_ids) {
        let is_reused = |record: &ParticipationRecord| Some(record.participation.circle_id) == reused_id;
        let records = pairs
            .iter()
            .filter_map(|&(_, record)| record)
            .sorted_by_key(|record| (!record.is_active(), !is_reused(record)))
            .collect_vec();
        let listing = circle.merge_listings(&records.iter().map(|record| &record.circle).collect_vec());
        let is_circle_changed = !records.iter().any(|record| is_reused(record) && record.circle == listing);
        let circle_id = reused_id.unwrap_or_else(|| CircleId(circle_ids.take_id()));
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

fn count_absent_values<T>(values: &[Option<T>]) -> usize {
    values.iter().filter(|value| value.is_none()).count()
}

/// A file without the space column keeps the spaces of a participation that stays on its day.
fn choose_space_ids(listed: &ListedParticipation, record: Option<&ParticipationRecord>) -> SpaceIdSet {
    match (&listed.space_ids, record) {
        (Some(space_ids), _) => space_ids.clone(),
        (None, Some(record)) if record.participation.day == listed.day => record.collect_space_ids(),
        (None, _) => SpaceIdSet::new(),
    }
}
