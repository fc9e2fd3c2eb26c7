use diesel::prelude::*;
use serde_json::json;

use super::ApplicationRow;
use super::status::{ApplicationAction, get_next_status};
use super::submission::cancel_application;
use crate::error::ApiResult;
use crate::ids::CircleId;
use crate::schema::applications;

/// Cancels the circle's drafts and unpaid applications, and clears the personal data of all its applications.
/// Fees, payment references and refunds stay, so that the organizers' payment totals do not change.
pub fn erase_applications(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<()> {
    let circle_applications = applications::table.filter(applications::circle_id.eq(circle_id));
    let rows =
        circle_applications.select(ApplicationRow::as_select()).for_no_key_update().load(connection)?;
    for application in rows {
        if get_next_status(application.status, ApplicationAction::Cancel).is_some() {
            cancel_application(connection, application)?;
        }
    }
    diesel::update(circle_applications)
        .set((
            applications::snapshot.eq(json!({})),
            applications::cut_url.eq(None::<String>),
            applications::notes.eq(""),
        ))
        .execute(connection)?;
    Ok(())
}
