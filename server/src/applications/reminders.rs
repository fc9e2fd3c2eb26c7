use chrono::{TimeDelta, Utc};
use diesel::prelude::*;

use super::notifications::notify_applicants_across_events;
use super::{ApplicationRow, ApplicationStatus, payment_mails};
use crate::error::ApiResult;
use crate::events::EventStatus;
use crate::schema::{applications, events};
use crate::state::AppState;

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::days(3);
/// The mail sent at submit already states the deadline.
const MIN_TIME_SINCE_SUBMIT: TimeDelta = TimeDelta::days(1);

/// Mails each applicant whose payment deadline is near and who has not reported a transfer, once.
pub async fn send_payment_reminders(state: &AppState) -> ApiResult<()> {
    state
        .database
        .write(|connection| {
            let applications = claim_due_reminders(connection)?;
            notify_applicants_across_events(connection, applications, payment_mails::compose_reminder)
        })
        .await
}

/// Sets `reminded_at` in the statement that selects the rows, so concurrent processes never claim the same one.
fn claim_due_reminders(connection: &mut PgConnection) -> ApiResult<Vec<ApplicationRow>> {
    let now = Utc::now();
    let due_event_ids = events::table
        .filter(events::status.eq(EventStatus::Published))
        .filter(events::payment_deadline.between(now, now + REMINDER_LEAD_TIME))
        .select(events::id);
    Ok(diesel::update(applications::table)
        .filter(applications::event_id.eq_any(due_event_ids))
        .filter(applications::status.eq(ApplicationStatus::SubmittedUnpaid))
        .filter(applications::submitted_at.lt(now - MIN_TIME_SINCE_SUBMIT))
        .filter(applications::transfer_reported_at.is_null())
        .filter(applications::reminded_at.is_null())
        .set(applications::reminded_at.eq(now))
        .returning(ApplicationRow::as_returning())
        .get_results(connection)?)
}
