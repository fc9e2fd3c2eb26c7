//! Turns a received file into its `media` row and the files that are served.

use std::fs::{self, File};
use std::io::Write;
use std::path::Path;

use tempfile::NamedTempFile;

use super::images::process_image;
use super::limits::PixelSize;
use super::model::{MediaKind, NewMedia, UploadedMedia};
use super::video::{VideoError, sanitize_video};
use super::{errors, storage};
use crate::error::ApiResult;

/// An accepted upload, ready to be stored.
pub struct PreparedMedia {
    pub row: NewMedia,
    file: NamedTempFile,
    thumbnail: Option<Vec<u8>>,
}

pub fn prepare_image(file: NamedTempFile, cut_size: Option<PixelSize>) -> ApiResult<PreparedMedia> {
    let uploaded_bytes = fs::read(&file)?;
    let uploaded_byte_count = uploaded_bytes.len() as i32;
    let image = process_image(uploaded_bytes.into(), cut_size)?;
    fs::write(&file, &image.bytes)?;
    let row = NewMedia {
        url: storage::generate_media_url(image.extension),
        kind: MediaKind::Image,
        uploaded_byte_count,
        byte_count: image.bytes.len() as i32,
        thumbnail_byte_count: image.thumbnail.len() as i32,
        width: Some(image.size.width as i32),
        height: Some(image.size.height as i32),
    };
    Ok(PreparedMedia { row, file, thumbnail: Some(image.thumbnail) })
}

pub fn prepare_video(file: NamedTempFile, byte_count: u64) -> ApiResult<PreparedMedia> {
    let extension = sanitize_video(file.as_file()).map_err(|error| match error {
        VideoError::Malformed => errors::unreadable_video(),
        VideoError::TooLong { seconds } => errors::video_too_long(seconds),
        VideoError::Io(error) => error.into(),
    })?;
    let row = NewMedia {
        url: storage::generate_media_url(extension),
        kind: MediaKind::Video,
        uploaded_byte_count: byte_count as i32,
        byte_count: byte_count as i32,
        thumbnail_byte_count: 0,
        width: None,
        height: None,
    };
    Ok(PreparedMedia { row, file, thumbnail: None })
}

/// Flushes each file to disk, so that a power failure cannot truncate an upload that a record refers to.
pub fn store_files(media_directory: &Path, media: PreparedMedia) -> ApiResult<UploadedMedia> {
    let url = &media.row.url;
    if let Some(thumbnail) = media.thumbnail {
        let mut file =
            File::create(storage::get_file_path(media_directory, &storage::get_thumbnail_url(url)))?;
        file.write_all(&thumbnail)?;
        file.sync_all()?;
    }
    let file =
        media.file.persist(storage::get_file_path(media_directory, url)).map_err(|failure| failure.error)?;
    file.sync_all()?;
    Ok(media.row.into())
}
