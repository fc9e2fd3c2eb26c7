//! `TestApp` and its builders. Each subject adds its builders in its own file, as `impl TestApp`.

mod app;
mod builders;
mod client;
mod database;
mod jobs;
pub mod smtp;

pub use self::app::TestApp;
pub use self::builders::{build_event_input, merge_json};
pub use self::client::{TestClient, TestResponse, TestUser};
