//! An application as its applicant sees it.

use chrono::{DateTime, NaiveDate, Utc};
use diesel::PgConnection;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::cuts::can_replace_cut;
use super::model::{ApplicationRow, RefundStatus};
use super::{ApplicationStatus, queries};
use crate::circles::queries::find_own_circle;
use crate::error::ApiResult;
use crate::events::queries::find_event;
use crate::events::{BankAccount, EventRow, EventStatus};
use crate::ids::{EventId, UserId};
use crate::participations::OwnParticipation;
use crate::participations::queries::list_own_participations;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Application {
    #[serde(flatten)]
    fields: ApplicationRow,
    event: ApplicationEvent,
    /// Present while the status is `submitted_unpaid`.
    payment: Option<PaymentInstructions>,
    /// Unpaid after the event's payment deadline. The application is still payable.
    overdue: bool,
    refund_status: Option<RefundStatus>,
    /// True once accepted, and before that if a take-down removed the submitted cut.
    can_replace_cut: bool,
    /// One per day, once accepted.
    participations: Vec<OwnParticipation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationEvent {
    id: EventId,
    name: String,
    start_date: NaiveDate,
    end_date: NaiveDate,
    venue_name: String,
    time_zone: String,
    banner_url: Option<String>,
    status: EventStatus,
    cut_width: i32,
    cut_height: i32,
}

/// What the applicant needs to make the bank transfer.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentInstructions {
    /// The fee minus what has arrived.
    pub amount_yen: i32,
    pub bank_account: BankAccount,
    pub deadline: Option<DateTime<Utc>>,
    /// Eight digits, which the payer puts before their name.
    pub reference: String,
}

impl PaymentInstructions {
    /// Returns `None` unless `application` awaits payment.
    pub fn new(application: &ApplicationRow, event: &EventRow) -> Option<Self> {
        if application.status != ApplicationStatus::SubmittedUnpaid {
            return None;
        }
        Some(Self {
            amount_yen: application.get_outstanding_yen(),
            bank_account: application.bank_account.clone()?,
            deadline: event.payment_deadline,
            reference: application.payment_ref.clone()?,
        })
    }
}

impl Application {
    fn new(mut fields: ApplicationRow, event: EventRow, participations: Vec<OwnParticipation>) -> Self {
        if fields.status == ApplicationStatus::Draft {
            fields.fee_yen = fields.compute_fee_yen(&event);
        }
        Self {
            payment: PaymentInstructions::new(&fields, &event),
            overdue: fields.is_overdue(&event),
            refund_status: fields.get_refund_status(),
            can_replace_cut: can_replace_cut(&fields),
            event: event.into(),
            participations,
            fields,
        }
    }
}

impl From<EventRow> for ApplicationEvent {
    fn from(event: EventRow) -> Self {
        Self {
            id: event.id,
            name: event.name,
            start_date: event.start_date,
            end_date: event.end_date,
            venue_name: event.venue_name,
            time_zone: event.time_zone,
            banner_url: event.banner_url,
            status: event.status,
            cut_width: event.cut_width,
            cut_height: event.cut_height,
        }
    }
}

/// Adds the event and the participations to `row`.
pub fn load_application(connection: &mut PgConnection, row: ApplicationRow) -> ApiResult<Application> {
    let event = find_event(connection, row.event_id)?;
    let mut participations = Vec::new();
    if row.status == ApplicationStatus::Accepted {
        participations = list_own_participations(connection, row.circle_id)?;
        participations.retain(|participation| participation.application_id == Some(row.id));
    }
    Ok(Application::new(row, event, participations))
}

/// Lists a user's applications, newest first.
pub fn list_own_applications(connection: &mut PgConnection, user_id: UserId) -> ApiResult<Vec<Application>> {
    let Some(circle) = find_own_circle(connection, user_id)? else {
        return Ok(Vec::new());
    };
    let mut participations_by_application_id = list_own_participations(connection, circle.id)?
        .into_iter()
        .into_group_map_by(|participation| participation.application_id);
    let applications =
        queries::list_circle_applications(connection, circle.id)?.into_iter().map(|(row, event)| {
            let participations = participations_by_application_id.remove(&Some(row.id)).unwrap_or_default();
            Application::new(row, event, participations)
        });
    Ok(applications.collect())
}
