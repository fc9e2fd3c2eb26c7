use std::fs::File;
use std::io::Read;
use std::path::Path;

use anyhow::{Context, bail, ensure};
use itertools::Itertools;
use serde_json::{Map, Value};

use crate::tables::{MAX_FILE_BYTES, TableFile, TextEncoding};

pub const EVENT_FILE_NAME: &str = "event.json";

/// The files of an event. An absent table leaves that part of the event unchanged, except for the placements and
/// landmarks that `layout` removes with their spaces and halls.
pub struct EventDirectory {
    pub event_fields: Map<String, Value>,
    pub layout: Option<TableFile>,
    pub landmarks: Option<TableFile>,
    pub circles: Option<TableFile>,
}

impl EventDirectory {
    pub fn read_files(directory: &Path, encoding: TextEncoding) -> anyhow::Result<Self> {
        Ok(Self {
            event_fields: read_event_fields(&directory.join(EVENT_FILE_NAME))?,
            layout: read_table_file(directory, "layout", encoding)?,
            landmarks: read_table_file(directory, "landmarks", encoding)?,
            circles: read_table_file(directory, "circles", encoding)?,
        })
    }
}

fn read_event_fields(path: &Path) -> anyhow::Result<Map<String, Value>> {
    let bytes = read_limited_bytes(path)?;
    let (text, _, had_errors) = encoding_rs::UTF_8.decode(&bytes);
    ensure!(!had_errors, "{} is not UTF-8 text", path.display());
    serde_json::from_str(&text).with_context(|| format!("{} is not a valid JSON object", path.display()))
}

fn read_table_file(
    directory: &Path,
    stem: &str,
    encoding: TextEncoding,
) -> anyhow::Result<Option<TableFile>> {
    let names = [format!("{stem}.csv"), format!("{stem}.xlsx")];
    let Ok(name) = names.into_iter().filter(|name| directory.join(name).exists()).at_most_one() else {
        bail!("{} holds both {stem}.csv and {stem}.xlsx; remove one", directory.display());
    };
    let Some(name) = name else { return Ok(None) };
    let bytes = read_limited_bytes(&directory.join(&name))?;
    Ok(Some(TableFile { name, bytes: bytes.into(), encoding }))
}

/// Reads at most one byte more than `MAX_FILE_BYTES`, which is enough for the parser to refuse the file.
fn read_limited_bytes(path: &Path) -> anyhow::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    File::open(path)
        .and_then(|file| file.take(MAX_FILE_BYTES as u64 + 1).read_to_end(&mut bytes))
        .with_context(|| format!("cannot read {}", path.display()))?;
    Ok(bytes)
}
