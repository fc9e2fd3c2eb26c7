//! Parsers for cell text. An error is the reason alone; `RowReader` adds the location and the value.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

use crate::language::LocalizedText;
use crate::validation::{describe_maximum_length, describe_range};

pub type CellResult<T> = Result<T, LocalizedText>;

/// Only formats that start with the year: `01/02/2027` is ambiguous.
const DATE_FORMATS: [&str; 5] = ["%Y-%m-%d", "%Y/%m/%d", "%Y.%m.%d", "%Y年%m月%d日", "%Y%m%d"];
const PLAUSIBLE_YEARS: RangeInclusive<i32> = 2000..=2099;
const MAX_IDENTIFIER_LENGTH: usize = 200;

/// Applies NFKC, which folds full-width and half-width forms, and maps the remaining dashes and tildes to ASCII.
pub fn fold_width(text: &str) -> String {
    if text.is_ascii() {
        return text.to_owned();
    }
    let fold_character = |character| match character {
        '‐'..='―' | '−' => '-',
        '〜' => '~',
        other => other,
    };
    text.nfkc().map(fold_character).collect()
}

pub fn parse_text(text: &str, max_length: usize) -> CellResult<String> {
    if text.chars().count() > max_length {
        return Err(describe_maximum_length(max_length));
    }
    Ok(text.to_owned())
}

pub fn parse_required_text(text: &str, max_length: usize) -> CellResult<String> {
    if text.is_empty() {
        return Err(LocalizedText::new("A value is required.", "値を入力してください。"));
    }
    parse_text(text, max_length)
}

/// Parses an ID that must stay equal between files. Spreadsheets save a numeric one as `1001.0`, or a long one
/// rounded to `2.02706E+14`.
pub fn parse_identifier(text: &str) -> CellResult<String> {
    let folded_text = fold_width(text);
    if folded_text.parse::<f64>().is_err() {
        return parse_text(&folded_text, MAX_IDENTIFIER_LENGTH);
    }
    if folded_text.to_ascii_uppercase().contains("E+") {
        return Err(LocalizedText::new(
            "A spreadsheet has rounded this ID. Use the original file, or format the column as text.",
            "表計算ソフトによってIDが丸められています。元のファイルを使うか、列の書式を文字列にしてください。",
        ));
    }
    parse_text(folded_text.strip_suffix(".0").unwrap_or(&folded_text), MAX_IDENTIFIER_LENGTH)
}

/// A spreadsheet saves the ID `0012` as `12`.
pub fn strip_leading_zeros(identifier: &str) -> &str {
    identifier.trim_start_matches('0')
}

/// Reads an empty cell as `None`.
pub fn parse_optional<T>(
    text: &str,
    parse_value: impl FnOnce(&str) -> CellResult<T>,
) -> CellResult<Option<T>> {
    if text.is_empty() { Ok(None) } else { parse_value(text).map(Some) }
}

/// Accepts thousands separators and a fraction of zero, as in `14,000` and `12.0`.
pub fn parse_integer<T>(text: &str, range: RangeInclusive<T>) -> CellResult<T>
where
    T: std::str::FromStr + std::fmt::Display + PartialOrd,
{
    let folded_text = fold_width(text);
    let whole_part =
        folded_text.strip_suffix(".0").or(folded_text.strip_suffix(".00")).unwrap_or(&folded_text);
    let value = remove_thousands_separators(whole_part).and_then(|digits| digits.parse().ok());
    value.filter(|value| range.contains(value)).ok_or_else(|| {
        let (min, max) = (range.start(), range.end());
        LocalizedText::new(
            format!("Enter a whole number from {min} to {max}."),
            format!("{min}〜{max}の整数を入力してください。"),
        )
    })
}

