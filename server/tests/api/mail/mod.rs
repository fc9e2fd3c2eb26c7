mod content;
mod delivery;

use meguri_server::ids::UserId;
use meguri_server::language::LocalizedText;
use meguri_server::mail::{MailContent, enqueue_mail};

use crate::support::TestApp;

fn build_content() -> MailContent {
    MailContent {
        subject: LocalizedText::new("Your space", "配置のお知らせ"),
        body: LocalizedText::new("Your space is A-12a.", "配置は A-12a です。"),
    }
}

async fn enqueue_test_mail(app: &TestApp, user_id: UserId) {
    app.run_query(move |connection| enqueue_mail(connection, user_id, build_content())).await;
}
