use std::time::Duration;

use actix_web::http::StatusCode;
use actix_web::http::header::{
    self, AcceptEncoding, ContentEncoding, ContentType, ETag, Encoding, EntityTag, IfNoneMatch,
};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, HttpResponseBuilder, get, web};
use serde::Deserialize;
use utoipa::IntoParams;

use super::cache::{CatalogCache, DeltaKey};
use super::encoding::EncodedCatalog;
use super::model::Catalog;
use super::queries::{find_catalog_version, load_catalog_delta, load_full_catalog};
use crate::error::ApiResult;
use crate::events::CircleCounts;
use crate::ids::EventId;
use crate::state::AppState;

const MAX_STALE_AGE: Duration = Duration::from_secs(60);
/// A client that is further behind gets the full catalog. After restoring a backup, an operator relies on this.
const MAX_DELTA_VERSION_GAP: i32 = 1000;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct CatalogQuery {
    /// The `catalogVersion` that the client has stored.
    since_version: Option<i32>,
    /// Accept a full catalog that was built up to 60 s ago, instead of waiting for a new one. If
    /// `X-Current-Version` is above its `catalogVersion`, request the changes since that version next.
    #[serde(default)]
    allow_stale: bool,
}

/// Get an event's catalog, or its changes since a version.
///
/// The response is the full catalog if `sinceVersion` is unknown or more than 1,000 versions old, or if more
/// than 1,000 rows changed.
#[utoipa::path(
    tag = "catalog",
    params(("eventId" = EventId, Path), CatalogQuery),
    responses(
        (status = OK, body = Catalog, headers(
            ("ETag" = String, description = "The quoted `catalogVersion`."),
            ("X-Current-Version" = i32, description = "The event's `catalogVersion` when the request arrived."),
            ("X-Uncompressed-Length" = u64, description = "The length of the JSON in bytes."),
        )),
        (status = NOT_MODIFIED, description = "`sinceVersion` or `If-None-Match` is current."),
    )
)]
#[get("/events/{eventId}/catalog")]
pub async fn get_catalog(
    request: HttpRequest,
    state: web::Data<AppState>,
    cache: web::Data<CatalogCache>,
    circle_counts: web::Data<CircleCounts>,
    event_id: web::Path<EventId>,
    query: web::Query<CatalogQuery>,
) -> ApiResult<HttpResponse> {
    let event_id = event_id.into_inner();
    let version = state.database.read(move |connection| find_catalog_version(connection, event_id)).await?;
    if query.since_version == Some(version) || matches_entity_tag(&request, version) {
        return Ok(start_response(StatusCode::NOT_MODIFIED, version).finish());
    }

    let delta_versions = (version - MAX_DELTA_VERSION_GAP).max(1)..version;
    if let Some(since_version) =
        query.since_version.filter(|since_version| delta_versions.contains(since_version))
    {
        let key = DeltaKey { event_id, since_version, minimum_version: version };
        let build = build_delta(&state, circle_counts.clone(), key);
        if let Some(delta) = cache.get_or_build_delta(key, build).await? {
            return build_catalog_response(&request, delta, version).await;
        }
    }

    // During an event, sold-out changes can arrive faster than a large catalog builds.
    if query.allow_stale
        && let Some(catalog) = cache.get_recent_catalog(event_id, MAX_STALE_AGE).await
        && query.since_version.is_none_or(|since_version| catalog.version > since_version)
    {
        return build_catalog_response(&request, catalog, version).await;
    }

    let build = build_full_catalog(state, circle_counts, event_id);
    build_catalog_response(&request, cache.get_or_build_catalog(event_id, version, build).await?, version)
        .await
}

async fn build_delta(
    state: &AppState,
    circle_counts: web::Data<CircleCounts>,
    key: DeltaKey,
) -> ApiResult<Option<EncodedCatalog>> {
    let delta = state.database.read_snapshot(move |connection| {
        load_catalog_delta(connection, &circle_counts, key.event_id, key.since_version)
    });
    match delta.await? {
        Some(delta) => EncodedCatalog::from_catalog(delta).await.map(Some),
        None => Ok(None),
    }
}

async fn build_full_catalog(
    state: web::Data<AppState>,
    circle_counts: web::Data<CircleCounts>,
    event_id: EventId,
) -> ApiResult<EncodedCatalog> {
    let catalog = state
        .database
        .read_snapshot(move |connection| load_full_catalog(connection, &circle_counts, event_id));
    let catalog = EncodedCatalog::from_catalog(catalog.await?).await?;
    tracing::info!(%event_id, version = catalog.version, "built the full catalog");
    Ok(catalog)
}

async fn build_catalog_response(
    request: &HttpRequest,
    catalog: EncodedCatalog,
    current_version: i32,
) -> ApiResult<HttpResponse> {
    let mut response = start_response(StatusCode::OK, catalog.version);
    response
        .content_type(ContentType::json())
        .insert_header(("X-Current-Version", current_version))
        .insert_header(("X-Uncompressed-Length", catalog.json_length));
    if accepts_gzip(request) {
        return Ok(response.insert_header(ContentEncoding::Gzip).body(catalog.gzip));
    }
    Ok(response.body(catalog.get_json().await?))
}

fn start_response(status: StatusCode, version: i32) -> HttpResponseBuilder {
    let mut response = HttpResponse::build(status);
    response
        .insert_header(ETag(build_entity_tag(version)))
        .insert_header((header::CACHE_CONTROL, "public, no-cache"))
        .insert_header((header::VARY, "Accept-Encoding"));
    response
}

fn build_entity_tag(version: i32) -> EntityTag {
    EntityTag::new_strong(version.to_string())
}

fn matches_entity_tag(request: &HttpRequest, version: i32) -> bool {
    match request.get_header::<IfNoneMatch>() {
        Some(IfNoneMatch::Items(tags)) => tags.iter().any(|tag| tag.weak_eq(&build_entity_tag(version))),
        Some(IfNoneMatch::Any) => true,
        None => false,
    }
}

fn accepts_gzip(request: &HttpRequest) -> bool {
    let supported_encodings = [Encoding::gzip(), Encoding::identity()];
    let encoding = request
        .get_header::<AcceptEncoding>()
        .and_then(|header| header.negotiate(supported_encodings.iter()));
    encoding == Some(Encoding::gzip())
}
