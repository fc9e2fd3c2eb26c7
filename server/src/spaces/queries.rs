use std::collections::HashMap;

use diesel::prelude::*;
use itertools::Itertools;

use super::{Landmark, Space, SpaceRow};
use crate::error::ApiResult;
use crate::ids::{EventId, ParticipationId};
use crate::schema::{landmarks, placements, spaces};

/// Lists an event's spaces in space order.
pub fn list_spaces(connection: &mut PgConnection, event_id: EventId) -> ApiResult<Vec<Space>> {
    let rows = spaces::table
        .filter(spaces::event_id.eq(event_id))
        .order((spaces::sort_order, spaces::id))
        .select(SpaceRow::as_select())
        .load(connection)?;
    Ok(rows.into_iter().map(Space::from).collect())
}

/// Lists the spaces of each of `participation_ids` in space order. An unplaced participation has no entry.
pub fn list_placed_spaces(
    connection: &mut PgConnection,
    participation_ids: &[ParticipationId],
) -> ApiResult<HashMap<ParticipationId, Vec<Space>>> {
    let rows: Vec<(ParticipationId, SpaceRow)> = placements::table
        .inner_join(spaces::table)
        .filter(placements::participation_id.eq_any(participation_ids))
        .order((spaces::sort_order, spaces::id))
        .select((placements::participation_id, SpaceRow::as_select()))
        .load(connection)?;
    Ok(rows.into_iter().map(|(participation_id, row)| (participation_id, row.into())).into_group_map())
}

pub fn list_landmarks(connection: &mut PgConnection, event_id: EventId) -> ApiResult<Vec<Landmark>> {
    Ok(landmarks::table
        .filter(landmarks::event_id.eq(event_id))
        .order(landmarks::id)
        .select(Landmark::as_select())
        .load(connection)?)
}
