//! The editable fields of an event and their rules, shared by the API and `event.json`.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use chrono_tz::Tz;
use diesel::prelude::*;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

use super::BankAccount;
use super::model::count_days;
use crate::database::NonNullArray;
use crate::field_changes::FieldChanges;
use crate::language::LocalizedText;
use crate::schema::events;
use crate::validation::{build_cross_field_error, build_rule_error, deserialize_trimmed};

pub const MAX_DAY_COUNT: u64 = 14;
pub const MAX_GENRE_LENGTH: u64 = 60;
const YEAR_RANGE: RangeInclusive<i32> = 1970..=2999;

/// An omitted optional field takes its default, on update too.
#[derive(
    Clone,
    Debug,
    PartialEq,
    Serialize,
    Deserialize,
    Validate,
    ToSchema,
    Insertable,
    AsChangeset,
    Queryable,
    Selectable,
)]
#[diesel(table_name = events, treat_none_as_null = true)]
#[serde(rename_all = "camelCase")]
#[validate(schema(function = validate_day_count))]
#[validate(schema(function = validate_application_window))]
pub struct EventInput {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 100))]
    pub name: String,
    #[validate(custom(function = validate_year))]
    pub start_date: NaiveDate,
    #[validate(custom(function = validate_year))]
    pub end_date: NaiveDate,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 100))]
    pub venue_name: String,
    #[serde(default = "get_default_time_zone")]
    #[validate(custom(function = validate_time_zone))]
    pub time_zone: String,
    #[serde(default)]
    pub applications_enabled: bool,
    #[validate(custom(function = validate_timestamp))]
    pub apply_opens_at: Option<DateTime<Utc>>,
    #[validate(custom(function = validate_timestamp))]
    pub apply_closes_at: Option<DateTime<Utc>>,
    #[serde(default)]
    #[validate(range(min = 0, max = 1_000_000))]
    pub single_fee_yen: i32,
    #[serde(default)]
    #[validate(range(min = 0, max = 1_000_000))]
    pub double_fee_yen: i32,
    #[serde(default = "get_default_cut_width")]
    #[validate(range(min = 100, max = 4000))]
    pub cut_width: i32,
    #[serde(default = "get_default_cut_height")]
    #[validate(range(min = 100, max = 4000))]
    pub cut_height: i32,
    #[serde(default)]
    #[validate(length(max = 200), custom(function = validate_genres))]
    #[diesel(deserialize_as = NonNullArray<String>)]
    pub genres: Vec<String>,
    #[serde(default)]
    #[validate(length(max = 20_000))]
    pub terms: String,
    #[validate(nested)]
    pub bank_account: Option<BankAccount>,
    #[validate(custom(function = validate_timestamp))]
    pub payment_deadline: Option<DateTime<Utc>>,
}

pub type EventChanges = FieldChanges<EventInput>;

impl EventInput {
    pub fn count_days(&self) -> i32 {
        count_days(self.start_date, self.end_date)
    }
}

fn get_default_time_zone() -> String {
    Tz::Asia__Tokyo.name().to_owned()
}

fn get_default_cut_width() -> i32 {
    635
}

fn get_default_cut_height() -> i32 {
    903
}

fn validate_timestamp(timestamp: &DateTime<Utc>) -> Result<(), ValidationError> {
    validate_year(&timestamp.date_naive())
}

fn validate_year(date: &NaiveDate) -> Result<(), ValidationError> {
    if YEAR_RANGE.contains(&date.year()) {
        return Ok(());
    }
    let (first_year, last_year) = YEAR_RANGE.into_inner();
    Err(build_rule_error(LocalizedText::new(
        format!("Enter a year from {first_year} to {last_year}."),
        format!("{first_year}〜{last_year}年の日付を入力してください。"),
    )))
}

fn validate_time_zone(time_zone: &str) -> Result<(), ValidationError> {
    if time_zone.parse::<Tz>().is_ok() {
        return Ok(());
    }
    Err(build_rule_error(LocalizedText::new(
        "Enter a time zone name such as Asia/Tokyo.",
        "Asia/Tokyo のようなタイムゾーン名を入力してください。",
    )))
}

fn validate_genres(genres: &[String]) -> Result<(), ValidationError> {
    let has_valid_length =
        |genre: &String| !genre.trim().is_empty() && genre.chars().count() <= MAX_GENRE_LENGTH as usize;
    if genres.iter().all(has_valid_length) && genres.iter().all_unique() {
        return Ok(());
    }
    Err(build_rule_error(LocalizedText::new(
        format!("List each genre once, with 1 to {MAX_GENRE_LENGTH} characters."),
        format!("ジャンルは重複しないように、1〜{MAX_GENRE_LENGTH}文字で入力してください。"),
    )))
}

fn validate_day_count(input: &EventInput) -> Result<(), ValidationError> {
    if (1..=MAX_DAY_COUNT as i32).contains(&input.count_days()) {
        return Ok(());
    }
    let text = LocalizedText::new(
        format!("An event ends on or after its first day and lasts at most {MAX_DAY_COUNT} days."),
        format!("終了日は開始日以降で、会期が{MAX_DAY_COUNT}日以内になるようにしてください。"),
    );
    Err(build_cross_field_error("endDate", text))
}

fn validate_application_window(input: &EventInput) -> Result<(), ValidationError> {
    let window = input.apply_opens_at.zip(input.apply_closes_at);
    // PostgreSQL stores microseconds, so a smaller difference would violate the CHECK constraint.
    if window.is_none_or(|(opens_at, closes_at)| opens_at.timestamp_micros() < closes_at.timestamp_micros()) {
        return Ok(());
    }
    let text = LocalizedText::new(
        "Applications must close after they open.",
        "申込締切は申込開始より後にしてください。",
    );
    Err(build_cross_field_error("applyClosesAt", text))
}
