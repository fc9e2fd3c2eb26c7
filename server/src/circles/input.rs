//! The editable fields of a circle and their rules.

use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::{Validate, ValidationError, ValidationErrors};

use super::Circle;
use super::kana::is_kana_reading;
use crate::field_changes::FieldChanges;
use crate::impl_jsonb_column;
use crate::language::LocalizedText;
use crate::schema::circles;
use crate::validation::{build_rule_error, deserialize_trimmed};

pub const MAX_CIRCLE_NAME_LENGTH: u64 = 60;
const MAX_BIO_LENGTH: u64 = 1000;
const MAX_LINK_COUNT: u64 = 5;
const MAX_LINK_LENGTH: usize = 300;

/// The text of a circle's profile. An application stores a copy as its snapshot.
#[derive(Clone, Debug, Default, Serialize, Deserialize, Validate, ToSchema)]
// It is written both to the columns of `circles` and to one `jsonb` column.
#[derive(Insertable, AsChangeset, AsExpression, FromSqlRow)]
#[diesel(table_name = circles, sql_type = diesel::sql_types::Jsonb)]
// `default` lets an erased snapshot be `{}`. Validation still refuses a request without the four names.
#[serde(rename_all = "camelCase", default)]
pub struct CircleInfo {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = MAX_CIRCLE_NAME_LENGTH))]
    pub name: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 120), custom(function = validate_reading))]
    pub name_kana: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 60))]
    pub rep_name: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 120), custom(function = validate_reading))]
    pub rep_name_kana: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(max = 60))]
    pub genre: String,
    #[validate(length(max = MAX_BIO_LENGTH))]
    pub bio: String,
    #[validate(length(max = MAX_LINK_COUNT), custom(function = validate_links))]
    pub links: Vec<String>,
}

impl_jsonb_column!(CircleInfo);

impl From<Circle> for CircleInfo {
    fn from(circle: Circle) -> Self {
        let Circle { name, name_kana, rep_name, rep_name_kana, genre, bio, links, .. } = circle;
        Self { name, name_kana, rep_name, rep_name_kana, genre, bio, links }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CircleInput {
    #[serde(flatten)]
    pub info: CircleInfo,
    pub icon_url: Option<String>,
}

pub type CircleChanges = FieldChanges<CircleInput>;

/// Not derived, because `#[validate(nested)]` would report the flattened `name` as `info.name`.
impl Validate for CircleInput {
    fn validate(&self) -> Result<(), ValidationErrors> {
        self.info.validate()
    }
}

/// The names and genre of an imported circle come from the organizer's circle list.
#[derive(Deserialize, Validate, ToSchema, AsChangeset)]
#[diesel(table_name = circles, treat_none_as_null = true)]
#[serde(rename_all = "camelCase")]
pub struct ImportedProfileInput {
    #[serde(default)]
    #[validate(length(max = MAX_BIO_LENGTH))]
    pub bio: String,
    #[serde(default)]
    #[validate(length(max = MAX_LINK_COUNT), custom(function = validate_links))]
    pub links: Vec<String>,
    pub icon_url: Option<String>,
}

pub type ImportedProfileChanges = FieldChanges<ImportedProfileInput>;

fn validate_reading(reading: &str) -> Result<(), ValidationError> {
    if is_kana_reading(reading) {
        return Ok(());
    }
    Err(build_rule_error(LocalizedText::new(
        "Write the reading in hiragana or katakana.",
        "読みはひらがなまたはカタカナで入力してください。",
    )))
}

/// Links are shown as text and never opened, so a handle such as `@name` is as valid as a URL.
fn validate_links(links: &[String]) -> Result<(), ValidationError> {
    let is_valid = |link: &String| {
        !link.trim().is_empty() && link.chars().count() <= MAX_LINK_LENGTH && !link.contains(char::is_control)
    };
    if links.iter().all(is_valid) {
        return Ok(());
    }
    Err(build_rule_error(LocalizedText::new(
        format!("Write each link on one line, in 1 to {MAX_LINK_LENGTH} characters."),
        format!("リンクは1件につき1行、1〜{MAX_LINK_LENGTH}文字で入力してください。"),
    )))
}
