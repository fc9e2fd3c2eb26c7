//! Tests of the HTTP API. They form one binary, because linking dominates their build time.

#![allow(clippy::unwrap_used, reason = "a panic in a test helper fails the test")]

mod admin_events;
mod auth;
mod catalog;
mod checks;
mod commands;
mod console;
mod errors;
mod events;
mod health;
mod live;
mod mail;
mod offline_size;
mod openapi;
mod organizers;
mod overview;
mod support;
