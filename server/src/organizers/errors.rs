use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn account_not_found() -> ApiError {
    ApiError::invalid(
        "account_not_found",
        LocalizedText::new(
            "No account has this email address. Ask them to sign up in the app first.",
            "このメールアドレスのアカウントはありません。先にアプリで登録してもらってください。",
        ),
    )
    .with_field("email")
}
