use actix_web::{HttpResponse, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use validator::Validate;

use super::{queries, require_imported_participation};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::queries::find_event;
use crate::ids::ParticipationId;
use crate::media::require_valid_cut;
use crate::state::AppState;
use crate::validation::ValidJson;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CutInput {
    /// Null removes the cut.
    cut_url: Option<String>,
}

/// Set the cut of an imported circle's participation.
#[utoipa::path(
    tag = "admin",
    params(("participationId" = ParticipationId, Path)),
    request_body = CutInput,
    responses((status = NO_CONTENT)),
    security(("bearer" = []))
)]
#[put("/admin/participations/{participationId}/cut")]
pub async fn update_imported_cut(
    state: web::Data<AppState>,
    user: CurrentUser,
    participation_id: web::Path<ParticipationId>,
    input: ValidJson<CutInput>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .write(move |connection| {
            let participation = require_imported_participation(connection, &user, *participation_id)?;
            if let Some(cut_url) = &input.cut_url {
                let event = find_event(connection, participation.event_id)?;
                require_valid_cut(connection, user.id, cut_url, &event)
                    .map_err(|error| error.with_field("cutUrl"))?;
            }
            queries::update_cut(connection, &participation, input.cut_url.as_deref())
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
