//! Submitting a draft.

use anyhow::anyhow;
use chrono::Utc;
use diesel::{Connection, PgConnection};

use super::notifications::{notify_applicants, save_and_notify};
use super::payment_reference::generate_payment_reference;
use super::payments::add_payment;
use super::rules::{check_choices, check_may_apply};
use super::status::ApplicationAction;
use super::{ApplicationRow, errors, mails, queries};
use crate::database::is_unique_violation;
use crate::error::ApiResult;
use crate::events::queries::lock_event_shared;
use crate::ids::{ApplicationId, UserId};
use crate::media::require_valid_cut;
use crate::users::queries::lock_user;

const MAX_REFERENCE_ATTEMPTS: usize = 20;

/// Submits a draft of `user_id`, freezing its fee and bank account. `expected_fee_yen` is the fee that the user saw.
pub fn submit_application(
    connection: &mut PgConnection,
    user_id: UserId,
    application_id: ApplicationId,
    expected_fee_yen: i32,
) -> ApiResult<ApplicationRow> {
    // A deletion request and an edit of the event take these locks before they read the applications.
    let user = lock_user(connection, user_id)?;
    let event_id = queries::find_own_application(connection, user_id, application_id)?.event_id;
    let event = lock_event_shared(connection, event_id)?;
    let mut application = queries::lock_application(connection, application_id)?;

    application.apply_action(ApplicationAction::Submit)?;
    check_may_apply(&user, &event)?;
    check_choices(&application, &event)?;
    // The event's cut size may have changed since the cut was saved.
    let cut_url = application.cut_url.as_deref().ok_or_else(errors::cut_required)?;
    require_valid_cut(connection, user_id, cut_url, &event).map_err(|error| error.with_field("cutUrl"))?;

    application.fee_yen = application.compute_fee_yen(&event);
    if application.fee_yen != expected_fee_yen {
        return Err(errors::fee_changed(application.fee_yen));
    }
    application.days.sort_unstable();
    application.submitted_at = Some(Utc::now());
    if application.fee_yen == 0 {
        add_payment(&mut application, 0, None)?;
        return save_and_notify(connection, application, Some(mails::compose_submitted));
    }

    application.bank_account = Some(event.bank_account.ok_or_else(errors::bank_account_missing)?);
    let application = save_with_payment_reference(connection, &application)?;
    notify_applicants(connection, std::slice::from_ref(&application), Some(mails::compose_submitted))?;
    Ok(application)
}

fn save_with_payment_reference(
    connection: &mut PgConnection,
    application: &ApplicationRow,
) -> ApiResult<ApplicationRow> {
    for _ in 0..MAX_REFERENCE_ATTEMPTS {
        let candidate =
            ApplicationRow { payment_ref: Some(generate_payment_reference()), ..application.clone() };
        // The savepoint keeps the outer transaction usable after a collision.
        match connection.transaction(|connection| queries::update_application(connection, candidate)) {
            Err(error) if is_unique_violation(&error, "applications_payment_ref_key") => {}
            result => return Ok(result?),
        }
    }
    Err(anyhow!("no unused payment reference in {MAX_REFERENCE_ATTEMPTS} attempts").into())
}
