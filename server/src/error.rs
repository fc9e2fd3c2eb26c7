//! The error type of every handler and query, and its JSON form.

use std::fmt;
use std::time::Duration;

use actix_web::error::BlockingError;
use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use diesel::result::{Error as DieselError, SqlStateClass};
use serde::Serialize;
use utoipa::ToSchema;

use crate::language::{Language, LocalizedText};
use crate::rate_limits::errors::describe_retry_delay;
use crate::tables::{RowError, RowErrors};

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// A request that a rule refuses. Each module builds its own in its `errors.rs`.
    #[error("{0}")]
    Refused(Box<ErrorDetails>),
    /// An organizer's file with errors in its format or rows.
    #[error(transparent)]
    InvalidFile(#[from] RowErrors),
    #[error("record not found")]
    NotFound,
    /// A missing, invalid or revoked token. Clients discard their token on this error.
    #[error("missing or invalid session token")]
    Unauthorized,
    #[error("rate limit exceeded; retry after {retry_after:?}")]
    RateLimited { retry_after: Duration },
    /// A temporary failure, such as an unreachable or saturated database.
    #[error("service unavailable")]
    Unavailable,
    /// A server fault. The cause is logged and never sent to the client.
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

/// What a client learns about an error.
#[derive(Clone, Debug)]
pub struct ErrorDetails {
    pub status: StatusCode,
    pub code: &'static str,
    pub text: LocalizedText,
    pub field: Option<String>,
}

/// The body of every 4xx and 5xx response.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    /// Stable identifier in snake_case.
    pub code: &'static str,
    /// Text for the user, in the `Accept-Language` language.
    pub message: String,
    /// Path of the request field at fault, such as `displayName` or `products.0.title`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub field: Option<String>,
    /// The first 1,000 errors of an uploaded file, for the code `invalid_file`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub row_errors: Option<Vec<RowError>>,
}

impl ApiError {
    pub fn refused(status: StatusCode, code: &'static str, text: LocalizedText) -> Self {
        Self::Refused(Box::new(ErrorDetails { status, code, text, field: None }))
    }

    /// 422: the input breaks a rule.
    pub fn invalid(code: &'static str, text: LocalizedText) -> Self {
        Self::refused(StatusCode::UNPROCESSABLE_ENTITY, code, text)
    }

    /// 409: the current state of a record does not allow the request.
    pub fn conflict(code: &'static str, text: LocalizedText) -> Self {
        Self::refused(StatusCode::CONFLICT, code, text)
    }

    /// 403: the signed-in user lacks permission.
    pub fn forbidden(code: &'static str, text: LocalizedText) -> Self {
        Self::refused(StatusCode::FORBIDDEN, code, text)
    }

    /// Names the camelCase request field that caused a refusal.
    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        if let Self::Refused(details) = &mut self {
            details.field = Some(field.into());
        }
        self
    }

    pub fn to_details(&self) -> ErrorDetails {
        let (status, code, english, japanese) = match self {
            Self::Refused(details) => return details.as_ref().clone(),
            Self::InvalidFile(errors) => {
                return Self::invalid("invalid_file", errors.build_summary()).to_details();
            }
            Self::NotFound => (
                StatusCode::NOT_FOUND,
                "not_found",
                "We couldn't find that. It may have been removed.",
                "見つかりませんでした。削除された可能性があります。",
            ),
            Self::Unauthorized => (
                StatusCode::UNAUTHORIZED,
                "unauthorized",
                "Please sign in to continue.",
                "続けるにはログインしてください。",
            ),
            Self::RateLimited { retry_after } => {
                let text = describe_retry_delay(*retry_after);
                return Self::refused(StatusCode::TOO_MANY_REQUESTS, "rate_limited", text).to_details();
            }
            Self::Unavailable => (
                StatusCode::SERVICE_UNAVAILABLE,
                "unavailable",
                "Meguri is temporarily unavailable. Please try again in a moment.",
                "ただいまつながりにくくなっています。少し待ってからもう一度お試しください。",
            ),
            Self::Internal(_) => (
                StatusCode::INTERNAL_SERVER_ERROR,
                "internal_error",
                "Something went wrong on our side. Please try again.",
                "サーバーで問題が発生しました。もう一度お試しください。",
            ),
        };
        ErrorDetails { status, code, text: LocalizedText::new(english, japanese), field: None }
    }

    pub fn to_body(&self, language: Language) -> ErrorBody {
        let details = self.to_details();
        let row_errors = match self {
            Self::InvalidFile(errors) => Some(errors.list_errors(language)),
            _ => None,
        };
        let message = details.text.get(language).to_owned();
        ErrorBody { code: details.code, message, field: details.field, row_errors }
    }

    pub fn to_response(&self, language: Language) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if let Self::RateLimited { retry_after } = self {
            response.insert_header((header::RETRY_AFTER, retry_after.as_secs_f64().ceil() as u64));
        }
        if let Self::Unauthorized = self {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.json(self.to_body(language))
    }
}

impl fmt::Display for ErrorDetails {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.field {
            Some(field) => write!(formatter, "{field}: {}", self.text.english),
            None => formatter.write_str(&self.text.english),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.to_details().status
    }

    /// The request is not available here; `middleware::render_errors` applies its language.
    fn error_response(&self) -> HttpResponse {
        self.to_response(Language::default())
    }
}

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        match error {
            DieselError::NotFound => Self::NotFound,
            // PostgreSQL ends one transaction of a deadlock. Repeating its request succeeds.
            DieselError::DatabaseError(_, information)
                if information
                    .sqlstate()
                    .is_some_and(|code| code.class() == SqlStateClass::TRANSACTION_ROLLBACK) =>
            {
                tracing::warn!("transaction rolled back: {}", information.message());
                Self::Unavailable
            }
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<BlockingError> for ApiError {
    fn from(error: BlockingError) -> Self {
        Self::Internal(error.into())
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}
