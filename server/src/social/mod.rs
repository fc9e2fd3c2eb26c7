//! Social sign-in with OpenID Connect.
//!
//! 1. The app sends a challenge to `POST /auth/social/start` and opens the returned URL in the system browser.
//! 2. The provider redirects to `GET /auth/social/callback`, which verifies the ID token and redirects to the
//!    app with a single-use code.
//! 3. The app exchanges that code, with the verifier of its challenge, at `POST /auth/social`. Another app
//!    that intercepts the redirect lacks the verifier.

mod accounts;
mod callback;
mod config;
mod errors;
mod handlers;
mod oidc;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::config::{OidcConfig, OidcProvider};
pub use self::oidc::OidcClient;
pub use self::queries::delete_expired_sign_ins;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::start_social_sign_in)
        .service(callback::handle_provider_callback)
        .service(handlers::finish_social_sign_in);
}
