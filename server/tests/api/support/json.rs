use serde_json::Value;

/// Returns `base` with the top-level fields of `overrides` replaced.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}

/// Returns the array of `field` of each object in `objects`.
#[track_caller]
pub fn collect_field(objects: &Value, field: &str) -> Value {
    objects.as_array().expect("expected an array").iter().map(|object| object[field].clone()).collect()
}
