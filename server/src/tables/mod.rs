//! Reads organizers' CSV and XLSX files into rows of named columns.

mod csv_source;
mod errors;
mod header;
mod row_errors;
mod rows;
mod totals;
pub mod values;
mod xlsx_source;

#[cfg(test)]
mod tests;

use bytes::Bytes;
use serde::Deserialize;
use utoipa::ToSchema;

use self::csv_source::CsvSource;
pub use self::errors::describe_oversized_file;
pub use self::header::{Column, Header, LabelFilter, count_known_columns};
use self::row_errors::FileError;
pub use self::row_errors::{RowError, RowErrors};
use self::rows::Row;
pub use self::rows::{RowReader, Table};
pub use self::totals::is_total_label;
use self::xlsx_source::XlsxSource;

const MAX_FILE_MEGABYTES: usize = 20;
pub const MAX_FILE_BYTES: usize = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_ROW_COUNT: usize = 100_000;
/// The header is looked for in this many non-empty rows, so that a title or notes may precede it.
const HEADER_SEARCH_ROW_COUNT: usize = 30;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
/// Starts an XLS workbook, and an XLSX workbook that has a password.
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";

/// The text encoding of a CSV file. A byte order mark overrides it.
#[derive(Clone, Copy, Debug, Default, PartialEq, Deserialize, ToSchema, clap::ValueEnum)]
pub enum TextEncoding {
    #[default]
    #[serde(rename = "utf-8")]
    #[value(name = "utf-8", alias = "utf8")]
    Utf8,
    #[serde(rename = "shift_jis")]
    #[value(name = "shift_jis", aliases = ["shift-jis", "sjis", "cp932", "windows-31j"])]
    ShiftJis,
}

pub struct TableFile {
    /// Appears in errors. The format is taken from `bytes`, not from the name's extension.
    pub name: String,
    pub bytes: Bytes,
    pub encoding: TextEncoding,
}

/// Rates how much a row's cells resemble the expected header. The first row with the highest score is chosen.
type HeaderScorer<'a> = &'a dyn Fn(&[String]) -> usize;

trait TableSource {
    /// Finds the header, and with it the delimiter or worksheet that `read_rows` uses.
    fn find_header(&mut self, score_header: HeaderScorer) -> Result<Header, FileError>;

    /// Reads the cells at `column_indexes` of each row below `header`, omitting rows where all are empty.
    fn read_rows(&mut self, header: &Header, column_indexes: &[usize]) -> Result<Vec<Row>, FileError>;
}

impl TableFile {
    /// Reads `columns`, in whichever order the file has them, and ignores its other columns.
    pub fn read_table<'a>(&'a self, columns: &[Column<'a>]) -> Result<Table<'a>, RowErrors> {
        self.read_columns(columns).map_err(|error| RowErrors::from_error(&self.name, error))
    }

    /// Finds the row that `score_header` rates highest, for a file whose columns are unknown.
    pub fn find_header(&self, score_header: HeaderScorer) -> Result<Header, RowErrors> {
        let header = self.open_source().and_then(|mut source| source.find_header(score_header));
        header.map_err(|error| RowErrors::from_error(&self.name, error))
    }

    fn read_columns<'a>(&'a self, columns: &[Column<'a>]) -> Result<Table<'a>, FileError> {
        let mut source = self.open_source()?;
        let header = source.find_header(&|labels| count_known_columns(labels, columns))?;
        let located_columns = header.locate_columns(columns)?;
        let column_indexes: Vec<usize> = located_columns.iter().map(|column| column.index).collect();
        let rows = source.read_rows(&header, &column_indexes)?;
        Ok(Table::new(&self.name, located_columns, rows))
    }

    fn open_source(&self) -> Result<Box<dyn TableSource + '_>, FileError> {
        if self.bytes.len() > MAX_FILE_BYTES {
            return Err(FileError::new(describe_oversized_file()));
        }
        if self.bytes.starts_with(COMPOUND_FILE_SIGNATURE) {
            return Err(FileError::new(errors::describe_unreadable_workbook()));
        }
        if self.bytes.starts_with(ZIP_SIGNATURE) {
            return Ok(Box::new(XlsxSource::from_bytes(&self.bytes)?));
        }
        Ok(Box::new(CsvSource::from_bytes(&self.bytes, self.encoding)?))
    }
}
