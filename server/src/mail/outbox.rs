//! Queries on `outgoing_mails`.

use std::collections::HashMap;

use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use itertools::Itertools;

use super::{MailContent, MailId};
use crate::bulk_insert::INSERT_CHUNK_SIZE;
use crate::error::ApiResult;
use crate::ids::UserId;
use crate::jobs::{self, Job};
use crate::language::Language;
use crate::schema::{outgoing_mails, users};
use crate::state::AppState;
use crate::users::UserRow;

const UNDELIVERED_MAIL_RETENTION: TimeDelta = TimeDelta::days(30);

#[derive(Insertable, Queryable, Selectable)]
#[diesel(table_name = outgoing_mails)]
pub struct OutgoingMail {
    pub user_id: UserId,
    pub recipient: String,
    pub language: Language,
    pub subject: String,
    pub body: String,
}

/// Enqueues a mail in the caller's transaction. Does nothing for a user without an email address.
pub fn enqueue_mail(connection: &mut PgConnection, user_id: UserId, content: MailContent) -> ApiResult<()> {
    enqueue_mails(connection, vec![(user_id, content)])
}

/// The bulk form of `enqueue_mail`, without a query per mail.
pub fn enqueue_mails(connection: &mut PgConnection, mails: Vec<(UserId, MailContent)>) -> ApiResult<()> {
    let recipients: Vec<UserRow> = users::table
        .filter(users::id.eq_any(mails.iter().map(|(user_id, _)| user_id)))
        .select(UserRow::as_select())
        .load(connection)?;
    let recipients_by_id: HashMap<UserId, UserRow> =
        recipients.into_iter().map(|user| (user.id, user)).collect();
    let rows = mails
        .iter()
        .filter_map(|(user_id, content)| compose_mail(recipients_by_id.get(user_id)?, content))
        .collect_vec();

    for chunk in rows.chunks(INSERT_CHUNK_SIZE) {
        let mail_ids: Vec<MailId> = diesel::insert_into(outgoing_mails::table)
            .values(chunk)
            .returning(outgoing_mails::id)
            .get_results(connection)?;
        let send_jobs = mail_ids.into_iter().map(|mail_id| Job::SendMail { mail_id }).collect_vec();
        jobs::enqueue_jobs(connection, &send_jobs)?;
    }
    Ok(())
}

fn compose_mail(user: &UserRow, content: &MailContent) -> Option<OutgoingMail> {
    let greeting = match user.language {
        Language::En => format!("Hello {},", user.display_name),
        Language::Ja => format!("{} 様", user.display_name),
    };
    Some(OutgoingMail {
        user_id: user.id,
        recipient: user.get_mail_address()?.to_owned(),
        language: user.language,
        // A subject can contain an event or circle name, and a header is one line.
        subject: content.subject.get(user.language).replace(char::is_control, " "),
        body: format!("{greeting}\n\n{}", content.body.get(user.language).trim_end()),
    })
}

/// Sends the mail and deletes its row. A missing row means that it was sent or that its user was erased.
pub async fn deliver_mail(state: &AppState, mail_id: MailId) -> ApiResult<()> {
    let row = outgoing_mails::table.find(mail_id);
    let mail = state
        .database
        .read(move |connection| Ok(row.select(OutgoingMail::as_select()).first(connection).optional()?))
        .await?;
    let Some(mail) = mail else {
        return Ok(());
    };
    state.mailer.send_mail(&mail).await?;
    state.database.write(move |connection| Ok(diesel::delete(row).execute(connection)?)).await?;
    Ok(())
}

/// Deletes mail whose job has exhausted its attempts.
pub async fn delete_undelivered_mails(state: &AppState) -> ApiResult<()> {
    let expired_rows =
        outgoing_mails::table.filter(outgoing_mails::created_at.lt(Utc::now() - UNDELIVERED_MAIL_RETENTION));
    state.database.write(move |connection| Ok(diesel::delete(expired_rows).execute(connection)?)).await?;
    Ok(())
}
