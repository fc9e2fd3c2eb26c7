use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn artwork_limit_reached(limit: i64) -> ApiError {
    ApiError::invalid(
        "artwork_limit_reached",
        LocalizedText::new(
            format!("A circle can keep up to {limit} artworks. Delete one to add another."),
            format!("作品は{limit}件まで登録できます。追加するには、ほかの作品を削除してください。"),
        ),
    )
}
