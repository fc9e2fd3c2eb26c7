//! Parses the layout file and the landmark file.

use std::collections::HashMap;

use super::definitions::{
    LandmarkDefinition, MAX_BLOCK_LENGTH, MAX_COORDINATE, MAX_HALL_LENGTH, MAX_LANDMARK_COUNT,
    MAX_LANDMARK_LABEL_LENGTH, MIN_COORDINATE, MIN_SIZE, SpaceDefinition, TABLE_NUMBER_RANGE,
};
use super::{HallNames, errors};
use crate::imports::EventDays;
use crate::imports::columns::{self, DAY};
use crate::space_codes::WHOLE_TABLE_SIDE;
use crate::spaces::LandmarkKind;
use crate::tables::values::{
    CellResult, fold_width, parse_decimal, parse_integer, parse_optional, parse_required_text, parse_text,
};
use crate::tables::{Column, RowErrors, RowReader, TableFile};

const HALL: Column = columns::HALL.to_required();
const BLOCK: Column = Column::required("block", &["ブロック", "ブロック名"]);
const NUMBER: Column = Column::required("number", &["番号", "机番号", "スペース番号"]);
const SIDE: Column = Column::optional("side", &["ab", "a/b", "サイド", "枝番"]);
const X: Column = Column::required("x", &["x座標"]);
const Y: Column = Column::required("y", &["y座標"]);
const WIDTH: Column = Column::required("w", &["width", "幅"]);
const HEIGHT: Column = Column::required("h", &["height", "高さ", "奥行", "奥行き"]);
const ROTATION: Column = Column::optional("rotation", &["回転", "角度"]);
const KIND: Column = Column::required("kind", &["type", "種類", "種別"]);
const LABEL: Column = Column::optional("label", &["ラベル", "名称", "名前"]);

pub fn parse_layout_file(
    file: &TableFile,
    days: EventDays,
    mut halls: HallNames,
) -> Result<Vec<SpaceDefinition>, RowErrors> {
    let table = file.read_table(&[HALL, BLOCK, NUMBER, SIDE, X, Y, WIDTH, HEIGHT, ROTATION, DAY])?;
    let mut occurrences_by_code: HashMap<_, Vec<(Option<i32>, usize)>> = HashMap::new();
    table.parse_rows(|row| {
        let mut space = parse_space(row, days)?;
        space.hall = halls.find_or_add_name(&space.hall);
        let code = (space.hall.clone(), space.block.clone(), space.number, space.side.clone());
        let occurrences = occurrences_by_code.entry(code).or_default();
        let shares_day = |day: Option<i32>| day.is_none() || space.day.is_none() || day == space.day;
        if let Some(&(_, row_number)) = occurrences.iter().find(|&&(day, _)| shares_day(day)) {
            row.reject_cell(NUMBER, errors::describe_repeated_space(row_number));
            return None;
        }
        occurrences.push((space.day, row.get_row_number()));
        Some(space)
    })
}

pub fn parse_landmark_file(
    file: &TableFile,
    halls: &HallNames,
) -> Result<Vec<LandmarkDefinition>, RowErrors> {
    let table = file.read_table(&[HALL, KIND, LABEL, X, Y, WIDTH, HEIGHT])?;
    let landmarks = table.parse_rows(|row| parse_landmark(row, halls))?;
    if landmarks.len() > MAX_LANDMARK_COUNT as usize {
        return Err(RowErrors::for_file(&file.name, errors::describe_excess_landmarks()));
    }
    Ok(landmarks)
}

// Every cell is parsed before the first `?`, so that all errors of a row are recorded.
fn parse_space(row: &mut RowReader, days: EventDays) -> Option<SpaceDefinition> {
    let hall = row.parse_cell(HALL, |text| parse_required_text(&fold_width(text), MAX_HALL_LENGTH as usize));
    let block =
        row.parse_cell(BLOCK, |text| parse_required_text(&fold_width(text), MAX_BLOCK_LENGTH as usize));
    let number = row.parse_cell(NUMBER, |text| parse_integer(text, TABLE_NUMBER_RANGE));
    let side = row.parse_cell(SIDE, |text| parse_optional(text, parse_side));
    let rectangle = parse_rectangle(row);
    let rotation = row.parse_cell(ROTATION, |text| parse_optional(text, parse_rotation));
    let day = row.parse_cell(DAY, |text| days.parse_day(text));
    let [x, y, w, h] = rectangle?;
    let rotation = rotation?.unwrap_or_default();
    Some(SpaceDefinition {
        day: day?,
        hall: hall?,
        block: block?,
        number: number?,
        side: side?,
        x,
        y,
        w,
        h,
        rotation,
    })
}

fn parse_landmark(row: &mut RowReader, halls: &HallNames) -> Option<LandmarkDefinition> {
    let hall =
        row.parse_cell(HALL, |text| halls.find_name(text).ok_or_else(|| errors::describe_unknown_hall(text)));
    let kind = row.parse_cell(KIND, parse_landmark_kind);
    let label = row.parse_cell(LABEL, |text| parse_text(text, MAX_LANDMARK_LABEL_LENGTH as usize));
    let [x, y, w, h] = parse_rectangle(row)?;
    Some(LandmarkDefinition { hall: hall?, kind: kind?, label: label?, x, y, w, h })
}

fn parse_rectangle(row: &mut RowReader) -> Option<[f64; 4]> {
    let x = row.parse_cell(X, |text| parse_decimal(text, MIN_COORDINATE..=MAX_COORDINATE));
    let y = row.parse_cell(Y, |text| parse_decimal(text, MIN_COORDINATE..=MAX_COORDINATE));
    let width = row.parse_cell(WIDTH, |text| parse_decimal(text, MIN_SIZE..=MAX_COORDINATE));
    let height = row.parse_cell(HEIGHT, |text| parse_decimal(text, MIN_SIZE..=MAX_COORDINATE));
    Some([x?, y?, width?, height?])
}

fn parse_rotation(text: &str) -> CellResult<f64> {
    parse_decimal(text.trim_end_matches(['°', '度']), -360.0..=360.0)
}

fn parse_side(text: &str) -> CellResult<String> {
    let side = fold_width(text).to_ascii_lowercase();
    let is_one_letter = matches!(side.as_bytes(), [b'a'..=b'z']);
    if !is_one_letter || side == WHOLE_TABLE_SIDE {
        return Err(errors::describe_invalid_side());
    }
    Ok(side)
}

fn parse_landmark_kind(text: &str) -> CellResult<LandmarkKind> {
    match fold_width(text).to_lowercase().as_str() {
        "entrance" | "入口" | "入り口" | "出入口" => Ok(LandmarkKind::Entrance),
        "restroom" | "トイレ" | "お手洗い" => Ok(LandmarkKind::Restroom),
        "desk" | "受付" | "本部" | "案内所" => Ok(LandmarkKind::Desk),
        "obstacle" | "障害物" | "柱" | "壁" => Ok(LandmarkKind::Obstacle),
        _ => Err(errors::describe_invalid_landmark_kind()),
    }
}
