use serde::Deserialize;
use serde_json::{Map, Value, json};
use utoipa::openapi::{RefOr, Schema};
use utoipa::{PartialSchema, ToSchema};

use super::EventInput;
use crate::error::ApiResult;
use crate::validation::parse_input;

/// Some fields of an `EventInput`. Several rules span two fields, so they are validated only after `merge_into`.
#[derive(Deserialize)]
pub struct EventChanges(pub Map<String, Value>);

impl EventChanges {
    pub fn merge_into(&self, stored_input: &EventInput) -> ApiResult<EventInput> {
        let mut fields = json!(stored_input);
        for (name, value) in &self.0 {
            fields[name] = value.clone();
        }
        parse_input(fields)
    }
}

impl PartialSchema for EventChanges {
    fn schema() -> RefOr<Schema> {
        let mut schema = EventInput::schema();
        if let RefOr::T(Schema::Object(object)) = &mut schema {
            object.required.clear();
            object.description = Some("An omitted field keeps its stored value.".to_owned());
        }
        schema
    }
}

impl ToSchema for EventChanges {}
