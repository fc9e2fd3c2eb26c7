use diesel::prelude::*;

use super::Circle;
use super::input::{CircleInput, ImportedProfileInput};
use crate::catalog::versions::record_circle_change;
use crate::error::{ApiError, ApiResult};
use crate::ids::{CircleId, EventId, UserId};
use crate::media::{MediaKind, require_owned_media};
use crate::participations::queries::list_public_participations;
use crate::schema::{circles, participations, products};
use crate::users::queries::lock_user;

pub fn find_own_circle(connection: &mut PgConnection, user_id: UserId) -> ApiResult<Option<Circle>> {
    Ok(circles::table
        .filter(circles::owner_user_id.eq(user_id))
        .select(Circle::as_select())
        .first(connection)
        .optional()?)
}

/// Finds a circle that is in a public catalog or belongs to the viewer. Any other is `NotFound`.
/// Blocks are not applied.
pub fn find_visible_circle(
    connection: &mut PgConnection,
    viewer_user_id: Option<UserId>,
    circle_id: CircleId,
) -> ApiResult<Circle> {
    let circle: Circle = circles::table.find(circle_id).select(Circle::as_select()).first(connection)?;
    if !circle.is_owned_by(viewer_user_id)
        && list_public_participations(connection, &[circle_id], None)?.is_empty()
    {
        return Err(ApiError::NotFound);
    }
    Ok(circle)
}

pub(super) fn list_circles(connection: &mut PgConnection, circle_ids: &[CircleId]) -> ApiResult<Vec<Circle>> {
    Ok(circles::table
        .filter(circles::id.eq_any(circle_ids))
        .order(circles::id)
        .select(Circle::as_select())
        .load(connection)?)
}

pub(super) fn find_imported_circle(
    connection: &mut PgConnection,
    circle_id: CircleId,
) -> ApiResult<Option<Circle>> {
    Ok(circles::table
        .find(circle_id)
        .filter(circles::owner_user_id.is_null())
        .filter(circles::erased_at.is_null())
        .select(Circle::as_select())
        .first(connection)
        .optional()?)
}

pub(super) fn find_first_event_id(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<EventId> {
    Ok(participations::table
        .filter(participations::circle_id.eq(circle_id))
        .order(participations::event_id)
        .select(participations::event_id)
        .first(connection)?)
}

pub(super) fn upsert_own_circle(
    connection: &mut PgConnection,
    user_id: UserId,
    input: &CircleInput,
) -> ApiResult<Circle> {
    // An acceptance waits for this lock. Otherwise it could add a participation that `record_circle_change`
    // misses, and that event's catalog would keep the previous names.
    lock_user(connection, user_id)?;
    require_owned_icon(connection, user_id, input.icon_url.as_deref())?;
    if let Some(circle) = find_own_circle(connection, user_id)? {
        record_circle_change(connection, circle.id)?;
    }
    let values = (&input.info, circles::icon_url.eq(&input.icon_url));
    Ok(diesel::insert_into(circles::table)
        .values((values, circles::owner_user_id.eq(user_id)))
        .on_conflict(circles::owner_user_id)
        .do_update()
        .set(values)
        .returning(Circle::as_returning())
        .get_result(connection)?)
}

/// Reads a circle and locks it until the transaction ends.
pub fn lock_circle(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<Circle> {
    Ok(circles::table.find(circle_id).select(Circle::as_select()).for_no_key_update().first(connection)?)
}

pub(super) fn update_imported_profile(
    connection: &mut PgConnection,
    user_id: UserId,
    circle: &Circle,
    input: &ImportedProfileInput,
) -> ApiResult<Circle> {
    // The current icon may be another organizer's upload.
    if input.icon_url != circle.icon_url {
        require_owned_icon(connection, user_id, input.icon_url.as_deref())?;
    }
    Ok(diesel::update(circles::table.find(circle.id))
        .set(input)
        .returning(Circle::as_returning())
        .get_result(connection)?)
}

fn require_owned_icon(
    connection: &mut PgConnection,
    user_id: UserId,
    icon_url: Option<&str>,
) -> ApiResult<()> {
    require_owned_media(connection, user_id, icon_url, MediaKind::Image)
        .map_err(|error| error.with_field("iconUrl"))
}

/// Removes the profile text, links, icon, cuts and products. The name and the spaces stay in the catalogs.
/// Returns the number of changed rows.
pub fn clear_circle_content(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<usize> {
    record_circle_change(connection, circle_id)?;
    let circle_participations = participations::table.filter(participations::circle_id.eq(circle_id));
    let product_count = diesel::delete(products::table)
        .filter(products::participation_id.eq_any(circle_participations.select(participations::id)))
        .execute(connection)?;
    let cut_count = diesel::update(circle_participations)
        .filter(participations::cut_url.is_not_null())
        .set(participations::cut_url.eq(None::<String>))
        .execute(connection)?;
    Ok(product_count + cut_count + clear_profile(connection, circle_id)?)
}

#[diesel::dsl::auto_type]
pub fn has_profile() -> _ {
    let empty_bio: &'static str = "";
    let empty_links: Vec<String> = Vec::new();
    circles::bio.ne(empty_bio).or(circles::links.ne(empty_links)).or(circles::icon_url.is_not_null())
}

/// Empties the bio, links and icon. Returns 0 if they were already empty, else 1.
pub fn clear_profile(connection: &mut PgConnection, circle_id: CircleId) -> QueryResult<usize> {
    diesel::update(circles::table.find(circle_id))
        .filter(has_profile())
        .set((
            circles::bio.eq(""),
            circles::links.eq(Vec::<String>::new()),
            circles::icon_url.eq(None::<String>),
        ))
        .execute(connection)
}
