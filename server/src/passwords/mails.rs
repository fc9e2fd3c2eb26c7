use super::queries::CODE_LIFETIME;
use crate::language::LocalizedText;
use crate::mail::MailContent;

pub fn compose_reset_code(code: &str) -> MailContent {
    let minutes = CODE_LIFETIME.num_minutes();
    MailContent {
        subject: LocalizedText::new("Your Meguri password reset code", "【Meguri】パスワード再設定コード"),
        body: LocalizedText::new(
            format!(
                "Enter this code in Meguri to set a new password:\n\n{code}\n\n\
                 It works once and expires in {minutes} minutes. \
                 If you didn't ask for it, ignore this email and your password will stay the same."
            ),
            format!(
                "新しいパスワードを設定するには、Meguriで次のコードを入力してください。\n\n{code}\n\n\
                 コードの有効期限は{minutes}分で、1回のみ使えます。\
                 お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。"
            ),
        ),
    }
}

pub fn compose_password_changed() -> MailContent {
    MailContent {
        subject: LocalizedText::new("Your Meguri password was changed", "【Meguri】パスワード変更のお知らせ"),
        body: LocalizedText::new(
            "Your password was changed, and your other devices were signed out.\n\n\
             If this wasn't you, reset your password from the sign-in screen and contact us.",
            "パスワードが変更され、ほかの端末からログアウトしました。\n\n\
             お心当たりがない場合は、ログイン画面からパスワードを再設定のうえ、お問い合わせください。",
        ),
    }
}
