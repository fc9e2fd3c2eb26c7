use std::collections::HashMap;
use std::collections::hash_map::Entry;

use super::errors;
use super::records::{ParticipationRecord, SpaceIdSet};
use crate::ids::SpaceId;
use crate::imports::columns::{HALL, SPACE_CODE};
use crate::space_codes::SpaceIndex;
use crate::spaces::Space;
use crate::tables::RowReader;
use crate::tables::values::CellResult;

enum SpaceHolder<'a> {
    RowNumber(usize),
    CircleName(&'a str),
}

/// Resolves the space codes of a file's rows, and gives each space to one circle a day.
pub struct SpaceClaims<'a> {
    index: SpaceIndex<'a>,
    holders: HashMap<(SpaceId, i32), SpaceHolder<'a>>,
}

impl<'a> SpaceClaims<'a> {
    /// `fixed_records` are the participations that the file does not change: their spaces are taken.
    pub fn new(
        spaces: &'a [Space],
        fixed_records: impl IntoIterator<Item = &'a ParticipationRecord>,
    ) -> Self {
        let mut holders = HashMap::new();
        for record in fixed_records.into_iter().filter(|record| record.is_active()) {
            for space in &record.spaces {
                holders.insert(
                    (space.id, record.participation.day),
                    SpaceHolder::CircleName(&record.circle.name),
                );
            }
        }
        Self { index: SpaceIndex::new(spaces), holders }
    }

    /// Returns the spaces that `row` names on `day`: none for an empty cell, and `None` after an error.
    pub fn claim_spaces(&mut self, row: &mut RowReader, day: i32) -> Option<SpaceIdSet> {
        let hall = row.get_text(HALL).to_owned();
        let row_number = row.get_row_number();
        row.parse_cell(SPACE_CODE, |code| {
            if code.is_empty() {
                return Ok(SpaceIdSet::new());
            }
            let spaces = self.index.resolve_code(code, &hall, day)?;
            spaces.into_iter().map(|space| self.claim_space(space, day, row_number)).collect()
        })
    }

    fn claim_space(&mut self, space: &Space, day: i32, row_number: usize) -> CellResult<SpaceId> {
        match self.holders.entry((space.id, day)) {
            Entry::Vacant(entry) => {
                entry.insert(SpaceHolder::RowNumber(row_number));
                Ok(space.id)
            }
            Entry::Occupied(entry) => Err(match *entry.get() {
                SpaceHolder::RowNumber(number) => {
                    errors::describe_space_in_other_row(&space.code, day, number)
                }
                SpaceHolder::CircleName(name) => errors::describe_occupied_space(&space.code, day, name),
            }),
        }
    }
}
