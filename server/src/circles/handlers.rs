use actix_web::http::header;
use actix_web::{HttpResponse, get, patch, put, web};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::details::{CircleDetail, load_circle_details};
use super::input::{CircleChanges, CircleInput};
use super::{Circle, CircleInfo, errors, queries};
use crate::auth::{CurrentUser, Viewer};
use crate::error::{ApiError, ApiResult};
use crate::events::queries::find_public_event;
use crate::ids::{CircleId, EventId};
use crate::state::AppState;
use crate::users::queries::lock_user;
use crate::validation::ValidJson;

const MAX_BATCH_SIZE: usize = 100;
/// Details depend on the viewer, and adult content must not outlive a sign-out in an HTTP cache.
const DETAIL_CACHE_CONTROL: (header::HeaderName, &str) = (header::CACHE_CONTROL, "private, no-store");

#[derive(Serialize, ToSchema)]
pub struct OwnCircleResponse {
    /// Null until the user saves a profile.
    circle: Option<Circle>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct CircleDetailQuery {
    /// The event whose products to include.
    event_id: Option<EventId>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct CircleDetailsQuery {
    /// At most 100 IDs, separated by commas.
    circle_ids: String,
}

#[derive(Serialize, ToSchema)]
pub struct CircleDetailList {
    circles: Vec<CircleDetail>,
}

/// Get the signed-in user's circle.
#[utoipa::path(tag = "circles", responses((status = OK, body = OwnCircleResponse)), security(("bearer" = [])))]
#[get("/me/circle")]
pub async fn get_own_circle(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<OwnCircleResponse>> {
    let circle = state.database.read(move |connection| queries::find_own_circle(connection, user.id)).await?;
    Ok(web::Json(OwnCircleResponse { circle }))
}

/// Create or replace the signed-in user's circle.
#[utoipa::path(
    tag = "circles",
    request_body = CircleInput,
    responses((status = OK, body = Circle)),
    security(("bearer" = []))
)]
#[put("/me/circle")]
pub async fn save_own_circle(
    state: web::Data<AppState>,
    user: CurrentUser,
    input: ValidJson<CircleInput>,
) -> ApiResult<web::Json<Circle>> {
    let circle = state
        .database
        .write(move |connection| queries::upsert_own_circle(connection, user.id, &input))
        .await?;
    Ok(web::Json(circle))
}

/// Change some fields of the signed-in user's circle, and keep the others as they are stored.
///
/// For a user without a circle, this creates it, and the omitted fields are empty.
#[utoipa::path(
    tag = "circles",
    request_body = inline(CircleChanges),
    responses((status = OK, body = Circle)),
    security(("bearer" = []))
)]
#[patch("/me/circle")]
pub async fn patch_own_circle(
    state: web::Data<AppState>,
    user: CurrentUser,
    changes: web::Json<CircleChanges>,
) -> ApiResult<web::Json<Circle>> {
    let circle = state
        .database
        .write(move |connection| {
            lock_user(connection, user.id)?;
            let input = match queries::find_own_circle(connection, user.id)? {
                Some(circle) => changes.merge_into(&circle)?,
                None => changes.merge_into(&CircleInfo::default())?,
            };
            queries::upsert_own_circle(connection, user.id, &input)
        })
        .await?;
    Ok(web::Json(circle))
}

/// Get a circle's profile, products and artworks, without what the viewer may not see.
#[utoipa::path(
    tag = "circles",
    params(("circleId" = CircleId, Path), CircleDetailQuery),
    responses((status = OK, body = CircleDetail)),
    security((), ("bearer" = []))
)]
#[get("/circles/{circleId}")]
pub async fn get_circle_detail(
    state: web::Data<AppState>,
    viewer: Viewer,
    circle_id: web::Path<CircleId>,
    query: web::Query<CircleDetailQuery>,
) -> ApiResult<HttpResponse> {
    let mut details = state
        .database
        .read_snapshot(move |connection| {
            load_circle_details(connection, &viewer, &[*circle_id], query.event_id)
        })
        .await?;
    let detail = details.pop().ok_or(ApiError::NotFound)?;
    Ok(HttpResponse::Ok().insert_header(DETAIL_CACHE_CONTROL).json(detail))
}

/// Get the details of several circles of an event. Unknown and hidden circles are omitted.
#[utoipa::path(
    tag = "circles",
    params(("eventId" = EventId, Path), CircleDetailsQuery),
    responses((status = OK, body = CircleDetailList)),
    security((), ("bearer" = []))
)]
#[get("/events/{eventId}/circle-details")]
pub async fn list_circle_details(
    state: web::Data<AppState>,
    viewer: Viewer,
    event_id: web::Path<EventId>,
    query: web::Query<CircleDetailsQuery>,
) -> ApiResult<HttpResponse> {
    let circle_ids = parse_circle_ids(&query.circle_ids)?;
    let circles = state
        .database
        .read_snapshot(move |connection| {
            let event = find_public_event(connection, *event_id)?;
            load_circle_details(connection, &viewer, &circle_ids, Some(event.id))
        })
        .await?;
    Ok(HttpResponse::Ok().insert_header(DETAIL_CACHE_CONTROL).json(CircleDetailList { circles }))
}

fn parse_circle_ids(text: &str) -> ApiResult<Vec<CircleId>> {
    match text.split(',').map(str::parse).collect::<Result<Vec<CircleId>, _>>() {
        Ok(circle_ids) if circle_ids.len() <= MAX_BATCH_SIZE => Ok(circle_ids),
        _ => Err(errors::invalid_circle_ids(MAX_BATCH_SIZE)),
    }
}
