use actix_web::{get, put, web};
use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::{IntoParams, ToSchema};

use super::edit::{CheckEdit, parse_edit};
use super::merge::merge_edits;
use super::model::{Check, ShoppingItem};
use super::{errors, queries};
use crate::auth::CurrentUser;
use crate::clock::get_server_time;
use crate::error::{ApiError, ApiResult};
use crate::ids::EventId;
use crate::language::Language;
use crate::state::AppState;

const MAX_EDITS_PER_BATCH: usize = 1000;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct CheckQuery {
    event_id: EventId,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckList {
    server_time: DateTime<Utc>,
    checks: Vec<Check>,
    items: Vec<ShoppingItem>,
}

#[derive(Deserialize, ToSchema)]
pub struct CheckEditBatch {
    #[schema(value_type = Vec<CheckEdit>, max_items = 1000)]
    edits: Vec<Box<RawValue>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckEditResult {
    server_time: DateTime<Utc>,
    rejections: Vec<EditRejection>,
}

#[derive(Serialize, ToSchema)]
pub struct EditRejection {
    /// The edit's index in `edits`.
    index: usize,
    /// `invalid_edit`, `timestamp_in_future`, `participation_not_found`, `check_limit_reached` or
    /// `item_limit_reached`.
    code: &'static str,
    message: String,
}

impl EditRejection {
    fn new(index: usize, error: &ApiError, language: Language) -> Self {
        let body = error.to_body(language);
        Self { index, code: body.code, message: body.message }
    }
}

/// List the caller's checks and shopping items for an event, unchecked and deleted ones included.
#[utoipa::path(
    tag = "checks",
    security(("bearer" = [])),
    params(CheckQuery),
    responses((status = OK, body = CheckList))
)]
#[get("/checks")]
pub async fn list_checks(
    state: web::Data<AppState>,
    user: CurrentUser,
    query: web::Query<CheckQuery>,
) -> ApiResult<web::Json<CheckList>> {
    let list = state.database.read_snapshot(move |connection| {
        Ok(CheckList {
            checks: queries::list_checks(connection, user.id, query.event_id)?,
            items: queries::list_items(connection, user.id, query.event_id)?,
            server_time: get_server_time(),
        })
    });
    Ok(web::Json(list.await?))
}

/// Apply a batch of edits in order.
///
/// The latest update wins per field, so repeating a batch is harmless. A rejected edit does not affect the others.
#[utoipa::path(
    tag = "checks",
    security(("bearer" = [])),
    request_body = CheckEditBatch,
    responses((status = OK, body = CheckEditResult))
)]
#[put("/checks")]
pub async fn edit_checks(
    state: web::Data<AppState>,
    user: CurrentUser,
    language: Language,
    batch: web::Json<CheckEditBatch>,
) -> ApiResult<web::Json<CheckEditResult>> {
    if batch.edits.len() > MAX_EDITS_PER_BATCH {
        return Err(errors::too_many_edits(MAX_EDITS_PER_BATCH));
    }
    let server_time = get_server_time();
    let edits = batch.edits.iter().map(|raw_edit| parse_edit(raw_edit, server_time)).collect_vec();

    let rejections = state
        .database
        .write(move |connection| {
            let valid_edits = edits.iter().flatten().collect_vec();
            let stored_state = queries::lock_stored_state(connection, user.id, &valid_edits)?;
            let result = merge_edits(user.id, stored_state, edits);
            queries::save_changes(connection, user.id, &result)?;
            Ok(result.rejections)
        })
        .await?;

    let rejections =
        rejections.iter().map(|(index, error)| EditRejection::new(*index, error, language)).collect();
    Ok(web::Json(CheckEditResult { server_time, rejections }))
}
