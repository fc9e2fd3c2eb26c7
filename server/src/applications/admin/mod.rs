//! The organizers' view of applications. A draft is private to its applicant and never appears here.

mod decisions;
mod export;
mod handlers;
mod model;
mod payment_handlers;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::queries::find_submitted_application;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_event_applications)
        .service(handlers::export_event_applications)
        .service(handlers::decide_applications)
        .service(handlers::get_application_detail)
        .service(payment_handlers::confirm_application_payment)
        .service(payment_handlers::mark_transfer_not_received)
        .service(payment_handlers::mark_application_refunded);
}
