//! Accounts.

mod errors;
mod handlers;
mod model;
pub mod queries;
pub mod rules;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::model::{NewUser, User, UserRow};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_current_user).service(handlers::update_current_user);
}
