use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::applications::ApplicationStatus;
use crate::define_id;
use crate::ids::{ApplicationId, EventId};
use crate::imports::PlanDigest;
use crate::schema::{applications, circles, events, statement_rows};

define_id!(StatementRowId);

/// `confirmed`: paid an application automatically. `review`: waits for the organizer, who makes it `matched`
/// or `dismissed`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum StatementRowStatus {
    Confirmed,
    Review,
    Matched,
    Dismissed,
}

impl StatementRowStatus {
    /// The statuses of a deposit that counts toward its application's `received_yen`.
    pub const CREDITED: [Self; 2] = [Self::Confirmed, Self::Matched];
}

/// Why a deposit was not confirmed automatically. `unknown_reference` includes other organizers' references.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ReviewReason {
    NoReference,
    MultipleReferences,
    UnknownReference,
    AmountMismatch,
    AlreadyPaid,
    Cancelled,
}

/// A deposit from a bank statement.
#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = statement_rows)]
#[serde(rename_all = "camelCase")]
pub struct StatementRow {
    pub id: StatementRowId,
    pub deposit_date: NaiveDate,
    pub amount_yen: i64,
    /// Empty once the deposit is dismissed or unmatched for 90 days, or the payer's account is erased.
    pub payer: String,
    pub status: StatementRowStatus,
    pub review_reason: Option<ReviewReason>,
    pub imported_at: DateTime<Utc>,
    pub reviewed_at: Option<DateTime<Utc>>,
    /// The application that it paid or, during review, the one that its reference names.
    #[diesel(embed)]
    pub application: Option<StatementApplication>,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = applications)]
#[serde(rename_all = "camelCase")]
pub struct StatementApplication {
    pub id: ApplicationId,
    pub event_id: EventId,
    #[diesel(select_expression = events::name)]
    pub event_name: String,
    #[diesel(select_expression = circles::name)]
    pub circle_name: String,
    pub status: ApplicationStatus,
    pub fee_yen: i32,
    pub received_yen: i32,
    pub manually_confirmed_yen: i32,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = statement_rows)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationDeposit {
    id: StatementRowId,
    deposit_date: NaiveDate,
    amount_yen: i64,
    payer: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementRowPage {
    pub rows: Vec<StatementRow>,
    pub total_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementReport {
    /// New deposits that confirm a payment.
    pub confirmed_count: usize,
    pub confirmed_yen: i64,
    /// New deposits that go to review.
    pub review_count: usize,
    /// Deposits that an earlier statement contained.
    pub duplicate_count: usize,
    /// Withdrawals, totals and other rows without a positive amount. They are not stored.
    pub skipped_count: usize,
    /// The first 200 new deposits, in file order.
    pub rows: Vec<StatementRow>,
    pub plan_digest: PlanDigest,
}
