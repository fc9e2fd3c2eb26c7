//! Changes of the cut after submit, when an application's other fields are final.

use diesel::PgConnection;

use super::notifications::save_and_notify;
use super::{ApplicationRow, ApplicationStatus, errors, queries};
use crate::error::ApiResult;
use crate::events::queries::find_event;
use crate::ids::{ApplicationId, CircleId, UserId};
use crate::media::require_valid_cut;
use crate::participations::queries::{list_application_participation_ids, update_cuts};
use crate::users::queries::lock_user;

/// While the organizer decides, the submitted cut stays. Submitting requires one, so only a take-down removes it.
pub fn can_replace_cut(application: &ApplicationRow) -> bool {
    match application.status {
        ApplicationStatus::Accepted => true,
        ApplicationStatus::SubmittedUnpaid | ApplicationStatus::Paid => application.cut_url.is_none(),
        ApplicationStatus::Draft | ApplicationStatus::Rejected | ApplicationStatus::Cancelled => false,
    }
}

/// Sets the cut of an application of `user_id`, and of its participations.
pub fn replace_cut(
    connection: &mut PgConnection,
    user_id: UserId,
    application_id: ApplicationId,
    cut_url: String,
) -> ApiResult<ApplicationRow> {
    // A take-down also starts with this lock, so the checks below see its result.
    lock_user(connection, user_id)?.require_no_deletion_request()?;
    let application = queries::lock_own_application(connection, user_id, application_id)?;
    if !can_replace_cut(&application) {
        return Err(errors::cut_not_replaceable());
    }
    let event = find_event(connection, application.event_id)?;
    require_valid_cut(connection, user_id, &cut_url, &event).map_err(|error| error.with_field("cutUrl"))?;

    let participation_ids = list_application_participation_ids(connection, application.id)?;
    update_cuts(connection, event.id, &participation_ids, Some(&cut_url))?;
    save_and_notify(connection, ApplicationRow { cut_url: Some(cut_url), ..application }, None)
}

/// Removes `taken_down_urls` from the circle's applications, whose acceptance would publish them again. Returns
/// those that were removed.
pub fn remove_taken_down_cuts(
    connection: &mut PgConnection,
    circle_id: CircleId,
    taken_down_urls: &[String],
) -> ApiResult<Vec<String>> {
    let mut removed_urls = Vec::new();
    for mut application in queries::lock_circle_applications(connection, circle_id)? {
        if let Some(cut_url) = application.cut_url.take_if(|url| taken_down_urls.contains(url)) {
            save_and_notify(connection, application, None)?;
            removed_urls.push(cut_url);
        }
    }
    Ok(removed_urls)
}
