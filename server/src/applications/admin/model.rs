use diesel::prelude::*;
use serde::{Deserialize, Deserializer, Serialize, de};
use utoipa::{IntoParams, ToSchema};

use crate::applications::model::RefundStatus;
use crate::applications::{ApplicationRow, ApplicationStatus, SpaceType};
use crate::events::EventRow;
use crate::ids::{ApplicationId, UserId};
use crate::participations::AdminParticipation;
use crate::schema::users;
use crate::statements::ApplicationDeposit;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentFilter {
    /// Unpaid, and the applicant has reported the transfer.
    TransferReported,
    Overdue,
    RefundDue,
    /// At least one refund was sent.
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
    /// Comma-separated application IDs.
    #[serde(default, deserialize_with = "deserialize_ids")]
    #[param(value_type = Option<String>)]
    pub ids: Option<Vec<ApplicationId>>,
}

fn deserialize_ids<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Vec<ApplicationId>>, D::Error> {
    let ids: Result<_, _> =
        String::deserialize(deserializer)?.split(',').map(str::parse::<ApplicationId>).collect();
    ids.map(Some).map_err(de::Error::custom)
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
    /// The statement rows that were confirmed or matched for this application, oldest first.
    pub deposits: Vec<ApplicationDeposit>,
    pub participations: Vec<AdminParticipation>,
}
