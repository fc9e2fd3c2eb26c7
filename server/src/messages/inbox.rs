//! The representative's operations.

use actix_web::{HttpResponse, delete, get, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::model::{Message, MessageId, MessageInput, MessagePage, MessagePageQuery};
use super::queries;
use super::visibility::{count_unread_messages, list_visible_messages};
use crate::auth::CurrentUser;
use crate::circles::queries::find_own_circle;
use crate::error::{ApiError, ApiResult};
use crate::live::{self, LiveUpdate};
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxPage {
    #[serde(flatten)]
    page: MessagePage,
    /// Counts all pages.
    unread_count: i64,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkReadRequest {
    /// The newest message that was shown. One that arrived since stays unread.
    last_message_id: MessageId,
}

/// List the messages to the user's circle, newest first, with the unread count. Empty without a circle.
#[utoipa::path(
    tag = "messages",
    params(MessagePageQuery),
    responses((status = OK, body = InboxPage)),
    security(("bearer" = []))
)]
#[get("/me/messages")]
pub async fn list_inbox_messages(
    state: web::Data<AppState>,
    user: CurrentUser,
    page: web::Query<MessagePageQuery>,
) -> ApiResult<web::Json<InboxPage>> {
    let inbox = state
        .database
        .read_snapshot(move |connection| {
            let Some(circle) = find_own_circle(connection, user.id)? else {
                return Ok(InboxPage::default());
            };
            Ok(InboxPage {
                page: list_visible_messages(connection, &circle, Some(user.id), &page)?,
                unread_count: count_unread_messages(connection, &circle)?,
            })
        })
        .await?;
    Ok(web::Json(inbox))
}

/// Mark the messages to the user's circle as read, up to and including `lastMessageId`.
#[utoipa::path(
    tag = "messages",
    request_body = MarkReadRequest,
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[post("/me/messages/read")]
pub async fn mark_messages_read(
    state: web::Data<AppState>,
    user: CurrentUser,
    body: ValidJson<MarkReadRequest>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            let circle = find_own_circle(connection, user.id)?.ok_or(ApiError::NotFound)?;
            if queries::mark_messages_read(connection, circle.id, body.last_message_id)? > 0 {
                live::send_update(connection, &LiveUpdate::Messages { user_id: user.id })?;
            }
            Ok(())
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Reply to a message, as the circle's representative. This also marks it as read.
///
/// Repeating the request changes nothing. A reply with another text is 409 `already_replied`.
#[utoipa::path(
    tag = "messages",
    params(("messageId" = MessageId, Path)),
    request_body = MessageInput,
    responses((status = CREATED, body = Message)),
    security(("bearer" = []))
)]
#[post("/messages/{messageId}/reply")]
pub async fn create_reply(
    state: web::Data<AppState>,
    user: CurrentUser,
    message_id: web::Path<MessageId>,
    input: ValidJson<MessageInput>,
) -> ApiResult<HttpResponse> {
    let message = state
        .database
        .write(move |connection| {
            queries::require_representative(connection, user.id, *message_id)?;
            queries::insert_reply(connection, *message_id, &input.body)
        })
        .await?;
    Ok(HttpResponse::Created().json(message))
}

/// Delete the reply to a message, as the circle's representative, who can then reply again.
#[utoipa::path(
    tag = "messages",
    params(("messageId" = MessageId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[delete("/messages/{messageId}/reply")]
pub async fn delete_reply(
    state: web::Data<AppState>,
    user: CurrentUser,
    message_id: web::Path<MessageId>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            queries::require_representative(connection, user.id, *message_id)?;
            queries::delete_reply(connection, *message_id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
