//! Builders for layouts and organizers' files.

use actix_web::test::TestRequest;
use bytes::Bytes;
use itertools::Itertools;
use meguri_server::ids::{EventId, ParticipationId};
use serde_json::Value;

use super::{TestApp, TestClient, TestResponse, TestUser};

/// Builds a layout file with block A of `hall`: `table_count` tables in a row, each with sides a and b.
pub fn build_layout_csv(hall: &str, table_count: i32) -> String {
    let spaces = (1..=table_count).cartesian_product(["a", "b"]).enumerate();
    let mut rows =
        spaces.map(|(index, (number, side))| format!("{hall},A,{number},{side},{},0,10,10\n", index * 10));
    format!("hall,block,number,side,x,y,w,h\n{}", rows.join(""))
}

impl TestClient {
    pub async fn post_file(&self, path: &str, content: impl AsRef<[u8]>) -> TestResponse {
        self.send_request(TestRequest::post().uri(path).set_payload(Bytes::copy_from_slice(content.as_ref())))
            .await
    }
}

/// A published two-day event and its organizer.
pub struct OrganizedEvent {
    pub id: EventId,
    pub organizer: TestUser,
}

impl OrganizedEvent {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/admin/events/{}/{suffix}", self.id)
    }

    pub async fn post_json(&self, suffix: &str, body: Value) -> TestResponse {
        self.organizer.post(&self.build_path(suffix), body).await
    }

    pub async fn post_file(&self, suffix: &str, content: impl AsRef<[u8]>) -> TestResponse {
        self.organizer.post_file(&self.build_path(suffix), content).await
    }

    /// Imports a circle list that must succeed, and returns the report.
    pub async fn import_circles(&self, csv: &str) -> Value {
        self.post_file("circles/import?allowWithdrawals=true", csv).await.expect_success()
    }

    pub async fn assign_spaces(&self, participation_id: ParticipationId, body: Value) -> TestResponse {
        self.organizer.put(&self.build_path(&format!("placements/{participation_id}")), body).await
    }

    pub async fn fetch_layout(&self) -> Value {
        self.organizer.get(&self.build_path("layout")).await.expect_success()
    }

    pub async fn fetch_catalog(&self) -> Value {
        self.organizer.get(&format!("/events/{}/catalog", self.id)).await.expect_success()
    }

    pub async fn fetch_placements(&self, day: i32) -> Value {
        let response = self.organizer.get(&self.build_path(&format!("placements?day={day}"))).await;
        response.expect_success()["placements"].take()
    }

    /// Returns `name: space code` for each participation of `day`, in ID order.
    pub async fn describe_placements(&self, day: i32) -> Vec<String> {
        let describe_placement = |placement: &Value| {
            let space_code = placement["spaceCode"].as_str().unwrap_or("unplaced");
            format!("{}: {space_code}", placement["circleName"].as_str().unwrap())
        };
        self.fetch_placements(day).await.as_array().unwrap().iter().map(describe_placement).collect()
    }
}

impl TestApp {
    pub async fn create_organized_event(&self) -> OrganizedEvent {
        let id = self.create_event().await;
        OrganizedEvent { id, organizer: self.create_organizer(id).await }
    }

    /// Creates an event with the spaces `East A-01a` to `East A-<table_count>b`.
    pub async fn create_event_with_tables(&self, table_count: i32) -> OrganizedEvent {
        let event = self.create_organized_event().await;
        event.post_file("layout/import", build_layout_csv("East", table_count)).await.expect_success();
        event
    }

    /// Accepts an application of the circle 星屑ランプ, with `changes` to its draft, and returns the applicant.
    pub async fn accept_new_application(&self, event_id: EventId, changes: Value) -> TestUser {
        self.create_accepted_application_with(event_id, changes).await.applicant.user
    }
}
