use actix_web::{get, post, web};
use diesel::PgConnection;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::duplicates::require_no_credited_copy;
use super::guard::require_organized_events;
use super::model::{StatementRow, StatementRowId, StatementRowPage, StatementRowStatus};
use super::review_queries::{list_row_page, lock_unmatched_row, mark_row_dismissed, mark_row_matched};
use crate::applications::{MatchedDeposit, find_submitted_application, record_matched_deposit};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::require_organizer;
use crate::ids::ApplicationId;
use crate::pagination::PageQuery;
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StatementRowQuery {
    /// By default, `review`.
    status: Option<StatementRowStatus>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchStatementRowRequest {
    application_id: ApplicationId,
    /// The deposit is not the money that an organizer confirmed manually for this application.
    #[serde(default)]
    additional: bool,
}

/// List deposits, the latest first.
///
/// An organizer gets those that they imported or that name an application to one of their events. An
/// administrator gets all of them.
#[utoipa::path(
    tag = "statements",
    security(("bearer" = [])),
    params(StatementRowQuery, PageQuery),
    responses((status = OK, body = StatementRowPage))
)]
#[get("/admin/statement-rows")]
pub async fn list_statement_rows(
    state: web::Data<AppState>,
    user: CurrentUser,
    query: web::Query<StatementRowQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<StatementRowPage>> {
    let load = move |connection: &mut PgConnection| {
        require_organized_events(connection, &user)?;
        list_row_page(connection, &user, query.status.unwrap_or(StatementRowStatus::Review), *page)
    };
    state.database.read_snapshot(load).await.map(web::Json)
}

/// Match a deposit that is in review, or was dismissed, to an application.
///
/// The application is paid once its deposits total the fee. Any excess, and all money for a cancelled or rejected
/// application, is a refund due. Unless `additional` is true, the deposit first accounts for the application's
/// `manuallyConfirmedYen`, and only the rest is new money.
#[utoipa::path(
    tag = "statements",
    security(("bearer" = [])),
    params(("rowId" = StatementRowId, Path)),
    request_body = MatchStatementRowRequest,
    responses((status = OK, body = StatementRow))
)]
#[post("/admin/statement-rows/{rowId}/match")]
pub async fn match_statement_row(
    state: web::Data<AppState>,
    user: CurrentUser,
    row_id: web::Path<StatementRowId>,
    body: ValidJson<MatchStatementRowRequest>,
) -> ApiResult<web::Json<StatementRow>> {
    let match_row = move |connection: &mut PgConnection| {
        let event_ids = require_organized_events(connection, &user)?;
        let row = lock_unmatched_row(connection, &user, *row_id)?;
        require_no_credited_copy(connection, &row.fingerprint, &event_ids)?;
        let application = find_submitted_application(connection, body.application_id)?;
        require_organizer(connection, &user, application.event_id)?;
        let deposit = MatchedDeposit {
            amount_yen: row.amount_yen,
            is_additional: body.additional,
            matched_by: user.id,
        };
        record_matched_deposit(connection, application.id, deposit)?;
        mark_row_matched(connection, *row_id, application.id)
    };
    state.database.write(match_row).await.map(web::Json)
}

/// Dismiss a deposit that pays no application, and erase its payer. It can still be matched later.
#[utoipa::path(
    tag = "statements",
    security(("bearer" = [])),
    params(("rowId" = StatementRowId, Path)),
    responses((status = OK, body = StatementRow))
)]
#[post("/admin/statement-rows/{rowId}/dismiss")]
pub async fn dismiss_statement_row(
    state: web::Data<AppState>,
    user: CurrentUser,
    row_id: web::Path<StatementRowId>,
) -> ApiResult<web::Json<StatementRow>> {
    let dismiss_row = move |connection: &mut PgConnection| {
        require_organized_events(connection, &user)?;
        lock_unmatched_row(connection, &user, *row_id)?;
        mark_row_dismissed(connection, *row_id)
    };
    state.database.write(dismiss_row).await.map(web::Json)
}
