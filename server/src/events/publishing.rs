//! Rules for changing an event's status. The caller holds the event's row lock.

use diesel::PgConnection;
use serde::Serialize;
use utoipa::ToSchema;

use super::{EventInput, EventRow, EventStatus, errors, queries};
use crate::error::ApiResult;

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

pub fn publish_event(connection: &mut PgConnection, event: &EventRow) -> ApiResult<EventRow> {
    require_publishable(&queries::find_event_input(connection, event.id)?)?;
    queries::update_event_status(connection, event.id, EventStatus::Published)
}

pub fn finish_event(connection: &mut PgConnection, event: &EventRow) -> ApiResult<EventRow> {
    if event.status == EventStatus::Draft {
        return Err(errors::event_not_published());
    }
    queries::update_event_status(connection, event.id, EventStatus::Finished)
}

pub fn require_publishable(input: &EventInput) -> ApiResult<()> {
    match list_publish_blockers(input).first() {
        Some(PublishBlocker::ApplicationWindowMissing) => Err(errors::application_window_missing()),
        Some(PublishBlocker::BankAccountMissing) => Err(errors::bank_account_missing()),
        None => Ok(()),
    }
}
