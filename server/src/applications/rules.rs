//! The conditions for starting and submitting an application.

use chrono::{DateTime, Utc};
use itertools::Itertools;

use super::{ApplicationRow, errors};
use crate::error::ApiResult;
use crate::events::{EventRow, EventStatus};
use crate::users::UserRow;

pub fn check_may_apply(user: &UserRow, event: &EventRow) -> ApiResult<()> {
    user.require_no_deletion_request()?;
    if !event.applications_enabled || event.status != EventStatus::Published {
        return Err(errors::applications_closed());
    }
    check_window(event.apply_opens_at, event.apply_closes_at, Utc::now())
}

/// A draft may be incomplete, so these rules apply only at submit.
pub fn check_choices(application: &ApplicationRow, event: &EventRow) -> ApiResult<()> {
    let (days, day_count) = (&application.days, event.count_days());
    if days.is_empty() || !days.iter().all_unique() || days.iter().any(|day| !(1..=day_count).contains(day)) {
        return Err(errors::invalid_days(day_count));
    }
    if !event.genres.is_empty() && !event.genres.contains(&application.genre) {
        return Err(errors::invalid_genre());
    }
    if !application.terms_accepted {
        return Err(errors::terms_not_accepted());
    }
    Ok(())
}

/// The window includes `opens_at` and excludes `closes_at`.
fn check_window(
    opens_at: Option<DateTime<Utc>>,
    closes_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if opens_at.is_some_and(|opens_at| now < opens_at) {
        return Err(errors::applications_not_open());
    }
    if closes_at.is_some_and(|closes_at| closes_at <= now) {
        return Err(errors::applications_closed());
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Returns the refusal's code at `now`, for a window that covers June in Japan.
    fn get_refusal_code(now: &str) -> Option<&'static str> {
        let opens_at = "2027-06-01T00:00:00+09:00".parse().ok();
        let closes_at = "2027-07-01T00:00:00+09:00".parse().ok();
        check_window(opens_at, closes_at, now.parse().unwrap()).err().map(|error| error.to_details().code)
    }

    #[test]
    fn window_includes_its_opening_instant() {
        assert_eq!(get_refusal_code("2027-05-31T14:59:59Z"), Some("applications_not_open"));
        assert_eq!(get_refusal_code("2027-05-31T15:00:00Z"), None);
    }

    #[test]
    fn window_excludes_its_closing_instant() {
        assert_eq!(get_refusal_code("2027-06-30T14:59:59Z"), None);
        assert_eq!(get_refusal_code("2027-06-30T15:00:00Z"), Some("applications_closed"));
    }
}
