//! Spaces for unit tests.

use itertools::Itertools;

use super::{Space, SpaceRow};
use crate::ids::SpaceId;

/// Builds one row of 10 by 10 spaces from `(hall, block, table_count, sides)`. IDs equal the indexes.
pub fn build_spaces(blocks: &[(&str, &str, i32, &str)]) -> Vec<Space> {
    let mut spaces = Vec::new();
    for &(hall, block, table_count, sides) in blocks {
        let sides =
            if sides.is_empty() { vec![None] } else { sides.chars().map(|side| Some(side.into())).collect() };
        for (number, side) in (1..=table_count).cartesian_product(sides) {
            let index = spaces.len() as i32;
            spaces.push(Space::from(SpaceRow {
                id: SpaceId(index),
                day: None,
                hall: hall.to_owned(),
                block: block.to_owned(),
                number,
                side,
                x: f64::from(index * 10),
                y: 0.0,
                w: 10.0,
                h: 10.0,
                rotation: 0.0,
            }));
        }
    }
    spaces
}
