use std::collections::HashSet;

use actix_web::{post, web};
use serde::{Deserialize, Deserializer, de};
use utoipa::IntoParams;

use super::{CircleListReport, errors, import_circle_list};
use crate::error::ApiResult;
use crate::ids::{EventId, ParticipationId};
use crate::imports::{DryRunQuery, EventEditor, FileBytes, PlanQuery, Upload, UploadQuery};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CircleListQuery {
    /// Apply the file although it withdraws circles. Otherwise that is 409 `withdrawals_not_allowed`, except in
    /// a dry run, which lists them.
    #[serde(default)]
    allow_withdrawals: bool,
    /// Comma-separated participation IDs from `suspectedRenames`. These keep their IDs, and with them attendees'
    /// checks, under the new name.
    #[serde(default, deserialize_with = "deserialize_id_list")]
    #[param(value_type = Option<String>)]
    confirmed_renames: HashSet<ParticipationId>,
}

fn deserialize_id_list<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<HashSet<ParticipationId>, D::Error> {
    let text = String::deserialize(deserializer)?;
    text.split_terminator(',').map(|id| id.parse().map_err(de::Error::custom)).collect()
}

/// Import a circle list.
///
/// Imported circles are published at once, and those missing from the file are withdrawn. Circles that applied
/// through the app are left alone. A column that the file lacks keeps its stored values, except `day`.
#[utoipa::path(
    tag = "placements",
    security(("bearer" = [])),
    params(("eventId" = EventId, Path), UploadQuery, DryRunQuery, PlanQuery, CircleListQuery),
    request_body(content = FileBytes, content_type = "application/octet-stream"),
    responses((status = OK, body = CircleListReport))
)]
#[post("/admin/events/{eventId}/circles/import")]
pub async fn import_circles(
    editor: EventEditor,
    plan: web::Query<PlanQuery>,
    query: web::Query<CircleListQuery>,
    upload: Upload,
) -> ApiResult<web::Json<CircleListReport>> {
    let file = upload.read_file().await?;
    let may_withdraw = query.allow_withdrawals || editor.is_dry_run();
    editor
        .apply_change(move |connection, event| {
            let report = import_circle_list(connection, event, &file, &query.confirmed_renames)?;
            plan.verify_digest(&report.plan_digest)?;
            if !may_withdraw && !report.withdrawals.is_empty() {
                return Err(errors::withdrawals_not_allowed(report.withdrawals.len()));
            }
            Ok(report)
        })
        .await
}
