use actix_web::http::header::ContentType;
use actix_web::test::TestRequest;
use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use itertools::Itertools;
use meguri_server::ids::ParticipationId;
use serde_json::{Value, json};

use super::{ChecksFixture, build_edit};
use crate::support::collect_field;

fn build_check(participation_id: ParticipationId) -> Value {
    build_edit(participation_id, 1, json!({ "checked": true }))
}

async fn check_new_circles(fixture: &ChecksFixture, circle_count: usize) -> Vec<ParticipationId> {
    let participation_ids = fixture.app.insert_listed_circles(fixture.event_id, circle_count).await;
    let rejections = fixture.send_batch(participation_ids.iter().copied().map(build_check).collect()).await;
    assert_eq!(rejections, json!([]));
    participation_ids
}

async fn count_checked(fixture: &ChecksFixture) -> usize {
    fixture.get_check_list().await["checks"]
        .as_array()
        .unwrap()
        .iter()
        .filter(|check| check["checked"] == true)
        .count()
}

#[actix_web::test]
async fn invalid_edits_do_not_affect_a_valid_one() {
    let fixture = ChecksFixture::new().await;
    let fields =
        [json!({ "memo": "a\u{0}b" }), json!({ "sortOrder": 2_147_483_648_i64 }), json!({ "checked": true })];

    let rejections =
        fixture.send_batch(fields.map(|fields| build_edit(fixture.participation_id, 1, fields)).into()).await;

    assert_eq!(collect_field(&rejections, "index"), json!([0, 1]));
    assert_eq!(collect_field(&rejections, "code"), json!(["invalid_edit", "invalid_edit"]));
    assert_eq!(fixture.get_first_check().await["checked"], true);
}

#[actix_web::test]
async fn unpaired_surrogate_rejects_only_its_edit() {
    let fixture = ChecksFixture::new().await;
    let edits = [
        build_edit(fixture.participation_id, 1, json!({ "memo": "SURROGATE" })),
        build_check(fixture.participation_id),
    ];
    let payload = json!({ "edits": edits }).to_string().replace("SURROGATE", r"\ud842");

    let response = fixture
        .user
        .send_request(
            TestRequest::put().uri("/checks").insert_header(ContentType::json()).set_payload(payload),
        )
        .await;

    assert_eq!(collect_field(&response.body["rejections"], "index"), json!([0]));
}

#[actix_web::test]
async fn memo_limit_is_200_code_points() {
    let fixture = ChecksFixture::new().await;

    assert_eq!(fixture.send_edit(1, json!({ "memo": "𠮷".repeat(200) })).await, json!([]));
    assert_eq!(
        fixture.send_edit(2, json!({ "memo": "𠮷".repeat(201) })).await,
        json!([{ "index": 0, "code": "invalid_edit", "message": "Use at most 200 characters." }])
    );
}

#[actix_web::test]
async fn timestamp_an_hour_ahead_is_rejected() {
    let fixture = ChecksFixture::new().await;

    let rejections =
        fixture.send_edit(0, json!({ "checked": true, "updatedAt": Utc::now() + TimeDelta::hours(1) })).await;

    assert_eq!(rejections[0]["code"], "timestamp_in_future");
    assert_eq!(fixture.get_check_list().await["checks"], json!([]));
}

#[actix_web::test]
async fn timestamp_before_1970_is_rejected() {
    let fixture = ChecksFixture::new().await;

    let rejections =
        fixture.send_edit(0, json!({ "checked": true, "updatedAt": "1969-12-31T23:59:59Z" })).await;

    assert_eq!(rejections[0]["code"], "invalid_edit");
}

#[actix_web::test]
async fn timestamp_in_a_leap_second_is_accepted() {
    let fixture = ChecksFixture::new().await;

    let rejections =
        fixture.send_edit(0, json!({ "checked": true, "updatedAt": "2016-12-31T23:59:60.500Z" })).await;

    assert_eq!(rejections, json!([]));
}

