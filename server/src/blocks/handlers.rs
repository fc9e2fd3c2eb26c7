use actix_web::{HttpResponse, delete, get, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::errors;
use super::queries::{self, Block};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Serialize, ToSchema)]
pub struct BlockList {
    blocks: Vec<Block>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockRequest {
    blocked_user_id: UserId,
}

/// List the blocked users, the latest first.
#[utoipa::path(tag = "blocks", responses((status = OK, body = BlockList)), security(("bearer" = [])))]
#[get("/blocks")]
pub async fn list_blocks(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<web::Json<BlockList>> {
    let blocks = state.database.read(move |connection| queries::list_blocks(connection, user.id)).await?;
    Ok(web::Json(BlockList { blocks }))
}

/// Block a user. Repeating the request changes nothing.
///
/// The two users no longer see each other's messages or profile details. The public listing stays visible.
///
/// Refusals: 422 `cannot_block_self` and `block_limit_reached` (1,000 users).
#[utoipa::path(tag = "blocks", request_body = BlockRequest, responses((status = NO_CONTENT)), security(("bearer" = [])))]
#[post("/blocks")]
pub async fn block_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    body: ValidJson<BlockRequest>,
) -> ApiResult<HttpResponse> {
    if body.blocked_user_id == user.id {
        return Err(errors::cannot_block_self());
    }
    state
        .database
        .write(move |connection| queries::insert_block(connection, user.id, body.blocked_user_id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Unblock a user, which restores everything that the block hid. Repeating the request changes nothing.
#[utoipa::path(
    tag = "blocks",
    params(("userId" = UserId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[delete("/blocks/{userId}")]
pub async fn unblock_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    blocked_user_id: web::Path<UserId>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| queries::delete_block(connection, user.id, *blocked_user_id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
