use actix_web::{HttpResponse, delete, post, put, web};

use super::definitions::LandmarkDefinition;
use super::landmarks;
use super::model::{LandmarkReport, LandmarksRequest, Layout};
use super::queries::load_layout;
use crate::error::ApiResult;
use crate::idempotency::IdempotencyQuery;
use crate::ids::{EventId, LandmarkId};
use crate::imports::{DryRunQuery, EventEditor, FileBytes, PlanDigest, PlanQuery, Upload, UploadQuery};
use crate::spaces::Landmark;
use crate::validation::ValidJson;

/// Import a landmark file, which replaces all of the event's landmarks.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), UploadQuery, DryRunQuery, PlanQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = LandmarkReport))
)]
#[post("/admin/events/{eventId}/landmarks/import")]
pub async fn import_landmarks(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    upload: Upload,
) -> ApiResult<web::Json<LandmarkReport>> {
    let file = upload.read_file().await?;
    editor
        .apply_change(move |connection, event| {
            let definitions = landmarks::import_landmark_file(connection, event.id, &file)?;
            let plan_digest = PlanDigest::new((event.layout_version, definitions))?;
            plan.verify_digest(&plan_digest)?;
            Ok(LandmarkReport { layout: load_layout(connection, event.id)?, plan_digest })
        })
        .await
}

/// Replace all of the event's landmarks, in every hall.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), DryRunQuery),
    request_body = LandmarksRequest,
    responses((status = OK, body = Layout))
)]
#[put("/admin/events/{eventId}/landmarks")]
pub async fn update_landmarks(
    editor: EventEditor,
    body: ValidJson<LandmarksRequest>,
) -> ApiResult<web::Json<Layout>> {
    editor
        .apply_change(move |connection, event| {
            landmarks::replace_landmarks(connection, event.id, &body.landmarks)?;
            load_layout(connection, event.id)
        })
        .await
}

/// Add a landmark.
///
/// A retry with the same `idempotencyKey` replaces the landmark that the first request added.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), DryRunQuery, IdempotencyQuery),
    request_body = LandmarkDefinition,
    responses((status = CREATED, body = Landmark))
)]
#[post("/admin/events/{eventId}/landmarks")]
pub async fn create_landmark(
    editor: EventEditor,
    query: web::Query<IdempotencyQuery>,
    body: ValidJson<LandmarkDefinition>,
) -> ApiResult<HttpResponse> {
    let landmark = editor
        .apply_change(move |connection, event| {
            landmarks::insert_landmark(connection, event.id, &body, query.idempotency_key)
        })
        .await?;
    Ok(HttpResponse::Created().json(landmark))
}

/// Change one landmark.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), ("landmarkId" = LandmarkId, Path), DryRunQuery),
    request_body = LandmarkDefinition,
    responses((status = OK, body = Landmark))
)]
#[put("/admin/events/{eventId}/landmarks/{landmarkId}")]
pub async fn update_landmark(
    editor: EventEditor,
    path: web::Path<(EventId, LandmarkId)>,
    body: ValidJson<LandmarkDefinition>,
) -> ApiResult<web::Json<Landmark>> {
    let (event_id, landmark_id) = path.into_inner();
    editor
        .apply_change(move |connection, _| {
            landmarks::update_landmark(connection, event_id, landmark_id, &body)
        })
        .await
}

/// Remove one landmark.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), ("landmarkId" = LandmarkId, Path), DryRunQuery),
    responses((status = NO_CONTENT))
)]
#[delete("/admin/events/{eventId}/landmarks/{landmarkId}")]
pub async fn delete_landmark(
    editor: EventEditor,
    path: web::Path<(EventId, LandmarkId)>,
) -> ApiResult<HttpResponse> {
    let (event_id, landmark_id) = path.into_inner();
    editor
        .apply_change(move |connection, _| landmarks::delete_landmark(connection, event_id, landmark_id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
