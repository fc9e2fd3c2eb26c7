use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn too_many_edits(limit: usize) -> ApiError {
    ApiError::invalid(
        "too_many_edits",
        LocalizedText::new(
            format!("At most {limit} changes can be sent at once."),
            format!("一度に送信できる変更は{limit}件までです。"),
        ),
    )
    .with_field("edits")
}

pub fn invalid_edit(text: LocalizedText) -> ApiError {
    ApiError::invalid("invalid_edit", text)
}

pub fn malformed_edit() -> ApiError {
    invalid_edit(LocalizedText::new("This change could not be read.", "この変更を読み取れませんでした。"))
}

pub fn timestamp_in_future() -> ApiError {
    ApiError::invalid(
        "timestamp_in_future",
        LocalizedText::new(
            "This phone's clock is ahead. Check its date and time.",
            "端末の時計が進んでいます。日付と時刻の設定を確認してください。",
        ),
    )
}

pub fn participation_not_found() -> ApiError {
    ApiError::invalid(
        "participation_not_found",
        LocalizedText::new(
            "This circle is not in the catalog.",
            "このサークルはカタログに掲載されていません。",
        ),
    )
}

pub fn check_limit_reached(limit: i64) -> ApiError {
    ApiError::invalid(
        "check_limit_reached",
        LocalizedText::new(
            format!("You can check up to {limit} circles per event."),
            format!("チェックできるサークルは1イベントにつき{limit}件までです。"),
        ),
    )
}

pub fn item_limit_reached(limit: i64) -> ApiError {
    ApiError::invalid(
        "item_limit_reached",
        LocalizedText::new(
            format!("You can add up to {limit} shopping items per event, including removed ones."),
            format!("買い物リストに追加できるのは、削除したものを含めて1イベントにつき{limit}件までです。"),
        ),
    )
}
