use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::field_changes::FieldChanges;
use crate::ids::{ArtworkId, CircleId};
use crate::schema::artworks;
use crate::validation::deserialize_trimmed;

#[derive(Queryable, Selectable)]
#[diesel(table_name = artworks)]
pub struct ArtworkRow {
    pub id: ArtworkId,
    pub circle_id: CircleId,
    pub title: String,
    pub description: String,
    pub video_url: Option<String>,
    pub adult: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Artwork {
    pub id: ArtworkId,
    pub circle_id: CircleId,
    pub title: String,
    pub description: String,
    pub image_urls: Vec<String>,
    pub video_url: Option<String>,
    pub adult: bool,
    pub created_at: DateTime<Utc>,
}

impl Artwork {
    pub(super) fn new(row: ArtworkRow, image_urls: Vec<String>) -> Self {
        let ArtworkRow { id, circle_id, title, description, video_url, adult, created_at } = row;
        Self { id, circle_id, title, description, image_urls, video_url, adult, created_at }
    }
}

#[derive(Serialize, ToSchema)]
pub struct ArtworkList {
    /// Newest first.
    pub artworks: Vec<Artwork>,
}

#[derive(Deserialize, Validate, ToSchema, Insertable, AsChangeset)]
#[diesel(table_name = artworks, treat_none_as_null = true)]
#[serde(rename_all = "camelCase")]
pub struct ArtworkInput {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 100))]
    pub title: String,
    #[serde(default)]
    #[validate(length(max = 1000))]
    pub description: String,
    #[diesel(skip_insertion, skip_update)]
    #[validate(length(min = 1, max = 10))]
    pub image_urls: Vec<String>,
    pub video_url: Option<String>,
    #[serde(default)]
    pub adult: bool,
}

pub type ArtworkChanges = FieldChanges<ArtworkInput>;
