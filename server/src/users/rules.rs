//! The input rules that several account requests share. Lengths count code points.

use lettre::Address;
use validator::ValidationError;

use crate::language::LocalizedText;
use crate::validation::build_rule_error;

pub const MAX_DISPLAY_NAME_LENGTH: u64 = 40;
pub const MAX_EMAIL_LENGTH: u64 = 254;
pub const MIN_PASSWORD_LENGTH: u64 = 8;
pub const MAX_PASSWORD_LENGTH: u64 = 256;

/// The `email` rule accepts addresses that the mailer refuses, such as `hana..sato@example.com`.
pub fn validate_mail_recipient(email: &str) -> Result<(), ValidationError> {
    email.parse::<Address>().map_err(|_| ValidationError::new("email"))?;
    Ok(())
}

/// The `email` rule accepts a full-width domain, such as `example。com`, which lookups treat as another address.
pub fn validate_ascii_email(email: &str) -> Result<(), ValidationError> {
    if email.is_ascii() {
        return Ok(());
    }
    Err(build_rule_error(LocalizedText::new(
        "Enter the email address in half-width letters, numbers and symbols.",
        "メールアドレスは半角の英数字と記号で入力してください。",
    )))
}
