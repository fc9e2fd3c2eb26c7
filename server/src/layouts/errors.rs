use super::definitions::MAX_LANDMARK_COUNT;
use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn describe_repeated_space(first_row_number: usize) -> LocalizedText {
    LocalizedText::new(
        format!("This space is already defined in row {first_row_number}."),
        format!("このスペースは{first_row_number}行目と重複しています。"),
    )
}

pub fn describe_invalid_side() -> LocalizedText {
    LocalizedText::new(
        "Enter one letter other than x, such as a or b, or leave the cell empty.",
        "aやbなど、x以外の英字1文字を入力するか、空欄にしてください。",
    )
}

pub fn describe_invalid_landmark_kind() -> LocalizedText {
    LocalizedText::new(
        "Enter entrance, restroom, desk or obstacle.",
        "「入口」「トイレ」「受付」「障害物」のいずれかを入力してください。",
    )
}

pub fn describe_unknown_hall(hall: &str) -> LocalizedText {
    LocalizedText::new(
        format!("The layout has no hall named \"{hall}\"."),
        format!("配置図にホール「{hall}」がありません。"),
    )
}

pub fn describe_excess_landmarks() -> LocalizedText {
    LocalizedText::new(
        format!("An event can have at most {MAX_LANDMARK_COUNT} landmarks."),
        format!("目印は1イベントにつき{MAX_LANDMARK_COUNT}件までです。"),
    )
}

pub fn too_many_landmarks() -> ApiError {
    ApiError::invalid("too_many_landmarks", describe_excess_landmarks())
}

pub fn unknown_hall(hall: &str) -> ApiError {
    ApiError::invalid("unknown_hall", describe_unknown_hall(hall))
}

pub fn repeated_block(label: &str) -> ApiError {
    let text = LocalizedText::new(
        format!("The block \"{label}\" is listed twice."),
        format!("ブロック「{label}」が重複しています。"),
    );
    ApiError::invalid("repeated_block", text).with_field("blocks")
}

pub fn displacement_not_allowed(displaced_count: usize) -> ApiError {
    let text = LocalizedText::new(
        format!(
            "Placed circles would lose a space ({displaced_count} in total). Review and confirm them first."
        ),
        format!(
            "配置済みの{displaced_count}サークルがスペースを失います。内容を確認してから実行してください。"
        ),
    );
    ApiError::conflict("displacement_not_allowed", text)
}
