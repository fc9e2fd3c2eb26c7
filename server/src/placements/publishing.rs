use diesel::PgConnection;
use itertools::Itertools;

use super::assignment::record_public_changes;
use super::mails::compose_space_mail;
use super::model::PublicationReport;
use super::queries;
use super::records::{ParticipationRecord, RecordScope, SpaceIdSet, load_participation_records};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::ids::ParticipationId;
use crate::imports::PlanDigest;
use crate::mail::enqueue_mails;

/// Adds the placed participations to the catalog, and mails each circle whose space is new since its last mail.
/// The caller holds the event's row lock.
pub fn publish_event_placements(
    connection: &mut PgConnection,
    event: &EventRow,
    include_unplaced: bool,
) -> ApiResult<PublicationReport> {
    let records = load_participation_records(connection, event.id, RecordScope::Active)?;
    let published_records = records
        .iter()
        .filter(|record| !record.participation.published && (include_unplaced || !record.spaces.is_empty()))
        .collect_vec();
    let published_ids = published_records.iter().map(|record| record.participation.id).collect_vec();
    record_public_changes(connection, event.id, &published_records)?;
    queries::mark_published(connection, &published_ids)?;

    let records_by_owner =
        records.iter().filter_map(|record| Some((record.owner_user_id?, record))).into_group_map();
    let mails = records_by_owner
        .into_iter()
        .filter(|(_, circle_records)| circle_records.iter().any(|record| record.is_mail_pending()))
        .map(|(user_id, circle_records)| (user_id, compose_space_mail(event, circle_records)))
        .collect_vec();
    let mailed_circle_count = mails.len();
    enqueue_mails(connection, mails)?;
    let mailed_records = records.iter().filter(|record| record.is_mail_pending()).collect_vec();
    queries::store_mailed_space_codes(connection, &mailed_records)?;

    let unplaced_count = records.iter().filter(|record| record.spaces.is_empty()).count();
    let plan_digest = PlanDigest::new((
        list_held_spaces(&published_records),
        list_held_spaces(&mailed_records),
        unplaced_count,
    ))?;
    Ok(PublicationReport {
        published_count: published_ids.len(),
        mailed_circle_count,
        unplaced_count,
        plan_digest,
    })
}

fn list_held_spaces(records: &[&ParticipationRecord]) -> Vec<(ParticipationId, SpaceIdSet)> {
    records.iter().map(|record| (record.participation.id, record.collect_space_ids())).collect()
}
