//! The upsert of checks, which is the most frequent write. Diesel prepares its own `ON CONFLICT DO UPDATE` and
//! `sql_query` on every call. This statement is prepared once per connection.

use anyhow::Context;
use diesel::pg::Pg;
use diesel::prelude::*;
use diesel::query_builder::{AstPass, QueryFragment, QueryId};
use diesel::query_dsl::methods::ExecuteDsl;
use diesel::sql_types::Jsonb;

use super::model::CheckRow;
use crate::error::ApiResult;

const CONFLICT_CLAUSE: &str = "
    ON CONFLICT (user_id, participation_id) DO UPDATE SET
        checked = excluded.checked, checked_updated_at = excluded.checked_updated_at,
        color_label = excluded.color_label, color_label_updated_at = excluded.color_label_updated_at,
        memo = excluded.memo, memo_updated_at = excluded.memo_updated_at,
        sort_order = excluded.sort_order, sort_order_updated_at = excluded.sort_order_updated_at,
        visited = excluded.visited, visited_updated_at = excluded.visited_updated_at";

#[derive(QueryId)]
struct CheckUpsert {
    /// An array of objects whose keys are the columns of `checks`.
    rows: serde_json::Value,
}

impl QueryFragment<Pg> for CheckUpsert {
    fn walk_ast<'a>(&'a self, mut pass: AstPass<'_, 'a, Pg>) -> QueryResult<()> {
        pass.push_sql("INSERT INTO checks SELECT * FROM jsonb_populate_recordset(NULL::checks, ");
        pass.push_bind_param::<Jsonb, _>(&self.rows)?;
        pass.push_sql(")");
        pass.push_sql(CONFLICT_CLAUSE);
        Ok(())
    }
}

pub fn upsert_checks(connection: &mut PgConnection, rows: Vec<&CheckRow>) -> ApiResult<()> {
    let rows = serde_json::to_value(rows).context("cannot serialize check rows")?;
    ExecuteDsl::execute(CheckUpsert { rows }, connection)?;
    Ok(())
}
