//! Helpers for inserting many rows with few statements.

use diesel::prelude::*;
use diesel::sql_types::{BigInt, Integer, Text};

/// Keeps a multi-row INSERT of up to 16 columns below PostgreSQL's limit of 65,535 bind parameters.
pub const INSERT_CHUNK_SIZE: usize = 4000;

#[derive(QueryableByName)]
struct ReservedId {
    #[diesel(sql_type = Integer)]
    id: i32,
}

/// Takes `id_count` IDs from the sequence of `table_name`, so that new and changed rows fit in one upsert.
pub fn reserve_ids(
    connection: &mut PgConnection,
    table_name: &str,
    id_count: usize,
) -> QueryResult<ReservedIds> {
    let ids: Vec<ReservedId> = diesel::sql_query(
        "SELECT nextval((SELECT pg_get_serial_sequence($1, 'id')::regclass))::integer AS id \
         FROM generate_series(1, $2)",
    )
    .bind::<Text, _>(table_name)
    .bind::<BigInt, _>(id_count as i64)
    .load(connection)?;
    Ok(ReservedIds(ids.into_iter()))
}

pub struct ReservedIds(std::vec::IntoIter<ReservedId>);

impl ReservedIds {
    pub fn take_id(&mut self) -> i32 {
        self.0.next().expect("id_count covers every new row").id
    }
}
