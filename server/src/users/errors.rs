use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn email_taken() -> ApiError {
    ApiError::conflict(
        "email_taken",
        LocalizedText::new(
            "An account with this email address already exists.",
            "このメールアドレスはすでに登録されています。",
        ),
    )
    .with_field("email")
}

pub fn deletion_requested() -> ApiError {
    ApiError::forbidden(
        "deletion_requested",
        LocalizedText::new(
            "You can't do this after requesting data deletion.",
            "データの削除を申請しているため、この操作はできません。",
        ),
    )
}
