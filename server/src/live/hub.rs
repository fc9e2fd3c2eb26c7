//! Routes updates to the connections of this process.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use serde::Serialize;
use tokio::sync::mpsc::Sender;
use tokio::sync::watch;
use uuid::Uuid;

use super::LiveUpdate;
use crate::ids::{ApplicationId, EventId, UserId};

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum Topic {
    Event(EventId),
    User(UserId),
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize)]
#[serde(tag = "type", rename_all = "camelCase", rename_all_fields = "camelCase")]
pub enum ServerMessage {
    Subscribed,
    Catalog { event_id: EventId },
    Checks { event_id: EventId },
    Application { application_id: ApplicationId },
    Messages,
}

/// The senders of each topic, by subscription ID.
type Subscribers = HashMap<Topic, HashMap<Uuid, Sender<ServerMessage>>>;

#[derive(Default)]
pub struct LiveHub {
    subscribers: Mutex<Subscribers>,
    lost_updates: watch::Sender<()>,
}

/// Unsubscribes when dropped.
pub struct Subscription {
    hub: Arc<LiveHub>,
    id: Uuid,
    topics: Vec<Topic>,
}

impl LiveHub {
    pub(super) fn add_subscription(
        self: &Arc<Self>,
        topics: Vec<Topic>,
        sender: &Sender<ServerMessage>,
    ) -> Subscription {
        let id = Uuid::new_v4();
        let mut subscribers = self.lock_subscribers();
        for topic in &topics {
            subscribers.entry(*topic).or_default().insert(id, sender.clone());
        }
        Subscription { hub: self.clone(), id, topics }
    }

    /// Returns the number of subscribers.
    pub(super) fn publish_update(&self, update: LiveUpdate) -> usize {
        let (topic, message) = match update {
            LiveUpdate::Catalog { event_id } => (Topic::Event(event_id), ServerMessage::Catalog { event_id }),
            LiveUpdate::Checks { user_id, event_id } => {
                (Topic::User(user_id), ServerMessage::Checks { event_id })
            }
            LiveUpdate::Application { user_id, application_id } => {
                (Topic::User(user_id), ServerMessage::Application { application_id })
            }
            LiveUpdate::Messages { user_id } => (Topic::User(user_id), ServerMessage::Messages),
        };
        let subscribers = self.lock_subscribers();
        let Some(senders) = subscribers.get(&topic) else { return 0 };
        for sender in senders.values() {
            // A client whose queue is full misses the message and delays nobody else.
            let _ = sender.try_send(message);
        }
        senders.len()
    }

    pub(super) fn report_lost_updates(&self) {
        self.lost_updates.send_replace(());
    }

    pub(super) fn watch_lost_updates(&self) -> watch::Receiver<()> {
        self.lost_updates.subscribe()
    }

    fn lock_subscribers(&self) -> MutexGuard<'_, Subscribers> {
        self.subscribers.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut subscribers = self.hub.lock_subscribers();
        for topic in &self.topics {
            let Some(senders) = subscribers.get_mut(topic) else { continue };
            senders.remove(&self.id);
            if senders.is_empty() {
                subscribers.remove(topic);
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use tokio::sync::mpsc;

    use super::*;

    const EVENT_ID: EventId = EventId(1);

    #[test]
    fn dropped_subscription_leaves_no_entry() {
        let hub = Arc::new(LiveHub::default());
        let (sender, _receiver) = mpsc::channel(1);

        drop(hub.add_subscription(vec![Topic::Event(EVENT_ID), Topic::Event(EVENT_ID)], &sender));

        assert!(hub.lock_subscribers().is_empty());
    }

    #[test]
    fn full_queue_does_not_affect_other_subscribers() {
        let hub = Arc::new(LiveHub::default());
        let (slow_sender, slow_receiver) = mpsc::channel(1);
        let (sender, receiver) = mpsc::channel(8);
        let _subscriptions =
            [&slow_sender, &sender].map(|sender| hub.add_subscription(vec![Topic::Event(EVENT_ID)], sender));

        for _ in 0..3 {
            hub.publish_update(LiveUpdate::Catalog { event_id: EVENT_ID });
        }

        assert_eq!(slow_receiver.len(), 1);
        assert_eq!(receiver.len(), 3);
    }
}
