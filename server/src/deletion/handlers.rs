use actix_web::{HttpResponse, get, post, web};
use serde::Deserialize;
use utoipa::IntoParams;

use super::model::{DeletionRequestId, DeletionRequestPage, DeletionStatus};
use super::{listing, requests};
use crate::auth::{Administrator, CurrentUser};
use crate::error::ApiResult;
use crate::pagination::PageQuery;
use crate::state::AppState;
use crate::users::User;

#[derive(Deserialize, IntoParams)]
pub struct DeletionFilter {
    status: Option<DeletionStatus>,
}

/// Request the deletion of the user's data. Returns the user, with `deletionRequestedAt`.
///
/// The profile, artworks, products and messages are hidden at once, the circle is withdrawn from every event, its
/// unpaid applications are cancelled, and a mail confirms the request, which cannot be undone. The user stays
/// signed in until an administrator completes it. Repeating the request changes nothing.
#[utoipa::path(tag = "deletion", responses((status = OK, body = User)), security(("bearer" = [])))]
#[post("/deletion-requests")]
pub async fn request_deletion(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<web::Json<User>> {
    let row = state.database.write(move |connection| requests::record_request(connection, user.id)).await?;
    Ok(web::Json(row.into()))
}

/// List deletion requests, as an administrator.
///
/// With `status=pending` the oldest is first; otherwise the newest.
#[utoipa::path(
    tag = "deletion",
    params(DeletionFilter, PageQuery),
    responses((status = OK, body = DeletionRequestPage)),
    security(("bearer" = []))
)]
#[get("/admin/deletion-requests")]
pub async fn list_deletion_requests(
    state: web::Data<AppState>,
    _administrator: Administrator,
    filter: web::Query<DeletionFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<DeletionRequestPage>> {
    let requests = state
        .database
        .read_snapshot(move |connection| listing::list_requests(connection, filter.status, *page))
        .await?;
    Ok(web::Json(requests))
}

/// Complete a deletion request, as an administrator.
///
/// The user is signed out at once, and a job erases the account and its media. Payment amounts and references
/// remain. Repeating the request changes nothing.
///
/// Refusals: 409 `application_undecided` (a fee is paid and the result is open) and `refund_due`.
#[utoipa::path(
    tag = "deletion",
    params(("requestId" = DeletionRequestId, Path)),
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[post("/admin/deletion-requests/{requestId}/complete")]
pub async fn complete_deletion_request(
    state: web::Data<AppState>,
    administrator: Administrator,
    request_id: web::Path<DeletionRequestId>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| requests::complete_request(connection, *request_id, administrator.0.id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
