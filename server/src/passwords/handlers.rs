use actix_web::{HttpResponse, post, put, web};
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use validator::Validate;

use super::{errors, mails, queries};
use crate::auth::CurrentUser;
use crate::auth::sessions::{self, Session};
use crate::error::ApiResult;
use crate::mail::enqueue_mail;
use crate::rate_limits::{ClientAddress, RateLimit};
use crate::state::AppState;
use crate::users::queries::{find_user_by_email, lock_user};
use crate::users::rules::{MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH};
use crate::validation::{ValidJson, deserialize_trimmed};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChangeRequest {
    #[validate(length(min = 1, max = MAX_PASSWORD_LENGTH))]
    current_password: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    new_password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PasswordResetRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(email, length(max = MAX_EMAIL_LENGTH))]
    email: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordResetConfirmation {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(email, length(max = MAX_EMAIL_LENGTH))]
    email: String,
    /// The 8 digits from the mail. Full-width digits, spaces and hyphens are accepted.
    #[validate(length(min = 1, max = 32))]
    code: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    new_password: String,
}

/// Change the password, and revoke every other session.
///
/// Refusal: 422 `wrong_current_password`, also for an account without a password.
#[utoipa::path(
    tag = "passwords",
    request_body = PasswordChangeRequest,
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[put("/me/password")]
pub async fn change_password(
    state: web::Data<AppState>,
    user: CurrentUser,
    body: ValidJson<PasswordChangeRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limiter.check_limit(&RateLimit::PasswordChange(user.id)).await?;
    let PasswordChangeRequest { current_password, new_password } = body.into_inner();
    if !state.password_hasher.verify_password(current_password, user.password_hash.clone()).await? {
        return Err(errors::wrong_current_password());
    }
    let password_hash = state.password_hasher.hash_password(new_password).await?;
    state
        .database
        .write(move |connection| {
            // A reset during the verification made `current_password` obsolete, and must not be overwritten.
            if lock_user(connection, user.id)?.password_hash != user.password_hash {
                return Err(errors::wrong_current_password());
            }
            queries::replace_password(connection, user.id, &password_hash)?;
            sessions::delete_other_sessions(connection, &user)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Mail an 8-digit reset code that is valid for 30 minutes.
///
/// Known and unknown email addresses get the same response. At most 5 requests an hour per address.
#[utoipa::path(tag = "passwords", request_body = PasswordResetRequest, responses((status = NO_CONTENT)))]
#[post("/auth/password-reset")]
pub async fn request_password_reset(
    state: web::Data<AppState>,
    address: ClientAddress,
    body: ValidJson<PasswordResetRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limiter.check_limit(&RateLimit::Authentication(address)).await?;
    state.rate_limiter.check_limit(&RateLimit::ResetMail { email: body.email.to_lowercase() }).await?;
    state
        .database
        .write(move |connection| {
            let Some(user) = find_user_by_email(connection, &body.email)? else {
                return Ok(());
            };
            let code = queries::issue_reset_code(connection, user.id)?;
            enqueue_mail(connection, user.id, mails::compose_reset_code(&code))
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Set a new password with a mailed code, revoke every session, and sign in.
///
/// Refusals: 422 `invalid_reset_code`; 429 after 5 attempts in an hour, across reissued codes.
#[utoipa::path(
    tag = "passwords",
    request_body = PasswordResetConfirmation,
    responses((status = OK, body = Session))
)]
#[post("/auth/password-reset/confirm")]
pub async fn confirm_password_reset(
    state: web::Data<AppState>,
    address: ClientAddress,
    body: ValidJson<PasswordResetConfirmation>,
) -> ApiResult<web::Json<Session>> {
    state.rate_limiter.check_limit(&RateLimit::Authentication(address)).await?;
    let email = body.email.clone();
    state.database.write(move |connection| queries::record_reset_attempt(connection, &email)).await?;

    let PasswordResetConfirmation { email, code, new_password } = body.into_inner();
    let digits: String = code.nfkc().filter(char::is_ascii_digit).collect();
    let password_hash = state.password_hasher.hash_password(new_password).await?;
    let token_keys = state.token_keys.clone();
    let session = state
        .database
        .write(move |connection| {
            let user = find_user_by_email(connection, &email)?.ok_or_else(errors::invalid_reset_code)?;
            // A password change also locks the user before the reset code.
            lock_user(connection, user.id)?;
            queries::consume_reset_code(connection, user.id, &digits)?;
            queries::replace_password(connection, user.id, &password_hash)?;
            sessions::delete_user_sessions(connection, user.id)?;
            sessions::create_session(connection, &token_keys, user)
        })
        .await?;
    Ok(web::Json(session))
}
