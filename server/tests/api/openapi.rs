use actix_web::http::Method;
use itertools::Itertools;
use meguri_server::openapi::render_openapi;
use serde_json::{Value, json};

pub struct Operation {
    pub method: Method,
    pub path: String,
    definition: Value,
}

impl Operation {
    pub fn requires_token(&self) -> bool {
        self.definition["security"] == json!([{ "bearer": [] }])
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(&render_openapi().unwrap()).unwrap();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation { method, path: path.clone(), definition: definition.clone() });
        }
    }
    operations
}

#[test]
fn committed_document_is_current() {
    let committed_document =
        std::fs::read_to_string(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap();

    assert!(
        committed_document == render_openapi().unwrap(),
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[test]
fn operation_ids_are_unique() {
    let operations = list_operations();

    let operation_ids =
        operations.iter().map(|operation| operation.definition["operationId"].as_str().unwrap());

    assert_eq!(operation_ids.duplicates().collect_vec(), Vec::<&str>::new());
}

#[test]
fn every_path_parameter_is_declared() {
    for operation in list_operations() {
        let parameters = operation.definition["parameters"].as_array().into_iter().flatten();
        let declared_names = parameters
            .filter(|parameter| parameter["in"] == "path")
            .map(|parameter| parameter["name"].as_str().unwrap());
        let used_names =
            operation.path.split('/').filter_map(|segment| segment.strip_prefix('{')?.strip_suffix('}'));

        assert_eq!(
            declared_names.sorted().collect_vec(),
            used_names.sorted().collect_vec(),
            "{} {}",
            operation.method,
            operation.path
        );
    }
}

#[test]
fn every_admin_operation_declares_a_token() {
    for operation in list_operations().iter().filter(|operation| operation.path.starts_with("/admin")) {
        assert!(operation.requires_token(), "{} {}", operation.method, operation.path);
    }
}

#[test]
fn nullable_field_is_required_in_responses_only() {
    let document: Value = serde_json::from_str(&render_openapi().unwrap()).unwrap();
    let requires_deadline = |name: &str| {
        document["components"]["schemas"][name]["required"]
            .as_array()
            .unwrap()
            .contains(&json!("paymentDeadline"))
    };

    assert!(requires_deadline("Event"));
    assert!(!requires_deadline("EventInput"));
}
