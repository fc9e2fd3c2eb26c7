use super::model::ReportTargetType;
use crate::language::LocalizedText;
use crate::mail::MailContent;

pub fn compose_content_removed(target_type: ReportTargetType) -> MailContent {
    let (english_target, japanese_target) = match target_type {
        ReportTargetType::Message => ("one of your messages", "メッセージ"),
        ReportTargetType::Reply => ("one of your replies", "返信"),
        ReportTargetType::Artwork => ("one of your artworks", "作品"),
        ReportTargetType::Circle => (
            "your circle's profile text, links, icon, cuts and product lists",
            "サークルの紹介文・リンク・アイコン・サークルカット・お品書き",
        ),
    };
    let (english_advice, japanese_advice) = match target_type {
        ReportTargetType::Circle => (
            " You can add a different cut from each of your applications in the app.",
            "アプリの申込内容から、別のサークルカットを登録できます。",
        ),
        ReportTargetType::Artwork => (
            " Its images were also removed from your icon, cuts and products, if they appeared there. \
             You can add different ones in the app.",
            "同じ画像をアイコン・サークルカット・お品書きに使っていた場合は、それらの画像も削除されています。\
             アプリから別の画像を登録できます。",
        ),
        ReportTargetType::Message | ReportTargetType::Reply => ("", ""),
    };
    MailContent {
        subject: LocalizedText::new(
            "Some of your content was removed from Meguri",
            "【Meguri】投稿削除のお知らせ",
        ),
        body: LocalizedText::new(
            format!(
                "After reviewing a report, we removed {english_target}.{english_advice}\n\n\
                 If you think this was a mistake, please contact us."
            ),
            format!(
                "通報の内容を確認した結果、投稿された{japanese_target}を削除しました。{japanese_advice}\n\n\
                 ご不明な点がございましたら、お問い合わせください。"
            ),
        ),
    }
}
