use diesel::prelude::*;
use itertools::Itertools;
use uuid::Uuid;

use super::errors;
use super::model::{Artwork, ArtworkInput, ArtworkRow};
use crate::catalog::versions::record_circle_change;
use crate::circles::queries::lock_circle;
use crate::error::ApiResult;
use crate::ids::{ArtworkId, CircleId, UserId};
use crate::media::{MediaKind, require_owned_media};
use crate::products::queries::flag_adult_products;
use crate::schema::{artwork_images, artworks, circles};
use crate::users::queries::lock_user;

const MAX_ARTWORKS_PER_CIRCLE: i64 = 100;

/// Lists the artworks of `circle_ids`, newest first and adult ones included.
pub fn list_artworks(connection: &mut PgConnection, circle_ids: &[CircleId]) -> ApiResult<Vec<Artwork>> {
    let rows: Vec<ArtworkRow> = artworks::table
        .filter(artworks::circle_id.eq_any(circle_ids))
        .order(artworks::id.desc())
        .select(ArtworkRow::as_select())
        .load(connection)?;
    let images: Vec<(ArtworkId, String)> = artwork_images::table
        .filter(artwork_images::artwork_id.eq_any(rows.iter().map(|row| row.id)))
        .order(artwork_images::image_index)
        .select((artwork_images::artwork_id, artwork_images::url))
        .load(connection)?;
    let mut image_urls_by_artwork_id = images.into_iter().into_group_map();
    let artworks = rows.into_iter().map(|row| {
        let image_urls = image_urls_by_artwork_id.remove(&row.id).unwrap_or_default();
        Artwork::new(row, image_urls)
    });
    Ok(artworks.collect())
}

pub fn find_artwork(connection: &mut PgConnection, artwork_id: ArtworkId) -> ApiResult<Artwork> {
    let row = artworks::table.find(artwork_id).select(ArtworkRow::as_select()).first(connection)?;
    let image_urls = artwork_images::table
        .filter(artwork_images::artwork_id.eq(artwork_id))
        .order(artwork_images::image_index)
        .select(artwork_images::url)
        .load(connection)?;
    Ok(Artwork::new(row, image_urls))
}

pub fn find_artwork_circle_id(connection: &mut PgConnection, artwork_id: ArtworkId) -> ApiResult<CircleId> {
    Ok(artworks::table.find(artwork_id).select(artworks::circle_id).first(connection)?)
}

/// Returns the artwork's circle ID if `user_id` owns it. Another user's artwork is `NotFound`.
///
/// The lock is on the owner's row: locking the artwork before its circle's events could deadlock.
pub(super) fn lock_own_artwork(
    connection: &mut PgConnection,
    user_id: UserId,
    artwork_id: ArtworkId,
) -> ApiResult<CircleId> {
    lock_user(connection, user_id)?;
    Ok(artworks::table
        .find(artwork_id)
        .inner_join(circles::table)
        .filter(circles::owner_user_id.eq(user_id))
        .select(circles::id)
        .first(connection)?)
}

/// The media of `input` must be uploads of `user_id`.
pub(super) fn insert_artwork(
    connection: &mut PgConnection,
    user_id: UserId,
    circle_id: CircleId,
    input: &ArtworkInput,
    idempotency_key: Option<Uuid>,
) -> ApiResult<Artwork> {
    // A take-down of the user's upload holds this lock, so the check below sees its result.
    lock_user(connection, user_id)?;
    require_owned_images(connection, user_id, &input.image_urls)?;
    prepare_artwork_write(connection, user_id, circle_id, input)?;
    // The lock on the circle row serializes the lookup, the count and the insert.
    lock_circle(connection, circle_id)?;
    if let Some(key) = idempotency_key
        && let Some(artwork_id) = find_artwork_id_by_key(connection, circle_id, key)?
    {
        return update_artwork(connection, user_id, circle_id, artwork_id, input);
    }
    let artwork_count: i64 =
        artworks::table.filter(artworks::circle_id.eq(circle_id)).count().get_result(connection)?;
    if artwork_count >= MAX_ARTWORKS_PER_CIRCLE {
        return Err(errors::artwork_limit_reached(MAX_ARTWORKS_PER_CIRCLE));
    }
    let row = diesel::insert_into(artworks::table)
        .values((input, artworks::circle_id.eq(circle_id), artworks::idempotency_key.eq(idempotency_key)))
        .returning(ArtworkRow::as_returning())
        .get_result(connection)?;
    finish_artwork_write(connection, row, &input.image_urls)
}

