use std::collections::HashMap;

use chrono::NaiveDate;
use diesel::dsl::count_star;
use diesel::prelude::*;
use itertools::Itertools;

use super::{OwnParticipation, ParticipationRow, PublicParticipation};
use crate::catalog::is_listed;
use crate::catalog::versions::record_participation_changes;
use crate::error::ApiResult;
use crate::events::{compute_day_date, is_public};
use crate::ids::{ApplicationId, CircleId, EventId, ParticipationId};
use crate::schema::{applications, circles, events, participations, products, users};
use crate::spaces::{format_space_codes, list_placed_spaces};

pub fn find_participation(
    connection: &mut PgConnection,
    participation_id: ParticipationId,
) -> ApiResult<ParticipationRow> {
    Ok(participations::table
        .find(participation_id)
        .select(ParticipationRow::as_select())
        .first(connection)?)
}

/// Lists the participations of `circle_ids` that are in the catalog of `event_id`, or in any catalog.
pub fn list_public_participations(
    connection: &mut PgConnection,
    circle_ids: &[CircleId],
    event_id: Option<EventId>,
) -> ApiResult<Vec<PublicParticipation>> {
    let mut query = participations::table
        .inner_join(events::table)
        .inner_join(circles::table.left_join(users::table))
        .left_join(applications::table)
        .filter(participations::circle_id.eq_any(circle_ids))
        .filter(is_listed())
        .filter(is_public())
        .filter(users::deletion_requested_at.is_null())
        .select((participations::id, participations::circle_id, applications::genre.nullable()))
        .into_boxed();
    if let Some(event_id) = event_id {
        query = query.filter(participations::event_id.eq(event_id));
    }
    Ok(query.load(connection)?)
}

/// Lists a circle's participations that are not withdrawn: the latest event first, then by day.
pub fn list_own_participations(
    connection: &mut PgConnection,
    circle_id: CircleId,
) -> ApiResult<Vec<OwnParticipation>> {
    let rows: Vec<(ParticipationRow, String, NaiveDate)> = participations::table
        .inner_join(events::table)
        .filter(participations::circle_id.eq(circle_id))
        .filter(participations::withdrawn_at.is_null())
        .filter(is_public())
        .order((events::start_date.desc(), events::id, participations::day))
        .select((ParticipationRow::as_select(), events::name, events::start_date))
        .load(connection)?;
    let product_counts = count_products(connection, &rows.iter().map(|(row, ..)| row.id).collect_vec())?;
    let published_ids = rows.iter().filter(|(row, ..)| row.published).map(|(row, ..)| row.id).collect_vec();
    let mut spaces_by_participation_id = list_placed_spaces(connection, &published_ids)?;

    let participations = rows.into_iter().map(|(row, event_name, start_date)| {
        let spaces = spaces_by_participation_id.remove(&row.id);
        OwnParticipation {
            id: row.id,
            application_id: row.application_id,
            event_id: row.event_id,
            event_name,
            day: row.day,
            date: compute_day_date(start_date, row.day),
            published: row.published,
            product_count: product_counts.get(&row.id).copied().unwrap_or(0),
            space_code: spaces.as_deref().map(format_space_codes),
            spaces: spaces.unwrap_or_default(),
        }
    });
    Ok(participations.collect())
}

/// A participation without products has no entry.
pub(super) fn count_products(
    connection: &mut PgConnection,
    participation_ids: &[ParticipationId],
) -> ApiResult<HashMap<ParticipationId, i64>> {
    let counts: Vec<(ParticipationId, i64)> = products::table
        .filter(products::participation_id.eq_any(participation_ids))
        .group_by(products::participation_id)
        .select((products::participation_id, count_star()))
        .load(connection)?;
    Ok(counts.into_iter().collect())
}

pub fn list_application_participation_ids(
    connection: &mut PgConnection,
    application_id: ApplicationId,
) -> ApiResult<Vec<ParticipationId>> {
    Ok(participations::table
        .filter(participations::application_id.eq(application_id))
        .select(participations::id)
        .load(connection)?)
}

pub fn update_cuts(
    connection: &mut PgConnection,
    event_id: EventId,
    participation_ids: &[ParticipationId],
    cut_url: Option<&str>,
) -> ApiResult<()> {
    record_participation_changes(connection, event_id, participation_ids)?;
    diesel::update(participations::table.filter(participations::id.eq_any(participation_ids)))
        .set(participations::cut_url.eq(cut_url))
        .execute(connection)?;
    Ok(())
}
