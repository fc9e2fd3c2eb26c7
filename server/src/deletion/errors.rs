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

pub fn application_undecided() -> ApiError {
    ApiError::conflict(
        "application_undecided",
        LocalizedText::new(
            "This user has paid for an application that has no result yet. Complete the request after the \
             organizer rejects it and records the refund.",
            "このユーザーには、入金済みで当落が未定の申込があります。\
             主催者が落選にして返金を記録してから完了してください。",
        ),
    )
}
