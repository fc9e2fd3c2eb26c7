//! Public messages on a circle's page, each with at most one reply from the representative.

mod errors;
mod handlers;
mod inbox;
mod model;
pub mod queries;
mod visibility;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::model::MessageId;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_circle_messages)
        .service(handlers::create_message)
        .service(handlers::delete_message)
        .service(inbox::list_inbox_messages)
        .service(inbox::mark_messages_read)
        .service(inbox::create_reply)
        .service(inbox::delete_reply);
}
