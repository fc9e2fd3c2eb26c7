//! A server on a loopback port, and a WebSocket client for it.

use std::net::{SocketAddr, TcpStream};
use std::sync::{Arc, Mutex};
use std::time::{Duration, Instant};

use actix_web::{HttpServer, web};
use meguri_server::live::LiveListener;
use meguri_server::routes::build_app;
use meguri_server::state::AppData;
use serde_json::{Value, json};
use tungstenite::{Message, WebSocket};

use super::TestApp;

const READ_TIMEOUT: Duration = Duration::from_secs(60);

/// Shares only the database with its `TestApp`, as a second server process would.
pub struct LiveServer {
    address: SocketAddr,
    _listener: LiveListener,
}

pub struct LiveClient {
    socket: Arc<Mutex<WebSocket<TcpStream>>>,
}

impl TestApp {
    /// The server's workers stop with the test's runtime.
    pub async fn start_live_server(&self) -> LiveServer {
        let app_data = AppData::new(self.data.state.config.clone()).unwrap();
        let listener = LiveListener::start_forwarding(&self.database.url, app_data.live_hub.clone());
        let server = HttpServer::new(move || build_app(&app_data))
            .workers(1)
            .disable_signals()
            .bind("127.0.0.1:0")
            .unwrap();
        let address = server.addrs()[0];
        tokio::spawn(server.run());
        self.wait_for_live_listeners(1).await;
        LiveServer { address, _listener: listener }
    }

    pub async fn wait_for_live_listeners(&self, listener_count: usize) {
        let listeners = "pg_stat_activity
            WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%live_updates%'";
        self.wait_until_sql(&format!("(SELECT count(*) FROM {listeners}) = {listener_count}")).await;
    }
}

impl LiveServer {
    pub async fn connect_client(&self) -> LiveClient {
        LiveClient::new(self.address.to_string()).await
    }

    pub async fn connect_and_subscribe(&self, request: Value) -> LiveClient {
        let client = self.connect_client().await;
        client.replace_subscription(request).await;
        client
    }
}

impl LiveClient {
    pub async fn new(address: String) -> Self {
        let socket = web::block(move || {
            let stream = TcpStream::connect(&address).unwrap();
            stream.set_read_timeout(Some(READ_TIMEOUT)).unwrap();
            tungstenite::client(format!("ws://{address}/live"), stream).unwrap().0
        });
        Self { socket: Arc::new(Mutex::new(socket.await.unwrap())) }
    }

    pub async fn replace_subscription(&self, request: Value) {
        self.send_message(Message::text(request.to_string()));
        assert_eq!(self.receive_json().await, json!({ "type": "subscribed" }));
    }

    pub fn send_message(&self, message: Message) {
        self.socket.lock().unwrap().send(message).unwrap();
    }

    /// Returns the next message other than the server's heartbeat.
    pub async fn receive_message(&self) -> Message {
        let socket = self.socket.clone();
        let deadline = Instant::now() + READ_TIMEOUT;
        let message = web::block(move || {
            loop {
                let message = socket.lock().unwrap().read().unwrap();
                if !message.is_ping() {
                    return message;
                }
                assert!(Instant::now() < deadline, "no message within {READ_TIMEOUT:?}");
            }
        });
        message.await.unwrap()
    }

    pub async fn receive_close_code(&self) -> u16 {
        let Message::Close(Some(frame)) = self.receive_message().await else {
            panic!("expected a close frame")
        };
        frame.code.into()
    }

    pub async fn receive_json(&self) -> Value {
        serde_json::from_str(self.receive_message().await.to_text().unwrap()).unwrap()
    }
}
