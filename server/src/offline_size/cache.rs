//! Caches the size of an event's cut thumbnails, which is the same for every viewer and scans every cut.

use moka::future::Cache;
use moka::policy::EvictionPolicy;

use super::queries::{FileTotals, sum_cut_thumbnails};
use crate::database::Database;
use crate::error::ApiResult;
use crate::ids::EventId;

const MAX_ENTRY_COUNT: u64 = 1000;

pub struct CutTotalsCache {
    /// Keyed by event and catalog version.
    entries: Cache<(EventId, i32), FileTotals>,
}

impl Default for CutTotalsCache {
    fn default() -> Self {
        Self {
            entries: Cache::builder()
                .max_capacity(MAX_ENTRY_COUNT)
                .eviction_policy(EvictionPolicy::lru())
                .build(),
        }
    }
}

impl CutTotalsCache {
    pub(super) async fn get_or_load_totals(
        &self,
        database: &Database,
        event_id: EventId,
        catalog_version: i32,
    ) -> ApiResult<FileTotals> {
        let key = (event_id, catalog_version);
        if let Some(totals) = self.entries.get(&key).await {
            return Ok(totals);
        }
        let totals = database.read(move |connection| sum_cut_thumbnails(connection, event_id)).await?;
        self.entries.insert(key, totals).await;
        Ok(totals)
    }
}
