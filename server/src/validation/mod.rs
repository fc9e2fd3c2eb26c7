//! Parses and validates request bodies, and reports the first invalid field in the user's words.

mod messages;

use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Deserializer};
use serde_json::Value;
use serde_path_to_error::Segment;
use validator::{Validate, ValidationError, ValidationErrors, ValidationErrorsKind};

use self::messages::{describe_invalid_value, describe_missing_value, describe_validation_error};
pub use self::messages::{describe_maximum_length, describe_range};
use crate::error::{ApiError, ApiResult};
use crate::language::LocalizedText;

/// The key under which `validator` stores the errors of `#[validate(schema(...))]`.
const STRUCT_LEVEL_KEY: &str = "__all__";
const TEXT_PARAMETER: &str = "text";
const FIELD_PARAMETER: &str = "field";

/// A JSON body that passed its `Validate` rules and has no NUL in any string.
pub struct ValidJson<T>(pub T);

impl<T> ValidJson<T> {
    pub fn into_inner(self) -> T {
        self.0
    }
}

impl<T> Deref for ValidJson<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T: DeserializeOwned + Validate> FromRequest for ValidJson<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let json = web::Json::<Value>::from_request(request, payload);
        Box::pin(async move { Ok(Self(parse_input(json.await?.into_inner())?)) })
    }
}

/// Deserializes and validates `json`. A failure is 422 `invalid_field`.
pub fn parse_input<T: DeserializeOwned + Validate>(json: Value) -> ApiResult<T> {
    if let Some(path) = find_nul(&json) {
        let text = LocalizedText::new(
            "This text contains a character that can't be saved.",
            "保存できない文字が含まれています。",
        );
        return Err(build_field_error(&path, text));
    }
    let input: T = serde_path_to_error::deserialize(json).map_err(convert_deserialization_error)?;
    input.validate().map_err(|errors| convert_validation_errors(&errors))?;
    Ok(input)
}

/// Builds the error of a `#[validate(custom(...))]` function.
pub fn build_rule_error(text: LocalizedText) -> ValidationError {
    let mut error = ValidationError::new("custom");
    error.add_param(TEXT_PARAMETER.into(), &text);
    error
}

/// Builds the error of a `#[validate(schema(...))]` function, attributed to the camelCase `field`.
pub fn build_cross_field_error(field: &str, text: LocalizedText) -> ValidationError {
    let mut error = build_rule_error(text);
    error.add_param(FIELD_PARAMETER.into(), &field);
    error
}

/// For `#[serde(deserialize_with)]`: removes surrounding white space, so that `length(min = 1)` refuses blank text.
pub fn deserialize_trimmed<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

/// Like `deserialize_trimmed`, for a field that may be null.
pub fn deserialize_optional_trimmed<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Ok(Option::<String>::deserialize(deserializer)?.map(|text| text.trim().to_owned()))
}

/// Returns the path of the first string that contains NUL, which PostgreSQL cannot store.
fn find_nul(json: &Value) -> Option<Vec<String>> {
    let (segment, mut path) = match json {
        Value::String(text) => return text.contains('\0').then(Vec::new),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .find_map(|(index, item)| find_nul(item).map(|path| (index.to_string(), path)))?,
        Value::Object(fields) => {
            fields.iter().find_map(|(name, value)| find_nul(value).map(|path| (name.clone(), path)))?
        }
        _ => return None,
    };
    path.insert(0, segment);
    Some(path)
}

fn convert_deserialization_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let mut path: Vec<String> = error.path().iter().map(format_segment).collect();
    // Serde attributes a missing field to its parent and names it only in the message.
    let message = error.inner().to_string();
    let Some(missing_field) = message.strip_prefix("missing field ") else {
        return build_field_error(&path, describe_invalid_value());
    };
    path.push(missing_field.trim_matches('`').to_owned());
    build_field_error(&path, describe_missing_value())
}

fn format_segment(segment: &Segment) -> String {
    match segment {
        Segment::Seq { index } => index.to_string(),
        _ => segment.to_string(),
    }
}

fn convert_validation_errors(errors: &ValidationErrors) -> ApiError {
    let mut path = Vec::new();
    let Some(error) = find_first_error(errors, &mut path) else {
        return build_field_error(&path, describe_invalid_value());
    };
    path.extend(error.params.get(FIELD_PARAMETER).and_then(Value::as_str).map(str::to_owned));
    build_field_error(&path, describe_validation_error(error))
}

/// Returns the error of the alphabetically first field and appends that field's path to `path`.
fn find_first_error<'a>(errors: &'a ValidationErrors, path: &mut Vec<String>) -> Option<&'a ValidationError> {
    let (field, kind) = errors.errors().iter().min_by_key(|(field, _)| *field)?;
    if field != STRUCT_LEVEL_KEY {
        path.push(field.to_lower_camel_case());
    }
    match kind {
        ValidationErrorsKind::Field(field_errors) => field_errors.first(),
        ValidationErrorsKind::Struct(nested_errors) => find_first_error(nested_errors, path),
        ValidationErrorsKind::List(errors_by_index) => {
            let (index, nested_errors) = errors_by_index.first_key_value()?;
            path.push(index.to_string());
            find_first_error(nested_errors, path)
        }
    }
}

fn build_field_error(path: &[String], text: LocalizedText) -> ApiError {
    let error = ApiError::invalid("invalid_field", text);
    if path.is_empty() { error } else { error.with_field(path.join(".")) }
}
