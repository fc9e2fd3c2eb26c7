//! The mails about the payment and the refunds of an application.

use super::ApplicationRow;
use super::mail_layout::build_mail;
use crate::events::EventRow;
use crate::formatting::format_yen;
use crate::language::LocalizedText;
use crate::mail::MailContent;

pub fn compose_reminder(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let body = LocalizedText::new(
        "The payment deadline is near, and your fee hasn't arrived in full.\n\
         If you have already paid, open the application in the app and tap \"I have made the transfer\".",
        "お振込期限が近づいていますが、下記の金額のご入金をまだ確認できていません。\n\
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

pub fn compose_partial_payment(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let (received, fee) = (format_yen(application.received_yen), format_yen(application.fee_yen));
    let outstanding = format_yen(application.get_outstanding_yen());
    let body = LocalizedText::new(
        format!(
            "{received} of your {fee} fee has arrived.\n\
             Please transfer the remaining {outstanding} to complete your application."
        ),
        format!(
            "参加費{fee}のうち、{received}のご入金を確認しました。\n\
             残りの{outstanding}のお振込をもって申込完了となります。"
        ),
    );
    build_mail(
        application,
        event,
        LocalizedText::new("Part of your fee is still due", "ご入金額が不足しています"),
        body,
    )
}

pub fn compose_payment_received(application: &ApplicationRow, event: &EventRow) -> MailContent {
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

pub fn compose_excess_payment(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let (received, fee) = (format_yen(application.received_yen), format_yen(application.fee_yen));
    let body = LocalizedText::new(
        format!("Another payment has arrived after your {fee} fee was paid. Your payments total {received}."),
        format!("参加費{fee}のお支払い後に、追加のご入金を確認しました。ご入金の合計は{received}です。"),
    );
    build_mail(
        application,
        event,
        LocalizedText::new("Your extra payment will be refunded", "追加のご入金を返金します"),
        body,
    )
}

pub fn compose_cancellation_refund(application: &ApplicationRow, event: &EventRow) -> MailContent {
    let received = format_yen(application.received_yen);
    let body = LocalizedText::new(
        format!("Your application is cancelled, and {received} has arrived for it."),
        format!("キャンセル済みのお申し込みについて、{received}のご入金を確認しています。"),
    );
    build_mail(
        application,
        event,
        LocalizedText::new("Your payment will be refunded", "ご入金を返金します"),
        body,
    )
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
