use actix_web::{HttpResponse, get, post, web};
use serde::Serialize;
use utoipa::ToSchema;

use super::decisions::{self, DecisionInput};
use super::export::encode_applications;
use super::model::{AdminApplication, AdminApplicationDetail, AdminApplicationPage, ApplicationFilters};
use super::queries;
use crate::auth::CurrentUser;
use crate::csv_export::build_csv_response;
use crate::error::ApiResult;
use crate::events::require_organizer;
use crate::ids::{ApplicationId, EventId};
use crate::language::Language;
use crate::pagination::PageQuery;
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DecisionResult {
    decided_count: usize,
}

/// List an event's submitted applications.
#[utoipa::path(
    tag = "admin",
    params(("eventId" = EventId, Path), ApplicationFilters, PageQuery),
    responses((status = OK, body = AdminApplicationPage)),
    security(("bearer" = []))
)]
#[get("/admin/events/{eventId}/applications")]
pub async fn list_event_applications(
    state: web::Data<AppState>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
    filters: web::Query<ApplicationFilters>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<AdminApplicationPage>> {
    let application_page = state
        .database
        .read_snapshot(move |connection| {
            let event = require_organizer(connection, &user, *event_id)?;
            let rows = queries::list_applications(connection, &event, &filters, Some(*page))?;
            Ok(AdminApplicationPage {
                applications: rows.into_iter().map(|row| AdminApplication::new(row, &event)).collect(),
                total_count: queries::count_applications(connection, &event, &filters)?,
            })
        })
        .await?;
    Ok(web::Json(application_page))
}

/// Download an event's submitted applications as CSV, with headers in the `Accept-Language` language.
#[utoipa::path(
    tag = "admin",
    params(("eventId" = EventId, Path), ApplicationFilters),
    responses((status = OK, body = String, content_type = "text/csv")),
    security(("bearer" = []))
)]
#[get("/admin/events/{eventId}/applications/export")]
pub async fn export_event_applications(
    state: web::Data<AppState>,
    user: CurrentUser,
    language: Language,
    event_id: web::Path<EventId>,
    filters: web::Query<ApplicationFilters>,
) -> ApiResult<HttpResponse> {
    let file_name = format!("event-{event_id}-applications.csv");
    let bytes = state
        .database
        .read(move |connection| {
            let event = require_organizer(connection, &user, *event_id)?;
            let rows = queries::list_applications(connection, &event, &filters, None)?;
            Ok(encode_applications(rows, &event, language)?)
        })
        .await?;
    Ok(build_csv_response(file_name, bytes))
}

/// Accept or reject paid applications. If one of them cannot be decided, none is.
#[utoipa::path(
    tag = "admin",
    params(("eventId" = EventId, Path)),
    request_body = DecisionInput,
    responses((status = OK, body = DecisionResult)),
    security(("bearer" = []))
)]
#[post("/admin/events/{eventId}/applications/decisions")]
pub async fn decide_applications(
    state: web::Data<AppState>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
    input: ValidJson<DecisionInput>,
) -> ApiResult<web::Json<DecisionResult>> {
    let decided_count = state
        .database
        .write(move |connection| {
            let event = require_organizer(connection, &user, *event_id)?;
            decisions::decide_applications(connection, user.id, event.id, &input)
        })
        .await?;
    Ok(web::Json(DecisionResult { decided_count }))
}

/// Get a submitted application, with who confirmed, decided and refunded it.
#[utoipa::path(
    tag = "admin",
    params(("applicationId" = ApplicationId, Path)),
    responses((status = OK, body = AdminApplicationDetail)),
    security(("bearer" = []))
)]
#[get("/admin/applications/{applicationId}")]
pub async fn get_application_detail(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
) -> ApiResult<web::Json<AdminApplicationDetail>> {
    let detail = state
        .database
        .read_snapshot(move |connection| {
            let row = queries::find_submitted_application(connection, *application_id)?;
            let event = require_organizer(connection, &user, row.event_id)?;
            queries::load_detail(connection, row, &event)
        })
        .await?;
    Ok(web::Json(detail))
}
