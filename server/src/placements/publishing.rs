use chrono::TimeDelta;
use diesel::PgConnection;
use itertools::Itertools;

use super::assignment::record_public_changes;
use super::model::PublicationReport;
use super::records::{RecordScope, load_participation_records};
use super::{ParticipationRecord, queries};
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::language::LocalizedText;
use crate::mail::{MailContent, enqueue_mails};

/// Adds the placed participations to the catalog, and mails each circle whose space is new since its last mail.
/// The caller holds the event's row lock.
pub fn publish_event_placements(
    connection: &mut PgConnection,
    event: &EventRow,
    include_unplaced: bool,
) -> ApiResult<PublicationReport> {
    let records = load_participation_records(connection, event.id, RecordScope::Active)?;
    let published_records = records
        .iter()
        .filter(|record| !record.participation.published && (include_unplaced || !record.spaces.is_empty()))
        .collect_vec();
    let published_ids = published_records.iter().map(|record| record.participation.id).collect_vec();
    record_public_changes(connection, event.id, &published_records)?;
    queries::mark_published(connection, &published_ids)?;

    let records_by_owner =
        records.iter().filter_map(|record| Some((record.owner_user_id?, record))).into_group_map();
    let mails = records_by_owner
        .into_iter()
        .filter(|(_, circle_records)| circle_records.iter().any(|record| record.is_mail_pending()))
        .map(|(user_id, circle_records)| (user_id, compose_space_mail(event, circle_records)))
        .collect_vec();
    let mailed_circle_count = mails.len();
    enqueue_mails(connection, mails)?;
    queries::store_mailed_space_codes(connection, records.iter().filter(|record| record.is_mail_pending()))?;

    let unplaced_count = records.iter().filter(|record| record.spaces.is_empty()).count();
    Ok(PublicationReport { published_count: published_ids.len(), mailed_circle_count, unplaced_count })
}

/// `records` are one circle's participations, at least one.
fn compose_space_mail(event: &EventRow, mut records: Vec<&ParticipationRecord>) -> MailContent {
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
    let date = event.start_date + TimeDelta::days(i64::from(day) - 1);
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
