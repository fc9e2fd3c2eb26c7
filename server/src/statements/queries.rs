use std::collections::{HashMap, HashSet};

use chrono::NaiveDate;
use diesel::prelude::*;
use itertools::Itertools;
use serde::Serialize;

use super::decisions::{CreditedDeposit, ReferencedApplication};
use super::mapping::StatementMapping;
use super::model::{ApplicationDeposit, ReviewReason, StatementRowId, StatementRowStatus};
use crate::bulk_insert::INSERT_CHUNK_SIZE;
use crate::ids::{ApplicationId, EventId, UserId};
use crate::schema::{applications, statement_mappings, statement_rows};

#[derive(Insertable, Serialize)]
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
            (applications::id, applications::status, applications::fee_yen - applications::received_yen),
        ))
        .for_no_key_update()
        .load(connection)?;
    Ok(rows.into_iter().collect())
}

pub fn load_credited_deposits(
    connection: &mut PgConnection,
    application_ids: &[ApplicationId],
) -> QueryResult<HashSet<CreditedDeposit>> {
    let deposits: Vec<CreditedDeposit> = statement_rows::table
        .filter(statement_rows::application_id.eq_any(application_ids))
        .filter(statement_rows::status.eq_any(StatementRowStatus::CREDITED))
        .select((
            statement_rows::application_id.assume_not_null(),
            statement_rows::deposit_date,
            statement_rows::amount_yen,
        ))
        .load(connection)?;
    Ok(deposits.into_iter().collect())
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

pub fn list_application_deposits(
    connection: &mut PgConnection,
    application_id: ApplicationId,
) -> QueryResult<Vec<ApplicationDeposit>> {
    statement_rows::table
        .filter(statement_rows::application_id.eq(application_id))
        .filter(statement_rows::status.eq_any(StatementRowStatus::CREDITED))
        .order((statement_rows::deposit_date, statement_rows::id))
        .select(ApplicationDeposit::as_select())
        .load(connection)
}
