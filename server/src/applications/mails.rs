//! The text of the mails about an application.

use super::ApplicationStatus;
use super::model::{ApplicationRow, RefundStatus};
use super::response::PaymentInstructions;
use crate::events::{BankAccount, BankAccountType, EventRow};
use crate::formatting::{format_date_time, format_yen};
use crate::language::LocalizedText;
use crate::mail::MailContent;

pub fn compose_submitted(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let body = if application.fee_yen == 0 {
        LocalizedText::new(
            "Your application has been submitted. There is no fee to pay.\nYou will get the result by email.",
            "お申し込みを受け付けました。参加費のお支払いは不要です。\n当落はメールでお知らせします。",
        )
    } else {
        LocalizedText::new(
            "Your application has been submitted. Please transfer the fee to complete it.",
            "お申し込みを受け付けました。参加費のお振込をもって申込完了となります。",
        )
    };
    build_mail(
        application,
        event,
        LocalizedText::new("Application submitted", "お申し込みを受け付けました"),
        body,
    )
}

pub fn compose_reminder(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let body = LocalizedText::new(
        "The payment deadline is near, and your fee hasn't arrived yet.\n\
         If you have already paid, open the application in the app and tap \"I have made the transfer\".",
        "お振込期限が近づいていますが、まだご入金を確認できていません。\n\
         お振込済みの場合は、アプリの申込画面から振込の連絡をお願いします。",
    );
    build_mail(
        application,
        event,
        LocalizedText::new("Your payment is due soon", "お振込期限が近づいています"),
        body,
    )
}

pub fn compose_transfer_not_received(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let body = LocalizedText::new(
        "The organizer couldn't find the transfer that you reported.\n\
         Please compare your bank's record with the details below before you pay again.",
        "ご連絡いただいたお振込を、主催者が確認できませんでした。\n\
         再度お振込になる前に、振込の控えと下記の内容をお確かめください。",
    );
    build_mail(
        application,
        event,
        LocalizedText::new("Transfer not received", "ご入金を確認できませんでした"),
        body,
    )
}

pub fn compose_payment_recorded(application: &ApplicationRow, event: &EventRow) -> MailContent {
    match application.status {
        ApplicationStatus::Cancelled => compose_payment_after_cancellation(application, event),
        _ => compose_payment_received(application, event),
    }
}

fn compose_payment_received(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let fee = format_yen(application.fee_yen);
    let body = LocalizedText::new(
        format!(
            "Your payment of {fee} has arrived. The receipt is in the app.\nYou will get the result by email."
        ),
        format!(
            "参加費{fee}のご入金を確認しました。控えはアプリでご覧いただけます。\n当落はメールでお知らせします。"
        ),
    );
    build_mail(application, event, LocalizedText::new("Payment received", "ご入金を確認しました"), body)
}

fn compose_payment_after_cancellation(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let body = LocalizedText::new(
        "A payment has arrived for an application that you cancelled.",
        "キャンセル済みのお申し込みについて、ご入金を確認しました。",
    );
    build_mail(
        application,
        event,
        LocalizedText::new("Your payment will be refunded", "ご入金を返金します"),
        body,
    )
}

pub fn compose_accepted(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let body = LocalizedText::new(
        "Your application has been accepted. You can now add your product list in the app.\n\
         You will get another email when your space is announced.",
        "当選おめでとうございます。アプリからお品書きを登録できます。\n\
         スペースは、配置の発表時にあらためてお知らせします。",
    );
    build_mail(application, event, LocalizedText::new("Application accepted", "当選のお知らせ"), body)
}

pub fn compose_rejected(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let body = LocalizedText::new(
        "We're sorry: the organizer couldn't offer you a space this time.",
        "誠に残念ながら、今回はスペースをご用意できませんでした。",
    );
    build_mail(application, event, LocalizedText::new("Application not accepted", "落選のお知らせ"), body)
}

pub fn compose_refunded(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let refund = format_yen(application.refund_yen);
    let body = LocalizedText::new(
        format!(
            "The organizer has refunded {refund}.\n\
             If it hasn't reached your account within a few business days, write to the contact address below."
        ),
        format!(
            "主催者が{refund}を返金しました。\n\
             数営業日たっても入金がない場合は、末尾のお問い合わせ先までご連絡ください。"
        ),
    );
    build_mail(application, event, LocalizedText::new("Refund sent", "返金のお知らせ"), body)
}

/// Adds the event and circle to `subject` and `body`, and the transfer details or refund while one is due.
fn build_mail(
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
    let reference = application.payment_ref.as_deref().unwrap_or_default();
    let refund = format_yen(application.refund_yen);
    (application.get_refund_status() == Some(RefundStatus::Due)).then(|| {
        LocalizedText::new(
            format!(
                "The organizer will refund {refund}.\n\
                 To receive it, reply to this email or write to the contact address below. Give the reference \
                 {reference} and your bank, branch, account type, account number and account holder."
            ),
            format!(
                "参加費{refund}は主催者から返金されます。\n\
                 このメールへの返信、または末尾のお問い合わせ先へのメールで、振込番号（{reference}）と\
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
