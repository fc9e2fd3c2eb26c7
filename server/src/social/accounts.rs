//! Queries on the accounts that social sign-in creates.

use diesel::prelude::*;

use super::errors;
use super::queries::VerifiedIdentity;
use crate::error::ApiResult;
use crate::language::Language;
use crate::schema::{social_identities, users};
use crate::users::UserRow;

/// Matches issuer and subject only. Matching by email would let a provider take over a password account.
pub fn find_social_user(
    connection: &mut PgConnection,
    identity: &VerifiedIdentity,
) -> ApiResult<Option<UserRow>> {
    Ok(social_identities::table
        .find((&identity.issuer, &identity.subject))
        .inner_join(users::table)
        .select(UserRow::as_select())
        .first(connection)
        .optional()?)
}

/// Keeps the stored address if the provider sent none, which some do after the first sign-in.
pub fn update_provider_email(
    connection: &mut PgConnection,
    user: UserRow,
    identity: VerifiedIdentity,
) -> ApiResult<UserRow> {
    Ok(diesel::update(users::table.find(user.id))
        .set(users::provider_email.eq(identity.email.or(user.provider_email)))
        .returning(UserRow::as_returning())
        .get_result(connection)?)
}

pub fn insert_social_user(
    connection: &mut PgConnection,
    identity: &VerifiedIdentity,
    display_name: &str,
    language: Language,
) -> ApiResult<UserRow> {
    let user: UserRow = diesel::insert_into(users::table)
        .values((
            users::provider_email.eq(&identity.email),
            users::display_name.eq(display_name),
            users::language.eq(language),
        ))
        .returning(UserRow::as_returning())
        .get_result(connection)?;
    let inserted_count = diesel::insert_into(social_identities::table)
        .values((
            social_identities::issuer.eq(&identity.issuer),
            social_identities::subject.eq(&identity.subject),
            social_identities::user_id.eq(user.id),
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    // A concurrent sign-in created the account first. Starting again signs in to it.
    if inserted_count == 0 {
        return Err(errors::invalid_sign_in_code());
    }
    Ok(user)
}
