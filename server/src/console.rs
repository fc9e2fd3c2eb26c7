//! Serves the built back office from `CONSOLE_DIRECTORY` under `/console`.

use std::path::{Path, PathBuf};

use actix_files::{Files, NamedFile};
use actix_web::http::header;
use actix_web::middleware::DefaultHeaders;
use actix_web::{HttpResponse, web};
use anyhow::ensure;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// The back office holds an organizer's token, so it runs only its own scripts and cannot be framed.
const CONTENT_SECURITY_POLICY: &str =
    "script-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'";
/// Vite puts a content hash in the name of every file in `assets/`.
const ASSET_CACHE_CONTROL: &str = "public, max-age=31536000, immutable";

/// Fails if `CONSOLE_DIRECTORY` is set but does not contain a build.
pub fn validate_directory(config: &Config) -> anyhow::Result<()> {
    if let Some(directory) = &config.console_directory {
        ensure!(
            get_index_path(directory).is_file(),
            "CONSOLE_DIRECTORY {} has no index.html",
            directory.display()
        );
    }
    Ok(())
}

pub fn configure_routes(service_config: &mut web::ServiceConfig, config: &Config) {
    let Some(directory) = &config.console_directory else { return };

    let assets = web::scope("/assets")
        .wrap(DefaultHeaders::new().add((header::CACHE_CONTROL, ASSET_CACHE_CONTROL)))
        .service(Files::new("", directory.join("assets")).default_handler(web::to(refuse_missing_asset)));

    // Any other path that names no file is a route of the back office.
    let index_path = get_index_path(directory);
    let pages = Files::new("", directory)
        .index_file("index.html")
        .default_handler(web::to(move || open_file(index_path.clone())));

    let security_headers =
        DefaultHeaders::new().add((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY));
    service_config.service(web::scope("/console").wrap(security_headers).service(assets).service(pages));
}

fn get_index_path(directory: &Path) -> PathBuf {
    directory.join("index.html")
}

async fn open_file(path: PathBuf) -> ApiResult<NamedFile> {
    Ok(NamedFile::open(path)?)
}

async fn refuse_missing_asset() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound)
}
