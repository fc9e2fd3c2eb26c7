use actix_files::NamedFile;
use actix_web::http::header::{self, HeaderValue};
use actix_web::{HttpRequest, HttpResponse, get, web};

use super::storage;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// A file name is never reused and its content never changes.
const IMMUTABLE_CACHE_CONTROL: HeaderValue = HeaderValue::from_static("public, max-age=31536000, immutable");

/// Download an image or a video. Supports `Range`.
#[utoipa::path(
    tag = "media",
    params(("fileName" = String, Path)),
    responses((status = OK, description = "The file."), (status = PARTIAL_CONTENT, description = "The requested range."))
)]
#[get("/media/{fileName}")]
pub async fn get_media_file(state: web::Data<AppState>, request: HttpRequest) -> ApiResult<HttpResponse> {
    send_file(state, &request).await
}

/// Download the thumbnail of an image: a JPEG of at most 400 pixels a side.
#[utoipa::path(tag = "media", params(("fileName" = String, Path)), responses((status = OK, description = "The file.")))]
#[get("/media/thumbnails/{fileName}")]
pub async fn get_thumbnail(state: web::Data<AppState>, request: HttpRequest) -> ApiResult<HttpResponse> {
    send_file(state, &request).await
}

async fn send_file(state: web::Data<AppState>, request: &HttpRequest) -> ApiResult<HttpResponse> {
    if !storage::is_media_file_name(request.match_info().query("fileName")) {
        return Err(ApiError::NotFound);
    }
    let path = storage::get_file_path(&state.config.media_directory, request.match_info().as_str());
    let file = match web::block(move || NamedFile::open(path)).await? {
        Err(error) if error.kind() == std::io::ErrorKind::NotFound => return Err(ApiError::NotFound),
        result => result?,
    };
    let mut response = file.disable_content_disposition().into_response(request);
    if !response.status().is_client_error() {
        response.headers_mut().insert(header::CACHE_CONTROL, IMMUTABLE_CACHE_CONTROL);
    }
    Ok(response)
}
