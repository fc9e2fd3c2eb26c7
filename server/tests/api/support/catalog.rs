//! Builders that change the public catalog directly and record the change as every writer does.

use diesel::prelude::*;
use meguri_server::catalog::versions::{increment_catalog_version, record_participation_changes};
use meguri_server::ids::{CircleId, EventId, ParticipationId};
use meguri_server::schema::{circles, participations};

use super::TestApp;

impl TestApp {
    /// Lists a new circle without an owner on day 1.
    pub async fn insert_listed_circle(&self, event_id: EventId, name: &str) -> ParticipationId {
        self.insert_participation(event_id, self.insert_circle(name, None).await, 1).await
    }

    /// Lists `circle_count` new circles on day 1, in one catalog version.
    pub async fn insert_listed_circles(
        &self,
        event_id: EventId,
        circle_count: usize,
    ) -> Vec<ParticipationId> {
        self.run_query(move |connection| {
            let catalog_version = increment_catalog_version(connection, event_id)?;
            let names: Vec<_> =
                (0..circle_count).map(|index| circles::name.eq(format!("Circle {index}"))).collect();
            let circle_ids: Vec<CircleId> = diesel::insert_into(circles::table)
                .values(names)
                .returning(circles::id)
                .get_results(connection)?;
            let build_row = |circle_id| {
                (
                    participations::event_id.eq(event_id),
                    participations::circle_id.eq(circle_id),
                    participations::day.eq(1),
                    participations::published.eq(true),
                    participations::catalog_version.eq(catalog_version),
                )
            };
            let rows: Vec<_> = circle_ids.into_iter().map(build_row).collect();
            Ok(diesel::insert_into(participations::table)
                .values(rows)
                .returning(participations::id)
                .get_results(connection)?)
        })
        .await
    }

    /// Runs `statements`, which change the participation or its products or spaces.
    pub async fn change_listing(
        &self,
        event_id: EventId,
        participation_id: ParticipationId,
        statements: &str,
    ) {
        self.execute_sql(statements).await;
        self.run_query(move |connection| {
            record_participation_changes(connection, event_id, &[participation_id])
        })
        .await;
    }

    pub async fn withdraw_listing(&self, event_id: EventId, participation_id: ParticipationId) {
        let statement = format!(
            "UPDATE participations SET withdrawn_at = '2026-01-01T00:00:00Z' WHERE id = {participation_id}"
        );
        self.change_listing(event_id, participation_id, &statement).await;
    }
}
