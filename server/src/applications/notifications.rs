//! Notifies applicants of changes, inside the transaction that makes them.

use std::collections::HashMap;

use diesel::PgConnection;
use itertools::Itertools;

use super::{ApplicationRow, queries};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::events::queries::find_event;
use crate::ids::UserId;
use crate::live::{self, LiveUpdate};
use crate::mail::{MailContent, enqueue_mails};

pub type ComposeMail = fn(&ApplicationRow, &EventRow) -> MailContent;

/// Writes a locked `application` and notifies its applicant. Returns it as stored.
pub fn save_and_notify(
    connection: &mut PgConnection,
    application: ApplicationRow,
    compose_mail: Option<ComposeMail>,
) -> ApiResult<ApplicationRow> {
    let application = queries::update_application(connection, application)?;
    notify_applicants(connection, std::slice::from_ref(&application), compose_mail)?;
    Ok(application)
}

/// Sends a live update, and optionally a mail, for each of `applications`, which belong to one event.
pub fn notify_applicants(
    connection: &mut PgConnection,
    applications: &[ApplicationRow],
    compose_mail: Option<ComposeMail>,
) -> ApiResult<()> {
    let recipients = list_recipients(connection, applications)?;
    let updates: Vec<LiveUpdate> = recipients
        .iter()
        .map(|&(user_id, application)| LiveUpdate::Application { user_id, application_id: application.id })
        .collect();
    live::send_updates(connection, &updates)?;

    let (Some(compose_mail), Some(first)) = (compose_mail, applications.first()) else {
        return Ok(());
    };
    let event = find_event(connection, first.event_id)?;
    let mails =
        recipients.into_iter().map(|(user_id, application)| (user_id, compose_mail(application, &event)));
    enqueue_mails(connection, mails.collect())
}

/// Like `notify_applicants`, for `applications` to any number of events.
pub fn notify_applicants_across_events(
    connection: &mut PgConnection,
    applications: Vec<ApplicationRow>,
    compose_mail: ComposeMail,
) -> ApiResult<()> {
    for event_applications in applications.into_iter().into_group_map_by(|row| row.event_id).values() {
        notify_applicants(connection, event_applications, Some(compose_mail))?;
    }
    Ok(())
}

fn list_recipients<'a>(
    connection: &mut PgConnection,
    applications: &'a [ApplicationRow],
) -> ApiResult<Vec<(UserId, &'a ApplicationRow)>> {
    let circle_ids = applications.iter().map(|application| application.circle_id).collect();
    let owners: HashMap<_, _> = queries::list_circle_owners(connection, circle_ids)?.into_iter().collect();
    Ok(applications
        .iter()
        .filter_map(|application| Some((*owners.get(&application.circle_id)?, application)))
        .collect())
}
