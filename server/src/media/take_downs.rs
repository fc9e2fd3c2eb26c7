//! Remembers the images that a take-down removed, so that their owner cannot use another copy.

use std::fs;
use std::io::{self, ErrorKind};
use std::path::Path;

use diesel::prelude::*;
use sha2::{Digest, Sha256};

use super::errors;
use super::model::MediaKind;
use super::storage::get_file_path;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::schema::{media, taken_down_images};

/// Call this before the files of `urls` are deleted. It skips videos and media that no longer exists.
pub fn record_taken_down_images(
    connection: &mut PgConnection,
    media_directory: &Path,
    urls: &[String],
) -> ApiResult<()> {
    let images: Vec<(String, UserId)> = media::table
        .filter(media::url.eq_any(urls))
        .filter(media::kind.eq(MediaKind::Image))
        .filter(media::owner_user_id.is_not_null())
        .select((media::url, media::owner_user_id.assume_not_null()))
        .load(connection)?;
    for (url, owner_user_id) in images {
        let Some(digest) = compute_file_digest(&get_file_path(media_directory, &url))? else { continue };
        diesel::insert_into(taken_down_images::table)
            .values((
                taken_down_images::owner_user_id.eq(owner_user_id),
                taken_down_images::digest.eq(digest),
            ))
            .on_conflict_do_nothing()
            .execute(connection)?;
    }
    Ok(())
}

/// `image_path` is a processed upload, so a copy that differs only in its metadata is recognized too.
pub fn is_taken_down(
    connection: &mut PgConnection,
    owner_user_id: UserId,
    image_path: &Path,
) -> ApiResult<bool> {
    let digests: Vec<Vec<u8>> = taken_down_images::table
        .filter(taken_down_images::owner_user_id.eq(owner_user_id))
        .select(taken_down_images::digest)
        .load(connection)?;
    if digests.is_empty() {
        return Ok(false);
    }
    Ok(compute_file_digest(image_path)?.is_some_and(|digest| digests.contains(&digest)))
}

pub fn require_not_taken_down(
    connection: &mut PgConnection,
    owner_user_id: UserId,
    image_path: &Path,
) -> ApiResult<()> {
    if is_taken_down(connection, owner_user_id, image_path)? {
        return Err(errors::image_taken_down());
    }
    Ok(())
}

/// Returns `None` if the file does not exist.
fn compute_file_digest(path: &Path) -> io::Result<Option<Vec<u8>>> {
    match fs::read(path) {
        Ok(bytes) => Ok(Some(Sha256::digest(bytes).to_vec())),
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        Err(error) => Err(error),
    }
}
