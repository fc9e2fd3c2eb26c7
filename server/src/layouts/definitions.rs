use std::ops::RangeInclusive;

use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::schema::{landmarks, spaces};
use crate::spaces::LandmarkKind;

pub const MAX_HALL_LENGTH: u64 = 30;
pub const MAX_BLOCK_LENGTH: u64 = 10;
pub const MAX_LANDMARK_LABEL_LENGTH: u64 = 40;
pub const MAX_LANDMARK_COUNT: u64 = 1000;
pub const TABLE_NUMBER_RANGE: RangeInclusive<i32> = 0..=99_999;
pub const MAX_COORDINATE: f64 = 10_000_000.0;
pub const MIN_COORDINATE: f64 = -MAX_COORDINATE;
pub const MIN_SIZE: f64 = 0.0001;

/// A space as an organizer describes it.
#[derive(Clone, Debug, PartialEq, Serialize, Queryable, Selectable, Insertable)]
#[diesel(table_name = spaces, treat_none_as_default_value = false)]
pub struct SpaceDefinition {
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

impl SpaceDefinition {
    /// A space keeps its ID across layout changes for as long as this key stays the same.
    pub fn get_identity_key(&self) -> (&str, &str, i32, Option<&str>, Option<i32>) {
        (&self.hall, &self.block, self.number, self.side.as_deref(), self.day)
    }
}

#[derive(
    Clone,
    Debug,
    PartialEq,
    Serialize,
    Deserialize,
    Validate,
    ToSchema,
    Queryable,
    Selectable,
    Insertable,
    AsChangeset,
)]
#[diesel(table_name = landmarks)]
pub struct LandmarkDefinition {
    /// A hall that has spaces.
    pub hall: String,
    pub kind: LandmarkKind,
    #[validate(length(max = MAX_LANDMARK_LABEL_LENGTH))]
    pub label: String,
    #[validate(range(min = MIN_COORDINATE, max = MAX_COORDINATE))]
    pub x: f64,
    #[validate(range(min = MIN_COORDINATE, max = MAX_COORDINATE))]
    pub y: f64,
    #[validate(range(min = MIN_SIZE, max = MAX_COORDINATE))]
    pub w: f64,
    #[validate(range(min = MIN_SIZE, max = MAX_COORDINATE))]
    pub h: f64,
}
