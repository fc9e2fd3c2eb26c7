use actix_web::{delete, post, web};

use super::handlers::change_own_application;
use super::response::{Application, PaymentInstructions};
use super::{errors, queries, transfer_reports};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::queries::find_event;
use crate::ids::ApplicationId;
use crate::state::AppState;

/// Get the details of the bank transfer. Idempotent: the status stays `submitted_unpaid` until the money arrives.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = PaymentInstructions)),
    security(("bearer" = []))
)]
#[post("/applications/{applicationId}/pay")]
pub async fn get_payment_instructions(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<PaymentInstructions>> {
    let instructions = state
        .database
        .read(move |connection| {
            let application = queries::find_own_application(connection, user.id, *application_id)?;
            let event = find_event(connection, application.event_id)?;
            PaymentInstructions::new(&application, &event)
                .ok_or_else(|| errors::action_not_allowed(application.status))
        })
        .await?;
    Ok(web::Json(instructions))
}

/// Tell the organizer that the transfer was made.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = Application)),
    security(("bearer" = []))
)]
#[post("/applications/{applicationId}/transfer-report")]
pub async fn report_transfer(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<Application>> {
    change_own_application(&state, user.id, *application_id, transfer_reports::report_transfer).await
}

/// Retract a transfer report that was made by mistake.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = Application)),
    security(("bearer" = []))
)]
#[delete("/applications/{applicationId}/transfer-report")]
pub async fn retract_transfer_report(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<Application>> {
    change_own_application(&state, user.id, *application_id, transfer_reports::retract_transfer_report).await
}
