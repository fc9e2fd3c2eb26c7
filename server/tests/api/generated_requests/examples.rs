//! Builds a valid request with every parameter and field that openapi.json lists for an operation.

use serde_json::{Map, Value, json};

use super::request::{GeneratedRequest, RequestBody};
use crate::support::images::build_png;
use crate::support::merge_json;
use crate::support::openapi::Operation;

pub struct Examples {
    pub document: Value,
    /// The value of each parameter or field of that name. Any other gets a value from its schema.
    pub values: Value,
    /// Replacements of `values` by operation ID. `file` is the uploaded file, and null omits a field.
    pub operation_values: Value,
}

impl Examples {
    pub fn build_request(&self, operation: &Operation) -> GeneratedRequest {
        let overrides = self.operation_values.get(operation.get_id()).cloned().unwrap_or(json!({}));
        let values = merge_json(self.values.clone(), overrides);
        let parameters = operation.definition["parameters"].as_array().into_iter().flatten();
        let schemas = parameters.map(|parameter| (parameter["name"].as_str().unwrap(), &parameter["schema"]));
        GeneratedRequest {
            method: operation.method.clone(),
            path: operation.path.clone(),
            parameters: self.build_fields(schemas, &values),
            body: self.build_body(&operation.definition["requestBody"]["content"], &values),
            change: String::new(),
        }
    }

    fn build_body(&self, content: &Value, values: &Value) -> RequestBody {
        let Some((content_type, definition)) = content.as_object().into_iter().flatten().next() else {
            return RequestBody::Empty;
        };
        match content_type.as_str() {
            "application/json" => RequestBody::Json(self.build_value(&definition["schema"], values)),
            "multipart/form-data" => RequestBody::FormFile(build_png(8, 8)),
            _ => RequestBody::File(values["file"].as_str().unwrap_or_default().into()),
        }
    }

    fn build_fields<'a>(
        &self,
        schemas: impl Iterator<Item = (&'a str, &'a Value)>,
        values: &Value,
    ) -> Map<String, Value> {
        let build_field = |(name, schema): (&str, &Value)| {
            (name.to_owned(), values.get(name).cloned().unwrap_or_else(|| self.build_value(schema, values)))
        };
        schemas.map(build_field).filter(|(_, value)| !value.is_null()).collect()
    }

    fn build_value(&self, schema: &Value, values: &Value) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            return self
                .build_value(self.document.pointer(reference.trim_start_matches('#')).unwrap(), values);
        }
        if let Some(alternatives) = schema["oneOf"].as_array() {
            return self
                .build_value(alternatives.iter().find(|schema| schema["type"] != "null").unwrap(), values);
        }
        if let Some(parts) = schema["allOf"].as_array() {
            return parts.iter().map(|part| self.build_value(part, values)).fold(json!({}), merge_json);
        }
        if let Some(variants) = schema["enum"].as_array() {
            return variants[0].clone();
        }
        // A nullable type is a list that ends with "null".
        let type_name = schema["type"].as_str().or(schema["type"][0].as_str()).unwrap();
        match (type_name, schema["format"].as_str()) {
            ("object", _) => {
                let properties = schema["properties"].as_object().unwrap().iter();
                self.build_fields(properties.map(|(name, schema)| (name.as_str(), schema)), values).into()
            }
            ("array", _) => json!([self.build_value(&schema["items"], values)]),
            ("boolean", _) => json!(false),
            ("integer" | "number", _) => json!(1),
            (_, Some("date")) => json!("2099-08-14"),
            (_, Some("date-time")) => json!("2026-04-10T01:00:00Z"),
            _ => json!("さんぷる"),
        }
    }
}
