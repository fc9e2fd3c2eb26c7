mod csv_errors;
mod csv_variations;
mod workbooks;

use super::*;

const NAME: Column = Column::required("name", &["サークル名"]);
const SPACE_CODE: Column = Column::optional("space_code", &["スペース"]);
const CLEAN_ROWS: [&str; 2] = ["星の 栞|A-01a,b", "Tales & Co.|A-02"];

fn build_file(bytes: impl Into<Vec<u8>>) -> TableFile {
    TableFile { name: "circles".to_owned(), bytes: bytes.into().into(), encoding: TextEncoding::Utf8 }
}

fn try_read_rows(file: &TableFile) -> Result<Vec<String>, RowErrors> {
    file.read_table(&[NAME, SPACE_CODE])?.parse_rows(|row| {
        let name = row.parse_cell(NAME, |text| values::parse_required_text(text, 20))?;
        Some(format!("{name}|{}", row.get_text(SPACE_CODE)))
    })
}

fn read_rows(bytes: impl Into<Vec<u8>>) -> Vec<String> {
    try_read_rows(&build_file(bytes)).unwrap()
}

fn read_error(bytes: impl Into<Vec<u8>>) -> String {
    try_read_rows(&build_file(bytes)).unwrap_err().build_summary().english
}
