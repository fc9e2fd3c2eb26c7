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
    /// The same text with its spaces and hyphens. `1 1-01` and `11-01` differ only in this.
    pub block_text: String,
    pub number: i32,
    /// One letter per side. Empty means the whole table.
    pub sides: String,
}

impl TableReference {
    pub fn get_last_word(&self) -> Option<&str> {
        self.block_text.split(PART_SEPARATORS).rfind(|word| !word.is_empty())
    }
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

/// Returns whether the width-folded `label` has a list or range separator, as `西1・2` does.
pub fn has_table_separator(label: &str) -> bool {
    label.contains(is_table_separator)
}

fn is_table_separator(character: char) -> bool {
    LIST_SEPARATORS.contains(&character) || character == RANGE_SEPARATOR
}

/// Parses a list of tables and ranges. Each inherits the block and number that it omits from the one before.
/// `literal_prefixes` are the hall and block names, longest first, whose separators do not split the code.
pub fn parse_space_code(code: &str, literal_prefixes: &[String]) -> Option<Vec<TableRange>> {
    let folded_code = fold_width(code);
    let mut ranges: Vec<TableRange> = Vec::new();
    let mut remaining_text = Some(folded_code.as_str());
    while let Some(text) = remaining_text {
        let range_text;
        (range_text, remaining_text) = split_at_separator(text, &LIST_SEPARATORS, literal_prefixes);
        let previous = ranges.last().map(|range| range.last.as_ref().unwrap_or(&range.first));
        ranges.push(parse_range(range_text, previous, literal_prefixes)?);
    }
    Some(ranges)
}

/// Splits `text` at the first of `separators` that is not part of a leading literal prefix.
fn split_at_separator<'a>(
    text: &'a str,
    separators: &[char],
    literal_prefixes: &[String],
) -> (&'a str, Option<&'a str>) {
    let text = text.trim_start();
    let mut suffixes = literal_prefixes.iter().filter_map(|prefix| strip_literal_prefix(text, prefix));
    let suffix = suffixes.next().unwrap_or(text);
    match suffix.find(separators) {
        Some(offset) => {
            let (first_text, remaining_text) = text.split_at(text.len() - suffix.len() + offset);
            (first_text, remaining_text.strip_prefix(separators))
        }
        None => (text, None),
    }
}

/// Returns `None` unless a table follows `prefix`: in `A-05, 1~3`, `1~3` is a range even if a hall has that name.
fn strip_literal_prefix<'a>(text: &'a str, prefix: &str) -> Option<&'a str> {
    let (leading_text, suffix) = text.split_at_checked(prefix.len())?;
    let precedes_table = suffix.starts_with(|character| !is_table_separator(character));
    (leading_text.eq_ignore_ascii_case(prefix) && precedes_table).then_some(suffix)
}

fn parse_range(
    text: &str,
    previous: Option<&TableReference>,
    literal_prefixes: &[String],
) -> Option<TableRange> {
    let (first_text, Some(last_text)) = split_at_separator(text, &[RANGE_SEPARATOR], literal_prefixes) else {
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
    let block_text = block_text.strip_suffix('-').unwrap_or(block_text).trim_end().to_owned();
    Some(TableReference { block_key: build_label_key(&block_text), block_text, number, sides })
}

fn split_suffix(text: &str, is_in_suffix: fn(char) -> bool) -> (&str, &str) {
    text.split_at(text.trim_end_matches(is_in_suffix).len())
}
