use std::sync::{Arc, Mutex};

use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::task::JoinSet;
use url::Url;

const DEFAULT_POSTGRESQL_PORT: u16 = 5432;

/// A TCP proxy on loopback in front of a test database. It stops with the test's runtime.
pub struct DatabaseProxy {
    pub url: String,
    /// The forwarding tasks. `None` during an outage.
    connections: Arc<Mutex<Option<JoinSet<()>>>>,
}

impl DatabaseProxy {
    pub async fn new(database_url: &str) -> Self {
        let mut url = Url::parse(database_url).unwrap();
        let upstream = url.socket_addrs(|| Some(DEFAULT_POSTGRESQL_PORT)).expect("DATABASE_URL must use TCP");
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();

        let proxy = Self { url: url.into(), connections: Arc::new(Mutex::new(Some(JoinSet::new()))) };
        let connections = proxy.connections.clone();
        tokio::spawn(async move {
            loop {
                let (mut client, _) = listener.accept().await.unwrap();
                let upstream = upstream.clone();
                if let Some(tasks) = connections.lock().unwrap().as_mut() {
                    tasks.spawn(async move {
                        let mut server = TcpStream::connect(upstream.as_slice()).await.unwrap();
                        // Either side may reset the connection.
                        let _ = copy_bidirectional(&mut client, &mut server).await;
                    });
                }
            }
        });
        proxy
    }

    /// Closes the open connections without a message from PostgreSQL, and each new one at once.
    pub fn start_outage(&self) {
        *self.connections.lock().unwrap() = None;
    }

    pub fn end_outage(&self) {
        *self.connections.lock().unwrap() = Some(JoinSet::new());
    }
}
