use chrono::{TimeDelta, Utc};
use itertools::Itertools;
use serde_json::{Value, json};

use super::{ChecksFixture, build_edit};
use crate::support::collect_field;

#[actix_web::test]
async fn new_check_has_defaults_for_unwritten_fields() {
    let fixture = ChecksFixture::new().await;

    fixture.send_edit(1, json!({ "checked": true })).await;

    let expected_check = json!({
        "participationId": fixture.participation_id,
        "updatedAt": "2026-04-10T01:00:01Z",
        "checked": true,
        "colorLabel": "red",
        "memo": "",
        "sortOrder": 0,
        "visited": false,
        "day": 1,
        "circleName": "Moon Press",
        "withdrawnAt": null,
    });
    assert_eq!(fixture.get_first_check().await, expected_check);
}

#[actix_web::test]
async fn delayed_duplicate_does_not_overwrite_a_later_memo() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "memo": "a" })).await;
    fixture.send_edit(2, json!({ "memo": "b" })).await;

    let rejections = fixture.send_edit(1, json!({ "memo": "a" })).await;

    assert_eq!(rejections, json!([]));
    assert_eq!(fixture.get_first_check().await["memo"], "b");
}

#[actix_web::test]
async fn edits_give_the_same_check_in_every_arrival_order() {
    let fixture = ChecksFixture::new().await;
    let edits = [
        (1, json!({ "checked": true, "sortOrder": 10, "memo": "old" })),
        (2, json!({ "memo": "New book" })),
        (3, json!({ "sortOrder": 30 })),
    ];
    let participation_ids = fixture.app.insert_listed_circles(fixture.event_id, 6).await;

    for (participation_id, arrival_order) in
        participation_ids.into_iter().zip_eq(edits.into_iter().permutations(3))
    {
        for (second, fields) in arrival_order {
            fixture.send_batch(vec![build_edit(participation_id, second, fields)]).await;
        }
    }

    let checks = &fixture.get_check_list().await["checks"];
    assert_eq!(collect_field(checks, "memo"), json!(vec!["New book"; 6]));
    assert_eq!(collect_field(checks, "sortOrder"), json!(vec![30; 6]));
    assert_eq!(collect_field(checks, "updatedAt"), json!(vec!["2026-04-10T01:00:03Z"; 6]));
}

#[actix_web::test]
async fn stored_value_wins_within_the_same_millisecond() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "memo": "first" })).await;

    fixture.send_edit(1, json!({ "memo": "second", "updatedAt": "2026-04-10T01:00:01.000900Z" })).await;

    assert_eq!(fixture.get_first_check().await["memo"], "first");
}

#[actix_web::test]
async fn retry_of_an_edit_stamped_ahead_does_not_overwrite_its_successor() {
    let fixture = ChecksFixture::new().await;
    let first_timestamp = Utc::now() + TimeDelta::seconds(2);
    let first_edit = json!({ "memo": "a", "updatedAt": first_timestamp });
    fixture.send_edit(0, first_edit.clone()).await;
    fixture
        .send_edit(0, json!({ "memo": "b", "updatedAt": first_timestamp + TimeDelta::milliseconds(1) }))
        .await;

    fixture.send_edit(0, first_edit).await;

    assert_eq!(fixture.get_first_check().await["memo"], "b");
}

#[actix_web::test]
async fn later_check_from_another_phone_keeps_the_memo() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "checked": true, "memo": "New book" })).await;

    fixture.send_edit(2, json!({ "checked": true, "colorLabel": "red", "sortOrder": 10 })).await;

    assert_eq!(fixture.get_first_check().await["memo"], "New book");
}

#[actix_web::test]
async fn two_checks_of_one_circle_give_one_check_with_the_later_color() {
    let fixture = ChecksFixture::new().await;

    fixture.send_edit(2, json!({ "checked": true, "colorLabel": "blue" })).await;
    fixture.send_edit(1, json!({ "checked": true, "colorLabel": "red" })).await;

    assert_eq!(collect_field(&fixture.get_check_list().await["checks"], "colorLabel"), json!(["blue"]));
}

#[actix_web::test]
async fn memo_after_unchecking_is_stored_without_checking_again() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "checked": true })).await;
    fixture.send_edit(2, json!({ "checked": false })).await;

    fixture.send_edit(3, json!({ "memo": "Offline memo" })).await;

    let check = fixture.get_first_check().await;
    assert_eq!(check["checked"], false);
    assert_eq!(check["memo"], "Offline memo");
}

#[actix_web::test]
async fn edit_of_a_missing_check_creates_it_unchecked() {
    let fixture = ChecksFixture::new().await;

    fixture.send_edit(1, json!({ "visited": true })).await;

    let check = fixture.get_first_check().await;
    assert_eq!(check["checked"], false);
    assert_eq!(check["visited"], true);
}

#[actix_web::test]
async fn check_names_its_withdrawn_circle() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "checked": true })).await;

    fixture.app.withdraw_listing(fixture.event_id, fixture.participation_id).await;

    let check = fixture.get_first_check().await;
    assert_eq!(check["withdrawnAt"], "2026-01-01T00:00:00Z");
    assert_eq!(check["circleName"], "Moon Press");
}

#[actix_web::test]
async fn check_of_a_withdrawn_circle_stays_editable() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "checked": true })).await;
    fixture.app.withdraw_listing(fixture.event_id, fixture.participation_id).await;

    fixture.send_edit(2, json!({ "memo": "Order online" })).await;

    assert_eq!(fixture.get_first_check().await["memo"], "Order online");
}

#[actix_web::test]
async fn check_of_an_erased_circle_has_no_name() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "checked": true })).await;

    fixture.app.execute_sql("UPDATE circles SET name = '', erased_at = now()").await;

    assert_eq!(fixture.get_first_check().await.get("circleName"), Some(&Value::Null));
}

#[actix_web::test]
async fn checks_of_two_users_are_independent() {
    let fixture = ChecksFixture::new().await;
    fixture.send_edit(1, json!({ "memo": "Own memo" })).await;
    let other_edit = build_edit(fixture.participation_id, 2, json!({ "memo": "Other memo" }));

    fixture.app.create_user().await.put("/checks", json!({ "edits": [other_edit] })).await.expect_success();

    assert_eq!(collect_field(&fixture.get_check_list().await["checks"], "memo"), json!(["Own memo"]));
}

#[actix_web::test]
async fn list_omits_checks_of_other_events() {
    let fixture = ChecksFixture::new().await;
    let participation_id =
        fixture.app.insert_listed_circle(fixture.app.create_event().await, "Star Works").await;

    let rejections =
        fixture.send_batch(vec![build_edit(participation_id, 1, json!({ "checked": true }))]).await;

    assert_eq!(rejections, json!([]));
    assert_eq!(fixture.get_check_list().await["checks"], json!([]));
}
