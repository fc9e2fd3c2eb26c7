use itertools::Itertools;
use serde::Deserialize;
use utoipa::IntoParams;

use super::errors;
use super::mapping::StatementMapping;
use crate::error::ApiResult;

/// The columns that an organizer chose for one import.
#[derive(Default, PartialEq, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MappingQuery {
    /// A header label. Give at least `dateColumn`, `amountColumn` and `payerColumn`, or no column at all.
    date_column: Option<String>,
    /// Holds deposits, or signed amounts.
    amount_column: Option<String>,
    payer_column: Option<String>,
    balance_column: Option<String>,
    /// Holds the bank's own ID of each transaction.
    row_id_column: Option<String>,
    /// Tells the accounts apart in a file that covers several.
    account_column: Option<String>,
}

impl MappingQuery {
    /// Returns `None` if no column was chosen.
    pub fn into_mapping(self) -> ApiResult<Option<StatementMapping>> {
        if self == Self::default() {
            return Ok(None);
        }
        let discard_empty_label = |label: Option<String>| label.filter(|label| !label.is_empty());
        let require_label = |label| discard_empty_label(label).ok_or_else(errors::mapping_required);
        let mapping = StatementMapping {
            date_column: require_label(self.date_column)?,
            amount_column: require_label(self.amount_column)?,
            payer_column: require_label(self.payer_column)?,
            balance_column: discard_empty_label(self.balance_column),
            row_id_column: discard_empty_label(self.row_id_column),
            account_column: discard_empty_label(self.account_column),
        };
        if !mapping.list_columns().iter().map(|column| column.name).all_unique() {
            return Err(errors::mapping_required());
        }
        Ok(Some(mapping))
    }
}
