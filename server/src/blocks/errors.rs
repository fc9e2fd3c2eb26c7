use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn cannot_block_self() -> ApiError {
    ApiError::invalid(
        "cannot_block_self",
        LocalizedText::new("You can't block yourself.", "自分自身はブロックできません。"),
    )
    .with_field("blockedUserId")
}

pub fn block_limit_reached(limit: i64) -> ApiError {
    ApiError::invalid(
        "block_limit_reached",
        LocalizedText::new(
            format!("You can block up to {limit} users. Unblock someone in Settings first."),
            format!("ブロックできるのは{limit}人までです。設定からブロックを解除してください。"),
        ),
    )
}
