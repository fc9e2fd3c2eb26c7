//! What the imports of layouts, circle lists, placements and statements share.

pub mod columns;
mod dry_run;
mod event_days;
mod event_editor;
mod plan_digest;
mod upload;

pub use self::dry_run::DryRunQuery;
pub use self::event_days::EventDays;
pub use self::event_editor::EventEditor;
pub use self::plan_digest::{PlanDigest, PlanQuery};
pub use self::upload::{FileBytes, Upload, UploadQuery};
