//! CSV files that spreadsheet programs open correctly and safely.

use std::borrow::Cow;

use actix_web::HttpResponse;
use actix_web::http::header::ContentDisposition;

/// Without it, Japanese Excel reads the file as Shift_JIS.
const UTF8_BOM: &str = "\u{FEFF}";
/// Japanese Excel also accepts the full-width forms.
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

pub fn encode_csv<Row: IntoIterator<Item = String>>(
    rows: impl IntoIterator<Item = Row>,
) -> anyhow::Result<Vec<u8>> {
    // Quoting every cell keeps it whole in locales where the separator is a semicolon.
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .quote_style(csv::QuoteStyle::Always)
        .from_writer(Vec::from(UTF8_BOM));
    for row in rows {
        for cell in row {
            writer.write_field(escape_formula(&cell).as_bytes())?;
        }
        writer.write_record(None::<&[u8]>)?;
    }
    Ok(writer.into_inner()?)
}

pub fn build_csv_response(file_name: String, bytes: Vec<u8>) -> HttpResponse {
    HttpResponse::Ok()
        .content_type(mime::TEXT_CSV_UTF_8)
        .insert_header(ContentDisposition::attachment(file_name))
        .body(bytes)
}

fn escape_formula(cell: &str) -> Cow<'_, str> {
    if cell.trim_start().starts_with(FORMULA_PREFIXES) {
        return format!("'{cell}").into();
    }
    cell.into()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn prefixes_a_cell_that_could_run_as_a_formula() {
        let cells = ["=1+1", "+α", "-A1", "@SUM(A1)", "＝1", "\t=1"].map(escape_formula);

        assert_eq!(cells, ["'=1+1", "'+α", "'-A1", "'@SUM(A1)", "'＝1", "'\t=1"]);
    }

    #[test]
    fn leaves_other_cells_unchanged() {
        assert_eq!(["星屑ランプ", "a=b", ""].map(escape_formula), ["星屑ランプ", "a=b", ""]);
    }
}
