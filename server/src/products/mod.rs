//! The product list of a participation.

mod admin_handlers;
mod errors;
mod handlers;
mod model;
pub mod queries;
mod replace;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::model::{MAX_PRICE_YEN, MAX_TITLE_LENGTH, Product};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_own_products)
        .service(handlers::replace_own_products)
        .service(handlers::update_sold_out)
        .service(admin_handlers::list_imported_products)
        .service(admin_handlers::replace_imported_products);
}
