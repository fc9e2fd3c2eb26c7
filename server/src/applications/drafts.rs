//! Starting and editing a draft.

use diesel::PgConnection;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;
use validator::Validate;

use super::consent::require_current_terms;
use super::notifications::save_and_notify;
use super::rules::check_may_apply;
use super::status::ApplicationAction;
use super::{ApplicationRow, SpaceType, errors, queries};
use crate::circles::{CircleInfo, require_own_circle};
use crate::error::{ApiError, ApiResult};
use crate::events::queries::{find_event, find_public_event};
use crate::events::{MAX_DAY_COUNT, MAX_GENRE_LENGTH};
use crate::ids::{ApplicationId, EventId, UserId};
use crate::media::require_valid_cut;
use crate::users::UserRow;

/// Cancelled applications are kept, so this bounds a circle's list and its submission mails.
const MAX_APPLICATIONS_PER_EVENT: i64 = 20;

/// An omitted field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DraftChanges {
    #[validate(nested)]
    snapshot: Option<CircleInfo>,
    space_type: Option<SpaceType>,
    /// Checked against the event at submit.
    #[validate(length(max = MAX_DAY_COUNT))]
    days: Option<Vec<i32>>,
    /// Null removes the cut.
    #[serde(default, deserialize_with = "deserialize_present")]
    cut_url: Option<Option<String>>,
    /// Checked against the event at submit.
    #[validate(length(max = MAX_GENRE_LENGTH))]
    genre: Option<String>,
    #[validate(length(max = 1000))]
    notes: Option<String>,
    terms_accepted: Option<bool>,
    /// The terms that the user saw, sent with a consent. If the event's terms differ, the request is 409
    /// `terms_changed` and saves nothing.
    expected_terms: Option<String>,
}

/// Distinguishes `null`, which becomes `Some(None)`, from an omitted field.
fn deserialize_present<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<String>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

pub enum StartedApplication {
    Created(ApplicationRow),
    Existing(ApplicationRow),
}

/// Creates a draft from the user's profile, unless the circle has an application that is not cancelled.
pub fn start_application(
    connection: &mut PgConnection,
    user: &UserRow,
    event_id: EventId,
) -> ApiResult<StartedApplication> {
    let event = find_public_event(connection, event_id)?;
    let circle = require_own_circle(connection, user.id)?;
    let circle_id = circle.id;
    if let Some(application) = queries::find_active_application(connection, event_id, circle_id)? {
        return Ok(StartedApplication::Existing(application));
    }
    check_may_apply(user, &event)?;
    if queries::count_circle_applications(connection, event_id, circle_id)? >= MAX_APPLICATIONS_PER_EVENT {
        return Err(errors::application_limit_reached(MAX_APPLICATIONS_PER_EVENT));
    }
    if let Some(draft) = queries::insert_draft(connection, event_id, circle)? {
        return Ok(StartedApplication::Created(draft));
    }
    // A concurrent request inserted the draft first.
    let application = queries::find_active_application(connection, event_id, circle_id)?;
    application.map(StartedApplication::Existing).ok_or(ApiError::NotFound)
}

pub fn update_draft(
    connection: &mut PgConnection,
    user_id: UserId,
    application_id: ApplicationId,
    changes: DraftChanges,
) -> ApiResult<ApplicationRow> {
    let event_id = queries::find_own_application(connection, user_id, application_id)?.event_id;
    if let Some(expected_terms) = &changes.expected_terms {
        require_current_terms(connection, event_id, expected_terms)?;
    }
    let mut draft = queries::lock_application(connection, application_id)?;
    draft.apply_action(ApplicationAction::Edit)?;
    if let Some(Some(cut_url)) = &changes.cut_url {
        let event = find_event(connection, draft.event_id)?;
        require_valid_cut(connection, user_id, cut_url, &event)
            .map_err(|error| error.with_field("cutUrl"))?;
    }
    let changed_draft = ApplicationRow {
        snapshot: changes.snapshot.unwrap_or(draft.snapshot),
        space_type: changes.space_type.unwrap_or(draft.space_type),
        days: changes.days.unwrap_or(draft.days),
        cut_url: changes.cut_url.unwrap_or(draft.cut_url),
        genre: changes.genre.unwrap_or(draft.genre),
        notes: changes.notes.unwrap_or(draft.notes),
        terms_accepted: changes.terms_accepted.unwrap_or(draft.terms_accepted),
        ..draft
    };
    save_and_notify(connection, changed_draft, None)
}

/// Copies the snapshot of `source_id` into `draft`, and its cut if that is valid for the draft's event.
/// Also returns the reason why the cut was not copied.
pub fn copy_into_draft(
    connection: &mut PgConnection,
    user_id: UserId,
    mut draft: ApplicationRow,
    source_id: ApplicationId,
) -> ApiResult<(ApplicationRow, Option<ApiError>)> {
    draft.apply_action(ApplicationAction::Edit)?;
    let source = queries::find_own_application(connection, user_id, source_id)?;
    draft.snapshot = source.snapshot;

    let mut cut_refusal = None;
    if let Some(cut_url) = source.cut_url {
        let event = find_event(connection, draft.event_id)?;
        match require_valid_cut(connection, user_id, &cut_url, &event) {
            Ok(()) => draft.cut_url = Some(cut_url),
            Err(refusal @ ApiError::Refused(_)) => cut_refusal = Some(refusal),
            Err(error) => return Err(error),
        }
    }
    Ok((save_and_notify(connection, draft, None)?, cut_refusal))
}
