//! Assigns spaces from a file. Participations that it does not list keep theirs.

use std::collections::{HashMap, HashSet};

use diesel::PgConnection;

use super::assignment::apply_placements;
use super::model::PlacementReport;
use super::record_finder::{APPLICATION_ID, RecordFinder, choose_key_column};
use super::records::{RecordScope, load_participation_records};
use super::{ParticipationRecord, SpaceClaims, SpaceIdSet, errors};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::imports::EventDays;
use crate::imports::columns::{CIRCLE_NAME, DAY, EXTERNAL_ID, HALL, SPACE_CODE};
use crate::spaces::{Space, list_spaces};
use crate::tables::{RowErrors, TableFile};

pub fn import_placement_file(
    connection: &mut PgConnection,
    event: &EventRow,
    file: &TableFile,
) -> ApiResult<PlacementReport> {
    let records = load_participation_records(connection, event.id, RecordScope::Active)?;
    let new_placements =
        parse_placement_file(file, event.into(), &list_spaces(connection, event.id)?, &records)?;
    let mut unplaced_ids: HashSet<_> = records
        .iter()
        .filter(|record| record.spaces.is_empty())
        .map(|record| record.participation.id)
        .collect();
    let changed_placements = apply_placements(connection, event.id, new_placements)?;
    for placement in &changed_placements {
        if placement.space_ids.is_empty() {
            unplaced_ids.insert(placement.participation_id);
        } else {
            unplaced_ids.remove(&placement.participation_id);
        }
    }
    PlacementReport::new(changed_placements, unplaced_ids.len())
}

fn parse_placement_file<'a>(
    file: &TableFile,
    days: EventDays,
    spaces: &[Space],
    records: &'a [ParticipationRecord],
) -> Result<Vec<(&'a ParticipationRecord, SpaceIdSet)>, RowErrors> {
    let table =
        file.read_table(&[SPACE_CODE.to_required(), DAY, HALL, APPLICATION_ID, EXTERNAL_ID, CIRCLE_NAME])?;
    let finder = RecordFinder::new(records, days);

    // A row can take the space of a circle that a later row moves, so first find every listed participation.
    // The second pass reports this pass's errors again.
    let mut listed_ids = HashSet::new();
    let _ = table.parse_rows(|row| {
        listed_ids.extend(finder.find_records(row)?.iter().map(|record| record.participation.id));
        Some(())
    });
    let unlisted_records = records.iter().filter(|record| !listed_ids.contains(&record.participation.id));
    let mut claims = SpaceClaims::new(spaces, unlisted_records);

    let mut row_numbers_by_id = HashMap::new();
    let mut new_placements = Vec::new();
    table.parse_rows(|row| {
        for record in finder.find_records(row)? {
            let day = record.participation.day;
            if let Some(row_number) = row_numbers_by_id.insert(record.participation.id, row.get_row_number())
            {
                row.reject_cell(choose_key_column(row), errors::describe_repeated_circle(day, row_number));
                return None;
            }
            new_placements.push((record, claims.claim_spaces(row, day)?));
        }
        Some(())
    })?;
    Ok(new_placements)
}
