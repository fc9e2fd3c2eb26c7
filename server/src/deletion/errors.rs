use crate::error::ApiError;
use crate::language::LocalizedText;

pub fn refund_due() -> ApiError {
    ApiError::conflict(
        "refund_due",
        LocalizedText::new(
            "This user is still owed a refund. Complete the request after the organizer records it.",
            "このユーザーへの返金が残っています。主催者が返金を記録してから完了してください。",
        ),
    )
}
