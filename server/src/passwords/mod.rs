//! Changing a password, and resetting it with a mailed code.

mod errors;
mod handlers;
mod mails;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::queries::delete_expired_resets;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::change_password)
        .service(handlers::request_password_reset)
        .service(handlers::confirm_password_reset);
}
