use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn organizer_required() -> ApiError {
    ApiError::forbidden(
        "organizer_required",
        LocalizedText::new(
            "Only the event's organizers can do this.",
            "この操作はイベントの主催者のみ行えます。",
        ),
    )
}
