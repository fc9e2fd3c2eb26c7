//! Rules that apply to every request and every error response.

use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::error::ErrorBadRequest;
use actix_web::http::StatusCode;
use actix_web::middleware::Next;
use anyhow::anyhow;

use crate::error::ApiError;
use crate::language::{Language, LocalizedText};

/// Renders every error, those of Actix's own extractors included, as `ErrorBody` in the request's language.
pub async fn render_errors(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    let response = next.call(request).await?;
    let Some(error) = response.response().error() else {
        return Ok(response);
    };
    let api_error = match error.as_error::<ApiError>() {
        Some(api_error) => api_error,
        None => &convert_framework_error(error, response.status()),
    };
    if let ApiError::Internal(cause) = api_error {
        tracing::error!(path = response.request().path(), "request failed: {cause:#}");
    }
    let localized_response = api_error.to_response(Language::from_headers(response.request()));
    Ok(response.into_response(localized_response))
}

/// Refuses a URL that encodes NUL, which PostgreSQL does not accept in a text parameter.
pub async fn reject_nul_in_url(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    if request.path().contains("%00") || request.query_string().contains("%00") {
        return Ok(request.error_response(ErrorBadRequest("URL contains NUL")));
    }
    next.call(request).await
}

/// `status` is that of the response: some errors, such as a failed WebSocket handshake, always report 500.
fn convert_framework_error(error: &actix_web::Error, status: StatusCode) -> ApiError {
    let (code, english, japanese) = match status {
        StatusCode::NOT_FOUND => return ApiError::NotFound,
        StatusCode::METHOD_NOT_ALLOWED => {
            ("method_not_allowed", "This action is not supported.", "この操作には対応していません。")
        }
        StatusCode::PAYLOAD_TOO_LARGE => (
            "payload_too_large",
            "That is too much data to send at once.",
            "一度に送信できるデータ量を超えています。",
        ),
        _ if status.is_client_error() => {
            ("malformed_request", "The request could not be read.", "リクエストを読み取れませんでした。")
        }
        _ => return ApiError::Internal(anyhow!("{error}")),
    };
    ApiError::refused(status, code, LocalizedText::new(english, japanese))
}
