use super::*;
use crate::language::Language;

#[test]
fn cell_error_names_file_row_column_and_value() {
    assert_eq!(
        read_error("Name\nabcdefghijklmnopqrstu"),
        "circles, row 2, column Name, value \"abcdefghijklmnopqrstu\": Use at most 20 characters."
    );
}

#[test]
fn cell_error_has_a_japanese_message() {
    let errors = try_read_rows(&build_file("サークル名,スペース\n,A-01")).unwrap_err();

    assert_eq!(errors.build_summary().japanese, "circles 2行目、サークル名列の「」: 値を入力してください。");
}

#[test]
fn row_numbers_count_empty_rows_but_not_line_breaks_inside_cells() {
    let text = "Title\r\n\r\nname,space_code\r\n\"Two\r\nlines\",A-01\r\n\r\n,A-02\r\n,A-03";

    let errors = try_read_rows(&build_file(text)).unwrap_err().list_errors(Language::En);

    assert_eq!(errors.iter().map(|error| error.row).collect::<Vec<_>>(), [Some(6), Some(7)]);
}

#[test]
fn errors_beyond_1000_are_counted_but_not_listed() {
    let errors =
        try_read_rows(&build_file(format!("name,space_code\n{}", ",A-01\n".repeat(1001)))).unwrap_err();

    assert_eq!(errors.list_errors(Language::En).len(), 1000);
    assert!(errors.build_summary().english.ends_with("(1001 errors in total)"));
}

#[test]
fn unclosed_quote_names_its_row() {
    assert!(read_error("name\nOne\n\"Two\nThree\n").starts_with("circles, row 3: A quotation mark"));
}

#[test]
fn unclosed_quote_before_a_quoted_cell_names_its_row() {
    assert!(read_error("name\n\"One\nTwo\n\"Three\"\n").starts_with("circles, row 2: A quotation mark"));
}

#[test]
fn unquoted_delimiter_inside_a_value_names_its_row() {
    let text = "space_code,name,memo,genre\nA-01,One,,\nA-02a,b,Two,,\n";

    assert!(read_error(text).starts_with("circles, row 3: The row has 5 cells, but the header has 4."));
}

#[test]
fn missing_required_column_is_named() {
    assert_eq!(
        read_error("title,space_code\nOne,A-01"),
        "circles, row 1: The header lacks these columns: name."
    );
}

#[test]
fn missing_column_is_named_in_japanese() {
    let errors = try_read_rows(&build_file("スペース\nA-01")).unwrap_err();

    assert_eq!(errors.build_summary().japanese, "circles 1行目: 見出し行に次の列がありません：サークル名");
}

#[test]
fn saved_formula_error_names_its_cell() {
    assert_eq!(
        read_error("space_code,name\nA-01,#REF!"),
        "circles, row 2, column name, value \"#REF!\": The cell's formula has an error."
    );
}

#[test]
fn failed_array_formula_is_refused() {
    for text in ["#SPILL!", "#スピル!", "#CALC!"] {
        assert!(read_error(format!("name\n{text}")).ends_with("The cell's formula has an error."), "{text}");
    }
}

#[test]
fn repeated_column_is_refused() {
    assert!(
        read_error("name,Name\nOne,Two")
            .starts_with("circles, row 1: The header has the column \"name\" twice.")
    );
}

#[test]
fn nul_character_is_refused() {
    assert!(read_error("name\nOne\0").ends_with("Remove the invisible control character."));
}

#[test]
fn empty_file_is_refused() {
    assert_eq!(read_error("\n\n"), "circles: The file is empty.");
}

#[test]
fn wrong_encoding_names_the_other_choice() {
    let (bytes, _, _) = encoding_rs::SHIFT_JIS.encode("name\n星の栞");

    assert_eq!(
        read_error(bytes),
        "circles: The file is not UTF-8 text. Choose the encoding Shift_JIS and try again."
    );
}

#[test]
fn file_over_20_megabytes_is_refused() {
    assert_eq!(read_error(vec![b'a'; 20_971_521]), "circles: The file is larger than the limit of 20 MB.");
}

#[test]
fn file_with_100000_rows_is_accepted() {
    assert_eq!(read_rows(format!("name\n{}", "a\n".repeat(100_000))).len(), 100_000);
}

#[test]
fn file_with_100001_rows_is_refused() {
    assert_eq!(
        read_error(format!("name\n{}", "a\n".repeat(100_001))),
        "circles: The file has more than the limit of 100,000 rows."
    );
}
