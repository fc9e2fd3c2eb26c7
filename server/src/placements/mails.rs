//! The text of the mail that announces a space.

use itertools::Itertools;

use super::ParticipationRecord;
use crate::events::{EventRow, compute_day_date};
use crate::language::LocalizedText;
use crate::mail::MailContent;

/// `records` are one circle's participations, at least one.
pub fn compose_space_mail(event: &EventRow, mut records: Vec<&ParticipationRecord>) -> MailContent {
    records.sort_by_key(|record| record.participation.day);
    let (event_name, circle_name) = (&event.name, &records[0].circle.name);
    let lines = records.iter().map(|record| describe_day(event, record)).collect_vec();
    let english_lines = lines.iter().map(|line| &line.english).join("\n");
    let japanese_lines = lines.iter().map(|line| &line.japanese).join("\n");

    let has_moved =
        records.iter().any(|record| record.is_mail_pending() && record.mailed_space_code.is_some());
    let subject = if has_moved {
        LocalizedText::new(
            format!("Your space at {event_name} has changed"),
            format!("【{event_name}】スペース変更のお知らせ"),
        )
    } else {
        LocalizedText::new(
            format!("Your space at {event_name}"),
            format!("【{event_name}】スペース決定のお知らせ"),
        )
    };
    let body = LocalizedText::new(
        format!(
            "Here is where {circle_name} will be at {event_name}.\n\n{english_lines}\n\n\
             Open Meguri to see your space on the map and to fill in your product list."
        ),
        format!(
            "「{event_name}」での「{circle_name}」のスペースをお知らせします。\n\n{japanese_lines}\n\n\
             Meguriアプリで、配置図の確認とお品書きの登録ができます。"
        ),
    );
    MailContent { subject, body }
}

fn describe_day(event: &EventRow, record: &ParticipationRecord) -> LocalizedText {
    let day = record.participation.day;
    let date = compute_day_date(event.start_date, day);
    let space_code = record.format_space_code();
    LocalizedText::new(
        format!(
            "Day {day} ({}): {}",
            date.format("%-d %B"),
            space_code.as_deref().unwrap_or("to be announced")
        ),
        format!("{day}日目（{}）：{}", date.format("%-m月%-d日"), space_code.as_deref().unwrap_or("未定")),
    )
}
