use std::collections::HashSet;

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

use super::errors;
use super::header::{Column, LocatedColumn};
use super::row_errors::{FileError, RowErrors};
use super::totals::is_totals_row;
use crate::language::LocalizedText;

pub struct Row {
    /// The row's number in a spreadsheet: 1-based, counting empty rows but not line breaks inside cells.
    pub number: usize,
    pub cells: Vec<String>,
}

impl Row {
    pub fn is_empty(&self) -> bool {
        self.cells.iter().all(String::is_empty)
    }
}

/// Trims `text`, replaces each line break, tab or no-break space inside it with one space, and composes accents
/// and voicing marks, which macOS stores separately.
pub fn clean_cell(text: &str) -> String {
    let is_padding =
        |character: char| character.is_whitespace() || matches!(character, '\u{200B}' | '\u{FEFF}');
    let is_combining_mark = |character| matches!(character, '\u{300}'..='\u{36F}' | '\u{3099}' | '\u{309A}');
    let lines = text.split(['\n', '\r', '\t', '\u{A0}']).map(|line| line.trim_matches(is_padding));
    let joined_text = lines.filter(|line| !line.is_empty()).join(" ");
    if joined_text.contains(is_combining_mark) { compose_marks(&joined_text) } else { joined_text }
}

/// Applies NFC except to the variant kanji that names use, such as U+FA19, which it would replace.
fn compose_marks(text: &str) -> String {
    let is_variant_kanji =
        |character: &char| matches!(character, '\u{F900}'..='\u{FAFF}' | '\u{2F800}'..='\u{2FA1F}');
    let mut output = String::new();
    for (is_variant, characters) in &text.chars().chunk_by(is_variant_kanji) {
        if is_variant {
            output.extend(characters);
        } else {
            output.extend(characters.nfc());
        }
    }
    output
}

pub struct Table<'a> {
    file_name: &'a str,
    /// Parallel to the cells of each row.
    columns: Vec<LocatedColumn<'a>>,
    rows: Vec<Row>,
}

impl<'a> Table<'a> {
    pub(super) fn new(file_name: &'a str, columns: Vec<LocatedColumn<'a>>, mut rows: Vec<Row>) -> Self {
        // Concatenated files repeat their header. With one column, such a row could be a real value.
        if columns.len() > 1 {
            rows.retain(|row| !row.cells.iter().eq(columns.iter().map(|column| &column.label)));
        }
        Self { file_name, columns, rows }
    }

    pub fn has_column(&self, column: Column) -> bool {
        self.columns.iter().any(|located_column| located_column.name == column.name)
    }

    /// Returns the numbers of the rows that hold totals or subtotals.
    pub fn find_totals_row_numbers(&self) -> HashSet<usize> {
        let totals_rows = self.rows.iter().enumerate().skip(1).filter(|&(index, row)| {
            let is_last_row = index == self.rows.len() - 1;
            is_totals_row(&row.cells, is_last_row.then_some(index))
        });
        totals_rows.map(|(_, row)| row.number).collect()
    }

    /// Calls `parse_row` for every row and collects what it returns. Fails if it rejected any cell.
    pub fn parse_rows<T>(
        &self,
        mut parse_row: impl FnMut(&mut RowReader) -> Option<T>,
    ) -> Result<Vec<T>, RowErrors> {
        let mut errors = RowErrors::new(self.file_name);
        let mut values = Vec::with_capacity(self.rows.len());
        for row in &self.rows {
            values.extend(parse_row(&mut RowReader { columns: &self.columns, row, errors: &mut errors }));
        }
        if errors.is_empty() { Ok(values) } else { Err(errors) }
    }
}

/// Gives access to one row's cells, and records errors with their row, column and value.
pub struct RowReader<'a> {
    columns: &'a [LocatedColumn<'a>],
    row: &'a Row,
    errors: &'a mut RowErrors,
}

impl RowReader<'_> {
    pub fn get_row_number(&self) -> usize {
        self.row.number
    }

    pub fn has_column(&self, column: Column) -> bool {
        self.find_cell_index(column).is_some()
    }

    /// Returns the cell's text, which is empty if the file lacks `column`.
    pub fn get_text(&self, column: Column) -> &str {
        self.find_cell_index(column).map_or("", |index| &self.row.cells[index])
    }

    /// Returns the parsed cell, or records the error of `parse_text` and returns `None`.
    pub fn parse_cell<T>(
        &mut self,
        column: Column,
        parse_text: impl FnOnce(&str) -> Result<T, LocalizedText>,
    ) -> Option<T> {
        let text = self.get_text(column);
        let result = if text.contains(char::is_control) {
            Err(errors::describe_control_character())
        } else {
            parse_text(text)
        };
        result.map_err(|reason| self.reject_cell(column, reason)).ok()
    }

    pub fn reject_cell(&mut self, column: Column, reason: LocalizedText) {
        let label = self.find_cell_index(column).map_or(column.name, |index| &self.columns[index].label);
        let error = FileError::in_cell(self.row.number, label, self.get_text(column), reason);
        self.errors.add_error(error);
    }

    fn find_cell_index(&self, column: Column) -> Option<usize> {
        self.columns.iter().position(|located_column| located_column.name == column.name)
    }
}
