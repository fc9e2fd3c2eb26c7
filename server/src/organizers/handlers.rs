use actix_web::{HttpResponse, delete, get, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::errors;
use super::queries::{self, Organizer};
use crate::auth::{Administrator, CurrentUser};
use crate::error::ApiResult;
use crate::events::queries::find_event;
use crate::events::require_organizer;
use crate::ids::{EventId, UserId};
use crate::state::AppState;
use crate::users::queries::find_user_by_email;
use crate::validation::{ValidJson, deserialize_trimmed};

#[derive(Serialize, ToSchema)]
pub struct OrganizerList {
    organizers: Vec<Organizer>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct AppointOrganizerRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(email)]
    email: String,
}

/// List an event's organizers.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = OrganizerList))
)]
#[get("/admin/events/{eventId}/organizers")]
pub async fn list_organizers(
    state: web::Data<AppState>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<OrganizerList>> {
    let organizers = state
        .database
        .read(move |connection| {
            require_organizer(connection, &user, *event_id)?;
            queries::list_organizers(connection, *event_id)
        })
        .await?;
    Ok(web::Json(OrganizerList { organizers }))
}

/// Appoint an existing account as an organizer. Administrators only.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    request_body = AppointOrganizerRequest,
    responses((status = OK, body = OrganizerList))
)]
#[post("/admin/events/{eventId}/organizers")]
pub async fn appoint_organizer(
    state: web::Data<AppState>,
    _administrator: Administrator,
    event_id: web::Path<EventId>,
    body: ValidJson<AppointOrganizerRequest>,
) -> ApiResult<web::Json<OrganizerList>> {
    let organizers = state
        .database
        .write(move |connection| {
            let event = find_event(connection, *event_id)?;
            let user = find_user_by_email(connection, &body.email)?.ok_or_else(errors::account_not_found)?;
            queries::insert_organizer(connection, event.id, user.id)?;
            queries::list_organizers(connection, event.id)
        })
        .await?;
    Ok(web::Json(OrganizerList { organizers }))
}

/// Remove an organizer from an event. Administrators only.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), ("userId" = UserId, Path)),
    responses((status = NO_CONTENT))
)]
#[delete("/admin/events/{eventId}/organizers/{userId}")]
pub async fn remove_organizer(
    state: web::Data<AppState>,
    _administrator: Administrator,
    path: web::Path<(EventId, UserId)>,
) -> ApiResult<HttpResponse> {
    let (event_id, user_id) = path.into_inner();
    state.database.write(move |connection| queries::delete_organizer(connection, event_id, user_id)).await?;
    Ok(HttpResponse::NoContent().finish())
}
