use crate::error::ApiError;
use crate::language::LocalizedText;

/// Gives no reason, so that a blocked user does not learn of the block.
pub fn message_not_accepted() -> ApiError {
    ApiError::forbidden(
        "message_not_accepted",
        LocalizedText::new("This message couldn't be sent.", "このメッセージは送信できませんでした。"),
    )
}

pub fn message_to_own_circle() -> ApiError {
    ApiError::invalid(
        "message_to_own_circle",
        LocalizedText::new(
            "You can't send a message to your own circle.",
            "自分のサークルにはメッセージを送れません。",
        ),
    )
}

pub fn already_replied() -> ApiError {
    ApiError::conflict(
        "already_replied",
        LocalizedText::new("You have already replied to this message.", "このメッセージには返信済みです。"),
    )
}
