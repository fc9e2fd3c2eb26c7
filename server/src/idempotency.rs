use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct IdempotencyQuery {
    /// Send the same value when retrying a request, so that it creates no duplicate.
    pub idempotency_key: Option<Uuid>,
}
