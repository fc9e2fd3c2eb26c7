use rust_xlsxwriter::{ExcelDateTime, Format, Formula, Workbook, Worksheet};

use super::*;

fn build_sheet(rows: &[&[&str]]) -> Worksheet {
    let mut sheet = Worksheet::new();
    sheet.write_row_matrix(0, 0, rows.iter().map(|row| row.iter().copied())).unwrap();
    sheet
}

fn build_clean_sheet() -> Worksheet {
    build_sheet(&[&["name", "space_code"], &["星の\n栞", "A-01a,b"], &[], &[" Tales & Co. ", "A-02"]])
}

fn save_workbook(sheets: impl IntoIterator<Item = Worksheet>) -> Vec<u8> {
    let mut workbook = Workbook::new();
    sheets.into_iter().for_each(|sheet| workbook.push_worksheet(sheet));
    workbook.save_to_buffer().unwrap()
}

#[test]
fn workbook_gives_the_same_rows_as_csv() {
    assert_eq!(read_rows(save_workbook([build_clean_sheet()])), CLEAN_ROWS);
}

#[test]
fn cover_sheet_is_skipped() {
    let cover = build_sheet(&[&["Summer Fair"], &["Fill in the next sheet."]]);

    assert_eq!(read_rows(save_workbook([cover, build_clean_sheet()])), CLEAN_ROWS);
}

#[test]
fn hidden_sheet_is_skipped() {
    let mut hidden = build_sheet(&[&["name", "space_code"], &["Last year", "A-09"]]);
    hidden.set_hidden(true);
    let mut visible = build_clean_sheet();
    visible.set_active(true);

    assert_eq!(read_rows(save_workbook([hidden, visible])), CLEAN_ROWS);
}

#[test]
fn two_sheets_with_the_same_columns_are_refused() {
    assert_eq!(
        read_error(save_workbook([build_clean_sheet(), build_clean_sheet()])),
        "circles: The sheets \"Sheet1\" and \"Sheet2\" both have these columns. Combine them, or hide one."
    );
}

#[test]
fn stray_cell_in_the_last_column_is_ignored() {
    let mut sheet = build_clean_sheet();
    sheet.write(1_000_000, 16_383, "note").unwrap();

    assert_eq!(read_rows(save_workbook([sheet])), CLEAN_ROWS);
}

#[test]
fn merged_cell_fills_each_of_its_rows() {
    let mut sheet = build_sheet(&[&["name", "space_code"], &["", "A-01"], &["", "A-02"]]);
    sheet.merge_range(1, 0, 2, 0, "星の栞", &Format::new()).unwrap();

    assert_eq!(read_rows(save_workbook([sheet])), ["星の栞|A-01", "星の栞|A-02"]);
}

#[test]
fn numbers_and_dates_become_plain_text() {
    let mut sheet = build_sheet(&[&["name", "space_code"]]);
    let date = ExcelDateTime::from_ymd(2027, 8, 14).unwrap();
    sheet.write(1, 0, 1984).unwrap();
    sheet.write_with_format(1, 1, &date, &Format::new().set_num_format("m/d/yy")).unwrap();

    assert_eq!(read_rows(save_workbook([sheet])), ["1984|2027-08-14"]);
}

#[test]
fn formula_error_names_its_cell() {
    let mut sheet = build_sheet(&[&["name"]]);
    sheet.write(1, 0, Formula::new("=NA()").set_result("#N/A")).unwrap();

    assert_eq!(
        read_error(save_workbook([sheet])),
        "circles, row 2, column name, value \"#N/A\": The cell's formula has an error."
    );
}

#[test]
fn truncated_workbook_is_refused() {
    let mut bytes = save_workbook([build_clean_sheet()]);
    bytes.truncate(bytes.len() / 2);

    assert_eq!(
        read_error(bytes),
        "circles: The workbook cannot be read. Save it as XLSX without a password, or as CSV."
    );
}

#[test]
fn repeated_shared_string_counts_against_the_size_limit() {
    let mut sheet = build_sheet(&[&["name"]]);
    let long_text = "a".repeat(32_000);
    sheet.write_column(1, 0, vec![long_text.as_str(); 700]).unwrap();

    assert!(read_error(save_workbook([sheet])).starts_with("circles: The workbook holds too much data."));
}
