//! Tests of the HTTP API. They form one binary, because linking dominates their build time.

#![allow(clippy::unwrap_used, reason = "a panic in a test helper fails the test")]

mod admin_events;
mod application_decisions;
mod application_drafts;
mod application_payments;
mod application_submission;
mod application_table;
mod artworks;
mod auth;
mod catalog;
mod checks;
mod circle_details;
mod circles;
mod commands;
mod console;
mod errors;
mod events;
mod health;
mod imported_circles;
mod live;
mod mail;
mod media_images;
mod media_storage;
mod media_videos;
mod offline_size;
mod openapi;
mod organizers;
mod overview;
mod products;
mod support;
