//! The real binary as a child process, on the database and directories of a `TestApp`.

use std::fs;
use std::process::{Child, Command};

use openidconnect::reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;
use tempfile::NamedTempFile;

use super::{TestApp, wait_until};

const LISTENING_PREFIX: &str = "listening on: ";

pub fn build_command(database_url: &str, arguments: &[&str]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_meguri-server"));
    command.env("DATABASE_URL", database_url).args(arguments);
    command
}

pub fn build_serve_command(app: &TestApp) -> Command {
    let config = &app.data.state.config;
    let mut command = build_command(&app.database.url, &["serve"]);
    command
        .env("JWT_SECRET", &config.jwt_secret)
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("PUBLIC_URL", "http://127.0.0.1")
        .env("MEDIA_DIRECTORY", &config.media_directory)
        .env("MAIL_DIRECTORY", config.mail_directory.as_ref().unwrap())
        .env("MAIL_FROM", "no-reply@example.com")
        .env("CONTACT_EMAIL", "support@example.com");
    command
}

/// Dropping it sends SIGKILL.
pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub fn spawn_command(command: &mut Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = command.env_remove("RUST_LOG").stderr(log_file.reopen().unwrap()).spawn().unwrap();
        Self { child, log_file }
    }

    pub fn send_sigkill(self) {
        drop(self);
    }

    /// Returns the whole log once it contains `text`.
    pub async fn wait_for_log(&self, text: &str) -> String {
        wait_until(text, async || self.read_log().contains(text)).await;
        self.read_log()
    }

    pub async fn wait_for_address(&self) -> String {
        let log = self.wait_for_log(LISTENING_PREFIX).await;
        log.split_once(LISTENING_PREFIX).unwrap().1.lines().next().unwrap().to_owned()
    }

    pub async fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let client = Client::builder().no_proxy().build().unwrap();
        client.request(method, format!("http://{}{path}", self.wait_for_address().await))
    }

    /// Returns the status and the body.
    pub async fn get_json(&self, path: &str) -> (u16, Value) {
        let response = self.build_request(Method::GET, path).await.send().await.unwrap();
        (response.status().as_u16(), serde_json::from_slice(&response.bytes().await.unwrap()).unwrap())
    }

    /// Returns the status.
    pub async fn post_json(&self, path: &str, token: &str, body: Value) -> u16 {
        let request = self.build_request(Method::POST, path).await.bearer_auth(token);
        let response = request.header("Content-Type", "application/json").body(body.to_string()).send();
        response.await.unwrap().status().as_u16()
    }

    fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
        // The test harness shows this for failed tests only.
        eprintln!("{}", self.read_log());
    }
}
