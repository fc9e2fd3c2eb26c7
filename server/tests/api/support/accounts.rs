//! Requests about an account and its private records: checks, blocks and reports.

use meguri_server::ids::UserId;
use serde::Serialize;
use serde_json::{Value, json};

use super::{TestApp, TestClient, TestResponse, TestUser};

impl TestClient {
    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.post("/auth/login", json!({ "email": email, "password": password })).await
    }

    pub async fn check_circle(&self, participation_id: impl Serialize, memo: &str) {
        let edit = json!({
            "participationId": participation_id, "updatedAt": "2026-01-01T00:00:00Z", "checked": true, "memo": memo,
        });
        let result = self.put("/checks", json!({ "edits": [edit] })).await.expect_success();
        assert_eq!(result["rejections"], json!([]));
    }

    pub async fn block_user(&self, user_id: UserId) -> TestResponse {
        self.post("/blocks", json!({ "blockedUserId": user_id })).await
    }

    pub async fn post_report(&self, target_type: &str, target_id: &Value, details: &str) -> TestResponse {
        let body =
            json!({ "targetType": target_type, "targetId": target_id, "reason": "spam", "details": details });
        self.post("/reports", body).await
    }

    /// Returns the user.
    pub async fn request_deletion(&self) -> Value {
        self.post("/deletion-requests", json!({})).await.expect_success()
    }

    /// Completes the oldest pending request, as an administrator.
    pub async fn complete_deletion(&self) -> TestResponse {
        let page = self.get("/admin/deletion-requests?status=pending").await.expect_success();
        self.post(
            &format!("/admin/deletion-requests/{}/complete", page["deletionRequests"][0]["id"]),
            json!({}),
        )
        .await
    }
}

impl TestApp {
    /// Requests a password reset and returns the code from the mail.
    pub async fn request_reset_code(&self, user: &TestUser) -> String {
        self.anonymous.post("/auth/password-reset", json!({ "email": user.email })).await.expect_success();
        let mail = self.list_mails(user.id).await.pop().unwrap();
        mail.body.lines().find(|line| line.parse::<u32>().is_ok()).unwrap().to_owned()
    }

    /// Takes down the target of the report with ID 1, as a new administrator.
    pub async fn take_down_first_report(&self) {
        self.create_administrator()
            .await
            .post("/admin/reports/1/take-down", json!({}))
            .await
            .expect_success();
    }

    /// Requests the deletion, completes it and runs the job.
    pub async fn erase_user(&self, user: &TestUser) {
        user.request_deletion().await;
        self.create_administrator().await.complete_deletion().await.expect_success();
        self.run_jobs().await;
    }
}
