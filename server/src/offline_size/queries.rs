use diesel::dsl::{count_star, sum};
use diesel::prelude::*;

use crate::catalog::is_listed;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::schema::{blocks, checks, circles, media, participations, products};
use crate::users::UserRow;

/// An image and its thumbnail.
const FILES_PER_PRODUCT_IMAGE: i64 = 2;

#[derive(Clone, Copy, Default)]
pub struct FileTotals {
    pub file_count: i64,
    pub byte_count: i64,
}

pub fn sum_cut_thumbnails(connection: &mut PgConnection, event_id: EventId) -> ApiResult<FileTotals> {
    let cut_urls = participations::table
        .filter(participations::event_id.eq(event_id).and(is_listed()))
        .select(participations::cut_url);
    let (file_count, byte_count): (i64, Option<i64>) = media::table
        .filter(media::url.nullable().eq_any(cut_urls))
        .select((count_star(), sum(media::thumbnail_byte_count)))
        .get_result(connection)?;
    Ok(FileTotals { file_count, byte_count: byte_count.unwrap_or(0) })
}

/// Excludes the images that circle details withhold from `user`: adult ones, and those of blocked circles.
pub fn sum_checked_images(
    connection: &mut PgConnection,
    user: &UserRow,
    event_id: EventId,
) -> ApiResult<FileTotals> {
    let checked_ids = checks::table
        .filter(checks::user_id.eq(user.id).and(checks::event_id.eq(event_id)).and(checks::checked))
        .select(checks::participation_id);
    let blocked_circle_ids = circles::table
        .inner_join(blocks::table.on(blocks::blocked_user_id.nullable().eq(circles::owner_user_id)))
        .filter(blocks::blocker_user_id.eq(user.id))
        .select(circles::id);
    let image_urls = products::table
        .inner_join(participations::table)
        .filter(participations::id.eq_any(checked_ids).and(is_listed()))
        .filter(participations::circle_id.ne_all(blocked_circle_ids))
        .filter(products::adult.eq(false).or::<_, diesel::sql_types::Bool>(user.adult_confirmed_at.is_some()))
        .select(products::image_url);
    let (image_count, byte_count): (i64, Option<i64>) = media::table
        .filter(media::url.nullable().eq_any(image_urls))
        .select((count_star(), sum(media::byte_count + media::thumbnail_byte_count)))
        .get_result(connection)?;
    Ok(FileTotals { file_count: image_count * FILES_PER_PRODUCT_IMAGE, byte_count: byte_count.unwrap_or(0) })
}
