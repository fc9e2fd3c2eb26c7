use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use diesel::sql_types::{BigInt, Timestamptz};
use itertools::Itertools;

use super::errors;
use super::limits::{MediaPurpose, PixelSize, UploadRules};
use super::model::{MediaKind, NewMedia};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::ids::UserId;
use crate::schema::media;

/// Lists every column with a foreign key to `media`. A missing one makes the statement fail; it loses no file.
/// The media of an open report stays too: an administrator reviews it, and a take-down records the images' digests.
const DELETE_UNREFERENCED_MEDIA: &str = "
    DELETE FROM media WHERE url IN (
        SELECT url FROM media
        WHERE (created_at < $1 OR owner_user_id IS NULL)
            AND NOT EXISTS (SELECT FROM applications WHERE cut_url = media.url)
            AND NOT EXISTS (SELECT FROM artwork_images WHERE url = media.url)
            AND NOT EXISTS (SELECT FROM artworks WHERE video_url = media.url)
            AND NOT EXISTS (SELECT FROM circles WHERE icon_url = media.url)
            AND NOT EXISTS (SELECT FROM events WHERE banner_url = media.url)
            AND NOT EXISTS (SELECT FROM participations WHERE cut_url = media.url)
            AND NOT EXISTS (SELECT FROM products WHERE image_url = media.url)
            AND NOT EXISTS (
                SELECT FROM reports, jsonb_array_elements_text(content -> 'imageUrls') AS image_url
                WHERE status = 'open' AND image_url = media.url
            )
            AND NOT EXISTS (SELECT FROM reports WHERE status = 'open' AND content ->> 'videoUrl' = media.url)
        LIMIT $2
        FOR UPDATE SKIP LOCKED
    )
    RETURNING url";

#[derive(QueryableByName)]
#[diesel(table_name = media)]
struct DeletedMedia {
    url: String,
}

pub fn insert_media(
    connection: &mut PgConnection,
    owner_user_id: UserId,
    new_media: &NewMedia,
) -> ApiResult<()> {
    diesel::insert_into(media::table)
        .values((new_media, media::owner_user_id.eq(owner_user_id)))
        .execute(connection)?;
    Ok(())
}

/// Refuses unless `user_id` uploaded each of `urls` and each is of `kind` and not taken down. The rows stay
/// locked against cleanup until the transaction ends.
pub fn require_owned_media(
    connection: &mut PgConnection,
    user_id: UserId,
    urls: impl IntoIterator<Item = impl AsRef<str>>,
    kind: MediaKind,
) -> ApiResult<()> {
    let urls: Vec<String> = urls.into_iter().map(|url| url.as_ref().to_owned()).unique().collect();
    if urls.is_empty() {
        return Ok(());
    }
    let taken_down_flags: Vec<bool> = media::table
        .filter(media::url.eq_any(&urls))
        .filter(media::owner_user_id.eq(user_id))
        .filter(media::kind.eq(kind))
        .select(media::taken_down)
        .for_key_share()
        .load(connection)?;
    if taken_down_flags.len() != urls.len() {
        return Err(errors::unknown_media());
    }
    if taken_down_flags.contains(&true) {
        return Err(errors::image_taken_down());
    }
    Ok(())
}

/// Refuses unless `url` is an image of `user_id` that meets the cut requirements of `event`. It may have
/// been uploaded for another event or purpose.
pub fn require_valid_cut(
    connection: &mut PgConnection,
    user_id: UserId,
    url: &str,
    event: &EventRow,
) -> ApiResult<()> {
    require_owned_media(connection, user_id, [url], MediaKind::Image)?;
    let (width, height, uploaded_byte_count): (Option<i32>, Option<i32>, i32) = media::table
        .find(url)
        .select((media::width, media::height, media::uploaded_byte_count))
        .first(connection)?;
    let required = PixelSize::from_cut_settings(event);
    let actual = PixelSize::from_columns(width.unwrap_or_default(), height.unwrap_or_default());
    if !url.ends_with(".png") && !url.ends_with(".jpg") {
        return Err(errors::unsupported_cut_format(required));
    }
    if actual != required {
        return Err(errors::wrong_cut_size(required, actual));
    }
    let rules = UploadRules { purpose: MediaPurpose::Cut, cut_size: Some(required) };
    rules.check_byte_count(uploaded_byte_count as u64)
}

/// Deletes up to `limit` unreferenced rows that predate `cutoff` or whose owner was erased. Returns their URLs.
pub fn delete_unreferenced_media(
    connection: &mut PgConnection,
    cutoff: DateTime<Utc>,
    limit: i64,
) -> ApiResult<Vec<String>> {
    let rows: Vec<DeletedMedia> = diesel::sql_query(DELETE_UNREFERENCED_MEDIA)
        .bind::<Timestamptz, _>(cutoff)
        .bind::<BigInt, _>(limit)
        .load(connection)?;
    Ok(rows.into_iter().map(|row| row.url).collect())
}

/// Returns false, and keeps the row, if a record refers to `url`.
pub fn try_delete_media(connection: &mut PgConnection, url: &str) -> ApiResult<bool> {
    // The savepoint keeps the outer transaction usable after a violation.
    match connection.transaction(|connection| diesel::delete(media::table.find(url)).execute(connection)) {
        Ok(_) => Ok(true),
        Err(DieselError::DatabaseError(DatabaseErrorKind::ForeignKeyViolation, _)) => Ok(false),
        Err(error) => Err(error.into()),
    }
}
