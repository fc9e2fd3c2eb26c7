use actix_web::{get, post, web};
use diesel::PgConnection;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::response::{Application, list_own_applications, load_application};
use super::{ApplicationRow, cancellation, queries, submission};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::{ApplicationId, UserId};
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Serialize, ToSchema)]
pub struct ApplicationList {
    /// Newest first.
    applications: Vec<Application>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitApplicationInput {
    /// The fee that the user saw. If the current fee differs, the request fails with `fee_changed`.
    expected_fee_yen: i32,
}

/// List the signed-in user's applications.
#[utoipa::path(tag = "applications", responses((status = OK, body = ApplicationList)), security(("bearer" = [])))]
#[get("/applications")]
pub async fn list_applications(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<ApplicationList>> {
    let applications =
        state.database.read_snapshot(move |connection| list_own_applications(connection, user.id)).await?;
    Ok(web::Json(ApplicationList { applications }))
}

/// Get one of the signed-in user's applications.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = Application)),
    security(("bearer" = []))
)]
#[get("/applications/{applicationId}")]
pub async fn get_application(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<Application>> {
    let application = state
        .database
        .read_snapshot(move |connection| {
            let row = queries::find_own_application(connection, user.id, *application_id)?;
            load_application(connection, row)
        })
        .await?;
    Ok(web::Json(application))
}

/// Submit a draft. With a fee of zero, it is paid at once.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    request_body = SubmitApplicationInput,
    responses((status = OK, body = Application)),
    security(("bearer" = []))
)]
#[post("/applications/{applicationId}/submit")]
pub async fn submit_application(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
    input: ValidJson<SubmitApplicationInput>,
) -> ApiResult<web::Json<Application>> {
    let application = state
        .database
        .write(move |connection| {
            let row =
                submission::submit_application(connection, user.id, *application_id, input.expected_fee_yen)?;
            load_application(connection, row)
        })
        .await?;
    Ok(web::Json(application))
}

/// Cancel a draft or an unpaid application. A partial payment becomes a refund due.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = Application)),
    security(("bearer" = []))
)]
#[post("/applications/{applicationId}/cancel")]
pub async fn cancel_application(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<Application>> {
    change_own_application(&state, user.id, *application_id, cancellation::cancel_application).await
}

/// Locks an application of `user_id`, runs `change` on it and responds with the result.
pub(super) async fn change_own_application(
    state: &AppState,
    user_id: UserId,
    application_id: ApplicationId,
    change: impl FnOnce(&mut PgConnection, ApplicationRow) -> ApiResult<ApplicationRow> + Send + 'static,
) -> ApiResult<web::Json<Application>> {
    let application = state
        .database
        .write(move |connection| {
            let row = queries::lock_own_application(connection, user_id, application_id)?;
            let changed_row = change(connection, row)?;
            load_application(connection, changed_row)
        })
        .await?;
    Ok(web::Json(application))
}
