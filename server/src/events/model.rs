use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::BankAccount;
use crate::database::NonNullArray;
use crate::ids::EventId;
use crate::schema::events;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum EventStatus {
    Draft,
    Published,
    Finished,
}

#[derive(Clone, Debug, Queryable, Selectable)]
#[diesel(table_name = events)]
pub struct EventRow {
    pub id: EventId,
    pub name: String,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub venue_name: String,
    pub time_zone: String,
    pub banner_url: Option<String>,
    pub status: EventStatus,
    pub applications_enabled: bool,
    pub apply_opens_at: Option<DateTime<Utc>>,
    pub apply_closes_at: Option<DateTime<Utc>>,
    pub single_fee_yen: i32,
    pub double_fee_yen: i32,
    pub cut_width: i32,
    pub cut_height: i32,
    #[diesel(deserialize_as = NonNullArray<String>)]
    pub genres: Vec<String>,
    pub terms: String,
    pub bank_account: Option<BankAccount>,
    pub payment_deadline: Option<DateTime<Utc>>,
    pub layout_version: i32,
    pub catalog_version: i32,
    pub layout_catalog_version: i32,
}

impl EventRow {
    /// Days are numbered from 1 to this count.
    pub fn count_days(&self) -> i32 {
        count_days(self.start_date, self.end_date)
    }
}

/// Counts both `start_date` and `end_date`.
pub(super) fn count_days(start_date: NaiveDate, end_date: NaiveDate) -> i32 {
    (end_date - start_date).num_days() as i32 + 1
}

/// Day 1 is `start_date`.
pub fn compute_day_date(start_date: NaiveDate, day: i32) -> NaiveDate {
    start_date + TimeDelta::days(i64::from(day) - 1)
}

/// An event, as everyone sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Event {
    pub id: EventId,
    pub name: String,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub venue_name: String,
    /// IANA name, such as `Asia/Tokyo`.
    pub time_zone: String,
    pub banner_url: Option<String>,
    pub status: EventStatus,
    pub applications_enabled: bool,
    pub apply_opens_at: Option<DateTime<Utc>>,
    /// Exclusive.
    pub apply_closes_at: Option<DateTime<Utc>>,
    pub single_fee_yen: i32,
    pub double_fee_yen: i32,
    pub cut_width: i32,
    pub cut_height: i32,
    pub genres: Vec<String>,
    pub terms: String,
    pub payment_deadline: Option<DateTime<Utc>>,
    pub layout_version: i32,
    pub catalog_version: i32,
    /// The number of participations in the catalog: a circle counts once per day.
    pub circle_count: i64,
}

impl Event {
    pub fn new(row: EventRow, circle_count: i64) -> Self {
        Self {
            id: row.id,
            name: row.name,
            start_date: row.start_date,
            end_date: row.end_date,
            venue_name: row.venue_name,
            time_zone: row.time_zone,
            banner_url: row.banner_url,
            status: row.status,
            applications_enabled: row.applications_enabled,
            apply_opens_at: row.apply_opens_at,
            apply_closes_at: row.apply_closes_at,
            single_fee_yen: row.single_fee_yen,
            double_fee_yen: row.double_fee_yen,
            cut_width: row.cut_width,
            cut_height: row.cut_height,
            genres: row.genres,
            terms: row.terms,
            payment_deadline: row.payment_deadline,
            layout_version: row.layout_version,
            catalog_version: row.catalog_version,
            circle_count,
        }
    }
}
