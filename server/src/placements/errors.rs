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
