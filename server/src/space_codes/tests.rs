use itertools::Itertools;

use super::SpaceIndex;
use crate::spaces::fixtures::build_spaces;
use crate::spaces::{Space, format_space_codes};

fn build_layout() -> Vec<Space> {
    build_spaces(&[
        ("East", "A", 30, "ab"),
        ("East", "M", 30, ""),
        ("East", "2", 3, ""),
        ("東1-3", "ア", 12, "ab"),
        ("西", "あ", 12, "ab"),
        ("西", "a", 12, "ab"),
        ("西", "M", 2, ""),
    ])
}

/// Returns the codes of the resolved spaces, or the English error.
fn resolve_code_in_hall(code: &str, hall: &str) -> String {
    match SpaceIndex::new(&build_layout()).resolve_code(code, hall, 1) {
        Ok(spaces) => spaces.iter().map(|space| &space.code).join(", "),
        Err(reason) => reason.english,
    }
}

fn resolve_code(code: &str) -> String {
    resolve_code_in_hall(code, "")
}

#[test]
fn one_side_resolves_however_it_is_written() {
    for code in ["A-12a", "A12a", "A 012 a", "A-12-A", "Ａ－１２ａ", "Aー12a", "A−12a", "East A-12a"]
    {
        assert_eq!(resolve_code(code), "East A-12a", "{code}");
    }
}

#[test]
fn whole_table_resolves_however_it_is_written() {
    for code in ["A-01ab", "A-01a,b", "A-01a/b", "A-01a、A-01b", "A-01a〜b", "A-01x", "Ａ－０１"] {
        assert_eq!(resolve_code(code), "East A-01a, East A-01b", "{code}");
    }
}

#[test]
fn consecutive_tables_resolve_however_they_are_written() {
    for code in ["M-25〜26", "M-25～26", "M25~M26", "M-25/26", "M-25, 26", "M-25・26"] {
        assert_eq!(resolve_code_in_hall(code, "East"), "East M-25, East M-26", "{code}");
    }
}

#[test]
fn range_starts_and_ends_at_the_given_sides() {
    assert_eq!(resolve_code("A-01b〜03a"), "East A-01b, East A-02a, East A-02b, East A-03a");
}

#[test]
fn hall_with_digits_can_precede_the_block() {
    for code in ["ア12ab", "ｱ12ab", "東1-3 ア-12ab", "東ア12ab"] {
        assert_eq!(resolve_code(code), "東1-3 ア-12a, 東1-3 ア-12b", "{code}");
    }
}

#[test]
fn block_label_can_be_a_number() {
    assert_eq!(resolve_code("2-03"), "East 2-03");
}

#[test]
fn blocks_that_differ_in_script_or_case_are_distinct() {
    let codes = ["あ-2a", "ア-2a", "a-2a", "A-2a"].map(resolve_code);

    assert_eq!(codes, ["西 あ-02a", "東1-3 ア-02a", "西 a-02a", "East A-02a"]);
}

#[test]
fn every_formatted_run_resolves_to_its_own_spaces() {
    for sides in ["ab", "abc"] {
        let spaces = build_spaces(&[("東1-3", "ア", 4, sides)]);
        let index = SpaceIndex::new(&spaces);

        for run in (1..=spaces.len()).flat_map(|length| spaces.windows(length)) {
            let code = format_space_codes(run);
            assert_eq!(index.resolve_code(&code, "", 1), Ok(run.iter().collect()), "{code}");
        }
    }
}

#[test]
fn block_with_a_separator_resolves_however_it_is_written() {
    let spaces = build_spaces(&[("East", "A/B", 2, "")]);
    let index = SpaceIndex::new(&spaces);

    for code in ["A/B-01〜02", "Ａ／Ｂ01/02", "EAST A/B-01, A/B-02", "EastA/B01・02"] {
        assert_eq!(index.resolve_code(code, "", 1), Ok(spaces.iter().collect()), "{code}");
    }
}

#[test]
fn table_numbers_that_equal_a_hall_name_are_a_range() {
    let spaces = build_spaces(&[("1~3", "A", 4, "")]);

    let resolved_spaces = SpaceIndex::new(&spaces).resolve_code("A-04, 1〜3", "", 1).unwrap();

    assert_eq!(resolved_spaces.len(), 4);
}

