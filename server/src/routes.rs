//! Assembles the routes and middleware into the application.

use actix_cors::Cors;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::error::ErrorMethodNotAllowed;
use actix_web::http::header;
use actix_web::middleware::{Compress, DefaultHeaders, Logger, from_fn};
use actix_web::{App, HttpRequest, HttpResponse, web};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiError;
use crate::middleware::{reject_nul_in_url, render_errors};
use crate::state::AppData;

/// Fits 1,000 check edits with a memo of 200 four-byte characters each.
const MAX_JSON_BODY_BYTES: usize = 2 * 1024 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS: usize = 2 * 60 * 60;

/// Registers the operations of the API. The OpenAPI document is collected from the same list.
pub fn configure_api(config: &mut ServiceConfig) {
    config.configure(crate::applications::configure_routes);
    config.configure(crate::artworks::configure_routes);
    config.configure(crate::auth::configure_routes);
    config.configure(crate::blocks::configure_routes);
    config.configure(crate::catalog::configure_routes);
    config.configure(crate::checks::configure_routes);
    config.configure(crate::circle_lists::configure_routes);
    config.configure(crate::circles::configure_routes);
    config.configure(crate::data_export::configure_routes);
    config.configure(crate::deletion::configure_routes);
    config.configure(crate::events::configure_routes);
    config.configure(crate::health::configure_routes);
    config.configure(crate::layouts::configure_routes);
    config.configure(crate::live::configure_routes);
    config.configure(crate::media::configure_routes);
    config.configure(crate::messages::configure_routes);
    config.configure(crate::offline_size::configure_routes);
    config.configure(crate::organizers::configure_routes);
    config.configure(crate::overview::configure_routes);
    config.configure(crate::participations::configure_routes);
    config.configure(crate::passwords::configure_routes);
    config.configure(crate::placements::configure_routes);
    config.configure(crate::products::configure_routes);
    config.configure(crate::reports::configure_routes);
    config.configure(crate::service_info::configure_routes);
    config.configure(crate::social::configure_routes);
    config.configure(crate::statements::configure_routes);
    config.configure(crate::users::configure_routes);
}

pub fn build_app(
    app_data: &AppData,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody + use<>>,
        Error = actix_web::Error,
        InitError = (),
    > + use<>,
> {
    App::new()
        .app_data(web::JsonConfig::default().limit(MAX_JSON_BODY_BYTES))
        .configure(|config| app_data.register_data(config))
        .configure(|config| configure_api(&mut ServiceConfig::new(config)))
        .configure(|config| crate::console::configure_routes(config, &app_data.state.config))
        .default_service(web::to(refuse_unmatched_request))
        .wrap(from_fn(reject_nul_in_url))
        .wrap(from_fn(render_errors))
        .wrap(build_default_headers())
        .wrap(Compress::default())
        .wrap(build_cors())
        .wrap(build_request_logger())
}

async fn refuse_unmatched_request(request: HttpRequest) -> actix_web::Result<HttpResponse> {
    if request.resource_map().has_resource(request.path()) {
        return Err(ErrorMethodNotAllowed(request.method().clone()));
    }
    Err(ApiError::NotFound.into())
}

/// A handler whose response may be cached sets its own `Cache-Control`.
fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

/// Any origin is safe, because authentication uses bearer tokens and no cookies.
fn build_cors() -> Cors {
    Cors::default()
        .allow_any_origin()
        .send_wildcard()
        .allow_any_method()
        .allow_any_header()
        .expose_headers([
            "ETag",
            "Retry-After",
            "Content-Disposition",
            "X-Current-Version",
            "X-Uncompressed-Length",
        ])
        .max_age(PREFLIGHT_MAX_AGE_SECONDS)
}

/// Logs the path (`%U`) without the query string, which can hold sign-in codes and search terms.
fn build_request_logger() -> Logger {
    Logger::new("%{method}xi %U %s %Dms")
        .custom_request_replace("method", |request| request.method().to_string())
        .exclude("/health")
}
