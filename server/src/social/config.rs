use anyhow::{Context, ensure};
use clap::Args;
use itertools::Itertools;
use openidconnect::{ClientId, ClientSecret, IssuerUrl};
use serde::Deserialize;
use url::Url;

#[derive(Args, Clone)]
pub struct OidcConfig {
    /// Social sign-in providers, as JSON: [{"id", "name", "issuer", "clientId", "clientSecret"}].
    #[arg(long, env, hide_env_values = true, requires = "oidc_redirect_uris")]
    pub oidc_providers: Option<String>,

    /// Comma-separated URIs of the app to which social sign-in may redirect.
    #[arg(long, env, value_delimiter = ',')]
    pub oidc_redirect_uris: Vec<Url>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct OidcProvider {
    pub id: String,
    pub name: String,
    pub issuer: IssuerUrl,
    pub client_id: ClientId,
    pub client_secret: ClientSecret,
}

impl OidcConfig {
    /// Not a clap value parser, because clap prints a rejected value, and this one contains secrets.
    pub(super) fn parse_providers(&self) -> anyhow::Result<Vec<OidcProvider>> {
        let json = self.oidc_providers.as_deref().unwrap_or("[]");
        let providers: Vec<OidcProvider> = serde_json::from_str(json).context("OIDC_PROVIDERS is invalid")?;
        ensure!(providers.iter().map(|provider| &provider.id).all_unique(), "OIDC_PROVIDERS repeats an id");
        Ok(providers)
    }
}
