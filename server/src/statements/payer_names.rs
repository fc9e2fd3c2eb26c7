//! Erases payers' names. Amounts remain, and so do the fingerprints that detect a repeated import.

use chrono::{TimeDelta, Utc};
use diesel::dsl::not;
use diesel::prelude::*;

use super::model::StatementRowStatus;
use crate::applications::is_refund_due;
use crate::error::ApiResult;
use crate::ids::{ApplicationId, UserId};
use crate::schema::{applications, circles, statement_rows};
use crate::state::AppState;

const UNMATCHED_PAYER_RETENTION: TimeDelta = TimeDelta::days(90);

/// Clears the payer of every deposit that is linked to one of the user's applications or quotes its reference, and of
/// its copies. Call it while `circles.owner_user_id` still names the user.
pub fn erase_payer_names(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    let (application_ids, references): (Vec<ApplicationId>, Vec<Option<String>>) = applications::table
        .inner_join(circles::table)
        .filter(circles::owner_user_id.eq(user_id))
        .select((applications::id, applications::payment_ref))
        .load::<(ApplicationId, Option<String>)>(connection)?
        .into_iter()
        .unzip();
    let mut fingerprint_query = statement_rows::table
        .select(statement_rows::fingerprint)
        .filter(statement_rows::application_id.eq_any(application_ids))
        .into_boxed();
    for reference in references.into_iter().flatten() {
        fingerprint_query = fingerprint_query.or_filter(statement_rows::payer.like(format!("%{reference}%")));
    }
    let fingerprints: Vec<Vec<u8>> = fingerprint_query.load(connection)?;
    diesel::update(statement_rows::table.filter(statement_rows::fingerprint.eq_any(fingerprints)))
        .set(statement_rows::payer.eq(""))
        .execute(connection)?;
    Ok(())
}

/// Clears the payers that `erase_payer_names` cannot reach: those of deposits that stayed unmatched for
/// `UNMATCHED_PAYER_RETENTION`, and of deposits that were matched after the erasure and have been refunded.
pub async fn erase_expired_payer_names(state: &AppState) -> ApiResult<()> {
    let settled_erased_application_ids = applications::table
        .inner_join(circles::table)
        .filter(circles::erased_at.is_not_null())
        .filter(not(is_refund_due()))
        .select(applications::id.nullable());
    let is_credited = statement_rows::status.eq_any(StatementRowStatus::CREDITED);
    let is_expired =
        not(is_credited.clone()).and(statement_rows::imported_at.lt(Utc::now() - UNMATCHED_PAYER_RETENTION));
    let is_settled = is_credited.and(statement_rows::application_id.eq_any(settled_erased_application_ids));
    let update = diesel::update(statement_rows::table)
        .filter(statement_rows::payer.ne(""))
        .filter(is_expired.or(is_settled))
        .set(statement_rows::payer.eq(""));
    state.database.write(move |connection| Ok(update.execute(connection)?)).await?;
    Ok(())
}
