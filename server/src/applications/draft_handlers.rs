use actix_web::http::StatusCode;
use actix_web::{HttpResponse, patch, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::drafts::{self, DraftChanges, StartedApplication};
use super::queries;
use super::response::{Application, load_application};
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorBody};
use crate::ids::{ApplicationId, EventId};
use crate::language::Language;
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateApplicationInput {
    event_id: EventId,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CopyApplicationInput {
    source_application_id: ApplicationId,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CopiedApplication {
    application: Application,
    /// Why the source's cut is not valid for this event. The draft then keeps the cut that it had.
    cut_refusal: Option<ErrorBody>,
}

/// Start a draft from the circle profile, or return the circle's current application to the event.
#[utoipa::path(
    tag = "applications",
    request_body = CreateApplicationInput,
    responses(
        (status = CREATED, body = Application, description = "A new draft."),
        (status = OK, body = Application, description = "The existing application that is not cancelled.")
    ),
    security(("bearer" = []))
)]
#[post("/applications")]
pub async fn create_application(
    state: web::Data<AppState>,
    user: CurrentUser,
    input: ValidJson<CreateApplicationInput>,
) -> ApiResult<HttpResponse> {
    let (status, application) = state
        .database
        .write(move |connection| {
            let (status, row) = match drafts::start_application(connection, &user, input.event_id)? {
                StartedApplication::Created(row) => (StatusCode::CREATED, row),
                StartedApplication::Existing(row) => (StatusCode::OK, row),
            };
            Ok((status, load_application(connection, row)?))
        })
        .await?;
    Ok(HttpResponse::build(status).json(application))
}

/// Save changes to a draft.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    request_body = DraftChanges,
    responses((status = OK, body = Application)),
    security(("bearer" = []))
)]
#[patch("/applications/{applicationId}")]
pub async fn update_draft(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
    input: ValidJson<DraftChanges>,
) -> ApiResult<web::Json<Application>> {
    let application = state
        .database
        .write(move |connection| {
            let row = drafts::update_draft(connection, user.id, *application_id, input.into_inner())?;
            load_application(connection, row)
        })
        .await?;
    Ok(web::Json(application))
}

/// Copy the snapshot and the cut of a past application into a draft.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    request_body = CopyApplicationInput,
    responses((status = OK, body = CopiedApplication)),
    security(("bearer" = []))
)]
#[post("/applications/{applicationId}/copy")]
pub async fn copy_past_application(
    state: web::Data<AppState>,
    user: CurrentUser,
    language: Language,
    application_id: web::Path<ApplicationId>,
    input: ValidJson<CopyApplicationInput>,
) -> ApiResult<web::Json<CopiedApplication>> {
    let copied_application = state
        .database
        .write(move |connection| {
            let draft = queries::lock_own_application(connection, user.id, *application_id)?;
            let (row, cut_refusal) =
                drafts::copy_into_draft(connection, user.id, draft, input.source_application_id)?;
            Ok(CopiedApplication {
                application: load_application(connection, row)?,
                cut_refusal: cut_refusal.map(|refusal| refusal.to_body(language)),
            })
        })
        .await?;
    Ok(web::Json(copied_application))
}
