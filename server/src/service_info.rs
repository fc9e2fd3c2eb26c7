//! What the app shows about this installation before sign-in.

use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::social::OidcClient;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ServiceInfo {
    /// The operator's address, for the terms and the privacy notice.
    contact_email: String,
    /// Empty if social sign-in is not configured.
    social_providers: Vec<SocialProvider>,
}

#[derive(Serialize, ToSchema)]
struct SocialProvider {
    id: String,
    /// The name on the sign-in button.
    name: String,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_service_info);
}

/// Get the operator's contact address and the social sign-in providers.
#[utoipa::path(tag = "service", responses((status = OK, body = ServiceInfo)))]
#[get("/service-info")]
async fn get_service_info(
    state: web::Data<AppState>,
    oidc_client: web::Data<OidcClient>,
) -> web::Json<ServiceInfo> {
    let social_providers = oidc_client
        .providers
        .iter()
        .map(|provider| SocialProvider { id: provider.id.clone(), name: provider.name.clone() })
        .collect();
    web::Json(ServiceInfo { contact_email: state.config.contact_email.clone(), social_providers })
}
