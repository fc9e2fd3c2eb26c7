use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::NonNullArray;
use crate::ids::{CircleId, UserId};
use crate::schema::circles;

#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = circles)]
#[serde(rename_all = "camelCase")]
pub struct Circle {
    pub id: CircleId,
    /// Null for a circle that an organizer imported.
    pub owner_user_id: Option<UserId>,
    pub name: String,
    pub name_kana: String,
    pub rep_name: String,
    pub rep_name_kana: String,
    pub genre: String,
    pub bio: String,
    #[diesel(deserialize_as = NonNullArray<String>)]
    pub links: Vec<String>,
    pub icon_url: Option<String>,
}

impl Circle {
    /// False for a signed-out viewer, whose `user_id` is `None` like the owner of an imported circle.
    pub fn is_owned_by(&self, user_id: Option<UserId>) -> bool {
        user_id.is_some() && self.owner_user_id == user_id
    }
}

/// The genre of a circle's application to an event replaces that of its profile. `application_genre` can be empty
/// if the event lists no genres, and `profile_genre` then applies.
pub fn choose_event_genre<T: AsRef<str>>(application_genre: Option<T>, profile_genre: T) -> T {
    application_genre.filter(|genre| !genre.as_ref().is_empty()).unwrap_or(profile_genre)
}
