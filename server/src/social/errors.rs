use actix_web::http::StatusCode;

use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn unknown_provider() -> ApiError {
    ApiError::invalid(
        "unknown_provider",
        LocalizedText::new("This sign-in method is not available.", "このログイン方法は利用できません。"),
    )
    .with_field("providerId")
}

pub fn redirect_uri_not_allowed() -> ApiError {
    ApiError::invalid(
        "redirect_uri_not_allowed",
        LocalizedText::new(
            "This sign-in method is not set up for this version of the app.",
            "このバージョンのアプリでは、このログイン方法を利用できません。",
        ),
    )
    .with_field("redirectUri")
}

pub fn provider_unreachable(provider_name: &str) -> ApiError {
    ApiError::refused(
        StatusCode::SERVICE_UNAVAILABLE,
        "provider_unreachable",
        LocalizedText::new(
            format!("We couldn't reach {provider_name}. Please try again in a moment."),
            format!("{provider_name}に接続できませんでした。少し待ってからもう一度お試しください。"),
        ),
    )
}

pub fn invalid_sign_in_code() -> ApiError {
    ApiError::invalid(
        "invalid_sign_in_code",
        LocalizedText::new(
            "This sign-in has expired. Please start again from the app's sign-in screen.",
            "ログインの有効期限が切れました。アプリのログイン画面からやり直してください。",
        ),
    )
}

pub fn display_name_required() -> ApiError {
    ApiError::invalid(
        "display_name_required",
        LocalizedText::new(
            "Choose a display name to create your account.",
            "アカウントを作成するには、表示名を入力してください。",
        ),
    )
    .with_field("displayName")
}
