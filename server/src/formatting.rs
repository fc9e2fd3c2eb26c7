//! Amounts and times as people read them, for messages, mail and exports.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use itertools::Itertools;

use crate::language::LocalizedText;

/// Formats a non-negative amount: `¥14,000`.
pub fn format_yen(amount_yen: i32) -> String {
    let digits: Vec<char> = amount_yen.to_string().chars().collect();
    format!("¥{}", digits.rchunks(3).rev().map(String::from_iter).join(","))
}

/// `time_zone` is an event's IANA name, which was validated when the event was saved.
pub fn convert_to_time_zone(instant: DateTime<Utc>, time_zone: &str) -> DateTime<Tz> {
    instant.with_timezone(&time_zone.parse().unwrap_or(Tz::UTC))
}

pub fn format_date_time(instant: DateTime<Utc>, time_zone: &str) -> LocalizedText {
    let local = convert_to_time_zone(instant, time_zone);
    LocalizedText::new(
        local.format("%-d %B %Y, %H:%M (%Z)").to_string(),
        local.format("%Y年%-m月%-d日 %H:%M（%Z）").to_string(),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn groups_yen_by_thousands() {
        assert_eq!([0, 800, 14_000, 1_000_000].map(format_yen), ["¥0", "¥800", "¥14,000", "¥1,000,000"]);
    }

    #[test]
    fn formats_a_time_in_the_event_time_zone() {
        let text = format_date_time("2027-06-30T15:00:00Z".parse().unwrap(), "Asia/Tokyo");

        assert_eq!(text, LocalizedText::new("1 July 2027, 00:00 (JST)", "2027年7月1日 00:00（JST）"));
    }
}
