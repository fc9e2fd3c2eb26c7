use diesel::pg::Pg;
use diesel::prelude::*;
use diesel::sql_types::Bool;

use super::model::{
    AdminApplication, AdminApplicationDetail, ApplicationActor, ApplicationFilters, PaymentFilter,
};
use crate::applications::model::has_payment_deadline_passed;
use crate::applications::{ApplicationRow, ApplicationStatus, is_refund_due};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::ids::{ApplicationId, UserId};
use crate::pagination::PageQuery;
use crate::participations::list_application_participations;
use crate::schema::{applications, users};
use crate::statements::list_application_deposits;
use crate::text_search::build_search_condition;

const SEARCHED_COLUMNS: [&str; 5] = [
    "snapshot->>'name'",
    "snapshot->>'nameKana'",
    "snapshot->>'repName'",
    "snapshot->>'repNameKana'",
    "payment_ref",
];

/// An application that was never submitted is `NotFound`.
pub fn find_submitted_application(
    connection: &mut PgConnection,
    application_id: ApplicationId,
) -> ApiResult<ApplicationRow> {
    Ok(applications::table
        .find(application_id)
        .filter(applications::submitted_at.is_not_null())
        .select(ApplicationRow::as_select())
        .first(connection)?)
}

pub fn count_applications(
    connection: &mut PgConnection,
    event: &EventRow,
    filters: &ApplicationFilters,
) -> ApiResult<i64> {
    Ok(filter_applications(event, filters).count().get_result(connection)?)
}

/// Lists one `page`, or all matching applications, with the latest submission first.
pub fn list_applications(
    connection: &mut PgConnection,
    event: &EventRow,
    filters: &ApplicationFilters,
    page: Option<PageQuery>,
) -> ApiResult<Vec<ApplicationRow>> {
    let mut query =
        filter_applications(event, filters).order((applications::submitted_at.desc(), applications::id));
    if let Some(page) = page {
        query = query.limit(page.get_limit()).offset(page.get_offset());
    }
    Ok(query.select(ApplicationRow::as_select()).load(connection)?)
}

pub fn load_detail(
    connection: &mut PgConnection,
    row: ApplicationRow,
    event: &EventRow,
) -> ApiResult<AdminApplicationDetail> {
    let actor_ids = [row.payment_confirmed_by, row.decided_by, row.refunded_by];
    let actors: Vec<ApplicationActor> = users::table
        .filter(users::id.eq_any(actor_ids.into_iter().flatten()))
        .select(ApplicationActor::as_select())
        .load(connection)?;
    let find_actor = |user_id: Option<UserId>| actors.iter().find(|actor| Some(actor.id) == user_id).cloned();
    Ok(AdminApplicationDetail {
        payment_confirmed_by: find_actor(row.payment_confirmed_by),
        decided_by: find_actor(row.decided_by),
        refunded_by: find_actor(row.refunded_by),
        deposits: list_application_deposits(connection, row.id)?,
        participations: list_application_participations(connection, row.id)?,
        application: AdminApplication::new(row, event),
    })
}

fn filter_applications<'a>(
    event: &EventRow,
    filters: &'a ApplicationFilters,
) -> applications::BoxedQuery<'a, Pg> {
    let mut query = applications::table
        .filter(applications::event_id.eq(event.id))
        .filter(applications::submitted_at.is_not_null())
        .into_boxed();
    if let Some(text) = &filters.query {
        query = query.filter(build_search_condition(&SEARCHED_COLUMNS, text));
    }
    if let Some(status) = filters.status {
        query = query.filter(applications::status.eq(status));
    }
    if let Some(space_type) = filters.space_type {
        query = query.filter(applications::space_type.eq(space_type));
    }
    if let Some(day) = filters.day {
        query = query.filter(applications::days.contains(vec![day]));
    }
    if let Some(genre) = &filters.genre {
        query = query.filter(applications::genre.eq(genre));
    }
    if let Some(ids) = &filters.ids {
        query = query.filter(applications::id.eq_any(ids));
    }
    let is_unpaid = applications::status.eq(ApplicationStatus::SubmittedUnpaid);
    match filters.payment {
        None => query,
        Some(PaymentFilter::TransferReported) => {
            query.filter(is_unpaid).filter(applications::transfer_reported_at.is_not_null())
        }
        Some(PaymentFilter::Overdue) => {
            query.filter(is_unpaid).filter(has_payment_deadline_passed(event).into_sql::<Bool>())
        }
        Some(PaymentFilter::RefundDue) => query.filter(is_refund_due()),
        Some(PaymentFilter::Refunded) => query.filter(applications::refunded_yen.gt(0)),
    }
}
