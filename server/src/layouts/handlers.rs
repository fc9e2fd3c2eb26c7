use actix_web::{delete, get, post, web};
use diesel::PgConnection;

use super::definitions::SpaceDefinition;
use super::generation::{HallPlan, generate_spaces};
use super::guard::require_halls;
use super::model::{DisplacementQuery, HallQuery, Layout, LayoutImportQuery, LayoutReport};
use super::queries::load_layout;
use super::{HallNames, HallScope, errors, parse_layout_file, replace_spaces};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::{EventRow, require_organizer};
use crate::ids::EventId;
use crate::imports::{DryRunQuery, EventEditor, FileBytes, PlanDigest, PlanQuery, Upload, UploadQuery};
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
    params(("eventId" = EventId, Path), UploadQuery, DryRunQuery, PlanQuery, DisplacementQuery, LayoutImportQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = LayoutReport))
)]
#[post("/admin/events/{eventId}/layout/import")]
pub async fn import_layout(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    displacement: web::Query<DisplacementQuery>,
    query: web::Query<LayoutImportQuery>,
    upload: Upload,
) -> ApiResult<web::Json<LayoutReport>> {
    let file = upload.read_file().await?;
    let may_displace = displacement.allow_displacement || editor.is_dry_run();
    editor
        .apply_change(move |connection, event| {
            let spaces =
                parse_layout_file(&file, event.into(), HallNames::load_stored_names(connection, event.id)?)?;
            let scope = if query.remove_other_halls {
                HallScope::WholeEvent
            } else {
                HallScope::from_spaces(&spaces)
            };
            change_layout(connection, event, &spaces, &scope, &plan, may_displace)
        })
        .await
}

/// Generate a hall from block labels, table counts and aisle widths.
///
/// The hall's map units are centimeters, and its top left corner is at 0, 0.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), DryRunQuery, PlanQuery, DisplacementQuery),
    request_body = HallPlan,
    responses((status = OK, body = LayoutReport))
)]
#[post("/admin/events/{eventId}/halls")]
pub async fn generate_hall(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    displacement: web::Query<DisplacementQuery>,
    hall_plan: ValidJson<HallPlan>,
) -> ApiResult<web::Json<LayoutReport>> {
    let may_displace = displacement.allow_displacement || editor.is_dry_run();
    editor
        .apply_change(move |connection, event| {
            let hall = HallNames::load_stored_names(connection, event.id)?.find_or_add_name(&hall_plan.hall);
            let spaces = generate_spaces(&HallPlan { hall, ..hall_plan.into_inner() })?;
            change_layout(connection, event, &spaces, &HallScope::from_spaces(&spaces), &plan, may_displace)
        })
        .await
}

/// Remove a hall with its spaces and landmarks.
#[utoipa::path(
    tag = "layouts",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), HallQuery, DryRunQuery, PlanQuery, DisplacementQuery),
    responses((status = OK, body = LayoutReport))
)]
#[delete("/admin/events/{eventId}/halls")]
pub async fn remove_hall(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    displacement: web::Query<DisplacementQuery>,
    query: web::Query<HallQuery>,
) -> ApiResult<web::Json<LayoutReport>> {
    let may_displace = displacement.allow_displacement || editor.is_dry_run();
    editor
        .apply_change(move |connection, event| {
            require_halls(connection, event.id, [&query.hall])?;
            let scope = HallScope::Halls([query.hall.clone()].into());
            change_layout(connection, event, &[], &scope, &plan, may_displace)
        })
        .await
}

/// Fails, which rolls the change back, if it differs from `plan` or displaces circles without `may_displace`.
fn change_layout(
    connection: &mut PgConnection,
    event: &EventRow,
    spaces: &[SpaceDefinition],
    scope: &HallScope,
    plan: &PlanQuery,
    may_displace: bool,
) -> ApiResult<LayoutReport> {
    let changes = replace_spaces(connection, event.id, spaces, scope)?;
    let plan_digest = PlanDigest::new((event.layout_version, spaces, &changes))?;
    plan.verify_digest(&plan_digest)?;
    if !may_displace && !changes.displaced_circles.is_empty() {
        return Err(errors::displacement_not_allowed(changes.displaced_circles.len()));
    }
    Ok(LayoutReport { layout: load_layout(connection, event.id)?, changes, plan_digest })
}
