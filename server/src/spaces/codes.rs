//! Space codes for the catalog, mail and exports. `common/src/spaceCodes.js` applies the same rules on clients.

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
    format!("{} {}", first.hall, spaces.chunk_by(are_in_one_run).map(format_run).join(", "))
}

/// Only tables without sides form a range. A range includes every side, and the held spaces do not show which
/// other sides their tables have.
fn are_in_one_run(previous: &Space, next: &Space) -> bool {
    if previous.hall != next.hall || previous.block != next.block {
        return false;
    }
    match (&previous.side, &next.side) {
        (Some(_), Some(_)) => next.number == previous.number,
        (None, None) => next.number == previous.number + 1,
        _ => false,
    }
}

/// Formats a non-empty `run`: sides of one table, or consecutive tables without sides.
fn format_run(run: &[Space]) -> String {
    let (first, last) = (&run[0], &run[run.len() - 1]);
    let start = format!("{}-{:02}", first.block, first.number);
    if first.number == last.number {
        return start + &run.iter().filter_map(|space| space.side.as_deref()).join("");
    }
    format!("{start}〜{:02}", last.number)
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
    fn consecutive_tables_with_sides_are_listed() {
        assert_eq!(
            format_block_a(&[(1, Some("a")), (1, Some("b")), (2, Some("a")), (2, Some("b"))]),
            "East A-01ab, A-02ab"
        );
    }

    #[test]
    fn table_without_sides_forms_no_range_with_a_side() {
        assert_eq!(format_block_a(&[(1, None), (2, Some("a"))]), "East A-01, A-02a");
    }

    #[test]
    fn separate_tables_are_listed() {
        assert_eq!(format_block_a(&[(1, None), (5, None)]), "East A-01, A-05");
    }
}
