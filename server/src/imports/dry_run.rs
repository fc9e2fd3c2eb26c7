use diesel::PgConnection;
use diesel::connection::SimpleConnection;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::ApiResult;

#[derive(Clone, Copy, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DryRunQuery {
    /// Return what the request would do, and change nothing. IDs of new records are then provisional.
    #[serde(default)]
    pub dry_run: bool,
}

impl DryRunQuery {
    /// Runs `change` in the caller's transaction. A dry run executes the same code and then rolls it back,
    /// which also discards its mail and live updates.
    pub fn run_change<T>(
        self,
        connection: &mut PgConnection,
        change: impl FnOnce(&mut PgConnection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        if !self.dry_run {
            return change(connection);
        }
        connection.batch_execute("SAVEPOINT dry_run")?;
        let output = change(connection)?;
        connection.batch_execute("ROLLBACK TO SAVEPOINT dry_run")?;
        Ok(output)
    }
}
