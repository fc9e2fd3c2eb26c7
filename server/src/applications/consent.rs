use diesel::prelude::*;

use super::notifications::notify_applicants;
use super::{ApplicationRow, ApplicationStatus};
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::schema::applications;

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
