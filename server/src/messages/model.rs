use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::define_id;
use crate::ids::{CircleId, UserId};
use crate::schema::messages;
use crate::validation::deserialize_trimmed;

const DEFAULT_PAGE_SIZE: u32 = 20;
const MAX_PAGE_SIZE: u32 = 100;

define_id!(MessageId);

#[derive(Queryable, Selectable)]
#[diesel(table_name = messages)]
pub struct MessageRow {
    pub id: MessageId,
    pub circle_id: CircleId,
    pub author_user_id: UserId,
    pub body: String,
    pub created_at: DateTime<Utc>,
    pub is_read: bool,
    pub reply_body: Option<String>,
    pub replied_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: MessageId,
    pub circle_id: CircleId,
    pub author_user_id: UserId,
    pub author_name: String,
    pub body: String,
    pub created_at: DateTime<Utc>,
    /// Always false for anyone but the circle's representative.
    pub is_unread: bool,
    pub reply: Option<MessageReply>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageReply {
    body: String,
    created_at: DateTime<Utc>,
}

impl Message {
    pub fn new(row: MessageRow, author_name: String) -> Self {
        Self {
            id: row.id,
            circle_id: row.circle_id,
            author_user_id: row.author_user_id,
            author_name,
            body: row.body,
            created_at: row.created_at,
            is_unread: false,
            reply: row
                .reply_body
                .zip(row.replied_at)
                .map(|(body, created_at)| MessageReply { body, created_at }),
        }
    }
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePage {
    /// Newest first.
    pub messages: Vec<Message>,
    /// The `cursor` of the next page. Null on the last page.
    pub next_cursor: Option<MessageId>,
}

#[derive(Deserialize, IntoParams)]
pub struct MessagePageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<MessageId>,
    /// 20 by default, at most 100.
    limit: Option<u32>,
}

impl MessagePageQuery {
    pub fn get_page_size(&self) -> usize {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE).clamp(1, MAX_PAGE_SIZE) as usize
    }
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct MessageInput {
    /// 1 to 300 characters.
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 300))]
    pub body: String,
}
