use serde_json::{Value, json};

use super::{ChecksFixture, build_edit};
use crate::support::collect_field;

const ITEM_ID: &str = "0b9f6c1e-5d0a-4c55-9a53-1f2e3d4c5b6a";

async fn add_item(fixture: &ChecksFixture) -> Value {
    let fields = json!({ "itemId": ITEM_ID, "productId": 7, "title": "New book", "priceYen": 500, "quantity": 2, "deleted": false });
    fixture.send_edit(1, fields).await
}

#[actix_web::test]
async fn added_item_is_listed_as_planned() {
    let fixture = ChecksFixture::new().await;

    add_item(&fixture).await;

    let expected_item = json!({
        "id": ITEM_ID,
        "participationId": fixture.participation_id,
        "updatedAt": "2026-04-10T01:00:01Z",
        "productId": 7,
        "title": "New book",
        "priceYen": 500,
        "quantity": 2,
        "status": "planned",
        "deleted": false,
    });
    assert_eq!(fixture.get_check_list().await["items"], json!([expected_item]));
}

#[actix_web::test]
async fn edits_of_different_fields_both_survive() {
    let fixture = ChecksFixture::new().await;
    add_item(&fixture).await;

    fixture.send_edit(3, json!({ "itemId": ITEM_ID, "status": "bought" })).await;
    fixture.send_edit(2, json!({ "itemId": ITEM_ID, "quantity": 3 })).await;

    let item = &fixture.get_check_list().await["items"][0];
    assert_eq!(item["status"], "bought");
    assert_eq!(item["quantity"], 3);
}

#[actix_web::test]
async fn renamed_item_keeps_its_index() {
    let fixture = ChecksFixture::new().await;
    add_item(&fixture).await;
    fixture.send_edit(2, json!({ "itemId": uuid::Uuid::nil(), "title": "Badge" })).await;

    fixture.send_edit(3, json!({ "itemId": ITEM_ID, "title": "Art book" })).await;

    assert_eq!(
        collect_field(&fixture.get_check_list().await["items"], "title"),
        json!(["Art book", "Badge"])
    );
}

#[actix_web::test]
async fn delayed_duplicate_does_not_restore_a_deleted_item() {
    let fixture = ChecksFixture::new().await;
    add_item(&fixture).await;
    fixture.send_edit(2, json!({ "itemId": ITEM_ID, "deleted": true })).await;

    add_item(&fixture).await;

    assert_eq!(fixture.get_check_list().await["items"][0]["deleted"], true);
}

#[actix_web::test]
async fn edit_that_arrives_before_its_item_appears_with_the_item() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(2, json!({ "itemId": ITEM_ID, "status": "missed" })).await;
    assert_eq!(fixture.get_check_list().await["items"], json!([]));

    add_item(&fixture).await;

    assert_eq!(fixture.get_check_list().await["items"][0]["status"], "missed");
}

#[actix_web::test]
async fn invalid_item_edits_are_rejected() {
    let fixture = ChecksFixture::new().await;
    add_item(&fixture).await;
    let other_participation_id = fixture.app.insert_listed_circle(fixture.event_id, "Star Works").await;
    let cases = [
        json!({ "itemId": ITEM_ID, "title": "" }),
        json!({ "itemId": ITEM_ID, "priceYen": 100_001 }),
        json!({ "itemId": ITEM_ID, "quantity": 0 }),
        json!({ "itemId": ITEM_ID, "quantity": 1, "participationId": other_participation_id }),
        json!({ "itemId": ITEM_ID, "memo": "A field of checks" }),
        json!({ "itemId": "1", "title": "Malformed ID" }),
        json!({ "title": "No ID" }),
    ];

    for fields in cases {
        assert_eq!(fixture.send_edit(2, fields.clone()).await[0]["code"], "invalid_edit", "{fields}");
    }
}

#[actix_web::test]
async fn same_item_id_from_another_user_is_a_different_item() {
    let fixture = ChecksFixture::new().await;
    add_item(&fixture).await;
    let other_edit =
        build_edit(fixture.participation_id, 2, json!({ "itemId": ITEM_ID, "title": "Other book" }));

    fixture.app.create_user().await.put("/checks", json!({ "edits": [other_edit] })).await.expect_success();

    assert_eq!(collect_field(&fixture.get_check_list().await["items"], "title"), json!(["New book"]));
}

#[actix_web::test]
async fn item_beyond_5000_is_rejected() {
    let fixture = ChecksFixture::new().await;
    let statement = "
        INSERT INTO shopping_items (user_id, id, participation_id, event_id)
        SELECT users.id, gen_random_uuid(), participations.id, event_id
        FROM users, participations, generate_series(1, 4999)";
    fixture.app.execute_sql(statement).await;
    assert_eq!(add_item(&fixture).await, json!([]));

    let rejections = fixture.send_edit(2, json!({ "itemId": uuid::Uuid::nil(), "title": "Badge" })).await;

    assert_eq!(rejections[0]["code"], "item_limit_reached");
}
