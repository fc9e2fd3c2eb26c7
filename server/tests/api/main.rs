//! Tests of the HTTP API. They form one binary, because linking dominates their build time.

#![allow(clippy::unwrap_used, reason = "a panic in a test helper fails the test")]

mod admin_events;
mod auth;
mod catalog;
mod checks;
mod events;
mod mail;
mod organizers;
mod support;
