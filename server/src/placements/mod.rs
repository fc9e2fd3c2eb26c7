//! Assigns spaces to participations and publishes the result.

mod claims;
mod errors;
mod queries;
mod records;

pub use self::claims::SpaceClaims;
pub use self::errors::describe_repeated_circle;
pub use self::queries::{Assignment, write_assignments};
pub use self::records::{
    CircleListing, ParticipationRecord, ParticipationSummary, SpaceIdSet, StoredParticipation,
    load_participation_records,
};