#[test]
fn blocks_that_differ_only_in_a_hyphen_need_their_exact_label() {
    let spaces = build_spaces(&[("East", "1-11", 1, ""), ("East", "11-1", 1, "")]);

    let reason = SpaceIndex::new(&spaces).resolve_code("East 111-01", "", 1).unwrap_err();

    assert!(reason.english.starts_with("Several blocks match (1-11, 11-1)."));
}

#[test]
fn range_that_ends_in_another_block_is_refused() {
    let spaces = build_spaces(&[("East", "AB", 2, ""), ("East", "B", 2, "")]);

    assert!(SpaceIndex::new(&spaces).resolve_code("AB-01〜B-02", "", 1).is_err());
}

#[test]
fn block_in_two_halls_needs_the_hall() {
    assert_eq!(resolve_code("M-01"), "Several halls have this block (East, 西). Name the hall.");
}

#[test]
fn listed_table_takes_the_hall_of_the_one_before() {
    assert_eq!(resolve_code("East M-01, M-05"), "East M-01, East M-05");
}

#[test]
fn full_hall_name_takes_precedence_over_a_numbered_hall() {
    let spaces = build_spaces(&[("East 2", "A", 1, ""), ("East", "A", 1, "")]);
    let index = SpaceIndex::new(&spaces);

    for (code, hall) in [("East A-01", ""), ("A-01", "East"), ("A-01", "EAST")] {
        assert_eq!(index.resolve_code(code, hall, 1), Ok(vec![&spaces[1]]), "{code} in {hall}");
    }
}

#[test]
fn numbered_block_is_not_read_as_a_hall_and_a_block() {
    let spaces = build_spaces(&[("1", "1", 1, ""), ("1", "11", 1, "")]);
    let index = SpaceIndex::new(&spaces);

    for (code, hall, expected_index) in [("11-01", "", 1), ("11-01", "1", 1), ("1 1-01", "", 0)] {
        assert_eq!(index.resolve_code(code, hall, 1), Ok(vec![&spaces[expected_index]]), "{code} in {hall}");
    }
}

#[test]
fn hall_with_a_list_or_range_separator_can_precede_the_block() {
    let spaces = build_spaces(&[("西1・2", "A", 1, ""), ("西1・2・3", "A", 1, ""), ("East 1~3", "A", 1, "")]);
    let index = SpaceIndex::new(&spaces);

    for (code, space) in ["西1・2 A-01", "西１・２・３Ａ01", "EAST 1〜3 A-01"].into_iter().zip(&spaces)
    {
        assert_eq!(index.resolve_code(code, "", 1), Ok(vec![space]), "{code}");
    }
}

#[test]
fn hall_with_a_separator_must_agree_with_the_hall_column() {
    let spaces = build_spaces(&[("西1・2", "A", 1, ""), ("East", "A", 1, "")]);

    assert!(SpaceIndex::new(&spaces).resolve_code("西1・2 A-01", "East", 1).is_err());
}

#[test]
fn case_of_the_hall_column_is_ignored() {
    assert_eq!(resolve_code_in_hall("M-01", "EAST"), "East M-01");
}

#[test]
fn case_of_the_hall_in_a_code_is_ignored() {
    assert_eq!(resolve_code("EAST M-01"), "East M-01");
}

#[test]
fn block_of_another_hall_is_refused() {
    assert_eq!(resolve_code_in_hall("A-01a", "西"), "The layout has no block \"A\" in a hall named \"西\".");
}

#[test]
fn absent_side_is_named() {
    assert_eq!(resolve_code("A-01ac"), "The layout has no space East A-01c on day 1.");
}

#[test]
fn space_of_another_day_is_refused() {
    let mut spaces = build_spaces(&[("East", "A", 1, "")]);
    spaces[0].day = Some(2);

    let reason = SpaceIndex::new(&spaces).resolve_code("A-01", "", 1).unwrap_err();

    assert_eq!(reason.english, "The layout has no space East A-01 on day 1.");
}

#[test]
fn spaces_in_two_halls_are_refused() {
    assert_eq!(resolve_code("A-01a, あ-01a"), "A circle's spaces must be in one hall.");
}

#[test]
fn more_than_20_spaces_are_refused() {
    assert_eq!(resolve_code("A-01〜11"), "A circle can hold at most 20 spaces a day.");
}

#[test]
fn malformed_codes_show_examples() {
    for code in ["A", "12", "A-", "A-02〜01", "A-01b〜a", "A-01〜M-02", "A-01aa", "A-01,", "A-99999999999"]
    {
        assert_eq!(resolve_code(code), "Write the space like A-12a, A-12ab or A-19〜20.", "{code}");
    }
}
