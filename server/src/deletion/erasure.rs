//! The job that erases an account.

use diesel::dsl::now;
use diesel::prelude::*;

use super::model::DeletionRequestId;
use super::requests::{lock_request, withdraw_participations};
use crate::applications::erase_applications;
use crate::circles::queries::{clear_circle_content, find_own_circle};
use crate::error::ApiResult;
use crate::ids::{CircleId, UserId};
use crate::media::delete_unused_media;
use crate::reports::erase_report_texts;
use crate::schema::{artworks, circles, messages, users};
use crate::state::AppState;
use crate::statements::erase_payer_names;
use crate::users::queries::lock_user;

pub async fn erase_account(state: &AppState, request_id: DeletionRequestId) -> ApiResult<()> {
    state
        .database
        .write(move |connection| match lock_request(connection, request_id)?.user_id {
            Some(user_id) => erase_user(connection, user_id),
            // An earlier attempt erased the rows; its files may remain.
            None => Ok(()),
        })
        .await?;
    // The user's media now has no owner. What an organizer uploaded for an event is still in use and stays.
    delete_unused_media(state).await
}

/// Foreign keys delete the sessions, identities, checks, shopping items, messages, blocks and unsent mail.
fn erase_user(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    erase_report_texts(connection, user_id)?;
    // Other transactions lock a user after reports, and before the rows that follow.
    lock_user(connection, user_id)?;
    erase_payer_names(connection, user_id)?;
    if let Some(circle) = find_own_circle(connection, user_id)? {
        erase_circle(connection, circle.id)?;
    }
    diesel::delete(users::table.find(user_id)).execute(connection)?;
    Ok(())
}

/// The circle and its participations keep their rows, so that attendees keep their checks and memos.
fn erase_circle(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<()> {
    withdraw_participations(connection, circle_id)?;
    clear_circle_content(connection, circle_id)?;
    erase_applications(connection, circle_id)?;
    diesel::delete(artworks::table.filter(artworks::circle_id.eq(circle_id))).execute(connection)?;
    diesel::delete(messages::table.filter(messages::circle_id.eq(circle_id))).execute(connection)?;
    diesel::update(circles::table.find(circle_id))
        .set((
            circles::owner_user_id.eq(None::<UserId>),
            circles::name.eq(""),
            circles::name_kana.eq(""),
            circles::rep_name.eq(""),
            circles::rep_name_kana.eq(""),
            circles::genre.eq(""),
            circles::erased_at.eq(now),
        ))
        .execute(connection)?;
    Ok(())
}
