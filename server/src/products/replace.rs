//! Replaces a product list, for its circle's owner or for the organizer who imported the circle.

use std::collections::HashSet;

use diesel::PgConnection;

use super::model::{Product, ProductInput, ProductList, ProductListInput, ProductValues};
use super::{errors, queries};
use crate::catalog::versions::record_participation_changes;
use crate::error::ApiResult;
use crate::ids::{ArtworkId, ParticipationId, ProductId, UserId};
use crate::media::{MediaKind, require_owned_media};
use crate::participations::ParticipationRow;

const SORT_ORDER_STEP: i32 = 10;

/// Each image of `list_input` must be in the current list or be an upload of `user_id`.
pub fn replace_products(
    connection: &mut PgConnection,
    user_id: UserId,
    participation: &ParticipationRow,
    list_input: &ProductListInput,
) -> ApiResult<Vec<Product>> {
    // This also serializes the write with other edits of the list and of the circle's artworks.
    record_participation_changes(connection, participation.event_id, &[participation.id])?;
    let ProductList { products: current_products, digest } =
        ProductList::new(queries::list_products(connection, &[participation.id])?);
    if list_input.expected_digest.as_ref().is_some_and(|expected_digest| *expected_digest != digest) {
        return Err(errors::product_list_changed());
    }

    let inputs = &list_input.products;
    check_references(
        inputs,
        &current_products,
        &queries::list_artwork_ids(connection, participation.circle_id)?,
    )?;

    let new_image_urls = inputs
        .iter()
        .filter(|input| !current_products.iter().any(|product| product.image_url == input.image_url))
        .filter_map(|input| input.image_url.as_ref());
    require_owned_media(connection, user_id, new_image_urls, MediaKind::Image)
        .map_err(|error| error.with_field("products"))?;

    queries::write_products(
        connection,
        participation.id,
        &build_rows(participation.id, inputs, &current_products),
    )?;
    queries::flag_adult_products(connection, participation.circle_id)?;
    queries::list_products(connection, &[participation.id])
}

fn check_references(
    inputs: &[ProductInput],
    current_products: &[Product],
    artwork_ids: &[ArtworkId],
) -> ApiResult<()> {
    let mut unused_ids: HashSet<ProductId> = current_products.iter().map(|product| product.id).collect();
    for (index, input) in inputs.iter().enumerate() {
        if input.id.is_some_and(|product_id| !unused_ids.remove(&product_id)) {
            return Err(errors::unknown_product(index));
        }
        if input.artwork_id.is_some_and(|artwork_id| !artwork_ids.contains(&artwork_id)) {
            return Err(errors::unknown_artwork(index));
        }
    }
    Ok(())
}

fn build_rows<'a>(
    participation_id: ParticipationId,
    inputs: &'a [ProductInput],
    current_products: &[Product],
) -> Vec<ProductValues<'a>> {
    let rows = (1..).zip(inputs).map(|(position, input)| {
        let current = current_products.iter().find(|product| Some(product.id) == input.id);
        ProductValues {
            id: input.id,
            participation_id,
            title: &input.title,
            price_yen: input.price_yen,
            image_url: input.image_url.as_deref(),
            artwork_id: input.artwork_id,
            adult: input.adult.unwrap_or(current.is_some_and(|product| product.adult)),
            sold_out: input.sold_out.unwrap_or(current.is_some_and(|product| product.sold_out)),
            sort_order: position * SORT_ORDER_STEP,
        }
    });
    rows.collect()
}
