use actix_web::{get, put, web};

use super::input::ImportedProfileInput;
use super::{Circle, queries, require_imported_circle};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::CircleId;
use crate::media::{MediaKind, require_owned_media};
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
            let circle = require_imported_circle(connection, &user, *circle_id)?;
            // The current icon may be another organizer's upload.
            if input.icon_url != circle.icon_url {
                require_owned_media(connection, user.id, &input.icon_url, MediaKind::Image)
                    .map_err(|error| error.with_field("iconUrl"))?;
            }
            queries::update_imported_profile(connection, circle.id, &input)
        })
        .await?;
    Ok(web::Json(circle))
}
