//! One generated request, and its variants.

use std::fmt;

use actix_web::http::Method;
use actix_web::test::TestRequest;
use serde_json::{Map, Value};
use url::form_urlencoded::byte_serialize;

use super::bad_values::{list_bad_files, list_bad_json_values, list_bad_scalars, list_unparseable_bodies};
use crate::support::media::{FORM_CONTENT_TYPE, build_file_form};

#[derive(Clone)]
pub enum RequestBody {
    Empty,
    Json(Value),
    InvalidJson(Vec<u8>),
    File(Vec<u8>),
    FormFile(Vec<u8>),
}

#[derive(Clone)]
pub struct GeneratedRequest {
    pub method: Method,
    /// Contains `{name}` for each path parameter.
    pub path: String,
    /// Path and query parameters.
    pub parameters: Map<String, Value>,
    pub body: RequestBody,
    /// Describes the difference from the valid example.
    pub change: String,
}

impl GeneratedRequest {
    /// Lists the requests that differ from this one in one parameter, one field or the whole body.
    pub fn list_variants(&self) -> Vec<Self> {
        let mut variants = Vec::new();
        for (name, example) in &self.parameters {
            for value in list_bad_scalars(example) {
                let mut variant = Self { change: format!("{name} = {value}"), ..self.clone() };
                variant.parameters[name] = value;
                variants.push(variant);
            }
        }
        for (change, body) in list_bad_bodies(&self.body) {
            variants.push(Self { change, body, ..self.clone() });
        }
        variants
    }

    pub fn to_test_request(&self) -> TestRequest {
        let request = TestRequest::with_uri(&self.build_uri()).method(self.method.clone());
        let (content_type, payload) = match &self.body {
            RequestBody::Empty => return request,
            RequestBody::Json(value) => ("application/json", value.to_string().into()),
            RequestBody::InvalidJson(bytes) => ("application/json", bytes.clone()),
            RequestBody::File(bytes) => ("application/octet-stream", bytes.clone()),
            RequestBody::FormFile(bytes) => (FORM_CONTENT_TYPE, build_file_form(bytes)),
        };
        request.insert_header(("Content-Type", content_type)).set_payload(payload)
    }

    fn build_uri(&self) -> String {
        let mut uri = format!("{}?", self.path);
        for (name, value) in &self.parameters {
            let text = value.as_str().map_or_else(|| value.to_string(), str::to_owned);
            let encoded_text: String = byte_serialize(text.as_bytes()).collect();
            let placeholder = format!("{{{name}}}");
            if uri.contains(&placeholder) {
                uri = uri.replace(&placeholder, &encoded_text);
            } else {
                uri.push_str(&format!("{name}={encoded_text}&"));
            }
        }
        uri
    }
}

impl fmt::Display for GeneratedRequest {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {} {:.200}", self.method, self.path, self.change)
    }
}

/// Returns each replacement of `example` with its description.
fn list_bad_bodies(example: &RequestBody) -> Vec<(String, RequestBody)> {
    match example {
        RequestBody::Empty | RequestBody::InvalidJson(_) => Vec::new(),
        RequestBody::File(file) => describe_bodies(list_bad_files(file), RequestBody::File),
        RequestBody::FormFile(file) => describe_bodies(list_bad_files(file), RequestBody::FormFile),
        RequestBody::Json(json) => {
            let mut bodies = describe_bodies(list_unparseable_bodies(), RequestBody::InvalidJson);
            for pointer in list_json_pointers(json, String::new()) {
                for value in list_bad_json_values(json.pointer(&pointer).unwrap()) {
                    let change = format!("body{pointer} = {value}");
                    let mut changed_json = json.clone();
                    *changed_json.pointer_mut(&pointer).unwrap() = value;
                    bodies.push((change, RequestBody::Json(changed_json)));
                }
            }
            bodies
        }
    }
}

fn describe_bodies(
    contents: Vec<Vec<u8>>,
    build_body: fn(Vec<u8>) -> RequestBody,
) -> Vec<(String, RequestBody)> {
    contents
        .into_iter()
        .map(|bytes| (format!("body = {}", String::from_utf8_lossy(&bytes)), build_body(bytes)))
        .collect()
}

/// Lists `pointer`, which locates `value`, and the pointers of everything inside it.
fn list_json_pointers(value: &Value, pointer: String) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields.iter().map(|(name, child)| (name.clone(), child)).collect(),
        Value::Array(items) => {
            items.iter().enumerate().map(|(index, child)| (index.to_string(), child)).collect()
        }
        _ => Vec::new(),
    };
    let descendants =
        children.into_iter().flat_map(|(key, child)| list_json_pointers(child, format!("{pointer}/{key}")));
    descendants.chain([pointer.clone()]).collect()
}
