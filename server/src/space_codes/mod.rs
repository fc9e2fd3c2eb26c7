//! Resolves space codes, as people write them, to the spaces of a layout.

mod errors;
mod index;
mod parser;

#[cfg(test)]
mod round_trip_tests;
#[cfg(test)]
mod tests;

pub use self::index::{SpaceIndex, check_held_spaces};
pub use self::parser::WHOLE_TABLE_SIDE;

/// The most spaces that one participation can hold.
const MAX_HELD_SPACE_COUNT: usize = 20;
