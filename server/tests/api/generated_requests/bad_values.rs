//! Boundary and malformed replacements for a valid value.

use chrono::{DateTime, NaiveDate};
use itertools::Itertools;
use serde_json::{Value, json};

const NUMBERS: [&str; 10] = [
    "0",
    "-1",
    "0.5",
    "1e-320",
    "1e308",
    "1000000",
    "2147483647",
    "-2147483648",
    "4294967295",
    "18446744073709551615",
];
/// The last two are the limits of chrono. PostgreSQL's range starts later.
const DATES: [&str; 5] = ["2027-02-30", "0000-01-01", "9999-12-31", "-262143-01-01", "+262142-12-31"];
/// Below serde_json's recursion limit of 128, so that the value reaches the handler.
const PARSEABLE_DEPTH: usize = 100;
const LARGE_COUNT: usize = 3000;

pub fn list_bad_json_values(example: &Value) -> Vec<Value> {
    let nested_array = (0..PARSEABLE_DEPTH).fold(json!(1), |value, _| json!([value]));
    let values_of_same_type = match example {
        Value::Array(items) => {
            vec![json!([]), json!([items[0], items[0]]), json!(vec![&items[0]; LARGE_COUNT])]
        }
        Value::Object(_) => vec![json!({})],
        _ => list_bad_scalars(example),
    };
    [vec![Value::Null, nested_array], values_of_same_type].concat()
}

pub fn list_bad_scalars(example: &Value) -> Vec<Value> {
    match example {
        Value::Bool(value) => vec![json!(!value), json!("")],
        Value::String(text) => list_bad_strings(text).into_iter().map(Value::from).collect(),
        _ => NUMBERS.iter().map(|number| number.parse().unwrap()).chain([json!("x")]).collect(),
    }
}

pub fn list_unparseable_bodies() -> Vec<Vec<u8>> {
    vec![Vec::new(), b"[".repeat(LARGE_COUNT), b"{\"\\ud800\": 1e999}".to_vec(), b"\xff\xfe\0\"".to_vec()]
}

/// Truncates `file` and, if it is a CSV file with one data row, replaces each cell of that row.
pub fn list_bad_files(file: &[u8]) -> Vec<Vec<u8>> {
    let mut files = list_unparseable_bodies();
    files.extend([file[..file.len() / 2].to_vec(), b"PK\x03\x04".to_vec()]);
    let Some((header, row)) = str::from_utf8(file).ok().and_then(|text| text.split_once('\n')) else {
        return files;
    };
    for (index, cell) in row.split(',').enumerate() {
        for bad_cell in list_bad_strings(cell) {
            let mut cells = row.split(',').collect_vec();
            cells[index] = &bad_cell;
            files.push(format!("{header}\n{}", cells.join(",")).into());
        }
    }
    files
}

fn list_bad_strings(example: &str) -> Vec<String> {
    // Distinct characters do not compress, and so exceed the size limit of an index row.
    let long_text = ('𠀀'..).take(LARGE_COUNT).collect();
    let mut strings = ["", "\u{3000}", "a\0b", "%_\\'({[*\r\n"].map(String::from).to_vec();
    // One character above each length limit of a column.
    strings.extend([41, 61, 101, 201, 255, 301, 501, 1001].map(|length| "あ".repeat(length)));
    strings.push(long_text);

    if example.parse::<f64>().is_ok() {
        strings.extend(NUMBERS.into_iter().chain(["NaN", "inf"]).map(String::from));
    } else if example.parse::<NaiveDate>().is_ok() {
        strings.extend(DATES.map(String::from));
    } else if DateTime::parse_from_rfc3339(example).is_ok() {
        strings.extend(DATES.map(|date| format!("{date}T23:59:60Z")));
    }
    strings
}
