//! Substring search for the back office's tables. Like the app's search, it ignores case, character
//! width, white space, ・ and the difference between hiragana and katakana.
//!
//! Query and columns replace ゛ and ゜ with their combining marks before NFKC, which would otherwise insert
//! a space that prevents composition.

use diesel::dsl::sql;
use diesel::expression::BoxableExpression;
use diesel::pg::Pg;
use diesel::sql_types::{Bool, Text};
use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

/// The distance from a hiragana letter to its katakana.
const KATAKANA_OFFSET: u32 = 0x60;
/// No searched column is longer, so a longer query cannot match.
const MAX_QUERY_LENGTH: usize = 200;

/// Builds a condition that holds if any of the SQL expressions `columns` contains `query`.
pub fn build_search_condition<Source: 'static>(
    columns: &[&'static str],
    query: &str,
) -> Box<dyn BoxableExpression<Source, Pg, SqlType = Bool>> {
    if query.chars().count() > MAX_QUERY_LENGTH {
        return Box::new(sql::<Bool>("false"));
    }
    // A pattern never matches the newline, so no match spans two columns.
    let text = format!("concat_ws(chr(10), {})", columns.join(", "));
    let normalized_text = format!("normalize(translate({text}, '゛゜', '\u{3099}\u{309A}'), NFKC)");
    // Most names are already normalized, and the test is much faster than `normalize`.
    let comparison =
        format!("(CASE WHEN {text} IS NFKC NORMALIZED THEN {text} ELSE {normalized_text} END) ~* ");
    Box::new(sql::<Bool>(&comparison).bind::<Text, _>(build_pattern(query)))
}

fn build_pattern(query: &str) -> String {
    query
        .replace('゛', "\u{3099}")
        .replace('゜', "\u{309A}")
        .nfkc()
        .filter(|character| !character.is_whitespace() && *character != '・')
        .map(build_atom)
        .join("[ ・]*")
}

fn build_atom(character: char) -> String {
    let code_point = u32::from(character);
    let equivalent = match character {
        'ぁ'..='ゖ' | 'ゝ' | 'ゞ' => char::from_u32(code_point + KATAKANA_OFFSET),
        'ァ'..='ヶ' | 'ヽ' | 'ヾ' => char::from_u32(code_point - KATAKANA_OFFSET),
        '〜' => Some('~'),
        '~' => Some('〜'),
        _ => None,
    };
    match equivalent {
        Some(equivalent) => format!("[{character}{equivalent}]"),
        None if character.is_ascii_punctuation() => format!("\\{character}"),
        None => character.to_string(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn matches_kana_in_both_scripts() {
        assert_eq!(build_pattern("ﾔ ﾀﾞ"), "[ヤや][ ・]*[ダだ]");
    }

    #[test]
    fn composes_a_spacing_voicing_mark() {
        assert_eq!(build_pattern("た゛"), "[だダ]");
    }

    #[test]
    fn escapes_regular_expression_syntax() {
        assert_eq!(build_pattern("（."), "\\([ ・]*\\.");
    }
}
