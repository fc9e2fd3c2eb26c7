//! Money that the organizer has to send back.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::notifications::save_and_notify;
use super::{ApplicationRow, ApplicationStatus, errors, payment_mails};
use crate::error::ApiResult;
use crate::ids::{ApplicationId, UserId};
use crate::schema::applications;

/// Makes a refund due of the received money that neither pays the fee nor was refunded.
pub fn update_refund_due(application: &mut ApplicationRow) {
    let charged_yen = match application.status {
        ApplicationStatus::Cancelled | ApplicationStatus::Rejected => 0,
        _ => application.fee_yen,
    };
    let due_yen = application.received_yen - charged_yen - application.refunded_yen;
    if due_yen > 0 {
        application.refund_yen = due_yen;
        application.refunded_at = None;
        application.refunded_by = None;
    }
}

/// The bulk form of `update_refund_due`, for locked applications that are being rejected.
pub fn update_refunds_due_on_rejection(
    connection: &mut PgConnection,
    application_ids: &[ApplicationId],
) -> QueryResult<usize> {
    let due_yen = applications::received_yen - applications::refunded_yen;
    diesel::update(applications::table)
        .filter(applications::id.eq_any(application_ids))
        .filter(due_yen.gt(0))
        .set((
            applications::refund_yen.eq(due_yen),
            applications::refunded_at.eq(None::<DateTime<Utc>>),
            applications::refunded_by.eq(None::<Uuid>),
        ))
        .execute(connection)
}

/// `expected_refund_yen` is the amount that the organizer saw, and therefore sent.
pub fn mark_refunded(
    connection: &mut PgConnection,
    mut application: ApplicationRow,
    expected_refund_yen: Option<i32>,
    refunded_by: UserId,
) -> ApiResult<ApplicationRow> {
    let due_yen = application.get_refund_due_yen();
    if due_yen == 0 {
        return Err(errors::no_refund_due());
    }
    if expected_refund_yen.is_some_and(|expected_yen| expected_yen != due_yen) {
        return Err(errors::refund_changed(due_yen));
    }
    application.refunded_yen += due_yen;
    application.refunded_at = Some(Utc::now());
    application.refunded_by = Some(refunded_by);
    save_and_notify(connection, application, Some(payment_mails::compose_refunded))
}
