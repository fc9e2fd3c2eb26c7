//! Captures the content that a report refers to.

use std::iter::once;

use diesel::prelude::*;
use itertools::Itertools;

use super::model::{ReportInput, ReportTarget, ReportTargetType, ReportedContent};
use crate::artworks::queries::{find_artwork, find_artwork_circle_id};
use crate::circles::Circle;
use crate::circles::queries::find_visible_circle;
use crate::error::{ApiError, ApiResult};
use crate::ids::{ArtworkId, CircleId, UserId};
use crate::messages::MessageId;
use crate::messages::queries::find_message;
use crate::schema::{participations, products};

const MAX_CAPTURED_PRODUCTS: i64 = 100;

/// Content of a circle that the reporter cannot see is `NotFound`. Blocks do not prevent a report.
pub fn capture_target(
    connection: &mut PgConnection,
    reporter_user_id: UserId,
    input: &ReportInput,
) -> ApiResult<ReportTarget> {
    let target_id = input.target_id;
    let circle_id = match input.target_type {
        ReportTargetType::Message | ReportTargetType::Reply => {
            find_message(connection, MessageId(target_id))?.circle_id
        }
        ReportTargetType::Artwork => find_artwork_circle_id(connection, ArtworkId(target_id))?,
        ReportTargetType::Circle => CircleId(target_id),
    };
    let circle = find_visible_circle(connection, Some(reporter_user_id), circle_id)?;
    let (author_user_id, content) = match input.target_type {
        ReportTargetType::Message => {
            let message = find_message(connection, MessageId(target_id))?;
            (Some(message.author_user_id), ReportedContent { text: message.body, ..Default::default() })
        }
        ReportTargetType::Reply => {
            let text =
                find_message(connection, MessageId(target_id))?.reply_body.ok_or(ApiError::NotFound)?;
            (circle.owner_user_id, ReportedContent { text, ..Default::default() })
        }
        ReportTargetType::Artwork => {
            (circle.owner_user_id, capture_artwork(connection, ArtworkId(target_id))?)
        }
        ReportTargetType::Circle => (circle.owner_user_id, capture_circle(connection, circle)?),
    };
    Ok(ReportTarget { circle_id, author_user_id, content })
}

fn capture_artwork(connection: &mut PgConnection, artwork_id: ArtworkId) -> ApiResult<ReportedContent> {
    let artwork = find_artwork(connection, artwork_id)?;
    Ok(ReportedContent {
        title: Some(artwork.title),
        text: artwork.description,
        image_urls: artwork.image_urls,
        video_url: artwork.video_url,
    })
}

fn capture_circle(connection: &mut PgConnection, circle: Circle) -> ApiResult<ReportedContent> {
    let circle_participations = participations::table
        .filter(participations::circle_id.eq(circle.id))
        .order(participations::id.desc());
    let products: Vec<(String, Option<String>)> = circle_participations
        .inner_join(products::table)
        .select((products::title, products::image_url))
        .limit(MAX_CAPTURED_PRODUCTS)
        .load(connection)?;
    let (product_titles, product_image_urls): (Vec<_>, Vec<_>) = products.into_iter().unzip();

    let lines = once(circle.bio).chain(circle.links).chain(product_titles);
    let image_urls = circle
        .icon_url
        .into_iter()
        .chain(list_cut_urls(connection, circle.id)?)
        .chain(product_image_urls.into_iter().flatten());
    Ok(ReportedContent {
        title: Some(circle.name),
        text: lines.filter(|line| !line.is_empty()).unique().join("\n"),
        image_urls: image_urls.unique().collect(),
        video_url: None,
    })
}

/// Lists the cuts of a circle's participations, the newest first.
pub fn list_cut_urls(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<Vec<String>> {
    Ok(participations::table
        .filter(participations::circle_id.eq(circle_id))
        .filter(participations::cut_url.is_not_null())
        .order(participations::id.desc())
        .select(participations::cut_url.assume_not_null())
        .load(connection)?)
}
