use actix_multipart::Multipart;
use actix_web::http::header::ContentLength;
use actix_web::{HttpResponse, post, web};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::limits::{MediaPurpose, PixelSize, UploadRules};
use super::model::UploadedMedia;
use super::multipart::receive_file;
use super::preparation::{prepare_image, prepare_video, store_files};
use super::take_downs::refuse_taken_down_upload;
use super::{errors, queries, storage};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::events::{self, require_organizer};
use crate::ids::EventId;
use crate::organizers::queries::manages_any_event;
use crate::rate_limits::RateLimit;
use crate::state::AppState;
use crate::users::UserRow;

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
    check_upload_limit(&state, user.row.clone()).await?;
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
    let media_directory = state.config.media_directory.clone();
    let uploaded_media = web::block(move || store_files(&media_directory, media)).await??;
    if rules.purpose != MediaPurpose::Video {
        refuse_taken_down_upload(&state, user_id, uploaded_media.url.clone()).await?;
    }
    Ok(HttpResponse::Created().json(uploaded_media))
}

async fn check_upload_limit(state: &AppState, user: UserRow) -> ApiResult<()> {
    let user_id = user.id;
    let is_organizer = state.database.read(move |connection| manages_any_event(connection, &user)).await?;
    let limit = if is_organizer { RateLimit::OrganizerUpload(user_id) } else { RateLimit::Upload(user_id) };
    state.rate_limiter.check_limit(&limit).await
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
