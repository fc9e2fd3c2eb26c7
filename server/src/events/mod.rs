//! Events: the public list, and the organizers' settings.

mod bank_account;
mod errors;
mod guard;
mod input;
mod model;
pub mod queries;

pub use self::bank_account::{BankAccount, BankAccountType};
pub use self::guard::require_organizer;
pub use self::input::EventInput;
pub use self::model::{Event, EventRow, EventStatus};
