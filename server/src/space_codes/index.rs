use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap};

use itertools::Itertools;

use super::parser::{TableRange, TableReference, build_label_key, has_table_separator, parse_space_code};
use super::{MAX_HELD_SPACE_COUNT, errors};
use crate::spaces::{Space, format_space_code};
use crate::tables::values::CellResult;

/// Looks up the spaces of one event by code.
pub struct SpaceIndex<'a> {
    blocks: Vec<Block<'a>>,
    /// Lists each block, in lower case, under its label alone, after its hall, and after its hall without the
    /// hall's number.
    block_indexes_by_key: HashMap<String, Vec<usize>>,
    /// The hall and block names that contain a list or range separator, longest first.
    literal_prefixes: Vec<String>,
}

struct Block<'a> {
    hall: &'a str,
    hall_key: String,
    label: &'a str,
    label_key: String,
    spaces_by_number: BTreeMap<i32, Vec<&'a Space>>,
}

impl<'a> SpaceIndex<'a> {
    /// `spaces` must be in space order.
    pub fn new(spaces: &'a [Space]) -> Self {
        let blocks = spaces
            .chunk_by(|first, second| first.hall == second.hall && first.block == second.block)
            .map(Block::new)
            .collect_vec();
        let block_indexes_by_key = blocks
            .iter()
            .enumerate()
            .flat_map(|(block_index, block)| block.list_keys().into_iter().map(move |key| (key, block_index)))
            .into_group_map();
        let prefixes = blocks.iter().flat_map(Block::list_literal_prefixes).unique();
        let literal_prefixes = prefixes.sorted_by_key(|prefix| Reverse(prefix.len())).collect();
        Self { blocks, block_indexes_by_key, literal_prefixes }
    }

    /// Returns the spaces that `code` names on `day`: at least one, all in one hall. `hall` may be empty.
    pub fn resolve_code(&self, code: &str, hall: &str, day: i32) -> CellResult<Vec<&'a Space>> {
        let mut spaces: Vec<&Space> = Vec::new();
        for range in
            parse_space_code(code, &self.literal_prefixes).ok_or_else(errors::describe_malformed_code)?
        {
            let previous_hall = spaces.last().map(|space| space.hall.as_str());
            spaces.extend(self.find_block(&range.first, hall, previous_hall)?.resolve_range(&range, day)?);
            check_held_spaces(&spaces)?;
        }
        if spaces.is_empty() || !spaces.iter().map(|space| space.id).all_unique() {
            return Err(errors::describe_malformed_code());
        }
        Ok(spaces)
    }

    /// Among several matching blocks, prefers the one that `table` spells as it is displayed, then one whose label
    /// is a whole word, then one whose hall is named in full, then the one in `previous_hall`.
    fn find_block(
        &self,
        table: &TableReference,
        hall: &str,
        previous_hall: Option<&str>,
    ) -> CellResult<&Block<'a>> {
        let hall_key = build_label_key(hall);
        let block_indexes =
            self.block_indexes_by_key.get(&table.block_key.to_ascii_lowercase()).into_iter().flatten();
        let mut candidates = block_indexes
            .map(|&block_index| &self.blocks[block_index])
            .filter(|block| table.block_key.ends_with(&block.label_key))
            .filter(|block| hall_key.is_empty() || block.is_in_hall(&hall_key))
            .collect_vec();
        let is_in_previous_hall = |block: &Block| Some(block.hall) == previous_hall;
        let preferences: [&dyn Fn(&Block) -> bool; 6] = [
            &|block| block.label == table.block_text && is_in_previous_hall(block),
            &|block| block.format_full_name() == table.block_text,
            &|block| block.label == table.block_text,
            &|block| Some(block.label_key.as_str()) == table.get_last_word(),
            &|block| block.is_hall_named_in_full(table, &hall_key),
            &is_in_previous_hall,
        ];
        for is_preferred in preferences {
            if candidates.len() > 1 && candidates.iter().any(|block| is_preferred(block)) {
                candidates.retain(|block| is_preferred(block));
            }
        }
        match candidates[..] {
            [] => Err(errors::describe_unknown_block(hall, &table.block_key)),
            [block] => Ok(block),
            _ if candidates.iter().map(|block| block.hall).all_equal() => {
                Err(errors::describe_similar_blocks(&candidates.iter().map(|block| block.label).join(", ")))
            }
            _ => Err(errors::describe_ambiguous_block(
                &candidates.iter().map(|block| block.hall).dedup().join(", "),
            )),
        }
    }
}

