use actix_web::{get, web};

use super::model::{EventOverview, list_warnings};
use super::queries;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::queries::find_event_input;
use crate::events::{list_publish_blockers, require_organizer};
use crate::ids::EventId;
use crate::state::AppState;

/// Get an event's applications, fees and placement in figures, and what remains to prepare.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = EventOverview))
)]
#[get("/admin/events/{eventId}/overview")]
pub async fn get_event_overview(
    state: web::Data<AppState>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<EventOverview>> {
    let overview = state.database.read_snapshot(move |connection| {
        let event = require_organizer(connection, &user, *event_id)?;
        let days = queries::summarize_days(connection, &event)?;
        Ok(EventOverview {
            applications: queries::count_applications(connection, event.id)?,
            fees: queries::sum_fees(connection, event.id)?,
            publish_blockers: list_publish_blockers(&find_event_input(connection, event.id)?),
            warnings: list_warnings(&event, &days),
            days,
        })
    });
    Ok(web::Json(overview.await?))
}
