//! Keeps one deposit from counting twice. Organizers who import the same statement each get a copy of the deposits
//! that name no application to their events, and copies share a fingerprint.

use std::collections::HashSet;

use diesel::dsl::exists;
use diesel::prelude::*;

use super::errors;
use super::file::Deposit;
use super::model::StatementRowStatus;
use crate::error::ApiResult;
use crate::ids::{EventId, UserId};
use crate::schema::{applications, event_organizers, statement_rows};

/// Gives a deposit its padded fingerprint if a stored row has that one, so that all of its copies share it.
pub fn reuse_padded_fingerprints(connection: &mut PgConnection, deposits: &mut [Deposit]) -> QueryResult<()> {
    let padded_deposits = deposits.iter().filter(|deposit| deposit.padded_fingerprint != deposit.fingerprint);
    let padded_fingerprints: Vec<_> = padded_deposits.map(|deposit| &deposit.padded_fingerprint).collect();
    let stored_fingerprints: Vec<Vec<u8>> = statement_rows::table
        .filter(statement_rows::fingerprint.eq_any(padded_fingerprints))
        .select(statement_rows::fingerprint)
        .load(connection)?;
    let stored_fingerprints: HashSet<_> = stored_fingerprints.into_iter().collect();
    for deposit in deposits {
        if stored_fingerprints.contains(&deposit.padded_fingerprint) {
            deposit.fingerprint.clone_from(&deposit.padded_fingerprint);
        }
    }
    Ok(())
}

/// Locks every unmatched copy of the deposits, in ID order. Call it before locking an application.
pub fn lock_unmatched_copies(connection: &mut PgConnection, fingerprints: &[&[u8]]) -> QueryResult<usize> {
    statement_rows::table
        .filter(statement_rows::fingerprint.eq_any(fingerprints))
        .filter(statement_rows::status.ne_all(StatementRowStatus::CREDITED))
        .order(statement_rows::id)
        .select(statement_rows::id)
        .for_no_key_update()
        .execute(connection)
}

/// Returns those of `fingerprints` that the user imported, or that a co-organizer imported for one of `event_ids`.
pub fn find_known_fingerprints(
    connection: &mut PgConnection,
    user_id: UserId,
    event_ids: &[EventId],
    fingerprints: &[&[u8]],
) -> QueryResult<HashSet<Vec<u8>>> {
    let known_fingerprints: Vec<Vec<u8>> = statement_rows::table
        .left_join(applications::table)
        .filter(statement_rows::fingerprint.eq_any(fingerprints))
        .filter(statement_rows::organizer_user_id.eq(user_id).or(applications::event_id.eq_any(event_ids)))
        .select(statement_rows::fingerprint)
        .load(connection)?;
    Ok(known_fingerprints.into_iter().collect())
}

/// Fails if a copy of the deposit was credited to an application to one of `event_ids`, or if an organizer of
/// those events had their own copy credited to any application.
pub fn require_no_credited_copy(
    connection: &mut PgConnection,
    fingerprint: &[u8],
    event_ids: &[EventId],
) -> ApiResult<()> {
    let organizer_ids = event_organizers::table
        .filter(event_organizers::event_id.eq_any(event_ids))
        .select(event_organizers::user_id.nullable());
    let credited_copies = statement_rows::table
        .inner_join(applications::table)
        .filter(statement_rows::fingerprint.eq(fingerprint))
        .filter(statement_rows::status.eq_any(StatementRowStatus::CREDITED))
        .filter(
            applications::event_id
                .eq_any(event_ids)
                .or(statement_rows::organizer_user_id.eq_any(organizer_ids)),
        );
    if diesel::select(exists(credited_copies)).get_result(connection)? {
        return Err(errors::row_already_matched());
    }
    Ok(())
}
