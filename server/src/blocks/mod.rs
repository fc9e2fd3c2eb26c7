//! Blocks between users. `circles` and `messages` apply them to what each user sees.

mod errors;
mod handlers;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_blocks).service(handlers::block_user).service(handlers::unblock_user);
}
