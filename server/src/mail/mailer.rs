//! Sends mail to an SMTP server, or writes it to a directory.

use std::time::Duration;

use anyhow::{Context, bail};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncFileTransport, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;
use uuid::Uuid;

use super::outbox::OutgoingMail;
use crate::config::Config;
use crate::language::Language;

const SMTP_TIMEOUT: Duration = Duration::from_secs(60);

enum Transport {
    Smtp(AsyncSmtpTransport<Tokio1Executor>),
    Directory(AsyncFileTransport<Tokio1Executor>),
}

pub struct Mailer {
    transport: Transport,
    sender: Mailbox,
    contact: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            transport: build_transport(config)?,
            sender: config.mail_from.clone(),
            contact: config.contact_email.parse().context("CONTACT_EMAIL is not an email address")?,
        })
    }

    pub(super) async fn send_mail(&self, mail: &OutgoingMail) -> anyhow::Result<()> {
        let message = self.build_message(mail)?;
        match &self.transport {
            Transport::Smtp(transport) => send_by_smtp(transport, message).await,
            Transport::Directory(transport) => {
                transport.send(message).await.context("cannot write to MAIL_DIRECTORY")?;
                Ok(())
            }
        }
    }

    fn build_message(&self, mail: &OutgoingMail) -> anyhow::Result<Message> {
        let signature = match mail.language {
            Language::En => format!("Meguri\nContact: {}", self.contact.email),
            Language::Ja => format!("Meguri\nお問い合わせ: {}", self.contact.email),
        };
        Ok(Message::builder()
            .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain())))
            .from(self.sender.clone())
            .reply_to(self.contact.clone())
            .to(Mailbox::new(None, mail.recipient.parse().context("recipient is not an email address")?))
            .subject(&mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(format!("{}\n\n-- \n{signature}\n", mail.body))?)
    }
}

fn build_transport(config: &Config) -> anyhow::Result<Transport> {
    if let Some(smtp_url) = &config.smtp_url {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url);
        return Ok(Transport::Smtp(builder.context("SMTP_URL is not an SMTP URL")?.build()));
    }
    let directory = config.mail_directory.as_ref().context("SMTP_URL or MAIL_DIRECTORY is required")?;
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create MAIL_DIRECTORY {}", directory.display()))?;
    Ok(Transport::Directory(AsyncFileTransport::new(directory)))
}

async fn send_by_smtp(
    transport: &AsyncSmtpTransport<Tokio1Executor>,
    message: Message,
) -> anyhow::Result<()> {
    let result = timeout(SMTP_TIMEOUT, transport.send(message)).await.context("the SMTP server timed out")?;
    let Err(error) = result else {
        return Ok(());
    };
    // The text of an SMTP reply often repeats the recipient's address, which must not reach the log.
    if let Some(reply_code) = error.status() {
        bail!("the SMTP server replied with code {reply_code}");
    }
    Err(error).context("cannot reach the SMTP server")
}
