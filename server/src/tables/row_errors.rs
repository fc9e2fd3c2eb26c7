use std::fmt;

use serde::Serialize;
use utoipa::ToSchema;

use crate::language::{Language, LocalizedText};

/// Errors beyond this number are counted but not listed.
const MAX_LISTED_ERROR_COUNT: usize = 1000;
const MAX_QUOTED_VALUE_LENGTH: usize = 80;

/// An error in a whole file, a row or a cell.
#[derive(Clone, Debug)]
pub struct FileError {
    row_number: Option<usize>,
    cell: Option<Box<QuotedCell>>,
    reason: LocalizedText,
}

#[derive(Clone, Debug)]
struct QuotedCell {
    column_label: String,
    value: String,
}

impl FileError {
    pub fn new(reason: LocalizedText) -> Self {
        Self { row_number: None, cell: None, reason }
    }

    pub fn in_row(row_number: usize, reason: LocalizedText) -> Self {
        Self { row_number: Some(row_number), cell: None, reason }
    }

    pub fn in_cell(row_number: usize, column_label: &str, text: &str, reason: LocalizedText) -> Self {
        let mut value: String = text.chars().take(MAX_QUOTED_VALUE_LENGTH).collect();
        if value.len() < text.len() {
            value.push('…');
        }
        let value = value.replace(char::is_control, "\u{FFFD}");
        let cell = QuotedCell { column_label: column_label.to_owned(), value };
        Self { row_number: Some(row_number), cell: Some(Box::new(cell)), reason }
    }

    fn describe_location(&self, file_name: &str) -> LocalizedText {
        match (self.row_number, self.cell.as_deref()) {
            (Some(row_number), Some(QuotedCell { column_label, value })) => LocalizedText::new(
                format!("{file_name}, row {row_number}, column {column_label}, value \"{value}\""),
                format!("{file_name} {row_number}行目、{column_label}列の「{value}」"),
            ),
            (Some(row_number), None) => LocalizedText::new(
                format!("{file_name}, row {row_number}"),
                format!("{file_name} {row_number}行目"),
            ),
            (None, _) => LocalizedText::new(file_name.to_owned(), file_name.to_owned()),
        }
    }

    fn format_message(&self, file_name: &str, language: Language) -> String {
        format!("{}: {}", self.describe_location(file_name).get(language), self.reason.get(language))
    }
}

/// One error in an uploaded file.
#[derive(Debug, Serialize, ToSchema)]
pub struct RowError {
    pub file: String,
    /// The row's number in a spreadsheet. Null for an error in the whole file.
    pub row: Option<usize>,
    /// The column's header as the file has it. Null for an error in a whole row or file.
    pub column: Option<String>,
    pub value: Option<String>,
    /// The reason alone, without the location.
    pub message: String,
}

/// The errors of one file, in row order.
#[derive(Clone, Debug)]
pub struct RowErrors {
    file_name: String,
    listed_errors: Vec<FileError>,
    error_count: usize,
}

impl RowErrors {
    pub(super) fn new(file_name: &str) -> Self {
        Self { file_name: file_name.to_owned(), listed_errors: Vec::new(), error_count: 0 }
    }

    pub(super) fn from_error(file_name: &str, error: FileError) -> Self {
        Self { file_name: file_name.to_owned(), listed_errors: vec![error], error_count: 1 }
    }

    /// Refuses the file as a whole.
    pub fn for_file(file_name: &str, reason: LocalizedText) -> Self {
        Self::from_error(file_name, FileError::new(reason))
    }

    pub(super) fn add_error(&mut self, error: FileError) {
        self.error_count += 1;
        if self.listed_errors.len() < MAX_LISTED_ERROR_COUNT {
            self.listed_errors.push(error);
        }
    }

    pub(super) fn is_empty(&self) -> bool {
        self.error_count == 0
    }

    /// Returns the first error with its location, and the number of errors.
    pub fn build_summary(&self) -> LocalizedText {
        let [english, japanese] = [Language::En, Language::Ja].map(|language| {
            self.listed_errors
                .first()
                .map(|error| error.format_message(&self.file_name, language))
                .unwrap_or_default()
        });
        match self.error_count {
            1 => LocalizedText::new(english, japanese),
            error_count => LocalizedText::new(
                format!("{english} ({error_count} errors in total)"),
                format!("{japanese}（エラーは全部で{error_count}件）"),
            ),
        }
    }

    pub fn list_errors(&self, language: Language) -> Vec<RowError> {
        let convert_error = |error: &FileError| RowError {
            file: self.file_name.clone(),
            row: error.row_number,
            column: error.cell.as_ref().map(|cell| cell.column_label.clone()),
            value: error.cell.as_ref().map(|cell| cell.value.clone()),
            message: error.reason.get(language).to_owned(),
        };
        self.listed_errors.iter().map(convert_error).collect()
    }
}

/// Prints one error a line, for the command line.
impl fmt::Display for RowErrors {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{} is invalid (error count: {})", self.file_name, self.error_count)?;
        for error in &self.listed_errors {
            write!(formatter, "\n{}", error.format_message(&self.file_name, Language::En))?;
        }
        Ok(())
    }
}

impl std::error::Error for RowErrors {}
