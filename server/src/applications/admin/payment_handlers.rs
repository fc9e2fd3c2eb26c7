use actix_web::{post, web};
use diesel::PgConnection;
use serde::Deserialize;
use utoipa::IntoParams;

use super::model::AdminApplicationDetail;
use super::queries;
use crate::applications::queries::lock_application;
use crate::applications::{ApplicationRow, payments, refunds, transfer_reports};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::require_organizer;
use crate::ids::ApplicationId;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RefundQuery {
    /// The amount that was sent. If the refund due differs, the request fails with `refund_changed`.
    expected_refund_yen: Option<i32>,
}

/// Record that the rest of the fee arrived. For a cancelled application, this records a refund due.
#[utoipa::path(
    tag = "admin",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = AdminApplicationDetail)),
    security(("bearer" = []))
)]
#[post("/admin/applications/{applicationId}/confirm-payment")]
pub async fn confirm_application_payment(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<AdminApplicationDetail>> {
    let confirmed_by = user.id;
    change_application(&state, user, *application_id, move |connection, row| {
        payments::confirm_payment_manually(connection, row, confirmed_by)
    })
    .await
}

/// Tell the applicant that the reported transfer did not arrive.
#[utoipa::path(
    tag = "admin",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = AdminApplicationDetail)),
    security(("bearer" = []))
)]
#[post("/admin/applications/{applicationId}/not-received")]
pub async fn mark_transfer_not_received(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<AdminApplicationDetail>> {
    change_application(&state, user, *application_id, transfer_reports::mark_transfer_not_received).await
}

/// Record that the refund due was sent.
#[utoipa::path(
    tag = "admin",
    params(("applicationId" = ApplicationId, Path), RefundQuery),
    responses((status = OK, body = AdminApplicationDetail)),
    security(("bearer" = []))
)]
#[post("/admin/applications/{applicationId}/refund")]
pub async fn mark_application_refunded(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
    query: web::Query<RefundQuery>,
) -> ApiResult<web::Json<AdminApplicationDetail>> {
    let refunded_by = user.id;
    change_application(&state, user, *application_id, move |connection, row| {
        refunds::mark_refunded(connection, row, query.expected_refund_yen, refunded_by)
    })
    .await
}

/// Locks a submitted application to an event that `user` organizes, runs `change` on it and responds with the result.
async fn change_application(
    state: &AppState,
    user: CurrentUser,
    application_id: ApplicationId,
    change: impl FnOnce(&mut PgConnection, ApplicationRow) -> ApiResult<ApplicationRow> + Send + 'static,
) -> ApiResult<web::Json<AdminApplicationDetail>> {
    let detail = state
        .database
        .write(move |connection| {
            let event_id = queries::find_submitted_application(connection, application_id)?.event_id;
            let event = require_organizer(connection, &user, event_id)?;
            let row = lock_application(connection, application_id)?;
            let changed_row = change(connection, row)?;
            queries::load_detail(connection, changed_row, &event)
        })
        .await?;
    Ok(web::Json(detail))
}
