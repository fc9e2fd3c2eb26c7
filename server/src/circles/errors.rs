use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn circle_required() -> ApiError {
    ApiError::invalid(
        "circle_required",
        LocalizedText::new("Set up your circle profile first.", "先にサークル情報を登録してください。"),
    )
}

pub fn circle_not_imported() -> ApiError {
    ApiError::forbidden(
        "circle_not_imported",
        LocalizedText::new(
            "Only this circle's representative can edit it.",
            "このサークルの情報は代表者のみ編集できます。",
        ),
    )
}

pub fn invalid_circle_ids(max_count: usize) -> ApiError {
    ApiError::invalid(
        "invalid_field",
        LocalizedText::new(
            format!("List 1 to {max_count} circle IDs, separated by commas."),
            format!("サークルIDをカンマ区切りで1〜{max_count}件指定してください。"),
        ),
    )
    .with_field("circleIds")
}
