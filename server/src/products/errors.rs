use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn unknown_product(index: usize) -> ApiError {
    ApiError::invalid(
        "unknown_product",
        LocalizedText::new(
            "This product is no longer in the list. Reload the list and try again.",
            "この頒布物はお品書きにありません。お品書きを読み込み直してください。",
        ),
    )
    .with_field(format!("products.{index}.id"))
}

pub fn unknown_artwork(index: usize) -> ApiError {
    ApiError::invalid(
        "unknown_artwork",
        LocalizedText::new(
            "Choose one of the circle's own artworks as the sample.",
            "サンプルには、このサークルの作品を選んでください。",
        ),
    )
    .with_field(format!("products.{index}.artworkId"))
}

pub fn product_list_changed() -> ApiError {
    ApiError::conflict(
        "product_list_changed",
        LocalizedText::new(
            "The product list was just changed on another device. Try again.",
            "お品書きがほかの端末で変更されました。もう一度お試しください。",
        ),
    )
}
