//! The paragraphs that every mail about an application shares.

use super::model::{ApplicationRow, RefundStatus};
use super::response::PaymentInstructions;
use crate::events::{BankAccount, BankAccountType, EventRow};
use crate::formatting::{format_date_time, format_yen};
use crate::language::LocalizedText;
use crate::mail::MailContent;

/// Adds the event and circle to `subject` and `body`, and the transfer details or refund while one is due.
pub fn build_mail(
    application: &ApplicationRow,
    event: &EventRow,
    subject: LocalizedText,
    body: LocalizedText,
) -> MailContent {
    let (event_name, circle_name) = (&event.name, &application.snapshot.name);
    let summary = LocalizedText::new(
        format!("Event: {event_name}\nCircle: {circle_name}"),
        format!("イベント：{event_name}\nサークル：{circle_name}"),
    );
    let transfer =
        PaymentInstructions::new(application, event).map(|payment| describe_transfer(payment, event));
    let paragraphs = [Some(summary), transfer, describe_refund_due(application)];
    MailContent {
        subject: LocalizedText::new(
            format!("{}: {event_name}", subject.english),
            format!("【{event_name}】{}", subject.japanese),
        ),
        body: paragraphs.into_iter().flatten().fold(body, append_paragraph),
    }
}

fn describe_transfer(payment: PaymentInstructions, event: &EventRow) -> LocalizedText {
    let PaymentInstructions { amount_yen, bank_account, deadline, reference } = payment;
    let BankAccount { bank_name, branch_name, account_type, account_number, account_holder } = bank_account;
    let amount = format_yen(amount_yen);
    let (english_type, japanese_type) = match account_type {
        BankAccountType::Ordinary => ("Ordinary", "普通"),
        BankAccountType::Checking => ("Checking", "当座"),
    };
    let details = LocalizedText::new(
        format!(
            "Amount: {amount}\nBank: {bank_name}, {branch_name}\nAccount: {english_type} {account_number}\n\
             Account holder: {account_holder}\nReference: {reference}\n\n\
             Put the reference before your name in the payer name field."
        ),
        format!(
            "金額：{amount}\n振込先：{bank_name} {branch_name}\n口座：{japanese_type} {account_number}\n\
             口座名義：{account_holder}\n振込番号：{reference}\n\n\
             振込依頼人名の前に振込番号を入力してください。"
        ),
    );
    let Some(deadline) = deadline.map(|deadline| format_date_time(deadline, &event.time_zone)) else {
        return details;
    };
    let deadline_notice = LocalizedText::new(
        format!("Payment deadline: {}", deadline.english),
        format!("お振込期限：{}", deadline.japanese),
    );
    append_paragraph(details, deadline_notice)
}

/// `CONTACT_EMAIL` is the Reply-To address of every mail, and is in its signature.
fn describe_refund_due(application: &ApplicationRow) -> Option<LocalizedText> {
    // An application with a fee of zero has no `payment_ref`.
    let (english_identifier, japanese_identifier) = match &application.payment_ref {
        Some(reference) => (format!("the reference {reference}"), format!("振込番号（{reference}）")),
        None => ("your circle name".to_owned(), "サークル名".to_owned()),
    };
    let refund = format_yen(application.refund_yen);
    (application.get_refund_status() == Some(RefundStatus::Due)).then(|| {
        LocalizedText::new(
            format!(
                "The organizer will refund {refund}.\n\
                 To receive it, reply to this email or write to the contact address below. Give \
                 {english_identifier} and your bank, branch, account type, account number and account holder."
            ),
            format!(
                "{refund}は主催者から返金されます。\n\
                 このメールへの返信、または末尾のお問い合わせ先へのメールで、{japanese_identifier}と\
                 返金先の口座（金融機関名・支店名・口座種別・口座番号・口座名義）をお知らせください。"
            ),
        )
    })
}

fn append_paragraph(text: LocalizedText, paragraph: LocalizedText) -> LocalizedText {
    LocalizedText::new(
        format!("{}\n\n{}", text.english, paragraph.english),
        format!("{}\n\n{}", text.japanese, paragraph.japanese),
    )
}
