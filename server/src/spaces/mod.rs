//! The spaces and landmarks of an event's layout.

mod codes;
#[cfg(test)]
pub mod fixtures;
mod model;
mod queries;

pub use self::codes::{format_space_code, format_space_codes};
pub use self::model::{Landmark, LandmarkKind, Space, SpaceRow};
pub use self::queries::{list_landmarks, list_placed_spaces, list_spaces};
