//! Reports of content, which an administrator dismisses or resolves by taking the content down.

mod admin_handlers;
mod errors;
mod handlers;
mod mails;
mod model;
mod queries;
mod take_down;
mod targets;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::queries::erase_report_texts;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::create_report)
        .service(admin_handlers::list_reports)
        .service(admin_handlers::dismiss_report)
        .service(admin_handlers::take_down_reported_content);
}
