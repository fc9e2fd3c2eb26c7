use actix_web::{get, patch, web};

use super::model::UserChanges;
use super::{User, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::validation::ValidJson;

/// Get the signed-in user.
#[utoipa::path(tag = "users", security(("bearer" = [])), responses((status = OK, body = User)))]
#[get("/me")]
pub async fn get_current_user(user: CurrentUser) -> web::Json<User> {
    web::Json(user.row.into())
}

/// Change the display name, the age confirmation or the language of mail.
#[utoipa::path(
    tag = "users",
    request_body = UserChanges,
    responses((status = OK, body = User)),
    security(("bearer" = []))
)]
#[patch("/me")]
pub async fn update_current_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    body: ValidJson<UserChanges>,
) -> ApiResult<web::Json<User>> {
    let row = state
        .database
        .write(move |connection| queries::update_user(connection, user.id, body.into_inner()))
        .await?;
    Ok(web::Json(row.into()))
}
