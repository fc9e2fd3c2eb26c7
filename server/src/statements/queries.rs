use std::collections::{HashMap, HashSet};

use chrono::NaiveDate;
use diesel::prelude::*;
use itertools::Itertools;

use super::decisions::ReferencedApplication;
use super::mapping::StatementMapping;
use super::model::{ReviewReason, StatementRowId, StatementRowStatus};
use crate::bulk_insert::INSERT_CHUNK_SIZE;
use crate::error::ApiResult;
use crate::ids::{ApplicationId, EventId, UserId};
use crate::schema::{applications, circles, statement_mappings, statement_rows};

#[derive(Insertable)]
#[diesel(table_name = statement_rows, treat_none_as_default_value = false)]
pub struct NewStatementRow {
    pub organizer_user_id: UserId,
    pub fingerprint: Vec<u8>,
    pub deposit_date: NaiveDate,
    pub amount_yen: i64,
    pub payer: String,
    pub status: StatementRowStatus,
    pub review_reason: Option<ReviewReason>,
    pub application_id: Option<ApplicationId>,
}

pub fn find_mapping(connection: &mut PgConnection, user_id: UserId) -> QueryResult<Option<StatementMapping>> {
    statement_mappings::table.find(user_id).select(StatementMapping::as_select()).first(connection).optional()
}

pub fn save_mapping(
    connection: &mut PgConnection,
    user_id: UserId,
    mapping: &StatementMapping,
) -> QueryResult<usize> {
    diesel::insert_into(statement_mappings::table)
        .values((statement_mappings::organizer_user_id.eq(user_id), mapping))
        .on_conflict(statement_mappings::organizer_user_id)
        .do_update()
        .set(mapping)
        .execute(connection)
}

/// Locks in ID order, so that two organizers' concurrent imports cannot deadlock.
pub fn lock_referenced_applications(
    connection: &mut PgConnection,
    event_ids: &[EventId],
    references: &[&str],
) -> QueryResult<HashMap<String, ReferencedApplication>> {
    let rows: Vec<(String, ReferencedApplication)> = applications::table
        .filter(applications::event_id.eq_any(event_ids))
        .filter(applications::payment_ref.eq_any(references))
        .order(applications::id)
        .select((
            applications::payment_ref.assume_not_null(),
            (
                applications::id,
                applications::status,
                applications::fee_yen,
                applications::paid_at.is_not_null(),
            ),
        ))
        .for_no_key_update()
        .load(connection)?;
    Ok(rows.into_iter().collect())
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

pub fn insert_rows(
    connection: &mut PgConnection,
    rows: &[NewStatementRow],
) -> QueryResult<Vec<StatementRowId>> {
    let insert_chunk = |chunk: &[NewStatementRow]| {
        diesel::insert_into(statement_rows::table)
            .values(chunk)
            .returning(statement_rows::id)
            .get_results::<StatementRowId>(connection)
    };
    rows.chunks(INSERT_CHUNK_SIZE).map(insert_chunk).flatten_ok().collect()
}

/// Clears the payer of every deposit that is linked to one of the user's applications or quotes its reference.
/// Amounts remain. Call it while `circles.owner_user_id` still names the user.
pub fn erase_payer_names(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    let (application_ids, references): (Vec<ApplicationId>, Vec<Option<String>>) = applications::table
        .inner_join(circles::table)
        .filter(circles::owner_user_id.eq(user_id))
        .select((applications::id, applications::payment_ref))
        .load::<(ApplicationId, Option<String>)>(connection)?
        .into_iter()
        .unzip();
    let mut row_query = statement_rows::table
        .select(statement_rows::id)
        .filter(statement_rows::application_id.eq_any(application_ids))
        .into_boxed();
    for reference in references.into_iter().flatten() {
        row_query = row_query.or_filter(statement_rows::payer.like(format!("%{reference}%")));
    }
    let row_ids: Vec<StatementRowId> = row_query.load(connection)?;
    diesel::update(statement_rows::table.filter(statement_rows::id.eq_any(row_ids)))
        .set(statement_rows::payer.eq(""))
        .execute(connection)?;
    Ok(())
}