/// Accepts `1234.5`, `1,234.5` and `1234,5`. Refuses `1,234`, which can mean either 1234 or 1.234.
pub fn parse_decimal(text: &str, range: RangeInclusive<f64>) -> CellResult<f64> {
    let folded_text = fold_width(text);
    let plain_text = match folded_text.split_once('.') {
        _ if !folded_text.contains(',') => Some(folded_text.clone()),
        Some((whole_part, fraction)) => {
            remove_thousands_separators(whole_part).map(|digits| format!("{digits}.{fraction}"))
        }
        None if remove_thousands_separators(&folded_text).is_some() => {
            return Err(LocalizedText::new(
                "The comma could separate thousands or decimals. Write the number without it.",
                "カンマが桁区切りか小数点か判断できません。カンマを使わずに入力してください。",
            ));
        }
        None => Some(folded_text.replace(',', ".")),
    };
    let value = plain_text.and_then(|plain_text| plain_text.parse().ok());
    value.filter(|value| range.contains(value)).ok_or_else(|| describe_range(range.start(), range.end()))
}

/// Returns `None` unless exactly three characters follow each comma.
fn remove_thousands_separators(text: &str) -> Option<String> {
    text.split(',').skip(1).all(|group| group.len() == 3).then(|| text.split(',').join(""))
}

/// Ignores a time of day or a weekday after the date.
pub fn parse_date(text: &str) -> CellResult<NaiveDate> {
    let folded_text = fold_width(text);
    let date_text = folded_text.split([' ', 'T', '(']).next().unwrap_or_default();
    DATE_FORMATS
        .iter()
        .filter_map(|format| NaiveDate::parse_from_str(date_text, format).ok())
        .find(|date| PLAUSIBLE_YEARS.contains(&date.year()))
        .ok_or_else(|| {
            LocalizedText::new(
                "Enter a date that starts with the four-digit year, such as 2027-08-14.",
                "2027/8/14のように、西暦4桁から始まる日付を入力してください。",
            )
        })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_coordinate(text: &str) -> Option<f64> {
        parse_decimal(text, -10_000.0..=10_000.0).ok()
    }

    #[test]
    fn identifier_ignores_width_and_a_fraction_of_zero() {
        for text in ["1001", "１００１", "1001.0"] {
            assert_eq!(parse_identifier(text).as_deref(), Ok("1001"), "{text}");
        }
    }

    #[test]
    fn identifier_in_exponent_notation_is_refused() {
        assert!(parse_identifier("1.001E+03").is_err());
    }

    #[test]
    fn integer_accepts_spreadsheet_formats() {
        for text in ["14000", "14,000", "１４，０００", "14000.0", "+14000", "014000"] {
            assert_eq!(parse_integer(text, 0..=20_000).ok(), Some(14_000), "{text}");
        }
    }

    #[test]
    fn integer_rejects_fractions_and_values_out_of_range() {
        for text in ["", "1.5", "1,5", "14.000", "-1", "20001", "twelve"] {
            assert_eq!(parse_integer(text, 0..=20_000).ok(), None, "{text}");
        }
    }

    #[test]
    fn decimal_accepts_either_decimal_separator() {
        for text in ["-1234.5", "-1,234.5", "-1234,5", "−１２３４．５"] {
            assert_eq!(parse_coordinate(text), Some(-1234.5), "{text}");
        }
    }

    #[test]
    fn decimal_rejects_an_ambiguous_comma() {
        assert_eq!(parse_coordinate("1,234"), None);
    }

    #[test]
    fn decimal_rejects_values_that_are_not_finite() {
        for text in ["NaN", "inf", "1e999"] {
            assert_eq!(parse_coordinate(text), None, "{text}");
        }
    }

    #[test]
    fn date_accepts_formats_that_start_with_the_year() {
        for text in
            ["2027-06-02", "2027/6/2", "20270602", "２０２７年６月２日（水）", "2027.06.02", "2027/6/2 9:30"]
        {
            assert_eq!(parse_date(text).ok(), NaiveDate::from_ymd_opt(2027, 6, 2), "{text}");
        }
    }

    #[test]
    fn date_rejects_ambiguous_formats() {
        for text in ["01/02/2027", "27/06/02", "270602", "46540"] {
            assert_eq!(parse_date(text).ok(), None, "{text}");
        }
    }
}
