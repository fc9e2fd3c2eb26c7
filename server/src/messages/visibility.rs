//! Selects the messages that a viewer may see.

use diesel::dsl::{InnerJoin, IntoBoxed};
use diesel::pg::Pg;
use diesel::prelude::*;

use super::model::{Message, MessagePage, MessagePageQuery, MessageRow};
use crate::blocks::queries::list_blocks_between;
use crate::circles::Circle;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::schema::{blocks, messages, users};

type MessageQuery = IntoBoxed<'static, InnerJoin<messages::table, users::table>, Pg>;

pub fn list_visible_messages(
    connection: &mut PgConnection,
    circle: &Circle,
    viewer_user_id: Option<UserId>,
    page: &MessagePageQuery,
) -> ApiResult<MessagePage> {
    let page_size = page.get_page_size();
    let mut query = filter_visible_messages(circle, viewer_user_id);
    if let Some(cursor) = page.cursor {
        query = query.filter(messages::id.lt(cursor));
    }
    // One additional row shows whether a next page exists.
    let rows: Vec<(MessageRow, String)> = query
        .order(messages::id.desc())
        .limit(page_size as i64 + 1)
        .select((MessageRow::as_select(), users::display_name))
        .load(connection)?;
    let next_cursor = (rows.len() > page_size).then(|| rows[page_size - 1].0.id);

    let are_replies_hidden = has_block_with_representative(connection, circle, viewer_user_id)?;
    let messages = rows.into_iter().take(page_size).map(|(row, author_name)| {
        let is_unread = circle.is_owned_by(viewer_user_id) && !row.is_read;
        let message = Message::new(row, author_name);
        Message { is_unread, reply: message.reply.filter(|_| !are_replies_hidden), ..message }
    });
    Ok(MessagePage { messages: messages.collect(), next_cursor })
}

pub fn count_unread_messages(connection: &mut PgConnection, circle: &Circle) -> ApiResult<i64> {
    let query = filter_visible_messages(circle, circle.owner_user_id).filter(messages::is_read.eq(false));
    Ok(query.count().get_result(connection)?)
}

pub fn has_block_with_representative(
    connection: &mut PgConnection,
    circle: &Circle,
    user_id: Option<UserId>,
) -> ApiResult<bool> {
    match (circle.owner_user_id, user_id) {
        (Some(owner_user_id), Some(user_id)) => {
            Ok(!list_blocks_between(connection, user_id, &[owner_user_id])?.is_empty())
        }
        _ => Ok(false),
    }
}

/// A block between the author and the viewer hides a message from that viewer. A block between the author and
/// the representative hides it from everyone, because the representative can no longer see it to delete it.
fn filter_visible_messages(circle: &Circle, viewer_user_id: Option<UserId>) -> MessageQuery {
    let user_ids: Vec<UserId> = [circle.owner_user_id, viewer_user_id].into_iter().flatten().collect();
    let blocked_user_ids = blocks::table
        .filter(blocks::blocker_user_id.eq_any(user_ids.clone()))
        .select(blocks::blocked_user_id);
    let blocker_user_ids =
        blocks::table.filter(blocks::blocked_user_id.eq_any(user_ids)).select(blocks::blocker_user_id);
    messages::table
        .inner_join(users::table)
        .into_boxed()
        .filter(messages::circle_id.eq(circle.id))
        .filter(users::deletion_requested_at.is_null())
        .filter(messages::author_user_id.ne_all(blocked_user_ids))
        .filter(messages::author_user_id.ne_all(blocker_user_ids))
}
