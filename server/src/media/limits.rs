use serde::Deserialize;
use utoipa::ToSchema;

use super::errors;
use crate::error::ApiResult;
use crate::events::EventRow;

const BYTES_PER_MEGABYTE: u64 = 1_048_576;
pub const MAX_VIDEO_SECONDS: u64 = 60;
/// Admits the 8160 × 6144 photos of 50-megapixel phone cameras.
pub const MAX_IMAGE_MEGAPIXELS: u64 = 52;

/// What an upload will be used for. It selects the accepted formats and the size limit.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MediaPurpose {
    Cut,
    Icon,
    Banner,
    Artwork,
    Product,
    Video,
}

impl MediaPurpose {
    pub fn get_max_megabytes(self) -> u64 {
        match self {
            Self::Cut => 2,
            Self::Icon | Self::Banner | Self::Artwork | Self::Product => 10,
            Self::Video => 100,
        }
    }

    fn get_max_byte_count(self) -> u64 {
        self.get_max_megabytes() * BYTES_PER_MEGABYTE
    }
}

#[derive(Clone, Copy)]
pub struct UploadRules {
    pub purpose: MediaPurpose,
    /// The event's required size, if `purpose` is `Cut`.
    pub cut_size: Option<PixelSize>,
}

impl UploadRules {
    pub fn check_byte_count(self, byte_count: u64) -> ApiResult<()> {
        if byte_count <= self.purpose.get_max_byte_count() {
            return Ok(());
        }
        Err(match self.cut_size {
            Some(required) => errors::cut_too_large(required),
            None => errors::file_too_large(self.purpose),
        })
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct PixelSize {
    pub width: u32,
    pub height: u32,
}

impl PixelSize {
    /// `width` and `height` are database values, which CHECK constraints keep positive.
    pub fn from_columns(width: i32, height: i32) -> Self {
        Self { width: width.unsigned_abs(), height: height.unsigned_abs() }
    }

    pub fn from_cut_settings(event: &EventRow) -> Self {
        Self::from_columns(event.cut_width, event.cut_height)
    }
}

impl std::fmt::Display for PixelSize {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        write!(formatter, "{} × {}", self.width, self.height)
    }
}
