//! The input rules that several account requests share. Lengths count code points.

pub const MAX_DISPLAY_NAME_LENGTH: u64 = 40;
pub const MAX_EMAIL_LENGTH: u64 = 254;
pub const MIN_PASSWORD_LENGTH: u64 = 8;
pub const MAX_PASSWORD_LENGTH: u64 = 256;
