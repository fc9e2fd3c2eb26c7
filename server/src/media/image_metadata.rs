//! Removes metadata from an image container without touching its pixel data.
//!
//! Location can be stored in EXIF, XMP, comments, vendor segments or an appended video, so each format
//! has an allowlist of the parts that a decoder needs.

use bytes::Bytes;
use image::metadata::Orientation;
use img_parts::jpeg::{Jpeg, JpegSegment, markers};
use img_parts::png::Png;
use img_parts::riff::{RiffChunk, RiffContent};
use img_parts::webp::{CHUNK_VP8X, WebP};
use img_parts::{ImageEXIF, ImageICC};

use super::errors;
use super::limits::PixelSize;
use crate::error::ApiResult;

const ALLOWED_PNG_CHUNKS: [&[u8; 4]; 11] =
    [b"IHDR", b"PLTE", b"IDAT", b"IEND", b"tRNS", b"gAMA", b"cHRM", b"sRGB", b"iCCP", b"cICP", b"pHYs"];
const ALLOWED_WEBP_CHUNKS: [&[u8; 4]; 7] = [b"VP8 ", b"VP8L", b"VP8X", b"ALPH", b"ICCP", b"ANIM", b"ANMF"];
const WEBP_XMP_FLAG: u8 = 0x04;
const JPEG_FRAME_MARKERS: [u8; 3] = [markers::SOF0, markers::SOF1, markers::SOF2];
const JPEG_COMPONENT_COUNT_OFFSET: usize = 5;
const CMYK_COMPONENT_COUNT: u8 = 4;

pub struct StrippedImage {
    pub bytes: Bytes,
    /// The size as stored, before `orientation` is applied.
    pub stored_size: PixelSize,
    /// Read from the EXIF data that `bytes` no longer contains.
    pub orientation: Orientation,
    pub icc_profile: Option<Bytes>,
}

pub fn strip_jpeg(bytes: Bytes) -> ApiResult<StrippedImage> {
    let mut jpeg = Jpeg::from_bytes(bytes).map_err(|_| errors::corrupt_image())?;
    if jpeg.segments().iter().any(is_cmyk_frame_header) {
        return Err(errors::cmyk_image());
    }
    let stored_size = require_size(jpeg.dimensions().map(|(width, height)| (width.into(), height.into())))?;
    let orientation = read_orientation(&jpeg);
    let icc_profile = jpeg.icc_profile();
    jpeg.segments_mut().retain(is_allowed_jpeg_segment);
    Ok(StrippedImage { bytes: encode_without_trailer(jpeg)?, stored_size, orientation, icc_profile })
}

pub fn strip_png(bytes: Bytes) -> ApiResult<StrippedImage> {
    let mut png = Png::from_bytes(bytes).map_err(|_| errors::corrupt_image())?;
    let stored_size = require_size(png.dimensions())?;
    let orientation = read_orientation(&png);
    let icc_profile = png.icc_profile();
    png.chunks_mut().retain(|chunk| ALLOWED_PNG_CHUNKS.contains(&&chunk.kind()));
    Ok(StrippedImage { bytes: png.encoder().bytes(), stored_size, orientation, icc_profile })
}

pub fn strip_webp(bytes: Bytes) -> ApiResult<StrippedImage> {
    let mut webp = WebP::from_bytes(bytes).map_err(|_| errors::corrupt_image())?;
    let stored_size = require_size(webp.dimensions())?;
    let orientation = read_orientation(&webp);
    let icc_profile = webp.icc_profile();
    webp.chunks_mut().retain(|chunk| ALLOWED_WEBP_CHUNKS.contains(&&chunk.id()));
    // A decoder refuses a file whose VP8X header announces a missing chunk. `set_exif` clears only the EXIF flag.
    webp.set_exif(None);
    clear_xmp_flag(&mut webp);
    Ok(StrippedImage { bytes: webp.encoder().bytes(), stored_size, orientation, icc_profile })
}

fn clear_xmp_flag(webp: &mut WebP) {
    let header = webp.chunks_mut().iter_mut().find(|chunk| chunk.id() == CHUNK_VP8X);
    let Some(RiffContent::Data(data)) = header.map(RiffChunk::content_mut) else { return };
    if let Some((flags, other_fields)) = data.split_first() {
        *data = [&[flags & !WEBP_XMP_FLAG], other_fields].concat().into();
    }
}

fn require_size(dimensions: Option<(u32, u32)>) -> ApiResult<PixelSize> {
    match dimensions {
        Some((width, height)) if width > 0 && height > 0 => Ok(PixelSize { width, height }),
        _ => Err(errors::corrupt_image()),
    }
}

fn read_orientation(container: &impl ImageEXIF) -> Orientation {
    container.exif().and_then(|exif| Orientation::from_exif_chunk(&exif)).unwrap_or(Orientation::NoTransforms)
}

fn is_cmyk_frame_header(segment: &JpegSegment) -> bool {
    JPEG_FRAME_MARKERS.contains(&segment.marker())
        && segment.contents().get(JPEG_COMPONENT_COUNT_OFFSET) == Some(&CMYK_COMPONENT_COUNT)
}

fn is_allowed_jpeg_segment(segment: &JpegSegment) -> bool {
    match segment.marker() {
        // JFIF and Adobe headers define the color transform.
        markers::APP0 | markers::APP14 => true,
        markers::APP2 => segment.contents().starts_with(b"ICC_PROFILE\0"),
        markers::APP1..=markers::APP15 | markers::COM => false,
        _ => true,
    }
}

/// Ends the file at the first EOI marker after the scan header. A JPEG without one is truncated, which
/// the decoder does not report.
fn encode_without_trailer(jpeg: Jpeg) -> ApiResult<Bytes> {
    const END_OF_IMAGE: [u8; 2] = [markers::P, markers::EOI];

    let scan = jpeg.segment_by_marker(markers::SOS).ok_or_else(errors::corrupt_image)?;
    let entropy_length = scan.len_with_entropy() - scan.len();
    let bytes = jpeg.encoder().bytes();
    let entropy_offset = bytes.len() - entropy_length;
    let marker_index = bytes[entropy_offset..]
        .windows(END_OF_IMAGE.len())
        .position(|window| window == END_OF_IMAGE)
        .ok_or_else(errors::corrupt_image)?;
    Ok(bytes.slice(..entropy_offset + marker_index + END_OF_IMAGE.len()))
}
