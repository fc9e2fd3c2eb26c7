//! Short forms of an error response, for assertions.

use super::TestResponse;

impl TestResponse {
    /// Returns the status and the error's `code`.
    pub fn get_refusal(&self) -> (u16, &str) {
        (self.status, self.body["code"].as_str().unwrap_or_default())
    }

    /// Returns the status and the error's `field`.
    pub fn get_field_refusal(&self) -> (u16, &str) {
        (self.status, self.body["field"].as_str().unwrap_or_default())
    }
}
