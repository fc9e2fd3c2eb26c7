//! Caches each event's circle count, because counting scans all of its participations.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use diesel::dsl::count_star;
use diesel::prelude::*;

use super::{Event, EventRow};
use crate::catalog::is_listed;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::schema::participations;

#[derive(Default)]
pub struct CircleCounts {
    entries: Mutex<HashMap<EventId, CountEntry>>,
}

struct CountEntry {
    catalog_version: i32,
    circle_count: i64,
}

impl CircleCounts {
    pub fn build_event(&self, connection: &mut PgConnection, row: EventRow) -> ApiResult<Event> {
        Ok(self.build_events(connection, vec![row])?.remove(0))
    }

    /// Adds the circle count to each of `rows`, with one query for those whose catalog version changed.
    pub fn build_events(&self, connection: &mut PgConnection, rows: Vec<EventRow>) -> ApiResult<Vec<Event>> {
        let mut counts: HashMap<EventId, i64> =
            rows.iter().filter_map(|row| Some((row.id, self.get_count(row)?))).collect();
        let stale_ids: Vec<EventId> =
            rows.iter().map(|row| row.id).filter(|id| !counts.contains_key(id)).collect();
        if !stale_ids.is_empty() {
            counts.extend(count_circles(connection, &stale_ids)?);
        }

        let mut entries = self.lock_entries();
        let mut events = Vec::with_capacity(rows.len());
        for row in rows {
            let circle_count = counts.get(&row.id).copied().unwrap_or(0);
            entries.insert(row.id, CountEntry { catalog_version: row.catalog_version, circle_count });
            events.push(Event::new(row, circle_count));
        }
        Ok(events)
    }

    fn get_count(&self, row: &EventRow) -> Option<i64> {
        let entries = self.lock_entries();
        let entry = entries.get(&row.id)?;
        (entry.catalog_version == row.catalog_version).then_some(entry.circle_count)
    }

    fn lock_entries(&self) -> MutexGuard<'_, HashMap<EventId, CountEntry>> {
        self.entries.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

fn count_circles(connection: &mut PgConnection, event_ids: &[EventId]) -> ApiResult<Vec<(EventId, i64)>> {
    Ok(participations::table
        .filter(participations::event_id.eq_any(event_ids))
        .filter(is_listed())
        .group_by(participations::event_id)
        .select((participations::event_id, count_star()))
        .load(connection)?)
}
