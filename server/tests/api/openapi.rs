use std::fs;
use std::path::Path;

use itertools::Itertools;
use meguri_server::openapi::render_openapi;
use serde_json::json;

use crate::support::media::list_files;
use crate::support::openapi::{Operation, build_document, list_operations};

/// Reads the source, because utoipa keeps only one of the schemas that share a name.
fn list_declared_schema_names() -> Vec<String> {
    let mut names = Vec::new();
    for path in list_files(&Path::new(env!("CARGO_MANIFEST_DIR")).join("src")) {
        let source = fs::read_to_string(path).unwrap();
        names.extend(source.split("define_id!(").skip(1).map(read_identifier));
        let derived_items = source.match_indices("#[derive(").map(|(index, _)| source.split_at(index).1);
        names.extend(derived_items.filter_map(find_derived_schema_name));
    }
    // The definition of `define_id!` has `$name` in place of an identifier.
    names.retain(|name| !name.is_empty());
    names
}

/// `item` is the source from a `#[derive(` to the end of its file.
fn find_derived_schema_name(item: &str) -> Option<String> {
    let (_, definition) = item.split_once(')').filter(|(traits, _)| traits.contains("ToSchema"))?;
    let mut code_lines = definition.lines().filter(|line| !line.trim_start().starts_with("//"));
    code_lines.find_map(|line| {
        let (_, rest) =
            ["#[schema(as = ", "struct ", "enum "].iter().find_map(|prefix| line.split_once(prefix))?;
        Some(read_identifier(rest))
    })
}

fn read_identifier(text: &str) -> String {
    text.chars().take_while(char::is_ascii_alphanumeric).collect()
}

#[test]
fn schema_names_are_unique() {
    assert_eq!(list_declared_schema_names().into_iter().duplicates().collect_vec(), Vec::<String>::new());
}

#[test]
fn uniqueness_check_finds_every_schema_of_the_document() {
    let (document, declared_names) = (build_document(), list_declared_schema_names());

    let names = document["components"]["schemas"].as_object().unwrap().keys();

    assert_eq!(names.filter(|name| !declared_names.contains(name)).collect_vec(), Vec::<&String>::new());
}

#[test]
fn committed_document_is_current() {
    let committed_document =
        fs::read_to_string(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json")).unwrap();

    assert!(
        committed_document == render_openapi().unwrap(),
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[test]
fn operation_ids_are_unique() {
    let operations = list_operations();

    let operation_ids = operations.iter().map(Operation::get_id);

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
fn nullable_field_is_required_in_responses_only() {
    let document = build_document();
    let requires_deadline = |name: &str| {
        document["components"]["schemas"][name]["required"]
            .as_array()
            .unwrap()
            .contains(&json!("paymentDeadline"))
    };

    assert!(requires_deadline("Event"));
    assert!(!requires_deadline("EventInput"));
}
