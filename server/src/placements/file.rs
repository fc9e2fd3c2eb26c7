//! Assigns spaces from a file. Participations that it does not list keep theirs.

use std::collections::{BTreeSet, HashMap, HashSet};

use diesel::PgConnection;
use itertools::Itertools;

use super::assignment::apply_placements;
use super::model::PlacementReport;
use super::records::{RecordScope, load_participation_records};
use super::{ParticipationRecord, SpaceClaims, SpaceIdSet, errors};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::imports::EventDays;
use crate::imports::columns::{CIRCLE_NAME, DAY, EXTERNAL_ID, HALL, SPACE_CODE, build_name_key};
use crate::spaces::{Space, list_spaces};
use crate::tables::values::{CellResult, parse_identifier, strip_leading_zeros};
use crate::tables::{Column, RowErrors, RowReader, TableFile};

const APPLICATION_ID: Column = Column::optional("application_id", &["申込ID", "申込番号"]);
/// A row's first non-empty cell among these identifies its circle.
const KEY_COLUMNS: [Column; 3] = [APPLICATION_ID, EXTERNAL_ID, CIRCLE_NAME];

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

fn choose_key_column(row: &RowReader) -> Column<'static> {
    KEY_COLUMNS.into_iter().find(|&column| !row.get_text(column).is_empty()).unwrap_or(CIRCLE_NAME)
}

fn parse_key(column: Column, text: &str) -> CellResult<String> {
    if text.is_empty() {
        return Err(errors::describe_unnamed_circle());
    }
    if column.name == CIRCLE_NAME.name {
        return Ok(build_name_key(text));
    }
    Ok(build_identifier_key(&parse_identifier(text)?))
}

fn build_identifier_key(identifier: &str) -> String {
    build_name_key(strip_leading_zeros(identifier))
}

struct RecordFinder<'a> {
    days: EventDays,
    /// Keyed by a key column's name and its normalized value.
    records_by_key: HashMap<(&'static str, String), Vec<&'a ParticipationRecord>>,
}

impl<'a> RecordFinder<'a> {
    fn new(records: &'a [ParticipationRecord], days: EventDays) -> Self {
        let list_entries = |record: &'a ParticipationRecord| {
            let keys = [
                (APPLICATION_ID, record.participation.application_id.map(|id| id.to_string())),
                (EXTERNAL_ID, record.participation.external_id.as_deref().map(build_identifier_key)),
                (CIRCLE_NAME, Some(build_name_key(&record.circle.name))),
            ];
            keys.into_iter().filter_map(move |(column, key)| Some(((column.name, key?), record)))
        };
        Self { days, records_by_key: records.iter().flat_map(list_entries).into_group_map() }
    }

    /// Returns the circle's participations on the row's days.
    fn find_records(&self, row: &mut RowReader) -> Option<Vec<&'a ParticipationRecord>> {
        let days = row.parse_cell(DAY, |text| self.days.parse_day_list(text))?;
        let column = choose_key_column(row);
        row.parse_cell(column, |text| self.look_up_key(&(column.name, parse_key(column, text)?), &days))
    }

    fn look_up_key(
        &self,
        key: &(&'static str, String),
        days: &BTreeSet<i32>,
    ) -> CellResult<Vec<&'a ParticipationRecord>> {
        let candidates = self.records_by_key.get(key).into_iter().flatten().copied();
        let records = candidates.filter(|record| days.contains(&record.participation.day)).collect_vec();
        if records.is_empty() {
            return Err(errors::describe_unknown_circle());
        }
        if !records.iter().map(|record| record.participation.circle_id).all_equal() {
            return Err(errors::describe_ambiguous_circle());
        }
        Ok(records)
    }
}
