//! A copy of a user's account and records, without credentials or moderation records such as `taken_down_images`.

mod sections;

use actix_web::http::header::ContentDisposition;
use actix_web::{HttpResponse, get, web};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use self::sections::{Sections, load_sections};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::rate_limits::RateLimit;
use crate::state::AppState;
use crate::users::User;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DataExport {
    exported_at: DateTime<Utc>,
    /// The base of the relative media URLs in `records`.
    server_url: String,
    account: User,
    /// A list of rows under each subject, such as `checks`, `artworks` and `applications`.
    #[schema(value_type = Object)]
    records: Sections,
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(export_user_data);
}

/// Download the user's data as one JSON file. At most 10 requests an hour.
#[utoipa::path(tag = "users", responses((status = OK, body = DataExport)), security(("bearer" = [])))]
#[get("/me/export")]
async fn export_user_data(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    let user_id = user.id;
    state.rate_limiter.check_limit(&RateLimit::Export(user_id)).await?;
    let export = DataExport {
        exported_at: Utc::now(),
        server_url: state.config.public_url.to_string(),
        account: user.row.into(),
        records: state.database.read_snapshot(move |connection| load_sections(connection, user_id)).await?,
    };
    Ok(HttpResponse::Ok().insert_header(ContentDisposition::attachment("meguri-data.json")).json(export))
}
