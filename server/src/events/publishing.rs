//! Rules for changing an event's status, and for editing an event that people already rely on.

use diesel::PgConnection;
use serde::Serialize;
use utoipa::ToSchema;

use super::{EventInput, EventRow, EventStatus, errors, queries};
use crate::error::ApiResult;
use crate::ids::EventId;

/// A missing setting without which circles could not apply or pay.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PublishBlocker {
    ApplicationWindowMissing,
    BankAccountMissing,
}

pub fn list_publish_blockers(input: &EventInput) -> Vec<PublishBlocker> {
    let mut blockers = Vec::new();
    if !input.applications_enabled {
        return blockers;
    }
    if input.apply_opens_at.is_none() || input.apply_closes_at.is_none() {
        blockers.push(PublishBlocker::ApplicationWindowMissing);
    }
    let has_fee = input.single_fee_yen > 0 || input.double_fee_yen > 0;
    if has_fee && input.bank_account.is_none() {
        blockers.push(PublishBlocker::BankAccountMissing);
    }
    blockers
}

pub fn publish_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    queries::lock_event(connection, event_id)?;
    require_publishable(&queries::find_event_input(connection, event_id)?)?;
    queries::update_event_status(connection, event_id, EventStatus::Published)
}

pub fn finish_event(connection: &mut PgConnection, event_id: EventId) -> ApiResult<EventRow> {
    if queries::lock_event(connection, event_id)?.status == EventStatus::Draft {
        return Err(errors::event_not_published());
    }
    queries::update_event_status(connection, event_id, EventStatus::Finished)
}

/// Applies `input` unless it removes a day that circles use or a setting that a published event needs.
pub fn edit_event(
    connection: &mut PgConnection,
    event_id: EventId,
    input: &EventInput,
) -> ApiResult<EventRow> {
    if queries::lock_event(connection, event_id)?.status == EventStatus::Published {
        require_publishable(input)?;
    }
    if let Some(last_used_day) = queries::find_last_used_day(connection, event_id)?
        && last_used_day > input.count_days()
    {
        return Err(errors::day_in_use(last_used_day));
    }
    queries::update_event(connection, event_id, input)
}

pub fn require_publishable(input: &EventInput) -> ApiResult<()> {
    match list_publish_blockers(input).first() {
        Some(PublishBlocker::ApplicationWindowMissing) => Err(errors::application_window_missing()),
        Some(PublishBlocker::BankAccountMissing) => Err(errors::bank_account_missing()),
        None => Ok(()),
    }
}
