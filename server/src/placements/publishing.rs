use diesel::PgConnection;
use itertools::Itertools;

use super::assignment::notify_applicants;
use super::mails::compose_space_mail;
use super::model::PublicationReport;
use super::queries;
use super::records::{ParticipationRecord, RecordScope, load_participation_records};
use crate::catalog::versions::increment_catalog_version;
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::ids::UserId;
use crate::imports::PlanDigest;
use crate::mail::{MailContent, enqueue_mails};

/// Adds the placed participations to the catalog, and mails each circle whose space is new since its last mail.
/// The caller holds the event's row lock.
pub fn publish_event_placements(
    connection: &mut PgConnection,
    event: &EventRow,
    include_unplaced: bool,
) -> ApiResult<PublicationReport> {
    let records = load_participation_records(connection, event.id, RecordScope::Active)?;
    let enters_catalog = |record: &ParticipationRecord| {
        !record.participation.published && (include_unplaced || !record.spaces.is_empty())
    };
    let changed_records =
        records.iter().filter(|record| enters_catalog(record) || record.is_mail_pending()).collect_vec();
    let mails = compose_pending_mails(event, &records);
    let mailed_circle_count = mails.len();

    if !changed_records.is_empty() {
        let catalog_version = increment_catalog_version(connection, event.id)?;
        queries::mark_participations_published(connection, &changed_records, catalog_version)?;
        notify_applicants(connection, &changed_records)?;
        enqueue_mails(connection, mails)?;
    }

    let published_count = records.iter().filter(|record| enters_catalog(record)).count();
    let unplaced_count = records.iter().filter(|record| record.spaces.is_empty()).count();
    let assignments =
        changed_records.iter().map(|record| (record.participation.id, record.collect_space_ids()));
    let plan_digest = PlanDigest::new((assignments.collect_vec(), unplaced_count))?;
    Ok(PublicationReport { published_count, mailed_circle_count, unplaced_count, plan_digest })
}

/// A circle's mail lists all of its days, also those whose space is unchanged.
fn compose_pending_mails(event: &EventRow, records: &[ParticipationRecord]) -> Vec<(UserId, MailContent)> {
    let records_by_owner =
        records.iter().filter_map(|record| Some((record.owner_user_id?, record))).into_group_map();
    records_by_owner
        .into_iter()
        .filter(|(_, circle_records)| circle_records.iter().any(|record| record.is_mail_pending()))
        .map(|(user_id, circle_records)| (user_id, compose_space_mail(event, circle_records)))
        .collect()
}
