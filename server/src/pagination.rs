//! Page numbers for the back office's tables.

use serde::Deserialize;
use utoipa::IntoParams;

const DEFAULT_PAGE_SIZE: u32 = 50;
const MAX_PAGE_SIZE: u32 = 200;

/// Extracted as its own `web::Query`, beside the table's filters.
#[derive(Clone, Copy, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct PageQuery {
    /// Starts at 1.
    page: Option<u32>,
    /// 50 by default, at most 200.
    page_size: Option<u32>,
}

impl PageQuery {
    pub fn get_limit(self) -> i64 {
        self.page_size.unwrap_or(DEFAULT_PAGE_SIZE).clamp(1, MAX_PAGE_SIZE).into()
    }

    pub fn get_offset(self) -> i64 {
        i64::from(self.page.unwrap_or(1).saturating_sub(1)) * self.get_limit()
    }
}
