use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn wrong_current_password() -> ApiError {
    ApiError::invalid(
        "wrong_current_password",
        LocalizedText::new("Your current password is incorrect.", "現在のパスワードが正しくありません。"),
    )
    .with_field("currentPassword")
}

/// Covers a wrong, used or expired code and an unknown email address, so that none reveals an account.
pub fn invalid_reset_code() -> ApiError {
    ApiError::invalid(
        "invalid_reset_code",
        LocalizedText::new(
            "This code is incorrect or no longer valid. Check the latest email, or request a new code.",
            "コードが正しくないか、有効期限が切れています。最新のメールを確認するか、コードを再送してください。",
        ),
    )
    .with_field("code")
}
