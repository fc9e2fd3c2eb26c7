//! Outgoing mail: stored in the transaction that causes it, then delivered by a job.

mod mailer;
mod outbox;

pub use self::mailer::Mailer;
pub use self::outbox::{delete_undelivered_mails, deliver_mail, enqueue_mail, enqueue_mails};
use crate::define_id;
use crate::language::LocalizedText;

define_id!(MailId);

/// Plain text without greeting or signature, which are added in the recipient's language.
#[derive(Clone, Debug)]
pub struct MailContent {
    pub subject: LocalizedText,
    pub body: LocalizedText,
}
