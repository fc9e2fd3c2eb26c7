use std::collections::HashSet;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use super::errors;
use crate::error::ApiResult;
use crate::ids::{CircleId, UserId};
use crate::participations::queries::list_public_participations;
use crate::schema::{blocks, circles, users};
use crate::users::queries::lock_user;

const MAX_BLOCKS_PER_USER: i64 = 1000;

#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct Block {
    pub user_id: UserId,
    display_name: String,
    /// The circle that the blocked user represents.
    circle_id: Option<CircleId>,
    /// Null unless that circle is in a public catalog.
    circle_name: Option<String>,
    created_at: DateTime<Utc>,
}

/// Lists the users that `blocker_user_id` has blocked, the latest first.
pub fn list_blocks(connection: &mut PgConnection, blocker_user_id: UserId) -> ApiResult<Vec<Block>> {
    let mut blocks: Vec<Block> = blocks::table
        .inner_join(users::table.on(users::id.eq(blocks::blocked_user_id)))
        .left_join(circles::table.on(circles::owner_user_id.eq(users::id.nullable())))
        .filter(blocks::blocker_user_id.eq(blocker_user_id))
        .order(blocks::created_at.desc())
        .select((
            users::id,
            users::display_name,
            circles::id.nullable(),
            circles::name.nullable(),
            blocks::created_at,
        ))
        .load(connection)?;

    let circle_ids: Vec<CircleId> = blocks.iter().filter_map(|block| block.circle_id).collect();
    let public_circle_ids: HashSet<CircleId> =
        list_public_participations(connection, &circle_ids, None)?.iter().map(|row| row.circle_id).collect();
    for block in &mut blocks {
        if !block.circle_id.is_some_and(|circle_id| public_circle_ids.contains(&circle_id)) {
            block.circle_name = None;
        }
    }
    Ok(blocks)
}

/// Lists the blocks, as (blocker, blocked) pairs, between `user_id` and any of `other_user_ids`.
pub fn list_blocks_between(
    connection: &mut PgConnection,
    user_id: UserId,
    other_user_ids: &[UserId],
) -> ApiResult<Vec<(UserId, UserId)>> {
    Ok(blocks::table
        .filter(blocks::blocker_user_id.eq(user_id).and(blocks::blocked_user_id.eq_any(other_user_ids)))
        .or_filter(blocks::blocked_user_id.eq(user_id).and(blocks::blocker_user_id.eq_any(other_user_ids)))
        .select((blocks::blocker_user_id, blocks::blocked_user_id))
        .load(connection)?)
}

/// Does nothing if the block exists. An unknown `blocked_user_id` is `NotFound`.
pub(super) fn insert_block(
    connection: &mut PgConnection,
    blocker_user_id: UserId,
    blocked_user_id: UserId,
) -> ApiResult<()> {
    users::table.find(blocked_user_id).select(users::id).first::<UserId>(connection)?;
    // The lock serializes the insert and the count.
    lock_user(connection, blocker_user_id)?;
    diesel::insert_into(blocks::table)
        .values((blocks::blocker_user_id.eq(blocker_user_id), blocks::blocked_user_id.eq(blocked_user_id)))
        .on_conflict_do_nothing()
        .execute(connection)?;
    let block_count: i64 =
        blocks::table.filter(blocks::blocker_user_id.eq(blocker_user_id)).count().get_result(connection)?;
    if block_count > MAX_BLOCKS_PER_USER {
        return Err(errors::block_limit_reached(MAX_BLOCKS_PER_USER));
    }
    Ok(())
}

pub(super) fn delete_block(
    connection: &mut PgConnection,
    blocker_user_id: UserId,
    blocked_user_id: UserId,
) -> ApiResult<()> {
    diesel::delete(blocks::table.find((blocker_user_id, blocked_user_id))).execute(connection)?;
    Ok(())
}
