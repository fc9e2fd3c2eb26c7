//! `TestApp` and its builders. Each subject adds its builders in its own file, as `impl TestApp`.

mod app;
mod builders;
mod catalog;
mod client;
mod database;
mod jobs;
mod json;
mod live;
pub mod smtp;

pub use self::app::TestApp;
pub use self::builders::build_event_input;
pub use self::client::{TestClient, TestResponse, TestUser};
pub use self::database::TestDatabase;
pub use self::json::{collect_field, merge_json};
pub use self::live::LiveClient;
