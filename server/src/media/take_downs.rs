//! Remembers the images that a take-down removed, so that their owner cannot use another copy.

use std::fs;
use std::io::{self, ErrorKind};
use std::path::Path;

use diesel::prelude::*;
use sha2::{Digest, Sha256};

use super::cleanup::delete_media_unless_referenced;
use super::errors;
use super::model::MediaKind;
use super::storage::get_file_path;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::schema::{media, taken_down_images};
use crate::state::AppState;
use crate::users::queries::lock_user;

/// Returns the URLs of the images of `urls` and of their owners' copies. Call this before the files are deleted. It
/// skips videos and media that no longer exists.
pub fn record_taken_down_images(
    connection: &mut PgConnection,
    media_directory: &Path,
    urls: &[String],
) -> ApiResult<Vec<String>> {
    let images: Vec<(String, Option<UserId>, i32)> = media::table
        .filter(media::url.eq_any(urls))
        .filter(media::kind.eq(MediaKind::Image))
        .select((media::url, media::owner_user_id, media::byte_count))
        .order(media::owner_user_id)
        .load(connection)?;
    let mut taken_down_urls = Vec::new();
    for (url, owner_user_id, byte_count) in images {
        if taken_down_urls.contains(&url) {
            continue;
        }
        let Some(digest) = compute_file_digest(&get_file_path(media_directory, &url))? else { continue };
        // An imported circle keeps the uploads of an erased organizer, which have no owner.
        if let Some(owner_user_id) = owner_user_id {
            // `refuse_taken_down_upload` waits for this lock.
            lock_user(connection, owner_user_id)?;
            diesel::insert_into(taken_down_images::table)
                .values((
                    taken_down_images::owner_user_id.eq(owner_user_id),
                    taken_down_images::digest.eq(&digest),
                ))
                .on_conflict_do_nothing()
                .execute(connection)?;
        }
        taken_down_urls.extend(list_copy_urls(
            connection,
            media_directory,
            owner_user_id,
            byte_count,
            &digest,
        )?);
    }
    diesel::update(media::table.filter(media::url.eq_any(&taken_down_urls)))
        .set(media::taken_down.eq(true))
        .execute(connection)?;
    Ok(taken_down_urls)
}

/// Deletes and refuses the stored image `url` if it is a copy of one that was taken down. The stored file has no
/// metadata, so a copy that differs only in that is recognized too.
///
/// A concurrent take-down either commits before the lock and is seen here, or follows it and finds the stored file.
pub async fn refuse_taken_down_upload(state: &AppState, owner_user_id: UserId, url: String) -> ApiResult<()> {
    let media_directory = state.config.media_directory.clone();
    let was_deleted = state.database.write(move |connection| {
        lock_user(connection, owner_user_id)?;
        if !is_taken_down(connection, owner_user_id, &get_file_path(&media_directory, &url))? {
            return Ok(false);
        }
        delete_media_unless_referenced(connection, &media_directory, vec![url])?;
        Ok(true)
    });
    if was_deleted.await? {
        return Err(errors::image_taken_down());
    }
    Ok(())
}

fn is_taken_down(connection: &mut PgConnection, owner_user_id: UserId, image_path: &Path) -> ApiResult<bool> {
    let digests: Vec<Vec<u8>> = taken_down_images::table
        .filter(taken_down_images::owner_user_id.eq(owner_user_id))
        .select(taken_down_images::digest)
        .load(connection)?;
    Ok(!digests.is_empty()
        && compute_file_digest(image_path)?.is_some_and(|digest| digests.contains(&digest)))
}

/// Lists the uploads of `owner_user_id`, or of erased users for `None`, whose file has `digest`. It reads only the
/// files of `byte_count` bytes.
fn list_copy_urls(
    connection: &mut PgConnection,
    media_directory: &Path,
    owner_user_id: Option<UserId>,
    byte_count: i32,
    digest: &[u8],
) -> ApiResult<Vec<String>> {
    let query = media::table.filter(media::byte_count.eq(byte_count)).select(media::url);
    let candidate_urls: Vec<String> = match owner_user_id {
        Some(user_id) => query.filter(media::owner_user_id.eq(user_id)).load(connection)?,
        None => query.filter(media::owner_user_id.is_null()).load(connection)?,
    };
    let mut copy_urls = Vec::new();
    for url in candidate_urls {
        if compute_file_digest(&get_file_path(media_directory, &url))?.as_deref() == Some(digest) {
            copy_urls.push(url);
        }
    }
    Ok(copy_urls)
}

/// Returns `None` if the file does not exist.
fn compute_file_digest(path: &Path) -> io::Result<Option<Vec<u8>>> {
    match fs::read(path) {
        Ok(bytes) => Ok(Some(Sha256::digest(bytes).to_vec())),
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        Err(error) => Err(error),
    }
}
