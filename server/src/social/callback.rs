use actix_web::http::header::{self, ContentType};
use actix_web::{HttpResponse, get, web};
use anyhow::Context;
use chrono::Utc;
use serde::Deserialize;
use url::Url;
use utoipa::IntoParams;

use super::errors;
use super::oidc::{OidcClient, OidcError};
use super::queries::{self, Authorization, VerifiedIdentity};
use crate::error::ApiResult;
use crate::language::{Language, LocalizedText};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
pub struct CallbackQuery {
    #[serde(default)]
    state: String,
    code: Option<String>,
    error: Option<String>,
}

/// Each message is the `error` parameter of the redirect to the app.
#[derive(Debug, thiserror::Error)]
enum SignInFailure {
    #[error("cancelled")]
    Cancelled,
    #[error("expired")]
    Expired,
    #[error("provider_unreachable")]
    ProviderUnreachable,
    #[error("sign_in_failed")]
    Refused,
}

/// Receive the provider's redirect, and redirect the browser to the app.
///
/// Register this URL with each provider. The app never calls it.
#[utoipa::path(
    tag = "auth",
    params(CallbackQuery),
    responses(
        (status = SEE_OTHER, description = "The app's `redirectUri`, with `code` or `error`."),
        (status = UNPROCESSABLE_ENTITY, body = String, content_type = "text/html",
            description = "A page for the user: `state` is unknown or was already used."),
    )
)]
#[get("/auth/social/callback")]
pub async fn handle_provider_callback(
    state: web::Data<AppState>,
    oidc_client: web::Data<OidcClient>,
    language: Language,
    query: web::Query<CallbackQuery>,
) -> ApiResult<HttpResponse> {
    let flow_state = query.state.clone();
    let authorization = state
        .database
        .write(move |connection| queries::consume_authorization(connection, &flow_state))
        .await?;
    let Some(authorization) = authorization else {
        return Ok(build_expired_page(language));
    };
    let mut location =
        Url::parse(&authorization.app_redirect_uri).context("app_redirect_uri is not a URL")?;

    match verify_callback(&oidc_client, &authorization, query.into_inner()).await {
        Ok(identity) => {
            let challenge = authorization.app_code_challenge;
            let code = state
                .database
                .write(move |connection| queries::issue_sign_in_code(connection, &identity, &challenge))
                .await?;
            location.query_pairs_mut().append_pair("code", &code);
        }
        Err(failure) => {
            location.query_pairs_mut().append_pair("error", &failure.to_string());
        }
    }
    Ok(HttpResponse::SeeOther().insert_header((header::LOCATION, location.as_str())).finish())
}

/// Without its authorization, a callback has no redirect URI to return the error to.
fn build_expired_page(language: Language) -> HttpResponse {
    let language_tag = LocalizedText::new("en", "ja");
    let page = format!(
        include_str!("expired_page.html"),
        language_tag = language_tag.get(language),
        message = errors::invalid_sign_in_code().to_body(language).message,
    );
    HttpResponse::UnprocessableEntity().content_type(ContentType::html()).body(page)
}

async fn verify_callback(
    oidc_client: &OidcClient,
    authorization: &Authorization,
    query: CallbackQuery,
) -> Result<VerifiedIdentity, SignInFailure> {
    if query.error.as_deref() == Some("access_denied") {
        return Err(SignInFailure::Cancelled);
    }
    if authorization.expires_at <= Utc::now() {
        return Err(SignInFailure::Expired);
    }
    let provider_id = &authorization.provider_id;
    let (Some(provider), Some(code)) = (oidc_client.find_provider(provider_id), query.code) else {
        tracing::warn!(provider_id, error = ?query.error, "social sign-in callback has no usable code");
        return Err(SignInFailure::Refused);
    };
    oidc_client.verify_identity(provider, code, &authorization.secrets).await.map_err(|error| {
        tracing::warn!(provider_id, "cannot finish a social sign-in: {error}");
        match error {
            OidcError::Unreachable(_) => SignInFailure::ProviderUnreachable,
            OidcError::Verification(_) => SignInFailure::Refused,
        }
    })
}
