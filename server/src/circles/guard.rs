use diesel::PgConnection;

use super::{Circle, errors, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::require_organizer;
use crate::ids::{CircleId, UserId};
use crate::users::queries::lock_user;

pub fn require_own_circle(connection: &mut PgConnection, user_id: UserId) -> ApiResult<Circle> {
    queries::find_own_circle(connection, user_id)?.ok_or_else(errors::circle_required)
}

/// Returns the circle if it was imported into an event that `user` organizes.
pub fn require_imported_circle(
    connection: &mut PgConnection,
    user: &CurrentUser,
    circle_id: CircleId,
) -> ApiResult<Circle> {
    // An import creates its own circles, so an imported circle takes part in exactly one event.
    let event_id = queries::find_first_event_id(connection, circle_id)?;
    require_organizer(connection, user, event_id)?;
    queries::find_imported_circle(connection, circle_id)?.ok_or_else(errors::circle_not_imported)
}

/// Like `require_imported_circle`, and locks the circle. It first locks `user`, as a take-down of their upload does.
pub fn lock_imported_circle(
    connection: &mut PgConnection,
    user: &CurrentUser,
    circle_id: CircleId,
) -> ApiResult<Circle> {
    require_imported_circle(connection, user, circle_id)?;
    lock_user(connection, user.id)?;
    queries::lock_circle(connection, circle_id)
}
