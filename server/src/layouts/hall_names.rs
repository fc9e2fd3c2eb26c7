use std::collections::HashMap;

use diesel::PgConnection;
use itertools::Itertools;

use super::queries::list_halls;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::tables::values::fold_width;

/// Finds a hall by a name that an organizer typed. Unlike block labels, names that differ in case are one hall.
pub struct HallNames {
    /// Has each name under its own spelling and in lower case.
    names_by_key: HashMap<String, String>,
}

impl HallNames {
    pub fn load_stored_names(connection: &mut PgConnection, event_id: EventId) -> ApiResult<Self> {
        let names = list_halls(connection, event_id)?.into_iter().sorted();
        let lowercase_entries = names.clone().map(|name| (name.to_ascii_lowercase(), name));
        let exact_entries = names.map(|name| (name.clone(), name));
        Ok(Self { names_by_key: lowercase_entries.chain(exact_entries).collect() })
    }

    pub fn find_name(&self, text: &str) -> Option<String> {
        let name = fold_width(text);
        self.names_by_key.get(&name).or_else(|| self.names_by_key.get(&name.to_ascii_lowercase())).cloned()
    }

    /// A new hall keeps its first spelling.
    pub fn find_or_add_name(&mut self, text: &str) -> String {
        self.find_name(text).unwrap_or_else(|| {
            let name = fold_width(text);
            self.names_by_key.insert(name.to_ascii_lowercase(), name.clone());
            name
        })
    }
}
