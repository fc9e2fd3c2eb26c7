//! The applications table as a CSV file.

use chrono::{DateTime, Utc};
use itertools::Itertools;

use crate::applications::{ApplicationRow, ApplicationStatus, SpaceType};
use crate::csv_export::encode_csv;
use crate::events::EventRow;
use crate::formatting::convert_to_time_zone;
use crate::language::{Language, LocalizedText};

const COLUMN_COUNT: usize = 21;
const HEADERS: [(&str, &str); COLUMN_COUNT] = [
    ("Application ID", "申込ID"),
    ("Status", "状況"),
    ("Circle name", "サークル名"),
    ("Circle name reading", "サークル名の読み"),
    ("Representative", "代表者名"),
    ("Representative reading", "代表者名の読み"),
    ("Genre", "ジャンル"),
    ("Space type", "スペース種別"),
    ("Days", "参加日"),
    ("Fee (yen)", "参加費（円）"),
    ("Payment reference", "振込番号"),
    ("Submitted", "申込日時"),
    ("Paid", "入金確認日時"),
    ("Decided", "当落確定日時"),
    ("Refund (yen)", "返金額（円）"),
    ("Refunded", "返金日時"),
    ("Notes", "備考"),
    ("Received (yen)", "入金額（円）"),
    ("Outstanding (yen)", "未入金額（円）"),
    ("Refund due (yen)", "未返金額（円）"),
    ("Refunded (yen)", "返金済み額（円）"),
];

/// Times are in the event's time zone.
pub fn encode_applications(
    applications: Vec<ApplicationRow>,
    event: &EventRow,
    language: Language,
) -> anyhow::Result<Vec<u8>> {
    let header_row = HEADERS.map(|label| select_label(label, language));
    let rows = applications.into_iter().map(|application| build_row(application, event, language));
    encode_csv(std::iter::once(header_row).chain(rows))
}

fn build_row(application: ApplicationRow, event: &EventRow, language: Language) -> [String; COLUMN_COUNT] {
    let format_time = |instant: Option<DateTime<Utc>>| match instant {
        Some(instant) => convert_to_time_zone(instant, &event.time_zone).format("%Y-%m-%d %H:%M").to_string(),
        None => String::new(),
    };
    let (outstanding_yen, refund_due_yen) =
        (application.get_outstanding_yen(), application.get_refund_due_yen());
    [
        application.id.to_string(),
        select_label(get_status_label(application.status), language),
        application.snapshot.name,
        application.snapshot.name_kana,
        application.snapshot.rep_name,
        application.snapshot.rep_name_kana,
        application.genre,
        select_label(get_space_type_label(application.space_type), language),
        application.days.iter().join(", "),
        application.fee_yen.to_string(),
        application.payment_ref.unwrap_or_default(),
        format_time(application.submitted_at),
        format_time(application.paid_at),
        format_time(application.decided_at),
        (refund_due_yen + application.refunded_yen).to_string(),
        format_time(application.refunded_at),
        application.notes,
        application.received_yen.to_string(),
        outstanding_yen.to_string(),
        refund_due_yen.to_string(),
        application.refunded_yen.to_string(),
    ]
}

fn select_label((english, japanese): (&str, &str), language: Language) -> String {
    LocalizedText::new(english, japanese).get(language).to_owned()
}

fn get_status_label(status: ApplicationStatus) -> (&'static str, &'static str) {
    match status {
        ApplicationStatus::Draft => ("Draft", "下書き"),
        ApplicationStatus::SubmittedUnpaid => ("Unpaid", "未入金"),
        ApplicationStatus::Paid => ("Paid", "入金済み"),
        ApplicationStatus::Accepted => ("Accepted", "当選"),
        ApplicationStatus::Rejected => ("Rejected", "落選"),
        ApplicationStatus::Cancelled => ("Cancelled", "キャンセル"),
    }
}

fn get_space_type_label(space_type: SpaceType) -> (&'static str, &'static str) {
    match space_type {
        SpaceType::Single => ("Single", "1スペース"),
        SpaceType::Double => ("Double", "2スペース"),
    }
}
