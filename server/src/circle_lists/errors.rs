use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn describe_differing_detail(first_row_number: usize) -> LocalizedText {
    LocalizedText::new(
        format!("Row {first_row_number} has the same external ID, but another value in this column."),
        format!("{first_row_number}行目と外部IDが同じですが、この列の値が異なります。"),
    )
}

pub fn describe_ambiguous_name(label: &str) -> LocalizedText {
    LocalizedText::new(
        format!(
            "The column \"{label}\" could hold people's names, because another column seems to name the circles. \
             Rename the column of the circles' names \"circle_name\"."
        ),
        format!(
            "サークル名らしい列がほかにあるため、「{label}」列は人名の可能性があります。サークル名の列の見出しを「サークル名」に変更してください。"
        ),
    )
}

pub fn describe_real_name_reading(label: &str) -> LocalizedText {
    LocalizedText::new(
        format!(
            "The column \"{label}\" could hold the readings of real names, which would be published with the pen \
             names. Delete it, or rename it \"pen_name_kana\" if it holds the pen names' readings."
        ),
        format!(
            "「{label}」列は本名の読みの可能性があり、ペンネームとともに公開されます。列を削除するか、ペンネームの読みの場合は見出しを「ペンネームの読み」に変更してください。"
        ),
    )
}

pub fn describe_ambiguous_reading(label: &str) -> LocalizedText {
    LocalizedText::new(
        format!(
            "The column \"{label}\" could hold the readings of people's names, and readings are public. Rename \
             the circles' reading column \"circle_name_kana\". If the file has none, delete \"{label}\"."
        ),
        format!(
            "「{label}」列は人名の読みの可能性があります。読みは公開されるため、サークル名の読みの列は見出しを「サークル名の読み」に変更してください。該当する列がない場合は、「{label}」列を削除してください。"
        ),
    )
}

pub fn describe_totals_row() -> LocalizedText {
    LocalizedText::new(
        "This looks like a row of totals. Delete the totals and any subtotals. If it is a circle, add its \
         reading or genre.",
        "合計の行のようです。合計と小計の行を削除してください。サークルの場合は、読みまたはジャンルを入力してください。",
    )
}

pub fn withdrawals_not_allowed(withdrawal_count: usize) -> ApiError {
    let text = LocalizedText::new(
        format!(
            "Circles missing from the file would be withdrawn ({withdrawal_count} in total). Review and confirm them first."
        ),
        format!(
            "ファイルにない{withdrawal_count}サークルが参加取り消しになります。内容を確認してから実行してください。"
        ),
    );
    ApiError::conflict("withdrawals_not_allowed", text)
}
