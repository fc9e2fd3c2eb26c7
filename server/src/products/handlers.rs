use actix_web::{get, patch, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::model::{Product, ProductList, ProductListInput};
use super::queries;
use super::replace::replace_products;
use crate::auth::CurrentUser;
use crate::catalog::versions::record_participation_changes;
use crate::error::ApiResult;
use crate::ids::{ParticipationId, ProductId};
use crate::participations::require_own_participation;
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SoldOutInput {
    sold_out: bool,
}

/// Get the product list of one of the signed-in user's participations.
#[utoipa::path(
    tag = "products",
    params(("participationId" = ParticipationId, Path)),
    responses((status = OK, body = ProductList)),
    security(("bearer" = []))
)]
#[get("/participations/{participationId}/products")]
pub async fn list_own_products(
    state: web::Data<AppState>,
    user: CurrentUser,
    participation_id: web::Path<ParticipationId>,
) -> ApiResult<web::Json<ProductList>> {
    let products = state
        .database
        .read(move |connection| {
            let participation = require_own_participation(connection, user.id, *participation_id)?;
            queries::list_products(connection, &[participation.id])
        })
        .await?;
    Ok(web::Json(ProductList::new(products)))
}

/// Replace the product list of one of the signed-in user's participations.
#[utoipa::path(
    tag = "products",
    params(("participationId" = ParticipationId, Path)),
    request_body = ProductListInput,
    responses((status = OK, body = ProductList)),
    security(("bearer" = []))
)]
#[put("/participations/{participationId}/products")]
pub async fn replace_own_products(
    state: web::Data<AppState>,
    user: CurrentUser,
    participation_id: web::Path<ParticipationId>,
    input: ValidJson<ProductListInput>,
) -> ApiResult<web::Json<ProductList>> {
    let products = state
        .database
        .write(move |connection| {
            let participation = require_own_participation(connection, user.id, *participation_id)?;
            replace_products(connection, user.id, &participation, &input)
        })
        .await?;
    Ok(web::Json(ProductList::new(products)))
}

/// Mark a product as sold out, or as available again.
#[utoipa::path(
    tag = "products",
    params(("productId" = ProductId, Path)),
    request_body = SoldOutInput,
    responses((status = OK, body = Product)),
    security(("bearer" = []))
)]
#[patch("/products/{productId}")]
pub async fn update_sold_out(
    state: web::Data<AppState>,
    user: CurrentUser,
    product_id: web::Path<ProductId>,
    input: ValidJson<SoldOutInput>,
) -> ApiResult<web::Json<Product>> {
    let product = state
        .database
        .write(move |connection| {
            let participation_id = queries::find_participation_id(connection, *product_id)?;
            let participation = require_own_participation(connection, user.id, participation_id)?;
            record_participation_changes(connection, participation.event_id, &[participation.id])?;
            queries::update_sold_out(connection, *product_id, input.sold_out)
        })
        .await?;
    Ok(web::Json(product))
}
