//! Accepts or rejects many applications with a constant number of statements.

use chrono::Utc;
use diesel::prelude::*;
use diesel::sql_types::{Array, Integer};
use itertools::Itertools;
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use crate::applications::notifications::{ComposeMail, notify_applicants};
use crate::applications::refunds::update_refunds_due_on_rejection;
use crate::applications::status::{ApplicationAction, get_next_status};
use crate::applications::{ApplicationRow, ApplicationStatus, errors, mails};
use crate::error::{ApiError, ApiResult};
use crate::ids::{ApplicationId, CircleId, EventId, UserId};
use crate::schema::{applications, circles, users};

const INSERT_PARTICIPATIONS: &str = "
    INSERT INTO participations (event_id, circle_id, application_id, cut_url, day)
    SELECT event_id, circle_id, id, cut_url, unnest(days) FROM applications WHERE id = ANY($1) ORDER BY id";

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApplicationDecision {
    Accept,
    Reject,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DecisionInput {
    #[validate(length(min = 1, max = 1000))]
    application_ids: Vec<ApplicationId>,
    decision: ApplicationDecision,
}

/// Decides every application of `input` or none. Returns their count.
///
/// Acceptance creates one unpublished participation per day. Rejection makes the received money a refund due.
pub fn decide_applications(
    connection: &mut PgConnection,
    decided_by: UserId,
    event_id: EventId,
    input: &DecisionInput,
) -> ApiResult<usize> {
    let application_ids = input.application_ids.iter().copied().unique().collect_vec();
    let status = lock_for_decision(connection, event_id, &application_ids, input.decision)?;

    let compose_mail: ComposeMail = match input.decision {
        ApplicationDecision::Accept => {
            diesel::sql_query(INSERT_PARTICIPATIONS)
                .bind::<Array<Integer>, _>(&application_ids)
                .execute(connection)?;
            mails::compose_accepted
        }
        ApplicationDecision::Reject => {
            update_refunds_due_on_rejection(connection, &application_ids)?;
            mails::compose_rejected
        }
    };
    let now = Utc::now();
    let decided_applications: Vec<ApplicationRow> = diesel::update(applications::table)
        .filter(applications::id.eq_any(&application_ids))
        .set((
            applications::status.eq(status),
            applications::decided_at.eq(now),
            applications::decided_by.eq(decided_by),
            applications::updated_at.eq(now),
        ))
        .returning(ApplicationRow::as_returning())
        .get_results(connection)?;
    notify_applicants(connection, &decided_applications, Some(compose_mail))?;
    Ok(decided_applications.len())
}

/// Locks the applications, checks that each allows `decision`, and returns their next status.
fn lock_for_decision(
    connection: &mut PgConnection,
    event_id: EventId,
    application_ids: &[ApplicationId],
    decision: ApplicationDecision,
) -> ApiResult<ApplicationStatus> {
    let active_circle_ids = lock_applicants(connection, event_id, application_ids)?;
    let rows: Vec<ApplicationRow> = applications::table
        .filter(applications::id.eq_any(application_ids))
        .filter(applications::event_id.eq(event_id))
        .filter(applications::submitted_at.is_not_null())
        .order(applications::id)
        .select(ApplicationRow::as_select())
        .for_no_key_update()
        .load(connection)?;
    if rows.len() != application_ids.len() {
        return Err(ApiError::NotFound);
    }

    let action = match decision {
        ApplicationDecision::Accept => ApplicationAction::Accept,
        ApplicationDecision::Reject => ApplicationAction::Reject,
    };
    let mut next_status = None;
    for row in &rows {
        next_status = Some(
            get_next_status(row.status, action).ok_or_else(|| errors::not_decidable(&row.snapshot.name))?,
        );
        if decision == ApplicationDecision::Accept && !active_circle_ids.contains(&row.circle_id) {
            return Err(errors::applicant_requested_deletion(&row.snapshot.name));
        }
    }
    next_status.ok_or(ApiError::NotFound)
}

/// Returns the circles whose owner has not requested deletion. The owners stay locked, so that a concurrent
/// deletion request waits and then withdraws the new participations.
fn lock_applicants(
    connection: &mut PgConnection,
    event_id: EventId,
    application_ids: &[ApplicationId],
) -> ApiResult<Vec<CircleId>> {
    let circle_ids = applications::table
        .filter(applications::id.eq_any(application_ids))
        .filter(applications::event_id.eq(event_id))
        .select(applications::circle_id);
    let owner_ids = circles::table.filter(circles::id.eq_any(circle_ids)).select(circles::owner_user_id);
    let active_user_ids: Vec<UserId> = users::table
        .filter(users::id.nullable().eq_any(owner_ids))
        .filter(users::deletion_requested_at.is_null())
        .select(users::id)
        .for_share()
        .load(connection)?;
    Ok(circles::table
        .filter(circles::owner_user_id.eq_any(active_user_ids))
        .select(circles::id)
        .load(connection)?)
}
