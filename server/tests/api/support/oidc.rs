//! An OpenID Connect provider on loopback that issues whatever ID token a test builds.

use std::collections::HashMap;
use std::net::TcpListener;

use actix_web::dev::ServerHandle;
use actix_web::{App, HttpResponse, HttpServer, web};
use chrono::Utc;
use jsonwebtoken::{EncodingKey, Header};
use serde_json::{Value, json};
use url::Url;

use super::{TestApp, TestResponse, merge_json};

pub const CLIENT_SECRET: &str = "client-secret-0123456789abcdef0123";
const APP_REDIRECT_URI: &str = "meguri://social-sign-in";
/// The example pair of RFC 7636, appendix B.
const APP_CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const APP_CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

pub type QueryParameters = HashMap<String, String>;

/// A `TestApp` with one configured provider.
pub struct SocialTestApp {
    pub app: TestApp,
    pub provider: ServerHandle,
    issuer: String,
}

impl SocialTestApp {
    pub async fn new() -> Self {
        let (issuer, provider) = start_provider();
        let providers = json!([{
            "id": "mock", "name": "Mock ID", "issuer": issuer, "clientId": "meguri", "clientSecret": CLIENT_SECRET,
        }]);
        let app = TestApp::with_config(|config| {
            config.oidc.oidc_providers = Some(providers.to_string());
            config.oidc.oidc_redirect_uris = vec![APP_REDIRECT_URI.parse().unwrap()];
        });
        Self { app: app.await, provider, issuer }
    }

    pub async fn post_start(&self, overrides: Value) -> TestResponse {
        let defaults = json!({ "providerId": "mock", "redirectUri": APP_REDIRECT_URI, "codeChallenge": APP_CODE_CHALLENGE });
        self.app.anonymous.post("/auth/social/start", merge_json(defaults, overrides)).await
    }

    /// Returns the parameters of the authorization URL.
    pub async fn start_sign_in(&self) -> QueryParameters {
        parse_query(self.post_start(json!({})).await.expect_success()["authorizationUrl"].as_str().unwrap())
    }

    /// Signs valid claims for `authorization`, changed by `overrides`. A null removes the claim.
    pub fn build_id_token(&self, authorization: &QueryParameters, overrides: Value, secret: &str) -> String {
        let now = Utc::now().timestamp();
        let defaults = json!({
            "iss": self.issuer, "aud": "meguri", "sub": "subject-1", "nonce": authorization["nonce"],
            "iat": now, "exp": now + 3600, "email": "token@example.com", "email_verified": true,
        });
        let mut claims = merge_json(defaults, overrides);
        claims.as_object_mut().unwrap().retain(|_, value| !value.is_null());
        jsonwebtoken::encode(
            &Header::default(),
            &claims,
            &EncodingKey::from_secret(secret.as_bytes()).unwrap(),
        )
        .unwrap()
    }

    pub async fn send_callback(&self, authorization: &QueryParameters, parameter: &str) -> TestResponse {
        self.app
            .anonymous
            .get(&format!("/auth/social/callback?state={}&{parameter}", authorization["state"]))
            .await
    }

    /// Runs the browser's part of the flow and returns the URI at which the app is opened.
    pub async fn authorize_with(&self, claim_overrides: Value) -> String {
        let authorization = self.start_sign_in().await;
        let id_token = self.build_id_token(&authorization, claim_overrides, CLIENT_SECRET);
        self.send_callback(&authorization, &format!("code={id_token}"))
            .await
            .get_header("Location")
            .to_owned()
    }

    pub async fn exchange_code(&self, app_uri: &str, overrides: Value) -> TestResponse {
        let defaults = json!({ "code": parse_query(app_uri)["code"], "codeVerifier": APP_CODE_VERIFIER, "displayName": "Sora" });
        self.app.anonymous.post("/auth/social", merge_json(defaults, overrides)).await
    }

    /// Runs the whole flow and returns the signed-in user.
    pub async fn sign_in_with(&self, claim_overrides: Value) -> Value {
        let app_uri = self.authorize_with(claim_overrides).await;
        let session = self.exchange_code(&app_uri, json!({})).await.expect_success();
        self.app.anonymous.with_token(session["token"].as_str().unwrap()).get("/me").await.expect_success()
    }
}

fn parse_query(url: &str) -> QueryParameters {
    Url::parse(url).unwrap().query_pairs().into_owned().collect()
}

/// Returns the issuer and the server, whose worker stops with the test's runtime.
fn start_provider() -> (String, ServerHandle) {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let issuer = format!("http://{}", listener.local_addr().unwrap());
    let metadata = json!({
        "issuer": issuer,
        "authorization_endpoint": format!("{issuer}/authorize"),
        "token_endpoint": format!("{issuer}/token"),
        "userinfo_endpoint": format!("{issuer}/userinfo"),
        "jwks_uri": format!("{issuer}/jwks"),
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": ["HS256"],
    });
    let user_info = json!({ "sub": "subject-1", "email": "userinfo@example.com", "email_verified": true });
    let server = HttpServer::new(move || {
        App::new()
            .route("/.well-known/openid-configuration", build_json_route(metadata.clone()))
            .route("/jwks", build_json_route(json!({ "keys": [] })))
            .route("/userinfo", build_json_route(user_info.clone()))
            .route("/token", web::post().to(issue_tokens))
    });
    let server = server.workers(1).keep_alive(None).disable_signals().listen(listener).unwrap().run();
    let handle = server.handle();
    tokio::spawn(server);
    (issuer, handle)
}

fn build_json_route(body: Value) -> actix_web::Route {
    web::get().to(move || std::future::ready(HttpResponse::Ok().json(&body)))
}

/// The authorization code is the ID token itself, so the provider needs no state.
async fn issue_tokens(form: web::Form<QueryParameters>) -> HttpResponse {
    HttpResponse::Ok()
        .json(json!({ "access_token": "access", "token_type": "Bearer", "id_token": form["code"] }))
}
