use crate::language::LocalizedText;
use crate::mail::MailContent;

pub fn compose_request_received() -> MailContent {
    MailContent {
        subject: LocalizedText::new(
            "We received your data deletion request",
            "【Meguri】データ削除の申請を受け付けました",
        ),
        body: LocalizedText::new(
            "We received your request to delete your data. Your profile, artworks, products and messages are \
             now hidden, and your circle, if you have one, has been withdrawn from its events. Any unpaid \
             application has been cancelled.\n\n\
             We will erase your account and its data once any refund owed to you has been paid. Only payment \
             amounts and references are kept.\n\n\
             If you didn't make this request, please contact us right away.",
            "データ削除の申請を受け付けました。プロフィール・作品・お品書き・メッセージは非表示になり、\
             サークルのイベント参加は取り下げられました。未入金の申込はキャンセルされます。\n\n\
             返金がある場合はその完了後に、アカウントとデータを消去します。\
             お支払いの金額と振込番号のみ記録として残ります。\n\n\
             お心当たりがない場合は、至急お問い合わせください。",
        ),
    }
}
