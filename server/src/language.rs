//! The languages of text that users see.

use std::convert::Infallible;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::header::AcceptLanguage;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Ja,
}

impl Language {
    /// Returns the supported language that `Accept-Language` ranks highest, or English.
    pub fn from_headers(request: &HttpRequest) -> Self {
        let preferences =
            request.get_header::<AcceptLanguage>().map(|header| header.ranked()).unwrap_or_default();
        preferences
            .iter()
            .find_map(|preference| Self::from_code(preference.item()?.primary_language()))
            .unwrap_or_default()
    }

    fn from_code(code: &str) -> Option<Self> {
        match code {
            "en" => Some(Self::En),
            "ja" => Some(Self::Ja),
            _ => None,
        }
    }
}

impl FromRequest for Language {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(Self::from_headers(request)))
    }
}

/// One text in every supported language.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct LocalizedText {
    pub english: String,
    pub japanese: String,
}

impl LocalizedText {
    pub fn new(english: impl Into<String>, japanese: impl Into<String>) -> Self {
        Self { english: english.into(), japanese: japanese.into() }
    }

    pub fn get(&self, language: Language) -> &str {
        match language {
            Language::En => &self.english,
            Language::Ja => &self.japanese,
        }
    }
}
