//! Resolves space codes, as people write them, to the spaces of a layout.

mod errors;
mod index;
mod parser;

#[cfg(test)]
mod tests;

pub use self::errors::describe_mixed_halls;
pub use self::index::SpaceIndex;
pub use self::parser::WHOLE_TABLE_SIDE;

/// The most spaces that one participation can hold.
pub const MAX_HELD_SPACE_COUNT: usize = 20;
