use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::definitions::{LandmarkDefinition, MAX_LANDMARK_COUNT};
use super::{SpaceChanges, SpaceOverlap};
use crate::imports::PlanDigest;
use crate::spaces::{Landmark, Space};

#[derive(Serialize, ToSchema)]
pub struct Layout {
    /// In space order.
    pub spaces: Vec<Space>,
    pub landmarks: Vec<Landmark>,
    /// The first 200. An overlap is a warning and does not prevent a change.
    pub overlaps: Vec<SpaceOverlap>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LayoutReport {
    /// The event's whole layout after the change.
    pub layout: Layout,
    pub changes: SpaceChanges,
    pub plan_digest: PlanDigest,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LandmarkReport {
    /// The event's whole layout after the change.
    #[serde(flatten)]
    pub layout: Layout,
    pub plan_digest: PlanDigest,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct LandmarksRequest {
    #[validate(length(max = MAX_LANDMARK_COUNT), nested)]
    pub landmarks: Vec<LandmarkDefinition>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DisplacementQuery {
    /// Apply the change although placed circles lose a space. Otherwise that is 409 `displacement_not_allowed`,
    /// except in a dry run, which lists them.
    #[serde(default)]
    pub allow_displacement: bool,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LayoutImportQuery {
    /// Also remove the halls that the file does not name.
    #[serde(default)]
    pub remove_other_halls: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HallQuery {
    /// The hall's name.
    pub hall: String,
}
