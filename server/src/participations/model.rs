use chrono::{DateTime, NaiveDate, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::ids::{ApplicationId, CircleId, EventId, ParticipationId};
use crate::schema::participations;
use crate::spaces::Space;

#[derive(Clone, Debug, Queryable, Selectable)]
#[diesel(table_name = participations)]
pub struct ParticipationRow {
    pub id: ParticipationId,
    pub event_id: EventId,
    pub circle_id: CircleId,
    pub application_id: Option<ApplicationId>,
    pub day: i32,
    pub cut_url: Option<String>,
    pub published: bool,
    pub withdrawn_at: Option<DateTime<Utc>>,
}

/// A participation that is in a public catalog.
#[derive(Queryable)]
pub struct PublicParticipation {
    pub id: ParticipationId,
    pub circle_id: CircleId,
    pub application_genre: Option<String>,
}

/// A participation, as its circle's owner sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnParticipation {
    pub id: ParticipationId,
    pub application_id: Option<ApplicationId>,
    pub event_id: EventId,
    pub event_name: String,
    pub day: i32,
    /// The date of `day`.
    pub date: NaiveDate,
    pub published: bool,
    pub product_count: i64,
    /// Empty until the organizer publishes the placement.
    pub spaces: Vec<Space>,
    /// `spaces` as one code, such as `East B-09ab`.
    pub space_code: Option<String>,
}
