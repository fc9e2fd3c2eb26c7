//! A deposit that an organizer matches to an application. Its amount can differ from the fee.

use diesel::PgConnection;

use super::notifications::save_and_notify;
use super::payments::record_payment;
use super::{ApplicationRow, ApplicationStatus, errors, mails, queries};
use crate::error::ApiResult;
use crate::ids::{ApplicationId, UserId};

/// An unpaid application becomes paid, and a cancelled one gets `amount_yen` as its refund due. Does nothing if
/// the payment is already recorded.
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
    if application.status == ApplicationStatus::Paid {
        return save_and_notify(connection, application, Some(mails::compose_payment_received));
    }
    application.refund_yen = amount_yen.try_into().map_err(|_| errors::refund_too_large())?;
    save_and_notify(connection, application, Some(mails::compose_payment_after_cancellation))
}
