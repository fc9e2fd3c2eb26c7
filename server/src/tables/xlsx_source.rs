//! Streams a worksheet's cells. `worksheet_range` would allocate the whole rectangle up to a stray cell.

use std::cmp::Reverse;
use std::collections::BTreeMap;
use std::io::{self, Cursor, Read};

use calamine::{Data, DataRef, DataType, Dimensions, Reader, SheetType, SheetVisible, Xlsx};
use itertools::Itertools;
use zip::ZipArchive;

use super::header::Header;
use super::row_errors::FileError;
use super::rows::{Row, clean_cell};
use super::{HEADER_SEARCH_ROW_COUNT, HeaderScorer, MAX_FILE_BYTES, MAX_ROW_COUNT, TableSource, errors};

const MAX_DECOMPRESSED_BYTES: u64 = 200 * 1024 * 1024;

type CellsByRowNumber = BTreeMap<usize, Vec<String>>;

pub struct XlsxSource<'a> {
    workbook: Xlsx<Cursor<&'a [u8]>>,
    sheet_name: String,
}

impl<'a> XlsxSource<'a> {
    pub fn from_bytes(bytes: &'a [u8]) -> Result<Self, FileError> {
        check_decompressed_size(bytes)?;
        let workbook = Xlsx::new(Cursor::new(bytes)).map_err(convert_read_error)?;
        Ok(Self { workbook, sheet_name: String::new() })
    }

    fn list_visible_sheets(&self) -> Vec<String> {
        self.workbook
            .sheets_metadata()
            .iter()
            .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
            .map(|sheet| sheet.name.clone())
            .collect()
    }

    fn read_leading_rows(&mut self, sheet_name: &str) -> Result<Vec<Row>, FileError> {
        let mut reader = self.workbook.worksheet_cells_reader(sheet_name).map_err(convert_read_error)?;
        let mut rows = CellsByRowNumber::new();
        while let Some(cell) = reader.next_cell().map_err(convert_read_error)? {
            let (row_number, column_index) = convert_position(cell.get_position());
            let text = format_cell(cell.get_value());
            if text.is_empty() || column_index >= Header::MAX_LABEL_COUNT {
                continue;
            }
            if rows.len() == HEADER_SEARCH_ROW_COUNT && !rows.contains_key(&row_number) {
                break;
            }
            let cells = rows.entry(row_number).or_default();
            cells.resize(cells.len().max(column_index + 1), String::new());
            cells[column_index] = text;
        }
        Ok(collect_rows(rows))
    }

    fn read_cells(
        &mut self,
        header: &Header,
        column_indexes: &[usize],
    ) -> Result<CellsByRowNumber, FileError> {
        let mut reader =
            self.workbook.worksheet_cells_reader(&self.sheet_name).map_err(convert_read_error)?;
        let mut rows = CellsByRowNumber::new();
        let mut text_byte_count = 0;
        while let Some(cell) = reader.next_cell().map_err(convert_read_error)? {
            let (row_number, column_index) = convert_position(cell.get_position());
            if row_number <= header.row_number || !column_indexes.contains(&column_index) {
                continue;
            }
            let text = format_cell(cell.get_value());
            if text.is_empty() {
                continue;
            }
            if cell.get_value().is_error() {
                let label = &header.labels[column_index];
                return Err(FileError::in_cell(row_number, label, &text, errors::describe_formula_error()));
            }
            // Many cells can refer to one shared string, so the file's size does not bound their text.
            text_byte_count += text.len();
            if text_byte_count > MAX_FILE_BYTES {
                return Err(FileError::new(errors::describe_oversized_workbook()));
            }
            let cells = rows.entry(row_number).or_insert_with(|| vec![String::new(); column_indexes.len()]);
            for cell_index in column_indexes.iter().positions(|&index| index == column_index) {
                cells[cell_index].clone_from(&text);
            }
            if rows.len() > MAX_ROW_COUNT {
                return Err(FileError::new(errors::describe_excess_rows()));
            }
        }
        Ok(rows)
    }
}

impl TableSource for XlsxSource<'_> {
    fn find_header(&mut self, score_header: HeaderScorer) -> Result<Header, FileError> {
        let mut candidates = Vec::new();
        for sheet_name in self.list_visible_sheets() {
            let header = Header::choose_row(self.read_leading_rows(&sheet_name)?, score_header);
            candidates.extend(header.map(|header| (sheet_name, header)));
        }
        let mut candidates = candidates.into_iter().sorted_by_key(|(_, header)| Reverse(header.score));
        let (sheet_name, header) =
            candidates.next().ok_or_else(|| FileError::new(errors::describe_empty_file()))?;
        // Reading only the first of several equal sheets, such as one per day, would lose rows silently.
        if let Some((other_name, other_header)) = candidates.next()
            && header.score > 0
            && other_header.score == header.score
        {
            return Err(FileError::new(errors::describe_ambiguous_sheets(&sheet_name, &other_name)));
        }
        self.sheet_name = sheet_name;
        Ok(header)
    }

    fn read_rows(&mut self, header: &Header, column_indexes: &[usize]) -> Result<Vec<Row>, FileError> {
        let mut rows = self.read_cells(header, column_indexes)?;
        for range in self.workbook.merge_cells_by_sheet_name(&self.sheet_name).map_err(convert_read_error)? {
            fill_merged_cells(&mut rows, range, column_indexes);
        }
        Ok(collect_rows(rows))
    }
}

/// Decompresses and counts every entry, because the sizes that an archive declares can be wrong.
fn check_decompressed_size(bytes: &[u8]) -> Result<(), FileError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(convert_read_error)?;
    let mut remaining_bytes = MAX_DECOMPRESSED_BYTES;
    for entry_index in 0..archive.len() {
        let entry = archive.by_index(entry_index).map_err(convert_read_error)?;
        remaining_bytes -=
            io::copy(&mut entry.take(remaining_bytes), &mut io::sink()).map_err(convert_read_error)?;
        if remaining_bytes == 0 {
            return Err(FileError::new(errors::describe_oversized_workbook()));
        }
    }
    Ok(())
}

/// Copies the value of a merged `range`, which only its first cell stores, to the rows below that cell.
fn fill_merged_cells(rows: &mut CellsByRowNumber, range: Dimensions, column_indexes: &[usize]) {
    let (first_row_number, column_index) = convert_position(range.start);
    let (last_row_number, _) = convert_position(range.end);
    let Some(cell_index) = column_indexes.iter().position(|&index| index == column_index) else { return };
    let Some(text) = rows.get(&first_row_number).map(|cells| cells[cell_index].clone()) else { return };
    for (_, cells) in rows.range_mut(first_row_number..=last_row_number.max(first_row_number)) {
        cells[cell_index].clone_from(&text);
    }
}

fn format_cell(value: &DataRef) -> String {
    match value {
        DataRef::DateTime(_) | DataRef::DateTimeIso(_) if let Some(date) = value.as_date() => {
            date.to_string()
        }
        _ => clean_cell(&Data::from(value.clone()).to_string()),
    }
}

/// Converts calamine's 0-based position to a row number and a column index.
fn convert_position((row_index, column_index): (u32, u32)) -> (usize, usize) {
    (row_index as usize + 1, column_index as usize)
}

fn collect_rows(rows: CellsByRowNumber) -> Vec<Row> {
    rows.into_iter().map(|(number, cells)| Row { number, cells }).collect()
}

fn convert_read_error(error: impl std::error::Error) -> FileError {
    tracing::debug!(%error, "failed to read an XLSX file");
    FileError::new(errors::describe_unreadable_workbook())
}
