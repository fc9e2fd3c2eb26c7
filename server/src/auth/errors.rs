use crate::error::ApiError;
use crate::language::LocalizedText;

/// 422 rather than 401, which clients treat as an expired session.
pub fn invalid_credentials() -> ApiError {
    ApiError::invalid(
        "invalid_credentials",
        LocalizedText::new(
            "The email address or password is incorrect.",
            "メールアドレスまたはパスワードが正しくありません。",
        ),
    )
}

pub fn administrator_required() -> ApiError {
    ApiError::forbidden(
        "administrator_required",
        LocalizedText::new("Only an administrator can do this.", "この操作は管理者のみ行えます。"),
    )
}
