use serde::Serialize;
use utoipa::ToSchema;

use crate::events::{EventRow, PublishBlocker};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventOverview {
    pub applications: OverviewApplications,
    pub fees: OverviewFees,
    /// One element per day of the event.
    pub days: Vec<OverviewDay>,
    /// Publishing the event fails until this list is empty.
    pub publish_blockers: Vec<PublishBlocker>,
    pub warnings: Vec<OverviewWarning>,
}

/// The number of applications in each status.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverviewApplications {
    pub draft: i64,
    pub submitted_unpaid: i64,
    pub paid: i64,
    pub accepted: i64,
    pub rejected: i64,
    pub cancelled: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverviewFees {
    /// Everything that arrived, including what was refunded since.
    pub received_yen: i64,
    /// What remains to be paid for submitted, unpaid applications.
    pub outstanding_yen: i64,
    pub refund_due_count: i64,
    pub refund_due_yen: i64,
    pub refunded_yen: i64,
}

/// The counts exclude withdrawn circles.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverviewDay {
    pub day: i32,
    pub space_count: i64,
    pub filled_space_count: i64,
    pub circle_count: i64,
    pub unplaced_circle_count: i64,
    pub unpublished_circle_count: i64,
}

/// Unfinished preparation that does not prevent publishing.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OverviewWarning {
    BannerMissing,
    GenresMissing,
    TermsMissing,
    LayoutMissing,
    CirclesUnplaced,
    CirclesUnpublished,
}

pub fn list_warnings(event: &EventRow, days: &[OverviewDay]) -> Vec<OverviewWarning> {
    let conditions = [
        (OverviewWarning::BannerMissing, event.banner_url.is_none()),
        (OverviewWarning::GenresMissing, event.applications_enabled && event.genres.is_empty()),
        (OverviewWarning::TermsMissing, event.applications_enabled && event.terms.trim().is_empty()),
        (OverviewWarning::LayoutMissing, days.iter().any(|day| day.space_count == 0)),
        (OverviewWarning::CirclesUnplaced, days.iter().any(|day| day.unplaced_circle_count > 0)),
        (OverviewWarning::CirclesUnpublished, days.iter().any(|day| day.unpublished_circle_count > 0)),
    ];
    conditions.into_iter().filter_map(|(warning, applies)| applies.then_some(warning)).collect()
}
