//! Uploaded images and videos.

mod cleanup;
mod color_profiles;
mod download;
mod errors;
mod image_metadata;
mod images;
mod limits;
mod model;
mod multipart;
mod preparation;
mod queries;
mod storage;
mod take_downs;
mod upload;
mod video;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::cleanup::{delete_media_unless_referenced, delete_unused_media};
pub use self::model::MediaKind;
pub use self::queries::{require_owned_media, require_valid_cut};
pub use self::take_downs::record_taken_down_images;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(upload::upload_media).service(download::get_media_file).service(download::get_thumbnail);
}
