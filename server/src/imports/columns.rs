//! Columns that several kinds of file share.

use crate::tables::Column;
use crate::tables::values::fold_width;

pub const DAY: Column =
    Column::optional("day", &["days", "日", "日目", "日程", "参加日", "開催日", "出展日"]);
pub const HALL: Column = Column::optional("hall", &["ホール", "ホール名", "地区"]);
pub const SPACE_CODE: Column = Column::optional(
    "space_code",
    &["space", "スペース", "スペースコード", "スペース番号", "配置", "ブース", "ブース番号"],
);
/// Beside a circle name column, a plain `name` or `名前` is a person's name.
pub const CIRCLE_NAME: Column = Column::optional(
    "name",
    &["circle_name", "circle", "サークル名", "サークル", "出店名", "出展者名", "name", "名前"],
);
/// A plain `id` or `No.` is not an alias: such a column often numbers the rows and changes between files.
pub const EXTERNAL_ID: Column =
    Column::optional("external_id", &["外部ID", "サークルID", "管理番号", "受付番号"]);

/// Ignores width, spaces and the style of quotes, which change when a list is retyped or saved in another encoding.
pub fn build_name_key(name: &str) -> String {
    fold_width(name).replace(' ', "").replace(['‘', '’'], "'").replace(['“', '”'], "\"")
}
