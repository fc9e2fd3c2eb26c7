use std::fs;

use crate::support::TestApp;

const INDEX_HTML: &str = "<!doctype html><title>Meguri</title>";

async fn create_app_with_console() -> TestApp {
    TestApp::with_config(|config| {
        let directory = config.media_directory.with_file_name("console");
        fs::create_dir_all(directory.join("assets")).unwrap();
        fs::write(directory.join("index.html"), INDEX_HTML).unwrap();
        fs::write(directory.join("favicon.svg"), "<svg/>").unwrap();
        fs::write(directory.join("assets/index-1a2b.js"), "export {};").unwrap();
        config.console_directory = Some(directory);
    })
    .await
}

#[actix_web::test]
async fn every_route_returns_the_uncached_index_page() {
    let app = create_app_with_console().await;

    for path in ["/console", "/console/", "/console/events/1/applications"] {
        let response = app.anonymous.get(path).await;

        assert_eq!(response.bytes, INDEX_HTML, "{path}");
        assert_eq!(response.get_header("Cache-Control"), "no-store");
    }
}

#[actix_web::test]
async fn page_runs_only_its_own_scripts() {
    let response = create_app_with_console().await.anonymous.get("/console/events").await;

    assert!(response.get_header("Content-Security-Policy").contains("script-src 'self';"));
}

#[actix_web::test]
async fn file_beside_the_index_page_is_served() {
    assert_eq!(create_app_with_console().await.anonymous.get("/console/favicon.svg").await.bytes, "<svg/>");
}

#[actix_web::test]
async fn asset_is_immutable() {
    let response = create_app_with_console().await.anonymous.get("/console/assets/index-1a2b.js").await;

    assert_eq!(response.bytes, "export {};");
    assert_eq!(response.get_header("Cache-Control"), "public, max-age=31536000, immutable");
}

#[actix_web::test]
async fn missing_asset_returns_an_uncached_404() {
    let response = create_app_with_console().await.anonymous.get("/console/assets/missing.js").await;

    assert_eq!(response.status, 404);
    assert_eq!(response.get_header("Cache-Control"), "no-store");
}

#[actix_web::test]
async fn console_returns_404_without_a_directory() {
    assert_eq!(TestApp::new().await.anonymous.get("/console").await.status, 404);
}
