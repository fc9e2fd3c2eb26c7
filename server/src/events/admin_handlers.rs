use actix_web::{HttpResponse, get, patch, post, put, web};
use diesel::PgConnection;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::{
    BankAccount, CircleCounts, Event, EventChanges, EventInput, EventRow, creation, editing, publishing,
    queries, require_organizer,
};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::idempotency::IdempotencyQuery;
use crate::ids::EventId;
use crate::media::{MediaKind, require_owned_media};
use crate::state::AppState;
use crate::validation::ValidJson;

/// An event, as its organizers see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminEvent {
    #[serde(flatten)]
    event: Event,
    bank_account: Option<BankAccount>,
}

#[derive(Serialize, ToSchema)]
pub struct AdminEventList {
    events: Vec<Event>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BannerRequest {
    /// An image that the caller uploaded, or null to remove the banner.
    banner_url: Option<String>,
}

/// List the latest 500 events that the caller organizes, latest first. An administrator gets every organizer's.
#[utoipa::path(tag = "admin", security(("bearer" = [])), responses((status = OK, body = AdminEventList)))]
#[get("/admin/events")]
pub async fn list_admin_events(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
) -> ApiResult<web::Json<AdminEventList>> {
    let events = state
        .database
        .read(move |connection| {
            let rows = queries::list_managed_events(connection, &user)?;
            circle_counts.build_events(connection, rows)
        })
        .await?;
    Ok(web::Json(AdminEventList { events }))
}

/// Create a draft event. An organizer of another event becomes its organizer.
///
/// A retry with the same `idempotencyKey` replaces the settings of the event that the first request created.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(IdempotencyQuery),
    request_body = EventInput,
    responses((status = CREATED, body = AdminEvent))
)]
#[post("/admin/events")]
pub async fn create_event(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    query: web::Query<IdempotencyQuery>,
    input: ValidJson<EventInput>,
) -> ApiResult<HttpResponse> {
    let event = state
        .database
        .write(move |connection| {
            let row = creation::create_event(connection, &user, &input, query.idempotency_key)?;
            build_admin_event(connection, &circle_counts, row)
        })
        .await?;
    Ok(HttpResponse::Created().json(event))
}

/// Get an event of any status, with its bank account.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = AdminEvent))
)]
#[get("/admin/events/{eventId}")]
pub async fn get_admin_event(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<AdminEvent>> {
    let event = state.database.read(move |connection| {
        let row = require_organizer(connection, &user, *event_id)?;
        build_admin_event(connection, &circle_counts, row)
    });
    Ok(web::Json(event.await?))
}

/// Replace an event's settings.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    request_body = EventInput,
    responses((status = OK, body = AdminEvent))
)]
#[put("/admin/events/{eventId}")]
pub async fn update_event(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
    input: ValidJson<EventInput>,
) -> ApiResult<web::Json<AdminEvent>> {
    change_event(&state, circle_counts, user, *event_id, move |connection, event| {
        editing::edit_event(connection, event, &input)
    })
    .await
}

/// Change some of an event's settings, and keep the others as they are stored.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    request_body = inline(EventChanges),
    responses((status = OK, body = AdminEvent))
)]
#[patch("/admin/events/{eventId}")]
pub async fn patch_event(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
    changes: web::Json<EventChanges>,
) -> ApiResult<web::Json<AdminEvent>> {
    change_event(&state, circle_counts, user, *event_id, move |connection, event| {
        let input = changes.merge_into(&queries::find_event_input(connection, event.id)?)?;
        editing::edit_event(connection, event, &input)
    })
    .await
}

/// Set or remove an event's banner.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    request_body = BannerRequest,
    responses((status = OK, body = AdminEvent))
)]
#[put("/admin/events/{eventId}/banner")]
pub async fn update_event_banner(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
    body: ValidJson<BannerRequest>,
) -> ApiResult<web::Json<AdminEvent>> {
    let user_id = user.id;
    change_event(&state, circle_counts, user, *event_id, move |connection, event| {
        // The current banner may be another organizer's upload.
        if body.banner_url != event.banner_url {
            require_owned_media(connection, user_id, &body.banner_url, MediaKind::Image)
                .map_err(|error| error.with_field("bannerUrl"))?;
        }
        queries::update_event_banner(connection, event.id, body.banner_url.as_deref())
    })
    .await
}

/// Publish a draft event, or reopen a finished one.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = AdminEvent))
)]
#[post("/admin/events/{eventId}/publish")]
pub async fn publish_event(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<AdminEvent>> {
    change_event(&state, circle_counts, user, *event_id, publishing::publish_event).await
}

/// Mark a published event as finished. It stays browsable.
#[utoipa::path(
    tag = "admin",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = AdminEvent))
)]
#[post("/admin/events/{eventId}/finish")]
pub async fn finish_event(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<AdminEvent>> {
    change_event(&state, circle_counts, user, *event_id, publishing::finish_event).await
}

/// Runs `change` on an event that `user` organizes, holding its row lock, and responds with the result.
async fn change_event(
    state: &AppState,
    circle_counts: web::Data<CircleCounts>,
    user: CurrentUser,
    event_id: EventId,
    change: impl FnOnce(&mut PgConnection, &EventRow) -> ApiResult<EventRow> + Send + 'static,
) -> ApiResult<web::Json<AdminEvent>> {
    let event = state
        .database
        .write(move |connection| {
            require_organizer(connection, &user, event_id)?;
            let row = queries::lock_event(connection, event_id)?;
            let changed_row = change(connection, &row)?;
            build_admin_event(connection, &circle_counts, changed_row)
        })
        .await?;
    Ok(web::Json(event))
}

fn build_admin_event(
    connection: &mut PgConnection,
    circle_counts: &CircleCounts,
    mut row: EventRow,
) -> ApiResult<AdminEvent> {
    Ok(AdminEvent {
        bank_account: row.bank_account.take(),
        event: circle_counts.build_event(connection, row)?,
    })
}
