//! An event's participations with their circles and spaces, as imports and placement read them.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use crate::applications::SpaceType;
use crate::circles::choose_event_genre;
use crate::error::ApiResult;
use crate::ids::{ApplicationId, CircleId, EventId, ParticipationId, SpaceId, UserId};
use crate::schema::{applications, circles, participations};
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
#[derive(Clone, Debug, PartialEq, Queryable, Selectable, Insertable)]
#[diesel(table_name = circles, treat_none_as_default_value = false)]
pub struct CircleListing {
    pub name: String,
    pub name_kana: String,
    pub rep_name: String,
    pub rep_name_kana: String,
    pub genre: String,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = applications)]
pub struct ApplicationChoices {
    pub space_type: SpaceType,
    pub genre: String,
}

pub struct ParticipationRecord {
    pub participation: StoredParticipation,
    pub circle: CircleListing,
    /// `None` for an imported circle, as is `owner_user_id`.
    pub application: Option<ApplicationChoices>,
    pub owner_user_id: Option<UserId>,
    pub mailed_space_code: Option<String>,
    /// In space order.
    pub spaces: Vec<Space>,
}

impl ParticipationRecord {
    pub fn is_active(&self) -> bool {
        self.participation.withdrawn_at.is_none()
    }

    pub fn get_genre(&self) -> &str {
        let application_genre = self.application.as_ref().map(|application| application.genre.as_str());
        choose_event_genre(application_genre, &self.circle.genre)
    }

    pub fn needs_double_space(&self) -> bool {
        self.application.as_ref().is_some_and(|application| application.space_type == SpaceType::Double)
    }

    pub fn is_mail_pending(&self) -> bool {
        self.owner_user_id.is_some()
            && !self.spaces.is_empty()
            && self.format_space_code() != self.mailed_space_code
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

pub enum RecordScope<'a> {
    IncludingWithdrawn,
    Active,
    ActiveOnDay(i32),
    ActiveWithIds(&'a [ParticipationId]),
}

/// Loads the event's participations within `scope`, in ID order.
pub fn load_participation_records(
    connection: &mut PgConnection,
    event_id: EventId,
    scope: RecordScope,
) -> ApiResult<Vec<ParticipationRecord>> {
    let query = participations::table
        .inner_join(circles::table)
        .left_join(applications::table)
        .filter(participations::event_id.eq(event_id))
        .order(participations::id)
        .select((
            StoredParticipation::as_select(),
            CircleListing::as_select(),
            Option::<ApplicationChoices>::as_select(),
            circles::owner_user_id,
            participations::mailed_space_code,
        ))
        .into_boxed();
    let is_active = participations::withdrawn_at.is_null();
    let query = match scope {
        RecordScope::IncludingWithdrawn => query,
        RecordScope::Active => query.filter(is_active),
        RecordScope::ActiveOnDay(day) => query.filter(is_active).filter(participations::day.eq(day)),
        RecordScope::ActiveWithIds(ids) => query.filter(is_active).filter(participations::id.eq_any(ids)),
    };
    let rows: Vec<(StoredParticipation, _, _, _, _)> = query.load(connection)?;

    let participation_ids = rows.iter().map(|(participation, ..)| participation.id).collect_vec();
    let mut held_spaces = list_placed_spaces(connection, &participation_ids)?;
    let records =
        rows.into_iter().map(|(participation, circle, application, owner_user_id, mailed_space_code)| {
            let spaces = held_spaces.remove(&participation.id).unwrap_or_default();
            ParticipationRecord {
                participation,
                circle,
                application,
                owner_user_id,
                mailed_space_code,
                spaces,
            }
        });
    Ok(records.collect())
}
