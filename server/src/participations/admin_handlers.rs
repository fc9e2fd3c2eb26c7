use actix_web::{HttpResponse, get, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::admin_list::{AdminParticipationPage, ParticipationFilters, load_participation_page};
use super::{queries, require_imported_participation};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::queries::find_event;
use crate::events::require_organizer;
use crate::ids::{EventId, ParticipationId};
use crate::media::require_valid_cut;
use crate::pagination::PageQuery;
use crate::state::AppState;
use crate::users::queries::lock_user;
use crate::validation::ValidJson;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CutInput {
    /// Null removes the cut.
    cut_url: Option<String>,
}

/// List an event's participations, imported and accepted.
#[utoipa::path(
    tag = "admin",
    params(("eventId" = EventId, Path), ParticipationFilters, PageQuery),
    responses((status = OK, body = AdminParticipationPage)),
    security(("bearer" = []))
)]
#[get("/admin/events/{eventId}/participations")]
pub async fn list_event_participations(
    state: web::Data<AppState>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
    filters: web::Query<ParticipationFilters>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<AdminParticipationPage>> {
    let participation_page = state
        .database
        .read_snapshot(move |connection| {
            let event = require_organizer(connection, &user, *event_id)?;
            load_participation_page(connection, event.id, &filters, *page)
        })
        .await?;
    Ok(web::Json(participation_page))
}

/// Set the cut of an imported circle's participation.
#[utoipa::path(
    tag = "admin",
    params(("participationId" = ParticipationId, Path)),
    request_body = CutInput,
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[put("/admin/participations/{participationId}/cut")]
pub async fn update_imported_cut(
    state: web::Data<AppState>,
    user: CurrentUser,
    participation_id: web::Path<ParticipationId>,
    input: ValidJson<CutInput>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            let participation = require_imported_participation(connection, &user, *participation_id)?;
            if let Some(cut_url) = &input.cut_url {
                // A take-down of the organizer's upload holds this lock, so the check below sees its result.
                lock_user(connection, user.id)?;
                let event = find_event(connection, participation.event_id)?;
                require_valid_cut(connection, user.id, cut_url, &event)
                    .map_err(|error| error.with_field("cutUrl"))?;
            }
            queries::update_cuts(
                connection,
                participation.event_id,
                &[participation.id],
                input.cut_url.as_deref(),
            )
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
