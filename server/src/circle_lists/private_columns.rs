//! A form's responses hold real names under the same labels as public names. These filters keep them out of the catalog.

use std::collections::HashSet;

use super::columns::{GENRE, NAME, NAME_KANA, REP_NAME};
use super::errors;
use crate::imports::columns::{DAY, EXTERNAL_ID, HALL, SPACE_CODE};
use crate::tables::{Column, LabelFilter};

const IMPERSONAL_COLUMNS: [Column; 6] = [NAME, DAY, HALL, SPACE_CODE, GENRE, EXTERNAL_ID];
const PLAIN_NAME_KEYS: [&str; 2] = ["name", "名前"];
const PEN_NAME_KEYS: [&str; 3] = ["penname", "ペンネーム", "執筆者名"];
const REPRESENTATIVE_PREFIXES: [&str; 3] = ["repname", "representative", "代表者"];
const CIRCLE_NAME_PHRASES: [&str; 7] =
    ["circlename", "nameofcircle", "groupname", "サークル名", "サークルの名", "団体名", "屋号"];

pub const CIRCLE_NAME_FILTER: LabelFilter = LabelFilter {
    filter_indexes: filter_circle_names,
    describe_rejected_label: errors::describe_ambiguous_name,
};
pub const CIRCLE_READING_FILTER: LabelFilter = LabelFilter {
    filter_indexes: filter_circle_readings,
    describe_rejected_label: errors::describe_ambiguous_reading,
};
pub const REP_READING_FILTER: LabelFilter = LabelFilter {
    filter_indexes: filter_rep_readings,
    describe_rejected_label: errors::describe_real_name_reading,
};

/// Rejects a plain `名前` beside an unknown column such as `参加サークル名`.
fn filter_circle_names(label_keys: &[String], indexes: Vec<usize>) -> Vec<usize> {
    if !PLAIN_NAME_KEYS.contains(&label_keys[indexes[0]].as_str()) {
        return indexes;
    }
    let reading_indexes = find_reading_indexes(label_keys);
    let has_other_circle_name = (0..label_keys.len())
        .any(|index| mentions_circle_name(&label_keys[index]) && !reading_indexes.contains(&index));
    if has_other_circle_name { Vec::new() } else { indexes }
}

/// Accepts a plain `フリガナ` only where it cannot belong to a person's name.
fn filter_circle_readings(label_keys: &[String], mut indexes: Vec<usize>) -> Vec<usize> {
    // A header without `NAME` is refused for that reason.
    let Some(&name_index) = NAME.find_indexes(label_keys).first() else { return indexes };
    let reading_key = &label_keys[indexes[0]];
    let reading_indexes = find_reading_indexes(label_keys);
    let person_indexes = &find_possible_name_indexes(label_keys) - &reading_indexes;

    let names_circle = reading_key.starts_with(&label_keys[name_index]) || mentions_circle_name(reading_key);
    if names_circle || person_indexes.is_empty() {
        return indexes;
    }
    // `Full name,Circle name,Name (kana)` lists both names before the person's reading.
    if reading_key.starts_with("name") {
        return Vec::new();
    }
    // In `フリガナ,サークル名,フリガナ,氏名`, each reading precedes its name.
    let follows_reading = name_index.checked_sub(1).is_some_and(|index| reading_indexes.contains(&index));
    if follows_reading && person_indexes.contains(&(name_index + 2)) {
        return Vec::new();
    }
    indexes.retain(|&index| index == name_index + 1);
    indexes
}

/// Rejects `代表者名の読み` if a pen name is published in place of the representative's name.
fn filter_rep_readings(label_keys: &[String], indexes: Vec<usize>) -> Vec<usize> {
    let has_pen_name = REP_NAME
        .find_indexes(label_keys)
        .iter()
        .any(|&index| PEN_NAME_KEYS.contains(&label_keys[index].as_str()));
    let names_representative =
        REPRESENTATIVE_PREFIXES.iter().any(|prefix| label_keys[indexes[0]].starts_with(prefix));
    if has_pen_name && names_representative { Vec::new() } else { indexes }
}

fn mentions_circle_name(label_key: &str) -> bool {
    CIRCLE_NAME_PHRASES.iter().any(|phrase| label_key.contains(phrase))
}

fn find_reading_indexes(label_keys: &[String]) -> HashSet<usize> {
    NAME_KANA.match_labels(label_keys).flatten().collect()
}

/// Returns the indexes of the labelled columns that could hold a person's name. Every unknown column could.
fn find_possible_name_indexes(label_keys: &[String]) -> HashSet<usize> {
    let impersonal_indexes: HashSet<usize> =
        IMPERSONAL_COLUMNS.iter().flat_map(|column| column.find_indexes(label_keys)).collect();
    (0..label_keys.len())
        .filter(|index| !label_keys[*index].is_empty() && !impersonal_indexes.contains(index))
        .collect()
}
