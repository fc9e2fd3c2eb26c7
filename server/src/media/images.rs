//! Turns an uploaded image into the files that are served: an upright copy without metadata, and a thumbnail.

use std::io::Cursor;

use anyhow::Context;
use bytes::Bytes;
use image::metadata::Orientation;
use image::{DynamicImage, ImageFormat};
use img_parts::{DynImage, ImageICC};

use super::color_profiles::convert_to_srgb;
use super::errors;
use super::image_metadata::{StrippedImage, strip_jpeg, strip_png, strip_webp};
use super::limits::{MAX_IMAGE_MEGAPIXELS, PixelSize};
use crate::error::ApiResult;

const THUMBNAIL_LONG_SIDE: u32 = 400;
const THUMBNAIL_QUALITY: u8 = 82;
/// Rotation copies the pixels, so a larger photo is shrunk first. A cut has at most 4000 pixels a side.
const ROTATED_IMAGE_LONG_SIDE: u32 = 4096;
const ROTATED_IMAGE_QUALITY: u8 = 92;

pub struct ProcessedImage {
    pub bytes: Bytes,
    pub extension: &'static str,
    pub size: PixelSize,
    pub thumbnail: Vec<u8>,
}

/// `cut_size` is the event's required size when the image is a circle cut.
pub fn process_image(bytes: Bytes, cut_size: Option<PixelSize>) -> ApiResult<ProcessedImage> {
    let (format, extension, stripped) = match (image::guess_format(&bytes), cut_size) {
        (Ok(format @ ImageFormat::Jpeg), _) => (format, "jpg", strip_jpeg(bytes)?),
        (Ok(format @ ImageFormat::Png), _) => (format, "png", strip_png(bytes)?),
        (Ok(format @ ImageFormat::WebP), None) => (format, "webp", strip_webp(bytes)?),
        (_, Some(required)) => return Err(errors::unsupported_cut_format(required)),
        (_, None) => return Err(errors::unsupported_image_format()),
    };
    check_size(get_upright_size(&stripped), cut_size)?;

    let mut pixels =
        image::load_from_memory_with_format(&stripped.bytes, format).map_err(|_| errors::corrupt_image())?;
    let StrippedImage { mut bytes, orientation, icc_profile, .. } = stripped;
    if orientation != Orientation::NoTransforms {
        pixels = shrink_to_fit(pixels, ROTATED_IMAGE_LONG_SIDE);
        pixels.apply_orientation(orientation);
        bytes = encode_with_profile(&pixels, format, icc_profile.clone())?;
    }
    let size = PixelSize { width: pixels.width(), height: pixels.height() };
    Ok(ProcessedImage { bytes, extension, size, thumbnail: encode_thumbnail(pixels, icc_profile)? })
}

/// A thumbnail is converted to sRGB, because an embedded profile can be larger than its pixel data.
/// Like a browser, this ignores an unusable profile.
fn encode_thumbnail(pixels: DynamicImage, icc_profile: Option<Bytes>) -> anyhow::Result<Vec<u8>> {
    let thumbnail = shrink_to_fit(composite_onto_white(pixels), THUMBNAIL_LONG_SIDE).into_rgb8();
    let converted = icc_profile.and_then(|profile| convert_to_srgb(&thumbnail, &profile).ok());
    encode_jpeg(&converted.unwrap_or(thumbnail).into(), THUMBNAIL_QUALITY)
}

fn get_upright_size(image: &StrippedImage) -> PixelSize {
    use Orientation::{Rotate90, Rotate90FlipH, Rotate270, Rotate270FlipH};

    let PixelSize { width, height } = image.stored_size;
    match image.orientation {
        Rotate90 | Rotate270 | Rotate90FlipH | Rotate270FlipH => PixelSize { width: height, height: width },
        _ => image.stored_size,
    }
}

fn check_size(size: PixelSize, cut_size: Option<PixelSize>) -> ApiResult<()> {
    if let Some(required) = cut_size
        && size != required
    {
        return Err(errors::wrong_cut_size(required, size));
    }
    if u64::from(size.width) * u64::from(size.height) > MAX_IMAGE_MEGAPIXELS * 1_000_000 {
        return Err(errors::too_many_pixels(size));
    }
    Ok(())
}

/// Unlike `DynamicImage::thumbnail`, never enlarges.
fn shrink_to_fit(pixels: DynamicImage, long_side: u32) -> DynamicImage {
    if pixels.width().max(pixels.height()) <= long_side {
        return pixels;
    }
    pixels.thumbnail(long_side, long_side)
}

/// JPEG has no alpha channel, and dropping it would turn transparent line art black.
fn composite_onto_white(pixels: DynamicImage) -> DynamicImage {
    const MAX: u32 = u8::MAX as u32;

    if !pixels.has_alpha() {
        return pixels;
    }
    let mut buffer = pixels.into_rgba8();
    for [channels @ .., alpha] in buffer.as_chunks_mut::<4>().0 {
        if *alpha == u8::MAX {
            continue;
        }
        let opacity = u32::from(*alpha);
        for channel in channels {
            *channel = (u32::from(*channel) * opacity / MAX + (MAX - opacity)) as u8;
        }
        *alpha = u8::MAX;
    }
    buffer.into()
}

fn encode_with_profile(
    pixels: &DynamicImage,
    format: ImageFormat,
    icc_profile: Option<Bytes>,
) -> anyhow::Result<Bytes> {
    let mut output = parse_container(encode_image(pixels, format)?.into())?;
    // `encode_jpeg` writes RGB, for which a grayscale profile is invalid.
    if format != ImageFormat::Jpeg || pixels.color().has_color() {
        output.set_icc_profile(icc_profile);
    }
    Ok(output.encoder().bytes())
}

fn parse_container(bytes: Bytes) -> anyhow::Result<DynImage> {
    DynImage::from_bytes(bytes)?.context("bytes are not a JPEG, PNG or WebP file")
}

fn encode_image(pixels: &DynamicImage, format: ImageFormat) -> anyhow::Result<Vec<u8>> {
    if format == ImageFormat::Jpeg {
        return encode_jpeg(pixels, ROTATED_IMAGE_QUALITY);
    }
    let mut output = Vec::new();
    pixels.write_to(Cursor::new(&mut output), format)?;
    Ok(output)
}

/// Uses jpeg-encoder because the encoder of `image` has no chroma subsampling and writes larger files.
fn encode_jpeg(pixels: &DynamicImage, quality: u8) -> anyhow::Result<Vec<u8>> {
    let mut output = Vec::new();
    let encoder = jpeg_encoder::Encoder::new(&mut output, quality);
    let (width, height) = (pixels.width().try_into()?, pixels.height().try_into()?);
    encoder.encode(&pixels.to_rgb8(), width, height, jpeg_encoder::ColorType::Rgb)?;
    Ok(output)
}
