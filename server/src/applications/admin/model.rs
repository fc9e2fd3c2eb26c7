use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::applications::model::RefundStatus;
use crate::applications::{ApplicationRow, ApplicationStatus, SpaceType};
use crate::events::EventRow;
use crate::ids::UserId;
use crate::participations::AdminParticipation;
use crate::schema::users;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentFilter {
    /// Unpaid, and the applicant has reported the transfer.
    TransferReported,
    Overdue,
    RefundDue,
    Refunded,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationFilters {
    /// Matches the circle's and representative's names and readings, and the payment reference.
    pub query: Option<String>,
    pub status: Option<ApplicationStatus>,
    #[param(inline)]
    pub payment: Option<PaymentFilter>,
    pub space_type: Option<SpaceType>,
    pub day: Option<i32>,
    pub genre: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminApplication {
    #[serde(flatten)]
    fields: ApplicationRow,
    /// Unpaid after the event's payment deadline.
    overdue: bool,
    refund_status: Option<RefundStatus>,
}

impl AdminApplication {
    pub fn new(fields: ApplicationRow, event: &EventRow) -> Self {
        Self { overdue: fields.is_overdue(event), refund_status: fields.get_refund_status(), fields }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminApplicationPage {
    /// The latest submission first.
    pub applications: Vec<AdminApplication>,
    pub total_count: i64,
}

/// The organizer who made a decision or recorded a payment or refund.
#[derive(Clone, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = users)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationActor {
    pub id: UserId,
    pub display_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminApplicationDetail {
    #[serde(flatten)]
    pub application: AdminApplication,
    pub payment_confirmed_by: Option<ApplicationActor>,
    pub decided_by: Option<ApplicationActor>,
    pub refunded_by: Option<ApplicationActor>,
    pub participations: Vec<AdminParticipation>,
}
