use actix_web::{HttpResponse, get, post, web};
use serde::Deserialize;
use utoipa::IntoParams;

use super::model::{ReportId, ReportPage, ReportStatus};
use super::queries;
use super::take_down::take_down_target;
use crate::auth::Administrator;
use crate::error::ApiResult;
use crate::pagination::PageQuery;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
pub struct ReportFilter {
    status: Option<ReportStatus>,
}

/// List reports with the reported content, as an administrator.
///
/// With `status=open` the oldest is first; otherwise the newest.
#[utoipa::path(
    tag = "reports",
    params(ReportFilter, PageQuery),
    responses((status = OK, body = ReportPage)),
    security(("bearer" = []))
)]
#[get("/admin/reports")]
pub async fn list_reports(
    state: web::Data<AppState>,
    _administrator: Administrator,
    filter: web::Query<ReportFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<ReportPage>> {
    let reports = state
        .database
        .read_snapshot(move |connection| queries::list_reports(connection, filter.status, *page))
        .await?;
    Ok(web::Json(reports))
}

/// Dismiss a report and keep the content, as an administrator.
///
/// Refusal: 409 `report_already_resolved`.
#[utoipa::path(
    tag = "reports",
    params(("reportId" = ReportId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[post("/admin/reports/{reportId}/dismiss")]
pub async fn dismiss_report(
    state: web::Data<AppState>,
    administrator: Administrator,
    report_id: web::Path<ReportId>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            let report = queries::find_report(connection, *report_id)?;
            queries::lock_open_reports(connection, &report)?;
            queries::resolve_reports(connection, &[report.id], ReportStatus::Dismissed, administrator.0.id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete the reported content and its media permanently, as an administrator.
///
/// A circle loses its profile text, links, icon, cuts and products; its name, spaces and artworks stay. An
/// artwork's images also leave its circle's icon, cuts and products. The author gets a mail and cannot upload
/// the reported images again. Every open report of the same content is resolved.
///
/// Refusal: 409 `report_already_resolved`.
#[utoipa::path(
    tag = "reports",
    params(("reportId" = ReportId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[post("/admin/reports/{reportId}/take-down")]
pub async fn take_down_reported_content(
    state: web::Data<AppState>,
    administrator: Administrator,
    report_id: web::Path<ReportId>,
) -> ApiResult<HttpResponse> {
    let media_directory = state.config.media_directory.clone();
    state
        .database
        .write(move |connection| {
            let report = queries::find_report(connection, *report_id)?;
            let open_reports = queries::lock_open_reports(connection, &report)?;
            let report_ids: Vec<ReportId> = open_reports.iter().map(|open_report| open_report.id).collect();
            queries::resolve_reports(connection, &report_ids, ReportStatus::TakenDown, administrator.0.id)?;
            take_down_target(connection, &media_directory, &report, &open_reports)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
