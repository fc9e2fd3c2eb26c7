use actix_web::{get, patch, put, web};

use super::guard::lock_imported_circle;
use super::input::{ImportedProfileChanges, ImportedProfileInput};
use super::{Circle, queries, require_imported_circle};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::CircleId;
use crate::state::AppState;
use crate::validation::ValidJson;

/// Get the profile of an imported circle.
#[utoipa::path(
    tag = "admin",
    params(("circleId" = CircleId, Path)),
    responses((status = OK, body = Circle)),
    security(("bearer" = []))
)]
#[get("/admin/circles/{circleId}/profile")]
pub async fn get_imported_circle(
    state: web::Data<AppState>,
    user: CurrentUser,
    circle_id: web::Path<CircleId>,
) -> ApiResult<web::Json<Circle>> {
    let circle =
        state.database.read(move |connection| require_imported_circle(connection, &user, *circle_id)).await?;
    Ok(web::Json(circle))
}

/// Replace the profile text, links and icon of an imported circle.
#[utoipa::path(
    tag = "admin",
    params(("circleId" = CircleId, Path)),
    request_body = ImportedProfileInput,
    responses((status = OK, body = Circle)),
    security(("bearer" = []))
)]
#[put("/admin/circles/{circleId}/profile")]
pub async fn update_imported_circle_profile(
    state: web::Data<AppState>,
    user: CurrentUser,
    circle_id: web::Path<CircleId>,
    input: ValidJson<ImportedProfileInput>,
) -> ApiResult<web::Json<Circle>> {
    let circle = state
        .database
        .write(move |connection| {
            let circle = lock_imported_circle(connection, &user, *circle_id)?;
            queries::update_imported_profile(connection, user.id, &circle, &input)
        })
        .await?;
    Ok(web::Json(circle))
}

/// Change some of the profile text, links and icon of an imported circle, and keep the others as they are stored.
#[utoipa::path(
    tag = "admin",
    params(("circleId" = CircleId, Path)),
    request_body = inline(ImportedProfileChanges),
    responses((status = OK, body = Circle)),
    security(("bearer" = []))
)]
#[patch("/admin/circles/{circleId}/profile")]
pub async fn patch_imported_circle_profile(
    state: web::Data<AppState>,
    user: CurrentUser,
    circle_id: web::Path<CircleId>,
    changes: web::Json<ImportedProfileChanges>,
) -> ApiResult<web::Json<Circle>> {
    let circle = state
        .database
        .write(move |connection| {
            let circle = lock_imported_circle(connection, &user, *circle_id)?;
            queries::update_imported_profile(connection, user.id, &circle, &changes.merge_into(&circle)?)
        })
        .await?;
    Ok(web::Json(circle))
}