#[actix_web::test]
async fn unknown_unpublished_and_draft_participations_are_rejected_alike() {
    let fixture = ChecksFixture::new().await;
    fixture.app.execute_sql("UPDATE participations SET published = false").await;
    let draft_event_id = fixture.app.create_event_with(json!({ "status": "draft" })).await;
    let draft_participation_id = fixture.app.insert_listed_circle(draft_event_id, "Star Works").await;
    let participation_ids = [ParticipationId(999), fixture.participation_id, draft_participation_id];

    let rejections = fixture.send_batch(participation_ids.map(build_check).into()).await;

    assert_eq!(collect_field(&rejections, "code"), json!(vec!["participation_not_found"; 3]));
}

#[actix_web::test]
async fn check_beyond_1000_is_rejected_and_the_other_edits_apply() {
    let fixture = ChecksFixture::new().await;
    let checked_ids = check_new_circles(&fixture, 999).await;
    let new_ids = fixture.app.insert_listed_circles(fixture.event_id, 2).await;
    let memo_edit = build_edit(checked_ids[0], 2, json!({ "memo": "Saved" }));

    let rejections =
        fixture.send_batch(vec![build_check(new_ids[0]), build_check(new_ids[1]), memo_edit]).await;

    assert_eq!(collect_field(&rejections, "index"), json!([1]));
    assert_eq!(rejections[0]["code"], "check_limit_reached");
    assert_eq!(count_checked(&fixture).await, 1000);
    assert_eq!(fixture.get_first_check().await["memo"], "Saved");
}

#[actix_web::test]
async fn concurrent_batches_at_999_checks_add_one() {
    let fixture = ChecksFixture::new().await;
    check_new_circles(&fixture, 999).await;
    let new_ids = fixture.app.insert_listed_circles(fixture.event_id, 2).await;

    let results = join_all(new_ids.into_iter().map(|id| fixture.send_batch(vec![build_check(id)]))).await;

    let rejection_counts = results.iter().map(|rejections| rejections.as_array().unwrap().len());
    assert_eq!(rejection_counts.sorted().collect_vec(), [0, 1]);
    assert_eq!(count_checked(&fixture).await, 1000);
}

#[actix_web::test]
async fn unchecking_at_the_limit_allows_a_check_in_the_same_batch() {
    let fixture = ChecksFixture::new().await;
    let checked_ids = check_new_circles(&fixture, 1000).await;
    let uncheck_edit = build_edit(checked_ids[0], 2, json!({ "checked": false }));

    let rejections = fixture.send_batch(vec![uncheck_edit, build_check(fixture.participation_id)]).await;

    assert_eq!(rejections, json!([]));
}

#[actix_web::test]
async fn memo_of_an_unchecked_circle_is_listed_beside_1000_checks() {
    let fixture = ChecksFixture::new().await;
    check_new_circles(&fixture, 1000).await;

    fixture.send_edit(2, json!({ "checked": false, "memo": "Next time", "sortOrder": 10 })).await;

    assert_eq!(fixture.get_check_list().await["checks"][1000]["memo"], "Next time");
}

#[actix_web::test]
async fn batch_of_1001_edits_returns_422() {
    let fixture = ChecksFixture::new().await;

    let response = fixture
        .user
        .put("/checks", json!({ "edits": vec![build_check(fixture.participation_id); 1001] }))
        .await;

    assert_eq!(response.get_refusal(), (422, "too_many_edits"));
}

#[actix_web::test]
async fn rejection_message_follows_accept_language() {
    let fixture = ChecksFixture::new().await;
    let client = fixture.user.with_header("Accept-Language", "ja");

    let response = client.put("/checks", json!({ "edits": [build_check(ParticipationId(999))] })).await;

    assert_eq!(response.body["rejections"][0]["message"], "このサークルはカタログに掲載されていません。");
}
