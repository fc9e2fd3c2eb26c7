use diesel::dsl::now;
use diesel::pg::Pg;
use diesel::prelude::*;

use super::duplicates::lock_unmatched_copies;
use super::errors;
use super::model::{StatementRow, StatementRowId, StatementRowPage, StatementRowStatus};
use crate::error::{ApiError, ApiResult};
use crate::ids::ApplicationId;
use crate::pagination::PageQuery;
use crate::schema::{applications, circles, event_organizers, events, statement_rows};
use crate::users::UserRow;

#[derive(Queryable, Selectable)]
#[diesel(table_name = statement_rows)]
pub struct UnmatchedRow {
    pub amount_yen: i64,
    pub fingerprint: Vec<u8>,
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

/// Locks a row that `user` can see, and its copies. Fails if it is already credited to an application.
pub fn lock_unmatched_row(
    connection: &mut PgConnection,
    user: &UserRow,
    row_id: StatementRowId,
) -> ApiResult<UnmatchedRow> {
    let row: UnmatchedRow = filter_visible_rows(user)
        .filter(statement_rows::id.eq(row_id))
        .select(UnmatchedRow::as_select())
        .first(connection)?;
    lock_unmatched_copies(connection, &[&row.fingerprint])?;
    let status = statement_rows::table.find(row_id).select(statement_rows::status).first(connection)?;
    if StatementRowStatus::CREDITED.contains(&status) {
        return Err(errors::row_already_matched());
    }
    Ok(row)
}

pub fn mark_row_matched(
    connection: &mut PgConnection,
    row_id: StatementRowId,
    application_id: ApplicationId,
) -> ApiResult<StatementRow> {
    diesel::update(statement_rows::table.find(row_id))
        .set((
            statement_rows::status.eq(StatementRowStatus::Matched),
            statement_rows::application_id.eq(application_id),
            statement_rows::reviewed_at.eq(now),
        ))
        .execute(connection)?;
    find_row(connection, row_id)
}

/// Also erases the payer: the row may be linked to no account, so `erase_payer_names` may never reach it.
pub fn mark_row_dismissed(connection: &mut PgConnection, row_id: StatementRowId) -> ApiResult<StatementRow> {
    diesel::update(statement_rows::table.find(row_id))
        .set((
            statement_rows::status.eq(StatementRowStatus::Dismissed),
            statement_rows::payer.eq(""),
            statement_rows::reviewed_at.eq(now),
        ))
        .execute(connection)?;
    find_row(connection, row_id)
}

fn find_row(connection: &mut PgConnection, row_id: StatementRowId) -> ApiResult<StatementRow> {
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
