//! Image fixtures, built in code.

use std::io::Cursor;

use bytes::Bytes;
use image::{DynamicImage, ImageFormat};
use img_parts::jpeg::{Jpeg, JpegSegment};
use img_parts::png::{Png, PngChunk};
use img_parts::riff::{RiffChunk, RiffContent};
use img_parts::webp::{CHUNK_VP8X, CHUNK_XMP, WebP};
use img_parts::{DynImage, ImageEXIF, ImageICC};

/// The coordinates that fixtures carry as metadata and that no served file may contain.
pub const LOCATION: &[u8] = b"+35.6298+139.7941/";

pub fn contains_bytes(bytes: &[u8], pattern: &[u8]) -> bool {
    bytes.windows(pattern.len()).any(|window| window == pattern)
}

pub fn encode_image(pixels: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Vec::new();
    pixels.into().write_to(Cursor::new(&mut bytes), format).unwrap();
    bytes
}

pub fn build_png(width: u32, height: u32) -> Vec<u8> {
    encode_image(DynamicImage::new_luma8(width, height), ImageFormat::Png)
}

pub fn build_webp(width: u32, height: u32) -> Vec<u8> {
    encode_image(DynamicImage::new_luma8(width, height), ImageFormat::WebP)
}

/// The left half is black and the right half white.
pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    let pixels =
        image::GrayImage::from_fn(width, height, |x, _| image::Luma([if x < width / 2 { 0 } else { 255 }]));
    encode_image(pixels, ImageFormat::Jpeg)
}

pub fn build_cmyk_jpeg() -> Vec<u8> {
    let mut bytes = Vec::new();
    jpeg_encoder::Encoder::new(&mut bytes, 80)
        .encode(&[0; 8 * 8 * 4], 8, 8, jpeg_encoder::ColorType::Cmyk)
        .unwrap();
    bytes
}

/// Only the `ftyp` box, which identifies the format.
pub fn build_heic() -> Vec<u8> {
    b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec()
}

/// Adds EXIF data with `orientation` and a GPS directory that holds `LOCATION`.
pub fn add_exif(image: Vec<u8>, orientation: u8) -> Vec<u8> {
    let exif = [
        b"MM\0\x2A\0\0\0\x08".as_slice(),
        // Two entries: Orientation, and the offset (38) of the GPS directory. No next directory.
        &[0, 2],
        &[0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0],
        &[0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38],
        &[0, 0, 0, 0],
        // One entry: GPSAreaInformation, whose value is at offset 56.
        &[0, 1],
        &[0, 0x1C, 0, 7, 0, 0, 0, LOCATION.len() as u8, 0, 0, 0, 56],
        &[0, 0, 0, 0],
        LOCATION,
    ];
    let mut container = parse_container(image);
    container.set_exif(Some(exif.concat().into()));
    container.encoder().bytes().to_vec()
}

pub fn add_webp_xmp(image: Vec<u8>, xmp: &'static [u8]) -> Vec<u8> {
    let mut webp = WebP::from_bytes(image.into()).unwrap();
    webp.chunks_mut().push(RiffChunk::new(CHUNK_XMP, RiffContent::Data(xmp.into())));
    // `set_exif` rebuilds a missing VP8X header, with the XMP flag.
    webp.remove_chunks_by_id(CHUNK_VP8X);
    webp.set_exif(None);
    webp.encoder().bytes().to_vec()
}

pub fn add_icc_profile(image: Vec<u8>, profile: impl Into<Bytes>) -> Vec<u8> {
    let mut container = parse_container(image);
    container.set_icc_profile(Some(profile.into()));
    container.encoder().bytes().to_vec()
}

pub fn parse_container(image: Vec<u8>) -> DynImage {
    DynImage::from_bytes(image.into()).unwrap().unwrap()
}

pub fn add_jpeg_segment(image: Vec<u8>, marker: u8, contents: Vec<u8>) -> Vec<u8> {
    let mut jpeg = Jpeg::from_bytes(image.into()).unwrap();
    jpeg.segments_mut().insert(1, JpegSegment::new_with_contents(marker, contents.into()));
    jpeg.encoder().bytes().to_vec()
}

pub fn add_png_text(image: Vec<u8>, text: impl Into<Bytes>) -> Vec<u8> {
    let mut png = Png::from_bytes(image.into()).unwrap();
    png.chunks_mut().insert(1, PngChunk::new(*b"tEXt", text.into()));
    png.encoder().bytes().to_vec()
}

/// Pads a PNG with a text chunk to exactly `byte_count` bytes.
pub fn pad_png(image: Vec<u8>, byte_count: usize) -> Vec<u8> {
    const CHUNK_OVERHEAD: usize = 12;

    let padding = vec![b' '; byte_count - image.len() - CHUNK_OVERHEAD];
    add_png_text(image, padding)
}
