use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use validator::Validate;

use crate::digest::compute_digest;
use crate::ids::{ArtworkId, ParticipationId, ProductId};
use crate::schema::products;
use crate::validation::deserialize_trimmed;

// A shopping item copies a product's title and price, so these limits apply to it too.
pub const MAX_TITLE_LENGTH: u64 = 100;
pub const MAX_PRICE_YEN: i32 = 100_000;

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = products)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub id: ProductId,
    pub participation_id: ParticipationId,
    pub title: String,
    pub price_yen: i32,
    pub image_url: Option<String>,
    /// The artwork that serves as this product's sample.
    pub artwork_id: Option<ArtworkId>,
    pub adult: bool,
    pub sold_out: bool,
    pub sort_order: i32,
}

#[derive(Serialize, ToSchema)]
pub struct ProductList {
    pub products: Vec<Product>,
    /// Changes whenever `products` does.
    pub digest: String,
}

impl ProductList {
    pub fn new(products: Vec<Product>) -> Self {
        let digest = compute_digest(json!(products).to_string());
        Self { products, digest }
    }
}

/// A row to upsert. Without `id`, it is a new product.
#[derive(Insertable)]
#[diesel(table_name = products)]
pub struct ProductValues<'a> {
    pub id: Option<ProductId>,
    pub participation_id: ParticipationId,
    pub title: &'a str,
    pub price_yen: i32,
    pub image_url: Option<&'a str>,
    pub artwork_id: Option<ArtworkId>,
    pub adult: bool,
    pub sold_out: bool,
    pub sort_order: i32,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductInput {
    /// The product of this list to update, which keeps its ID for attendees' shopping lists. Omit it to add one.
    pub id: Option<ProductId>,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 1, max = MAX_TITLE_LENGTH))]
    pub title: String,
    #[validate(range(min = 0, max = MAX_PRICE_YEN))]
    pub price_yen: i32,
    pub image_url: Option<String>,
    pub artwork_id: Option<ArtworkId>,
    /// Unchanged if omitted. Always true while the product links an adult artwork or uses one of its images.
    pub adult: Option<bool>,
    /// Unchanged if omitted.
    pub sold_out: Option<bool>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductListInput {
    /// The whole list, in order. An omitted product is deleted.
    #[validate(length(max = 100), nested)]
    pub products: Vec<ProductInput>,
    /// The `digest` of the list that `products` is based on. If the stored list differs, the request fails with
    /// 409 `product_list_changed`.
    pub expected_digest: Option<String>,
}
