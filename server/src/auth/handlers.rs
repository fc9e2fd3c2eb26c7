use actix_web::{HttpResponse, post, web};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::sessions::{self, Session};
use super::{CurrentUser, errors};
use crate::error::ApiResult;
use crate::language::Language;
use crate::rate_limits::{ClientAddress, RateLimit};
use crate::state::AppState;
use crate::users::rules::{
    MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH,
    validate_ascii_email, validate_mail_recipient,
};
use crate::users::{self, NewUser, UserRow};
use crate::validation::{ValidJson, deserialize_trimmed};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(
        email,
        length(max = MAX_EMAIL_LENGTH),
        custom(function = validate_ascii_email),
        custom(function = validate_mail_recipient)
    )]
    pub email: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    pub password: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = MAX_DISPLAY_NAME_LENGTH))]
    pub display_name: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct LoginRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = MAX_EMAIL_LENGTH))]
    email: String,
    #[validate(length(min = 1, max = MAX_PASSWORD_LENGTH))]
    password: String,
}

/// Create an account and sign in to it.
///
/// Refusal: 409 `email_taken`.
#[utoipa::path(tag = "auth", request_body = SignUpRequest, responses((status = CREATED, body = Session)))]
#[post("/auth/signup")]
pub async fn sign_up(
    state: web::Data<AppState>,
    address: ClientAddress,
    language: Language,
    body: ValidJson<SignUpRequest>,
) -> ApiResult<HttpResponse> {
    state.rate_limiter.check_limit(&RateLimit::Authentication(address)).await?;
    let request = body.into_inner();
    let new_user = NewUser {
        email: Some(request.email),
        password_hash: Some(state.password_hasher.hash_password(request.password).await?),
        display_name: request.display_name,
        language,
        is_administrator: false,
    };
    let token_keys = state.token_keys.clone();
    let session = state
        .database
        .write(move |connection| {
            let user = users::queries::insert_user(connection, &new_user)?;
            sessions::create_session(connection, &token_keys, user)
        })
        .await?;
    Ok(HttpResponse::Created().json(session))
}

/// Sign in with an email address and a password.
///
/// Refusals: 422 `invalid_credentials`; 429 after 10 failures for one account from one IP address.
#[utoipa::path(tag = "auth", request_body = LoginRequest, responses((status = OK, body = Session)))]
#[post("/auth/login")]
pub async fn log_in(
    state: web::Data<AppState>,
    address: ClientAddress,
    body: ValidJson<LoginRequest>,
) -> ApiResult<web::Json<Session>> {
    state.rate_limiter.check_limit(&RateLimit::Authentication(address)).await?;
    let user = verify_credentials(&state, address, body.into_inner()).await?;

    let token_keys = state.token_keys.clone();
    let session = state
        .database
        .write(move |connection| {
            // A reset during the verification revoked every session; this one must not outlive it.
            if users::queries::lock_user(connection, user.id)?.password_hash != user.password_hash {
                return Err(errors::invalid_credentials());
            }
            sessions::create_session(connection, &token_keys, user)
        })
        .await?;
    Ok(web::Json(session))
}

async fn verify_credentials(
    state: &AppState,
    address: ClientAddress,
    request: LoginRequest,
) -> ApiResult<UserRow> {
    let email = request.email.clone();
    let user =
        state.database.read(move |connection| users::queries::find_user_by_email(connection, &email)).await?;
    // The stored address is the key, so that every spelling that finds the account shares its quota.
    let stored_email = user.as_ref().and_then(|user| user.email.as_ref());
    let limit = RateLimit::SignIn { email: stored_email.unwrap_or(&request.email).to_lowercase(), address };
    state.rate_limiter.check_limit(&limit).await?;

    let password_hash = user.as_ref().and_then(|user| user.password_hash.clone());
    let is_password_correct = state.password_hasher.verify_password(request.password, password_hash).await?;
    let user = user.filter(|_| is_password_correct).ok_or_else(errors::invalid_credentials)?;
    state.rate_limiter.reset_limit(&limit).await;
    Ok(user)
}

/// Revoke the current session.
#[utoipa::path(tag = "auth", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[post("/auth/logout")]
pub async fn log_out(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    state.database.write(move |connection| sessions::delete_session(connection, user.session_id)).await?;
    Ok(HttpResponse::NoContent().finish())
}
