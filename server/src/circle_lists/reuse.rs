//! Decides which stored circle each listed one continues. A list merges or splits circles when it groups their days
//! differently, by rows or by external IDs.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;

use super::file::CircleList;
use crate::ids::{CircleId, ParticipationId};
use crate::imports::columns::build_name_key;
use crate::placements::ParticipationRecord;

/// The rows that have content, or depend on it.
pub struct ContentOwners {
    /// Circles with a profile, artworks, messages or reports.
    pub circle_ids: HashSet<CircleId>,
    /// Participations with a product that links to an artwork.
    pub participation_ids: HashSet<ParticipationId>,
}

/// Returns the ID of the stored circle, if any, for each of `list.circles`. No ID occurs twice.
/// `matched_records` is parallel to `list.participations`.
pub fn choose_reused_circles(
    list: &CircleList,
    matched_records: &[Option<&ParticipationRecord>],
    content_owners: &ContentOwners,
) -> Vec<Option<CircleId>> {
    let candidates = list.participations.iter().zip(matched_records);
    let candidates = candidates.filter_map(|(listed, &record)| Some((listed.circle_index, record?)));
    // `false` sorts first.
    let ranked_candidates = candidates.sorted_by_cached_key(|&(circle_index, record)| {
        (
            !content_owners.circle_ids.contains(&record.participation.circle_id),
            !record.is_active(),
            build_name_key(&record.circle.name) != build_name_key(&list.circles[circle_index].name),
            !content_owners.participation_ids.contains(&record.participation.id),
            record.participation.id,
        )
    });
    let mut reused_ids = vec![None; list.circles.len()];
    let mut taken_ids = HashSet::new();
    for (circle_index, record) in ranked_candidates {
        let circle_id = record.participation.circle_id;
        if reused_ids[circle_index].is_none() && taken_ids.insert(circle_id) {
            reused_ids[circle_index] = Some(circle_id);
        }
    }
    reused_ids
}

pub struct CircleMerge {
    pub source_id: CircleId,
    pub target_id: CircleId,
}

/// Returns a merge for each matched circle that has content and is not in `reused_ids`.
pub fn find_content_merges(
    list: &CircleList,
    matched_records: &[Option<&ParticipationRecord>],
    reused_ids: &[Option<CircleId>],
    content_owners: &ContentOwners,
) -> Vec<CircleMerge> {
    let kept_ids: HashSet<_> = reused_ids.iter().flatten().collect();
    let merges = list.participations.iter().zip(matched_records).filter_map(|(listed, &record)| {
        Some(CircleMerge {
            source_id: record?.participation.circle_id,
            target_id: reused_ids[listed.circle_index]?,
        })
    });
    merges
        .filter(|merge| {
            content_owners.circle_ids.contains(&merge.source_id) && !kept_ids.contains(&merge.source_id)
        })
        .unique_by(|merge| merge.source_id)
        .collect()
}

/// A circle has at most one participation a day, withdrawn ones included. Returns the stored ones whose circle and
/// day the list gives to another participation. `reused_ids` is parallel to `list.circles`.
pub fn find_day_conflicts<'a>(
    list: &CircleList,
    matched_records: &[Option<&ParticipationRecord>],
    reused_ids: &[Option<CircleId>],
    stored_records: &'a [ParticipationRecord],
) -> Vec<&'a ParticipationRecord> {
    let records_by_circle_and_day: HashMap<_, _> = stored_records
        .iter()
        .map(|record| ((record.participation.circle_id, record.participation.day), record))
        .collect();
    let conflicts = list.participations.iter().zip(matched_records).filter_map(|(listed, matched)| {
        let stored = *records_by_circle_and_day.get(&(reused_ids[listed.circle_index]?, listed.day))?;
        matched.is_none_or(|matched| matched.participation.id != stored.participation.id).then_some(stored)
    });
    conflicts.collect()
}
