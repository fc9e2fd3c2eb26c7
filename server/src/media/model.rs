use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use super::storage::get_thumbnail_url;
use crate::schema::media;

#[derive(Clone, Copy, Debug, PartialEq, Eq, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
pub enum MediaKind {
    Image,
    Video,
}

#[derive(Clone, Insertable)]
#[diesel(table_name = media)]
pub struct NewMedia {
    pub url: String,
    pub kind: MediaKind,
    pub uploaded_byte_count: i32,
    pub byte_count: i32,
    pub thumbnail_byte_count: i32,
    pub width: Option<i32>,
    pub height: Option<i32>,
}

/// A stored upload. A video has no thumbnail, width or height.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadedMedia {
    /// Relative to the server, such as `/media/Zk3vQ1x9LmPa7TbE.jpg`.
    pub url: String,
    pub thumbnail_url: Option<String>,
    pub width: Option<i32>,
    pub height: Option<i32>,
}

impl From<NewMedia> for UploadedMedia {
    fn from(media: NewMedia) -> Self {
        let thumbnail_url = (media.kind == MediaKind::Image).then(|| get_thumbnail_url(&media.url));
        Self { url: media.url, thumbnail_url, width: media.width, height: media.height }
    }
}
