//! The applicant's report of a transfer, and the organizer's "not received". Neither changes the status.

use chrono::Utc;
use diesel::PgConnection;

use super::notifications::save_and_notify;
use super::status::ApplicationAction;
use super::{ApplicationRow, errors, payment_mails};
use crate::error::ApiResult;

/// A repeated report keeps the first `transfer_reported_at`.
pub fn report_transfer(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
) -> ApiResult<ApplicationRow> {
    application.apply_action(ApplicationAction::ChangeTransferReport)?;
    application.transfer_reported_at.get_or_insert_with(Utc::now);
    application.transfer_not_received_at = None;
    save_and_notify(connection, application, None)
}

pub fn retract_transfer_report(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
) -> ApiResult<ApplicationRow> {
    application.apply_action(ApplicationAction::ChangeTransferReport)?;
    application.transfer_reported_at = None;
    save_and_notify(connection, application, None)
}

pub fn mark_transfer_not_received(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
) -> ApiResult<ApplicationRow> {
    application.apply_action(ApplicationAction::ChangeTransferReport)?;
    if application.transfer_reported_at.take().is_none() {
        return Err(errors::transfer_not_reported());
    }
    application.transfer_not_received_at = Some(Utc::now());
    save_and_notify(connection, application, Some(payment_mails::compose_transfer_not_received))
}
