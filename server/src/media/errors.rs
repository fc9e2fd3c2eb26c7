use super::limits::{MAX_IMAGE_MEGAPIXELS, MAX_VIDEO_SECONDS, MediaPurpose, PixelSize};
use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn missing_file() -> ApiError {
    ApiError::invalid(
        "missing_file",
        LocalizedText::new("Choose a file to upload.", "アップロードするファイルを選んでください。"),
    )
    .with_field("file")
}

pub fn missing_event_id() -> ApiError {
    ApiError::invalid(
        "missing_event_id",
        LocalizedText::new(
            "Choose the event that this circle cut is for.",
            "サークルカットを登録するイベントを指定してください。",
        ),
    )
    .with_field("eventId")
}

pub fn upload_interrupted() -> ApiError {
    ApiError::invalid(
        "upload_interrupted",
        LocalizedText::new(
            "The upload stopped before the whole file arrived. Try again.",
            "アップロードが途中で止まりました。もう一度お試しください。",
        ),
    )
}

pub fn file_too_large(purpose: MediaPurpose) -> ApiError {
    let limit = purpose.get_max_megabytes();
    ApiError::invalid(
        "file_too_large",
        LocalizedText::new(
            format!("This file is too large. The limit is {limit} MB."),
            format!("ファイルが大きすぎます。上限は{limit} MBです。"),
        ),
    )
}

pub fn unsupported_image_format() -> ApiError {
    ApiError::invalid(
        "unsupported_format",
        LocalizedText::new(
            "Choose a PNG, JPEG or WebP image.",
            "PNG、JPEG、WebPのいずれかの画像を選んでください。",
        ),
    )
}

pub fn corrupt_image() -> ApiError {
    ApiError::invalid(
        "corrupt_image",
        LocalizedText::new(
            "This image is damaged or incomplete. Save it again, or choose another.",
            "画像が壊れているか、途中で切れています。保存し直すか、別の画像を選んでください。",
        ),
    )
}

pub fn cmyk_image() -> ApiError {
    ApiError::invalid(
        "cmyk_image",
        LocalizedText::new(
            "This image uses CMYK colors. Save it as RGB or grayscale.",
            "CMYKの画像は使えません。RGBまたはグレースケールで保存してください。",
        ),
    )
}

pub fn too_many_pixels(size: PixelSize) -> ApiError {
    ApiError::invalid(
        "too_many_pixels",
        LocalizedText::new(
            format!("This image is {size} pixels. The limit is {MAX_IMAGE_MEGAPIXELS} megapixels."),
            format!("この画像は{size}ピクセルです。上限は{}万画素です。", MAX_IMAGE_MEGAPIXELS * 100),
        ),
    )
}

/// Every refusal of a cut states the whole requirement, followed by what is wrong with this file.
fn refuse_cut(
    code: &'static str,
    required: PixelSize,
    english_cause: &str,
    japanese_cause: &str,
) -> ApiError {
    let limit = MediaPurpose::Cut.get_max_megabytes();
    ApiError::invalid(
        code,
        LocalizedText::new(
            format!(
                "The circle cut must be a PNG or JPEG of {required} pixels, up to {limit} MB. {english_cause}"
            ),
            format!(
                "サークルカットは{required}ピクセル、{limit} MB以下のPNGまたはJPEGにしてください。{japanese_cause}"
            ),
        ),
    )
}

pub fn cut_too_large(required: PixelSize) -> ApiError {
    refuse_cut("file_too_large", required, "This file is too large.", "このファイルは容量が大きすぎます。")
}

pub fn unsupported_cut_format(required: PixelSize) -> ApiError {
    refuse_cut(
        "unsupported_format",
        required,
        "This file is in another format.",
        "このファイルは別の形式です。",
    )
}

pub fn wrong_cut_size(required: PixelSize, actual: PixelSize) -> ApiError {
    refuse_cut(
        "wrong_cut_size",
        required,
        &format!("This image is {actual}."),
        &format!("この画像は{actual}です。"),
    )
}

pub fn unreadable_video() -> ApiError {
    ApiError::invalid(
        "unreadable_video",
        LocalizedText::new(
            "This file is not a complete MP4 or QuickTime (MOV) video.",
            "動画を読み込めません。破損していないMP4またはQuickTime（MOV）の動画を選んでください。",
        ),
    )
}

pub fn video_too_long(seconds: u64) -> ApiError {
    ApiError::invalid(
        "video_too_long",
        LocalizedText::new(
            format!("This video is {seconds} seconds long. The limit is {MAX_VIDEO_SECONDS} seconds."),
            format!("この動画は{seconds}秒あります。上限は{MAX_VIDEO_SECONDS}秒です。"),
        ),
    )
}

pub fn unknown_media() -> ApiError {
    ApiError::invalid(
        "unknown_media",
        LocalizedText::new(
            "This image or video is not one of your uploads. Upload it again.",
            "アップロード済みの画像・動画が見つかりません。もう一度アップロードしてください。",
        ),
    )
}

pub fn image_taken_down() -> ApiError {
    ApiError::invalid(
        "image_taken_down",
        LocalizedText::new(
            "This image was removed after a report and can't be used again. Choose another one.",
            "この画像は通報により削除されたため使用できません。別の画像を選んでください。",
        ),
    )
}
