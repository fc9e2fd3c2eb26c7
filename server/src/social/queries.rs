//! The state of sign-ins in progress. It is in PostgreSQL, because each step can reach another process.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, TimeDelta, Utc};
use diesel::dsl::now;
use diesel::prelude::*;

use super::errors;
use crate::digest::compute_digest;
use crate::error::ApiResult;
use crate::schema::{social_authorizations, social_sign_in_codes as codes};
use crate::state::AppState;

pub const AUTHORIZATION_LIFETIME: TimeDelta = TimeDelta::minutes(15);
/// An expired authorization is kept this long, so that a late callback can still return to the app.
const EXPIRED_AUTHORIZATION_RETENTION: TimeDelta = TimeDelta::days(1);
/// Leaves a new user time to choose a display name.
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);

#[derive(Insertable, Queryable, Selectable)]
#[diesel(table_name = social_authorizations)]
pub struct FlowSecrets {
    pub nonce: String,
    pub pkce_verifier: String,
}

#[derive(Insertable, Queryable, Selectable)]
#[diesel(table_name = social_authorizations)]
pub struct Authorization {
    pub provider_id: String,
    #[diesel(embed)]
    pub secrets: FlowSecrets,
    pub app_redirect_uri: String,
    pub app_code_challenge: String,
    pub expires_at: DateTime<Utc>,
}

#[derive(Insertable, Queryable, Selectable)]
#[diesel(table_name = codes)]
pub struct VerifiedIdentity {
    pub issuer: String,
    pub subject: String,
    pub email: Option<String>,
}

pub fn insert_authorization(
    connection: &mut PgConnection,
    state: &str,
    authorization: &Authorization,
) -> ApiResult<()> {
    diesel::insert_into(social_authorizations::table)
        .values((social_authorizations::state_digest.eq(compute_digest(state)), authorization))
        .execute(connection)?;
    Ok(())
}

pub fn consume_authorization(connection: &mut PgConnection, state: &str) -> ApiResult<Option<Authorization>> {
    Ok(diesel::delete(social_authorizations::table.find(compute_digest(state)))
        .returning(Authorization::as_returning())
        .get_result(connection)
        .optional()?)
}

pub fn issue_sign_in_code(
    connection: &mut PgConnection,
    identity: &VerifiedIdentity,
    app_code_challenge: &str,
) -> ApiResult<String> {
    let code = generate_sign_in_code();
    diesel::insert_into(codes::table)
        .values((
            codes::code_digest.eq(compute_digest(&code)),
            codes::app_code_challenge.eq(app_code_challenge),
            codes::expires_at.eq(Utc::now() + CODE_LIFETIME),
            identity,
        ))
        .execute(connection)?;
    Ok(code)
}

/// Returns 256 random bits in base64url.
fn generate_sign_in_code() -> String {
    URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn consume_sign_in_code(
    connection: &mut PgConnection,
    code: &str,
    app_code_verifier: &str,
) -> ApiResult<VerifiedIdentity> {
    diesel::delete(codes::table.find(compute_digest(code)))
        .filter(codes::app_code_challenge.eq(compute_digest(app_code_verifier)))
        .filter(codes::expires_at.gt(now))
        .returning(VerifiedIdentity::as_returning())
        .get_result(connection)
        .optional()?
        .ok_or_else(errors::invalid_sign_in_code)
}

pub async fn delete_expired_sign_ins(state: &AppState) -> ApiResult<()> {
    state
        .database
        .write(|connection| {
            diesel::delete(social_authorizations::table)
                .filter(social_authorizations::expires_at.le(Utc::now() - EXPIRED_AUTHORIZATION_RETENTION))
                .execute(connection)?;
            diesel::delete(codes::table.filter(codes::expires_at.le(now))).execute(connection)?;
            Ok(())
        })
        .await
}
