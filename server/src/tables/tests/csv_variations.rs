use super::*;

const CLEAN_CSV: &str = "name,space_code\n星の 栞,\"A-01a,b\"\nTales & Co.,A-02\n";

#[test]
fn clean_file_is_read() {
    assert_eq!(read_rows(CLEAN_CSV), CLEAN_ROWS);
}

#[test]
fn byte_order_mark_is_ignored() {
    assert_eq!(read_rows(format!("\u{FEFF}{CLEAN_CSV}")), CLEAN_ROWS);
}

#[test]
fn crlf_line_endings_are_accepted() {
    assert_eq!(read_rows(CLEAN_CSV.replace('\n', "\r\n")), CLEAN_ROWS);
}

#[test]
fn semicolons_are_accepted() {
    assert_eq!(read_rows("name;space_code\n星の 栞;A-01a,b\nTales & Co.;A-02"), CLEAN_ROWS);
}

#[test]
fn tabs_are_accepted() {
    assert_eq!(read_rows("name\tspace_code\n星の 栞\tA-01a,b\nTales & Co.\tA-02"), CLEAN_ROWS);
}

#[test]
fn header_case_and_spacing_are_ignored() {
    assert_eq!(read_rows(CLEAN_CSV.replace("name,space_code", "NAME, Space Code")), CLEAN_ROWS);
}

#[test]
fn japanese_headers_are_accepted() {
    assert_eq!(read_rows(CLEAN_CSV.replace("name,space_code", "サークル名,ｽﾍﾟｰｽ")), CLEAN_ROWS);
}

#[test]
fn requirement_markers_in_headers_are_ignored() {
    for header in [
        "Name *,Space code (optional)",
        "【必須】サークル名,スペース（任意）",
        "サークル名［必須］,スペース[任意]",
    ] {
        assert_eq!(read_rows(CLEAN_CSV.replace("name,space_code", header)), CLEAN_ROWS, "{header}");
    }
}

#[test]
fn white_space_around_values_is_removed() {
    assert_eq!(read_rows("name,space_code\n　星の 栞 ,\" A-01a,b\" \n Tales & Co.\u{A0}, A-02"), CLEAN_ROWS);
}

#[test]
fn column_order_is_ignored() {
    assert_eq!(read_rows("space_code,name\n\"A-01a,b\",星の 栞\nA-02,Tales & Co."), CLEAN_ROWS);
}

#[test]
fn extra_columns_are_ignored() {
    assert_eq!(
        read_rows("No.,name,memo,space_code\n1,星の 栞,paid,\"A-01a,b\"\n2,Tales & Co.,,A-02"),
        CLEAN_ROWS
    );
}

#[test]
fn empty_rows_are_skipped() {
    assert_eq!(read_rows(CLEAN_CSV.replace('\n', "\n\n , \n")), CLEAN_ROWS);
}

#[test]
fn title_above_the_header_is_skipped() {
    assert_eq!(read_rows(format!("Summer Fair, circle list\nUpdated 1 June\n\n{CLEAN_CSV}")), CLEAN_ROWS);
}

#[test]
fn line_break_inside_a_cell_becomes_a_space() {
    assert_eq!(read_rows(CLEAN_CSV.replace("星の 栞", "\"星の\r\n栞\n\"")), CLEAN_ROWS);
}

#[test]
fn repeated_header_row_is_skipped() {
    assert_eq!(read_rows(CLEAN_CSV.replace("Tales", "name,space_code\nTales")), CLEAN_ROWS);
}

#[test]
fn trailing_delimiter_on_every_row_is_ignored() {
    assert_eq!(read_rows("name,space_code\n星の 栞,\"A-01a,b\",\nTales & Co.,A-02,\n"), CLEAN_ROWS);
}

#[test]
fn separate_voicing_mark_is_composed() {
    assert_eq!(read_rows("name\nやまた\u{3099}"), ["やまだ|"]);
}

#[test]
fn variant_kanji_is_kept() {
    assert_eq!(read_rows("name\n\u{FA19}田"), ["\u{FA19}田|"]);
}

#[test]
fn variant_kanji_is_kept_beside_a_separate_voicing_mark() {
    assert_eq!(read_rows("name\n\u{FA19}田やまた\u{3099}"), ["\u{FA19}田やまだ|"]);
}

#[test]
fn quotes_inside_values_are_kept() {
    let text = "name\n\"\"\"Moon\"\", \"\"Sun\"\"\"\n12\" Records\n";

    assert_eq!(read_rows(text), ["\"Moon\", \"Sun\"|", "12\" Records|"]);
}

#[test]
fn shift_jis_is_decoded_when_chosen() {
    let (bytes, _, _) = encoding_rs::SHIFT_JIS.encode(CLEAN_CSV);
    let file = TableFile { encoding: TextEncoding::ShiftJis, ..build_file(bytes) };

    assert_eq!(try_read_rows(&file).unwrap(), CLEAN_ROWS);
}
