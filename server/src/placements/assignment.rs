//! Changes the spaces of participations. The caller holds the event's row lock.

use std::collections::HashSet;

use diesel::PgConnection;
use itertools::Itertools;

use super::model::{AssignSpacesRequest, Placement};
use super::records::{RecordScope, load_participation_records};
use super::{Assignment, ParticipationRecord, SpaceIdSet, errors, queries};
use crate::catalog::versions::record_participation_changes;
use crate::error::{ApiError, ApiResult};
use crate::ids::{EventId, ParticipationId, SpaceId};
use crate::live::{self, LiveUpdate};
use crate::space_codes::{SpaceIndex, check_held_spaces};
use crate::spaces::{Space, list_spaces};
use crate::tables::values::CellResult;

/// Gives each record its new spaces, and returns the placements that differ from before.
pub fn apply_placements(
    connection: &mut PgConnection,
    event_id: EventId,
    mut new_placements: Vec<(&ParticipationRecord, SpaceIdSet)>,
) -> ApiResult<Vec<Placement>> {
    new_placements.retain(|(record, space_ids)| record.collect_space_ids() != *space_ids);
    let records = new_placements.iter().map(|&(record, _)| record);
    let changed_ids = records.clone().map(|record| record.participation.id).collect_vec();
    let published_records = records.filter(|record| record.participation.published).collect_vec();
    let assignments = new_placements.into_iter().map(|(record, space_ids)| Assignment {
        participation_id: record.participation.id,
        day: record.participation.day,
        space_ids,
    });

    record_public_changes(connection, event_id, &published_records)?;
    queries::write_assignments(connection, event_id, &assignments.collect_vec())?;
    let changed_records =
        load_participation_records(connection, event_id, RecordScope::ActiveWithIds(&changed_ids))?;
    Ok(changed_records.iter().map(Placement::from).collect())
}

/// Records a change of the spaces of published `records`, for attendees and applicants.
pub fn record_public_changes(
    connection: &mut PgConnection,
    event_id: EventId,
    records: &[&ParticipationRecord],
) -> ApiResult<()> {
    let participation_ids = records.iter().map(|record| record.participation.id).collect_vec();
    record_participation_changes(connection, event_id, &participation_ids)?;
    notify_applicants(connection, records)
}

/// Sends a live update for each application of `records`, because an application shows its spaces.
pub fn notify_applicants(connection: &mut PgConnection, records: &[&ParticipationRecord]) -> ApiResult<()> {
    let updates = records
        .iter()
        .filter_map(|record| record.owner_user_id.zip(record.participation.application_id))
        .unique()
        .map(|(user_id, application_id)| LiveUpdate::Application { user_id, application_id });
    live::send_updates(connection, &updates.collect_vec())
}

pub fn assign_requested_spaces(
    connection: &mut PgConnection,
    event_id: EventId,
    participation_id: ParticipationId,
    request: &AssignSpacesRequest,
) -> ApiResult<Placement> {
    let record =
        load_participation_records(connection, event_id, RecordScope::ActiveWithIds(&[participation_id]))?
            .pop()
            .ok_or(ApiError::NotFound)?;
    let day = record.participation.day;
    let layout = match &request.space_ids {
        Some(space_ids) => queries::list_spaces_by_id(connection, event_id, space_ids)?,
        None => list_spaces(connection, event_id)?,
    };
    let spaces = match (&request.space_ids, request.space_code.as_deref().map(str::trim)) {
        (None, Some("")) => Vec::new(),
        (None, Some(code)) => SpaceIndex::new(&layout)
            .resolve_code(code, "", day)
            .map_err(|reason| errors::invalid_spaces(reason).with_field("spaceCode"))?,
        (Some(space_ids), None) => find_spaces(&layout, space_ids, day)
            .map_err(|reason| errors::invalid_spaces(reason).with_field("spaceIds"))?,
        _ => return Err(errors::invalid_spaces(errors::describe_unspecified_spaces())),
    };

    let space_ids: SpaceIdSet = spaces.iter().map(|space| space.id).collect();
    if let Some((space, circle_name)) =
        queries::find_other_holder(connection, &record.participation, &space_ids)?
    {
        return Err(errors::space_occupied(&space.code, day, &circle_name));
    }
    let changed_placement = apply_placements(connection, event_id, vec![(&record, space_ids)])?.pop();
    Ok(changed_placement.unwrap_or_else(|| Placement::from(&record)))
}

fn find_spaces<'a>(layout: &'a [Space], space_ids: &[SpaceId], day: i32) -> CellResult<Vec<&'a Space>> {
    let space_ids: HashSet<&SpaceId> = space_ids.iter().collect();
    let spaces =
        layout.iter().filter(|space| space_ids.contains(&space.id) && space.exists_on(day)).collect_vec();
    if spaces.len() < space_ids.len() {
        return Err(errors::describe_unknown_space_id(day));
    }
    check_held_spaces(&spaces)?;
    Ok(spaces)
}
