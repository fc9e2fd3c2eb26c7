use actix_web::{HttpResponse, delete, get, post, web};

use super::model::{Message, MessageId, MessageInput, MessagePage, MessagePageQuery};
use super::visibility::{has_block_with_representative, list_visible_messages};
use super::{errors, queries};
use crate::auth::{CurrentUser, Viewer};
use crate::circles::queries::find_visible_circle;
use crate::error::ApiResult;
use crate::idempotency::IdempotencyQuery;
use crate::ids::CircleId;
use crate::rate_limits::RateLimit;
use crate::state::AppState;
use crate::validation::ValidJson;

/// List the messages on a circle's page, newest first.
///
/// A token is optional. With one, the viewer's blocks apply in both directions.
#[utoipa::path(
    tag = "messages",
    params(("circleId" = CircleId, Path), MessagePageQuery),
    responses((status = OK, body = MessagePage)),
    security((), ("bearer" = []))
)]
#[get("/circles/{circleId}/messages")]
pub async fn list_circle_messages(
    state: web::Data<AppState>,
    viewer: Viewer,
    circle_id: web::Path<CircleId>,
    page: web::Query<MessagePageQuery>,
) -> ApiResult<web::Json<MessagePage>> {
    let messages = state
        .database
        .read(move |connection| {
            let circle = find_visible_circle(connection, viewer.get_user_id(), *circle_id)?;
            list_visible_messages(connection, &circle, viewer.get_user_id(), &page)
        })
        .await?;
    Ok(web::Json(messages))
}

/// Leave a public message on a circle's page. An imported circle has no representative to reply.
///
/// Refusals: 403 `message_not_accepted` and `deletion_requested`; 422 `message_to_own_circle`; 429 beyond
/// 30 messages an hour.
#[utoipa::path(
    tag = "messages",
    params(("circleId" = CircleId, Path), IdempotencyQuery),
    request_body = MessageInput,
    responses((status = CREATED, body = Message)),
    security(("bearer" = []))
)]
#[post("/circles/{circleId}/messages")]
pub async fn create_message(
    state: web::Data<AppState>,
    user: CurrentUser,
    circle_id: web::Path<CircleId>,
    query: web::Query<IdempotencyQuery>,
    input: ValidJson<MessageInput>,
) -> ApiResult<HttpResponse> {
    user.require_no_deletion_request()?;
    state.rate_limiter.check_limit(&RateLimit::Message(user.id)).await?;
    let message = state
        .database
        .write(move |connection| {
            let circle = find_visible_circle(connection, Some(user.id), *circle_id)?;
            if circle.is_owned_by(Some(user.id)) {
                return Err(errors::message_to_own_circle());
            }
            if has_block_with_representative(connection, &circle, Some(user.id))? {
                return Err(errors::message_not_accepted());
            }
            queries::insert_message(connection, circle.id, user.id, &input.body, query.idempotency_key)
        })
        .await?;
    Ok(HttpResponse::Created().json(message))
}

/// Delete a message and its reply, as its author or as the circle's representative.
#[utoipa::path(
    tag = "messages",
    params(("messageId" = MessageId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[delete("/messages/{messageId}")]
pub async fn delete_message(
    state: web::Data<AppState>,
    user: CurrentUser,
    message_id: web::Path<MessageId>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            let message = queries::find_message(connection, *message_id)?;
            if message.author_user_id != user.id {
                queries::require_representative(connection, user.id, message.id)?;
            }
            queries::delete_message(connection, message.id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
