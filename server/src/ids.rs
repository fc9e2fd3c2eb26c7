//! One ID type per table, so that the compiler rejects an ID of the wrong kind.

use uuid::Uuid;

/// Defines an ID newtype over `i32`, or over the given type.
#[macro_export]
macro_rules! define_id {
    ($name:ident) => {
        $crate::define_id!($name, i32);
    };
    ($name:ident, $inner:ident) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
        // The newtype is transparent in JSON, OpenAPI and SQL.
        #[derive(
            serde::Serialize, serde::Deserialize, utoipa::ToSchema, diesel_derive_newtype::DieselNewType,
        )]
        #[serde(transparent)]
        pub struct $name(pub $inner);

        impl std::fmt::Display for $name {
            fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
                std::fmt::Display::fmt(&self.0, formatter)
            }
        }

        impl std::str::FromStr for $name {
            type Err = <$inner as std::str::FromStr>::Err;

            fn from_str(text: &str) -> Result<Self, Self::Err> {
                text.parse().map(Self)
            }
        }
    };
}

define_id!(UserId, Uuid);
define_id!(SessionId, Uuid);
define_id!(EventId);
define_id!(SpaceId);
define_id!(LandmarkId);
define_id!(CircleId);
define_id!(ParticipationId);
define_id!(ProductId);
define_id!(ArtworkId);
define_id!(ApplicationId);
