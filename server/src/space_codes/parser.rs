use crate::tables::values::fold_width;

/// `A-01x` means every side of table 1.
pub const WHOLE_TABLE_SIDE: &str = "x";
const LIST_SEPARATORS: [char; 7] = [',', '、', '/', '・', '&', '+', ';'];
const RANGE_SEPARATOR: char = '~';
/// Japanese input methods produce the long vowel mark for the hyphen key.
const PART_SEPARATORS: [char; 3] = [' ', '-', 'ー'];

#[derive(Clone)]
pub struct TableReference {
    /// The block label, with the hall before it if the code has one, as `build_label_key` returns it.
    pub block_key: String,
    /// The last word of the block text. `1 1-01` and `11-01` have one `block_key`, and differ only in this.
    pub last_word: String,
    pub number: i32,
    /// One letter per side. Empty means the whole table.
    pub sides: String,
}

/// The spaces from `first` to `last`, or those of `first` alone.
pub struct TableRange {
    pub first: TableReference,
    pub last: Option<TableReference>,
}

/// Removes the spelling differences of a hall or block label. It keeps script and case: あ and ア, or A and a,
/// are different blocks.
pub fn build_label_key(label: &str) -> String {
    fold_width(label).replace(PART_SEPARATORS, "")
}

/// Returns whether `parse_space_code` would split the width-folded `label`, as it would `西1・2`.
pub fn has_table_separator(label: &str) -> bool {
    label.contains(LIST_SEPARATORS) || label.contains(RANGE_SEPARATOR)
}

/// Parses a list of tables and ranges. Each inherits the block and number that it omits from the one before.
pub fn parse_space_code(code: &str) -> Option<Vec<TableRange>> {
    let mut ranges: Vec<TableRange> = Vec::new();
    for range_text in fold_width(code).split(LIST_SEPARATORS) {
        let previous = ranges.last().map(|range| range.last.as_ref().unwrap_or(&range.first));
        ranges.push(parse_range(range_text, previous)?);
    }
    Some(ranges)
}

fn parse_range(text: &str, previous: Option<&TableReference>) -> Option<TableRange> {
    let Some((first_text, last_text)) = text.split_once(RANGE_SEPARATOR) else {
        return Some(TableRange { first: parse_table(text, previous)?, last: None });
    };
    let first = parse_table(first_text, previous)?;
    let last = parse_table(last_text, Some(&first))?;
    let is_ascending_in_one_block = first.block_key.ends_with(&last.block_key) && first.number <= last.number;
    is_ascending_in_one_block.then_some(TableRange { first, last: Some(last) })
}

/// Parses from the right, because hall and block labels can contain digits and hyphens, as in `東1-3 ア-01a`.
fn parse_table(text: &str, previous: Option<&TableReference>) -> Option<TableReference> {
    let (remaining_text, side_text) = split_suffix(text.trim(), |character| character.is_ascii_alphabetic());
    let sides = side_text.to_ascii_lowercase();
    let sides = if sides == WHOLE_TABLE_SIDE { String::new() } else { sides };
    if remaining_text.is_empty() && !sides.is_empty() {
        return Some(TableReference { sides, ..previous?.clone() });
    }

    let remaining_text = remaining_text.trim_end_matches(PART_SEPARATORS);
    let (block_text, number_text) = split_suffix(remaining_text, |character| character.is_ascii_digit());
    let number = number_text.parse().ok()?;
    if block_text.is_empty() {
        return Some(TableReference { number, sides, ..previous?.clone() });
    }
    let last_word = block_text.split(PART_SEPARATORS).rfind(|word| !word.is_empty()).unwrap_or_default();
    Some(TableReference {
        block_key: build_label_key(block_text),
        last_word: last_word.to_owned(),
        number,
        sides,
    })
}

fn split_suffix(text: &str, is_in_suffix: fn(char) -> bool) -> (&str, &str) {
    text.split_at(text.trim_end_matches(is_in_suffix).len())
}
