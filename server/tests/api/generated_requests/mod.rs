//! Sends every operation of openapi.json a valid example, then variants of it with one bad value each.

mod bad_values;
mod examples;
mod records;
mod request;

use std::collections::BTreeMap;

use self::records::{Records, Role};
use crate::support::openapi::list_operations;

/// These need an identity provider or a WebSocket, so their examples are refused after validation.
const OPERATIONS_WITHOUT_VALID_EXAMPLE: [&str; 4] =
    ["finish_social_sign_in", "handle_provider_callback", "open_live_connection", "start_social_sign_in"];

/// Returns a description of each request that got a 5xx response.
async fn find_server_errors(role: Role) -> Vec<String> {
    let records = Records::new().await;
    let mut failures = Vec::new();
    for operation in list_operations() {
        let example = records.examples.build_request(&operation);
        // Without a required token, no value is read.
        let is_refused_early = role == Role::Anonymous && operation.requires_token();
        // These operations ignore the token, and hash a password per request.
        let is_covered_by_anonymous_role = role != Role::Anonymous && operation.path.starts_with("/auth/");
        let variants = if is_refused_early || is_covered_by_anonymous_role {
            Vec::new()
        } else {
            example.list_variants()
        };

        for request in [example].into_iter().chain(variants) {
            if records.send_request(role, &request).await.status >= 500 {
                failures.push(request.to_string());
            }
        }
    }
    failures
}

/// Without this, the variants of an operation could all be refused before they reach its queries.
#[actix_web::test]
async fn example_of_every_operation_succeeds_for_some_role() {
    let records = Records::new().await;
    let mut refusals = BTreeMap::new();

    for operation in list_operations() {
        let example = records.examples.build_request(&operation);
        let mut responses = Vec::new();
        for role in [Role::Attendee, Role::Representative, Role::Organizer, Role::Administrator] {
            responses.push(records.send_request(role, &example).await);
        }
        if responses.iter().all(|response| response.status >= 400) {
            let bodies: Vec<_> = responses.iter().map(|response| response.body.to_string()).collect();
            refusals.insert(operation.get_id().to_owned(), bodies);
        }
    }

    refusals.retain(|operation_id, _| !OPERATIONS_WITHOUT_VALID_EXAMPLE.contains(&operation_id.as_str()));
    assert!(refusals.is_empty(), "add valid values to generated_requests/records.rs for: {refusals:#?}");
}

#[actix_web::test]
async fn no_request_without_a_token_returns_5xx() {
    assert_eq!(find_server_errors(Role::Anonymous).await, Vec::<String>::new());
}

#[actix_web::test]
async fn no_request_of_an_attendee_returns_5xx() {
    assert_eq!(find_server_errors(Role::Attendee).await, Vec::<String>::new());
}

#[actix_web::test]
async fn no_request_of_a_representative_returns_5xx() {
    assert_eq!(find_server_errors(Role::Representative).await, Vec::<String>::new());
}

#[actix_web::test]
async fn no_request_of_an_organizer_returns_5xx() {
    assert_eq!(find_server_errors(Role::Organizer).await, Vec::<String>::new());
}

#[actix_web::test]
async fn no_request_of_an_administrator_returns_5xx() {
    assert_eq!(find_server_errors(Role::Administrator).await, Vec::<String>::new());
}
