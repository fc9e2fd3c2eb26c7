//! Places unplaced circles on free spaces, genre by genre.

use std::collections::{BTreeSet, HashSet};

use diesel::PgConnection;
use itertools::Itertools;

use super::assignment::apply_placements;
use super::model::{AutomaticPlacementRequest, PlacementReport};
use super::records::{RecordScope, load_participation_records};
use super::{ParticipationRecord, SpaceIdSet};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::layouts::are_end_to_end;
use crate::spaces::{Space, list_spaces};

pub fn place_circles_automatically(
    connection: &mut PgConnection,
    event: &EventRow,
    request: &AutomaticPlacementRequest,
) -> ApiResult<PlacementReport> {
    let mut spaces = list_spaces(connection, event.id)?;
    spaces.retain(|space| is_selected(&request.halls, &space.hall));
    let scope = request.day.map_or(RecordScope::Active, RecordScope::ActiveOnDay);
    let records = load_participation_records(connection, event.id, scope)?;

    let mut new_placements = Vec::new();
    let mut unplaced_count = 0;
    for (day, mut day_records) in records.iter().into_group_map_by(|record| record.participation.day) {
        let occupied_ids: HashSet<_> =
            day_records.iter().flat_map(|record| record.collect_space_ids()).collect();
        let free_spaces =
            spaces.iter().filter(|space| space.exists_on(day) && !occupied_ids.contains(&space.id));
        let mut allocator = SpaceAllocator::new(free_spaces.collect());
        day_records
            .retain(|record| record.spaces.is_empty() && is_selected(&request.genres, record.get_genre()));
        sort_records_for_placement(&mut day_records, &event.genres);
        for record in day_records {
            let space_ids = if record.needs_double_space() {
                allocator.allocate_pair()
            } else {
                allocator.allocate_space()
            };
            match space_ids {
                Some(space_ids) => new_placements.push((record, space_ids)),
                None => unplaced_count += 1,
            }
        }
    }
    PlacementReport::new(apply_placements(connection, event.id, new_placements)?, unplaced_count)
}

fn is_selected(selection: &Option<Vec<String>>, value: &str) -> bool {
    selection.as_ref().is_none_or(|values| values.iter().any(|selected_value| selected_value == value))
}

/// Orders by the event's genres, then other genres by name. Within a genre double spaces go first, so that its
/// single spaces fill any half table that they skip.
fn sort_records_for_placement(records: &mut [&ParticipationRecord], event_genres: &[String]) {
    records.sort_by_cached_key(|&record| {
        let genre = record.get_genre();
        let genre_index = event_genres.iter().position(|event_genre| event_genre == genre);
        (genre_index.unwrap_or(usize::MAX), genre, !record.needs_double_space(), &record.circle.name_kana)
    });
}

/// Allocates the first free space, or the first free pair, in space order.
struct SpaceAllocator<'a> {
    spaces: Vec<&'a Space>,
    free_indexes: BTreeSet<usize>,
    /// No free pair starts before this index.
    pair_search_index: usize,
}

impl<'a> SpaceAllocator<'a> {
    fn new(spaces: Vec<&'a Space>) -> Self {
        Self { free_indexes: (0..spaces.len()).collect(), spaces, pair_search_index: 0 }
    }

    fn allocate_space(&mut self) -> Option<SpaceIdSet> {
        self.free_indexes.pop_first().map(|index| [self.spaces[index].id].into())
    }

    fn allocate_pair(&mut self) -> Option<SpaceIdSet> {
        let mut candidates = self.free_indexes.range(self.pair_search_index..).copied().tuple_windows();
        let pair =
            candidates.find(|&(first, second)| is_double_space(self.spaces[first], self.spaces[second]));
        self.pair_search_index = pair.map_or(self.spaces.len(), |(first, _)| first);
        let (first, second) = pair?;
        self.free_indexes.remove(&first);
        self.free_indexes.remove(&second);
        Some([self.spaces[first].id, self.spaces[second].id].into())
    }
}

/// A double space is two sides of one table or, where tables have no sides, two tables end to end.
fn is_double_space(first: &Space, second: &Space) -> bool {
    if first.hall != second.hall || first.block != second.block {
        return false;
    }
    if first.side.is_some() || second.side.is_some() {
        return first.number == second.number;
    }
    first.number + 1 == second.number && are_end_to_end(first, second)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::spaces::fixtures::build_spaces;

    fn list_codes(spaces: &[Space], space_ids: Option<SpaceIdSet>) -> Vec<&str> {
        space_ids.into_iter().flatten().map(|id| spaces[id.0 as usize].code.as_str()).collect()
    }

    #[test]
    fn pair_skips_a_half_occupied_table() {
        let spaces = build_spaces(&[("East", "A", 2, "ab")]);
        let mut allocator = SpaceAllocator::new(spaces.iter().collect());
        allocator.allocate_space();

        assert_eq!(list_codes(&spaces, allocator.allocate_pair()), ["East A-02a", "East A-02b"]);
    }

    #[test]
    fn single_space_fills_a_skipped_half_table() {
        let spaces = build_spaces(&[("East", "A", 3, "ab")]);
        let mut allocator = SpaceAllocator::new(spaces.iter().collect());
        allocator.allocate_space();
        allocator.allocate_pair();

        assert_eq!(list_codes(&spaces, allocator.allocate_space()), ["East A-01b"]);
    }

    #[test]
    fn pair_without_sides_stays_in_one_block() {
        let spaces = build_spaces(&[("East", "A", 1, ""), ("East", "B", 2, "")]);
        let mut allocator = SpaceAllocator::new(spaces.iter().collect());

        assert_eq!(list_codes(&spaces, allocator.allocate_pair()), ["East B-01", "East B-02"]);
    }

    #[test]
    fn pair_without_sides_does_not_span_an_aisle() {
        let mut spaces = build_spaces(&[("East", "A", 3, "")]);
        spaces[0].x -= 20.0;
        let mut allocator = SpaceAllocator::new(spaces.iter().collect());

        assert_eq!(list_codes(&spaces, allocator.allocate_pair()), ["East A-02", "East A-03"]);
    }

    #[test]
    fn pair_without_sides_is_not_back_to_back() {
        let mut spaces = build_spaces(&[("East", "A", 2, "")]);
        spaces.iter_mut().for_each(|space| space.h = 18.0);

        assert_eq!(SpaceAllocator::new(spaces.iter().collect()).allocate_pair(), None);
    }
}
