//! Limits the rate of catalog updates, because each one causes a request from every subscriber.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use tokio::sync::Notify;
use tokio::task::JoinSet;
use tokio::time::sleep;

use super::{LiveHub, LiveUpdate};
use crate::ids::EventId;

/// After publishing an event's update, waits `delay_per_subscriber` for each subscriber of that event.
/// Updates that arrive meanwhile are merged into one, which is published afterwards.
pub struct CatalogPacer {
    hub: Arc<LiveHub>,
    delay_per_subscriber: Duration,
    pending_updates: HashMap<EventId, Arc<Notify>>,
    tasks: JoinSet<()>,
}

impl CatalogPacer {
    pub fn new(hub: Arc<LiveHub>, delay_per_subscriber: Duration) -> Self {
        Self { hub, delay_per_subscriber, pending_updates: HashMap::new(), tasks: JoinSet::new() }
    }

    pub fn schedule_update(&mut self, event_id: EventId) {
        let pending_update = self.pending_updates.entry(event_id).or_insert_with(|| {
            let pending_update = Arc::new(Notify::new());
            let hub = self.hub.clone();
            self.tasks.spawn(publish_updates(
                hub,
                event_id,
                pending_update.clone(),
                self.delay_per_subscriber,
            ));
            pending_update
        });
        pending_update.notify_one();
    }
}

async fn publish_updates(
    hub: Arc<LiveHub>,
    event_id: EventId,
    pending_update: Arc<Notify>,
    delay_per_subscriber: Duration,
) {
    loop {
        pending_update.notified().await;
        let subscriber_count = hub.publish_update(LiveUpdate::Catalog { event_id });
        sleep(delay_per_subscriber * subscriber_count as u32).await;
    }
}

#[cfg(test)]
mod tests {
    use tokio::sync::mpsc::{self, Receiver};

    use super::*;
    use crate::live::hub::{ServerMessage, Subscription, Topic};

    const EVENT_ID: EventId = EventId(1);

    /// Returns once the only subscriber has received a first update.
    async fn start_delay(delay: Duration) -> (CatalogPacer, Receiver<ServerMessage>, Subscription) {
        let hub = Arc::new(LiveHub::default());
        let (sender, mut receiver) = mpsc::channel(8);
        let subscription = hub.add_subscription(vec![Topic::Event(EVENT_ID)], &sender);
        let mut pacer = CatalogPacer::new(hub, delay);
        pacer.schedule_update(EVENT_ID);
        receiver.recv().await.unwrap();
        (pacer, receiver, subscription)
    }

    #[actix_web::test]
    async fn update_is_withheld_during_the_delay() {
        let (mut pacer, receiver, _subscription) = start_delay(Duration::from_hours(1)).await;

        pacer.schedule_update(EVENT_ID);
        tokio::task::yield_now().await;

        assert_eq!(receiver.len(), 0);
    }

    #[actix_web::test]
    async fn withheld_update_is_published_after_the_delay() {
        let (mut pacer, mut receiver, _subscription) = start_delay(Duration::from_millis(10)).await;

        pacer.schedule_update(EVENT_ID);

        assert_eq!(receiver.recv().await, Some(ServerMessage::Catalog { event_id: EVENT_ID }));
    }
}
