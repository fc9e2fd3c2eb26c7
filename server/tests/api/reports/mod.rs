mod reporting;
mod resolution;
mod take_downs;

use meguri_server::ids::CircleId;
use serde_json::{Value, json};

use crate::support::circles::TestRepresentative;
use crate::support::{TestApp, TestResponse, TestUser};

async fn list_reports(app: &TestApp, status: &str) -> Value {
    let administrator = app.create_administrator().await;
    administrator.get(&format!("/admin/reports?status={status}")).await.expect_success()["reports"].take()
}

/// Reports the target as a new user and returns the report's path in the back office.
async fn create_report(app: &TestApp, target_type: &str, target_id: &Value) -> String {
    app.create_user().await.post_report(target_type, target_id, "").await.expect_success();
    format!("/admin/reports/{}", list_reports(app, "open").await.as_array().unwrap().last().unwrap()["id"])
}

/// `action` is `dismiss` or `take-down`.
async fn resolve_report(app: &TestApp, report_path: &str, action: &str) -> TestResponse {
    app.create_administrator().await.post(&format!("{report_path}/{action}"), json!({})).await
}

/// The message "Buy now", with one open report.
struct ReportedMessage {
    id: Value,
    circle_id: CircleId,
    author: TestUser,
    report_path: String,
}

async fn create_reported_message(app: &TestApp) -> ReportedMessage {
    let (circle_id, author) = (app.create_exhibitor().await.owner.circle_id, app.create_user().await);
    let id = author.create_message(circle_id, "Buy now").await;
    ReportedMessage { report_path: create_report(app, "message", &id).await, id, circle_id, author }
}

/// The reply "Go away" has one open report, and the representative has since replaced it with "Sorry".
struct ReplacedReply {
    message_id: Value,
    owner: TestRepresentative,
    reporter: TestUser,
    report_path: String,
}

async fn create_replaced_reply(app: &TestApp) -> ReplacedReply {
    let (owner, reporter) = (app.create_exhibitor().await.owner, app.create_user().await);
    let message_id = reporter.create_message(owner.circle_id, "Hello").await;
    owner.post_reply(&message_id, "Go away").await.expect_success();
    reporter.post_report("reply", &message_id, "").await.expect_success();
    owner.delete(&format!("/messages/{message_id}/reply")).await.expect_success();
    owner.post_reply(&message_id, "Sorry").await.expect_success();
    let report_path = format!("/admin/reports/{}", list_reports(app, "open").await[0]["id"]);
    ReplacedReply { message_id, owner, reporter, report_path }
}
