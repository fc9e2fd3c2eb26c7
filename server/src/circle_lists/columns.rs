//! The columns of a circle list.

use super::private_columns::{CIRCLE_NAME_FILTER, CIRCLE_READING_FILTER, REP_READING_FILTER};
use crate::imports::columns::{CIRCLE_NAME, DAY, EXTERNAL_ID, HALL, SPACE_CODE};
use crate::tables::Column;

pub const NAME: Column = CIRCLE_NAME.to_required().with_label_filter(CIRCLE_NAME_FILTER);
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
        "サークル名よみがな",
        "サークル名のふりがな",
        "サークル名のフリガナ",
        "ふりがな(サークル名)",
        "フリガナ(サークル名)",
        "name_kana",
        "kana",
        "reading",
        "ふりがな",
        "フリガナ",
        "よみがな",
        "ヨミガナ",
        "読み仮名",
        "よみ",
        "読み",
        "かな",
        "カナ",
    ],
)
.with_label_filter(CIRCLE_READING_FILTER);
/// Beside a pen name, a representative's name is usually the legal name.
pub const REP_NAME: Column = Column::optional(
    "rep_name",
    &[
        "pen_name",
        "ペンネーム",
        "執筆者名",
        "rep_name",
        "representative",
        "representative_name",
        "代表者名",
        "代表者",
    ],
);
pub const REP_NAME_KANA: Column = Column::optional(
    "rep_name_kana",
    &[
        "pen_name_kana",
        "pen_name_reading",
        "ペンネームの読み",
        "ペンネームかな",
        "ペンネームカナ",
        "ペンネームふりがな",
        "ペンネームフリガナ",
        "ペンネームよみ",
        "執筆者名の読み",
        "執筆者名かな",
        "執筆者名カナ",
        "執筆者名よみ",
        "執筆者名ふりがな",
        "執筆者名フリガナ",
        "rep_name_kana",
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
)
.with_label_filter(REP_READING_FILTER);
pub const GENRE: Column = Column::optional("genre", &["ジャンル", "カテゴリ", "カテゴリー"]);
pub const COLUMNS: [Column; 9] =
    [NAME, DAY, HALL, SPACE_CODE, NAME_KANA, REP_NAME, REP_NAME_KANA, GENRE, EXTERNAL_ID];
