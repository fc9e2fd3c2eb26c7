mod amounts;
mod confirmation;
mod dry_runs;
mod duplicates;
mod formats;
mod payer_names;
mod refunds;
mod review;
mod totals;

use encoding_rs::SHIFT_JIS;
use serde_json::{Value, json};

use crate::support::applications::TestApplication;
use crate::support::{TestApp, TestClient, TestResponse};

const MUFG_HEADER: &str = "日付,摘要,摘要内容,支払い金額,預かり金額,差引残高,メモ,未資金化区分,入払区分";
/// Pays the application of `create_payable_application`.
const MATCHING_ROW: &str = r#"2099/6/22,振込,１２３４５６７４ ﾔﾏﾀﾞ,,"14,000","114,000",,,振替入金"#;
const ROW_WITHOUT_REFERENCE: &str = r#"2099/6/22,振込,ﾔﾏﾀﾞ ｱｶﾘ,,"14,000","128,000",,,振替入金"#;

/// Creates an unpaid application with a fee of 14,000 yen and the reference 12345674.
async fn create_payable_application(app: &TestApp) -> TestApplication {
    let application =
        app.create_unpaid_application_with(app.create_event().await, json!({ "days": [1, 2] })).await;
    app.execute_sql("UPDATE applications SET payment_ref = '12345674'").await;
    application
}

/// Posts `lines` as a bank saves them: in Shift_JIS, with CRLF. `operation` is `preview` or `import`.
async fn post_bank_file(client: &TestClient, operation: &str, lines: &[&str]) -> TestResponse {
    let path = format!("/admin/statements/{operation}?encoding=shift_jis");
    client.post_file(&path, SHIFT_JIS.encode(&lines.join("\r\n")).0).await
}

async fn import_mufg_rows(client: &TestClient, rows: &[&str]) -> Value {
    post_bank_file(client, "import", &[&[MUFG_HEADER], rows].concat()).await.expect_success()
}

/// Imports one deposit that quotes the reference 12345674, and returns its row. Equal amounts are duplicates.
async fn import_deposit(application: &TestApplication, amount_yen: i64) -> Value {
    let row = format!("2099/6/22,振込,12345674 ﾔﾏﾀﾞ,,{amount_yen},,,,");
    import_mufg_rows(&application.organizer, &[&row]).await["rows"][0].take()
}

async fn post_match(client: &TestClient, row_id: i64, application: &TestApplication) -> TestResponse {
    client
        .post(&format!("/admin/statement-rows/{row_id}/match"), json!({ "applicationId": application.id }))
        .await
}

/// Imports a deposit that goes to review, and matches it to `application`.
async fn match_deposit(application: &TestApplication, amount_yen: i64) {
    let row_id = import_deposit(application, amount_yen).await["id"].as_i64().unwrap();
    post_match(&application.organizer, row_id, application).await.expect_success();
}

/// Returns the values of `fields` as the applicant sees them.
async fn fetch_fields(application: &TestApplication, fields: &[&str]) -> Value {
    let body = application.fetch_body().await;
    fields.iter().map(|field| body[field].clone()).collect()
}
