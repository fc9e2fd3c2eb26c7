//! A minimal SMTP server on loopback.

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpSocket};

/// Reserves a port that refuses connections until `TcpSocket::listen` is called.
pub fn bind_smtp_socket() -> TcpSocket {
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    socket
}

/// Serves one session and returns the message. Replies 550 to a recipient whose address contains `unknown`.
pub async fn serve_smtp_session(listener: &TcpListener) -> Option<String> {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await.unwrap();

    while let Some(command) = lines.next_line().await.unwrap().filter(|command| command != "DATA") {
        if command.starts_with("RCPT") && command.contains("unknown") {
            writer.write_all(format!("550 {command} rejected\r\n").as_bytes()).await.unwrap();
            return None;
        }
        writer.write_all(b"250 ok\r\n").await.unwrap();
    }
    writer.write_all(b"354 send the message\r\n").await.unwrap();

    let mut message_lines = Vec::new();
    while let Some(line) = lines.next_line().await.unwrap().filter(|line| line != ".") {
        message_lines.push(line);
    }
    writer.write_all(b"250 queued\r\n").await.unwrap();
    if lines.next_line().await.unwrap().is_some() {
        writer.write_all(b"221 closing\r\n").await.unwrap();
    }
    Some(message_lines.join("\r\n"))
}
