use std::fs;
use std::path::Path;

use actix_multipart::Multipart;
use actix_web::http::header::ContentLength;
use actix_web::{HttpResponse, post, web};
use serde::Deserialize;
use tempfile::NamedTempFile;
use utoipa::{IntoParams, ToSchema};

use super::images::process_image;
use super::limits::{MediaPurpose, PixelSize, UploadRules};
use super::model::{MediaKind, NewMedia, UploadedMedia};
use super::multipart::receive_file;
use super::video::{VideoError, sanitize_video};
use super::{errors, queries, storage};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::events::{self, require_organizer};
use crate::ids::EventId;
use crate::rate_limits::check_upload_limit;
use crate::state::AppState;

/// An upper bound of the boundaries and part headers that `Content-Length` counts besides the file.
const MAX_MULTIPART_OVERHEAD_BYTES: u64 = 64 * 1024;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct MediaUploadQuery {
    #[param(inline)]
    purpose: MediaPurpose,
    /// Required for a cut, which must have this event's pixel size.
    event_id: Option<EventId>,
}

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the request body, which the handler reads as a stream")]
struct MediaUploadForm {
    #[schema(format = Binary)]
    file: String,
}

/// An accepted upload, ready to be stored.
struct PreparedMedia {
    row: NewMedia,
    file: NamedTempFile,
    thumbnail: Option<Vec<u8>>,
}

/// Upload an image or a video. Its location metadata is removed.
#[utoipa::path(
    tag = "media",
    params(MediaUploadQuery),
    request_body(content = MediaUploadForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = UploadedMedia)),
    security(("bearer" = []))
)]
#[post("/media")]
pub async fn upload_media(
    state: web::Data<AppState>,
    user: CurrentUser,
    query: web::Query<MediaUploadQuery>,
    content_length: Option<web::Header<ContentLength>>,
    multipart: Multipart,
) -> ApiResult<HttpResponse> {
    check_upload_limit(&state, &user).await?;
    let user_id = user.id;
    let rules = find_upload_rules(&state, user, &query).await?;
    if let Some(web::Header(ContentLength(body_length))) = content_length {
        rules.check_byte_count((body_length as u64).saturating_sub(MAX_MULTIPART_OVERHEAD_BYTES))?;
    }

    let media_directory = state.config.media_directory.clone();
    let file = web::block(move || storage::create_temporary_file(&media_directory)).await??;
    let byte_count = receive_file(multipart, rules, file.as_file().try_clone()?.into()).await?;
    let media = match rules.purpose {
        MediaPurpose::Video => web::block(move || prepare_video(file, byte_count)).await??,
        _ => state.image_limiter.run_task(move || prepare_image(file, rules.cut_size)).await?,
    };

    // The row is committed first, so that cleanup finds every stored file even if this process is killed.
    let row = media.row.clone();
    state.database.write(move |connection| queries::insert_media(connection, user_id, &row)).await?;
    let uploaded_media = web::block(move || store_files(&state.config.media_directory, media)).await??;
    Ok(HttpResponse::Created().json(uploaded_media))
}

async fn find_upload_rules(
    state: &AppState,
    user: CurrentUser,
    query: &MediaUploadQuery,
) -> ApiResult<UploadRules> {
    if query.purpose != MediaPurpose::Cut {
        return Ok(UploadRules { purpose: query.purpose, cut_size: None });
    }
    let event_id = query.event_id.ok_or_else(errors::missing_event_id)?;
    state
        .database
        .read(move |connection| {
            let event = match events::queries::find_public_event(connection, event_id) {
                Err(ApiError::NotFound) => require_organizer(connection, &user, event_id)?,
                result => result?,
            };
            Ok(UploadRules {
                purpose: MediaPurpose::Cut,
                cut_size: Some(PixelSize::from_cut_settings(&event)),
            })
        })
        .await
}

fn prepare_image(file: NamedTempFile, cut_size: Option<PixelSize>) -> ApiResult<PreparedMedia> {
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

fn prepare_video(file: NamedTempFile, byte_count: u64) -> ApiResult<PreparedMedia> {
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

fn store_files(media_directory: &Path, media: PreparedMedia) -> ApiResult<UploadedMedia> {
    let url = &media.row.url;
    if let Some(thumbnail) = media.thumbnail {
        fs::write(storage::get_file_path(media_directory, &storage::get_thumbnail_url(url)), thumbnail)?;
    }
    media.file.persist(storage::get_file_path(media_directory, url)).map_err(|failure| failure.error)?;
    Ok(media.row.into())
}
