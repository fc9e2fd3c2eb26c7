//! Removes reported content and tells its author.

use std::path::Path;

use diesel::prelude::*;

use super::mails::compose_content_removed;
use super::model::{ReportRow, ReportTargetType};
use super::targets::list_cut_urls;
use crate::applications::remove_taken_down_cuts;
use crate::artworks::queries::delete_artwork;
use crate::catalog::versions::record_circle_change;
use crate::circles::queries::clear_circle_content;
use crate::error::{ApiError, ApiResult};
use crate::ids::ArtworkId;
use crate::mail::enqueue_mail;
use crate::media::{delete_media_unless_referenced, record_taken_down_images};
use crate::messages::MessageId;
use crate::messages::queries::{delete_message, delete_reply};
use crate::schema::{circles, participations, products};
use crate::users::queries::lock_user;

pub fn take_down_target(
    connection: &mut PgConnection,
    media_directory: &Path,
    report: &ReportRow,
) -> ApiResult<()> {
    // The lock excludes a concurrent change of a cut, the icon or an artwork. An imported circle has no author.
    let author = report.author_user_id.map(|user_id| lock_user(connection, user_id)).transpose()?;
    let mut media_urls = report.list_media_urls();
    if report.target_type == ReportTargetType::Circle {
        // A cut can be newer than the report.
        media_urls.extend(list_cut_urls(connection, report.circle_id)?);
    }
    let taken_down_urls = record_taken_down_images(connection, media_directory, &media_urls)?;
    if !taken_down_urls.is_empty() {
        media_urls.extend(remove_taken_down_cuts(connection, report.circle_id, &taken_down_urls)?);
    }

    match (delete_target(connection, report, &taken_down_urls), author) {
        (Ok(()), Some(author)) => {
            enqueue_mail(connection, author.id, compose_content_removed(report.target_type))?
        }
        // `NotFound` means that the target was deleted after the report.
        (Ok(()) | Err(ApiError::NotFound), _) => {}
        (Err(error), _) => return Err(error),
    }
    delete_media_unless_referenced(connection, media_directory, media_urls)
}

fn delete_target(
    connection: &mut PgConnection,
    report: &ReportRow,
    taken_down_urls: &[String],
) -> ApiResult<()> {
    match report.target_type {
        ReportTargetType::Message => delete_message(connection, MessageId(report.target_id)),
        ReportTargetType::Reply => delete_reply(connection, MessageId(report.target_id)),
        ReportTargetType::Artwork => take_down_artwork(connection, report, taken_down_urls),
        ReportTargetType::Circle => clear_circle_content(connection, report.circle_id),
    }
}

/// The circle's cuts, products and icon would otherwise keep showing an image that they share with the artwork.
fn take_down_artwork(
    connection: &mut PgConnection,
    report: &ReportRow,
    taken_down_urls: &[String],
) -> ApiResult<()> {
    record_circle_change(connection, report.circle_id)?;
    let circle_participations = participations::table.filter(participations::circle_id.eq(report.circle_id));
    diesel::update(circle_participations)
        .filter(participations::cut_url.eq_any(taken_down_urls))
        .set(participations::cut_url.eq(None::<String>))
        .execute(connection)?;
    diesel::update(products::table)
        .filter(products::participation_id.eq_any(circle_participations.select(participations::id)))
        .filter(products::image_url.eq_any(taken_down_urls))
        .set(products::image_url.eq(None::<String>))
        .execute(connection)?;
    diesel::update(circles::table.find(report.circle_id))
        .filter(circles::icon_url.eq_any(taken_down_urls))
        .set(circles::icon_url.eq(None::<String>))
        .execute(connection)?;
    delete_artwork(connection, ArtworkId(report.target_id))
}
