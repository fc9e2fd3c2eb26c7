//! The authorization code flow with PKCE, state and nonce.

use std::time::Duration;

use anyhow::Context;
use openidconnect::core::{
    CoreAuthenticationFlow, CoreClient, CoreClientAuthMethod, CoreIdTokenClaims, CoreProviderMetadata,
    CoreUserInfoClaims,
};
use openidconnect::{
    AccessToken, AuthType, AuthorizationCode, CsrfToken, EndUserEmail, EndpointMaybeSet, EndpointNotSet,
    EndpointSet, Nonce, OAuth2TokenResponse, PkceCodeChallenge, PkceCodeVerifier, RedirectUrl,
    RequestTokenError, Scope, TokenResponse, reqwest,
};
use url::Url;

use super::OidcProvider;
use super::queries::{FlowSecrets, VerifiedIdentity};
use crate::config::Config;

/// Discovery takes two requests, which together stay below the app's request timeout of 15 s.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(6);

type DiscoveredClient = CoreClient<
    EndpointSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointMaybeSet,
    EndpointMaybeSet,
>;

/// The messages name the failed step only: a cause can quote the provider's response, tokens included.
#[derive(Debug, thiserror::Error)]
pub enum OidcError {
    #[error("provider unreachable: {0}")]
    Unreachable(anyhow::Error),
    #[error("verification failed: {0}")]
    Verification(#[from] anyhow::Error),
}

pub struct AuthorizationRequest {
    pub url: Url,
    pub state: String,
    pub secrets: FlowSecrets,
}

pub struct OidcClient {
    pub providers: Vec<OidcProvider>,
    callback_url: RedirectUrl,
    http_client: reqwest::Client,
}

impl OidcClient {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let public_url = config.public_url.as_str().trim_end_matches('/');
        // Following redirects would let a provider's response direct requests to other hosts.
        let http_client =
            reqwest::Client::builder().redirect(reqwest::redirect::Policy::none()).timeout(REQUEST_TIMEOUT);
        Ok(Self {
            providers: config.oidc.parse_providers()?,
            callback_url: RedirectUrl::new(format!("{public_url}/auth/social/callback"))?,
            http_client: http_client.build()?,
        })
    }

    pub(super) fn find_provider(&self, provider_id: &str) -> Option<&OidcProvider> {
        self.providers.iter().find(|provider| provider.id == provider_id)
    }

    pub(super) async fn create_authorization_request(
        &self,
        provider: &OidcProvider,
    ) -> Result<AuthorizationRequest, OidcError> {
        let (pkce_challenge, pkce_verifier) = PkceCodeChallenge::new_random_sha256();
        let (url, state, nonce) = self
            .discover_client(provider)
            .await?
            .authorize_url(
                CoreAuthenticationFlow::AuthorizationCode,
                CsrfToken::new_random,
                Nonce::new_random,
            )
            .add_scope(Scope::new("email".to_owned()))
            .set_pkce_challenge(pkce_challenge)
            .url();
        let secrets =
            FlowSecrets { nonce: nonce.secret().clone(), pkce_verifier: pkce_verifier.into_secret() };
        Ok(AuthorizationRequest { url, state: state.into_secret(), secrets })
    }

    /// Exchanges `code`, and verifies the signature, issuer, audience, expiry and nonce of the ID token.
    pub(super) async fn verify_identity(
        &self,
        provider: &OidcProvider,
        code: String,
        secrets: &FlowSecrets,
    ) -> Result<VerifiedIdentity, OidcError> {
        let client = self.discover_client(provider).await?;
        let tokens = client
            .exchange_code(AuthorizationCode::new(code))
            .context("provider metadata has no token_endpoint")?
            .set_pkce_verifier(PkceCodeVerifier::new(secrets.pkce_verifier.clone()))
            .request_async(&self.http_client)
            .await
            .map_err(|error| match error {
                RequestTokenError::Request(_) => OidcError::Unreachable(error.into()),
                _ => OidcError::Verification(error.into()),
            })?;
        let claims = tokens
            .id_token()
            .context("token response has no id_token")?
            .claims(&client.id_token_verifier(), &Nonce::new(secrets.nonce.clone()))
            .map_err(anyhow::Error::from)?;
        Ok(VerifiedIdentity {
            issuer: claims.issuer().to_string(),
            subject: claims.subject().to_string(),
            email: self.fetch_verified_email(&client, claims, tokens.access_token()).await?,
        })
    }

    /// Fetches the metadata and signing keys on every use, so that a key rotation needs no cache invalidation.
    async fn discover_client(&self, provider: &OidcProvider) -> Result<DiscoveredClient, OidcError> {
        let metadata = CoreProviderMetadata::discover_async(provider.issuer.clone(), &self.http_client)
            .await
            .map_err(|error| OidcError::Unreachable(error.into()))?;
        let supports_basic_auth = metadata
            .token_endpoint_auth_methods_supported()
            .is_none_or(|methods| methods.contains(&CoreClientAuthMethod::ClientSecretBasic));
        let client_secret = Some(provider.client_secret.clone());
        Ok(CoreClient::from_provider_metadata(metadata, provider.client_id.clone(), client_secret)
            .set_auth_type(if supports_basic_auth { AuthType::BasicAuth } else { AuthType::RequestBody })
            .set_redirect_uri(self.callback_url.clone()))
    }

    /// In the code flow, a provider may return the email address only from its UserInfo endpoint.
    async fn fetch_verified_email(
        &self,
        client: &DiscoveredClient,
        claims: &CoreIdTokenClaims,
        access_token: &AccessToken,
    ) -> Result<Option<String>, OidcError> {
        if claims.email().is_some() {
            return Ok(filter_verified_email(claims.email(), claims.email_verified()));
        }
        let Ok(request) = client.user_info(access_token.clone(), Some(claims.subject().clone())) else {
            return Ok(None);
        };
        let user_info: CoreUserInfoClaims = request
            .request_async(&self.http_client)
            .await
            .map_err(|error| OidcError::Unreachable(error.into()))?;
        Ok(filter_verified_email(user_info.email(), user_info.email_verified()))
    }
}

fn filter_verified_email(email: Option<&EndUserEmail>, is_verified: Option<bool>) -> Option<String> {
    email.filter(|_| is_verified == Some(true)).map(|email| email.to_string())
}
