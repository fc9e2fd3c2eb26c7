use actix_web::{post, web};
use diesel::PgConnection;

use super::file::parse_statement;
use super::guard::require_organized_events;
use super::import::record_deposits;
use super::mapping::{StatementMapping, StatementPreview, build_preview};
use super::mapping_query::MappingQuery;
use super::model::StatementReport;
use super::{errors, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::imports::{DryRunQuery, FileBytes, PlanQuery, Upload, UploadQuery};
use crate::state::AppState;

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
/// with them, the next preview of such a file returns those columns.
#[utoipa::path(
    tag = "statements",
    security(("bearer" = [])),
    params(UploadQuery, DryRunQuery, PlanQuery, MappingQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = StatementReport))
)]
#[post("/admin/statements/import")]
pub async fn import_statement(
    state: web::Data<AppState>,
    user: CurrentUser,
    dry_run: web::Query<DryRunQuery>,
    plan: web::Query<PlanQuery>,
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
            None => {
                build_preview(&file, saved_mapping.clone())?.mapping.ok_or_else(errors::mapping_required)?
            }
        };
        let report = record_deposits(connection, user_id, &event_ids, parse_statement(&file, &mapping)?)?;
        plan.verify_digest(&report.plan_digest)?;
        // A bank's own mapping is saved only to replace one that would take precedence over it.
        if !mapping.is_built_in() || build_preview(&file, saved_mapping)?.mapping.as_ref() != Some(&mapping) {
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
