use image::RgbImage;
use moxcms::{CmsError, ColorProfile, Layout, TransformOptions};

/// Converts `pixels` from the color space of `icc_profile`. Fails if the profile is corrupt or not for RGB.
pub fn convert_to_srgb(pixels: &RgbImage, icc_profile: &[u8]) -> Result<RgbImage, CmsError> {
    let transform = ColorProfile::new_from_slice(icc_profile)?.create_transform_8bit(
        Layout::Rgb,
        &ColorProfile::new_srgb(),
        Layout::Rgb,
        TransformOptions::default(),
    )?;
    let mut output = RgbImage::new(pixels.width(), pixels.height());
    transform.transform(pixels, &mut output)?;
    Ok(output)
}
