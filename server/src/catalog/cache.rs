//! Keeps full catalogs and deltas serialized and compressed, and builds each once per change.

use std::time::Duration;

use anyhow::Context;
use moka::future::Cache;
use moka::ops::compute::Op;
use moka::policy::EvictionPolicy;

use super::build_runtime::BuildRuntime;
use super::encoding::EncodedCatalog;
use crate::error::ApiResult;
use crate::ids::EventId;

const MAX_CACHE_BYTES: u64 = 128 * 1024 * 1024;
const MAX_DELTA_CACHE_BYTES: u64 = 16 * 1024 * 1024;
/// Approximates the size of a cache entry without content, so that such entries are bounded too.
const EMPTY_ENTRY_BYTES: u32 = 256;

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct DeltaKey {
    pub event_id: EventId,
    pub since_version: i32,
    pub minimum_version: i32,
}

pub struct CatalogCache {
    /// Keyed by event rather than by version, so that frequent changes cause one build at a time.
    entries: Cache<EventId, EncodedCatalog>,
    /// `None` records that the changes are too many for a delta.
    deltas: Cache<DeltaKey, Option<EncodedCatalog>>,
    build_runtime: BuildRuntime,
}

impl CatalogCache {
    pub fn new() -> anyhow::Result<Self> {
        let entries = Cache::builder()
            .max_capacity(MAX_CACHE_BYTES)
            .weigher(|_, catalog: &EncodedCatalog| catalog.count_bytes())
            .eviction_policy(EvictionPolicy::lru())
            .build();
        let deltas = Cache::builder()
            .max_capacity(MAX_DELTA_CACHE_BYTES)
            .weigher(|_, delta: &Option<EncodedCatalog>| {
                delta.as_ref().map_or(EMPTY_ENTRY_BYTES, EncodedCatalog::count_bytes)
            })
            .eviction_policy(EvictionPolicy::lru())
            .build();
        Ok(Self { entries, deltas, build_runtime: BuildRuntime::new()? })
    }

    /// Returns the event's last built catalog, whatever its version, if it is younger than `max_age`.
    pub(super) async fn get_recent_catalog(
        &self,
        event_id: EventId,
        max_age: Duration,
    ) -> Option<EncodedCatalog> {
        self.entries.get(&event_id).await.filter(|catalog| catalog.built_at.elapsed() < max_age)
    }

    /// After a live update, many clients request the same delta at once. Only the first awaits `build`.
    pub(super) async fn get_or_build_delta(
        &self,
        key: DeltaKey,
        build: impl Future<Output = ApiResult<Option<EncodedCatalog>>>,
    ) -> ApiResult<Option<EncodedCatalog>> {
        if let Some(delta) = self.deltas.get(&key).await {
            return Ok(delta);
        }
        let computation = self.deltas.entry(key).and_try_compute_with(|entry| async move {
            if entry.is_some() { Ok(Op::Nop) } else { build.await.map(Op::Put) }
        });
        Ok(computation.await?.into_entry().context("the delta build left no cache entry")?.into_value())
    }

    /// Returns the event's catalog at `minimum_version` or later. Awaits `build` only if no earlier or
    /// concurrent call produced one.
    pub(super) async fn get_or_build_catalog(
        &self,
        event_id: EventId,
        minimum_version: i32,
        build: impl Future<Output = ApiResult<EncodedCatalog>> + Send + 'static,
    ) -> ApiResult<EncodedCatalog> {
        let is_current = move |catalog: &EncodedCatalog| catalog.version >= minimum_version;
        if let Some(catalog) = self.entries.get(&event_id).await.filter(is_current) {
            return Ok(catalog);
        }

        // A spawned task continues for the other waiters when this client disconnects.
        let entries = self.entries.clone();
        let task = self.build_runtime.handle.spawn(async move {
            let computation = entries.entry(event_id).and_try_compute_with(|entry| async move {
                if entry.is_some_and(|entry| is_current(entry.value())) {
                    return Ok(Op::Nop);
                }
                build.await.map(Op::Put)
            });
            computation.await
        });
        let result = task.await.context("the catalog build panicked")??;
        Ok(result.into_entry().context("the catalog build left no cache entry")?.into_value())
    }
}

#[cfg(test)]
mod tests {
    use std::sync::Arc;
    use std::sync::atomic::{AtomicUsize, Ordering};

    use bytes::Bytes;
    use futures_util::future::try_join_all;
    use tokio::sync::oneshot;

    use super::*;
    use crate::error::ApiError;

    const EVENT_ID: EventId = EventId(1);

    async fn build_version(version: i32) -> ApiResult<EncodedCatalog> {
        tokio::task::yield_now().await;
        Ok(EncodedCatalog::new(version, Bytes::new(), 0))
    }

    #[actix_web::test]
    async fn concurrent_requests_after_a_change_build_once() {
        let cache = CatalogCache::new().unwrap();
        cache.get_or_build_catalog(EVENT_ID, 1, build_version(1)).await.unwrap();
        let build_count = Arc::new(AtomicUsize::new(0));

        let requests = (0..200).map(|_| {
            let build_count = build_count.clone();
            cache.get_or_build_catalog(EVENT_ID, 2, async move {
                build_count.fetch_add(1, Ordering::SeqCst);
                build_version(2).await
            })
        });
        let catalogs = try_join_all(requests).await.unwrap();

        assert_eq!(build_count.load(Ordering::SeqCst), 1);
        assert!(catalogs.iter().all(|catalog| catalog.version == 2));
    }

    #[actix_web::test]
    async fn concurrent_requests_for_one_delta_build_it_once() {
        let cache = CatalogCache::new().unwrap();
        let key = DeltaKey { event_id: EVENT_ID, since_version: 1, minimum_version: 2 };
        let build_count = AtomicUsize::new(0);

        let requests = (0..200).map(|_| {
            cache.get_or_build_delta(key, async {
                build_count.fetch_add(1, Ordering::SeqCst);
                build_version(2).await.map(Some)
            })
        });
        try_join_all(requests).await.unwrap();

        assert_eq!(build_count.load(Ordering::SeqCst), 1);
    }

    #[actix_web::test]
    async fn catalog_older_than_max_age_is_not_recent() {
        let cache = CatalogCache::new().unwrap();
        cache.get_or_build_catalog(EVENT_ID, 1, build_version(1)).await.unwrap();

        assert!(cache.get_recent_catalog(EVENT_ID, Duration::ZERO).await.is_none());
    }

    #[actix_web::test]
    async fn build_survives_the_cancellation_of_its_request() {
        let cache = CatalogCache::new().unwrap();
        let (started_sender, started_receiver) = oneshot::channel();
        let (resume_sender, resume_receiver) = oneshot::channel();
        let paused_build = async move {
            started_sender.send(()).unwrap();
            resume_receiver.await.unwrap();
            build_version(1).await
        };

        tokio::select! {
            _ = cache.get_or_build_catalog(EVENT_ID, 1, paused_build) => panic!("the paused build finished"),
            _ = started_receiver => {}
        }
        resume_sender.send(()).unwrap();

        assert_eq!(cache.get_or_build_catalog(EVENT_ID, 1, build_version(2)).await.unwrap().version, 1);
    }

    #[actix_web::test]
    async fn failed_build_is_retried_by_the_next_request() {
        let cache = CatalogCache::new().unwrap();
        assert!(cache.get_or_build_catalog(EVENT_ID, 1, async { Err(ApiError::Unavailable) }).await.is_err());

        assert_eq!(cache.get_or_build_catalog(EVENT_ID, 1, build_version(1)).await.unwrap().version, 1);
    }
}
