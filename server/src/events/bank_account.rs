use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::impl_jsonb_column;
use crate::validation::deserialize_trimmed;

/// The account that receives an event's application fees.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, Validate, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = diesel::sql_types::Jsonb)]
#[serde(rename_all = "camelCase")]
pub struct BankAccount {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 60))]
    pub bank_name: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 60))]
    pub branch_name: String,
    pub account_type: BankAccountType,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 20))]
    pub account_number: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = 100))]
    pub account_holder: String,
}

impl_jsonb_column!(BankAccount);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BankAccountType {
    /// 普通預金
    Ordinary,
    /// 当座預金
    Checking,
}
