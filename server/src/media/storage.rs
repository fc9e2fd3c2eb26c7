//! The layout of the media directory. `/media/NAME.png` is stored as `NAME.png`, and its thumbnail
//! `/media/thumbnails/NAME.jpg` as `thumbnails/NAME.jpg`.

use std::fs::{self, File};
use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};
use std::time::Duration;

use rand::distr::{Alphanumeric, SampleString};
use tempfile::NamedTempFile;

const URL_PREFIX: &str = "/media/";
const THUMBNAIL_DIRECTORY: &str = "thumbnails";
/// Inside the media directory, so that a finished upload can be renamed within one file system.
const TEMPORARY_DIRECTORY: &str = "temporary";
const FILE_STEM_LENGTH: usize = 16;
const EXTENSIONS: [&str; 5] = ["jpg", "png", "webp", "mp4", "mov"];

pub fn generate_media_url(extension: &str) -> String {
    format!("{URL_PREFIX}{}.{extension}", Alphanumeric.sample_string(&mut rand::rng(), FILE_STEM_LENGTH))
}

pub fn get_thumbnail_url(url: &str) -> String {
    let file_name = url.trim_start_matches(URL_PREFIX);
    let file_stem = file_name.split_once('.').map_or(file_name, |(file_stem, _)| file_stem);
    format!("{URL_PREFIX}{THUMBNAIL_DIRECTORY}/{file_stem}.jpg")
}

/// Returns whether `file_name` has the form of a generated name, and so cannot refer to another directory.
pub fn is_media_file_name(file_name: &str) -> bool {
    file_name.split_once('.').is_some_and(|(file_stem, extension)| {
        file_stem.len() == FILE_STEM_LENGTH
            && file_stem.bytes().all(|byte| byte.is_ascii_alphanumeric())
            && EXTENSIONS.contains(&extension)
    })
}

/// The file name in `url` must satisfy `is_media_file_name`.
pub fn get_file_path(media_directory: &Path, url: &str) -> PathBuf {
    media_directory.join(url.trim_start_matches(URL_PREFIX))
}

/// Creates a file that is deleted when dropped, and any missing subdirectory of `media_directory`.
pub fn create_temporary_file(media_directory: &Path) -> io::Result<NamedTempFile> {
    let temporary_directory = media_directory.join(TEMPORARY_DIRECTORY);
    fs::create_dir_all(&temporary_directory)?;
    fs::create_dir_all(media_directory.join(THUMBNAIL_DIRECTORY))?;
    // `File::create_new` applies the umask, where tempfile's default mode would be 0600.
    tempfile::Builder::new().make_in(temporary_directory, |path| File::create_new(path))
}

/// Deletes the files and thumbnails of `urls`, which are values of `media.url`. A missing file is no error.
pub fn delete_media_files(media_directory: &Path, urls: &[String]) -> io::Result<()> {
    for url in urls {
        ignore_not_found(fs::remove_file(get_file_path(media_directory, url)))?;
        ignore_not_found(fs::remove_file(get_file_path(media_directory, &get_thumbnail_url(url))))?;
    }
    Ok(())
}

/// Deletes the temporary files, left by a killed process, that were last written more than `max_age` ago.
pub fn delete_stale_temporary_files(media_directory: &Path, max_age: Duration) -> io::Result<()> {
    let temporary_directory = media_directory.join(TEMPORARY_DIRECTORY);
    if !temporary_directory.exists() {
        return Ok(());
    }
    for entry in fs::read_dir(temporary_directory)? {
        // The upload can finish, or another process can delete the file, at any moment.
        ignore_not_found(delete_file_if_stale(&entry?.path(), max_age))?;
    }
    Ok(())
}

fn delete_file_if_stale(path: &Path, max_age: Duration) -> io::Result<()> {
    if fs::metadata(path)?.modified()?.elapsed().is_ok_and(|age| age > max_age) {
        fs::remove_file(path)?;
    }
    Ok(())
}

fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        other => other,
    }
}
