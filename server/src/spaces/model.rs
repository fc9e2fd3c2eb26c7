use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::format_space_code;
use crate::ids::{LandmarkId, SpaceId};
use crate::schema::{landmarks, spaces};

#[derive(Clone, Debug, Queryable, Selectable)]
#[diesel(table_name = spaces)]
pub struct SpaceRow {
    pub id: SpaceId,
    pub day: Option<i32>,
    pub hall: String,
    pub block: String,
    pub number: i32,
    pub side: Option<String>,
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
    pub rotation: f64,
}

/// A table or one side of it. `x` and `y` are its top left corner in the hall's map units.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
pub struct Space {
    pub id: SpaceId,
    /// Null if the space exists on every day.
    pub day: Option<i32>,
    pub hall: String,
    pub block: String,
    pub number: i32,
    pub side: Option<String>,
    /// Such as `East A-01a`.
    pub code: String,
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
    /// Degrees clockwise about the center.
    pub rotation: f64,
}

impl Space {
    pub fn exists_on(&self, day: i32) -> bool {
        self.day.is_none_or(|own_day| own_day == day)
    }
}

impl From<SpaceRow> for Space {
    fn from(row: SpaceRow) -> Self {
        let SpaceRow { id, day, hall, block, number, side, x, y, w, h, rotation } = row;
        let code = format_space_code(&hall, &block, number, side.as_deref());
        Self { id, day, hall, block, number, side, code, x, y, w, h, rotation }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum LandmarkKind {
    Entrance,
    Restroom,
    Desk,
    Obstacle,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = landmarks)]
pub struct Landmark {
    pub id: LandmarkId,
    pub hall: String,
    pub kind: LandmarkKind,
    pub label: String,
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
}
