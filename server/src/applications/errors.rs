use super::ApplicationStatus;
use crate::error::ApiError;
use crate::formatting::format_yen;
use crate::language::LocalizedText;

pub fn action_not_allowed(status: ApplicationStatus) -> ApiError {
    let (english, japanese) = match status {
        ApplicationStatus::Draft => {
            ("This application hasn't been submitted yet.", "この申込はまだ送信されていません。")
        }
        ApplicationStatus::SubmittedUnpaid => {
            ("This application has already been submitted.", "この申込はすでに送信されています。")
        }
        ApplicationStatus::Paid => {
            ("This application has already been paid.", "この申込はすでに入金済みです。")
        }
        ApplicationStatus::Accepted => {
            ("This application has already been accepted.", "この申込はすでに当選しています。")
        }
        ApplicationStatus::Rejected => {
            ("This application was not accepted.", "この申込は落選となっています。")
        }
        ApplicationStatus::Cancelled => {
            ("This application has been cancelled.", "この申込はキャンセルされています。")
        }
    };
    ApiError::conflict("action_not_allowed", LocalizedText::new(english, japanese))
}

pub fn applications_closed() -> ApiError {
    ApiError::invalid(
        "applications_closed",
        LocalizedText::new("Applications have closed.", "申込の受付は終了しました。"),
    )
}

pub fn applications_not_open() -> ApiError {
    ApiError::invalid(
        "applications_not_open",
        LocalizedText::new("Applications haven't opened yet.", "申込の受付はまだ始まっていません。"),
    )
}

pub fn application_limit_reached(limit: i64) -> ApiError {
    ApiError::invalid(
        "application_limit_reached",
        LocalizedText::new(
            format!("You can start up to {limit} applications to one event, including cancelled ones."),
            format!("1つのイベントへの申込は、キャンセルしたものを含めて{limit}件までです。"),
        ),
    )
}

pub fn invalid_days(day_count: i32) -> ApiError {
    ApiError::invalid(
        "invalid_days",
        LocalizedText::new(
            format!("Choose at least one day, each only once. The event's last day is day {day_count}."),
            format!("参加日を重複なく1日以上選んでください。このイベントは{day_count}日目までです。"),
        ),
    )
    .with_field("days")
}

pub fn cut_required() -> ApiError {
    ApiError::invalid(
        "cut_required",
        LocalizedText::new("Add your circle cut.", "サークルカットを登録してください。"),
    )
    .with_field("cutUrl")
}

pub fn invalid_genre() -> ApiError {
    ApiError::invalid(
        "invalid_genre",
        LocalizedText::new(
            "Choose one of the event's genres.",
            "このイベントのジャンルから1つ選んでください。",
        ),
    )
    .with_field("genre")
}

pub fn terms_not_accepted() -> ApiError {
    ApiError::invalid(
        "terms_not_accepted",
        LocalizedText::new(
            "Agree to the event's terms to apply.",
            "申し込むには、イベントの規約への同意が必要です。",
        ),
    )
    .with_field("termsAccepted")
}

pub fn terms_changed() -> ApiError {
    ApiError::conflict(
        "terms_changed",
        LocalizedText::new(
            "The organizer has changed the terms. Read them and agree again.",
            "主催者が参加規約を変更しました。内容を確認して、もう一度同意してください。",
        ),
    )
}

pub fn fee_changed(fee_yen: i32) -> ApiError {
    let fee = format_yen(fee_yen);
    ApiError::conflict(
        "fee_changed",
        LocalizedText::new(
            format!("The fee is now {fee}. Review it and submit again."),
            format!("参加費が{fee}に変わりました。ご確認のうえ、もう一度送信してください。"),
        ),
    )
}

pub fn bank_account_missing() -> ApiError {
    ApiError::conflict(
        "bank_account_missing",
        LocalizedText::new(
            "The organizer hasn't set up payment yet. Your draft is saved; try again later.",
            "主催者が振込先をまだ登録していません。下書きは保存されています。時間をおいてお試しください。",
        ),
    )
}

pub fn transfer_not_reported() -> ApiError {
    ApiError::conflict(
        "transfer_not_reported",
        LocalizedText::new(
            "This circle hasn't reported a transfer.",
            "このサークルからの振込連絡はありません。",
        ),
    )
}

pub fn no_refund_due() -> ApiError {
    ApiError::conflict(
        "no_refund_due",
        LocalizedText::new(
            "No refund is due for this application.",
            "この申込に返金待ちの金額はありません。",
        ),
    )
}

pub fn refund_changed(refund_yen: i32) -> ApiError {
    let refund = format_yen(refund_yen);
    ApiError::conflict(
        "refund_changed",
        LocalizedText::new(
            format!("The refund due is now {refund}. Record it once you have sent that much in total."),
            format!("返金額が{refund}に変わりました。合計でこの金額を返金してから記録してください。"),
        ),
    )
}

pub fn refund_too_large() -> ApiError {
    let limit = format_yen(i32::MAX);
    ApiError::invalid(
        "refund_too_large",
        LocalizedText::new(
            format!("The deposits for one application can total at most {limit}."),
            format!("1件の申込に記録できる入金は、合計{limit}までです。"),
        ),
    )
}

/// `circle_name` is empty once the applicant is erased.
pub fn not_decidable(circle_name: &str) -> ApiError {
    let (english_name, japanese_name) = match circle_name {
        "" => ("a deleted account", "削除済みアカウント".to_owned()),
        _ => (circle_name, format!("「{circle_name}」")),
    };
    ApiError::conflict(
        "not_decidable",
        LocalizedText::new(
            format!(
                "The application of {english_name} is unpaid, cancelled or already decided. Nothing was changed."
            ),
            format!(
                "{japanese_name}の申込は未入金、キャンセル済み、または当落が確定済みです。変更は行われませんでした。"
            ),
        ),
    )
}

/// `circle_name` is empty once the applicant is erased.
pub fn applicant_requested_deletion(circle_name: &str) -> ApiError {
    let text = match circle_name {
        "" => LocalizedText::new(
            "The application of a deleted account can only be rejected. Nothing was changed.",
            "削除済みアカウントの申込は当選にできません。変更は行われませんでした。",
        ),
        _ => LocalizedText::new(
            format!(
                "{circle_name} has asked for its data to be deleted and can only be rejected. Nothing was changed."
            ),
            format!(
                "「{circle_name}」はデータの削除を申請しているため、当選にできません。変更は行われませんでした。"
            ),
        ),
    };
    ApiError::conflict("applicant_requested_deletion", text)
}

pub fn cut_not_replaceable() -> ApiError {
    ApiError::conflict(
        "cut_not_replaceable",
        LocalizedText::new(
            "A submitted cut can be replaced once the application is accepted.",
            "申込済みのカットは、当選後に差し替えられます。",
        ),
    )
}
