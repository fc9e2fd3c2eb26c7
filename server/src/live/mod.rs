//! Live updates: hints over a WebSocket that something changed. Correctness never depends on them.

mod updates;

pub use self::updates::{LiveUpdate, notify, notify_all};
