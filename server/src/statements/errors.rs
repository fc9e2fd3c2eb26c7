use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn organizer_required() -> ApiError {
    let text = LocalizedText::new(
        "Only organizers can work with bank statements.",
        "入金明細を扱えるのは主催者のみです。",
    );
    ApiError::forbidden("organizer_required", text)
}

pub fn mapping_required() -> ApiError {
    let text = LocalizedText::new(
        "Choose the columns that hold the date, the deposit amount and the payer, each a different one.",
        "日付、入金額、振込名義の列を、重複しないように選んでください。",
    );
    ApiError::invalid("mapping_required", text)
}

pub fn row_already_matched() -> ApiError {
    let text = LocalizedText::new(
        "This deposit is already matched to an application.",
        "この入金は、すでに申込と照合されています。",
    );
    ApiError::conflict("statement_row_already_matched", text)
}
