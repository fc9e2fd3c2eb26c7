//! Builds the OpenAPI document from the handlers' annotations.

use std::collections::HashSet;

use actix_web::App;
use serde_json::{Value, json};
use utoipa::OpenApi;
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;
use crate::routes::configure_api;

const SCHEMA_REFERENCE_PREFIX: &str = "#/components/schemas/";

#[derive(OpenApi)]
#[openapi(components(schemas(ErrorBody)))]
struct BaseDocument;

/// Returns the content of `openapi.json`.
pub fn render_openapi() -> anyhow::Result<String> {
    let (_, openapi) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_api)
        .split_for_parts();
    let mut document = serde_json::to_value(openapi)?;
    document["info"] = json!({ "title": "Meguri API", "version": env!("CARGO_PKG_VERSION") });
    document["components"]["securitySchemes"] =
        json!({ "bearer": { "type": "http", "scheme": "bearer", "bearerFormat": "JWT" } });
    add_error_responses(&mut document);
    require_response_properties(&mut document);
    Ok(format!("{document:#}\n"))
}

fn add_error_responses(document: &mut Value) {
    for operation in list_operations(document) {
        operation["responses"]["default"] = json!({
            "description": "The request was refused or failed.",
            "content": { "application/json": { "schema": { "$ref": format!("{SCHEMA_REFERENCE_PREFIX}ErrorBody") } } },
        });
    }
}

/// utoipa marks an `Option` field as optional, which is true of requests only: responses contain it as `null`.
/// `ErrorBody` is the one response type that omits fields.
fn require_response_properties(document: &mut Value) {
    let request_bodies: Value =
        list_operations(document).filter_map(|operation| operation.get("requestBody").cloned()).collect();
    let schemas = &mut document["components"]["schemas"];
    let mut excluded_names = HashSet::from(["ErrorBody".to_owned()]);
    collect_schema_names(&request_bodies, schemas, &mut excluded_names);

    for (name, schema) in schemas.as_object_mut().into_iter().flatten() {
        if !excluded_names.contains(name) {
            require_all_properties(schema);
        }
    }
}

fn require_all_properties(schema: &mut Value) {
    if let Some(properties) = schema.get("properties").and_then(Value::as_object) {
        schema["required"] = properties.keys().cloned().collect();
    }
    // `#[serde(flatten)]` produces `allOf`.
    if let Some(parts) = schema.get_mut("allOf").and_then(Value::as_array_mut) {
        parts.iter_mut().for_each(require_all_properties);
    }
}

/// Adds to `names` every schema that `node` refers to, directly or through other `schemas`.
fn collect_schema_names(node: &Value, schemas: &Value, names: &mut HashSet<String>) {
    match node {
        Value::Array(items) => items.iter().for_each(|item| collect_schema_names(item, schemas, names)),
        Value::Object(fields) => {
            fields.values().for_each(|value| collect_schema_names(value, schemas, names))
        }
        Value::String(text) => {
            if let Some(name) = text.strip_prefix(SCHEMA_REFERENCE_PREFIX)
                && names.insert(name.to_owned())
            {
                collect_schema_names(&schemas[name], schemas, names);
            }
        }
        _ => {}
    }
}

fn list_operations(document: &mut Value) -> impl Iterator<Item = &mut Value> {
    list_values(&mut document["paths"]).flat_map(list_values)
}

fn list_values(object: &mut Value) -> impl Iterator<Item = &mut Value> {
    object.as_object_mut().into_iter().flat_map(|fields| fields.values_mut())
}
