//! Requests about the messages on a circle's page.

use meguri_server::ids::CircleId;
use serde_json::{Value, json};

use super::{TestClient, TestResponse, collect_field};

impl TestClient {
    pub async fn post_message(&self, circle_id: CircleId, body: &str) -> TestResponse {
        self.post(&format!("/circles/{circle_id}/messages"), json!({ "body": body })).await
    }

    /// Returns the ID of the new message.
    pub async fn create_message(&self, circle_id: CircleId, body: &str) -> Value {
        self.post_message(circle_id, body).await.expect_success()["id"].take()
    }

    pub async fn post_reply(&self, message_id: &Value, body: &str) -> TestResponse {
        self.post(&format!("/messages/{message_id}/reply"), json!({ "body": body })).await
    }

    pub async fn list_messages(&self, circle_id: CircleId) -> Value {
        self.get(&format!("/circles/{circle_id}/messages")).await.expect_success()["messages"].take()
    }

    pub async fn list_message_bodies(&self, circle_id: CircleId) -> Value {
        collect_field(&self.list_messages(circle_id).await, "body")
    }
}
