use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::define_id;
use crate::ids::{EventId, ParticipationId, ProductId, UserId};
use crate::schema::{checks, shopping_items};

define_id!(ShoppingItemId, Uuid);

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ColorLabel {
    #[default]
    Red,
    Orange,
    Yellow,
    Green,
    Blue,
    Purple,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ShoppingStatus {
    #[default]
    Planned,
    Bought,
    Missed,
}

/// Each `*_updated_at` is the timestamp of the edit that last wrote the field, and `None` until one does.
#[derive(Clone, Debug, PartialEq, Queryable, Selectable, Serialize)]
#[diesel(table_name = checks)]
pub struct CheckRow {
    pub user_id: UserId,
    pub participation_id: ParticipationId,
    pub event_id: EventId,
    pub checked: bool,
    pub checked_updated_at: Option<DateTime<Utc>>,
    pub color_label: ColorLabel,
    pub color_label_updated_at: Option<DateTime<Utc>>,
    pub memo: String,
    pub memo_updated_at: Option<DateTime<Utc>>,
    pub sort_order: i32,
    pub sort_order_updated_at: Option<DateTime<Utc>>,
    pub visited: bool,
    pub visited_updated_at: Option<DateTime<Utc>>,
}

impl CheckRow {
    /// Creates an unchecked row with no field written.
    pub fn new(user_id: UserId, participation_id: ParticipationId, event_id: EventId) -> Self {
        Self {
            user_id,
            participation_id,
            event_id,
            checked: false,
            checked_updated_at: None,
            color_label: ColorLabel::default(),
            color_label_updated_at: None,
            memo: String::new(),
            memo_updated_at: None,
            sort_order: 0,
            sort_order_updated_at: None,
            visited: false,
            visited_updated_at: None,
        }
    }
}

/// The timestamps have the same meaning as in `CheckRow`.
#[derive(Clone, Debug, PartialEq, Queryable, Selectable, Insertable)]
#[diesel(table_name = shopping_items)]
pub struct ShoppingItemRow {
    pub user_id: UserId,
    pub id: ShoppingItemId,
    pub participation_id: ParticipationId,
    pub event_id: EventId,
    pub product_id: Option<ProductId>,
    pub product_id_updated_at: Option<DateTime<Utc>>,
    pub title: String,
    pub title_updated_at: Option<DateTime<Utc>>,
    pub price_yen: i32,
    pub price_yen_updated_at: Option<DateTime<Utc>>,
    pub quantity: i32,
    pub quantity_updated_at: Option<DateTime<Utc>>,
    pub status: ShoppingStatus,
    pub status_updated_at: Option<DateTime<Utc>>,
    pub deleted: bool,
    pub deleted_updated_at: Option<DateTime<Utc>>,
}

impl ShoppingItemRow {
    /// Creates a row with no field written.
    pub fn new(
        user_id: UserId,
        id: ShoppingItemId,
        participation_id: ParticipationId,
        event_id: EventId,
    ) -> Self {
        Self {
            user_id,
            id,
            participation_id,
            event_id,
            product_id: None,
            product_id_updated_at: None,
            title: String::new(),
            title_updated_at: None,
            price_yen: 0,
            price_yen_updated_at: None,
            quantity: 1,
            quantity_updated_at: None,
            status: ShoppingStatus::default(),
            status_updated_at: None,
            deleted: false,
            deleted_updated_at: None,
        }
    }

    pub fn list_timestamps(&self) -> [Option<DateTime<Utc>>; 6] {
        [
            self.product_id_updated_at,
            self.title_updated_at,
            self.price_yen_updated_at,
            self.quantity_updated_at,
            self.status_updated_at,
            self.deleted_updated_at,
        ]
    }
}

/// What a check shows of its participation, which the catalog omits after a withdrawal.
#[derive(Queryable)]
pub struct CheckedParticipation {
    pub day: i32,
    pub withdrawn_at: Option<DateTime<Utc>>,
    pub circle_name: String,
    pub is_circle_erased: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Check {
    participation_id: ParticipationId,
    /// The latest timestamp of any field.
    updated_at: DateTime<Utc>,
    checked: bool,
    color_label: ColorLabel,
    memo: String,
    sort_order: i32,
    visited: bool,
    day: i32,
    /// Null once the circle is erased.
    circle_name: Option<String>,
    withdrawn_at: Option<DateTime<Utc>>,
}

impl Check {
    pub fn new(row: CheckRow, participation: CheckedParticipation) -> Self {
        Self {
            participation_id: row.participation_id,
            updated_at: find_latest_timestamp(&[
                row.checked_updated_at,
                row.color_label_updated_at,
                row.memo_updated_at,
                row.sort_order_updated_at,
                row.visited_updated_at,
            ]),
            checked: row.checked,
            color_label: row.color_label,
            memo: row.memo,
            sort_order: row.sort_order,
            visited: row.visited,
            day: participation.day,
            circle_name: (!participation.is_circle_erased).then_some(participation.circle_name),
            withdrawn_at: participation.withdrawn_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShoppingItem {
    id: ShoppingItemId,
    participation_id: ParticipationId,
    /// The latest timestamp of any field.
    updated_at: DateTime<Utc>,
    /// Null for a free-text item. The product may no longer exist.
    product_id: Option<ProductId>,
    title: String,
    price_yen: i32,
    quantity: i32,
    status: ShoppingStatus,
    deleted: bool,
}

impl From<ShoppingItemRow> for ShoppingItem {
    fn from(row: ShoppingItemRow) -> Self {
        Self {
            id: row.id,
            participation_id: row.participation_id,
            updated_at: find_latest_timestamp(&row.list_timestamps()),
            product_id: row.product_id,
            title: row.title,
            price_yen: row.price_yen,
            quantity: row.quantity,
            status: row.status,
            deleted: row.deleted,
        }
    }
}

/// A row is stored only after an edit wrote a field, so at least one of `timestamps` is present.
fn find_latest_timestamp(timestamps: &[Option<DateTime<Utc>>]) -> DateTime<Utc> {
    timestamps.iter().flatten().max().copied().unwrap_or_default()
}
