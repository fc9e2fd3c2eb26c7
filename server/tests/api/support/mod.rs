//! `TestApp` and its builders. Each subject adds its builders in its own file, as `impl TestApp`.

mod accounts;
mod app;
pub mod applications;
mod builders;
mod catalog;
pub mod circles;
mod client;
mod database;
pub mod images;
pub mod imports;
mod jobs;
mod json;
mod live;
pub mod locks;
pub mod media;
mod messages;
pub mod oidc;
pub mod openapi;
mod polling;
pub mod process;
mod refusals;
pub mod smtp;
pub mod videos;

pub use self::app::TestApp;
pub use self::builders::{EVENT_TERMS, build_event_input};
pub use self::client::{TestClient, TestResponse, TestUser};
pub use self::database::TestDatabase;
pub use self::json::{collect_field, merge_json};
pub use self::live::LiveClient;
pub use self::polling::wait_until;
