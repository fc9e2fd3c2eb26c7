//! The clock that clients synchronize with.

use chrono::{DateTime, SubsecRound, Utc};

/// Returns the current time in milliseconds, the precision of JavaScript's date format.
pub fn get_server_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(3)
}
