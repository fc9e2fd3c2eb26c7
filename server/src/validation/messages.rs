//! User text for the rules of the `validator` crate.

use std::fmt::Display;

use serde::Deserialize;
use serde_json::Value;
use validator::ValidationError;

use super::TEXT_PARAMETER;
use crate::language::LocalizedText;

pub fn describe_validation_error(error: &ValidationError) -> LocalizedText {
    let (minimum, maximum) = (error.params.get("min"), error.params.get("max"));
    let text = match (error.code.as_ref(), error.params.get("value")) {
        ("length", Some(Value::String(value))) if value.is_empty() => Some(describe_missing_value()),
        ("length", Some(Value::String(value))) => describe_text_length(value, minimum, maximum),
        ("length", _) => describe_item_count(minimum, maximum),
        ("range", _) => minimum.zip(maximum).map(|(minimum, maximum)| describe_range(minimum, maximum)),
        ("email", _) => Some(LocalizedText::new(
            "Enter a valid email address.",
            "正しいメールアドレスを入力してください。",
        )),
        _ => error.params.get(TEXT_PARAMETER).and_then(|text| LocalizedText::deserialize(text).ok()),
    };
    text.unwrap_or_else(describe_invalid_value)
}

fn describe_text_length(
    value: &str,
    minimum: Option<&Value>,
    maximum: Option<&Value>,
) -> Option<LocalizedText> {
    let length = value.chars().count() as u64;
    if let Some(minimum) = minimum.and_then(Value::as_u64).filter(|minimum| length < *minimum) {
        return Some(LocalizedText::new(
            format!("Use at least {minimum} characters."),
            format!("{minimum}文字以上で入力してください。"),
        ));
    }
    maximum.map(describe_maximum_length)
}

fn describe_item_count(minimum: Option<&Value>, maximum: Option<&Value>) -> Option<LocalizedText> {
    let maximum = maximum?;
    Some(match minimum {
        Some(minimum) => LocalizedText::new(
            format!("Include {minimum} to {maximum} items."),
            format!("{minimum}〜{maximum}件にしてください。"),
        ),
        None => LocalizedText::new(
            format!("Include at most {maximum} items."),
            format!("{maximum}件以内にしてください。"),
        ),
    })
}

pub fn describe_maximum_length(maximum: impl Display) -> LocalizedText {
    LocalizedText::new(
        format!("Use at most {maximum} characters."),
        format!("{maximum}文字以内で入力してください。"),
    )
}

pub fn describe_range(minimum: impl Display, maximum: impl Display) -> LocalizedText {
    LocalizedText::new(
        format!("Enter a number from {minimum} to {maximum}."),
        format!("{minimum}〜{maximum}の数値を入力してください。"),
    )
}

pub fn describe_missing_value() -> LocalizedText {
    LocalizedText::new("This field is required.", "この項目は必須です。")
}

pub fn describe_invalid_value() -> LocalizedText {
    LocalizedText::new("This value is not valid.", "入力内容が正しくありません。")
}
