//! Space codes for API responses and mail. `common/src/spaceCodes.js` applies the same rules on clients.

use itertools::Itertools;

use super::Space;

/// Formats one space: `East A-01a`.
pub fn format_space_code(hall: &str, block: &str, number: i32, side: Option<&str>) -> String {
    format!("{hall} {block}-{number:02}{}", side.unwrap_or_default())
}

/// Formats one participation's `spaces`, which are in space order and in one hall: `East A-12ab` or
/// `西 A-19〜20`. Returns an empty string for no spaces.
pub fn format_space_codes(spaces: &[Space]) -> String {
    let Some(first) = spaces.first() else {
        return String::new();
    };
    format!("{} {}", first.hall, spaces.chunk_by(are_adjacent).map(format_run).join(", "))
}

fn are_adjacent(previous: &Space, next: &Space) -> bool {
    if previous.hall != next.hall || previous.block != next.block {
        return false;
    }
    // On tables with the sides a and b, a range names every space in it: 01a and 02a skip 01b.
    let skips_side = get_side(previous) == "a" || get_side(next) > "a";
    next.number == previous.number || (next.number == previous.number + 1 && !skips_side)
}

/// Formats a non-empty `run` of spaces on one table, or on consecutive tables of one block.
fn format_run(run: &[Space]) -> String {
    let (first, last) = (&run[0], &run[run.len() - 1]);
    let start = format!("{}-{:02}", first.block, first.number);
    if first.number == last.number {
        return start + &run.iter().map(get_side).join("");
    }

    let (first_side, last_side) = (get_side(first), get_side(last));
    let omits_later_side = !last_side.is_empty() && run.iter().any(|space| get_side(space) > last_side);
    let covers_whole_tables = matches!(first_side, "" | "a") && last_side != "a" && !omits_later_side;
    if covers_whole_tables {
        return format!("{start}〜{:02}", last.number);
    }
    format!("{start}{first_side}〜{:02}{last_side}", last.number)
}

fn get_side(space: &Space) -> &str {
    space.side.as_deref().unwrap_or_default()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::spaces::fixtures::build_spaces;

    fn format_block_a(tables: &[(i32, Option<&str>)]) -> String {
        let spaces = build_spaces(&[("East", "A", tables.len() as i32, "")]).into_iter().zip(tables);
        let spaces =
            spaces.map(|(space, &(number, side))| Space { number, side: side.map(str::to_owned), ..space });
        format_space_codes(&spaces.collect_vec())
    }

    #[test]
    fn table_number_is_padded_to_two_digits() {
        assert_eq!(format_block_a(&[(1, Some("a"))]), "East A-01a");
    }

    #[test]
    fn sides_of_one_table_are_joined() {
        assert_eq!(format_block_a(&[(12, Some("a")), (12, Some("b"))]), "East A-12ab");
    }

    #[test]
    fn consecutive_tables_form_a_range() {
        assert_eq!(format_block_a(&[(19, None), (20, None)]), "East A-19〜20");
    }

    #[test]
    fn range_of_whole_tables_omits_sides() {
        assert_eq!(
            format_block_a(&[(1, Some("a")), (1, Some("b")), (2, Some("a")), (2, Some("b"))]),
            "East A-01〜02"
        );
    }

    #[test]
    fn range_of_partial_tables_keeps_sides() {
        assert_eq!(format_block_a(&[(1, Some("b")), (2, Some("a"))]), "East A-01b〜02a");
    }

    #[test]
    fn range_from_a_table_without_sides_keeps_the_last_side() {
        assert_eq!(format_block_a(&[(1, None), (2, Some("a"))]), "East A-01〜02a");
    }

    #[test]
    fn skipped_side_splits_a_range() {
        assert_eq!(format_block_a(&[(1, Some("a")), (2, Some("a"))]), "East A-01a, A-02a");
        assert_eq!(format_block_a(&[(1, Some("b")), (2, Some("b"))]), "East A-01b, A-02b");
    }

    #[test]
    fn separate_tables_are_listed() {
        assert_eq!(format_block_a(&[(1, None), (5, None)]), "East A-01, A-05");
    }
}
