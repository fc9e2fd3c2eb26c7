//! HTTP API, background jobs and command line of Meguri.

pub mod artworks;
pub mod auth;
pub mod catalog;
pub mod circles;
pub mod commands;
pub mod config;
pub mod database;
pub mod error;
pub mod events;
pub mod health;
pub mod ids;
pub mod language;
pub mod live;
pub mod media;
pub mod middleware;
pub mod openapi;
pub mod pagination;
pub mod participations;
pub mod products;
pub mod routes;
pub mod schema;
pub mod spaces;
pub mod state;
pub mod users;
pub mod validation;
