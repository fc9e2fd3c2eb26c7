use chrono::Utc;
use diesel::prelude::*;
use diesel::sql_types::{Array, Integer, Nullable, Text, Timestamptz, Uuid};
use itertools::Itertools;

use super::{ApplicationRow, ApplicationStatus};
use crate::circles::{Circle, CircleInfo};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::ids::{ApplicationId, CircleId, EventId, UserId};
use crate::schema::{applications, circles, events};

/// Another user's application is `NotFound`.
pub(super) fn find_own_application(
    connection: &mut PgConnection,
    user_id: UserId,
    application_id: ApplicationId,
) -> ApiResult<ApplicationRow> {
    Ok(applications::table
        .find(application_id)
        .inner_join(circles::table)
        .filter(circles::owner_user_id.eq(user_id))
        .select(ApplicationRow::as_select())
        .first(connection)?)
}

/// Like `find_own_application`, and locks the row.
pub(super) fn lock_own_application(
    connection: &mut PgConnection,
    user_id: UserId,
    application_id: ApplicationId,
) -> ApiResult<ApplicationRow> {
    find_own_application(connection, user_id, application_id)?;
    lock_application(connection, application_id)
}

/// Reads an application and locks it until the transaction ends.
pub fn lock_application(
    connection: &mut PgConnection,
    application_id: ApplicationId,
) -> ApiResult<ApplicationRow> {
    Ok(applications::table
        .find(application_id)
        .select(ApplicationRow::as_select())
        .for_no_key_update()
        .first(connection)?)
}

/// Locks in ID order, so that concurrent callers cannot deadlock.
pub(super) fn lock_applications(
    connection: &mut PgConnection,
    application_ids: &[ApplicationId],
) -> ApiResult<Vec<ApplicationRow>> {
    Ok(applications::table
        .filter(applications::id.eq_any(application_ids))
        .order(applications::id)
        .select(ApplicationRow::as_select())
        .for_no_key_update()
        .load(connection)?)
}

/// Locks all of a circle's applications, in ID order.
pub(super) fn lock_circle_applications(
    connection: &mut PgConnection,
    circle_id: CircleId,
) -> ApiResult<Vec<ApplicationRow>> {
    Ok(applications::table
        .filter(applications::circle_id.eq(circle_id))
        .order(applications::id)
        .select(ApplicationRow::as_select())
        .for_no_key_update()
        .load(connection)?)
}

pub(super) fn find_active_application(
    connection: &mut PgConnection,
    event_id: EventId,
    circle_id: CircleId,
) -> ApiResult<Option<ApplicationRow>> {
    Ok(applications::table
        .filter(applications::event_id.eq(event_id))
        .filter(applications::circle_id.eq(circle_id))
        .filter(applications::status.ne(ApplicationStatus::Cancelled))
        .select(ApplicationRow::as_select())
        .first(connection)
        .optional()?)
}

pub(super) fn count_circle_applications(
    connection: &mut PgConnection,
    event_id: EventId,
    circle_id: CircleId,
) -> ApiResult<i64> {
    Ok(applications::table
        .filter(applications::event_id.eq(event_id))
        .filter(applications::circle_id.eq(circle_id))
        .count()
        .get_result(connection)?)
}

/// Lists a circle's applications with their events, newest first.
pub(super) fn list_circle_applications(
    connection: &mut PgConnection,
    circle_id: CircleId,
) -> ApiResult<Vec<(ApplicationRow, EventRow)>> {
    Ok(applications::table
        .inner_join(events::table)
        .filter(applications::circle_id.eq(circle_id))
        .order(applications::id.desc())
        .select((ApplicationRow::as_select(), EventRow::as_select()))
        .load(connection)?)
}

/// Returns `None` if the circle already has an application to the event that is not cancelled.
pub(super) fn insert_draft(
    connection: &mut PgConnection,
    event_id: EventId,
    circle: Circle,
) -> ApiResult<Option<ApplicationRow>> {
    Ok(diesel::insert_into(applications::table)
        .values((
            applications::event_id.eq(event_id),
            applications::circle_id.eq(circle.id),
            applications::snapshot.eq(CircleInfo::from(circle)),
        ))
        .on_conflict_do_nothing()
        .returning(ApplicationRow::as_returning())
        .get_result(connection)
        .optional()?)
}

/// Writes every column of a locked `application` and returns it as stored.
pub(super) fn update_application(
    connection: &mut PgConnection,
    application: ApplicationRow,
) -> QueryResult<ApplicationRow> {
    let application = ApplicationRow { updated_at: Utc::now(), ..application };
    diesel::update(&application)
        .set(&application)
        .returning(ApplicationRow::as_returning())
        .get_result(connection)
}

/// Writes the columns that a payment of the exact outstanding amount changes, for locked `rows`, with one statement.
pub(super) fn update_payments(connection: &mut PgConnection, rows: &[ApplicationRow]) -> QueryResult<usize> {
    const STATEMENT: &str = "
        UPDATE applications
        SET status = payment.status, received_yen = payment.received_yen, paid_at = payment.paid_at,
            payment_confirmed_by = payment.confirmed_by, transfer_not_received_at = payment.not_received_at,
            updated_at = payment.paid_at
        FROM unnest($1, $2, $3, $4, $5, $6)
            AS payment (id, status, received_yen, paid_at, confirmed_by, not_received_at)
        WHERE applications.id = payment.id";
    diesel::sql_query(STATEMENT)
        .bind::<Array<Integer>, _>(rows.iter().map(|row| row.id).collect_vec())
        .bind::<Array<Text>, _>(rows.iter().map(|row| row.status).collect_vec())
        .bind::<Array<Integer>, _>(rows.iter().map(|row| row.received_yen).collect_vec())
        .bind::<Array<Nullable<Timestamptz>>, _>(rows.iter().map(|row| row.paid_at).collect_vec())
        .bind::<Array<Nullable<Uuid>>, _>(rows.iter().map(|row| row.payment_confirmed_by).collect_vec())
        .bind::<Array<Nullable<Timestamptz>>, _>(
            rows.iter().map(|row| row.transfer_not_received_at).collect_vec(),
        )
        .execute(connection)
}

/// Lists the owners of `circle_ids`. An erased circle has none.
pub(super) fn list_circle_owners(
    connection: &mut PgConnection,
    circle_ids: Vec<CircleId>,
) -> ApiResult<Vec<(CircleId, UserId)>> {
    Ok(circles::table
        .filter(circles::id.eq_any(circle_ids))
        .filter(circles::owner_user_id.is_not_null())
        .select((circles::id, circles::owner_user_id.assume_not_null()))
        .load(connection)?)
}
