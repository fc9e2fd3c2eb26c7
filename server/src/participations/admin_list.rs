//! Participations as organizers see them: unpublished and withdrawn ones included.

use chrono::{DateTime, Utc};
use diesel::dsl::{InnerJoin, IntoBoxed, exists};
use diesel::pg::Pg;
use diesel::prelude::*;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::ParticipationRow;
use super::queries::{count_products, list_application_participation_ids};
use crate::circles::{Circle, choose_event_genre};
use crate::error::ApiResult;
use crate::ids::{ApplicationId, CircleId, EventId, ParticipationId, SpaceId};
use crate::pagination::PageQuery;
use crate::schema::{applications, circles, participations, placements};
use crate::spaces::{format_space_codes, list_placed_spaces};
use crate::text_search::build_search_condition;

const SEARCHED_COLUMNS: [&str; 4] =
    ["circles.name", "circles.name_kana", "circles.rep_name", "circles.rep_name_kana"];

type ParticipationQuery = IntoBoxed<'static, InnerJoin<participations::table, circles::table>, Pg>;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct ParticipationFilters {
    /// Matches the circle's and representative's names and readings.
    query: Option<String>,
    day: Option<i32>,
    /// Whether the participation holds a space.
    placed: Option<bool>,
    published: Option<bool>,
    withdrawn: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminParticipation {
    id: ParticipationId,
    circle_id: CircleId,
    /// Null for an imported circle.
    application_id: Option<ApplicationId>,
    name: String,
    name_kana: String,
    rep_name: String,
    /// The application's genre, else the circle's.
    genre: String,
    day: i32,
    cut_url: Option<String>,
    published: bool,
    withdrawn_at: Option<DateTime<Utc>>,
    space_ids: Vec<SpaceId>,
    space_code: Option<String>,
    product_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdminParticipationPage {
    /// In the order in which they were imported or accepted.
    participations: Vec<AdminParticipation>,
    total_count: i64,
}

pub fn load_participation_page(
    connection: &mut PgConnection,
    event_id: EventId,
    filters: &ParticipationFilters,
    page: PageQuery,
) -> ApiResult<AdminParticipationPage> {
    let participation_ids: Vec<ParticipationId> = filter_participations(event_id, filters)
        .order(participations::id)
        .limit(page.get_limit())
        .offset(page.get_offset())
        .select(participations::id)
        .load(connection)?;
    Ok(AdminParticipationPage {
        participations: load_participations(connection, &participation_ids)?,
        total_count: filter_participations(event_id, filters).count().get_result(connection)?,
    })
}

pub fn list_application_participations(
    connection: &mut PgConnection,
    application_id: ApplicationId,
) -> ApiResult<Vec<AdminParticipation>> {
    let participation_ids = list_application_participation_ids(connection, application_id)?;
    load_participations(connection, &participation_ids)
}

fn filter_participations(event_id: EventId, filters: &ParticipationFilters) -> ParticipationQuery {
    let mut query = participations::table
        .inner_join(circles::table)
        .into_boxed()
        .filter(participations::event_id.eq(event_id));
    if let Some(text) = &filters.query {
        query = query.filter(build_search_condition(&SEARCHED_COLUMNS, text));
    }
    if let Some(day) = filters.day {
        query = query.filter(participations::day.eq(day));
    }
    if let Some(placed) = filters.placed {
        let has_space = exists(placements::table.filter(placements::participation_id.eq(participations::id)));
        query = query.filter(has_space.eq(placed));
    }
    if let Some(published) = filters.published {
        query = query.filter(participations::published.eq(published));
    }
    if let Some(withdrawn) = filters.withdrawn {
        query = query.filter(participations::withdrawn_at.is_not_null().eq(withdrawn));
    }
    query
}

fn load_participations(
    connection: &mut PgConnection,
    participation_ids: &[ParticipationId],
) -> ApiResult<Vec<AdminParticipation>> {
    let rows: Vec<(ParticipationRow, Circle, Option<String>)> = participations::table
        .inner_join(circles::table)
        .left_join(applications::table)
        .filter(participations::id.eq_any(participation_ids))
        .order(participations::id)
        .select((ParticipationRow::as_select(), Circle::as_select(), applications::genre.nullable()))
        .load(connection)?;
    let product_counts = count_products(connection, participation_ids)?;
    let spaces_by_participation_id = list_placed_spaces(connection, participation_ids)?;

    let participations = rows.into_iter().map(|(row, circle, application_genre)| {
        let spaces = spaces_by_participation_id.get(&row.id);
        AdminParticipation {
            id: row.id,
            circle_id: circle.id,
            application_id: row.application_id,
            name: circle.name,
            name_kana: circle.name_kana,
            rep_name: circle.rep_name,
            genre: choose_event_genre(application_genre, circle.genre),
            day: row.day,
            cut_url: row.cut_url,
            published: row.published,
            withdrawn_at: row.withdrawn_at,
            space_ids: spaces.into_iter().flatten().map(|space| space.id).collect_vec(),
            space_code: spaces.map(|spaces| format_space_codes(spaces)),
            product_count: product_counts.get(&row.id).copied().unwrap_or(0),
        }
    });
    Ok(participations.collect())
}
