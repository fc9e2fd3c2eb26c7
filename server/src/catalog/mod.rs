//! The public catalog of an event, which is the same for every viewer.

pub mod versions;
