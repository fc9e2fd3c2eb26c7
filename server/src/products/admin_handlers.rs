use actix_web::{get, put, web};

use super::model::{ProductList, ProductListInput};
use super::queries;
use super::replace::replace_products;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::ParticipationId;
use crate::participations::require_imported_participation;
use crate::state::AppState;
use crate::validation::ValidJson;

/// Get the product list of an imported circle's participation.
#[utoipa::path(
    tag = "admin",
    params(("participationId" = ParticipationId, Path)),
    responses((status = OK, body = ProductList)),
    security(("bearer" = []))
)]
#[get("/admin/participations/{participationId}/products")]
pub async fn list_imported_products(
    state: web::Data<AppState>,
    user: CurrentUser,
    participation_id: web::Path<ParticipationId>,
) -> ApiResult<web::Json<ProductList>> {
    let products = state
        .database
        .read(move |connection| {
            let participation = require_imported_participation(connection, &user, *participation_id)?;
            queries::list_products(connection, &[participation.id])
        })
        .await?;
    Ok(web::Json(ProductList::new(products)))
}

/// Replace the product list of an imported circle's participation.
#[utoipa::path(
    tag = "admin",
    params(("participationId" = ParticipationId, Path)),
    request_body = ProductListInput,
    responses((status = OK, body = ProductList)),
    security(("bearer" = []))
)]
#[put("/admin/participations/{participationId}/products")]
pub async fn replace_imported_products(
    state: web::Data<AppState>,
    user: CurrentUser,
    participation_id: web::Path<ParticipationId>,
    input: ValidJson<ProductListInput>,
) -> ApiResult<web::Json<ProductList>> {
    let products = state
        .database
        .write(move |connection| {
            let participation = require_imported_participation(connection, &user, *participation_id)?;
            replace_products(connection, user.id, &participation, &input)
        })
        .await?;
    Ok(web::Json(ProductList::new(products)))
}
