use chrono::{DateTime, Utc};
use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::ids::{CircleId, UserId};
use crate::schema::reports;
use crate::validation::deserialize_trimmed;
use crate::{define_id, impl_jsonb_column};

define_id!(ReportId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ReportTargetType {
    Message,
    Reply,
    Artwork,
    Circle,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ReportReason {
    Spam,
    Harassment,
    Inappropriate,
    Copyright,
    Other,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ReportStatus {
    Open,
    Dismissed,
    TakenDown,
}

#[derive(Deserialize, Validate, ToSchema, Insertable)]
#[diesel(table_name = reports)]
#[serde(rename_all = "camelCase")]
pub struct ReportInput {
    pub target_type: ReportTargetType,
    /// The ID of the message, artwork or circle. For a reply, the ID of its message.
    pub target_id: i32,
    pub reason: ReportReason,
    /// At most 500 characters.
    #[serde(default, deserialize_with = "deserialize_trimmed")]
    #[validate(length(max = 500))]
    pub details: String,
}

/// The reported content, as it was at the time of the report. Its media can have been deleted since.
#[derive(Debug, Default, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = diesel::sql_types::Jsonb)]
#[serde(rename_all = "camelCase")]
pub struct ReportedContent {
    /// The artwork's title or the circle's name.
    pub title: Option<String>,
    /// The message or reply, the artwork's description, or the circle's profile text, links and product titles.
    pub text: String,
    pub image_urls: Vec<String>,
    pub video_url: Option<String>,
}

impl_jsonb_column!(ReportedContent);

#[derive(Insertable)]
#[diesel(table_name = reports)]
pub struct ReportTarget {
    pub circle_id: CircleId,
    /// `None` for the content of an imported circle.
    pub author_user_id: Option<UserId>,
    pub content: ReportedContent,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = reports)]
#[serde(rename_all = "camelCase")]
pub struct ReportRow {
    pub id: ReportId,
    pub reporter_user_id: Option<UserId>,
    pub target_type: ReportTargetType,
    pub target_id: i32,
    /// The circle on whose page the content is.
    pub circle_id: CircleId,
    pub author_user_id: Option<UserId>,
    /// Null once its author or its circle is erased.
    pub content: Option<ReportedContent>,
    pub reason: ReportReason,
    pub details: String,
    pub status: ReportStatus,
    pub created_at: DateTime<Utc>,
    pub resolved_at: Option<DateTime<Utc>>,
    pub resolved_by: Option<UserId>,
}

impl ReportRow {
    /// The replies to one message share a `target_id`, so only this text distinguishes them.
    pub fn get_reply_text(&self) -> Option<&str> {
        let content = self.content.as_ref()?;
        (self.target_type == ReportTargetType::Reply).then_some(&content.text)
    }

    pub fn list_media_urls(&self) -> Vec<String> {
        self.content
            .iter()
            .flat_map(|content| content.image_urls.iter().chain(&content.video_url))
            .cloned()
            .collect()
    }
}

/// A name is null once its user or circle is erased.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    #[serde(flatten)]
    pub row: ReportRow,
    pub circle_name: Option<String>,
    pub reporter_name: Option<String>,
    /// Also null for the content of an imported circle.
    pub author_name: Option<String>,
    pub resolved_by_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportPage {
    pub reports: Vec<Report>,
    pub total_count: i64,
}
