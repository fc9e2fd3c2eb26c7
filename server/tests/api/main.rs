//! Tests of the HTTP API. They form one binary, because linking dominates their build time.

#![allow(clippy::unwrap_used, reason = "a panic in a test helper fails the test")]

mod access;
mod account;
mod admin_events;
mod applications;
mod artworks;
mod auth;
mod blocks;
mod catalog;
mod checks;
mod circle_details;
mod circles;
mod commands;
mod console;
mod data_export;
mod database;
mod deletion_requests;
mod erasure;
mod errors;
mod events;
mod faults;
mod generated_requests;
mod health;
mod imported_circles;
mod imports;
mod live;
mod logs;
mod mail;
mod media;
mod messages;
mod offline_size;
mod openapi;
mod organizers;
mod overview;
mod participations;
mod passwords;
mod placements;
mod products;
mod rate_limits;
mod reports;
mod service_info;
mod social_sign_in;
mod statements;
mod support;
