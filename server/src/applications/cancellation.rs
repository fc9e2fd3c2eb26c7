//! Cancelling a draft or an unpaid application.

use chrono::Utc;
use diesel::PgConnection;

use super::notifications::{ComposeMail, save_and_notify};
use super::refunds::update_refund_due;
use super::status::ApplicationAction;
use super::{ApplicationRow, ApplicationStatus, payment_mails, queries};
use crate::error::ApiResult;
use crate::ids::CircleId;

/// Cancels a locked `application`. A partial payment becomes a refund due.
pub fn cancel_application(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
) -> ApiResult<ApplicationRow> {
    application.apply_action(ApplicationAction::Cancel)?;
    application.cancelled_at = Some(Utc::now());
    update_refund_due(&mut application);
    let has_refund = application.get_refund_due_yen() > 0;
    let compose_mail: ComposeMail = payment_mails::compose_cancellation_refund;
    save_and_notify(connection, application, has_refund.then_some(compose_mail))
}

/// Cancels the circle's applications that have one of `statuses`.
pub fn cancel_circle_applications(
    connection: &mut PgConnection,
    circle_id: CircleId,
    statuses: &[ApplicationStatus],
) -> ApiResult<()> {
    let rows = queries::lock_circle_applications(connection, circle_id)?;
    for application in rows.into_iter().filter(|application| statuses.contains(&application.status)) {
        cancel_application(connection, application)?;
    }
    Ok(())
}
