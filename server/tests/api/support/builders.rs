//! Builders for the records that most subjects need.

use diesel::prelude::*;
use meguri_server::auth::sessions::create_session;
use meguri_server::catalog::versions::{increment_catalog_version, record_layout_change};
use meguri_server::events::queries::{insert_event, update_event_status};
use meguri_server::events::{EventInput, EventStatus};
use meguri_server::ids::{CircleId, EventId, ParticipationId, SpaceId, UserId};
use meguri_server::language::Language;
use meguri_server::organizers::queries::insert_organizer;
use meguri_server::schema::{circles, participations, spaces};
use meguri_server::users::NewUser;
use meguri_server::users::queries::insert_user;
use serde_json::{Value, json};
use tokio::sync::OnceCell;
use uuid::Uuid;

use super::{TestApp, TestUser, merge_json};

pub const EVENT_TERMS: &str = "Follow the staff's instructions.";

/// The hash of `TestUser::PASSWORD`, computed once because Argon2 is slow by design.
static PASSWORD_HASH: OnceCell<String> = OnceCell::const_new();

/// Builds the `EventInput` of a two-day event whose application window is open.
pub fn build_event_input(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Summer Fair",
        "startDate": "2099-08-14",
        "endDate": "2099-08-15",
        "venueName": "Harbor Hall",
        "applicationsEnabled": true,
        "applyOpensAt": "2020-01-01T00:00:00Z",
        "applyClosesAt": "2099-06-30T15:00:00Z",
        "singleFeeYen": 7000,
        "doubleFeeYen": 14000,
        "cutWidth": 635,
        "cutHeight": 903,
        "genres": ["Manga", "Music"],
        "terms": EVENT_TERMS,
        "bankAccount": {
            "bankName": "Example Bank",
            "branchName": "Main Branch",
            "accountType": "ordinary",
            "accountNumber": "1234567",
            "accountHolder": "サマーフェア",
        },
        "paymentDeadline": "2099-07-07T15:00:00Z",
    });
    merge_json(defaults, overrides)
}

impl TestApp {
    pub async fn create_user(&self) -> TestUser {
        self.insert_signed_in_user(false).await
    }

    pub async fn create_administrator(&self) -> TestUser {
        self.insert_signed_in_user(true).await
    }

    pub async fn create_organizer(&self, event_id: EventId) -> TestUser {
        let user = self.create_user().await;
        self.run_query(move |connection| insert_organizer(connection, event_id, user.id)).await;
        user
    }

    /// Creates a published event from `build_event_input`.
    pub async fn create_event(&self) -> EventId {
        self.create_event_with(json!({})).await
    }

    /// `overrides` holds fields of `EventInput`, and optionally a `status` other than `published`.
    pub async fn create_event_with(&self, overrides: Value) -> EventId {
        let status: Option<EventStatus> = serde_json::from_value(overrides["status"].clone()).unwrap();
        let input: EventInput = serde_json::from_value(build_event_input(overrides)).unwrap();
        self.run_query(move |connection| {
            let event = insert_event(connection, &input, None)?;
            Ok(update_event_status(connection, event.id, status.unwrap_or(EventStatus::Published))?.id)
        })
        .await
    }

    pub async fn insert_circle(&self, name: &str, owner_user_id: Option<UserId>) -> CircleId {
        let values =
            (circles::name.eq(name.to_owned()), circles::owner_user_id.eq(owner_user_id.map(|id| id.0)));
        self.run_query(move |connection| {
            Ok(diesel::insert_into(circles::table)
                .values(values)
                .returning(circles::id)
                .get_result(connection)?)
        })
        .await
    }

    /// Inserts a published, unplaced participation.
    pub async fn insert_participation(
        &self,
        event_id: EventId,
        circle_id: CircleId,
        day: i32,
    ) -> ParticipationId {
        self.run_query(move |connection| {
            let values = (
                participations::event_id.eq(event_id),
                participations::circle_id.eq(circle_id),
                participations::day.eq(day),
                participations::published.eq(true),
                participations::catalog_version.eq(increment_catalog_version(connection, event_id)?),
            );
            Ok(diesel::insert_into(participations::table)
                .values(values)
                .returning(participations::id)
                .get_result(connection)?)
        })
        .await
    }

    /// Inserts the space `East A-<number><side>` for every day. `side` is `a` or `b`.
    pub async fn insert_space(&self, event_id: EventId, number: i32, side: &'static str) -> SpaceId {
        let sort_order = number * 2 + i32::from(side == "b");
        let values = (
            spaces::event_id.eq(event_id),
            spaces::hall.eq("East"),
            spaces::block.eq("A"),
            spaces::number.eq(number),
            spaces::side.eq(side),
            spaces::x.eq(f64::from(sort_order * 10)),
            spaces::y.eq(0.0),
            spaces::w.eq(10.0),
            spaces::h.eq(10.0),
            spaces::sort_order.eq(sort_order),
        );
        self.run_query(move |connection| {
            record_layout_change(connection, event_id)?;
            Ok(diesel::insert_into(spaces::table)
                .values(values)
                .returning(spaces::id)
                .get_result(connection)?)
        })
        .await
    }

    async fn insert_signed_in_user(&self, is_administrator: bool) -> TestUser {
        let state = self.data.state.clone();
        let hash_password = || state.password_hasher.hash_password(TestUser::PASSWORD.to_owned());
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        let new_user = NewUser {
            email: Some(email.clone()),
            password_hash: Some(PASSWORD_HASH.get_or_try_init(hash_password).await.unwrap().clone()),
            display_name: "Hana".to_owned(),
            language: Language::En,
            is_administrator,
        };
        let session = self
            .run_query(move |connection| {
                let user = insert_user(connection, &new_user)?;
                create_session(connection, &state.token_keys, user)
            })
            .await;
        TestUser {
            id: session.user.id,
            email,
            client: self.anonymous.with_token(&session.token),
            token: session.token,
        }
    }
}
