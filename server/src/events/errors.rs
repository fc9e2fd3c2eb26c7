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

pub fn event_creation_forbidden() -> ApiError {
    ApiError::forbidden(
        "event_creation_forbidden",
        LocalizedText::new(
            "Only organizers and administrators can create events.",
            "イベントを作成できるのは主催者と管理者のみです。",
        ),
    )
}

pub fn event_not_published() -> ApiError {
    ApiError::conflict(
        "event_not_published",
        LocalizedText::new(
            "Only a published event can be finished.",
            "終了にできるのは公開中のイベントのみです。",
        ),
    )
}

pub fn application_window_missing() -> ApiError {
    ApiError::invalid(
        "application_window_missing",
        LocalizedText::new(
            "Set when applications open and close.",
            "申込の開始日時と締切日時を設定してください。",
        ),
    )
    .with_field("applyClosesAt")
}

pub fn bank_account_missing() -> ApiError {
    ApiError::invalid(
        "bank_account_missing",
        LocalizedText::new(
            "Add the bank account that receives the fees.",
            "参加費の振込先口座を登録してください。",
        ),
    )
    .with_field("bankAccount")
}

pub fn day_in_use(day: i32) -> ApiError {
    ApiError::conflict(
        "day_in_use",
        LocalizedText::new(
            format!("Day {day} can't be removed, because it has circles or applications."),
            format!("{day}日目にはサークルまたは申込があるため、会期を短くできません。"),
        ),
    )
    .with_field("endDate")
}
