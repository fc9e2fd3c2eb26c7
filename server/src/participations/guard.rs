use diesel::PgConnection;

use super::{ParticipationRow, queries};
use crate::auth::CurrentUser;
use crate::circles::queries::find_own_circle;
use crate::circles::require_imported_circle;
use crate::error::{ApiError, ApiResult};
use crate::ids::{ParticipationId, UserId};

/// Returns the participation if it belongs to the circle of `user_id`. Any other is `NotFound`.
pub fn require_own_participation(
    connection: &mut PgConnection,
    user_id: UserId,
    participation_id: ParticipationId,
) -> ApiResult<ParticipationRow> {
    let participation = queries::find_participation(connection, participation_id)?;
    match find_own_circle(connection, user_id)? {
        Some(circle) if circle.id == participation.circle_id => Ok(participation),
        _ => Err(ApiError::NotFound),
    }
}

/// Returns the participation if its circle was imported into an event that `user` organizes.
pub fn require_imported_participation(
    connection: &mut PgConnection,
    user: &CurrentUser,
    participation_id: ParticipationId,
) -> ApiResult<ParticipationRow> {
    let participation = queries::find_participation(connection, participation_id)?;
    require_imported_circle(connection, user, participation.circle_id)?;
    Ok(participation)
}
