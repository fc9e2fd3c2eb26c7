//! Removes reported content and tells its author.

use diesel::prelude::*;

use super::mails::compose_content_removed;
use super::model::{ReportRow, ReportTargetType};
use crate::artworks::queries::delete_artwork;
use crate::catalog::versions::record_circle_change;
use crate::circles::queries::clear_circle_content;
use crate::error::{ApiError, ApiResult};
use crate::ids::ArtworkId;
use crate::mail::enqueue_mail;
use crate::messages::MessageId;
use crate::messages::queries::{delete_message, delete_reply};
use crate::schema::{applications, products};

pub fn take_down_target(connection: &mut PgConnection, report: &ReportRow) -> ApiResult<()> {
    let result = match report.target_type {
        ReportTargetType::Message => delete_message(connection, MessageId(report.target_id)),
        ReportTargetType::Reply => delete_reply(connection, MessageId(report.target_id)),
        ReportTargetType::Artwork => take_down_artwork(connection, report),
        ReportTargetType::Circle => take_down_circle(connection, report),
    };
    match (result, report.author_user_id) {
        (Ok(()), Some(author_user_id)) => {
            enqueue_mail(connection, author_user_id, compose_content_removed(report.target_type))
        }
        // The target was deleted after the report.
        (Err(ApiError::NotFound), _) => Ok(()),
        (result, _) => result,
    }
}

/// Products would otherwise keep showing an image that they share with the artwork.
fn take_down_artwork(connection: &mut PgConnection, report: &ReportRow) -> ApiResult<()> {
    record_circle_change(connection, report.circle_id)?;
    diesel::update(products::table.filter(products::image_url.eq_any(report.list_media_urls())))
        .set(products::image_url.eq(None::<String>))
        .execute(connection)?;
    delete_artwork(connection, ArtworkId(report.target_id))
}

/// An application would otherwise keep the cut's file online, and its acceptance would publish the cut again.
fn take_down_circle(connection: &mut PgConnection, report: &ReportRow) -> ApiResult<()> {
    clear_circle_content(connection, report.circle_id)?;
    diesel::update(applications::table.filter(applications::cut_url.eq_any(report.list_media_urls())))
        .set(applications::cut_url.eq(None::<String>))
        .execute(connection)?;
    Ok(())
}
