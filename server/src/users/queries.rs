use diesel::prelude::*;
use diesel::sql_types::{Nullable, Text};

use super::{NewUser, UserRow, errors};
use crate::database::is_unique_violation;
use crate::error::ApiResult;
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
