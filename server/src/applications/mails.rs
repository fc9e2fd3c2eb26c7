//! The mails about the submission and the result of an application.

use super::ApplicationRow;
use super::mail_layout::build_mail;
use crate::events::EventRow;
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
