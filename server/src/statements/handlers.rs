use actix_web::{post, web};
use diesel::PgConnection;
use itertools::Itertools;
use serde::Deserialize;
use utoipa::IntoParams;

use super::file::parse_statement;
use super::guard::require_organized_events;
use super::import::record_deposits;
use super::mapping::{StatementMapping, StatementPreview, build_preview};
use super::model::StatementReport;
use super::{errors, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::imports::{DryRunQuery, FileBytes, Upload, UploadQuery};
use crate::state::AppState;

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
    fn into_mapping(self) -> ApiResult<Option<StatementMapping>> {
        if self == Self::default() {
            return Ok(None);
        }
        let discard_empty = |label: Option<String>| label.filter(|label| !label.is_empty());
        let require_label = |label| discard_empty(label).ok_or_else(errors::mapping_required);
        let mapping = StatementMapping {
            date_column: require_label(self.date_column)?,
            amount_column: require_label(self.amount_column)?,
            payer_column: require_label(self.payer_column)?,
            balance_column: discard_empty(self.balance_column),
            row_id_column: discard_empty(self.row_id_column),
            account_column: discard_empty(self.account_column),
        };
        if !mapping.list_columns().iter().map(|column| column.name).all_unique() {
            return Err(errors::mapping_required());
        }
        Ok(Some(mapping))
    }
}

/// Detect a bank statement's header and column mapping. Stores nothing.
///
/// Recognizes MUFG, Japan Post Bank and Rakuten Bank. Their CSV files need `encoding=shift_jis`.
#[utoipa::path(
    tag = "statements",
    security(("bearer" = [])),
    params(UploadQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = StatementPreview))
)]
#[post("/admin/statements/preview")]
pub async fn preview_statement(
    state: web::Data<AppState>,
    user: CurrentUser,
    upload: Upload,
) -> ApiResult<web::Json<StatementPreview>> {
    let (_, saved_mapping) = authorize_upload(&state, user).await?;
    let file = upload.read_file().await?;
    Ok(web::Json(web::block(move || build_preview(&file, saved_mapping)).await??))
}

/// Import a bank statement for all of the caller's events.
///
/// A deposit with one valid reference, an unpaid application and its exact outstanding amount confirms that payment.
/// Every other new deposit goes to review. Without column parameters it uses the mapping that the preview returns;
/// with them, it saves them as the caller's mapping.
#[utoipa::path(
    tag = "statements",
    security(("bearer" = [])),
    params(UploadQuery, DryRunQuery, MappingQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = StatementReport))
)]
#[post("/admin/statements/import")]
pub async fn import_statement(
    state: web::Data<AppState>,
    user: CurrentUser,
    dry_run: web::Query<DryRunQuery>,
    columns: web::Query<MappingQuery>,
    upload: Upload,
) -> ApiResult<web::Json<StatementReport>> {
    let user_id = user.id;
    let (event_ids, saved_mapping) = authorize_upload(&state, user).await?;
    let chosen_mapping = columns.into_inner().into_mapping()?;
    let file = upload.read_file().await?;
    let import = move |connection: &mut PgConnection| {
        let mapping = match chosen_mapping {
            Some(mapping) => mapping,
            None => build_preview(&file, saved_mapping)?.mapping.ok_or_else(errors::mapping_required)?,
        };
        let report = record_deposits(connection, user_id, &event_ids, parse_statement(&file, &mapping)?)?;
        if !mapping.is_built_in() {
            queries::save_mapping(connection, user_id, &mapping)?;
        }
        Ok(report)
    };
    state.database.write(move |connection| dry_run.run_change(connection, import)).await.map(web::Json)
}

/// Returns the organizer's events and saved mapping.
async fn authorize_upload(
    state: &AppState,
    user: CurrentUser,
) -> ApiResult<(Vec<EventId>, Option<StatementMapping>)> {
    let load = move |connection: &mut PgConnection| {
        Ok((require_organized_events(connection, &user)?, queries::find_mapping(connection, user.id)?))
    };
    state.database.read(load).await
}
