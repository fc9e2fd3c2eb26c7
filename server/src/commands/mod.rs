//! The subcommands of the binary.

pub mod create_admin;
pub mod serve;
