//! An event's participations with their circles and spaces, as imports and placement read them.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::ids::{ApplicationId, CircleId, EventId, ParticipationId, SpaceId};
use crate::schema::{circles, participations};
use crate::spaces::{Space, format_space_codes, list_placed_spaces};

#[derive(Clone, Debug, PartialEq, Queryable, Selectable, Insertable)]
#[diesel(table_name = participations, treat_none_as_default_value = false)]
pub struct StoredParticipation {
    pub id: ParticipationId,
    pub event_id: EventId,
    pub circle_id: CircleId,
    pub application_id: Option<ApplicationId>,
    pub external_id: Option<String>,
    pub day: i32,
    pub published: bool,
    pub withdrawn_at: Option<DateTime<Utc>>,
}

/// The fields of a circle that the catalog lists.
#[derive(Clone, Debug, Default, PartialEq, Queryable, Selectable, Insertable)]
#[diesel(table_name = circles, treat_none_as_default_value = false)]
pub struct CircleListing {
    pub name: String,
    pub name_kana: String,
    pub rep_name: String,
    pub rep_name_kana: String,
    pub genre: String,
}

pub struct ParticipationRecord {
    pub participation: StoredParticipation,
    pub circle: CircleListing,
    /// In space order.
    pub spaces: Vec<Space>,
}

impl ParticipationRecord {
    pub fn is_active(&self) -> bool {
        self.participation.withdrawn_at.is_none()
    }

    pub fn collect_space_ids(&self) -> SpaceIdSet {
        self.spaces.iter().map(|space| space.id).collect()
    }

    pub fn format_space_code(&self) -> Option<String> {
        (!self.spaces.is_empty()).then(|| format_space_codes(&self.spaces))
    }
}

pub type SpaceIdSet = BTreeSet<SpaceId>;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParticipationSummary {
    pub participation_id: ParticipationId,
    pub circle_name: String,
    pub day: i32,
    pub space_code: Option<String>,
}

impl From<&ParticipationRecord> for ParticipationSummary {
    fn from(record: &ParticipationRecord) -> Self {
        Self {
            participation_id: record.participation.id,
            circle_name: record.circle.name.clone(),
            day: record.participation.day,
            space_code: record.format_space_code(),
        }
    }
}

/// Loads the participations of `day`, or of every day, in ID order. Withdrawn ones are included.
pub fn load_participation_records(
    connection: &mut PgConnection,
    event_id: EventId,
    day: Option<i32>,
) -> ApiResult<Vec<ParticipationRecord>> {
    let mut query = participations::table
        .inner_join(circles::table)
        .filter(participations::event_id.eq(event_id))
        .order(participations::id)
        .select((StoredParticipation::as_select(), CircleListing::as_select()))
        .into_boxed();
    if let Some(day) = day {
        query = query.filter(participations::day.eq(day));
    }
    let rows: Vec<(StoredParticipation, CircleListing)> = query.load(connection)?;
    let participation_ids = rows.iter().map(|(participation, _)| participation.id).collect_vec();
    let mut held_spaces = list_placed_spaces(connection, &participation_ids)?;
    let build_record = |(participation, circle): (StoredParticipation, CircleListing)| {
        let spaces = held_spaces.remove(&participation.id).unwrap_or_default();
        ParticipationRecord { participation, circle, spaces }
    };
    Ok(rows.into_iter().map(build_record).collect())
}
