use actix_web::{put, web};
use diesel::PgConnection;
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::cuts::replace_cut;
use super::response::{Application, load_application};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::ids::ApplicationId;
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationCutInput {
    cut_url: String,
}

/// Replace the cut of an accepted application, or of a submitted one whose cut was taken down.
///
/// The catalog shows it at once, on each of the circle's days.
///
/// Refusals: 409 `cut_not_replaceable`; 422 `image_taken_down`.
#[utoipa::path(
    tag = "applications",
    params(("applicationId" = ApplicationId, Path)),
    request_body = ApplicationCutInput,
    responses((status = OK, body = Application)),
    security(("bearer" = []))
)]
#[put("/applications/{applicationId}/cut")]
pub async fn replace_application_cut(
    state: web::Data<AppState>,
    user: CurrentUser,
    application_id: web::Path<ApplicationId>,
    input: ValidJson<ApplicationCutInput>,
) -> ApiResult<web::Json<Application>> {
    let cut_url = input.into_inner().cut_url;
    let change_application = move |connection: &mut PgConnection| {
        let row = replace_cut(connection, user.id, *application_id, cut_url)?;
        load_application(connection, row)
    };
    state.database.write(change_application).await.map(web::Json)
}
