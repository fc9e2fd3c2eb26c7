//! A circle's library of artworks, which products link to as samples.

mod admin_handlers;
mod errors;
mod handlers;
mod model;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::model::Artwork;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_own_artworks)
        .service(handlers::create_artwork)
        .service(handlers::update_artwork)
        .service(handlers::patch_artwork)
        .service(handlers::delete_artwork)
        .service(admin_handlers::list_imported_artworks)
        .service(admin_handlers::create_imported_artwork)
        .service(admin_handlers::delete_imported_artwork);
}
