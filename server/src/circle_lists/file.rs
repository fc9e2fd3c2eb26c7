//! Parses a circle list.

use std::collections::HashMap;

use serde::Serialize;

use super::columns::{COLUMNS, GENRE, NAME, NAME_KANA, REP_NAME, REP_NAME_KANA};
use super::errors;
use crate::circles::MAX_CIRCLE_NAME_LENGTH;
use crate::imports::EventDays;
use crate::imports::columns::{DAY, EXTERNAL_ID, SPACE_CODE, build_name_key};
use crate::placements::{CircleListing, SpaceClaims, SpaceIdSet, describe_repeated_circle};
use crate::tables::values::{parse_identifier, parse_optional, parse_required_text, parse_text};
use crate::tables::{Column, RowErrors, RowReader, TableFile};

const MAX_DETAIL_LENGTH: usize = 200;

#[derive(Default, Serialize)]
pub struct CircleList {
    pub circles: Vec<ListedCircle>,
    pub participations: Vec<ListedParticipation>,
    /// The names of the columns that the file has.
    pub column_names: Vec<&'static str>,
}

/// A detail is `None` if the file lacks its column.
#[derive(Serialize)]
pub struct ListedCircle {
    pub external_id: Option<String>,
    pub name: String,
    pub name_kana: Option<String>,
    pub rep_name: Option<String>,
    pub rep_name_kana: Option<String>,
    pub genre: Option<String>,
}

#[derive(Serialize)]
pub struct ListedParticipation {
    /// An index into `CircleList::circles`.
    pub circle_index: usize,
    pub day: i32,
    /// `None` if the file lacks the space column.
    pub space_ids: Option<SpaceIdSet>,
}

impl ListedCircle {
    /// Takes each detail whose column the file lacks from the first of `stored_listings` that has a value for it.
    pub fn merge_listings(&self, stored_listings: &[&CircleListing]) -> CircleListing {
        let all_listings = || stored_listings.iter().copied();
        let rep_name = merge_detail(&self.rep_name, all_listings().map(|listing| &listing.rep_name));
        // The reading of a replaced name would be wrong, and could reveal a real name beside a pen name.
        let rep_listings =
            all_listings().filter(|listing| build_name_key(&listing.rep_name) == build_name_key(&rep_name));
        CircleListing {
            name: self.name.clone(),
            name_kana: merge_detail(&self.name_kana, all_listings().map(|listing| &listing.name_kana)),
            rep_name_kana: merge_detail(
                &self.rep_name_kana,
                rep_listings.map(|listing| &listing.rep_name_kana),
            ),
            rep_name,
            genre: merge_detail(&self.genre, all_listings().map(|listing| &listing.genre)),
        }
    }

    fn find_differing_column(&self, other: &Self) -> Option<Column<'static>> {
        let comparisons = [
            (NAME, self.name == other.name),
            (NAME_KANA, self.name_kana == other.name_kana),
            (REP_NAME, self.rep_name == other.rep_name),
            (REP_NAME_KANA, self.rep_name_kana == other.rep_name_kana),
            (GENRE, self.genre == other.genre),
        ];
        comparisons.into_iter().find(|(_, is_equal)| !is_equal).map(|(column, _)| column)
    }
}

fn merge_detail<'a>(
    listed: &'a Option<String>,
    mut stored_values: impl Iterator<Item = &'a String>,
) -> String {
    listed.as_ref().or_else(|| stored_values.find(|value| !value.is_empty())).cloned().unwrap_or_default()
}

pub fn parse_circle_list(
    file: &TableFile,
    days: EventDays,
    claims: SpaceClaims,
) -> Result<CircleList, RowErrors> {
    let table = file.read_table(&COLUMNS)?;
    let column_names =
        COLUMNS.into_iter().filter(|&column| table.has_column(column)).map(|column| column.name);
    let mut builder = CircleListBuilder {
        days,
        claims,
        list: CircleList { column_names: column_names.collect(), ..CircleList::default() },
        first_rows_by_external_id: HashMap::new(),
        row_numbers_by_circle_and_day: HashMap::new(),
    };
    let totals_row_numbers = table.find_totals_row_numbers();
    table.parse_rows(|row| {
        // A circle can have any name, so skipping the row could omit one silently.
        if totals_row_numbers.contains(&row.get_row_number()) {
            row.reject_cell(NAME, errors::describe_totals_row());
            return None;
        }
        builder.add_row(row)
    })?;
    Ok(builder.list)
}

#[derive(Clone, Copy)]
struct FirstRow {
    row_number: usize,
    circle_index: usize,
}

struct CircleListBuilder<'a> {
    days: EventDays,
    claims: SpaceClaims<'a>,
    list: CircleList,
    first_rows_by_external_id: HashMap<String, FirstRow>,
    row_numbers_by_circle_and_day: HashMap<(usize, i32), usize>,
}

impl CircleListBuilder<'_> {
    fn add_row(&mut self, row: &mut RowReader) -> Option<()> {
        let circle_index = parse_circle(row).map(|circle| self.add_circle(row, circle));
        for day in row.parse_cell(DAY, |text| self.days.parse_day_list(text))? {
            let space_ids = self.claims.claim_spaces(row, day)?;
            let circle_index = circle_index?;
            if let Some(row_number) =
                self.row_numbers_by_circle_and_day.insert((circle_index, day), row.get_row_number())
            {
                row.reject_cell(EXTERNAL_ID, describe_repeated_circle(day, row_number));
                return None;
            }
            let space_ids = row.has_column(SPACE_CODE).then_some(space_ids);
            self.list.participations.push(ListedParticipation { circle_index, day, space_ids });
        }
        Some(())
    }

    /// Returns the circle's index. Rows with the same external ID share one circle.
    fn add_circle(&mut self, row: &mut RowReader, circle: ListedCircle) -> usize {
        let circle_index = self.list.circles.len();
        if let Some(external_id) = &circle.external_id {
            if let Some(&first_row) = self.first_rows_by_external_id.get(external_id) {
                if let Some(column) = circle.find_differing_column(&self.list.circles[first_row.circle_index])
                {
                    row.reject_cell(column, errors::describe_differing_detail(first_row.row_number));
                }
                return first_row.circle_index;
            }
            let first_row = FirstRow { row_number: row.get_row_number(), circle_index };
            self.first_rows_by_external_id.insert(external_id.clone(), first_row);
        }
        self.list.circles.push(circle);
        circle_index
    }
}

fn parse_circle(row: &mut RowReader) -> Option<ListedCircle> {
    let name = row.parse_cell(NAME, |text| parse_required_text(text, MAX_CIRCLE_NAME_LENGTH as usize));
    let [name_kana, rep_name, rep_name_kana, genre] =
        [NAME_KANA, REP_NAME, REP_NAME_KANA, GENRE].map(|column| parse_detail(row, column));
    let external_id = row.parse_cell(EXTERNAL_ID, |text| parse_optional(text, parse_identifier));
    Some(ListedCircle {
        external_id: external_id?,
        name: name?,
        name_kana: name_kana?,
        rep_name: rep_name?,
        rep_name_kana: rep_name_kana?,
        genre: genre?,
    })
}

fn parse_detail(row: &mut RowReader, column: Column) -> Option<Option<String>> {
    let text = row.parse_cell(column, |text| parse_text(text, MAX_DETAIL_LENGTH))?;
    Some(row.has_column(column).then_some(text))
}
