use actix_web::{delete, get, post, put, web};
use diesel::PgConnection;

use super::generation::{HallPlan, generate_spaces};
use super::model::{
    DisplacementQuery, HallQuery, LandmarksRequest, Layout, LayoutImportQuery, LayoutReport, load_layout,
};
use super::replacement::replace_landmarks;
use super::{HallScope, SpaceChanges, errors, import_landmark_file, parse_layout_file, replace_spaces};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::require_organizer;
use crate::ids::EventId;
use crate::imports::{DryRunQuery, EventEditor, FileBytes, Upload, UploadQuery};
use crate::state::AppState;
use crate::validation::ValidJson;

/// Get an event's spaces, landmarks and overlaps, also while it is a draft.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = Layout))
)]
#[get("/admin/events/{eventId}/layout")]
pub async fn get_layout(
    state: web::Data<AppState>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<Layout>> {
    let load = move |connection: &mut PgConnection| {
        let event = require_organizer(connection, &user, *event_id)?;
        load_layout(connection, event.id)
    };
    state.database.read_snapshot(load).await.map(web::Json)
}

/// Import a layout file.
///
/// Replaces the halls that the file names. A space with the same hall, block, number, side and day keeps its ID
/// and its circle.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), UploadQuery, DryRunQuery, DisplacementQuery, LayoutImportQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = LayoutReport))
)]
#[post("/admin/events/{eventId}/layout/import")]
pub async fn import_layout(
    editor: EventEditor,
    displacement: web::Query<DisplacementQuery>,
    query: web::Query<LayoutImportQuery>,
    upload: Upload,
) -> ApiResult<web::Json<LayoutReport>> {
    let file = upload.read_file().await?;
    let may_displace = displacement.allow_displacement || editor.is_dry_run();
    editor
        .apply_change(move |connection, event| {
            let spaces = parse_layout_file(&file, event.into())?;
            let scope = if query.remove_other_halls {
                HallScope::WholeEvent
            } else {
                HallScope::from_spaces(&spaces)
            };
            let changes = replace_spaces(connection, event.id, &spaces, &scope)?;
            build_report(connection, event.id, changes, may_displace)
        })
        .await
}

/// Generate a hall from block labels, table counts and aisle widths.
///
/// The hall's map units are centimeters, and its top left corner is at 0, 0.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), DryRunQuery, DisplacementQuery),
    request_body = HallPlan,
    responses((status = OK, body = LayoutReport))
)]
#[post("/admin/events/{eventId}/halls")]
pub async fn generate_hall(
    editor: EventEditor,
    displacement: web::Query<DisplacementQuery>,
    plan: ValidJson<HallPlan>,
) -> ApiResult<web::Json<LayoutReport>> {
    let may_displace = displacement.allow_displacement || editor.is_dry_run();
    editor
        .apply_change(move |connection, event| {
            let spaces = generate_spaces(&plan)?;
            let changes = replace_spaces(connection, event.id, &spaces, &HallScope::from_spaces(&spaces))?;
            build_report(connection, event.id, changes, may_displace)
        })
        .await
}

/// Remove a hall with its spaces and landmarks.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), HallQuery, DryRunQuery, DisplacementQuery),
    responses((status = OK, body = LayoutReport))
)]
#[delete("/admin/events/{eventId}/halls")]
pub async fn remove_hall(
    editor: EventEditor,
    displacement: web::Query<DisplacementQuery>,
    query: web::Query<HallQuery>,
) -> ApiResult<web::Json<LayoutReport>> {
    let may_displace = displacement.allow_displacement || editor.is_dry_run();
    editor
        .apply_change(move |connection, event| {
            let changes =
                replace_spaces(connection, event.id, &[], &HallScope::Halls([query.hall.clone()].into()))?;
            if changes.removed_count == 0 {
                return Err(errors::unknown_hall(&query.hall));
            }
            build_report(connection, event.id, changes, may_displace)
        })
        .await
}

/// Import a landmark file, which replaces all of the event's landmarks.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), UploadQuery, DryRunQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = Layout))
)]
#[post("/admin/events/{eventId}/landmarks/import")]
pub async fn import_landmarks(editor: EventEditor, upload: Upload) -> ApiResult<web::Json<Layout>> {
    let file = upload.read_file().await?;
    editor
        .apply_change(move |connection, event| {
            import_landmark_file(connection, event.id, &file)?;
            load_layout(connection, event.id)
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
            replace_landmarks(connection, event.id, &body.landmarks)?;
            load_layout(connection, event.id)
        })
        .await
}

/// Fails, which rolls the change back, if it displaced circles without `may_displace`.
fn build_report(
    connection: &mut PgConnection,
    event_id: EventId,
    changes: SpaceChanges,
    may_displace: bool,
) -> ApiResult<LayoutReport> {
    if !may_displace && !changes.displaced_circles.is_empty() {
        return Err(errors::displacement_not_allowed(changes.displaced_circles.len()));
    }
    Ok(LayoutReport { layout: load_layout(connection, event_id)?, changes })
}
