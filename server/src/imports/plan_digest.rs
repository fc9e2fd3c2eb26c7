//! Lets a caller apply exactly the change that a dry run previewed.

use anyhow::Context;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::digest::compute_digest;
use crate::error::{ApiError, ApiResult};
use crate::language::LocalizedText;

/// Identifies what a request changes. Pass the value from a dry run as `expectedPlanDigest`.
#[derive(Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct PlanDigest(String);

impl PlanDigest {
    /// `plan` must serialize identically in a dry run and in the request that applies it: it has a fixed order,
    /// and no timestamps or IDs of new records.
    pub fn new(plan: impl Serialize) -> ApiResult<Self> {
        let json = serde_json::to_vec(&plan).context("cannot serialize a plan")?;
        Ok(Self(compute_digest(json)))
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PlanQuery {
    /// The `planDigest` of a dry run. If the request would now do anything else, it is 409 `stale_preview` and
    /// changes nothing.
    expected_plan_digest: Option<PlanDigest>,
}

impl PlanQuery {
    /// Call this in the transaction that makes the change, so that the error rolls it back.
    pub fn verify_digest(&self, digest: &PlanDigest) -> ApiResult<()> {
        if self.expected_plan_digest.as_ref().is_none_or(|expected_digest| expected_digest == digest) {
            return Ok(());
        }
        let text = LocalizedText::new(
            "Something changed after the preview, so nothing was applied. Check the new preview.",
            "プレビューの後に内容が変わったため、反映していません。新しいプレビューを確認してください。",
        );
        Err(ApiError::conflict("stale_preview", text))
    }
}
