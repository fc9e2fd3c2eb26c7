use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;

use super::CutTotalsCache;
use super::queries::{FileTotals, sum_checked_images};
use crate::auth::Viewer;
use crate::error::ApiResult;
use crate::events::queries::find_public_event;
use crate::ids::EventId;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OfflineSize {
    cut_thumbnail_count: i64,
    cut_thumbnail_bytes: i64,
    /// The product images of the viewer's checks, and their thumbnails. Zero when signed out.
    checked_image_count: i64,
    checked_image_bytes: i64,
}

/// Get the number and size of the image files in an offline copy of an event.
#[utoipa::path(
    tag = "events",
    security((), ("bearer" = [])),
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = OfflineSize))
)]
#[get("/events/{eventId}/offline-size")]
pub async fn get_offline_size(
    state: web::Data<AppState>,
    cut_totals: web::Data<CutTotalsCache>,
    viewer: Viewer,
    event_id: web::Path<EventId>,
) -> ApiResult<web::Json<OfflineSize>> {
    let event_id = event_id.into_inner();
    let (catalog_version, checked_images) = state
        .database
        .read(move |connection| {
            let event = find_public_event(connection, event_id)?;
            let checked_images = match &viewer.0 {
                Some(user) => sum_checked_images(connection, user, event_id)?,
                None => FileTotals::default(),
            };
            Ok((event.catalog_version, checked_images))
        })
        .await?;
    let cut_thumbnails = cut_totals.get_or_load_totals(&state.database, event_id, catalog_version).await?;
    Ok(web::Json(OfflineSize {
        cut_thumbnail_count: cut_thumbnails.file_count,
        cut_thumbnail_bytes: cut_thumbnails.byte_count,
        checked_image_count: checked_images.file_count,
        checked_image_bytes: checked_images.byte_count,
    }))
}
