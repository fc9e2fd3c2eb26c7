use diesel::prelude::*;

use super::notifications::notify_applicants;
use super::{ApplicationRow, ApplicationStatus, errors};
use crate::error::ApiResult;
use crate::events::queries::lock_event_shared;
use crate::ids::EventId;
use crate::schema::applications;

/// Refuses unless the event's terms equal `expected_terms`. Call it before locking the draft: the event stays
/// locked, so that a concurrent change of the terms waits and then clears the saved consent.
pub fn require_current_terms(
    connection: &mut PgConnection,
    event_id: EventId,
    expected_terms: &str,
) -> ApiResult<()> {
    if lock_event_shared(connection, event_id)?.terms != expected_terms {
        return Err(errors::terms_changed());
    }
    Ok(())
}

/// Call this when the event's terms change, so that no draft is submitted with consent to the previous ones.
pub fn clear_draft_consents(connection: &mut PgConnection, event_id: EventId) -> ApiResult<()> {
    let drafts: Vec<ApplicationRow> = diesel::update(applications::table)
        .filter(applications::event_id.eq(event_id))
        .filter(applications::status.eq(ApplicationStatus::Draft))
        .filter(applications::terms_accepted)
        .set((applications::terms_accepted.eq(false), applications::updated_at.eq(diesel::dsl::now)))
        .returning(ApplicationRow::as_returning())
        .get_results(connection)?;
    notify_applicants(connection, &drafts, None)
}
