//! Sign-up, sign-in and revocable sessions.

mod errors;
mod extractors;
mod handlers;
mod password_hasher;
pub mod sessions;
mod tokens;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::extractors::{Administrator, CurrentUser, Viewer, authenticate_token};
pub use self::handlers::SignUpRequest;
pub use self::password_hasher::PasswordHasher;
pub use self::tokens::TokenKeys;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::sign_up).service(handlers::log_in).service(handlers::log_out);
}
