//! Parses the cells of the day column.

use std::collections::BTreeSet;

use chrono::NaiveDate;
use itertools::Itertools;

use crate::events::EventRow;
use crate::language::LocalizedText;
use crate::tables::values::{CellResult, fold_width, parse_date, parse_integer};

const DAY_SEPARATORS: [char; 3] = [',', '、', '・'];

#[derive(Clone, Copy)]
pub struct EventDays {
    pub start_date: NaiveDate,
    pub day_count: i32,
}

impl From<&EventRow> for EventDays {
    fn from(event: &EventRow) -> Self {
        Self { start_date: event.start_date, day_count: event.count_days() }
    }
}

impl EventDays {
    /// Accepts `2`, `Day 2`, `2日目（日）` or the date. An empty cell is `None`, which means every day.
    pub fn parse_day(self, text: &str) -> CellResult<Option<i32>> {
        if text.is_empty() {
            return Ok(None);
        }
        let Self { start_date, day_count } = self;
        let words = list_day_words(text);
        // Otherwise `1日目（土）2日目（日）` would mean day 1 only.
        let day =
            self.find_day(text).filter(|&day| words.iter().all(|word| self.find_day(word) == Some(day)));
        day.map(Some).ok_or_else(|| {
            LocalizedText::new(
                format!("Enter a day of the event, such as 1 or {start_date}. Its last day is day {day_count}. For every day, leave the cell empty."),
                format!("開催日を「1」「{start_date}」のように入力してください。最終日は{day_count}日目です。全日の場合は空欄にしてください。"),
            )
        })
    }

    /// Accepts one or more days, as in `1, 2`. An empty cell means every day.
    pub fn parse_day_list(self, text: &str) -> CellResult<BTreeSet<i32>> {
        let list_text = remove_parenthesized_text(&fold_width(text));
        let parsed_days = list_text.split(DAY_SEPARATORS).map(|day_text| self.parse_day(day_text.trim()));
        let days: BTreeSet<i32> = parsed_days.flatten_ok().try_collect()?;
        Ok(if days.is_empty() { (1..=self.day_count).collect() } else { days })
    }

    /// Returns the day that `text` starts with.
    fn find_day(self, text: &str) -> Option<i32> {
        let folded_text = fold_width(text).to_lowercase();
        let day_text = folded_text.split('(').next().unwrap_or_default().trim();
        let number_text = day_text.trim_start_matches("day").trim_end_matches("日目").trim();
        parse_integer(number_text, 1..=self.day_count).ok().or_else(|| {
            let date = parse_date(text).ok()?;
            (1..=self.day_count)
                .zip(self.start_date.iter_days())
                .find(|&(_, day_date)| day_date == date)
                .map(|(day, _)| day)
        })
    }
}

/// Empties each pair of parentheses: `2日目(月・祝)` becomes `2日目()`. The text after an unclosed `(` stays,
/// because it can name another day.
fn remove_parenthesized_text(folded_text: &str) -> String {
    let mut output = String::new();
    let mut content_offsets = Vec::new();
    for character in folded_text.chars() {
        if character == ')'
            && let Some(content_offset) = content_offsets.pop()
        {
            output.truncate(content_offset);
        }
        output.push(character);
        if character == '(' {
            content_offsets.push(output.len());
        }
    }
    output
}

/// Lists the words with a number or a range mark, except a time of day and any text in parentheses.
fn list_day_words(text: &str) -> Vec<String> {
    let remaining_text = remove_parenthesized_text(&fold_width(text));
    let words = remaining_text.split(['(', ')']).flat_map(str::split_whitespace);
    let is_number_or_range_mark = |character: char| character.is_numeric() || character == '~';
    words
        .filter(|word| word.contains(is_number_or_range_mark) && !word.contains(':'))
        .map(str::to_owned)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_days() -> EventDays {
        EventDays { start_date: "2099-08-14".parse().unwrap(), day_count: 2 }
    }

    fn parse_day(text: &str) -> CellResult<Option<i32>> {
        build_days().parse_day(text)
    }

    #[test]
    fn day_is_read_however_it_is_written() {
        for text in ["2", "Day 2", "Day 2 (Sat)", "２日目", "2日目（土）", "2099/8/15"] {
            assert_eq!(parse_day(text), Ok(Some(2)), "{text}");
        }
    }

    #[test]
    fn time_or_second_notation_is_not_another_day() {
        for text in ["2099/8/15 0:00", "2099-08-15T10:00", "2日目（8/15）", "2099/8/15（土） 2日目"]
        {
            assert_eq!(parse_day(text), Ok(Some(2)), "{text}");
        }
    }

    #[test]
    fn separator_in_parentheses_does_not_split_a_day_list() {
        assert_eq!(build_days().parse_day_list("2日目（土・祝）"), Ok([2].into()));
        assert_eq!(build_days().parse_day_list("1日目（金・祝）・2日目（土）"), Ok([1, 2].into()));
        assert_eq!(build_days().parse_day_list("Day 1 (Fri, 14 August)"), Ok([1].into()));
    }

    #[test]
    fn unclosed_parenthesis_does_not_hide_the_next_day() {
        assert_eq!(build_days().parse_day_list("1日目（金、2日目（土）"), Ok([1, 2].into()));
        assert_eq!(build_days().parse_day_list("Day 1 (Fri, Day 2"), Ok([1, 2].into()));
    }

    #[test]
    fn second_day_after_an_unclosed_parenthesis_is_refused() {
        for text in ["1日目（金 2日目（土）", "1日目（金〜2日目（土）", "1日目（金、2日目（土）"]
        {
            assert!(parse_day(text).is_err(), "{text}");
        }
    }

    #[test]
    fn nested_parentheses_belong_to_one_day() {
        for text in ["1日目（祝・8/14（金））", "1日目（8/14（金）・祝）"] {
            assert_eq!(build_days().parse_day_list(text), Ok([1].into()), "{text}");
        }
    }

    #[test]
    fn range_of_days_is_refused() {
        assert!(parse_day("1日目（金）〜最終日").unwrap_err().english.contains("leave the cell empty"));
    }

    #[test]
    fn ambiguous_date_gets_examples() {
        assert!(parse_day("8/14/2099").unwrap_err().english.contains("such as 1 or 2099-08-14"));
    }
}
