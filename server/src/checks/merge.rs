//! Applies a batch of edits to stored rows, without I/O.

use std::collections::HashMap;

use chrono::{DateTime, Utc};

use super::edit::CheckEdit;
use super::errors;
use super::model::{CheckRow, ShoppingItemId, ShoppingItemRow};
use crate::error::{ApiError, ApiResult};
use crate::ids::{EventId, ParticipationId, UserId};

const MAX_CHECKS_PER_EVENT: i64 = 1000;
/// Includes deleted items, because their rows remain.
const MAX_ITEMS_PER_EVENT: i64 = 5000;

/// The part of one user's data that a batch refers to.
#[derive(Default)]
pub struct StoredState {
    /// The event of each participation that may be checked.
    pub event_ids: HashMap<ParticipationId, EventId>,
    pub checks: HashMap<ParticipationId, CheckRow>,
    pub items: HashMap<ShoppingItemId, ShoppingItemRow>,
    pub checked_counts: HashMap<EventId, i64>,
    pub item_counts: HashMap<EventId, i64>,
}

#[derive(Default)]
pub struct MergeResult {
    pub changed_checks: HashMap<ParticipationId, CheckRow>,
    pub changed_items: HashMap<ShoppingItemId, ShoppingItemRow>,
    /// The index in the batch of each edit that was not applied, with the reason.
    pub rejections: Vec<(usize, ApiError)>,
}

/// Applies `edits` in order. An `Err` element is an edit that failed validation.
pub fn merge_edits(user_id: UserId, state: StoredState, edits: Vec<ApiResult<CheckEdit>>) -> MergeResult {
    let mut merge = Merge { user_id, state, result: MergeResult::default() };
    for (index, edit) in edits.into_iter().enumerate() {
        if let Err(error) = edit.and_then(|edit| merge.apply_edit(edit)) {
            merge.result.rejections.push((index, error));
        }
    }
    merge.result
}

struct Merge {
    user_id: UserId,
    /// Includes the edits applied so far.
    state: StoredState,
    result: MergeResult,
}

impl Merge {
    fn apply_edit(&mut self, edit: CheckEdit) -> ApiResult<()> {
        let event_id =
            *self.state.event_ids.get(&edit.participation_id).ok_or_else(errors::participation_not_found)?;
        match edit.item_id {
            Some(item_id) => self.apply_item_edit(event_id, item_id, edit),
            None => self.apply_check_edit(event_id, edit),
        }
    }

    fn apply_check_edit(&mut self, event_id: EventId, edit: CheckEdit) -> ApiResult<()> {
        let participation_id = edit.participation_id;
        let blank_row = CheckRow::new(self.user_id, participation_id, event_id);
        let current = self.state.checks.get(&participation_id).unwrap_or(&blank_row);
        let merged = merge_check(current.clone(), edit);
        if merged == *current {
            return Ok(());
        }

        let checked_count = self.state.checked_counts.entry(event_id).or_default();
        match (current.checked, merged.checked) {
            (false, true) if *checked_count >= MAX_CHECKS_PER_EVENT => {
                return Err(errors::check_limit_reached(MAX_CHECKS_PER_EVENT));
            }
            (false, true) => *checked_count += 1,
            (true, false) => *checked_count -= 1,
            _ => {}
        }
        self.state.checks.insert(participation_id, merged.clone());
        self.result.changed_checks.insert(participation_id, merged);
        Ok(())
    }

    fn apply_item_edit(
        &mut self,
        event_id: EventId,
        item_id: ShoppingItemId,
        edit: CheckEdit,
    ) -> ApiResult<()> {
        let blank_row = ShoppingItemRow::new(self.user_id, item_id, edit.participation_id, event_id);
        let current = self.state.items.get(&item_id).unwrap_or(&blank_row);
        if current.participation_id != edit.participation_id {
            return Err(errors::malformed_edit());
        }
        let merged = merge_item(current.clone(), edit);
        if merged == *current {
            return Ok(());
        }

        if !self.state.items.contains_key(&item_id) {
            let item_count = self.state.item_counts.entry(event_id).or_default();
            if *item_count >= MAX_ITEMS_PER_EVENT {
                return Err(errors::item_limit_reached(MAX_ITEMS_PER_EVENT));
            }
            *item_count += 1;
        }
        self.state.items.insert(item_id, merged.clone());
        self.result.changed_items.insert(item_id, merged);
        Ok(())
    }
}

fn merge_check(mut row: CheckRow, edit: CheckEdit) -> CheckRow {
    let edited_at = edit.updated_at;
    merge_field(&mut row.checked, &mut row.checked_updated_at, edit.checked, edited_at);
    merge_field(&mut row.color_label, &mut row.color_label_updated_at, edit.color_label, edited_at);
    merge_field(&mut row.memo, &mut row.memo_updated_at, edit.memo, edited_at);
    merge_field(&mut row.sort_order, &mut row.sort_order_updated_at, edit.sort_order, edited_at);
    merge_field(&mut row.visited, &mut row.visited_updated_at, edit.visited, edited_at);
    row
}

fn merge_item(mut row: ShoppingItemRow, edit: CheckEdit) -> ShoppingItemRow {
    let edited_at = edit.updated_at;
    merge_field(&mut row.product_id, &mut row.product_id_updated_at, edit.product_id.map(Some), edited_at);
    merge_field(&mut row.title, &mut row.title_updated_at, edit.title, edited_at);
    merge_field(&mut row.price_yen, &mut row.price_yen_updated_at, edit.price_yen, edited_at);
    merge_field(&mut row.quantity, &mut row.quantity_updated_at, edit.quantity, edited_at);
    merge_field(&mut row.status, &mut row.status_updated_at, edit.status, edited_at);
    merge_field(&mut row.deleted, &mut row.deleted_updated_at, edit.deleted, edited_at);
    row
}

/// Writes `edited_value` if it is present and later than the stored value. On a tie the stored value wins.
fn merge_field<T>(
    stored_value: &mut T,
    stored_at: &mut Option<DateTime<Utc>>,
    edited_value: Option<T>,
    edited_at: DateTime<Utc>,
) {
    if let Some(value) = edited_value
        && stored_at.is_none_or(|stored_at| edited_at > stored_at)
    {
        *stored_value = value;
        *stored_at = Some(edited_at);
    }
}
