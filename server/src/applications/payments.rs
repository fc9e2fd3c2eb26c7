//! Records the money that arrives for an application.

use chrono::Utc;
use diesel::PgConnection;

use super::notifications::{ComposeMail, notify_applicants_across_events, save_and_notify};
use super::refunds::update_refund_due;
use super::status::{ApplicationAction, ApplicationStatus};
use super::{ApplicationRow, errors, payment_mails, queries};
use crate::error::ApiResult;
use crate::ids::{ApplicationId, UserId};

/// A statement row that an organizer assigned to an application.
pub struct MatchedDeposit {
    pub amount_yen: i64,
    /// The deposit is not the money that was confirmed manually.
    pub is_additional: bool,
    pub matched_by: UserId,
}

/// Records that the rest of the fee arrived for a locked `application`. Refuses with 409 if it already has.
pub fn confirm_payment_manually(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
    confirmed_by: UserId,
) -> ApiResult<ApplicationRow> {
    if application.paid_at.is_some() {
        return Err(errors::action_not_allowed(ApplicationStatus::Paid));
    }
    let amount_yen = application.fee_yen - application.received_yen;
    application.manually_confirmed_yen += amount_yen;
    save_payment(connection, application, amount_yen.into(), confirmed_by)
}

/// Records a deposit of the exact outstanding amount for each unpaid application, without a query per application.
pub fn record_exact_deposits(
    connection: &mut PgConnection,
    application_ids: &[ApplicationId],
    confirmed_by: UserId,
) -> ApiResult<()> {
    let mut applications = queries::lock_applications(connection, application_ids)?;
    for application in &mut applications {
        add_payment(application, application.get_outstanding_yen().into(), Some(confirmed_by))?;
    }
    queries::update_payments(connection, &applications)?;
    notify_applicants_across_events(connection, applications, payment_mails::compose_payment_received)
}

/// Unless it is additional, `deposit` first accounts for `manually_confirmed_yen`, so that a transfer that was
/// confirmed before its statement was imported counts once.
pub fn record_matched_deposit(
    connection: &mut PgConnection,
    application_id: ApplicationId,
    deposit: MatchedDeposit,
) -> ApiResult<ApplicationRow> {
    let mut application = queries::lock_application(connection, application_id)?;
    let mut new_yen = deposit.amount_yen;
    if !deposit.is_additional {
        let recorded_yen = new_yen.min(application.manually_confirmed_yen.into());
        application.manually_confirmed_yen -= recorded_yen as i32;
        new_yen -= recorded_yen;
    }
    if new_yen == 0 {
        return save_and_notify(connection, application, None);
    }
    save_payment(connection, application, new_yen, deposit.matched_by)
}

fn save_payment(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
    amount_yen: i64,
    confirmed_by: UserId,
) -> ApiResult<ApplicationRow> {
    let previous_status = application.status;
    add_payment(&mut application, amount_yen, Some(confirmed_by))?;
    let compose_mail: ComposeMail = match (previous_status, application.status) {
        (ApplicationStatus::SubmittedUnpaid, ApplicationStatus::Paid) => {
            payment_mails::compose_payment_received
        }
        (ApplicationStatus::SubmittedUnpaid, _) => payment_mails::compose_partial_payment,
        (ApplicationStatus::Cancelled, _) => payment_mails::compose_cancellation_refund,
        _ => payment_mails::compose_excess_payment,
    };
    save_and_notify(connection, application, Some(compose_mail))
}

/// The only code that changes `received_yen` or sets the status `paid`. `confirmed_by` is `None` for a fee of zero.
pub(super) fn add_payment(
    application: &mut ApplicationRow,
    amount_yen: i64,
    confirmed_by: Option<UserId>,
) -> ApiResult<()> {
    let received_yen = i64::from(application.received_yen) + amount_yen;
    application.received_yen = received_yen.try_into().map_err(|_| errors::refund_too_large())?;
    application.transfer_not_received_at = None;

    if application.received_yen < application.fee_yen {
        // While a transfer is reported, the app does not offer to pay the rest.
        application.transfer_reported_at = None;
    } else if application.paid_at.is_none() {
        application.paid_at = Some(Utc::now());
        application.payment_confirmed_by = confirmed_by;
        if application.status != ApplicationStatus::Cancelled {
            application.apply_action(ApplicationAction::ConfirmPayment)?;
        }
    }
    update_refund_due(application);
    Ok(())
}
