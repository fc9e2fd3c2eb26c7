use actix_web::{post, web};
use chrono::Utc;
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;
use validator::Validate;

use super::queries::{self, AUTHORIZATION_LIFETIME, Authorization};
use super::{OidcClient, accounts, errors};
use crate::auth::sessions::{self, Session};
use crate::error::ApiResult;
use crate::language::Language;
use crate::rate_limits::{ClientAddress, RateLimit};
use crate::state::AppState;
use crate::users::rules::MAX_DISPLAY_NAME_LENGTH;
use crate::validation::{ValidJson, deserialize_optional_trimmed};

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SocialStartRequest {
    /// The `id` of one of the `socialProviders` of `GET /service-info`.
    provider_id: String,
    /// Where the browser returns to the app. It must be listed in the server's `OIDC_REDIRECT_URIS`.
    redirect_uri: String,
    /// The SHA-256 of the app's `codeVerifier`, in base64url without padding (RFC 7636, S256).
    #[validate(length(min = 43, max = 43))]
    code_challenge: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SocialStart {
    /// The provider's page, to be opened in the system browser within 15 minutes.
    authorization_url: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SocialSignInRequest {
    /// The `code` parameter of the redirect to the app.
    code: String,
    /// The random string, of 43 to 128 characters, from which the app derived `codeChallenge`.
    #[validate(length(min = 43, max = 128))]
    code_verifier: String,
    /// Required on first use, and ignored afterwards.
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[validate(length(min = 1, max = MAX_DISPLAY_NAME_LENGTH))]
    display_name: Option<String>,
}

/// Start a social sign-in.
///
/// The browser later returns to `redirectUri` with either `?code=` for `POST /auth/social`, or `?error=` with
/// `cancelled`, `expired`, `provider_unreachable` or `sign_in_failed`.
///
/// Refusals: 422 `unknown_provider` and `redirect_uri_not_allowed`; 503 `provider_unreachable`.
#[utoipa::path(tag = "auth", request_body = SocialStartRequest, responses((status = OK, body = SocialStart)))]
#[post("/auth/social/start")]
pub async fn start_social_sign_in(
    state: web::Data<AppState>,
    oidc_client: web::Data<OidcClient>,
    address: ClientAddress,
    body: ValidJson<SocialStartRequest>,
) -> ApiResult<web::Json<SocialStart>> {
    state.rate_limiter.check_limit(&RateLimit::Authentication(address)).await?;
    let SocialStartRequest { provider_id, redirect_uri, code_challenge } = body.into_inner();
    let provider = oidc_client.find_provider(&provider_id).ok_or_else(errors::unknown_provider)?;
    let redirect_uri = Url::parse(&redirect_uri)
        .ok()
        .filter(|uri| state.config.oidc.oidc_redirect_uris.contains(uri))
        .ok_or_else(errors::redirect_uri_not_allowed)?;

    let request = oidc_client.create_authorization_request(provider).await.map_err(|error| {
        tracing::warn!(provider_id, "cannot start a social sign-in: {error}");
        errors::provider_unreachable(&provider.name)
    })?;
    let authorization = Authorization {
        provider_id,
        secrets: request.secrets,
        app_redirect_uri: redirect_uri.into(),
        app_code_challenge: code_challenge,
        expires_at: Utc::now() + AUTHORIZATION_LIFETIME,
    };
    state
        .database
        .write(move |connection| queries::insert_authorization(connection, &request.state, &authorization))
        .await?;
    Ok(web::Json(SocialStart { authorization_url: request.url.into() }))
}

/// Exchange the code of a social sign-in for a session.
///
/// On first use without `displayName`, the response is 422 `display_name_required` and the code stays valid:
/// ask for the name and repeat the request. A used, forged or expired (10 minutes) code, or a wrong verifier,
/// is 422 `invalid_sign_in_code`.
#[utoipa::path(tag = "auth", request_body = SocialSignInRequest, responses((status = OK, body = Session)))]
#[post("/auth/social")]
pub async fn finish_social_sign_in(
    state: web::Data<AppState>,
    address: ClientAddress,
    language: Language,
    body: ValidJson<SocialSignInRequest>,
) -> ApiResult<web::Json<Session>> {
    state.rate_limiter.check_limit(&RateLimit::Authentication(address)).await?;
    let token_keys = state.token_keys.clone();
    let session = state
        .database
        .write(move |connection| {
            let identity = queries::consume_sign_in_code(connection, &body.code, &body.code_verifier)?;
            let user = match (accounts::find_social_user(connection, &identity)?, &body.display_name) {
                (Some(user), _) => accounts::update_provider_email(connection, user, identity)?,
                (None, Some(name)) => accounts::insert_social_user(connection, &identity, name, language)?,
                // The rollback restores the code.
                (None, None) => return Err(errors::display_name_required()),
            };
            sessions::create_session(connection, &token_keys, user)
        })
        .await?;
    Ok(web::Json(session))
}
