use diesel::PgConnection;
use itertools::Itertools;

use super::decisions::{Decision, decide_deposit, find_references};
use super::duplicates::{find_known_fingerprints, lock_unmatched_copies, reuse_padded_fingerprints};
use super::file::{Deposit, Statement};
use super::model::{StatementReport, StatementRowStatus};
use super::queries::{self, NewStatementRow};
use super::review_queries::list_rows_by_id;
use crate::applications::record_exact_deposits;
use crate::error::ApiResult;
use crate::ids::{EventId, UserId};
use crate::imports::PlanDigest;
use crate::users::queries::lock_user;

const MAX_REPORTED_ROW_COUNT: usize = 200;

/// Stores the new deposits of `statement`, and confirms the payments that they make for `event_ids`.
pub fn record_deposits(
    connection: &mut PgConnection,
    organizer_id: UserId,
    event_ids: &[EventId],
    statement: Statement,
) -> ApiResult<StatementReport> {
    let Statement { mut deposits, skipped_count } = statement;
    reuse_padded_fingerprints(connection, &mut deposits)?;
    let deposit_count = deposits.len();
    let fingerprints = deposits.iter().map(|deposit| deposit.fingerprint.as_slice()).collect_vec();
    // The locks precede the search for duplicates, so that it sees the rows of a concurrent import or match.
    lock_user(connection, organizer_id)?;
    lock_unmatched_copies(connection, &fingerprints)?;
    let references = deposits.iter().flat_map(|deposit| find_references(&deposit.payer)).collect_vec();
    let mut applications = queries::lock_referenced_applications(connection, event_ids, &references)?;
    let mut known_fingerprints = find_known_fingerprints(connection, organizer_id, event_ids, &fingerprints)?;
    let application_ids = applications.values().map(|application| application.id).collect_vec();
    let credited_deposits = queries::load_credited_deposits(connection, &application_ids)?;

    let mut new_rows = Vec::new();
    let mut confirmed_ids = Vec::new();
    let mut confirmed_amounts = Vec::new();
    for deposit in
        deposits.into_iter().filter(|deposit| known_fingerprints.insert(deposit.fingerprint.clone()))
    {
        let decision = decide_deposit(&deposit, &mut applications, &credited_deposits);
        if let Decision::Confirm(application_id) = decision {
            confirmed_ids.push(application_id);
            confirmed_amounts.push(deposit.amount_yen);
        }
        new_rows.push(build_row(organizer_id, deposit, decision));
    }
    record_exact_deposits(connection, &confirmed_ids, organizer_id)?;
    let mut row_ids = queries::insert_rows(connection, &new_rows)?;
    row_ids.truncate(MAX_REPORTED_ROW_COUNT);

    Ok(StatementReport {
        confirmed_count: confirmed_amounts.len(),
        confirmed_yen: confirmed_amounts.iter().sum(),
        review_count: new_rows.len() - confirmed_amounts.len(),
        duplicate_count: deposit_count - new_rows.len(),
        skipped_count,
        rows: list_rows_by_id(connection, &row_ids)?,
        plan_digest: PlanDigest::new(&new_rows)?,
    })
}

fn build_row(organizer_user_id: UserId, deposit: Deposit, decision: Decision) -> NewStatementRow {
    let (status, review_reason, application_id) = match decision {
        Decision::Confirm(application_id) => (StatementRowStatus::Confirmed, None, Some(application_id)),
        Decision::Review(reason, application_id) => {
            (StatementRowStatus::Review, Some(reason), application_id)
        }
    };
    let Deposit { date: deposit_date, amount_yen, payer, fingerprint, .. } = deposit;
    NewStatementRow {
        organizer_user_id,
        fingerprint,
        deposit_date,
        amount_yen,
        payer,
        status,
        review_reason,
        application_id,
    }
}
