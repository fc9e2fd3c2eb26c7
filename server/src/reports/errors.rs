use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn cannot_report_own_content() -> ApiError {
    ApiError::invalid(
        "cannot_report_own_content",
        LocalizedText::new("You can't report your own content.", "自分の投稿は通報できません。"),
    )
}

pub fn report_already_resolved() -> ApiError {
    ApiError::conflict(
        "report_already_resolved",
        LocalizedText::new("This report has already been handled.", "この通報はすでに対応済みです。"),
    )
}
