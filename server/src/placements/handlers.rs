use actix_web::{get, post, put, web};
use diesel::PgConnection;

use super::assignment::assign_requested_spaces;
use super::automatic::place_circles_automatically;
use super::file::import_placement_file;
use super::model::{
    AssignSpacesRequest, AutomaticPlacementRequest, Placement, PlacementList, PlacementQuery,
    PlacementReport, PublicationReport, PublishPlacementsRequest,
};
use super::publishing::publish_event_placements;
use super::records::{RecordScope, load_participation_records};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::require_organizer;
use crate::ids::{EventId, ParticipationId};
use crate::imports::{DryRunQuery, EventEditor, FileBytes, PlanQuery, Upload, UploadQuery};
use crate::state::AppState;
use crate::validation::ValidJson;

/// List one day's placed and unplaced participations, published or not.
///
/// The list is not paged, because a placement map needs the holder of every space.
#[utoipa::path(
    tag = "placements",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), PlacementQuery),
    responses((status = OK, body = PlacementList))
)]
#[get("/admin/events/{eventId}/placements")]
pub async fn list_placements(
    state: web::Data<AppState>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
    query: web::Query<PlacementQuery>,
) -> ApiResult<web::Json<PlacementList>> {
    let load = move |connection: &mut PgConnection| {
        let event = require_organizer(connection, &user, *event_id)?;
        let records = load_participation_records(connection, event.id, RecordScope::ActiveOnDay(query.day))?;
        Ok(PlacementList { placements: records.iter().map(Placement::from).collect() })
    };
    state.database.read_snapshot(load).await.map(web::Json)
}

/// Assign or clear the spaces of one participation.
///
/// A space that another circle holds on that day is 409 `space_occupied`.
#[utoipa::path(
    tag = "placements",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), ("participationId" = ParticipationId, Path), DryRunQuery),
    request_body = AssignSpacesRequest,
    responses((status = OK, body = Placement))
)]
#[put("/admin/events/{eventId}/placements/{participationId}")]
pub async fn assign_spaces(
    editor: EventEditor,
    path: web::Path<(EventId, ParticipationId)>,
    body: ValidJson<AssignSpacesRequest>,
) -> ApiResult<web::Json<Placement>> {
    let (_, participation_id) = path.into_inner();
    editor
        .apply_change(move |connection, event| {
            assign_requested_spaces(connection, event.id, participation_id, &body)
        })
        .await
}

/// Assign spaces from a file.
///
/// A row names a circle by `application_id`, `external_id` or `name`, and has `space_code` and optionally `day`
/// and `hall`. An empty `space_code` clears the placement. Circles that the file omits keep their spaces.
#[utoipa::path(
    tag = "placements",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), UploadQuery, DryRunQuery, PlanQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = PlacementReport))
)]
#[post("/admin/events/{eventId}/placements/import")]
pub async fn import_placements(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    upload: Upload,
) -> ApiResult<web::Json<PlacementReport>> {
    let file = upload.read_file().await?;
    editor
        .apply_change(move |connection, event| {
            let report = import_placement_file(connection, event, &file)?;
            plan.verify_digest(&report.plan_digest)?;
            Ok(report)
        })
        .await
}

/// Place the unplaced circles by genre.
///
/// Fills free spaces in space order, in the order of the event's genres, with each double space on one table.
/// Where tables have no sides, a double space is two tables end to end. Placed circles stay.
#[utoipa::path(
    tag = "placements",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), DryRunQuery, PlanQuery),
    request_body = AutomaticPlacementRequest,
    responses((status = OK, body = PlacementReport))
)]
#[post("/admin/events/{eventId}/placements/auto-assign")]
pub async fn assign_spaces_automatically(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    body: ValidJson<AutomaticPlacementRequest>,
) -> ApiResult<web::Json<PlacementReport>> {
    editor
        .apply_change(move |connection, event| {
            let report = place_circles_automatically(connection, event, &body)?;
            plan.verify_digest(&report.plan_digest)?;
            Ok(report)
        })
        .await
}

/// Publish the placements.
///
/// Placed circles enter the catalog and are mailed their spaces. A later publication mails only the circles whose
/// spaces have changed since.
#[utoipa::path(
    tag = "placements",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), DryRunQuery, PlanQuery),
    request_body = PublishPlacementsRequest,
    responses((status = OK, body = PublicationReport))
)]
#[post("/admin/events/{eventId}/placements/publish")]
pub async fn publish_placements(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    body: ValidJson<PublishPlacementsRequest>,
) -> ApiResult<web::Json<PublicationReport>> {
    editor
        .apply_change(move |connection, event| {
            let report = publish_event_placements(connection, event, body.include_unplaced)?;
            plan.verify_digest(&report.plan_digest)?;
            Ok(report)
        })
        .await
}
