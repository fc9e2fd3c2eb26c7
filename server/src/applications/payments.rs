//! Payment by bank transfer, and refunds.

use chrono::Utc;
use diesel::PgConnection;

use super::model::RefundStatus;
use super::notifications::{notify_applicants_across_events, save_and_notify};
use super::status::{ApplicationAction, ApplicationStatus};
use super::{ApplicationRow, errors, mails, queries};
use crate::error::ApiResult;
use crate::ids::{ApplicationId, UserId};

/// Records that an application's fee arrived, and tells the applicant.
///
/// An unpaid application becomes paid, and a cancelled one gets a refund due. Any other, or one whose
/// payment is already recorded, is refused with 409.
pub fn confirm_payment(
    connection: &mut PgConnection,
    application_id: ApplicationId,
    confirmed_by: UserId,
) -> ApiResult<ApplicationRow> {
    confirm_payments(connection, &[application_id], confirmed_by)?;
    queries::lock_application(connection, application_id)
}

/// The bulk form of `confirm_payment`, without a query per application. One refusal fails all of them.
pub fn confirm_payments(
    connection: &mut PgConnection,
    application_ids: &[ApplicationId],
    confirmed_by: UserId,
) -> ApiResult<()> {
    let mut applications = queries::lock_applications(connection, application_ids)?;
    for application in &mut applications {
        record_payment(application, Some(confirmed_by))?;
    }
    queries::update_payments(connection, &applications)?;

    notify_applicants_across_events(connection, applications, mails::compose_payment_recorded)
}

/// Like `confirm_payment`, for a deposit that an organizer matched: its `amount_yen` can differ from the fee, and
/// is the refund due to a cancelled application. Does nothing if the payment is already recorded.
pub fn confirm_deposit(
    connection: &mut PgConnection,
    application_id: ApplicationId,
    amount_yen: i64,
    confirmed_by: UserId,
) -> ApiResult<ApplicationRow> {
    let mut application = queries::lock_application(connection, application_id)?;
    if application.paid_at.is_some() {
        return Ok(application);
    }
    record_payment(&mut application, Some(confirmed_by))?;
    if application.status == ApplicationStatus::Cancelled {
        application.refund_yen = amount_yen.try_into().map_err(|_| errors::refund_too_large())?;
    }
    save_and_notify(connection, application, Some(mails::compose_payment_recorded))
}

/// The only code that sets the status `paid` or `paid_at`. `confirmed_by` is `None` for a fee of zero.
pub(super) fn record_payment(
    application: &mut ApplicationRow,
    confirmed_by: Option<UserId>,
) -> ApiResult<()> {
    if application.paid_at.is_some() {
        return Err(errors::action_not_allowed(ApplicationStatus::Paid));
    }
    if application.status == ApplicationStatus::Cancelled && application.submitted_at.is_some() {
        application.refund_yen = application.fee_yen;
    } else {
        application.apply_action(ApplicationAction::ConfirmPayment)?;
    }
    application.paid_at = Some(Utc::now());
    application.payment_confirmed_by = confirmed_by;
    application.transfer_not_received_at = None;
    Ok(())
}

/// Records the applicant's statement that the transfer was made. Repeating it keeps the first time.
pub fn report_transfer(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
) -> ApiResult<ApplicationRow> {
    application.apply_action(ApplicationAction::ArrangeTransfer)?;
    application.transfer_reported_at.get_or_insert_with(Utc::now);
    application.transfer_not_received_at = None;
    save_and_notify(connection, application, None)
}

pub fn retract_transfer_report(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
) -> ApiResult<ApplicationRow> {
    application.apply_action(ApplicationAction::ArrangeTransfer)?;
    application.transfer_reported_at = None;
    save_and_notify(connection, application, None)
}

pub fn mark_transfer_not_received(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
) -> ApiResult<ApplicationRow> {
    application.apply_action(ApplicationAction::ArrangeTransfer)?;
    if application.transfer_reported_at.take().is_none() {
        return Err(errors::transfer_not_reported());
    }
    application.transfer_not_received_at = Some(Utc::now());
    save_and_notify(connection, application, Some(mails::compose_transfer_not_received))
}

pub fn mark_refunded(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
    refunded_by: UserId,
) -> ApiResult<ApplicationRow> {
    if application.get_refund_status() != Some(RefundStatus::Due) {
        return Err(errors::no_refund_due());
    }
    application.refunded_at = Some(Utc::now());
    application.refunded_by = Some(refunded_by);
    save_and_notify(connection, application, Some(mails::compose_refunded))
}
