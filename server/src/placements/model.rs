use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::ParticipationRecord;
use crate::applications::SpaceType;
use crate::error::ApiResult;
use crate::ids::{ApplicationId, CircleId, ParticipationId, SpaceId};
use crate::imports::PlanDigest;

/// One circle on one day, with its spaces.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Placement {
    pub participation_id: ParticipationId,
    pub circle_id: CircleId,
    /// Null for an imported circle.
    pub application_id: Option<ApplicationId>,
    pub circle_name: String,
    pub circle_name_kana: String,
    pub genre: String,
    pub day: i32,
    /// The space type applied for. Null for an imported circle.
    pub space_type: Option<SpaceType>,
    /// In space order. Empty while the circle is unplaced.
    pub space_ids: Vec<SpaceId>,
    pub space_code: Option<String>,
    /// Whether it is in the catalog. If so, attendees see a change of its spaces at once.
    pub published: bool,
    /// Whether the next publication mails the circle about this space.
    pub is_mail_pending: bool,
}

impl From<&ParticipationRecord> for Placement {
    fn from(record: &ParticipationRecord) -> Self {
        Self {
            participation_id: record.participation.id,
            circle_id: record.participation.circle_id,
            application_id: record.participation.application_id,
            circle_name: record.circle.name.clone(),
            circle_name_kana: record.circle.name_kana.clone(),
            genre: record.get_genre().to_owned(),
            day: record.participation.day,
            space_type: record.application.as_ref().map(|application| application.space_type),
            space_ids: record.spaces.iter().map(|space| space.id).collect(),
            space_code: record.format_space_code(),
            published: record.participation.published,
            is_mail_pending: record.is_mail_pending(),
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct PlacementList {
    pub placements: Vec<Placement>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PlacementQuery {
    /// Starts at 1.
    pub day: i32,
}

/// Takes either `spaceIds` or `spaceCode`. An empty value clears the placement.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignSpacesRequest {
    pub space_ids: Option<Vec<SpaceId>>,
    /// As in a file, with the hall if several have the block: `East A-12ab`.
    #[validate(length(max = 200))]
    pub space_code: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct AutomaticPlacementRequest {
    /// By default, every day.
    pub day: Option<i32>,
    /// The halls to fill. By default, all of them.
    #[validate(length(max = 200))]
    pub halls: Option<Vec<String>>,
    /// The genres to place. By default, all of them.
    #[validate(length(max = 200))]
    pub genres: Option<Vec<String>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlacementReport {
    /// The placements that change, with their new spaces.
    pub changed_placements: Vec<Placement>,
    /// The circles left without a space: in the whole event after a file, or among those requested after an
    /// automatic placement.
    pub unplaced_count: usize,
    pub plan_digest: PlanDigest,
}

impl PlacementReport {
    pub fn new(changed_placements: Vec<Placement>, unplaced_count: usize) -> ApiResult<Self> {
        let assignments =
            changed_placements.iter().map(|placement| (placement.participation_id, &placement.space_ids));
        let plan_digest = PlanDigest::new((assignments.collect_vec(), unplaced_count))?;
        Ok(Self { changed_placements, unplaced_count, plan_digest })
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublishPlacementsRequest {
    /// Also list the accepted circles that have no space yet.
    #[serde(default)]
    pub include_unplaced: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicationReport {
    /// Participations that enter the catalog.
    pub published_count: usize,
    /// Circles that are mailed their space.
    pub mailed_circle_count: usize,
    /// Participations that have no space.
    pub unplaced_count: usize,
    pub plan_digest: PlanDigest,
}
