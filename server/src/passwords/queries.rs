use chrono::{DateTime, TimeDelta, Utc};
use diesel::dsl::now;
use diesel::prelude::*;
use diesel::sql_types::Text;

use super::{errors, mails};
use crate::digest::compute_digest;
use crate::error::{ApiError, ApiResult};
use crate::ids::UserId;
use crate::mail::enqueue_mail;
use crate::schema::{password_reset_attempts as attempts, password_reset_codes as codes, users};
use crate::state::AppState;
use crate::users::queries::lower;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const CODE_DIGIT_COUNT: usize = 8;
const ATTEMPT_WINDOW: TimeDelta = TimeDelta::hours(1);
const MAX_ATTEMPTS_PER_WINDOW: i32 = 5;

define_sql_function!(fn md5(text: Text) -> Text);

/// Returns a new code, which replaces any earlier code of the user.
pub fn issue_reset_code(connection: &mut PgConnection, user_id: UserId) -> ApiResult<String> {
    let code: String = (0..CODE_DIGIT_COUNT).map(|_| rand::random_range('0'..='9')).collect();
    let values =
        (codes::code_digest.eq(compute_digest(&code)), codes::expires_at.eq(Utc::now() + CODE_LIFETIME));
    diesel::insert_into(codes::table)
        .values((codes::user_id.eq(user_id), values.clone()))
        .on_conflict(codes::user_id)
        .do_update()
        .set(values)
        .execute(connection)?;
    Ok(code)
}

pub fn consume_reset_code(connection: &mut PgConnection, user_id: UserId, code: &str) -> ApiResult<()> {
    let deleted_count = diesel::delete(codes::table.find(user_id))
        .filter(codes::code_digest.eq(compute_digest(code)))
        .filter(codes::expires_at.gt(now))
        .execute(connection)?;
    if deleted_count == 0 {
        return Err(errors::invalid_reset_code());
    }
    Ok(())
}

/// Counts an attempt across reissued codes and server processes, or returns `RateLimited`.
/// It needs its own transaction: the rollback after a wrong code must not undo the count.
pub fn record_reset_attempt(connection: &mut PgConnection, email: &str) -> ApiResult<()> {
    // PostgreSQL folds the case, as it does when it looks up the account.
    let email_digest = md5(lower(email).assume_not_null());
    diesel::delete(attempts::table)
        .filter(attempts::email_digest.eq(email_digest))
        .filter(attempts::expires_at.le(now))
        .execute(connection)?;
    let (attempt_count, expires_at): (i32, DateTime<Utc>) = diesel::insert_into(attempts::table)
        .values((
            attempts::email_digest.eq(email_digest),
            attempts::expires_at.eq(Utc::now() + ATTEMPT_WINDOW),
        ))
        .on_conflict(attempts::email_digest)
        .do_update()
        .set(attempts::attempt_count.eq(attempts::attempt_count + 1))
        .returning((attempts::attempt_count, attempts::expires_at))
        .get_result(connection)?;
    if attempt_count > MAX_ATTEMPTS_PER_WINDOW {
        let retry_after = (expires_at - Utc::now()).to_std().unwrap_or_default();
        return Err(ApiError::RateLimited { retry_after });
    }
    Ok(())
}

/// Stores the hash, invalidates any reset code and notifies the user by mail.
pub fn replace_password(
    connection: &mut PgConnection,
    user_id: UserId,
    password_hash: &str,
) -> ApiResult<()> {
    diesel::delete(codes::table.find(user_id)).execute(connection)?;
    diesel::update(users::table.find(user_id))
        .set(users::password_hash.eq(password_hash))
        .execute(connection)?;
    enqueue_mail(connection, user_id, mails::compose_password_changed())
}

pub async fn delete_expired_resets(state: &AppState) -> ApiResult<()> {
    state
        .database
        .write(|connection| {
            diesel::delete(codes::table.filter(codes::expires_at.le(now))).execute(connection)?;
            diesel::delete(attempts::table.filter(attempts::expires_at.le(now))).execute(connection)?;
            Ok(())
        })
        .await
}
