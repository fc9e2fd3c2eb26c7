use diesel::dsl::now;
use diesel::pg::Pg;
use diesel::prelude::*;

use super::errors;
use super::model::{
    Report, ReportId, ReportInput, ReportPage, ReportRow, ReportStatus, ReportTarget, ReportTargetType,
    ReportedContent,
};
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::pagination::PageQuery;
use crate::schema::{circles, reports};
use crate::users::queries::load_display_names;

/// Does nothing if the reporter has an open report of the same target and, for a reply, the same text.
pub fn insert_report(
    connection: &mut PgConnection,
    reporter_user_id: UserId,
    input: &ReportInput,
    target: &ReportTarget,
) -> ApiResult<()> {
    diesel::insert_into(reports::table)
        .values((reports::reporter_user_id.eq(reporter_user_id), input, target))
        .on_conflict_do_nothing()
        .execute(connection)?;
    Ok(())
}

pub fn list_reports(
    connection: &mut PgConnection,
    status: Option<ReportStatus>,
    page: PageQuery,
) -> ApiResult<ReportPage> {
    let total_count = filter_reports(status).count().get_result(connection)?;
    let query =
        filter_reports(status).inner_join(circles::table).limit(page.get_limit()).offset(page.get_offset());
    let ordered_query = match status {
        Some(ReportStatus::Open) => query.order(reports::id.asc()),
        _ => query.order(reports::id.desc()),
    };
    let rows: Vec<(ReportRow, String)> =
        ordered_query.select((ReportRow::as_select(), circles::name)).load(connection)?;

    let user_ids =
        rows.iter().flat_map(|(row, _)| [row.reporter_user_id, row.author_user_id, row.resolved_by]);
    let names = load_display_names(connection, user_ids.flatten().collect())?;
    let find_name = |user_id: Option<UserId>| names.get(&user_id?).cloned();
    let reports = rows.into_iter().map(|(row, circle_name)| Report {
        circle_name: Some(circle_name).filter(|name| !name.is_empty()),
        reporter_name: find_name(row.reporter_user_id),
        author_name: find_name(row.author_user_id),
        resolved_by_name: find_name(row.resolved_by),
        row,
    });
    Ok(ReportPage { reports: reports.collect(), total_count })
}

fn filter_reports(status: Option<ReportStatus>) -> reports::BoxedQuery<'static, Pg> {
    match status {
        Some(status) => reports::table.filter(reports::status.eq(status)).into_boxed(),
        None => reports::table.into_boxed(),
    }
}

pub fn find_report(connection: &mut PgConnection, report_id: ReportId) -> ApiResult<ReportRow> {
    Ok(reports::table.find(report_id).select(ReportRow::as_select()).first(connection)?)
}

/// Locks every open report of the target of `report`, which must be one of them. For a reply, returns only those
/// of the same text.
pub fn lock_open_reports(connection: &mut PgConnection, report: &ReportRow) -> ApiResult<Vec<ReportRow>> {
    let is_circle_report = reports::target_type.eq(ReportTargetType::Circle);
    // After a merge of imported circles, only `circle_id` names the circle that has the content.
    let is_same_circle = is_circle_report.and(reports::circle_id.eq(report.circle_id));
    let is_same_target = diesel::dsl::not(is_circle_report).and(reports::target_id.eq(report.target_id));
    let mut open_reports: Vec<ReportRow> = reports::table
        .filter(reports::target_type.eq(report.target_type))
        .filter(is_same_circle.or(is_same_target))
        .filter(reports::status.eq(ReportStatus::Open))
        .order(reports::id)
        .select(ReportRow::as_select())
        .for_update()
        .load(connection)?;
    open_reports.retain(|open_report| open_report.get_reply_text() == report.get_reply_text());
    if !open_reports.iter().any(|open_report| open_report.id == report.id) {
        return Err(errors::report_already_resolved());
    }
    Ok(open_reports)
}

pub fn resolve_reports(
    connection: &mut PgConnection,
    report_ids: &[ReportId],
    status: ReportStatus,
    resolved_by: UserId,
) -> ApiResult<()> {
    diesel::update(reports::table.filter(reports::id.eq_any(report_ids)))
        .set((reports::status.eq(status), reports::resolved_at.eq(now), reports::resolved_by.eq(resolved_by)))
        .execute(connection)?;
    Ok(())
}

/// Clears the text that the user wrote in reports, and the text of reports about the user or their circle.
pub fn erase_report_texts(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    let own_circle_ids = circles::table.filter(circles::owner_user_id.eq(user_id)).select(circles::id);
    diesel::update(reports::table)
        .filter(reports::author_user_id.eq(user_id).or(reports::circle_id.eq_any(own_circle_ids)))
        .set((reports::content.eq(None::<ReportedContent>), reports::details.eq("")))
        .execute(connection)?;
    diesel::update(reports::table.filter(reports::reporter_user_id.eq(user_id)))
        .set(reports::details.eq(""))
        .execute(connection)?;
    Ok(())
}
