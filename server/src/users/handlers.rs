use actix_web::{get, web};

use super::User;
use crate::auth::CurrentUser;

/// Get the signed-in user.
#[utoipa::path(tag = "users", security(("bearer" = [])), responses((status = OK, body = User)))]
#[get("/me")]
pub async fn get_current_user(user: CurrentUser) -> web::Json<User> {
    web::Json(user.row.into())
}
