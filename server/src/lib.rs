//! HTTP API, background jobs and command line of Meguri.

pub mod auth;
pub mod catalog;
pub mod commands;
pub mod config;
pub mod database;
pub mod error;
pub mod events;
pub mod health;
pub mod ids;
pub mod language;
pub mod live;
pub mod middleware;
pub mod openapi;
pub mod routes;
pub mod schema;
pub mod spaces;
pub mod state;
pub mod users;
pub mod validation;
