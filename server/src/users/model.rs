use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use super::errors;
use super::rules::MAX_DISPLAY_NAME_LENGTH;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::language::Language;
use crate::schema::users;
use crate::validation::deserialize_optional_trimmed;

#[derive(Clone, Queryable, Selectable)]
#[diesel(table_name = users)]
pub struct UserRow {
    pub id: UserId,
    pub email: Option<String>,
    pub password_hash: Option<String>,
    pub provider_email: Option<String>,
    pub display_name: String,
    pub language: Language,
    pub is_administrator: bool,
    pub adult_confirmed_at: Option<DateTime<Utc>>,
    pub deletion_requested_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl UserRow {
    /// Returns `None` for a social account whose provider shares no verified address.
    pub fn get_mail_address(&self) -> Option<&str> {
        self.email.as_deref().or(self.provider_email.as_deref())
    }

    pub fn require_no_deletion_request(&self) -> ApiResult<()> {
        if self.deletion_requested_at.is_some() {
            return Err(errors::deletion_requested());
        }
        Ok(())
    }
}

#[derive(Insertable)]
#[diesel(table_name = users)]
pub struct NewUser {
    pub email: Option<String>,
    pub password_hash: Option<String>,
    pub display_name: String,
    pub language: Language,
    pub is_administrator: bool,
}

/// An omitted field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserChanges {
    #[serde(default, deserialize_with = "deserialize_optional_trimmed")]
    #[validate(length(min = 1, max = MAX_DISPLAY_NAME_LENGTH))]
    pub display_name: Option<String>,
    /// True confirms that the user is 18 or older and wants to see adult content. False withdraws that.
    pub adult_confirmed: Option<bool>,
    /// The language of mail to this user.
    pub language: Option<Language>,
}

/// An account, as its owner sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: UserId,
    pub email: Option<String>,
    pub display_name: String,
    /// The language of mail to this user.
    pub language: Language,
    pub has_password: bool,
    pub is_administrator: bool,
    pub adult_confirmed: bool,
    pub deletion_requested_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl From<UserRow> for User {
    fn from(row: UserRow) -> Self {
        Self {
            id: row.id,
            email: row.get_mail_address().map(str::to_owned),
            display_name: row.display_name,
            language: row.language,
            has_password: row.password_hash.is_some(),
            is_administrator: row.is_administrator,
            adult_confirmed: row.adult_confirmed_at.is_some(),
            deletion_requested_at: row.deletion_requested_at,
            created_at: row.created_at,
        }
    }
}
