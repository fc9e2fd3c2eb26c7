use serde::Serialize;
use utoipa::ToSchema;

use super::geometry::{Bounds, RotatedRectangle};
use crate::ids::SpaceId;
use crate::spaces::Space;

const MAX_REPORTED_OVERLAP_COUNT: usize = 200;

/// Two spaces that cover the same floor on the same day.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpaceOverlap {
    pub hall: String,
    pub space_ids: [SpaceId; 2],
    pub space_codes: [String; 2],
}

/// Returns the first `MAX_REPORTED_OVERLAP_COUNT` overlaps. `spaces` must be in space order.
pub fn find_overlaps(spaces: &[Space]) -> Vec<SpaceOverlap> {
    spaces
        .chunk_by(|first, second| first.hall == second.hall)
        .flat_map(find_hall_overlaps)
        .take(MAX_REPORTED_OVERLAP_COUNT)
        .collect()
}

fn find_hall_overlaps(spaces: &[Space]) -> Vec<SpaceOverlap> {
    let rectangles: Vec<RotatedRectangle> = spaces.iter().map(RotatedRectangle::from).collect();
    let tree = BoundsTree::new(&rectangles, &mut Vec::from_iter(0..spaces.len()));
    let candidate_pairs = rectangles.iter().enumerate().flat_map(|(index, rectangle)| {
        let mut neighbor_indexes = Vec::new();
        tree.collect_intersecting_indexes(rectangle.compute_bounds(), &mut neighbor_indexes);
        neighbor_indexes.sort_unstable();
        neighbor_indexes.into_iter().map(move |neighbor_index| (index, neighbor_index))
    });
    candidate_pairs
        .filter(|&(first, second)| {
            first < second && rectangles[first].overlaps_rectangle(&rectangles[second])
        })
        .map(|(first, second)| (&spaces[first], &spaces[second]))
        .filter(|(first, second)| first.day.is_none_or(|day| second.exists_on(day)))
        .map(|(first, second)| SpaceOverlap {
            hall: first.hall.clone(),
            space_ids: [first.id, second.id],
            space_codes: [first.code.clone(), second.code.clone()],
        })
        .take(MAX_REPORTED_OVERLAP_COUNT)
        .collect()
}

/// A bounding volume hierarchy, so that each space is compared only with its neighbors.
struct BoundsTree {
    bounds: Bounds,
    content: TreeContent,
}

enum TreeContent {
    RectangleIndex(usize),
    Subtrees(Box<[BoundsTree; 2]>),
}

impl BoundsTree {
    /// Splits `indexes`, which must not be empty, in half along the longer side of their bounds.
    fn new(rectangles: &[RotatedRectangle], indexes: &mut [usize]) -> Self {
        let all_bounds = indexes.iter().map(|&index| rectangles[index].compute_bounds());
        let bounds = all_bounds.reduce(Bounds::compute_union).expect("indexes is not empty");
        if let [index] = *indexes {
            return Self { bounds, content: TreeContent::RectangleIndex(index) };
        }
        let get_coordinate = |index: usize| {
            let center = rectangles[index].center;
            if bounds.is_wider_than_high() { center.x } else { center.y }
        };
        let middle = indexes.len() / 2;
        indexes.select_nth_unstable_by(middle, |&first, &second| {
            get_coordinate(first).total_cmp(&get_coordinate(second))
        });
        let (lower_indexes, upper_indexes) = indexes.split_at_mut(middle);
        let subtrees = [Self::new(rectangles, lower_indexes), Self::new(rectangles, upper_indexes)];
        Self { bounds, content: TreeContent::Subtrees(Box::new(subtrees)) }
    }

    fn collect_intersecting_indexes(&self, bounds: Bounds, indexes: &mut Vec<usize>) {
        if !self.bounds.intersects_bounds(bounds) {
            return;
        }
        match &self.content {
            TreeContent::RectangleIndex(index) => indexes.push(*index),
            TreeContent::Subtrees(subtrees) => {
                subtrees.iter().for_each(|subtree| subtree.collect_intersecting_indexes(bounds, indexes));
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use itertools::Itertools;
    use proptest::collection::vec;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::spaces::fixtures::build_spaces;

    /// Builds one hall from `[x, y, w, h, rotation]`.
    fn build_hall(rectangles: &[[f64; 5]]) -> Vec<Space> {
        let spaces = build_spaces(&[("East", "A", rectangles.len() as i32, "")]).into_iter().zip(rectangles);
        spaces.map(|(space, &[x, y, w, h, rotation])| Space { x, y, w, h, rotation, ..space }).collect()
    }

    fn count_overlaps(rectangles: &[[f64; 5]]) -> usize {
        find_overlaps(&build_hall(rectangles)).len()
    }

    const SQUARE: [f64; 5] = [0.0, 0.0, 10.0, 10.0, 0.0];

    #[test]
    fn neighbors_with_a_rounding_error_do_not_overlap() {
        assert_eq!(count_overlaps(&[SQUARE, [9.9, 0.0, 10.0, 10.0, 0.0]]), 0);
    }

    #[test]
    fn rotation_can_cause_an_overlap() {
        assert_eq!(count_overlaps(&[SQUARE, [-10.0, 15.0, 30.0, 4.0, 90.0]]), 1);
    }

    #[test]
    fn rotation_is_clockwise() {
        let count_overlaps_at_angle = |rotation| count_overlaps(&[SQUARE, [0.0, 14.0, 30.0, 2.0, rotation]]);

        assert_eq!([45.0, -45.0].map(count_overlaps_at_angle), [1, 0]);
    }

    #[test]
    fn spaces_in_different_halls_do_not_overlap() {
        let mut spaces = build_hall(&[SQUARE, SQUARE]);
        spaces[1].hall = "West".to_owned();

        assert!(find_overlaps(&spaces).is_empty());
    }

    #[test]
    fn spaces_on_different_days_do_not_overlap() {
        let mut spaces = build_hall(&[SQUARE, SQUARE]);
        (spaces[0].day, spaces[1].day) = (Some(1), Some(2));

        assert!(find_overlaps(&spaces).is_empty());
    }

    #[test]
    fn report_stops_at_200_overlaps() {
        assert_eq!(count_overlaps(&[SQUARE; 100]), 200);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn tree_finds_the_same_overlaps_as_comparing_every_pair(
            rectangles in vec([0.0..100.0, 0.0..100.0, 1.0..30.0, 1.0..30.0, -180.0..180.0], 1..20)
        ) {
            let shapes = build_hall(&rectangles).iter().map(RotatedRectangle::from).collect_vec();
            let expected_count = shapes.iter().combinations(2).filter(|pair| pair[0].overlaps_rectangle(pair[1])).count();

            prop_assert_eq!(count_overlaps(&rectangles), expected_count);
        }
    }
}
