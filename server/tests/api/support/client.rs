//! Sends requests through the whole application, middleware included, without a socket.

use std::ops::Deref;
use std::rc::Rc;

use actix_web::http::header::HeaderMap;
use actix_web::test::{self, TestRequest};
use bytes::Bytes;
use futures_util::future::LocalBoxFuture;
use meguri_server::ids::UserId;
use meguri_server::routes::build_app;
use meguri_server::state::AppData;
use serde_json::Value;

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` unless the response is JSON.
    pub body: Value,
    pub bytes: Bytes,
}

impl TestResponse {
    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers.get(name).unwrap_or_else(|| panic!("response has no {name} header")).to_str().unwrap()
    }

    /// Returns the body of a request that a test depends on. Panics unless the status is 2xx.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "expected 2xx, got {}: {}", self.status, self.body);
        self.body
    }
}

#[derive(Clone)]
pub struct TestClient {
    /// A closure, because the type of an Actix service cannot be named.
    call_app: Rc<dyn Fn(TestRequest) -> LocalBoxFuture<'static, TestResponse>>,
    headers: Vec<(&'static str, String)>,
}

impl TestClient {
    pub async fn new(app_data: &AppData) -> Self {
        let service = Rc::new(test::init_service(build_app(app_data)).await);
        let call_app = move |request: TestRequest| -> LocalBoxFuture<'static, TestResponse> {
            let service = service.clone();
            Box::pin(async move {
                let response = test::call_service(&service, request.to_request()).await;
                let (status, headers) = (response.status().as_u16(), response.headers().clone());
                let bytes = test::read_body(response).await;
                TestResponse {
                    status,
                    headers,
                    body: serde_json::from_slice(&bytes).unwrap_or_default(),
                    bytes,
                }
            })
        };
        Self { call_app: Rc::new(call_app), headers: Vec::new() }
    }

    /// Returns a client that also sends this header with every request.
    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.push((name, value.to_owned()));
        client
    }

    pub fn with_token(&self, token: &str) -> Self {
        self.with_header("Authorization", &format!("Bearer {token}"))
    }

    pub async fn send_request(&self, mut request: TestRequest) -> TestResponse {
        for header in &self.headers {
            request = request.insert_header(header.clone());
        }
        (self.call_app)(request).await
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send_request(TestRequest::get().uri(path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send_request(TestRequest::post().uri(path).set_json(body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.send_request(TestRequest::put().uri(path).set_json(body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send_request(TestRequest::patch().uri(path).set_json(body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send_request(TestRequest::delete().uri(path)).await
    }
}

/// A signed-in user. Dereferences to a client that sends the user's token.
#[derive(Clone)]
pub struct TestUser {
    pub id: UserId,
    pub email: String,
    pub token: String,
    pub client: TestClient,
}

impl TestUser {
    pub const PASSWORD: &str = "correct horse battery";
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}
