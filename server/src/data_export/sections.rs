//! The queries of the export. Each names its columns, so that a new column is never exported by accident.

use std::collections::BTreeMap;

use anyhow::Context;
use diesel::prelude::*;
use diesel::sql_types::{Jsonb, Uuid};
use heck::ToLowerCamelCase;
use serde_json::{Map, Value};

use crate::error::ApiResult;
use crate::ids::UserId;

pub type Sections = BTreeMap<&'static str, Vec<Map<String, Value>>>;

/// `$1` is the user's ID.
const SECTION_QUERIES: &[(&str, &str)] = &[
    ("sessions", "SELECT created_at, expires_at FROM sessions WHERE user_id = $1 ORDER BY created_at"),
    ("socialIdentities", "SELECT issuer, subject FROM social_identities WHERE user_id = $1"),
    (
        "ageConfirmations",
        "SELECT adult_confirmed_at AS confirmed_at FROM users WHERE id = $1 AND adult_confirmed_at IS NOT NULL",
    ),
    (
        "checks",
        "SELECT events.name AS event_name, day, circles.name AS circle_name, checked, color_label, memo, visited
         FROM checks
         JOIN events ON events.id = checks.event_id
         JOIN participations ON participations.id = participation_id
         JOIN circles ON circles.id = circle_id
         WHERE user_id = $1 ORDER BY events.id, sort_order",
    ),
    (
        "shoppingItems",
        "SELECT events.name AS event_name, circles.name AS circle_name, title, price_yen, quantity,
             shopping_items.status, deleted
         FROM shopping_items
         JOIN events ON events.id = shopping_items.event_id
         JOIN participations ON participations.id = participation_id
         JOIN circles ON circles.id = circle_id
         WHERE user_id = $1 ORDER BY events.id, participation_id, title",
    ),
    (
        "circles",
        "SELECT name, name_kana, rep_name, rep_name_kana, genre, bio, links, icon_url
         FROM circles WHERE owner_user_id = $1",
    ),
    (
        "artworks",
        "SELECT title, description, video_url, adult, created_at,
             array(SELECT url FROM artwork_images WHERE artwork_id = artworks.id ORDER BY image_index)
                 AS image_urls
         FROM artworks JOIN circles ON circles.id = circle_id
         WHERE owner_user_id = $1 ORDER BY artworks.id",
    ),
    (
        "products",
        "SELECT events.name AS event_name, day, title, price_yen, image_url, adult, sold_out
         FROM products
         JOIN participations ON participations.id = participation_id
         JOIN events ON events.id = event_id
         JOIN circles ON circles.id = circle_id
         WHERE owner_user_id = $1 ORDER BY participation_id, sort_order",
    ),
    (
        "applications",
        "SELECT events.name AS event_name, applications.status, space_type, days, snapshot, cut_url,
             applications.genre, notes, terms_accepted, fee_yen, payment_ref, submitted_at, transfer_reported_at,
             paid_at, decided_at, cancelled_at, received_yen, refund_yen, refunded_at, refunded_yen
         FROM applications
         JOIN events ON events.id = event_id
         JOIN circles ON circles.id = circle_id
         WHERE owner_user_id = $1 ORDER BY applications.id",
    ),
    (
        "deposits",
        "SELECT deposit_date, amount_yen, payer
         FROM statement_rows
         JOIN applications ON applications.id = application_id
         JOIN circles ON circles.id = circle_id
         WHERE owner_user_id = $1 AND statement_rows.status IN ('confirmed', 'matched')
         ORDER BY statement_rows.id",
    ),
    (
        "messages",
        "SELECT circles.name AS circle_name, body, created_at
         FROM messages JOIN circles ON circles.id = circle_id
         WHERE author_user_id = $1 ORDER BY messages.id",
    ),
    (
        "replies",
        "SELECT reply_body AS body, replied_at AS created_at
         FROM messages JOIN circles ON circles.id = circle_id
         WHERE owner_user_id = $1 AND reply_body IS NOT NULL ORDER BY messages.id",
    ),
    (
        "blocks",
        "SELECT display_name, blocks.created_at
         FROM blocks JOIN users ON users.id = blocked_user_id
         WHERE blocker_user_id = $1 ORDER BY blocks.created_at",
    ),
    (
        "reports",
        "SELECT target_type, reason, details, created_at FROM reports WHERE reporter_user_id = $1 ORDER BY id",
    ),
    (
        "organizedEvents",
        "SELECT name FROM event_organizers JOIN events ON events.id = event_id WHERE user_id = $1 ORDER BY id",
    ),
    (
        "statementMappings",
        "SELECT date_column, amount_column, payer_column, balance_column, row_id_column, account_column
         FROM statement_mappings WHERE organizer_user_id = $1",
    ),
    ("media", "SELECT url, kind, created_at FROM media WHERE owner_user_id = $1 ORDER BY created_at"),
];

#[derive(QueryableByName)]
struct JsonRow {
    #[diesel(sql_type = Jsonb)]
    columns: Value,
}

pub fn load_sections(connection: &mut PgConnection, user_id: UserId) -> ApiResult<Sections> {
    let mut sections = Sections::new();
    for (name, query) in SECTION_QUERIES {
        let rows: Vec<JsonRow> =
            diesel::sql_query(format!("SELECT to_jsonb(record) AS columns FROM ({query}) AS record"))
                .bind::<Uuid, _>(user_id)
                .load(connection)?;
        sections.insert(name, rows.iter().map(convert_to_camel_case).collect::<ApiResult<_>>()?);
    }
    Ok(sections)
}

fn convert_to_camel_case(row: &JsonRow) -> ApiResult<Map<String, Value>> {
    let columns = row.columns.as_object().context("to_jsonb returned no object")?;
    Ok(columns.iter().map(|(name, value)| (name.to_lower_camel_case(), value.clone())).collect())
}
