use std::cmp::Reverse;

use csv::{Reader, ReaderBuilder, StringRecord};

use super::header::Header;
use super::row_errors::FileError;
use super::rows::{Row, clean_cell};
use super::{HEADER_SEARCH_ROW_COUNT, HeaderScorer, MAX_ROW_COUNT, TableSource, TextEncoding, errors};

const DELIMITERS: [u8; 3] = [b',', b';', b'\t'];
/// What a spreadsheet saves in place of a formula that failed.
const FORMULA_ERRORS: [&str; 11] = [
    "#N/A",
    "#REF!",
    "#VALUE!",
    "#NAME?",
    "#DIV/0!",
    "#NUM!",
    "#NULL!",
    "#SPILL!",
    "#スピル!",
    "#CALC!",
    "#ERROR!",
];

pub struct CsvSource {
    /// Every line ends in LF alone.
    text: String,
    delimiter: u8,
}

impl CsvSource {
    pub fn from_bytes(bytes: &[u8], encoding: TextEncoding) -> Result<Self, FileError> {
        let decoder = match encoding {
            TextEncoding::Utf8 => encoding_rs::UTF_8,
            TextEncoding::ShiftJis => encoding_rs::SHIFT_JIS,
        };
        let (text, _, had_errors) = decoder.decode(bytes);
        if had_errors {
            return Err(FileError::new(errors::describe_invalid_encoding(encoding)));
        }
        Ok(Self { text: text.replace("\r\n", "\n").replace('\r', "\n"), delimiter: DELIMITERS[0] })
    }

    fn read_leading_rows(&self, delimiter: u8) -> impl Iterator<Item = Row> {
        Records::new(&self.text, delimiter)
            .map(|record| Row {
                number: record.row_number,
                cells: record.fields.iter().take(Header::MAX_LABEL_COUNT).map(clean_cell).collect(),
            })
            .take(MAX_ROW_COUNT)
            .filter(|row| !row.is_empty())
            .take(HEADER_SEARCH_ROW_COUNT)
    }
}

impl TableSource for CsvSource {
    fn find_header(&mut self, score_header: HeaderScorer) -> Result<Header, FileError> {
        let (delimiter, header) = DELIMITERS
            .into_iter()
            .filter_map(|delimiter| {
                Header::choose_row(self.read_leading_rows(delimiter), score_header)
                    .map(|header| (delimiter, header))
            })
            .min_by_key(|(_, header)| Reverse(header.score))
            .ok_or_else(|| FileError::new(errors::describe_empty_file()))?;
        self.delimiter = delimiter;
        Ok(header)
    }

    fn read_rows(&mut self, header: &Header, column_indexes: &[usize]) -> Result<Vec<Row>, FileError> {
        let mut rows = Vec::new();
        let mut field_counts = Vec::new();
        let records = Records::new(&self.text, self.delimiter);
        for record in records.skip_while(|record| record.row_number < header.row_number) {
            if !has_valid_quotes(record.source_text, char::from(self.delimiter)) {
                return Err(FileError::in_row(record.row_number, errors::describe_invalid_quotes()));
            }
            let row = record.select_cells(column_indexes);
            if row.number == header.row_number || row.is_empty() {
                continue;
            }
            if record.fields.iter().skip(header.labels.len()).any(|field| !field.trim().is_empty()) {
                return Err(build_excess_cells_error(&row, record.fields.len(), header));
            }
            if rows.len() == MAX_ROW_COUNT {
                return Err(FileError::new(errors::describe_excess_rows()));
            }
            check_formula_errors(&row, column_indexes, header)?;
            rows.push(row);
            field_counts.push(record.fields.len());
        }
        check_field_counts(&rows, &field_counts, header)?;
        Ok(rows)
    }
}

fn check_formula_errors(row: &Row, column_indexes: &[usize], header: &Header) -> Result<(), FileError> {
    match row.cells.iter().zip(column_indexes).find(|(text, _)| FORMULA_ERRORS.contains(&text.as_str())) {
        Some((text, &index)) => {
            Err(FileError::in_cell(row.number, &header.labels[index], text, errors::describe_formula_error()))
        }
        None => Ok(()),
    }
}

/// An unquoted delimiter inside a value shifts the later cells, even if the excess cell is empty.
/// Empty excess cells are harmless only when every row has them.
fn check_field_counts(rows: &[Row], field_counts: &[usize], header: &Header) -> Result<(), FileError> {
    let shortest_count = field_counts.iter().copied().min().unwrap_or_default();
    let expected_count = shortest_count.max(header.labels.len());
    match field_counts.iter().position(|&field_count| field_count > expected_count) {
        Some(index) => Err(build_excess_cells_error(&rows[index], field_counts[index], header)),
        None => Ok(()),
    }
}

fn build_excess_cells_error(row: &Row, field_count: usize, header: &Header) -> FileError {
    FileError::in_row(row.number, errors::describe_excess_cells(field_count, header.labels.len()))
}

/// Checks that every field of `record_text` that starts with a quote also ends with one. The csv crate
/// accepts an unclosed quote, and silently reads the following rows into that field.
fn has_valid_quotes(record_text: &str, delimiter: char) -> bool {
    if !record_text.contains('"') {
        return true;
    }
    let mut is_inside_quotes = false;
    for segment in record_text.split(delimiter) {
        let quoted_text = match segment.strip_prefix('"') {
            _ if is_inside_quotes => segment,
            Some(quoted_text) => quoted_text,
            // The csv crate would keep a quote that follows a space as part of the value.
            None if segment.trim_start().starts_with('"') => return false,
            None => continue,
        };
        match quoted_text.replace("\"\"", "").split_once('"') {
            Some((_, trailing_text)) if !trailing_text.trim().is_empty() => return false,
            Some(_) => is_inside_quotes = false,
            None => is_inside_quotes = true,
        }
    }
    !is_inside_quotes
}

struct Record<'a> {
    row_number: usize,
    fields: StringRecord,
    source_text: &'a str,
}

impl Record<'_> {
    fn select_cells(&self, column_indexes: &[usize]) -> Row {
        let cells =
            column_indexes.iter().map(|&index| clean_cell(self.fields.get(index).unwrap_or_default()));
        Row { number: self.row_number, cells: cells.collect() }
    }
}

/// Numbers records as a spreadsheet does. The csv crate's own record count omits empty lines.
struct Records<'a> {
    text: &'a str,
    reader: Reader<&'a [u8]>,
    row_number: usize,
}

impl<'a> Records<'a> {
    fn new(text: &'a str, delimiter: u8) -> Self {
        let reader = ReaderBuilder::new()
            .has_headers(false)
            .flexible(true)
            .delimiter(delimiter)
            .from_reader(text.as_bytes());
        Self { text, reader, row_number: 0 }
    }
}

impl<'a> Iterator for Records<'a> {
    type Item = Record<'a>;

    fn next(&mut self) -> Option<Record<'a>> {
        let start_offset = self.reader.position().byte() as usize;
        let mut fields = StringRecord::new();
        let has_record = self
            .reader
            .read_record(&mut fields)
            .expect("a flexible reader cannot fail on UTF-8 text in memory");
        if !has_record {
            return None;
        }
        let end_offset = self.reader.position().byte() as usize;
        let consumed_text =
            self.text.get(start_offset..end_offset).expect("records end at character boundaries");
        let source_text = consumed_text.trim_start_matches('\n');
        let empty_line_count = consumed_text.len() - source_text.len();
        self.row_number += empty_line_count + 1;
        Some(Record { row_number: self.row_number, fields, source_text })
    }
}
