use actix_web::http::StatusCode;
use actix_web::http::header::{
    self, AcceptEncoding, ContentEncoding, ContentType, ETag, Encoding, EntityTag, IfNoneMatch,
};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, HttpResponseBuilder, get, web};
use serde::Deserialize;
use utoipa::IntoParams;

use super::cache::{CatalogCache, EncodedCatalog};
use super::model::Catalog;
use super::queries::{find_catalog_version, load_catalog_delta, load_full_catalog};
use crate::error::ApiResult;
use crate::events::CircleCounts;
use crate::ids::EventId;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct CatalogQuery {
    /// The `catalogVersion` that the client has stored.
    since_version: Option<i32>,
}

/// Get an event's catalog, or its changes since a version.
///
/// The response is the full catalog if `sinceVersion` is unknown or more than 1,000 rows changed.
#[utoipa::path(
    tag = "catalog",
    params(("eventId" = EventId, Path), CatalogQuery),
    responses(
        (status = OK, body = Catalog, headers(
            ("ETag" = String, description = "The quoted `catalogVersion`."),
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

    if let Some(since_version) =
        query.since_version.filter(|since_version| (1..version).contains(since_version))
    {
        let circle_counts = circle_counts.clone();
        let delta = state.database.read_snapshot(move |connection| {
            load_catalog_delta(connection, &circle_counts, event_id, since_version)
        });
        if let Some(delta) = delta.await? {
            return Ok(build_catalog_response(&request, EncodedCatalog::encode(delta).await?));
        }
    }

    let build = async move {
        let catalog = state
            .database
            .read_snapshot(move |connection| load_full_catalog(connection, &circle_counts, event_id));
        EncodedCatalog::encode(catalog.await?).await
    };
    Ok(build_catalog_response(&request, cache.get_or_build(event_id, version, build).await?))
}

fn build_catalog_response(request: &HttpRequest, catalog: EncodedCatalog) -> HttpResponse {
    let mut response = start_response(StatusCode::OK, catalog.version);
    response.content_type(ContentType::json()).insert_header(("X-Uncompressed-Length", catalog.json.len()));
    if accepts_gzip(request) {
        return response.insert_header(ContentEncoding::Gzip).body(catalog.gzip);
    }
    response.body(catalog.json)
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
