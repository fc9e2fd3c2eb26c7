use diesel::dsl::{exists, now};
use diesel::pg::Pg;
use diesel::prelude::*;

use super::errors;
use super::model::{StatementRow, StatementRowId, StatementRowPage, StatementRowStatus};
use crate::error::{ApiError, ApiResult};
use crate::ids::{ApplicationId, EventId};
use crate::pagination::PageQuery;
use crate::schema::{applications, circles, event_organizers, events, statement_rows};
use crate::users::UserRow;

const PAID_STATUSES: [StatementRowStatus; 2] = [StatementRowStatus::Confirmed, StatementRowStatus::Matched];

#[derive(Queryable, Selectable)]
#[diesel(table_name = statement_rows)]
pub struct ReviewedRow {
    pub amount_yen: i64,
    status: StatementRowStatus,
    fingerprint: Vec<u8>,
}

/// Returns the rows in ID order, which is the order of their import.
pub fn list_rows_by_id(
    connection: &mut PgConnection,
    row_ids: &[StatementRowId],
) -> QueryResult<Vec<StatementRow>> {
    statement_rows::table
        .left_join(applications::table.inner_join(circles::table).inner_join(events::table))
        .filter(statement_rows::id.eq_any(row_ids))
        .order(statement_rows::id)
        .select(StatementRow::as_select())
        .load(connection)
}

pub fn list_row_page(
    connection: &mut PgConnection,
    user: &UserRow,
    status: StatementRowStatus,
    page: PageQuery,
) -> ApiResult<StatementRowPage> {
    let filter_rows = || filter_visible_rows(user).filter(statement_rows::status.eq(status));
    let row_ids = filter_rows()
        .order(statement_rows::id.desc())
        .limit(page.get_limit())
        .offset(page.get_offset())
        .select(statement_rows::id)
        .load(connection)?;
    let mut rows = list_rows_by_id(connection, &row_ids)?;
    rows.reverse();
    Ok(StatementRowPage { rows, total_count: filter_rows().count().get_result(connection)? })
}

/// Locks a row that `user` can see. Fails if it has already paid an application.
pub fn lock_unmatched_row(
    connection: &mut PgConnection,
    user: &UserRow,
    row_id: StatementRowId,
) -> ApiResult<ReviewedRow> {
    filter_visible_rows(user)
        .filter(statement_rows::id.eq(row_id))
        .select(statement_rows::id)
        .first::<StatementRowId>(connection)?;
    let row: ReviewedRow = statement_rows::table
        .find(row_id)
        .select(ReviewedRow::as_select())
        .for_no_key_update()
        .first(connection)?;
    if PAID_STATUSES.contains(&row.status) {
        return Err(errors::row_already_matched());
    }
    Ok(row)
}

/// Two organizers who import one statement each get a copy of a deposit that has no reference. Fails if a copy
/// of `row` has paid an application to one of `event_ids`.
pub fn require_no_matched_copy(
    connection: &mut PgConnection,
    row: &ReviewedRow,
    event_ids: &[EventId],
) -> ApiResult<()> {
    let matched_copies = statement_rows::table
        .inner_join(applications::table)
        .filter(statement_rows::fingerprint.eq(&row.fingerprint))
        .filter(statement_rows::status.eq_any(PAID_STATUSES))
        .filter(applications::event_id.eq_any(event_ids));
    if diesel::select(exists(matched_copies)).get_result(connection)? {
        return Err(errors::row_already_matched());
    }
    Ok(())
}

/// Keeps the row's application if `application_id` is `None`.
pub fn store_review(
    connection: &mut PgConnection,
    row_id: StatementRowId,
    status: StatementRowStatus,
    application_id: Option<ApplicationId>,
) -> ApiResult<StatementRow> {
    diesel::update(statement_rows::table.find(row_id))
        .set((
            statement_rows::status.eq(status),
            statement_rows::reviewed_at.eq(now),
            application_id.map(|id| statement_rows::application_id.eq(id)),
        ))
        .execute(connection)?;
    list_rows_by_id(connection, &[row_id])?.pop().ok_or(ApiError::NotFound)
}

/// An organizer sees the rows that they imported or that name an application to one of their events.
/// An administrator sees every row, including those of a removed or erased organizer.
fn filter_visible_rows(user: &UserRow) -> statement_rows::BoxedQuery<'static, Pg> {
    let query = statement_rows::table.into_boxed();
    if user.is_administrator {
        return query;
    }
    let event_ids = event_organizers::table
        .filter(event_organizers::user_id.eq(user.id))
        .select(event_organizers::event_id);
    let application_ids = applications::table
        .filter(applications::event_id.eq_any(event_ids))
        .select(applications::id.nullable());
    query.filter(
        statement_rows::organizer_user_id
            .eq(user.id)
            .or(statement_rows::application_id.eq_any(application_ids)),
    )
}
