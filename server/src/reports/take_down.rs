//! Removes reported content and notifies its author.

use std::path::Path;

use diesel::prelude::*;
use itertools::Itertools;

use super::mails::compose_content_removed;
use super::model::{ReportRow, ReportTargetType};
use super::targets::list_cut_urls;
use crate::applications::remove_taken_down_cuts;
use crate::artworks::queries::delete_artwork;
use crate::catalog::versions::record_circle_change;
use crate::circles::queries::clear_circle_content;
use crate::error::{ApiError, ApiResult};
use crate::ids::{ArtworkId, CircleId};
use crate::mail::enqueue_mail;
use crate::media::{delete_media_unless_referenced, record_taken_down_images};
use crate::messages::MessageId;
use crate::messages::queries::{delete_message, delete_reply, lock_message};
use crate::schema::{circles, participations, products};
use crate::users::queries::lock_user;

/// `resolved_reports` are `report` and the other reports of its target, which can show other images after an edit.
pub fn take_down_target(
    connection: &mut PgConnection,
    media_directory: &Path,
    report: &ReportRow,
    resolved_reports: &[ReportRow],
) -> ApiResult<()> {
    // The lock excludes a concurrent change of a cut, the icon or an artwork. An imported circle has no author;
    // there, the lock that `record_taken_down_images` takes on the uploader does.
    let author = report.author_user_id.map(|user_id| lock_user(connection, user_id)).transpose()?;
    let mut media_urls = resolved_reports.iter().flat_map(ReportRow::list_media_urls).unique().collect_vec();
    if report.target_type == ReportTargetType::Circle {
        // A cut can be newer than the report.
        media_urls.extend(list_cut_urls(connection, report.circle_id)?);
    }
    let taken_down_urls = record_taken_down_images(connection, media_directory, &media_urls)?;
    let mut removed_image_count = 0;
    if !taken_down_urls.is_empty() {
        let removed_cut_urls = remove_taken_down_cuts(connection, report.circle_id, &taken_down_urls)?;
        removed_image_count += removed_cut_urls.len();
        media_urls.extend(removed_cut_urls);
    }
    if report.target_type == ReportTargetType::Artwork {
        removed_image_count += remove_shared_images(connection, report.circle_id, &taken_down_urls)?;
    }

    let was_target_deleted = match delete_target(connection, report) {
        Ok(()) => true,
        // The target was deleted after the report, or the circle has no content.
        Err(ApiError::NotFound) => false,
        Err(error) => return Err(error),
    };
    if let Some(author) = author
        && (was_target_deleted || removed_image_count > 0)
    {
        enqueue_mail(connection, author.id, compose_content_removed(report.target_type))?;
    }
    delete_media_unless_referenced(connection, media_directory, media_urls)
}

fn delete_target(connection: &mut PgConnection, report: &ReportRow) -> ApiResult<()> {
    match report.target_type {
        ReportTargetType::Message => delete_message(connection, MessageId(report.target_id)),
        ReportTargetType::Reply => {
            let message = lock_message(connection, MessageId(report.target_id))?;
            let reply_body = message.reply_body.ok_or(ApiError::NotFound)?;
            if report.get_reply_text() != Some(&reply_body) {
                return Err(ApiError::NotFound);
            }
            delete_reply(connection, message.id)
        }
        ReportTargetType::Artwork => delete_artwork(connection, ArtworkId(report.target_id)),
        ReportTargetType::Circle => match clear_circle_content(connection, report.circle_id)? {
            0 => Err(ApiError::NotFound),
            _ => Ok(()),
        },
    }
}

/// Removes an artwork's `taken_down_urls` from the circle's cuts, products and icon. Returns the number of changed rows.
fn remove_shared_images(
    connection: &mut PgConnection,
    circle_id: CircleId,
    taken_down_urls: &[String],
) -> ApiResult<usize> {
    record_circle_change(connection, circle_id)?;
    let circle_participations = participations::table.filter(participations::circle_id.eq(circle_id));
    let cut_count = diesel::update(circle_participations)
        .filter(participations::cut_url.eq_any(taken_down_urls))
        .set(participations::cut_url.eq(None::<String>))
        .execute(connection)?;
    let product_count = diesel::update(products::table)
        .filter(products::participation_id.eq_any(circle_participations.select(participations::id)))
        .filter(products::image_url.eq_any(taken_down_urls))
        .set(products::image_url.eq(None::<String>))
        .execute(connection)?;
    let icon_count = diesel::update(circles::table.find(circle_id))
        .filter(circles::icon_url.eq_any(taken_down_urls))
        .set(circles::icon_url.eq(None::<String>))
        .execute(connection)?;
    Ok(cut_count + product_count + icon_count)
}
