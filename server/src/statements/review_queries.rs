use diesel::dsl::now;
use diesel::prelude::*;

use super::errors;
use super::model::{StatementRow, StatementRowId, StatementRowPage, StatementRowStatus};
use crate::error::{ApiError, ApiResult};
use crate::ids::{ApplicationId, UserId};
use crate::pagination::PageQuery;
use crate::schema::{applications, circles, events, statement_rows};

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
    organizer_id: UserId,
    status: StatementRowStatus,
    page: PageQuery,
) -> ApiResult<StatementRowPage> {
    let query = statement_rows::table
        .filter(statement_rows::organizer_user_id.eq(organizer_id))
        .filter(statement_rows::status.eq(status));
    let row_ids = query
        .order(statement_rows::id.desc())
        .limit(page.limit())
        .offset(page.offset())
        .select(statement_rows::id)
        .load(connection)?;
    let mut rows = list_rows_by_id(connection, &row_ids)?;
    rows.reverse();
    Ok(StatementRowPage { rows, total_count: query.count().get_result(connection)? })
}

/// Locks one of the organizer's rows. Fails if it has already paid an application.
pub fn lock_unmatched_row(
    connection: &mut PgConnection,
    organizer_id: UserId,
    row_id: StatementRowId,
) -> ApiResult<()> {
    let status = statement_rows::table
        .find(row_id)
        .filter(statement_rows::organizer_user_id.eq(organizer_id))
        .select(statement_rows::status)
        .for_no_key_update()
        .first(connection)?;
    match status {
        StatementRowStatus::Review | StatementRowStatus::Dismissed => Ok(()),
        StatementRowStatus::Confirmed | StatementRowStatus::Matched => Err(errors::row_already_matched()),
    }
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
