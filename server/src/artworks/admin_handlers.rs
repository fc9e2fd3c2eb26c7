use actix_web::{HttpResponse, delete, get, post, web};

use super::model::{Artwork, ArtworkInput, ArtworkList};
use super::queries;
use crate::auth::CurrentUser;
use crate::circles::require_imported_circle;
use crate::error::ApiResult;
use crate::idempotency::IdempotencyQuery;
use crate::ids::{ArtworkId, CircleId};
use crate::state::AppState;
use crate::validation::ValidJson;

/// List the artworks of an imported circle.
#[utoipa::path(
    tag = "admin",
    params(("circleId" = CircleId, Path)),
    responses((status = OK, body = ArtworkList)),
    security(("bearer" = []))
)]
#[get("/admin/circles/{circleId}/artworks")]
pub async fn list_imported_artworks(
    state: web::Data<AppState>,
    user: CurrentUser,
    circle_id: web::Path<CircleId>,
) -> ApiResult<web::Json<ArtworkList>> {
    let artworks = state
        .database
        .read_snapshot(move |connection| {
            let circle = require_imported_circle(connection, &user, *circle_id)?;
            queries::list_artworks(connection, &[circle.id])
        })
        .await?;
    Ok(web::Json(ArtworkList { artworks }))
}

/// Add an artwork to an imported circle.
///
/// A retry with the same `idempotencyKey` replaces the artwork that the first request added.
#[utoipa::path(
    tag = "admin",
    params(("circleId" = CircleId, Path), IdempotencyQuery),
    request_body = ArtworkInput,
    responses((status = CREATED, body = Artwork)),
    security(("bearer" = []))
)]
#[post("/admin/circles/{circleId}/artworks")]
pub async fn create_imported_artwork(
    state: web::Data<AppState>,
    user: CurrentUser,
    circle_id: web::Path<CircleId>,
    query: web::Query<IdempotencyQuery>,
    input: ValidJson<ArtworkInput>,
) -> ApiResult<HttpResponse> {
    let artwork = state
        .database
        .write(move |connection| {
            let circle = require_imported_circle(connection, &user, *circle_id)?;
            queries::insert_artwork(connection, user.id, circle.id, &input, query.idempotency_key)
        })
        .await?;
    Ok(HttpResponse::Created().json(artwork))
}

/// Delete an artwork of an imported circle.
#[utoipa::path(
    tag = "admin",
    params(("artworkId" = ArtworkId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[delete("/admin/artworks/{artworkId}")]
pub async fn delete_imported_artwork(
    state: web::Data<AppState>,
    user: CurrentUser,
    artwork_id: web::Path<ArtworkId>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            let circle_id = queries::find_artwork_circle_id(connection, *artwork_id)?;
            require_imported_circle(connection, &user, circle_id)?;
            queries::delete_artwork(connection, *artwork_id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
