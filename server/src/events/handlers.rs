use actix_web::{get, web};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::{CircleCounts, Event, queries};
use crate::clock::get_server_time;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventList {
    /// Clients compare the application window with this clock, not their own.
    server_time: DateTime<Utc>,
    events: Vec<Event>,
}

/// List the latest 500 published and finished events, in order of their start date.
#[utoipa::path(tag = "events", responses((status = OK, body = EventList)))]
#[get("/events")]
pub async fn list_events(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
) -> ApiResult<web::Json<EventList>> {
    let events = state
        .database
        .read(move |connection| {
            let rows = queries::list_public_events(connection)?;
            circle_counts.build_events(connection, rows)
        })
        .await?;
    Ok(web::Json(EventList { server_time: get_server_time(), events }))
}

/// Get a published or finished event.
#[utoipa::path(tag = "events", params(("eventId" = EventId, Path)), responses((status = OK, body = Event)))]
#[get("/events/{eventId}")]
pub async fn get_event(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<Event>> {
    let event = state
        .database
        .read(move |connection| {
            let row = queries::find_public_event(connection, *event_id)?;
            circle_counts.build_event(connection, row)
        })
        .await?;
    Ok(web::Json(event))
}
