use chrono::{DateTime, Utc};
use diesel::dsl::auto_type;
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::errors;
use super::status::{ApplicationAction, ApplicationStatus, get_next_status};
use crate::circles::CircleInfo;
use crate::database::NonNullArray;
use crate::error::ApiResult;
use crate::events::{BankAccount, EventRow};
use crate::ids::{ApplicationId, CircleId, EventId, UserId};
use crate::schema::applications;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum SpaceType {
    Single,
    Double,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RefundStatus {
    Due,
    Refunded,
}

/// The fields of an application that both the applicant and the organizers see.
#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable, Identifiable, AsChangeset)]
#[diesel(table_name = applications, treat_none_as_null = true)]
#[serde(rename_all = "camelCase")]
#[schema(as = ApplicationFields)]
pub struct ApplicationRow {
    pub id: ApplicationId,
    pub event_id: EventId,
    pub circle_id: CircleId,
    pub status: ApplicationStatus,
    pub space_type: SpaceType,
    #[diesel(deserialize_as = NonNullArray<i32>)]
    pub days: Vec<i32>,
    pub snapshot: CircleInfo,
    pub cut_url: Option<String>,
    /// The genre at this event.
    pub genre: String,
    pub notes: String,
    pub terms_accepted: bool,
    /// Frozen at submit. For a draft, responses contain the current fee.
    pub fee_yen: i32,
    #[serde(skip)]
    pub bank_account: Option<BankAccount>,
    pub payment_ref: Option<String>,
    pub submitted_at: Option<DateTime<Utc>>,
    /// When the applicant reported the transfer. Cleared if it did not arrive, or was less than the fee.
    pub transfer_reported_at: Option<DateTime<Utc>>,
    /// When the organizer marked the last transfer report as "not received".
    pub transfer_not_received_at: Option<DateTime<Utc>>,
    /// Everything that arrived, including what was refunded since.
    pub received_yen: i32,
    /// The part of `receivedYen` that an organizer confirmed and that no statement row accounts for.
    pub manually_confirmed_yen: i32,
    /// When `receivedYen` reached the fee.
    pub paid_at: Option<DateTime<Utc>>,
    #[serde(skip)]
    pub payment_confirmed_by: Option<UserId>,
    pub decided_at: Option<DateTime<Utc>>,
    #[serde(skip)]
    pub decided_by: Option<UserId>,
    pub cancelled_at: Option<DateTime<Utc>>,
    /// The latest refund, which is due while `refundedAt` is null.
    pub refund_yen: i32,
    pub refunded_at: Option<DateTime<Utc>>,
    #[serde(skip)]
    pub refunded_by: Option<UserId>,
    /// The sum of the refunds that were sent.
    pub refunded_yen: i32,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

impl ApplicationRow {
    /// Changes the status as `action` requires, or refuses with 409.
    pub(super) fn apply_action(&mut self, action: ApplicationAction) -> ApiResult<()> {
        self.status =
            get_next_status(self.status, action).ok_or_else(|| errors::action_not_allowed(self.status))?;
        Ok(())
    }

    /// The fee at the event's current base amounts.
    pub(super) fn compute_fee_yen(&self, event: &EventRow) -> i32 {
        let base_fee_yen = match self.space_type {
            SpaceType::Single => event.single_fee_yen,
            SpaceType::Double => event.double_fee_yen,
        };
        base_fee_yen * self.days.len() as i32
    }

    /// What the applicant still has to transfer.
    pub fn get_outstanding_yen(&self) -> i32 {
        if self.status == ApplicationStatus::SubmittedUnpaid { self.fee_yen - self.received_yen } else { 0 }
    }

    pub fn get_refund_due_yen(&self) -> i32 {
        if self.refunded_at.is_none() { self.refund_yen } else { 0 }
    }

    pub fn get_refund_status(&self) -> Option<RefundStatus> {
        match (self.refund_yen, self.refunded_at) {
            (0, _) => None,
            (_, None) => Some(RefundStatus::Due),
            (_, Some(_)) => Some(RefundStatus::Refunded),
        }
    }

    pub fn is_overdue(&self, event: &EventRow) -> bool {
        self.status == ApplicationStatus::SubmittedUnpaid && has_payment_deadline_passed(event)
    }
}

/// The SQL form of `RefundStatus::Due`.
#[auto_type]
pub fn is_refund_due() -> _ {
    applications::refund_yen.gt(0_i32).and(applications::refunded_at.is_null())
}

pub fn has_payment_deadline_passed(event: &EventRow) -> bool {
    event.payment_deadline.is_some_and(|deadline| deadline < Utc::now())
}
