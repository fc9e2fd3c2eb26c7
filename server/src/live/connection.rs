//! One client's WebSocket: its subscription and its heartbeat.

use std::sync::Arc;
use std::time::Duration;

use actix_ws::{AggregatedMessage, AggregatedMessageStream, CloseCode, Closed, Session};
use serde::Deserialize;
use tokio::sync::mpsc::{self, Sender};
use tokio::time::{Instant, interval_at, timeout};

use super::hub::{LiveHub, ServerMessage, Subscription, Topic};
use crate::auth::authenticate_token;
use crate::error::ApiError;
use crate::ids::{EventId, UserId};
use crate::state::AppState;

const MAX_SUBSCRIBED_EVENTS: usize = 100;
const MAX_QUEUED_MESSAGES: usize = 32;
/// Below the 60 s after which common reverse proxies close an idle connection.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const CLIENT_TIMEOUT: Duration = Duration::from_secs(70);
/// Bounds how long a revoked session keeps receiving its user's updates.
const REAUTHENTICATION_INTERVAL: Duration = Duration::from_mins(10);

/// `Err` ends the connection with that code.
type ConnectionResult<T = ()> = Result<T, CloseCode>;

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionRequest {
    token: Option<String>,
    event_ids: Vec<EventId>,
}

struct Connection {
    state: Arc<AppState>,
    hub: Arc<LiveHub>,
    session: Session,
    update_sender: Sender<ServerMessage>,
    request: SubscriptionRequest,
    subscription: Option<Subscription>,
    authenticated_at: Instant,
    last_received_at: Instant,
}

pub async fn serve_connection(
    state: Arc<AppState>,
    hub: Arc<LiveHub>,
    session: Session,
    mut messages: AggregatedMessageStream,
) {
    let now = Instant::now();
    let mut heartbeat = interval_at(now + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    let (update_sender, mut updates) = mpsc::channel(MAX_QUEUED_MESSAGES);
    let mut lost_updates = hub.watch_lost_updates();
    let mut connection = Connection {
        state,
        hub,
        session,
        update_sender,
        request: SubscriptionRequest::default(),
        subscription: None,
        authenticated_at: now,
        last_received_at: now,
    };

    let close_code = loop {
        let result = tokio::select! {
            message = messages.recv() => match message {
                Some(Ok(message)) => connection.handle_message(message).await,
                Some(Err(_)) => Err(CloseCode::Policy),
                None => Err(CloseCode::Normal),
            },
            Some(update) = updates.recv() => connection.send_message(update).await,
            // A client refreshes everything when it reconnects.
            _ = lost_updates.changed() => Err(CloseCode::Restart),
            _ = heartbeat.tick() => connection.handle_heartbeat().await,
        };
        if let Err(close_code) = result {
            break close_code;
        }
    };
    // This fails only if the client is already gone.
    let _ = send_with_timeout(connection.session.close(Some(close_code.into()))).await;
}

impl Connection {
    async fn handle_message(&mut self, message: AggregatedMessage) -> ConnectionResult {
        self.last_received_at = Instant::now();
        match message {
            AggregatedMessage::Text(text) => {
                self.request = parse_request(&text).ok_or(CloseCode::Policy)?;
                self.renew_subscription().await?;
                self.send_message(ServerMessage::Subscribed).await
            }
            AggregatedMessage::Ping(bytes) => send_with_timeout(self.session.pong(&bytes)).await,
            AggregatedMessage::Pong(_) => Ok(()),
            AggregatedMessage::Binary(_) => Err(CloseCode::Policy),
            AggregatedMessage::Close(_) => Err(CloseCode::Normal),
        }
    }

    async fn handle_heartbeat(&mut self) -> ConnectionResult {
        if self.last_received_at.elapsed() > CLIENT_TIMEOUT {
            return Err(CloseCode::Away);
        }
        if self.authenticated_at.elapsed() > REAUTHENTICATION_INTERVAL {
            self.renew_subscription().await?;
        }
        send_with_timeout(self.session.ping(&[])).await
    }

    async fn renew_subscription(&mut self) -> ConnectionResult {
        let user_topic = self.find_user_id().await?.map(Topic::User);
        let topics = self.request.event_ids.iter().copied().map(Topic::Event).chain(user_topic).collect();
        self.subscription = Some(self.hub.add_subscription(topics, &self.update_sender));
        self.authenticated_at = Instant::now();
        Ok(())
    }

    /// An invalid token counts as signed out: the client learns of it from its next HTTP request.
    async fn find_user_id(&self) -> ConnectionResult<Option<UserId>> {
        let Some(token) = &self.request.token else {
            return Ok(None);
        };
        match authenticate_token(&self.state, token).await {
            Ok(user) => Ok(Some(user.id)),
            Err(ApiError::Unauthorized) => Ok(None),
            Err(_) => Err(CloseCode::Again),
        }
    }

    async fn send_message(&mut self, message: ServerMessage) -> ConnectionResult {
        let text = serde_json::to_string(&message).map_err(|_| CloseCode::Error)?;
        send_with_timeout(self.session.text(text)).await
    }
}

fn parse_request(text: &str) -> Option<SubscriptionRequest> {
    let request: SubscriptionRequest = serde_json::from_str(text).ok()?;
    (request.event_ids.len() <= MAX_SUBSCRIBED_EVENTS).then_some(request)
}

/// Sending blocks while the client does not read, and would otherwise suspend the heartbeat indefinitely.
async fn send_with_timeout(send: impl Future<Output = Result<(), Closed>>) -> ConnectionResult {
    match timeout(CLIENT_TIMEOUT, send).await {
        Ok(Ok(())) => Ok(()),
        Ok(Err(_)) | Err(_) => Err(CloseCode::Away),
    }
}
