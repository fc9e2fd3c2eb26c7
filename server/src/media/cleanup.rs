use std::path::Path;
use std::time::Duration;

use actix_web::web;
use chrono::{TimeDelta, Utc};
use diesel::PgConnection;

use super::{queries, storage};
use crate::error::ApiResult;
use crate::state::AppState;

/// An upload is unreferenced until its form is saved.
const UNREFERENCED_MEDIA_MAX_AGE: TimeDelta = TimeDelta::days(2);
const TEMPORARY_FILE_MAX_AGE: Duration = Duration::from_secs(60 * 60);
const BATCH_SIZE: i64 = 1000;

/// Deletes old media that nothing refers to, and the temporary files of killed processes.
pub async fn delete_unused_media(state: &AppState) -> ApiResult<()> {
    while delete_media_batch(state).await? == BATCH_SIZE {}

    let media_directory = state.config.media_directory.clone();
    Ok(web::block(move || storage::delete_stale_temporary_files(&media_directory, TEMPORARY_FILE_MAX_AGE))
        .await??)
}

/// Returns the number of deleted rows. A failure to delete a file keeps the rows for the next run.
async fn delete_media_batch(state: &AppState) -> ApiResult<i64> {
    let media_directory = state.config.media_directory.clone();
    let cutoff = Utc::now() - UNREFERENCED_MEDIA_MAX_AGE;
    state
        .database
        .write(move |connection| {
            let urls = queries::delete_unreferenced_media(connection, cutoff, BATCH_SIZE)?;
            storage::delete_media_files(&media_directory, &urls)?;
            Ok(urls.len() as i64)
        })
        .await
}

/// Deletes `urls` now, rather than at the periodic cleanup. Media that a record refers to stays.
pub fn delete_media_unless_referenced(
    connection: &mut PgConnection,
    media_directory: &Path,
    urls: Vec<String>,
) -> ApiResult<()> {
    let mut deleted_urls = Vec::new();
    for url in urls {
        if queries::try_delete_media(connection, &url)? {
            deleted_urls.push(url);
        }
    }
    Ok(storage::delete_media_files(media_directory, &deleted_urls)?)
}
