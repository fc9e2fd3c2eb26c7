use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn describe_space_in_other_row(code: &str, day: i32, row_number: usize) -> LocalizedText {
    LocalizedText::new(
        format!("{code} is already assigned on day {day}, in row {row_number}."),
        format!("{day}日目の「{code}」は{row_number}行目と重複しています。"),
    )
}

pub fn describe_occupied_space(code: &str, day: i32, circle_name: &str) -> LocalizedText {
    LocalizedText::new(
        format!("{code} is already assigned to {circle_name} on day {day}."),
        format!("{day}日目の「{code}」には、すでに「{circle_name}」が配置されています。"),
    )
}

pub fn describe_repeated_circle(day: i32, row_number: usize) -> LocalizedText {
    LocalizedText::new(
        format!(
            "This circle is already listed for day {day}, in row {row_number}. Write all its spaces in one cell."
        ),
        format!(
            "このサークルの{day}日目は{row_number}行目と重複しています。複数のスペースは1つのセルにまとめてください。"
        ),
    )
}

pub fn describe_unnamed_circle() -> LocalizedText {
    LocalizedText::new(
        "This row names no circle. Fill in a column headed application_id, external_id or name.",
        "この行にはサークルの指定がありません。「申込ID」「外部ID」「サークル名」のいずれかの列に入力してください。",
    )
}

pub fn describe_unknown_circle() -> LocalizedText {
    LocalizedText::new(
        "No such circle takes part on this day. Enter the application ID, external ID or name of an accepted or imported circle.",
        "この日に参加するサークルが見つかりません。当選または取り込み済みのサークルの申込ID、外部ID、サークル名のいずれかを入力してください。",
    )
}

pub fn describe_ambiguous_circle() -> LocalizedText {
    LocalizedText::new(
        "Several circles match this value. Add the day, or an application ID or external ID that only one of them has.",
        "該当するサークルが複数あります。参加日か、1つのサークルに特定できる申込IDまたは外部IDを入力してください。",
    )
}

pub fn describe_unknown_space_id(day: i32) -> LocalizedText {
    LocalizedText::new(
        format!("Choose spaces that the layout has on day {day}."),
        format!("{day}日目の配置図にあるスペースを選んでください。"),
    )
}

pub fn describe_unspecified_spaces() -> LocalizedText {
    LocalizedText::new(
        "Either choose spaces or enter a space code.",
        "スペースの選択かスペース番号の入力の、どちらか一方を行ってください。",
    )
}

pub fn invalid_spaces(reason: LocalizedText) -> ApiError {
    ApiError::invalid("invalid_spaces", reason)
}

pub fn space_occupied(code: &str, day: i32, circle_name: &str) -> ApiError {
    ApiError::conflict("space_occupied", describe_occupied_space(code, day, circle_name))
}
