//! Which stored circle, and therefore which content, a listed circle keeps.

mod merged_reports;
mod merges;
mod renames;
mod splits;

use serde_json::{Value, json};

use crate::support::imports::OrganizedEvent;

async fn add_profile(event: &OrganizedEvent, circle_id: i32) {
    let path = format!("/admin/circles/{circle_id}/profile");
    event.organizer.put(&path, json!({ "bio": "Skies." })).await.expect_success();
}

/// Returns `[participation ID, circle ID]` for each participation in the catalog.
async fn fetch_participation_and_circle_ids(event: &OrganizedEvent) -> Value {
    let participations = event.fetch_catalog().await["participations"].take();
    participations.as_array().unwrap().iter().map(|row| json!([row["id"], row["circleId"]])).collect()
}
