use actix_web::{HttpResponse, delete, get, patch, post, put, web};

use super::model::{Artwork, ArtworkChanges, ArtworkInput, ArtworkList};
use super::queries::{self, lock_own_artwork};
use crate::auth::CurrentUser;
use crate::circles::queries::find_own_circle;
use crate::circles::require_own_circle;
use crate::error::ApiResult;
use crate::idempotency::IdempotencyQuery;
use crate::ids::ArtworkId;
use crate::state::AppState;
use crate::validation::ValidJson;

/// List the signed-in user's artworks.
#[utoipa::path(tag = "artworks", responses((status = OK, body = ArtworkList)), security(("bearer" = [])))]
#[get("/me/artworks")]
pub async fn list_own_artworks(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<ArtworkList>> {
    let artworks = state
        .database
        .read_snapshot(move |connection| {
            let circle_id = find_own_circle(connection, user.id)?.map(|circle| circle.id);
            queries::list_artworks(connection, circle_id.as_slice())
        })
        .await?;
    Ok(web::Json(ArtworkList { artworks }))
}

/// Add an artwork to the signed-in user's circle.
///
/// A retry with the same `idempotencyKey` replaces the artwork that the first request added.
#[utoipa::path(
    tag = "artworks",
    params(IdempotencyQuery),
    request_body = ArtworkInput,
    responses((status = CREATED, body = Artwork)),
    security(("bearer" = []))
)]
#[post("/me/artworks")]
pub async fn create_artwork(
    state: web::Data<AppState>,
    user: CurrentUser,
    query: web::Query<IdempotencyQuery>,
    input: ValidJson<ArtworkInput>,
) -> ApiResult<HttpResponse> {
    let artwork = state
        .database
        .write(move |connection| {
            let circle = require_own_circle(connection, user.id)?;
            queries::insert_artwork(connection, user.id, circle.id, &input, query.idempotency_key)
        })
        .await?;
    Ok(HttpResponse::Created().json(artwork))
}

/// Replace an artwork.
#[utoipa::path(
    tag = "artworks",
    params(("artworkId" = ArtworkId, Path)),
    request_body = ArtworkInput,
    responses((status = OK, body = Artwork)),
    security(("bearer" = []))
)]
#[put("/artworks/{artworkId}")]
pub async fn update_artwork(
    state: web::Data<AppState>,
    user: CurrentUser,
    artwork_id: web::Path<ArtworkId>,
    input: ValidJson<ArtworkInput>,
) -> ApiResult<web::Json<Artwork>> {
    let artwork = state
        .database
        .write(move |connection| {
            let circle_id = lock_own_artwork(connection, user.id, *artwork_id)?;
            queries::update_artwork(connection, user.id, circle_id, *artwork_id, &input)
        })
        .await?;
    Ok(web::Json(artwork))
}

/// Change some fields of an artwork, and keep the others as they are stored.
#[utoipa::path(
    tag = "artworks",
    params(("artworkId" = ArtworkId, Path)),
    request_body = inline(ArtworkChanges),
    responses((status = OK, body = Artwork)),
    security(("bearer" = []))
)]
#[patch("/artworks/{artworkId}")]
pub async fn patch_artwork(
    state: web::Data<AppState>,
    user: CurrentUser,
    artwork_id: web::Path<ArtworkId>,
    changes: web::Json<ArtworkChanges>,
) -> ApiResult<web::Json<Artwork>> {
    let artwork = state
        .database
        .write(move |connection| {
            let circle_id = lock_own_artwork(connection, user.id, *artwork_id)?;
            let input = changes.merge_into(&queries::find_artwork(connection, *artwork_id)?)?;
            queries::update_artwork(connection, user.id, circle_id, *artwork_id, &input)
        })
        .await?;
    Ok(web::Json(artwork))
}

/// Delete an artwork and every product's link to it.
#[utoipa::path(
    tag = "artworks",
    params(("artworkId" = ArtworkId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[delete("/artworks/{artworkId}")]
pub async fn delete_artwork(
    state: web::Data<AppState>,
    user: CurrentUser,
    artwork_id: web::Path<ArtworkId>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            lock_own_artwork(connection, user.id, *artwork_id)?;
            queries::delete_artwork(connection, *artwork_id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
