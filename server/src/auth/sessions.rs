//! Queries on `sessions`.

use chrono::{TimeDelta, Utc};
use diesel::dsl::now;
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use super::{CurrentUser, TokenKeys};
use crate::error::ApiResult;
use crate::ids::{SessionId, UserId};
use crate::schema::{sessions, users};
use crate::state::AppState;
use crate::users::{User, UserRow};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// The value for `Authorization: Bearer`.
    pub token: String,
    pub user: User,
}

pub fn create_session(
    connection: &mut PgConnection,
    token_keys: &TokenKeys,
    user: UserRow,
) -> ApiResult<Session> {
    let expires_at = Utc::now() + SESSION_LIFETIME;
    let session_id = diesel::insert_into(sessions::table)
        .values((sessions::user_id.eq(user.id), sessions::expires_at.eq(expires_at)))
        .returning(sessions::id)
        .get_result(connection)?;
    Ok(Session { token: token_keys.sign_token(session_id, expires_at)?, user: user.into() })
}

/// Returns `None` for a revoked or expired session.
pub fn find_session_user(connection: &mut PgConnection, session_id: SessionId) -> ApiResult<Option<UserRow>> {
    Ok(sessions::table
        .find(session_id)
        .inner_join(users::table)
        .filter(sessions::expires_at.gt(now))
        .select(UserRow::as_select())
        .first(connection)
        .optional()?)
}

pub fn delete_session(connection: &mut PgConnection, session_id: SessionId) -> ApiResult<()> {
    diesel::delete(sessions::table.find(session_id)).execute(connection)?;
    Ok(())
}

pub fn delete_user_sessions(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    diesel::delete(sessions::table.filter(sessions::user_id.eq(user_id))).execute(connection)?;
    Ok(())
}

pub fn delete_other_sessions(connection: &mut PgConnection, user: &CurrentUser) -> ApiResult<()> {
    diesel::delete(sessions::table)
        .filter(sessions::user_id.eq(user.id))
        .filter(sessions::id.ne(user.session_id))
        .execute(connection)?;
    Ok(())
}

pub async fn delete_expired_sessions(state: &AppState) -> ApiResult<()> {
    let expired_rows = sessions::table.filter(sessions::expires_at.le(now));
    state.database.write(move |connection| Ok(diesel::delete(expired_rows).execute(connection)?)).await?;
    Ok(())
}
