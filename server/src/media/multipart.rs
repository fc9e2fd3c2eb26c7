//! Streams the `file` field of a multipart request to disk.

use std::time::Duration;

use actix_multipart::{Multipart, MultipartError};
use futures_util::{Stream, TryStreamExt};
use tokio::fs::File;
use tokio::io::{AsyncWriteExt, BufWriter};
use tokio::time::timeout;

use super::errors;
use super::limits::UploadRules;
use crate::error::ApiResult;

const FILE_FIELD_NAME: &str = "file";
/// Twice the time without progress after which the app cancels an upload.
const STALL_TIMEOUT: Duration = Duration::from_secs(30);
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// Writes the request's first field, which must be named `file`, to `output`. Returns its byte count.
pub async fn receive_file(mut multipart: Multipart, rules: UploadRules, output: File) -> ApiResult<u64> {
    let field = read_next_item(&mut multipart).await?;
    let mut field =
        field.filter(|field| field.name() == Some(FILE_FIELD_NAME)).ok_or_else(errors::missing_file)?;

    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, output);
    let mut byte_count = 0;
    while let Some(chunk) = read_next_item(&mut field).await? {
        byte_count += chunk.len() as u64;
        rules.check_byte_count(byte_count)?;
        writer.write_all(&chunk).await?;
    }
    writer.flush().await?;
    Ok(byte_count)
}

async fn read_next_item<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
) -> ApiResult<Option<T>> {
    match timeout(STALL_TIMEOUT, stream.try_next()).await {
        Ok(Ok(item)) => Ok(item),
        Ok(Err(MultipartError::Incomplete | MultipartError::Payload(_))) | Err(_) => {
            Err(errors::upload_interrupted())
        }
        Ok(Err(_)) => Err(errors::missing_file()),
    }
}
