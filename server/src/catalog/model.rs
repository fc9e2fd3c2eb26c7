use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::events::Event;
use crate::ids::{CircleId, ParticipationId, ProductId, SpaceId};
use crate::schema::{circles, products};
use crate::spaces::{Landmark, Space};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Catalog {
    pub event: Event,
    pub catalog_version: i32,
    pub layout_version: i32,
    /// If false, the lists hold only the changed participations, with their circles and all their products.
    pub full: bool,
    pub circles: Vec<CatalogCircle>,
    pub participations: Vec<CatalogParticipation>,
    /// Ordered by participation, then as the circle ordered them.
    pub products: Vec<CatalogProduct>,
    pub removed_participation_ids: Vec<ParticipationId>,
    /// In space order. Null in a delta whose layout is unchanged.
    pub spaces: Option<Vec<Space>>,
    /// Null in a delta whose layout is unchanged.
    pub landmarks: Option<Vec<Landmark>>,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = circles)]
#[serde(rename_all = "camelCase")]
pub struct CatalogCircle {
    pub id: CircleId,
    pub name: String,
    pub name_kana: String,
    pub rep_name: String,
    pub rep_name_kana: String,
    /// The genre of the circle's application to this event, else that of its profile.
    pub genre: String,
}

/// One circle on one day.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogParticipation {
    pub id: ParticipationId,
    pub circle_id: CircleId,
    /// 1 is the event's start date.
    pub day: i32,
    /// In space order. Empty until the circle is placed.
    pub space_ids: Vec<SpaceId>,
    pub cut_url: Option<String>,
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = products)]
#[serde(rename_all = "camelCase")]
pub struct CatalogProduct {
    pub id: ProductId,
    pub participation_id: ParticipationId,
    pub title: String,
    pub price_yen: i32,
    #[diesel(select_expression = products::artwork_id.is_not_null())]
    pub has_sample: bool,
    pub adult: bool,
    pub sold_out: bool,
}
