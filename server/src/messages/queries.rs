use chrono::{DateTime, Utc};
use diesel::dsl::now;
use diesel::prelude::*;
use uuid::Uuid;

use super::errors;
use super::model::{Message, MessageId, MessageRow};
use crate::error::{ApiError, ApiResult};
use crate::ids::{CircleId, UserId};
use crate::live::{self, LiveUpdate};
use crate::schema::{circles, messages, users};
use crate::users::queries::lock_user;

pub fn find_message(connection: &mut PgConnection, message_id: MessageId) -> ApiResult<MessageRow> {
    Ok(messages::table.find(message_id).select(MessageRow::as_select()).first(connection)?)
}

/// Reads a message and locks it until the transaction ends.
pub fn lock_message(connection: &mut PgConnection, message_id: MessageId) -> ApiResult<MessageRow> {
    Ok(messages::table
        .find(message_id)
        .select(MessageRow::as_select())
        .for_no_key_update()
        .first(connection)?)
}

/// A message to another user's circle is `NotFound`.
pub(super) fn require_representative(
    connection: &mut PgConnection,
    user_id: UserId,
    message_id: MessageId,
) -> ApiResult<()> {
    let circle_id = find_message(connection, message_id)?.circle_id;
    if find_representative_id(connection, circle_id)? != Some(user_id) {
        return Err(ApiError::NotFound);
    }
    Ok(())
}

/// Returns the existing message if one has the same `idempotency_key` and `body`.
pub(super) fn insert_message(
    connection: &mut PgConnection,
    circle_id: CircleId,
    author_user_id: UserId,
    body: &str,
    idempotency_key: Option<Uuid>,
) -> ApiResult<Message> {
    if let Some(key) = idempotency_key {
        // The lock on the author's row serializes the lookup and the insert.
        lock_user(connection, author_user_id)?;
        let existing_row = messages::table
            .filter(messages::author_user_id.eq(author_user_id))
            .filter(messages::circle_id.eq(circle_id))
            .filter(messages::idempotency_key.eq(key))
            .filter(messages::body.eq(body))
            .select(MessageRow::as_select())
            .first(connection)
            .optional()?;
        if let Some(row) = existing_row {
            return attach_author_name(connection, row);
        }
    }
    let row = diesel::insert_into(messages::table)
        .values((
            messages::circle_id.eq(circle_id),
            messages::author_user_id.eq(author_user_id),
            messages::body.eq(body),
            messages::idempotency_key.eq(idempotency_key),
        ))
        .returning(MessageRow::as_returning())
        .get_result(connection)?;
    notify_participants(connection, &row)?;
    attach_author_name(connection, row)
}

/// Returns the message unchanged if its reply already equals `body`, as it does for a retry.
pub(super) fn insert_reply(
    connection: &mut PgConnection,
    message_id: MessageId,
    body: &str,
) -> ApiResult<Message> {
    let stored_row = lock_message(connection, message_id)?;
    match stored_row.reply_body.as_deref() {
        Some(reply_body) if reply_body == body => return attach_author_name(connection, stored_row),
        Some(_) => return Err(errors::already_replied()),
        None => {}
    }
    let row = diesel::update(messages::table.find(message_id))
        .set((messages::reply_body.eq(body), messages::replied_at.eq(now), messages::is_read.eq(true)))
        .returning(MessageRow::as_returning())
        .get_result(connection)?;
    notify_participants(connection, &row)?;
    attach_author_name(connection, row)
}

pub fn delete_message(connection: &mut PgConnection, message_id: MessageId) -> ApiResult<()> {
    let row = diesel::delete(messages::table.find(message_id))
        .returning(MessageRow::as_returning())
        .get_result(connection)?;
    notify_participants(connection, &row)
}

pub fn delete_reply(connection: &mut PgConnection, message_id: MessageId) -> ApiResult<()> {
    let row = diesel::update(messages::table.find(message_id))
        .set((messages::reply_body.eq(None::<String>), messages::replied_at.eq(None::<DateTime<Utc>>)))
        .returning(MessageRow::as_returning())
        .get_result(connection)?;
    notify_participants(connection, &row)
}

/// Marks the messages up to `last_message_id` as read. Returns the number of changed rows.
pub(super) fn mark_messages_read(
    connection: &mut PgConnection,
    circle_id: CircleId,
    last_message_id: MessageId,
) -> ApiResult<usize> {
    Ok(diesel::update(messages::table)
        .filter(messages::circle_id.eq(circle_id))
        .filter(messages::id.le(last_message_id))
        .filter(messages::is_read.eq(false))
        .set(messages::is_read.eq(true))
        .execute(connection)?)
}

fn find_representative_id(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<Option<UserId>> {
    Ok(circles::table.find(circle_id).select(circles::owner_user_id).first(connection)?)
}

fn attach_author_name(connection: &mut PgConnection, row: MessageRow) -> ApiResult<Message> {
    let author_name: String =
        users::table.find(row.author_user_id).select(users::display_name).first(connection)?;
    Ok(Message::new(row, author_name))
}

fn notify_participants(connection: &mut PgConnection, message: &MessageRow) -> ApiResult<()> {
    if let Some(user_id) = find_representative_id(connection, message.circle_id)? {
        live::send_update(connection, &LiveUpdate::Messages { user_id })?;
    }
    live::send_update(connection, &LiveUpdate::Messages { user_id: message.author_user_id })
}
