use std::collections::HashMap;

use chrono::Utc;
use diesel::prelude::*;
use diesel::sql_types::{Nullable, Text};

use super::model::UserChanges;
use super::{NewUser, UserRow, errors};
use crate::database::is_unique_violation;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::schema::users;

define_sql_function!(fn lower(text: Nullable<Text>) -> Nullable<Text>);

pub fn insert_user(connection: &mut PgConnection, new_user: &NewUser) -> ApiResult<UserRow> {
    let result = diesel::insert_into(users::table)
        .values(new_user)
        .returning(UserRow::as_returning())
        .get_result(connection);
    match result {
        Err(error) if is_unique_violation(&error, "users_email_key") => Err(errors::email_taken()),
        result => Ok(result?),
    }
}

/// Compares `email` without regard to case.
pub fn find_user_by_email(connection: &mut PgConnection, email: &str) -> ApiResult<Option<UserRow>> {
    Ok(users::table
        .filter(lower(users::email).eq(lower(email)))
        .select(UserRow::as_select())
        .first(connection)
        .optional()?)
}

/// Returns the current row, and blocks other changes to it until the transaction ends.
pub fn lock_user(connection: &mut PgConnection, user_id: UserId) -> ApiResult<UserRow> {
    Ok(users::table.find(user_id).select(UserRow::as_select()).for_no_key_update().first(connection)?)
}

pub(super) fn update_user(
    connection: &mut PgConnection,
    user_id: UserId,
    changes: UserChanges,
) -> ApiResult<UserRow> {
    let user = lock_user(connection, user_id)?;
    let adult_confirmed_at = match changes.adult_confirmed {
        Some(true) => Some(user.adult_confirmed_at.unwrap_or_else(Utc::now)),
        Some(false) => None,
        None => user.adult_confirmed_at,
    };
    Ok(diesel::update(users::table.find(user_id))
        .set((
            users::display_name.eq(changes.display_name.unwrap_or(user.display_name)),
            users::language.eq(changes.language.unwrap_or(user.language)),
            users::adult_confirmed_at.eq(adult_confirmed_at),
        ))
        .returning(UserRow::as_returning())
        .get_result(connection)?)
}

pub fn load_display_names(
    connection: &mut PgConnection,
    user_ids: Vec<UserId>,
) -> ApiResult<HashMap<UserId, String>> {
    let rows: Vec<(UserId, String)> = users::table
        .filter(users::id.eq_any(user_ids))
        .select((users::id, users::display_name))
        .load(connection)?;
    Ok(rows.into_iter().collect())
}
