//! The probe for load balancers and for the app's reachability check.

use actix_web::{get, web};
use diesel::r2d2::R2D2Connection;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_health);
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Check that the server can reach its database.
#[utoipa::path(tag = "health", responses((status = OK, body = Health)))]
#[get("/health")]
async fn get_health(state: web::Data<AppState>) -> ApiResult<web::Json<Health>> {
    state.database.read(|connection| Ok(connection.ping()?)).await?;
    Ok(web::Json(Health { status: "ok" }))
}
