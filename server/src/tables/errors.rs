use itertools::Itertools;

use super::{Column, MAX_FILE_MEGABYTES, TextEncoding};
use crate::language::LocalizedText;

pub fn describe_oversized_file() -> LocalizedText {
    LocalizedText::new(
        format!("The file is larger than the limit of {MAX_FILE_MEGABYTES} MB."),
        format!("ファイルが上限の{MAX_FILE_MEGABYTES}MBを超えています。"),
    )
}

pub fn describe_oversized_workbook() -> LocalizedText {
    LocalizedText::new(
        "The workbook holds too much data. Remove the sheets and columns that are not needed.",
        "ブックのデータ量が多すぎます。不要なシートや列を削除してください。",
    )
}

pub fn describe_excess_rows() -> LocalizedText {
    LocalizedText::new(
        "The file has more than the limit of 100,000 rows.",
        "行数が上限の100,000行を超えています。",
    )
}

pub fn describe_empty_file() -> LocalizedText {
    LocalizedText::new("The file is empty.", "ファイルが空です。")
}

pub fn describe_invalid_encoding(encoding: TextEncoding) -> LocalizedText {
    let (chosen, other) = match encoding {
        TextEncoding::Utf8 => ("UTF-8", "Shift_JIS"),
        TextEncoding::ShiftJis => ("Shift_JIS", "UTF-8"),
    };
    LocalizedText::new(
        format!("The file is not {chosen} text. Choose the encoding {other} and try again."),
        format!("{chosen}として読み込めませんでした。文字コードに{other}を選んで、もう一度お試しください。"),
    )
}

pub fn describe_unreadable_workbook() -> LocalizedText {
    LocalizedText::new(
        "The workbook cannot be read. Save it as XLSX without a password, or as CSV.",
        "ブックを読み込めませんでした。パスワードなしのXLSX形式か、CSV形式で保存してください。",
    )
}

pub fn describe_ambiguous_sheets(first_name: &str, second_name: &str) -> LocalizedText {
    LocalizedText::new(
        format!(
            "The sheets \"{first_name}\" and \"{second_name}\" both have these columns. Combine them, or hide one."
        ),
        format!(
            "シート「{first_name}」と「{second_name}」の両方に対象の列があります。1つにまとめるか、片方を非表示にしてください。"
        ),
    )
}

pub fn describe_formula_error() -> LocalizedText {
    LocalizedText::new("The cell's formula has an error.", "セルの数式がエラーになっています。")
}

pub fn describe_invalid_quotes() -> LocalizedText {
    LocalizedText::new(
        "A quotation mark (\") is not closed, or does not enclose the whole cell.",
        "引用符（\"）が閉じられていないか、セル全体を囲んでいません。",
    )
}

pub fn describe_excess_cells(cell_count: usize, header_cell_count: usize) -> LocalizedText {
    LocalizedText::new(
        format!(
            "The row has {cell_count} cells, but the header has {header_cell_count}. \
             Put quotation marks (\") around a value that contains the separator."
        ),
        format!(
            "見出しは{header_cell_count}列ですが、この行は{cell_count}列あります。区切り文字を含む値は引用符（\"）で囲んでください。"
        ),
    )
}

pub fn describe_missing_columns(columns: &[&Column]) -> LocalizedText {
    let english_labels = columns.iter().map(|column| column.name).join(", ");
    let japanese_labels = columns.iter().map(|column| column.get_japanese_label()).join("、");
    LocalizedText::new(
        format!("The header lacks these columns: {english_labels}."),
        format!("見出し行に次の列がありません：{japanese_labels}"),
    )
}

pub fn describe_repeated_column(label: &str) -> LocalizedText {
    LocalizedText::new(
        format!("The header has the column \"{label}\" twice. Rename or remove one."),
        format!("見出し行に「{label}」列が2つあります。片方の名前を変えるか、削除してください。"),
    )
}

pub fn describe_control_character() -> LocalizedText {
    LocalizedText::new("Remove the invisible control character.", "表示されない制御文字を削除してください。")
}
