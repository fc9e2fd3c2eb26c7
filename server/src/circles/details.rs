//! Assembles circle details and removes what the viewer may not see.

use std::collections::HashMap;

use diesel::PgConnection;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::{Circle, choose_event_genre, queries};
use crate::artworks::Artwork;
use crate::artworks::queries::list_artworks;
use crate::auth::Viewer;
use crate::blocks::queries::list_blocks_between;
use crate::error::ApiResult;
use crate::ids::{CircleId, EventId, UserId};
use crate::participations::PublicParticipation;
use crate::participations::queries::list_public_participations;
use crate::products::Product;
use crate::products::queries::list_products;

/// A circle, as one viewer sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CircleDetail {
    #[serde(flatten)]
    pub circle: Circle,
    /// The products at the requested event, by participation and then in the circle's order.
    pub products: Vec<Product>,
    /// Newest first.
    pub artworks: Vec<Artwork>,
    /// The number of adult artworks and product images that were omitted.
    pub withheld_adult_count: usize,
}

/// Returns those of `circle_ids` that are in the catalog of `event_id` or belong to the viewer. Without
/// `event_id`, any public catalog counts and no products are returned.
pub fn load_circle_details(
    connection: &mut PgConnection,
    viewer: &Viewer,
    circle_ids: &[CircleId],
    event_id: Option<EventId>,
) -> ApiResult<Vec<CircleDetail>> {
    let participations = list_public_participations(connection, circle_ids, event_id)?;
    let mut circles = queries::list_circles(connection, circle_ids)?;
    circles.retain(|circle| {
        circle.is_owned_by(viewer.get_user_id())
            || participations.iter().any(|row| row.circle_id == circle.id)
    });

    let event_participations = if event_id.is_some() { participations.as_slice() } else { &[] };
    let mut products_by_circle_id = load_products_by_circle_id(connection, event_participations)?;
    let visible_ids: Vec<CircleId> = circles.iter().map(|circle| circle.id).collect();
    let mut artworks_by_circle_id =
        list_artworks(connection, &visible_ids)?.into_iter().into_group_map_by(|artwork| artwork.circle_id);
    let blocks = load_blocks(connection, viewer, &circles)?;

    let details = circles.into_iter().map(|mut circle| {
        circle.genre =
            choose_event_genre(find_application_genre(circle.id, event_participations), circle.genre);
        let mut detail = CircleDetail {
            products: products_by_circle_id.remove(&circle.id).unwrap_or_default(),
            artworks: artworks_by_circle_id.remove(&circle.id).unwrap_or_default(),
            withheld_adult_count: 0,
            circle,
        };
        detail.apply_visibility_rules(viewer, &blocks);
        detail
    });
    Ok(details.collect())
}

fn load_products_by_circle_id(
    connection: &mut PgConnection,
    participations: &[PublicParticipation],
) -> ApiResult<HashMap<CircleId, Vec<Product>>> {
    let circle_ids_by_participation_id: HashMap<_, _> =
        participations.iter().map(|row| (row.id, row.circle_id)).collect();
    let products = list_products(connection, &circle_ids_by_participation_id.keys().copied().collect_vec())?;
    Ok(products
        .into_iter()
        .into_group_map_by(|product| circle_ids_by_participation_id[&product.participation_id]))
}

fn load_blocks(
    connection: &mut PgConnection,
    viewer: &Viewer,
    circles: &[Circle],
) -> ApiResult<Vec<(UserId, UserId)>> {
    let owner_ids: Vec<UserId> = circles.iter().filter_map(|circle| circle.owner_user_id).collect();
    match viewer.get_user_id() {
        Some(user_id) if !owner_ids.is_empty() => list_blocks_between(connection, user_id, &owner_ids),
        _ => Ok(Vec::new()),
    }
}

fn find_application_genre(circle_id: CircleId, participations: &[PublicParticipation]) -> Option<String> {
    participations.iter().find(|row| row.circle_id == circle_id)?.application_genre.clone()
}

impl CircleDetail {
    /// `blocks` holds (blocker, blocked) pairs.
    fn apply_visibility_rules(&mut self, viewer: &Viewer, blocks: &[(UserId, UserId)]) {
        if self.circle.is_owned_by(viewer.get_user_id()) {
            return;
        }
        if let (Some(viewer_id), Some(owner_id)) = (viewer.get_user_id(), self.circle.owner_user_id) {
            if blocks.contains(&(viewer_id, owner_id)) {
                self.withhold_profile();
                self.products.clear();
            }
            // Products stay: they are in the public catalog, so their absence would reveal the block.
            if blocks.contains(&(owner_id, viewer_id)) {
                self.withhold_profile();
            }
        }
        if viewer.0.as_ref().is_none_or(|user| user.adult_confirmed_at.is_none()) {
            self.withhold_adult_content();
        }
        for product in &mut self.products {
            product
                .artwork_id
                .take_if(|artwork_id| !self.artworks.iter().any(|artwork| artwork.id == *artwork_id));
        }
    }

    fn withhold_profile(&mut self) {
        self.circle.bio.clear();
        self.circle.links.clear();
        self.circle.icon_url = None;
        self.artworks.clear();
    }

    fn withhold_adult_content(&mut self) {
        self.withheld_adult_count = self.artworks.iter().filter(|artwork| artwork.adult).count();
        self.artworks.retain(|artwork| !artwork.adult);
        for product in self.products.iter_mut().filter(|product| product.adult && product.image_url.is_some())
        {
            product.image_url = None;
            self.withheld_adult_count += 1;
        }
    }
}
