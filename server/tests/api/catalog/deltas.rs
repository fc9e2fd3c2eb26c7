use diesel::connection::SimpleConnection;
use futures_util::future::join;
use meguri_server::catalog::versions::{record_circle_change, record_participation_changes};
use serde_json::{Value, json};

use super::CatalogFixture;
use crate::support::{build_event_input, collect_field};

#[actix_web::test]
async fn current_version_returns_304() {
    let fixture = CatalogFixture::new().await;
    let catalog = fixture.get_catalog().await;

    assert_eq!(fixture.get_changes_since(&catalog).await.status, 304);
}

#[actix_web::test]
async fn price_change_returns_only_that_participation_with_its_circle_and_products() {
    let fixture = CatalogFixture::new().await;
    fixture.app.insert_listed_circles(fixture.event_id, 5).await;
    fixture.app.insert_space(fixture.event_id, 1, "a").await;
    fixture.insert_product("Book", 10).await;
    fixture.insert_product("Badge", 20).await;
    let catalog = fixture.get_catalog().await;

    fixture.change_listing("UPDATE products SET price_yen = 800 WHERE title = 'Book'").await;

    let delta = fixture.get_changes_since(&catalog).await.body;
    assert_eq!(delta["full"], false);
    assert_eq!(collect_field(&delta["participations"], "id"), json!([fixture.participation_id]));
    assert_eq!(collect_field(&delta["circles"], "name"), json!(["Moon Press"]));
    assert_eq!(collect_field(&delta["products"], "priceYen"), json!([800, 500]));
    assert_eq!(delta["spaces"], Value::Null);
}

#[actix_web::test]
async fn withdrawal_returns_only_the_id() {
    let fixture = CatalogFixture::new().await;
    let catalog = fixture.get_catalog().await;

    fixture.app.withdraw_listing(fixture.event_id, fixture.participation_id).await;

    let delta = fixture.get_changes_since(&catalog).await.body;
    assert_eq!(delta["removedParticipationIds"], json!([fixture.participation_id]));
    assert_eq!(delta["circles"], json!([]));
}

#[actix_web::test]
async fn change_of_an_unpublished_participation_is_absent() {
    let fixture = CatalogFixture::new().await;
    fixture.change_listing("UPDATE participations SET published = false").await;
    let catalog = fixture.get_catalog().await;

    fixture.app.withdraw_listing(fixture.event_id, fixture.participation_id).await;

    let delta = fixture.get_changes_since(&catalog).await.body;
    assert_eq!(delta["participations"], json!([]));
    assert_eq!(delta["removedParticipationIds"], json!([]));
}

#[actix_web::test]
async fn circle_change_returns_each_of_its_days() {
    let fixture = CatalogFixture::new().await;
    let circle_id = fixture.app.insert_circle("Star Works", None).await;
    fixture.app.insert_participation(fixture.event_id, circle_id, 1).await;
    fixture.app.insert_participation(fixture.event_id, circle_id, 2).await;
    let catalog = fixture.get_catalog().await;

    fixture.app.run_query(move |connection| record_circle_change(connection, circle_id)).await;

    let delta = fixture.get_changes_since(&catalog).await.body;
    assert_eq!(collect_field(&delta["participations"], "day"), json!([1, 2]));
}

#[actix_web::test]
async fn layout_change_returns_the_whole_layout() {
    let fixture = CatalogFixture::new().await;
    fixture.app.insert_space(fixture.event_id, 1, "a").await;
    let catalog = fixture.get_catalog().await;

    fixture.app.insert_space(fixture.event_id, 1, "b").await;

    let delta = fixture.get_changes_since(&catalog).await.body;
    assert_eq!(delta["full"], false);
    assert_eq!(collect_field(&delta["spaces"], "code"), json!(["East A-01a", "East A-01b"]));
    assert_eq!(delta["landmarks"], json!([]));
}

#[actix_web::test]
async fn event_change_returns_the_event_without_participations() {
    let fixture = CatalogFixture::new().await;
    let organizer = fixture.app.create_organizer(fixture.event_id).await;
    let catalog = fixture.get_catalog().await;

    let input = build_event_input(json!({ "venueName": "North Hall" }));
    organizer.put(&format!("/admin/events/{}", fixture.event_id), input).await.expect_success();

    let delta = fixture.get_changes_since(&catalog).await.body;
    assert_eq!(delta["event"]["venueName"], "North Hall");
    assert_eq!(delta["participations"], json!([]));
}

#[actix_web::test]
async fn more_than_1000_changes_return_the_full_catalog() {
    let fixture = CatalogFixture::new().await;
    let catalog = fixture.get_catalog().await;
    fixture.app.insert_listed_circles(fixture.event_id, 1000).await;
    assert_eq!(fixture.get_changes_since(&catalog).await.body["full"], false);

    fixture.app.insert_listed_circles(fixture.event_id, 1).await;

    let response = fixture.get_changes_since(&catalog).await;
    assert_eq!(response.body["full"], true);
    assert_eq!(response.body["participations"].as_array().unwrap().len(), 1002);
}

#[actix_web::test]
async fn version_that_the_server_never_issued_returns_the_full_catalog() {
    let fixture = CatalogFixture::new().await;

    assert_eq!(fixture.get_changes_since(&json!({ "catalogVersion": 999 })).await.body["full"], true);
}

#[actix_web::test]
async fn rows_match_the_version_while_a_writer_commits() {
    const SET_PRICE_TO_VERSION: &str = "UPDATE products SET price_yen = (SELECT catalog_version FROM events)";
    let fixture = CatalogFixture::new().await;
    let catalog = fixture.get_catalog().await;
    fixture.insert_product("Book", 10).await;
    fixture.app.execute_sql(SET_PRICE_TO_VERSION).await;
    let (event_id, participation_id) = (fixture.event_id, fixture.participation_id);
    let change_price = move |connection: &mut diesel::PgConnection| {
        record_participation_changes(connection, event_id, &[participation_id])?;
        Ok(connection.batch_execute(SET_PRICE_TO_VERSION)?)
    };

    for _ in 0..30 {
        let (delta, ()) =
            join(fixture.get_changes_since(&catalog), fixture.app.run_query(change_price)).await;

        let delta = delta.expect_success();
        assert_eq!(delta["products"][0]["priceYen"], delta["catalogVersion"]);
    }
}

#[actix_web::test]
async fn gap_of_1000_versions_returns_a_delta() {
    let fixture = CatalogFixture::new().await;
    let catalog = fixture.get_catalog().await;

    fixture.app.execute_sql("UPDATE events SET catalog_version = catalog_version + 1000").await;

    assert_eq!(fixture.get_changes_since(&catalog).await.body["full"], false);
}

#[actix_web::test]
async fn gap_of_1001_versions_returns_the_full_catalog() {
    let fixture = CatalogFixture::new().await;
    let catalog = fixture.get_catalog().await;

    fixture.app.execute_sql("UPDATE events SET catalog_version = catalog_version + 1001").await;

    assert_eq!(fixture.get_changes_since(&catalog).await.body["full"], true);
}
