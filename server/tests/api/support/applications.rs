//! Builders that take an application through its states by the HTTP API.

use meguri_server::ids::{ApplicationId, EventId};
use serde_json::{Value, json};

use super::circles::TestRepresentative;
use super::{TestApp, TestResponse, TestUser};

/// An application with its applicant and an organizer of its event.
pub struct TestApplication {
    pub id: ApplicationId,
    pub event_id: EventId,
    pub applicant: TestRepresentative,
    pub organizer: TestUser,
}

impl TestApplication {
    pub async fn fetch_body(&self) -> Value {
        self.applicant.get(&format!("/applications/{}", self.id)).await.expect_success()
    }

    pub async fn patch_draft(&self, changes: Value) -> TestResponse {
        self.applicant.patch(&format!("/applications/{}", self.id), changes).await
    }

    pub async fn complete_draft(&self) {
        let cut_url = self.applicant.upload_cut(self.event_id).await;
        let changes = json!({ "days": [1], "cutUrl": cut_url, "genre": "Manga", "termsAccepted": true });
        self.patch_draft(changes).await.expect_success();
    }

    /// Posts to `/applications/{id}/{action}` as the applicant.
    pub async fn post_action(&self, action: &str, body: Value) -> TestResponse {
        self.applicant.post(&format!("/applications/{}/{action}", self.id), body).await
    }

    /// Posts to `/admin/applications/{id}/{action}` as the organizer.
    pub async fn post_admin_action(&self, action: &str) -> TestResponse {
        self.organizer.post(&format!("/admin/applications/{}/{action}", self.id), json!({})).await
    }

    /// Submits with the fee that the draft currently shows.
    pub async fn submit_draft(&self) -> TestResponse {
        self.post_action("submit", json!({ "expectedFeeYen": self.fetch_body().await["feeYen"] })).await
    }

    /// `decision` is `accept` or `reject`.
    pub async fn post_decision(&self, decision: &str) -> TestResponse {
        self.post_bulk_decision(decision, &[self.id]).await
    }

    pub async fn post_bulk_decision(
        &self,
        decision: &str,
        application_ids: &[ApplicationId],
    ) -> TestResponse {
        let path = format!("/admin/events/{}/applications/decisions", self.event_id);
        self.organizer.post(&path, json!({ "applicationIds": application_ids, "decision": decision })).await
    }
}

impl TestApp {
    pub async fn create_empty_draft(
        &self,
        event_id: EventId,
        applicant: TestRepresentative,
    ) -> TestApplication {
        let mut draft =
            applicant.post("/applications", json!({ "eventId": event_id })).await.expect_success();
        let id = serde_json::from_value(draft["id"].take()).unwrap();
        TestApplication { id, event_id, applicant, organizer: self.create_organizer(event_id).await }
    }

    /// Creates a new representative's draft for a single space on day 1, ready to submit.
    pub async fn create_complete_draft(&self, event_id: EventId) -> TestApplication {
        let draft = self.create_empty_draft(event_id, self.create_representative().await).await;
        draft.complete_draft().await;
        draft
    }

    pub async fn create_unpaid_application(&self, event_id: EventId) -> TestApplication {
        self.create_unpaid_application_with(event_id, json!({})).await
    }

    /// Applies `changes` to a complete draft and submits it.
    pub async fn create_unpaid_application_with(&self, event_id: EventId, changes: Value) -> TestApplication {
        let application = self.create_complete_draft(event_id).await;
        application.patch_draft(changes).await.expect_success();
        application.submit_draft().await.expect_success();
        application
    }

    pub async fn create_paid_application(&self, event_id: EventId) -> TestApplication {
        let application = self.create_unpaid_application(event_id).await;
        application.post_admin_action("confirm-payment").await.expect_success();
        application
    }

    pub async fn create_accepted_application_with(
        &self,
        event_id: EventId,
        changes: Value,
    ) -> TestApplication {
        let application = self.create_unpaid_application_with(event_id, changes).await;
        application.post_admin_action("confirm-payment").await.expect_success();
        application.post_decision("accept").await.expect_success();
        application
    }

    /// Creates an accepted application that is in the catalog of a new event, without a space.
    pub async fn create_published_application_with(&self, changes: Value) -> TestApplication {
        let event_id = self.create_event().await;
        let application = self.create_accepted_application_with(event_id, changes).await;
        self.execute_sql(&format!("UPDATE participations SET published = true WHERE event_id = {event_id}"))
            .await;
        application
    }

    pub async fn close_applications(&self, event_id: EventId) {
        self.execute_sql(&format!("UPDATE events SET apply_closes_at = '2021-01-01' WHERE id = {event_id}"))
            .await;
    }
}
