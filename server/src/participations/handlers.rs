use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;

use super::{OwnParticipation, queries};
use crate::auth::CurrentUser;
use crate::circles::queries::find_own_circle;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct OwnParticipationList {
    /// The latest event first, then by day.
    participations: Vec<OwnParticipation>,
}

/// List the signed-in user's participations across events.
#[utoipa::path(tag = "circles", responses((status = OK, body = OwnParticipationList)), security(("bearer" = [])))]
#[get("/me/participations")]
pub async fn list_own_participations(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<OwnParticipationList>> {
    let participations = state
        .database
        .read_snapshot(move |connection| match find_own_circle(connection, user.id)? {
            Some(circle) => queries::list_own_participations(connection, circle.id),
            None => Ok(Vec::new()),
        })
        .await?;
    Ok(web::Json(OwnParticipationList { participations }))
}
