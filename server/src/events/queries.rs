use diesel::dsl::{NotEq, max};
use diesel::prelude::*;
use uuid::Uuid;

use super::{EventInput, EventRow, EventStatus};
use crate::applications::{ApplicationStatus, clear_draft_consents};
use crate::catalog::versions::increment_catalog_version;
use crate::database::NonNullArray;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::schema::{applications, event_organizers, events, participations};
use crate::users::UserRow;

const MAX_LISTED_EVENTS: i64 = 500;

/// Matches published and finished events.
pub fn is_public() -> NotEq<events::status, EventStatus> {
    events::status.ne(EventStatus::Draft)
}

/// Finds an event of any status.
pub fn find_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    Ok(events::table.find(event_id).select(EventRow::as_select()).first(connection)?)
}

/// Finds a published or finished event. A draft is `NotFound`.
pub fn find_public_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    Ok(events::table.find(event_id).filter(is_public()).select(EventRow::as_select()).first(connection)?)
}

/// Finds an event and excludes its other writers until the transaction ends.
pub fn lock_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    Ok(events::table.find(event_id).for_no_key_update().select(EventRow::as_select()).first(connection)?)
}

/// Like `lock_event`, for a transaction that does not write the event. Such transactions run concurrently.
pub fn lock_event_shared(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    Ok(events::table.find(event_id).for_share().select(EventRow::as_select()).first(connection)?)
}

/// Lists the latest published and finished events, earliest first.
pub fn list_public_events(connection: &mut PgConnection) -> ApiResult<Vec<EventRow>> {
    let mut rows = events::table
        .filter(is_public())
        .order((events::start_date.desc(), events::id.desc()))
        .limit(MAX_LISTED_EVENTS)
        .select(EventRow::as_select())
        .load(connection)?;
    rows.reverse();
    Ok(rows)
}

/// Lists the events that `user` may manage, latest first.
pub fn list_managed_events(connection: &mut PgConnection, user: &UserRow) -> ApiResult<Vec<EventRow>> {
    let mut query = events::table.select(EventRow::as_select()).into_boxed();
    if !user.is_administrator {
        let organized_ids = event_organizers::table
            .filter(event_organizers::user_id.eq(user.id))
            .select(event_organizers::event_id);
        query = query.filter(events::id.eq_any(organized_ids));
    }
    Ok(query
        .order((events::start_date.desc(), events::id.desc()))
        .limit(MAX_LISTED_EVENTS)
        .load(connection)?)
}

/// Returns the last day that has a participation or an undecided application.
pub fn find_last_used_day(connection: &mut PgConnection, event_id: EventId) -> ApiResult<Option<i32>> {
    // In this order, a concurrent acceptance cannot hide its days from both queries.
    let requested_days: Vec<NonNullArray<i32>> = applications::table
        .filter(applications::event_id.eq(event_id))
        .filter(applications::status.eq_any([ApplicationStatus::SubmittedUnpaid, ApplicationStatus::Paid]))
        .select(applications::days)
        .distinct()
        .load(connection)?;
    let last_participation_day: Option<i32> = participations::table
        .filter(participations::event_id.eq(event_id))
        .filter(participations::withdrawn_at.is_null())
        .select(max(participations::day))
        .get_result(connection)?;
    Ok(requested_days.into_iter().flat_map(Vec::from).chain(last_participation_day).max())
}

/// Returns the stored values of an event's editable fields.
pub fn find_event_input(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventInput> {
    Ok(events::table.find(event_id).select(EventInput::as_select()).first(connection)?)
}

pub fn find_event_id_by_key(
    connection: &mut PgConnection,
    idempotency_key: Uuid,
) -> ApiResult<Option<EventId>> {
    Ok(events::table
        .filter(events::idempotency_key.eq(idempotency_key))
        .select(events::id)
        .first(connection)
        .optional()?)
}

/// Inserts a draft.
pub fn insert_event(
    connection: &mut PgConnection,
    input: &EventInput,
    idempotency_key: Option<Uuid>,
) -> ApiResult<EventRow> {
    Ok(diesel::insert_into(events::table)
        .values((input, events::idempotency_key.eq(idempotency_key)))
        .returning(EventRow::as_returning())
        .get_result(connection)?)
}

/// Replaces every field of `input` and increments the catalog version. Changed terms clear the drafts' consents.
pub fn update_event(
    connection: &mut PgConnection,
    event_id: EventId,
    input: &EventInput,
) -> ApiResult<EventRow> {
    increment_catalog_version(connection, event_id)?;
    if find_event(connection, event_id)?.terms != input.terms {
        clear_draft_consents(connection, event_id)?;
    }
    Ok(diesel::update(events::table.find(event_id))
        .set(input)
        .returning(EventRow::as_returning())
        .get_result(connection)?)
}

pub fn update_event_status(
    connection: &mut PgConnection,
    event_id: EventId,
    status: EventStatus,
) -> ApiResult<EventRow> {
    increment_catalog_version(connection, event_id)?;
    Ok(diesel::update(events::table.find(event_id))
        .set(events::status.eq(status))
        .returning(EventRow::as_returning())
        .get_result(connection)?)
}

pub fn update_event_banner(
    connection: &mut PgConnection,
    event_id: EventId,
    banner_url: Option<&str>,
) -> ApiResult<EventRow> {
    increment_catalog_version(connection, event_id)?;
    Ok(diesel::update(events::table.find(event_id))
        .set(events::banner_url.eq(banner_url))
        .returning(EventRow::as_returning())
        .get_result(connection)?)
}
