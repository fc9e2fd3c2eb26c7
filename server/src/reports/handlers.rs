use actix_web::{HttpResponse, post, web};

use super::model::ReportInput;
use super::targets::capture_target;
use super::{errors, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::rate_limits::RateLimit;
use crate::state::AppState;
use crate::validation::ValidJson;

/// Report a message, reply, artwork or circle to the administrators.
///
/// The author never learns who reported it. Repeating a report that is still open changes nothing.
///
/// Refusals: 422 `cannot_report_own_content`; 429 beyond 30 reports an hour.
#[utoipa::path(
    tag = "reports",
    request_body = ReportInput,
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[post("/reports")]
pub async fn create_report(
    state: web::Data<AppState>,
    user: CurrentUser,
    input: ValidJson<ReportInput>,
) -> ApiResult<HttpResponse> {
    state.rate_limiter.check_limit(&RateLimit::Report(user.id)).await?;
    state
        .database
        .write(move |connection| {
            let target = capture_target(connection, user.id, &input)?;
            if target.author_user_id == Some(user.id) {
                return Err(errors::cannot_report_own_content());
            }
            queries::insert_report(connection, user.id, &input, &target)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
