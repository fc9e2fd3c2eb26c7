use std::cmp::Reverse;

use itertools::Itertools;

use super::row_errors::FileError;
use super::rows::Row;
use super::values::fold_width;
use super::{HeaderScorer, errors};

const SAMPLE_ROW_COUNT: usize = 5;
/// Forms add these to their labels.
const REQUIREMENT_MARKERS: [&str; 6] = ["(required)", "(optional)", "必須", "任意", "*", "※"];

/// Takes the keys of a header's labels and the index of one that matches a column. Returns whether it is that column.
type LabelFilter = fn(&[String], usize) -> bool;

/// A column that an importer reads. Header labels match regardless of case, width, separators and brackets.
#[derive(Clone, Copy, Debug)]
pub struct Column<'a> {
    pub name: &'a str,
    /// Other accepted labels, in order of preference. `name` precedes them unless it is one of them.
    aliases: &'a [&'a str],
    is_required: bool,
    label_filter: LabelFilter,
}

impl<'a> Column<'a> {
    pub const fn required(name: &'a str, aliases: &'a [&'a str]) -> Self {
        Self { name, aliases, is_required: true, label_filter: |_, _| true }
    }

    pub const fn optional(name: &'a str, aliases: &'a [&'a str]) -> Self {
        Self { name, aliases, is_required: false, label_filter: |_, _| true }
    }

    pub const fn to_required(self) -> Self {
        Self { is_required: true, ..self }
    }

    pub const fn with_label_filter(self, label_filter: LabelFilter) -> Self {
        Self { label_filter, ..self }
    }

    pub(super) fn get_japanese_label(&self) -> &'a str {
        self.aliases.iter().copied().find(|alias| !alias.is_ascii()).unwrap_or(self.name)
    }

    /// Returns the indexes in `label_keys` of the most preferred label that occurs there.
    pub fn find_indexes(&self, label_keys: &[String]) -> Vec<usize> {
        let first_label = (!self.aliases.contains(&self.name)).then_some(&self.name);
        first_label
            .into_iter()
            .chain(self.aliases)
            .map(|label| build_header_key(label))
            .map(|key| label_keys.iter().positions(move |label_key| *label_key == key))
            .map(|indexes| indexes.filter(|&index| (self.label_filter)(label_keys, index)).collect_vec())
            .find(|indexes| !indexes.is_empty())
            .unwrap_or_default()
    }
}

fn build_header_key(label: &str) -> String {
    let folded_label = fold_width(label).to_lowercase();
    let plain_label =
        REQUIREMENT_MARKERS.iter().fold(folded_label, |label, marker| label.replace(marker, ""));
    plain_label.replace([' ', '_', '-', '(', ')', '[', ']', '【', '】'], "")
}

fn build_header_keys(labels: &[String]) -> Vec<String> {
    labels.iter().map(|label| build_header_key(label)).collect()
}

pub fn count_known_columns(labels: &[String], columns: &[Column]) -> usize {
    let label_keys = build_header_keys(labels);
    columns.iter().filter(|column| !column.find_indexes(&label_keys).is_empty()).count()
}

/// A column that the file has.
pub struct LocatedColumn<'a> {
    pub name: &'a str,
    /// The header cell as the organizer wrote it.
    pub label: String,
    pub index: usize,
}

pub struct Header {
    pub row_number: usize,
    pub labels: Vec<String>,
    pub score: usize,
    /// The first non-empty rows below the header.
    pub sample_rows: Vec<Vec<String>>,
}

impl Header {
    /// Cells beyond this index are not header labels. It is the column count of an Excel worksheet.
    pub const MAX_LABEL_COUNT: usize = 16_384;

    /// Chooses the first of `rows` with the highest score.
    pub fn choose_row(rows: impl IntoIterator<Item = Row>, score_header: HeaderScorer) -> Option<Self> {
        let rows = rows.into_iter().collect_vec();
        let scores = rows.iter().map(|row| score_header(&row.cells));
        let (header_index, score) = scores.enumerate().min_by_key(|&(_, score)| Reverse(score))?;
        let mut rows = rows.into_iter().skip(header_index);
        let Row { number, cells } = rows.next()?;
        let sample_rows = rows.take(SAMPLE_ROW_COUNT).map(|row| row.cells).collect();
        Some(Self { row_number: number, labels: cells, score, sample_rows })
    }

    pub fn locate_columns<'a>(&self, columns: &[Column<'a>]) -> Result<Vec<LocatedColumn<'a>>, FileError> {
        let label_keys = build_header_keys(&self.labels);
        let mut located_columns = Vec::new();
        let mut missing_columns = Vec::new();
        for column in columns {
            match column.find_indexes(&label_keys)[..] {
                [] if column.is_required => missing_columns.push(column),
                [] => {}
                [index] => {
                    let label = self.labels[index].clone();
                    located_columns.push(LocatedColumn { name: column.name, label, index });
                }
                [index, ..] => {
                    let reason = errors::describe_repeated_column(&self.labels[index]);
                    return Err(FileError::in_row(self.row_number, reason));
                }
            }
        }
        if !missing_columns.is_empty() {
            let reason = errors::describe_missing_columns(&missing_columns);
            return Err(FileError::in_row(self.row_number, reason));
        }
        Ok(located_columns)
    }
}
