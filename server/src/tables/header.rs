use std::cmp::Reverse;

use itertools::Itertools;

use super::row_errors::FileError;
use super::rows::Row;
use super::values::fold_width;
use super::{HeaderScorer, errors};
use crate::language::LocalizedText;

const SAMPLE_ROW_COUNT: usize = 5;
/// Forms add these to their labels.
const REQUIREMENT_MARKERS: [&str; 6] = ["(required)", "(optional)", "必須", "任意", "*", "※"];

/// Decides between columns that share a label. A header is refused if it has such labels and none is accepted.
#[derive(Clone, Copy, Debug)]
pub struct LabelFilter {
    /// Takes the keys of a header's labels and the indexes (at least one) of a matching label. Returns the indexes that it accepts.
    pub filter_indexes: fn(&[String], Vec<usize>) -> Vec<usize>,
    pub describe_rejected_label: fn(&str) -> LocalizedText,
}

/// A column that an importer reads. Header labels match regardless of case, width, separators and brackets.
#[derive(Clone, Copy, Debug)]
pub struct Column<'a> {
    pub name: &'a str,
    /// Other accepted labels, in order of preference. `name` precedes them unless it is one of them.
    aliases: &'a [&'a str],
    is_required: bool,
    label_filter: Option<LabelFilter>,
}

impl<'a> Column<'a> {
    pub const fn required(name: &'a str, aliases: &'a [&'a str]) -> Self {
        Self { name, aliases, is_required: true, label_filter: None }
    }

    pub const fn optional(name: &'a str, aliases: &'a [&'a str]) -> Self {
        Self { name, aliases, is_required: false, label_filter: None }
    }

    pub const fn to_required(self) -> Self {
        Self { is_required: true, ..self }
    }

    pub const fn with_label_filter(self, label_filter: LabelFilter) -> Self {
        Self { label_filter: Some(label_filter), ..self }
    }

    pub(super) fn get_japanese_label(&self) -> &'a str {
        self.aliases.iter().copied().find(|alias| !alias.is_ascii()).unwrap_or(self.name)
    }

    /// Returns the indexes in `label_keys` of the most preferred label that occurs there and passes the label filter.
    pub fn find_indexes(&self, label_keys: &[String]) -> Vec<usize> {
        self.match_labels(label_keys)
            .map(|indexes| match self.label_filter {
                Some(label_filter) => (label_filter.filter_indexes)(label_keys, indexes),
                None => indexes,
            })
            .find(|indexes| !indexes.is_empty())
            .unwrap_or_default()
    }

    /// Yields the indexes of each of the column's labels that occurs in `label_keys`, in order of preference.
    pub fn match_labels(&self, label_keys: &[String]) -> impl Iterator<Item = Vec<usize>> {
        let first_label = (!self.aliases.contains(&self.name)).then_some(&self.name);
        first_label
            .into_iter()
            .chain(self.aliases)
            .map(|label| build_header_key(label))
            .map(|key| label_keys.iter().positions(|label_key| *label_key == key).collect_vec())
            .filter(|indexes| !indexes.is_empty())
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
    columns.iter().filter(|column| column.match_labels(&label_keys).next().is_some()).count()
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
                [] => {
                    if let Some(label_filter) = column.label_filter
                        && let Some(index) = column.match_labels(&label_keys).flatten().next()
                    {
                        let reason = (label_filter.describe_rejected_label)(&self.labels[index]);
                        return Err(FileError::in_row(self.row_number, reason));
                    }
                    if column.is_required {
                        missing_columns.push(column);
                    }
                }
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