impl<'a> Block<'a> {
    fn new(spaces: &'a [Space]) -> Self {
        let Space { hall, block, .. } = &spaces[0];
        let spaces_by_number = spaces.iter().into_group_map_by(|space| space.number).into_iter().collect();
        Self {
            hall,
            hall_key: build_label_key(hall),
            label: block,
            label_key: build_label_key(block),
            spaces_by_number,
        }
    }

    fn format_full_name(&self) -> String {
        format!("{} {}", self.hall, self.label)
    }

    /// Lists the texts that can start a code of this block and end in a name with a list or range separator.
    fn list_literal_prefixes(&self) -> Vec<String> {
        let mut prefixes = Vec::new();
        if has_table_separator(self.hall) {
            prefixes.push(self.hall.to_owned());
        }
        if has_table_separator(self.label) {
            prefixes.extend([
                self.label.to_owned(),
                self.format_full_name(),
                [self.hall, self.label].concat(),
            ]);
        }
        prefixes
    }

    /// Returns the hall's key in full and without its number: people write `東メ44b` for hall `東1-3`.
    fn list_hall_keys(&self) -> [&str; 2] {
        [&self.hall_key, self.hall_key.trim_end_matches(|character: char| character.is_ascii_digit())]
    }

    fn is_in_hall(&self, hall_key: &str) -> bool {
        self.list_hall_keys().iter().any(|key| key.eq_ignore_ascii_case(hall_key))
    }

    fn is_hall_named_in_full(&self, table: &TableReference, hall_key: &str) -> bool {
        let code_hall_key = table.block_key.strip_suffix(&self.label_key).unwrap_or_default();
        [hall_key, code_hall_key].iter().any(|key| key.eq_ignore_ascii_case(&self.hall_key))
    }

    fn list_keys(&self) -> Vec<String> {
        let hall_keys = self.list_hall_keys().into_iter().chain([""]).unique();
        hall_keys.map(|hall_key| format!("{hall_key}{}", self.label_key).to_ascii_lowercase()).collect()
    }

    fn resolve_range(&self, range: &TableRange, day: i32) -> CellResult<Vec<&'a Space>> {
        let first_spaces = self.resolve_table(&range.first, day)?;
        let Some(last) = &range.last else { return Ok(first_spaces) };
        if !last.block_key.ends_with(&self.label_key) {
            return Err(errors::describe_malformed_code());
        }
        let start = first_spaces.into_iter().map(get_position).min();
        let end = self.resolve_table(last, day)?.into_iter().map(get_position).max();
        let spaces =
            self.spaces_by_number.range(range.first.number..=last.number).flat_map(|(_, spaces)| spaces);
        Ok(spaces
            .copied()
            .filter(|space| space.exists_on(day) && (start..=end).contains(&Some(get_position(space))))
            .take(MAX_HELD_SPACE_COUNT + 1)
            .collect())
    }

    fn resolve_table(&self, table: &TableReference, day: i32) -> CellResult<Vec<&'a Space>> {
        let describe_absence = |side: Option<&str>| {
            errors::describe_unknown_space(&format_space_code(self.hall, self.label, table.number, side), day)
        };
        let table_spaces = self.spaces_by_number.get(&table.number).into_iter().flatten();
        let table_spaces = table_spaces.copied().filter(|space| space.exists_on(day)).collect_vec();
        if table.sides.is_empty() {
            return if table_spaces.is_empty() { Err(describe_absence(None)) } else { Ok(table_spaces) };
        }
        let find_side = |side: String| {
            let space = table_spaces.iter().find(|space| space.side.as_ref() == Some(&side));
            space.copied().ok_or_else(|| describe_absence(Some(&side)))
        };
        table.sides.chars().map(String::from).map(find_side).collect()
    }
}

/// Checks that one participation may hold all of `spaces`.
pub fn check_held_spaces(spaces: &[&Space]) -> CellResult<()> {
    if spaces.len() > MAX_HELD_SPACE_COUNT {
        return Err(errors::describe_excess_spaces());
    }
    if !spaces.iter().map(|space| &space.hall).all_equal() {
        return Err(errors::describe_mixed_halls());
    }
    Ok(())
}

fn get_position(space: &Space) -> (i32, Option<&str>) {
    (space.number, space.side.as_deref())
}
