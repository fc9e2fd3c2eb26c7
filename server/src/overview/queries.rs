use std::collections::HashMap;

use diesel::dsl::{count, count_star, not, sum};
use diesel::prelude::*;

use super::model::{OverviewApplications, OverviewDay, OverviewFees};
use crate::applications::{ApplicationStatus, is_refund_due};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::ids::EventId;
use crate::schema::{applications, participations, placements, spaces};

/// A sum over no rows is NULL.
#[derive(Queryable)]
struct FeeSums {
    received_yen: Option<i64>,
    outstanding_yen: Option<i64>,
    refund_due_count: i64,
    refund_due_yen: Option<i64>,
    refunded_yen: Option<i64>,
}

#[derive(Default, Queryable)]
struct PlacementCounts {
    filled_space_count: i64,
    circle_count: i64,
    unplaced_circle_count: i64,
    unpublished_circle_count: i64,
}

pub fn count_applications(
    connection: &mut PgConnection,
    event_id: EventId,
) -> ApiResult<OverviewApplications> {
    // Omitted so that `cancelled` equals the count in the organizers' table, which lists submitted applications only.
    let is_cancelled_draft =
        applications::status.eq(ApplicationStatus::Cancelled).and(applications::submitted_at.is_null());
    let rows: Vec<(ApplicationStatus, i64)> = applications::table
        .filter(applications::event_id.eq(event_id))
        .filter(not(is_cancelled_draft))
        .group_by(applications::status)
        .select((applications::status, count_star()))
        .load(connection)?;
    let mut counts = OverviewApplications::default();
    for (status, application_count) in rows {
        match status {
            ApplicationStatus::Draft => counts.draft = application_count,
            ApplicationStatus::SubmittedUnpaid => counts.submitted_unpaid = application_count,
            ApplicationStatus::Paid => counts.paid = application_count,
            ApplicationStatus::Accepted => counts.accepted = application_count,
            ApplicationStatus::Rejected => counts.rejected = application_count,
            ApplicationStatus::Cancelled => counts.cancelled = application_count,
        }
    }
    Ok(counts)
}

pub fn sum_fees(connection: &mut PgConnection, event_id: EventId) -> ApiResult<OverviewFees> {
    let is_unpaid = applications::status.eq(ApplicationStatus::SubmittedUnpaid);
    let sums: FeeSums = applications::table
        .filter(applications::event_id.eq(event_id))
        .select((
            sum(applications::received_yen),
            sum(applications::fee_yen - applications::received_yen).aggregate_filter(is_unpaid),
            count(applications::id).aggregate_filter(is_refund_due()),
            sum(applications::refund_yen).aggregate_filter(is_refund_due()),
            sum(applications::refunded_yen),
        ))
        .get_result(connection)?;
    Ok(OverviewFees {
        received_yen: sums.received_yen.unwrap_or(0),
        outstanding_yen: sums.outstanding_yen.unwrap_or(0),
        refund_due_count: sums.refund_due_count,
        refund_due_yen: sums.refund_due_yen.unwrap_or(0),
        refunded_yen: sums.refunded_yen.unwrap_or(0),
    })
}

pub fn summarize_days(connection: &mut PgConnection, event: &EventRow) -> ApiResult<Vec<OverviewDay>> {
    let space_counts = count_spaces_by_day(connection, event.id)?;
    let get_space_count = |day| space_counts.get(&day).copied().unwrap_or(0);
    let mut placement_counts = count_placements_by_day(connection, event.id)?;

    let days = (1..=event.count_days()).map(|day| {
        let counts = placement_counts.remove(&day).unwrap_or_default();
        OverviewDay {
            day,
            space_count: get_space_count(None) + get_space_count(Some(day)),
            filled_space_count: counts.filled_space_count,
            circle_count: counts.circle_count,
            unplaced_circle_count: counts.unplaced_circle_count,
            unpublished_circle_count: counts.unpublished_circle_count,
        }
    });
    Ok(days.collect())
}

/// The key `None` counts the spaces that exist on every day.
fn count_spaces_by_day(
    connection: &mut PgConnection,
    event_id: EventId,
) -> ApiResult<HashMap<Option<i32>, i64>> {
    let rows: Vec<(Option<i32>, i64)> = spaces::table
        .filter(spaces::event_id.eq(event_id))
        .group_by(spaces::day)
        .select((spaces::day, count_star()))
        .load(connection)?;
    Ok(rows.into_iter().collect())
}

fn count_placements_by_day(
    connection: &mut PgConnection,
    event_id: EventId,
) -> ApiResult<HashMap<i32, PlacementCounts>> {
    let counts = (
        count(placements::space_id.nullable()),
        count(participations::id).aggregate_distinct(),
        count(participations::id).aggregate_filter(placements::space_id.nullable().is_null()),
        count(participations::id).aggregate_distinct().aggregate_filter(not(participations::published)),
    );
    let rows: Vec<(i32, PlacementCounts)> = participations::table
        .left_join(placements::table)
        .filter(participations::event_id.eq(event_id).and(participations::withdrawn_at.is_null()))
        .group_by(participations::day)
        .select((participations::day, counts))
        .load(connection)?;
    Ok(rows.into_iter().collect())
}
