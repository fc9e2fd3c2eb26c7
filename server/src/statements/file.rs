use chrono::NaiveDate;

use super::fingerprints::{FingerprintBuilder, TransactionIdentity};
use super::mapping::{StatementMapping, build_column};
use crate::language::LocalizedText;
use crate::tables::values::{
    CellResult, fold_width, parse_date, parse_identifier, parse_integer, parse_optional, parse_text,
};
use crate::tables::{RowErrors, RowReader, TableFile, is_total_label};

const MAX_TEXT_LENGTH: usize = 500;
const MAX_YEN: i64 = 999_999_999_999;

pub struct Deposit {
    pub date: NaiveDate,
    pub amount_yen: i64,
    /// With width folded, so that a reference in it has ASCII digits.
    pub payer: String,
    /// Equal for the same transaction in overlapping statements.
    pub fingerprint: Vec<u8>,
    /// Differs from `fingerprint` only if the account or the row ID has leading zeros.
    pub padded_fingerprint: Vec<u8>,
}

pub struct Statement {
    pub deposits: Vec<Deposit>,
    /// Withdrawals, totals and other rows without a positive amount.
    pub skipped_count: usize,
}

pub fn parse_statement(file: &TableFile, mapping: &StatementMapping) -> Result<Statement, RowErrors> {
    let mut skipped_count = 0;
    let mut fingerprints = FingerprintBuilder::default();
    let deposits = file.read_table(&mapping.list_columns())?.parse_rows(|row| {
        let amount_yen =
            parse_optional_cell(row, Some(&mapping.amount_column), parse_yen)?.unwrap_or_default();
        if amount_yen <= 0 || has_total_label(row, mapping) {
            skipped_count += 1;
            return None;
        }
        parse_deposit(row, mapping, amount_yen, &mut fingerprints)
    })?;
    Ok(Statement { deposits, skipped_count })
}

/// The label replaces the date, or is the payer of a row without one. A dated row is a deposit whatever its payer.
fn has_total_label(row: &RowReader, mapping: &StatementMapping) -> bool {
    match row.get_text(build_column(&mapping.date_column)) {
        "" => is_total_label(row.get_text(build_column(&mapping.payer_column))),
        date_text => is_total_label(date_text),
    }
}

fn parse_deposit(
    row: &mut RowReader,
    mapping: &StatementMapping,
    amount_yen: i64,
    fingerprints: &mut FingerprintBuilder,
) -> Option<Deposit> {
    let date = row.parse_cell(build_column(&mapping.date_column), parse_date);
    let payer = row.parse_cell(build_column(&mapping.payer_column), parse_folded_text);
    let balance_yen = parse_optional_cell(row, mapping.balance_column.as_ref(), parse_yen);
    let row_id = parse_optional_cell(row, mapping.row_id_column.as_ref(), parse_identifier);
    let account = parse_optional_cell(row, mapping.account_column.as_ref(), parse_folded_text);
    let (date, payer, balance_yen, row_id, account) = (date?, payer?, balance_yen?, row_id?, account?);

    let identity = TransactionIdentity {
        account: account.as_deref(),
        row_id: row_id.as_deref(),
        date,
        amount_yen,
        payer: &payer,
        balance_yen,
    };
    let fingerprint = fingerprints.compute_fingerprint(identity);
    let padded_fingerprint = fingerprints.compute_padded_fingerprint(identity);
    Some(Deposit { date, amount_yen, payer, fingerprint, padded_fingerprint })
}

/// Returns `Some(None)` for an unmapped column or an empty cell, and `None` after an error.
fn parse_optional_cell<T>(
    row: &mut RowReader,
    label: Option<&String>,
    parse_value: fn(&str) -> CellResult<T>,
) -> Option<Option<T>> {
    let Some(label) = label else { return Some(None) };
    row.parse_cell(build_column(label), |text| parse_optional(text, parse_value))
}

fn parse_folded_text(text: &str) -> CellResult<String> {
    parse_text(&fold_width(text), MAX_TEXT_LENGTH)
}

/// The yen sign of Shift_JIS decodes as a backslash, and Japanese accounting marks a negative amount with a triangle.
fn parse_yen(text: &str) -> CellResult<i64> {
    let number_text = fold_width(text).replace(['¥', '\\', '円', ' '], "").replace(['▲', '△'], "-");
    if number_text == "-" {
        return Ok(0);
    }
    parse_integer(&number_text, -MAX_YEN..=MAX_YEN).map_err(|_| {
        LocalizedText::new(
            "Enter the amount in yen, such as 14000, with at most 12 digits.",
            "金額を円単位の整数（12桁まで）で入力してください。例：14000",
        )
    })
}
