//! The operations of the OpenAPI document, for tests that cover all of them.

use actix_web::http::Method;
use meguri_server::openapi::render_openapi;
use serde_json::{Value, json};

pub struct Operation {
    pub method: Method,
    pub path: String,
    pub definition: Value,
}

impl Operation {
    pub fn get_id(&self) -> &str {
        self.definition["operationId"].as_str().unwrap()
    }

    pub fn requires_token(&self) -> bool {
        self.definition["security"] == json!([{ "bearer": [] }])
    }
}

pub fn build_document() -> Value {
    serde_json::from_str(&render_openapi().unwrap()).unwrap()
}

pub fn list_operations() -> Vec<Operation> {
    let document = build_document();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation { method, path: path.clone(), definition: definition.clone() });
        }
    }
    operations
}
