use std::time::Duration;

use crate::language::LocalizedText;

/// The user text of a 429 response, with `retry_after` rounded up to minutes.
pub fn describe_retry_delay(retry_after: Duration) -> LocalizedText {
    let minutes = retry_after.as_millis().div_ceil(60_000).max(1);
    let unit = if minutes == 1 { "minute" } else { "minutes" };
    LocalizedText::new(
        format!("Too many attempts. Please try again in {minutes} {unit}."),
        format!("操作の回数が多すぎます。{minutes}分後にもう一度お試しください。"),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_is_rounded_up_to_minutes() {
        let describe_seconds = |seconds| describe_retry_delay(Duration::from_secs(seconds)).english;

        assert_eq!(describe_seconds(12), "Too many attempts. Please try again in 1 minute.");
        assert_eq!(describe_seconds(61), "Too many attempts. Please try again in 2 minutes.");
    }
}
