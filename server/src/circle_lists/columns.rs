//! The columns of a circle list.

use std::collections::HashSet;

use super::errors;
use crate::imports::columns::{CIRCLE_NAME, DAY, EXTERNAL_ID, HALL, SPACE_CODE};
use crate::tables::{Column, LabelFilter};

pub const NAME: Column = CIRCLE_NAME.to_required();
pub const NAME_KANA: Column = Column::optional(
    "name_kana",
    &[
        "circle_name_kana",
        "circle_name_reading",
        "サークル名の読み",
        "サークル名かな",
        "サークル名カナ",
        "サークル名よみ",
        "サークル名読み",
        "サークル名ふりがな",
        "サークル名フリガナ",
        "name_kana",
        "kana",
        "reading",
        "ふりがな",
        "フリガナ",
        "よみがな",
        "読み仮名",
        "よみ",
        "読み",
        "かな",
        "カナ",
    ],
)
.with_label_filter(LabelFilter {
    filter_indexes: filter_circle_readings,
    describe_rejected_label: errors::describe_ambiguous_reading,
});
pub const REP_NAME: Column = Column::optional(
    "rep_name",
    &["representative", "representative_name", "代表者名", "代表者", "ペンネーム", "執筆者名"],
);
pub const REP_NAME_KANA: Column = Column::optional(
    "rep_name_kana",
    &[
        "representative_kana",
        "representative_reading",
        "代表者名の読み",
        "代表者名かな",
        "代表者名カナ",
        "代表者名よみ",
        "代表者名読み",
        "代表者名ふりがな",
        "代表者名フリガナ",
        "代表者かな",
        "代表者カナ",
        "代表者よみ",
        "代表者ふりがな",
        "代表者フリガナ",
    ],
);
pub const GENRE: Column = Column::optional("genre", &["ジャンル", "カテゴリ", "カテゴリー"]);
pub const COLUMNS: [Column; 9] =
    [NAME, DAY, HALL, SPACE_CODE, NAME_KANA, REP_NAME, REP_NAME_KANA, GENRE, EXTERNAL_ID];
const IMPERSONAL_COLUMNS: [Column; 6] = [NAME, DAY, HALL, SPACE_CODE, GENRE, EXTERNAL_ID];

/// Forms also put a plain label such as `フリガナ` on the reading of a person's real name, which must not be published.
fn filter_circle_readings(label_keys: &[String], mut indexes: Vec<usize>) -> Vec<usize> {
    // A header without `NAME` is refused for that reason.
    let Some(&name_index) = NAME.find_indexes(label_keys).first() else { return indexes };
    let reading_key = &label_keys[indexes[0]];
    let extends_label = |index: usize| reading_key.starts_with(&label_keys[index]);
    let reading_indexes: HashSet<usize> = NAME_KANA.match_labels(label_keys).flatten().collect();
    let person_indexes = &find_possible_name_indexes(label_keys) - &reading_indexes;

    if extends_label(name_index) || mentions_circle_name(reading_key) || person_indexes.is_empty() {
        return indexes;
    }
    // In `Name,Circle name,Name (kana)`, the label tells whose reading it is.
    if person_indexes.iter().copied().any(extends_label) {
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

fn mentions_circle_name(label_key: &str) -> bool {
    label_key.contains("circlename") || label_key.contains("サークル名")
}

/// Returns the indexes of the labelled columns that could hold a person's name. Every unknown column could.
fn find_possible_name_indexes(label_keys: &[String]) -> HashSet<usize> {
    let impersonal_indexes: HashSet<usize> =
        IMPERSONAL_COLUMNS.iter().flat_map(|column| column.find_indexes(label_keys)).collect();
    (0..label_keys.len())
        .filter(|index| !label_keys[*index].is_empty() && !impersonal_indexes.contains(index))
        .collect()
}
