//! Builders for circles, artworks and products.

use std::ops::Deref;

use meguri_server::ids::{CircleId, EventId, ParticipationId};
use serde_json::{Value, json};

use super::{TestApp, TestClient, TestResponse, TestUser, merge_json};

pub fn build_circle_input(overrides: Value) -> Value {
    let defaults = json!({
        "name": "星屑ランプ",
        "nameKana": "ほしくずらんぷ",
        "repName": "山田灯",
        "repNameKana": "やまだあかり",
        "genre": "Illustration",
        "bio": "Night scenes.",
        "links": ["https://example.com/lamp"],
    });
    merge_json(defaults, overrides)
}

/// A user who owns a circle. Dereferences to the user.
#[derive(Clone)]
pub struct TestRepresentative {
    pub user: TestUser,
    pub circle_id: CircleId,
}

impl Deref for TestRepresentative {
    type Target = TestUser;

    fn deref(&self) -> &TestUser {
        &self.user
    }
}

impl TestRepresentative {
    pub async fn create_artwork(&self, overrides: Value) -> Value {
        let defaults = json!({ "title": "Night lights", "imageUrls": [self.upload_image().await] });
        self.post("/me/artworks", merge_json(defaults, overrides)).await.expect_success()
    }
}

/// A representative's circle, published on day 1 of an event.
pub struct TestExhibitor {
    pub owner: TestRepresentative,
    pub event_id: EventId,
    pub participation_id: ParticipationId,
}

impl TestExhibitor {
    pub fn get_products_path(&self) -> String {
        format!("/participations/{}/products", self.participation_id)
    }

    pub async fn put_products(&self, products: Value) -> TestResponse {
        self.owner.put(&self.get_products_path(), json!({ "products": products })).await
    }

    /// Replaces the list with one product and returns that product.
    pub async fn save_product(&self, overrides: Value) -> Value {
        let product = merge_json(json!({ "title": "Art book", "priceYen": 1200 }), overrides);
        self.put_products(json!([product])).await.expect_success()["products"][0].take()
    }

    pub async fn list_products(&self) -> Value {
        self.owner.get(&self.get_products_path()).await.expect_success()["products"].take()
    }

    pub async fn get_detail(&self, viewer: &TestClient) -> TestResponse {
        viewer.get(&format!("/circles/{}?eventId={}", self.owner.circle_id, self.event_id)).await
    }
}

/// A circle without an owner, published on day 1 of an event, with an organizer of that event.
pub struct TestImportedCircle {
    pub event_id: EventId,
    pub circle_id: CircleId,
    pub participation_id: ParticipationId,
    pub organizer: TestUser,
}

impl TestImportedCircle {
    pub async fn create_artwork(&self, overrides: Value) -> Value {
        let defaults = json!({ "title": "Moon", "imageUrls": [self.organizer.upload_image().await] });
        let path = format!("/admin/circles/{}/artworks", self.circle_id);
        self.organizer.post(&path, merge_json(defaults, overrides)).await.expect_success()
    }

    pub async fn get_public_detail(&self, app: &TestApp) -> Value {
        let path = format!("/circles/{}?eventId={}", self.circle_id, self.event_id);
        app.anonymous.get(&path).await.expect_success()
    }
}

impl TestApp {
    pub async fn create_representative(&self) -> TestRepresentative {
        let user = self.create_user().await;
        let mut circle = user.put("/me/circle", build_circle_input(json!({}))).await.expect_success();
        TestRepresentative { user, circle_id: serde_json::from_value(circle["id"].take()).unwrap() }
    }

    pub async fn create_exhibitor(&self) -> TestExhibitor {
        let event_id = self.create_event().await;
        let owner = self.create_representative().await;
        let participation_id = self.insert_participation(event_id, owner.circle_id, 1).await;
        TestExhibitor { owner, event_id, participation_id }
    }

    pub async fn create_imported_circle(&self) -> TestImportedCircle {
        let event_id = self.create_event().await;
        let circle_id = self.insert_circle("夜間飛行社", None).await;
        let participation_id = self.insert_participation(event_id, circle_id, 1).await;
        let organizer = self.create_organizer(event_id).await;
        TestImportedCircle { event_id, circle_id, participation_id, organizer }
    }

    /// Returns the catalog delta that running `change` causes.
    pub async fn capture_catalog_delta(
        &self,
        event_id: EventId,
        change: impl Future<Output = TestResponse>,
    ) -> Value {
        let version = self.anonymous.get(&format!("/events/{event_id}")).await.body["catalogVersion"].take();
        change.await.expect_success();
        self.anonymous
            .get(&format!("/events/{event_id}/catalog?sinceVersion={version}"))
            .await
            .expect_success()
    }
}
