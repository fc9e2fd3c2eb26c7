//! The body of a PATCH request, which changes some fields of a record and keeps the others.

use std::marker::PhantomData;

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::{Map, Value, json};
use utoipa::openapi::{RefOr, Schema};
use utoipa::{PartialSchema, ToSchema};
use validator::Validate;

use crate::error::ApiResult;
use crate::validation::parse_input;

/// Some fields of the input type `T`. A rule can span two fields, so they are validated only in `merge_into`.
#[derive(Deserialize)]
#[serde(transparent)]
pub struct FieldChanges<T> {
    fields: Map<String, Value>,
    input_type: PhantomData<T>,
}

impl<T: DeserializeOwned + Validate> FieldChanges<T> {
    pub fn new(fields: Map<String, Value>) -> Self {
        Self { fields, input_type: PhantomData }
    }

    /// `stored_record` has the fields of `T`. The caller holds a lock that excludes its other writers.
    pub fn merge_into(&self, stored_record: &impl Serialize) -> ApiResult<T> {
        let mut merged_fields = json!(stored_record);
        for (name, value) in &self.fields {
            merged_fields[name] = value.clone();
        }
        parse_input(merged_fields)
    }
}

impl<T: PartialSchema> PartialSchema for FieldChanges<T> {
    fn schema() -> RefOr<Schema> {
        let mut schema = T::schema();
        if let RefOr::T(Schema::Object(object)) = &mut schema {
            object.required.clear();
            object.description = Some("An omitted field keeps its stored value.".to_owned());
        }
        schema
    }
}

impl<T: PartialSchema> ToSchema for FieldChanges<T> {}