/// The media of `input` must be uploads of `user_id`.
pub(super) fn update_artwork(
    connection: &mut PgConnection,
    user_id: UserId,
    circle_id: CircleId,
    artwork_id: ArtworkId,
    input: &ArtworkInput,
) -> ApiResult<Artwork> {
    prepare_artwork_write(connection, user_id, circle_id, input)?;
    let row = diesel::update(artworks::table.find(artwork_id))
        .set(input)
        .returning(ArtworkRow::as_returning())
        .get_result(connection)?;
    let previous_image_urls: Vec<String> =
        diesel::delete(artwork_images::table.filter(artwork_images::artwork_id.eq(artwork_id)))
            .returning(artwork_images::url)
            .get_results(connection)?;
    // An artwork stays editable if one of its images was taken down with other content.
    let new_image_urls = input.image_urls.iter().filter(|url| !previous_image_urls.contains(url));
    require_owned_images(connection, user_id, new_image_urls)?;
    finish_artwork_write(connection, row, &input.image_urls)
}

/// Deletes an artwork. Products lose their link to it, and keep their image and adult flag.
pub fn delete_artwork(connection: &mut PgConnection, artwork_id: ArtworkId) -> ApiResult<()> {
    let circle_id = find_artwork_circle_id(connection, artwork_id)?;
    record_circle_change(connection, circle_id)?;
    diesel::delete(artworks::table.find(artwork_id)).execute(connection)?;
    Ok(())
}

fn find_artwork_id_by_key(
    connection: &mut PgConnection,
    circle_id: CircleId,
    idempotency_key: Uuid,
) -> ApiResult<Option<ArtworkId>> {
    Ok(artworks::table
        .filter(artworks::circle_id.eq(circle_id))
        .filter(artworks::idempotency_key.eq(idempotency_key))
        .select(artworks::id)
        .first(connection)
        .optional()?)
}

fn require_owned_images(
    connection: &mut PgConnection,
    user_id: UserId,
    image_urls: impl IntoIterator<Item = impl AsRef<str>>,
) -> ApiResult<()> {
    require_owned_media(connection, user_id, image_urls, MediaKind::Image)
        .map_err(|error| error.with_field("imageUrls"))
}

/// Checks the video, and records the catalog change that flagging products as adult can cause.
fn prepare_artwork_write(
    connection: &mut PgConnection,
    user_id: UserId,
    circle_id: CircleId,
    input: &ArtworkInput,
) -> ApiResult<()> {
    require_owned_media(connection, user_id, &input.video_url, MediaKind::Video)
        .map_err(|error| error.with_field("videoUrl"))?;
    if input.adult {
        record_circle_change(connection, circle_id)?;
    }
    Ok(())
}

/// Stores the images, and flags the products that show an adult artwork.
fn finish_artwork_write(
    connection: &mut PgConnection,
    row: ArtworkRow,
    image_urls: &[String],
) -> ApiResult<Artwork> {
    let images = (0..).zip(image_urls).map(|(image_index, url): (i32, _)| {
        (
            artwork_images::artwork_id.eq(row.id),
            artwork_images::image_index.eq(image_index),
            artwork_images::url.eq(url),
        )
    });
    diesel::insert_into(artwork_images::table).values(images.collect_vec()).execute(connection)?;
    if row.adult {
        flag_adult_products(connection, row.circle_id)?;
    }
    Ok(Artwork::new(row, image_urls.to_vec()))
}
