use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::define_id;
use crate::ids::UserId;
use crate::schema::deletion_requests;

define_id!(DeletionRequestId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum DeletionStatus {
    Pending,
    Done,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = deletion_requests)]
#[serde(rename_all = "camelCase")]
pub struct DeletionRequestRow {
    pub id: DeletionRequestId,
    /// Null once the job has erased the account.
    pub user_id: Option<UserId>,
    pub status: DeletionStatus,
    pub requested_at: DateTime<Utc>,
    pub completed_at: Option<DateTime<Utc>>,
    pub completed_by: Option<UserId>,
}

/// A name is null once its user is erased.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionRequest {
    #[serde(flatten)]
    pub row: DeletionRequestRow,
    pub display_name: Option<String>,
    pub circle_name: Option<String>,
    /// The request cannot be completed while this is positive.
    pub refund_due_yen: i64,
    pub completed_by_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionRequestPage {
    pub deletion_requests: Vec<DeletionRequest>,
    pub total_count: i64,
}
