//! Session tokens: JWTs that name a row of `sessions`, so that deleting the row revokes the token.

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};
use crate::ids::SessionId;

const ALGORITHM: Algorithm = Algorithm::HS256;
const MIN_SECRET_BYTES: usize = 32;

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: SessionId,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    expires_at: DateTime<Utc>,
}

#[derive(Clone)]
pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET has {} bytes; expected at least {MIN_SECRET_BYTES}",
            secret.len()
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
        })
    }

    pub fn sign_token(&self, session_id: SessionId, expires_at: DateTime<Utc>) -> ApiResult<String> {
        let claims = Claims { session_id, expires_at };
        let token = jsonwebtoken::encode(&Header::new(ALGORITHM), &claims, &self.encoding_key);
        Ok(token.context("cannot sign the session token")?)
    }

    pub fn verify_token(&self, token: &str) -> ApiResult<SessionId> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &Validation::new(ALGORITHM))
            .map(|token_data| token_data.claims.session_id)
            .map_err(|_| ApiError::Unauthorized)
    }
}
