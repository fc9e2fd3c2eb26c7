//! Generates a hall of islands. Map units are centimeters.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::definitions::{MAX_BLOCK_LENGTH, MAX_HALL_LENGTH, SpaceDefinition};
use super::errors;
use crate::error::ApiResult;
use crate::tables::values::fold_width;

const TABLE_LENGTH: f64 = 180.0;
/// A table with the seats behind it.
const SPACE_DEPTH: f64 = 130.0;
const ISLAND_WIDTH: f64 = 2.0 * SPACE_DEPTH;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HallPlan {
    /// An existing hall of this name is replaced.
    #[serde(deserialize_with = "crate::validation::deserialize_trimmed")]
    #[validate(length(min = 1, max = MAX_HALL_LENGTH))]
    pub hall: String,
    /// Arranged from left to right.
    #[validate(length(min = 1, max = 100), nested)]
    pub blocks: Vec<BlockPlan>,
    /// The distance between neighboring blocks, in centimeters.
    #[validate(range(min = 50.0, max = 2000.0))]
    pub aisle_width: f64,
    /// Further blocks continue in a new row below. By default all blocks form one row.
    #[validate(range(min = 1, max = 100))]
    pub blocks_per_row: Option<usize>,
    /// The distance between rows of blocks, in centimeters. Defaults to `aisleWidth`.
    #[validate(range(min = 50.0, max = 2000.0))]
    pub cross_aisle_width: Option<f64>,
    /// Whether each table is two spaces, a and b.
    pub has_sides: bool,
}

/// An island of two columns, back to back. Table numbers go up the right column and down the left one.
#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockPlan {
    #[serde(deserialize_with = "crate::validation::deserialize_trimmed")]
    #[validate(length(min = 1, max = MAX_BLOCK_LENGTH))]
    pub label: String,
    #[validate(range(min = 1, max = 200))]
    pub table_count: i32,
}

impl BlockPlan {
    fn count_right_column_tables(&self) -> i32 {
        (self.table_count + 1) / 2
    }
}

pub fn generate_spaces(plan: &HallPlan) -> ApiResult<Vec<SpaceDefinition>> {
    if let Some(label) = plan.blocks.iter().map(|block| fold_width(&block.label)).duplicates().next() {
        return Err(errors::repeated_block(&label));
    }
    let mut spaces = Vec::new();
    let mut top = 0.0;
    for row in plan.blocks.chunks(plan.blocks_per_row.unwrap_or(usize::MAX)) {
        for (block_index, block) in row.iter().enumerate() {
            let left = block_index as f64 * (ISLAND_WIDTH + plan.aisle_width);
            spaces.extend(generate_island(plan, block, left, top));
        }
        let longest_column = row.iter().map(BlockPlan::count_right_column_tables).max().unwrap_or_default();
        top += f64::from(longest_column) * TABLE_LENGTH + plan.cross_aisle_width.unwrap_or(plan.aisle_width);
    }
    Ok(spaces)
}

fn generate_island(plan: &HallPlan, block: &BlockPlan, left: f64, top: f64) -> Vec<SpaceDefinition> {
    let sides: &[Option<&str>] = if plan.has_sides { &[Some("a"), Some("b")] } else { &[None] };
    let space_length = TABLE_LENGTH / sides.len() as f64;
    let right_space_count = block.count_right_column_tables() as usize * sides.len();
    let mut spaces = Vec::new();
    for (space_index, (number, side)) in (1..=block.table_count).cartesian_product(sides).enumerate() {
        let (x, index_from_top) = if space_index < right_space_count {
            (left + SPACE_DEPTH, right_space_count - 1 - space_index)
        } else {
            (left, space_index - right_space_count)
        };
        spaces.push(SpaceDefinition {
            day: None,
            hall: plan.hall.clone(),
            block: fold_width(&block.label),
            number,
            side: side.map(str::to_owned),
            x,
            y: top + index_from_top as f64 * space_length,
            w: SPACE_DEPTH,
            h: space_length,
            rotation: 0.0,
        });
    }
    spaces
}
