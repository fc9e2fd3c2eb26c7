use diesel::prelude::*;
use serde_json::json;

use super::ApplicationStatus;
use super::cancellation::cancel_circle_applications;
use crate::error::ApiResult;
use crate::ids::CircleId;
use crate::schema::applications;

/// Cancels the circle's drafts and unpaid applications, and clears the personal data of all its applications.
/// Fees, payment references and refunds stay, so that the organizers' payment totals do not change.
pub fn erase_applications(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<()> {
    cancel_circle_applications(
        connection,
        circle_id,
        &[ApplicationStatus::Draft, ApplicationStatus::SubmittedUnpaid],
    )?;
    diesel::update(applications::table.filter(applications::circle_id.eq(circle_id)))
        .set((
            applications::snapshot.eq(json!({})),
            applications::cut_url.eq(None::<String>),
            applications::notes.eq(""),
        ))
        .execute(connection)?;
    Ok(())
}
