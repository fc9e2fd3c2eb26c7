use diesel::prelude::*;
use diesel::upsert::excluded;

use super::model::{Product, ProductValues};
use crate::error::ApiResult;
use crate::ids::{ArtworkId, CircleId, ParticipationId, ProductId};
use crate::schema::{artwork_images, artworks, participations, products};

/// Lists the products of `participation_ids`, by participation and then in the circle's order.
pub fn list_products(
    connection: &mut PgConnection,
    participation_ids: &[ParticipationId],
) -> ApiResult<Vec<Product>> {
    Ok(products::table
        .filter(products::participation_id.eq_any(participation_ids))
        .order((products::participation_id, products::sort_order))
        .select(Product::as_select())
        .load(connection)?)
}

/// Flags each product of a circle that links an adult artwork or uses one of its images.
/// The caller records the catalog change.
pub fn flag_adult_products(connection: &mut PgConnection, circle_id: CircleId) -> ApiResult<()> {
    let participation_ids =
        participations::table.filter(participations::circle_id.eq(circle_id)).select(participations::id);
    let adult_artworks = artworks::table.filter(artworks::circle_id.eq(circle_id)).filter(artworks::adult);
    let links_adult_artwork = products::artwork_id.eq_any(adult_artworks.select(artworks::id.nullable()));
    let uses_adult_image = products::image_url
        .eq_any(adult_artworks.inner_join(artwork_images::table).select(artwork_images::url.nullable()));
    diesel::update(products::table)
        .filter(products::participation_id.eq_any(participation_ids))
        .filter(products::adult.eq(false))
        .filter(links_adult_artwork.or(uses_adult_image))
        .set(products::adult.eq(true))
        .execute(connection)?;
    Ok(())
}

pub(super) fn list_artwork_ids(
    connection: &mut PgConnection,
    circle_id: CircleId,
) -> ApiResult<Vec<ArtworkId>> {
    Ok(artworks::table.filter(artworks::circle_id.eq(circle_id)).select(artworks::id).load(connection)?)
}

pub(super) fn find_participation_id(
    connection: &mut PgConnection,
    product_id: ProductId,
) -> ApiResult<ParticipationId> {
    Ok(products::table.find(product_id).select(products::participation_id).first(connection)?)
}

/// Makes `rows` the only products of `participation_id`.
pub(super) fn write_products(
    connection: &mut PgConnection,
    participation_id: ParticipationId,
    rows: &[ProductValues],
) -> ApiResult<()> {
    diesel::delete(products::table)
        .filter(products::participation_id.eq(participation_id))
        .filter(products::id.ne_all(rows.iter().filter_map(|row| row.id)))
        .execute(connection)?;
    if rows.is_empty() {
        return Ok(());
    }
    diesel::insert_into(products::table)
        .values(rows)
        .on_conflict(products::id)
        .do_update()
        .set((
            products::title.eq(excluded(products::title)),
            products::price_yen.eq(excluded(products::price_yen)),
            products::image_url.eq(excluded(products::image_url)),
            products::artwork_id.eq(excluded(products::artwork_id)),
            products::adult.eq(excluded(products::adult)),
            products::sold_out.eq(excluded(products::sold_out)),
            products::sort_order.eq(excluded(products::sort_order)),
        ))
        .execute(connection)?;
    Ok(())
}

pub(super) fn update_sold_out(
    connection: &mut PgConnection,
    product_id: ProductId,
    sold_out: bool,
) -> ApiResult<Product> {
    Ok(diesel::update(products::table.find(product_id))
        .set(products::sold_out.eq(sold_out))
        .returning(Product::as_returning())
        .get_result(connection)?)
}
