//! Recording and completing a request.

use std::collections::HashMap;

use diesel::dsl::{exists, now};
use diesel::prelude::*;
use itertools::Itertools;

use super::errors;
use super::mails::compose_request_received;
use super::model::{DeletionRequestId, DeletionRequestRow, DeletionStatus};
use crate::applications::{ApplicationStatus, cancel_circle_applications, is_refund_due};
use crate::auth::sessions::delete_user_sessions;
use crate::catalog::versions::record_circle_change;
use crate::circles::queries::find_own_circle;
use crate::error::ApiResult;
use crate::ids::{CircleId, UserId};
use crate::jobs::{self, Job};
use crate::mail::enqueue_mail;
use crate::schema::{applications, circles, deletion_requests, participations, users};
use crate::users::UserRow;
use crate::users::queries::lock_user;

/// Returns the updated user. Does nothing if the user has already requested deletion.
pub fn record_request(connection: &mut PgConnection, user_id: UserId) -> ApiResult<UserRow> {
    let user = lock_user(connection, user_id)?;
    if user.deletion_requested_at.is_some() {
        return Ok(user);
    }
    if let Some(circle) = find_own_circle(connection, user_id)? {
        withdraw_participations(connection, circle.id)?;
        // A partial payment becomes a refund due while its payer can still be contacted.
        cancel_circle_applications(connection, circle.id, &[ApplicationStatus::SubmittedUnpaid])?;
    }
    diesel::insert_into(deletion_requests::table)
        .values(deletion_requests::user_id.eq(user_id))
        .execute(connection)?;
    enqueue_mail(connection, user_id, compose_request_received())?;
    Ok(diesel::update(users::table.find(user_id))
        .set(users::deletion_requested_at.eq(now))
        .returning(UserRow::as_returning())
        .get_result(connection)?)
}

pub fn withdraw_participations(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<()> {
    record_circle_change(connection, circle_id)?;
    diesel::update(participations::table)
        .filter(participations::circle_id.eq(circle_id))
        .filter(participations::withdrawn_at.is_null())
        .set(participations::withdrawn_at.eq(now))
        .execute(connection)?;
    Ok(())
}

/// Revokes the user's sessions and enqueues the erasure. Does nothing if the request is already done.
pub fn complete_request(
    connection: &mut PgConnection,
    request_id: DeletionRequestId,
    completed_by: UserId,
) -> ApiResult<()> {
    let request = lock_request(connection, request_id)?;
    let (DeletionStatus::Pending, Some(user_id)) = (request.status, request.user_id) else {
        return Ok(());
    };
    // In this order, a concurrent rejection cannot hide the fee from both queries.
    if has_undecided_payment(connection, user_id)? {
        return Err(errors::application_undecided());
    }
    if sum_refunds_due(connection, &[user_id])?.contains_key(&user_id) {
        return Err(errors::refund_due());
    }
    diesel::update(deletion_requests::table.find(request_id))
        .set((
            deletion_requests::status.eq(DeletionStatus::Done),
            deletion_requests::completed_at.eq(now),
            deletion_requests::completed_by.eq(completed_by),
        ))
        .execute(connection)?;
    delete_user_sessions(connection, user_id)?;
    jobs::enqueue_job(connection, &Job::EraseAccount { request_id })
}

pub fn lock_request(
    connection: &mut PgConnection,
    request_id: DeletionRequestId,
) -> ApiResult<DeletionRequestRow> {
    Ok(deletion_requests::table
        .find(request_id)
        .select(DeletionRequestRow::as_select())
        .for_update()
        .first(connection)?)
}

fn has_undecided_payment(connection: &mut PgConnection, user_id: UserId) -> ApiResult<bool> {
    let paid_applications = applications::table
        .inner_join(circles::table)
        .filter(circles::owner_user_id.eq(user_id))
        .filter(applications::status.eq(ApplicationStatus::Paid))
        .filter(applications::fee_yen.gt(0));
    Ok(diesel::select(exists(paid_applications)).get_result(connection)?)
}

/// Returns the amounts in yen. A user to whom no refund is due has no entry.
pub fn sum_refunds_due(
    connection: &mut PgConnection,
    user_ids: &[UserId],
) -> ApiResult<HashMap<UserId, i64>> {
    let refunds: Vec<(UserId, i32)> = applications::table
        .inner_join(circles::table)
        .filter(circles::owner_user_id.eq_any(user_ids))
        .filter(is_refund_due())
        .select((circles::owner_user_id.assume_not_null(), applications::refund_yen))
        .load(connection)?;
    Ok(refunds.into_iter().map(|(user_id, yen)| (user_id, i64::from(yen))).into_grouping_map().sum())
}
