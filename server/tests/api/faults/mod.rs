//! Faults of real server processes. The `TestApp` on the same database arranges and inspects the state.

mod database_outage;
mod database_proxy;
mod killed_process;
mod table_lock;
mod two_processes;
