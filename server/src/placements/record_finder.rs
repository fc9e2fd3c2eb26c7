//! Finds the participations that a row of a placement file names.

use std::collections::{BTreeSet, HashMap};

use itertools::Itertools;

use super::{ParticipationRecord, errors};
use crate::imports::EventDays;
use crate::imports::columns::{CIRCLE_NAME, DAY, EXTERNAL_ID, build_name_key};
use crate::tables::values::{CellResult, parse_identifier, strip_leading_zeros};
use crate::tables::{Column, RowReader};

pub const APPLICATION_ID: Column = Column::optional("application_id", &["申込ID", "申込番号"]);
/// A row's first non-empty cell among these identifies its circle.
const KEY_COLUMNS: [Column; 3] = [APPLICATION_ID, EXTERNAL_ID, CIRCLE_NAME];

/// A key column's name and its normalized value.
type RecordKey = (&'static str, String);

pub struct RecordFinder<'a> {
    days: EventDays,
    records_by_key: HashMap<RecordKey, Vec<&'a ParticipationRecord>>,
    /// Used only for a key that no record has exactly, because `012` and `12` can be two circles.
    records_by_unpadded_key: HashMap<RecordKey, Vec<&'a ParticipationRecord>>,
}

impl<'a> RecordFinder<'a> {
    pub fn new(records: &'a [ParticipationRecord], days: EventDays) -> Self {
        let entries =
            records.iter().flat_map(|record| list_keys(record).map(move |key| (key, record))).collect_vec();
        let records_by_unpadded_key = entries
            .iter()
            .filter_map(|(key, record)| Some((build_unpadded_key(key)?, *record)))
            .into_group_map();
        Self { days, records_by_key: entries.into_iter().into_group_map(), records_by_unpadded_key }
    }

    /// Returns the circle's participations on the row's days.
    pub fn find_records(&self, row: &mut RowReader) -> Option<Vec<&'a ParticipationRecord>> {
        let days = row.parse_cell(DAY, |text| self.days.parse_day_list(text))?;
        let column = choose_key_column(row);
        row.parse_cell(column, |text| self.look_up_key(&parse_key(column, text)?, &days))
    }

    fn look_up_key(&self, key: &RecordKey, days: &BTreeSet<i32>) -> CellResult<Vec<&'a ParticipationRecord>> {
        let candidates = self
            .records_by_key
            .get(key)
            .or_else(|| self.records_by_unpadded_key.get(&build_unpadded_key(key)?));
        let candidates = candidates.into_iter().flatten().copied();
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

pub fn choose_key_column(row: &RowReader) -> Column<'static> {
    KEY_COLUMNS.into_iter().find(|&column| !row.get_text(column).is_empty()).unwrap_or(CIRCLE_NAME)
}

fn list_keys(record: &ParticipationRecord) -> impl Iterator<Item = RecordKey> {
    let values = [
        (APPLICATION_ID, record.participation.application_id.map(|id| id.to_string())),
        (EXTERNAL_ID, record.participation.external_id.clone()),
        (CIRCLE_NAME, Some(record.circle.name.clone())),
    ];
    values.into_iter().filter_map(|(column, value)| Some((column.name, build_name_key(&value?))))
}

fn parse_key(column: Column<'static>, text: &str) -> CellResult<RecordKey> {
    if text.is_empty() {
        return Err(errors::describe_unnamed_circle());
    }
    let value = if column.name == CIRCLE_NAME.name { text.to_owned() } else { parse_identifier(text)? };
    Ok((column.name, build_name_key(&value)))
}

/// Returns `None` for a circle's name, whose leading zeros are significant.
fn build_unpadded_key((column_name, value): &RecordKey) -> Option<RecordKey> {
    (*column_name != CIRCLE_NAME.name).then(|| (*column_name, strip_leading_zeros(value).to_owned()))
}
