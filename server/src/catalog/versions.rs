//! Records public changes, so that catalog deltas and live updates include them.
//!
//! Call one of these functions in the writing transaction, before writing public rows. Incrementing the
//! version locks the event row, so versions commit in order and a client never skips a change.

use diesel::prelude::*;
use itertools::Itertools;

use crate::error::ApiResult;
use crate::events::EventStatus;
use crate::ids::{CircleId, EventId, ParticipationId};
use crate::live::{self, LiveUpdate};
use crate::schema::{events, participations};

/// Returns the new catalog version, which the caller stores in every participation that it changes.
pub fn increment_catalog_version(connection: &mut PgConnection, event_id: EventId) -> ApiResult<i32> {
    let (catalog_version, status): (i32, EventStatus) = diesel::update(events::table.find(event_id))
        .set(events::catalog_version.eq(events::catalog_version + 1))
        .returning((events::catalog_version, events::status))
        .get_result(connection)?;
    if status != EventStatus::Draft {
        live::send_update(connection, &LiveUpdate::Catalog { event_id })?;
    }
    Ok(catalog_version)
}

/// Records a change of spaces or landmarks.
pub fn record_layout_change(connection: &mut PgConnection, event_id: EventId) -> ApiResult<()> {
    let catalog_version = increment_catalog_version(connection, event_id)?;
    diesel::update(events::table.find(event_id))
        .set((
            events::layout_version.eq(events::layout_version + 1),
            events::layout_catalog_version.eq(catalog_version),
        ))
        .execute(connection)?;
    Ok(())
}

/// Records a change of the cut, spaces, products or visibility of `participation_ids`.
pub fn record_participation_changes(
    connection: &mut PgConnection,
    event_id: EventId,
    participation_ids: &[ParticipationId],
) -> ApiResult<()> {
    if participation_ids.is_empty() {
        return Ok(());
    }
    let catalog_version = increment_catalog_version(connection, event_id)?;
    diesel::update(participations::table)
        .filter(participations::event_id.eq(event_id))
        .filter(participations::id.eq_any(participation_ids))
        .set(participations::catalog_version.eq(catalog_version))
        .execute(connection)?;
    Ok(())
}

/// Records a change of a circle in every event that it takes part in.
pub fn record_circle_change(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<()> {
    // Unpublished participations are included, because a concurrent transaction may be publishing them.
    // Locking the events in ID order prevents deadlocks.
    let rows: Vec<(EventId, ParticipationId)> = participations::table
        .filter(participations::circle_id.eq(circle_id))
        .select((participations::event_id, participations::id))
        .load(connection)?;
    for (event_id, participation_ids) in rows.into_iter().into_group_map().into_iter().sorted() {
        record_participation_changes(connection, event_id, &participation_ids)?;
    }
    Ok(())
}
