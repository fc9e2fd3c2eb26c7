//! The subcommands of the binary.

pub mod create_admin;
pub mod import_event;
pub mod serve;
