//! The administrator's list of requests.

use std::collections::HashMap;

use diesel::pg::Pg;
use diesel::prelude::*;

use super::model::{DeletionRequest, DeletionRequestPage, DeletionRequestRow, DeletionStatus};
use super::requests::sum_refunds_due;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::pagination::PageQuery;
use crate::schema::{circles, deletion_requests};
use crate::users::queries::load_display_names;

pub fn list_requests(
    connection: &mut PgConnection,
    status: Option<DeletionStatus>,
    page: PageQuery,
) -> ApiResult<DeletionRequestPage> {
    let total_count = filter_requests(status).count().get_result(connection)?;
    let query = filter_requests(status).limit(page.get_limit()).offset(page.get_offset());
    let ordered_query = match status {
        Some(DeletionStatus::Pending) => query.order(deletion_requests::id.asc()),
        _ => query.order(deletion_requests::id.desc()),
    };
    let rows: Vec<DeletionRequestRow> =
        ordered_query.select(DeletionRequestRow::as_select()).load(connection)?;

    let user_ids: Vec<UserId> =
        rows.iter().flat_map(|row| [row.user_id, row.completed_by]).flatten().collect();
    let circle_names = load_circle_names(connection, &user_ids)?;
    let refunds_due = sum_refunds_due(connection, &user_ids)?;
    let display_names = load_display_names(connection, user_ids)?;
    let requests = rows.into_iter().map(|row| DeletionRequest {
        display_name: row.user_id.and_then(|user_id| display_names.get(&user_id).cloned()),
        circle_name: row.user_id.and_then(|user_id| circle_names.get(&user_id).cloned()),
        refund_due_yen: row.user_id.and_then(|user_id| refunds_due.get(&user_id).copied()).unwrap_or(0),
        completed_by_name: row.completed_by.and_then(|user_id| display_names.get(&user_id).cloned()),
        row,
    });
    Ok(DeletionRequestPage { deletion_requests: requests.collect(), total_count })
}

fn filter_requests(status: Option<DeletionStatus>) -> deletion_requests::BoxedQuery<'static, Pg> {
    match status {
        Some(status) => deletion_requests::table.filter(deletion_requests::status.eq(status)).into_boxed(),
        None => deletion_requests::table.into_boxed(),
    }
}

fn load_circle_names(
    connection: &mut PgConnection,
    owner_user_ids: &[UserId],
) -> ApiResult<HashMap<UserId, String>> {
    let rows: Vec<(UserId, String)> = circles::table
        .filter(circles::owner_user_id.eq_any(owner_user_ids))
        .select((circles::owner_user_id.assume_not_null(), circles::name))
        .load(connection)?;
    Ok(rows.into_iter().collect())
}
