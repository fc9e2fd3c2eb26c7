//! Detects the column mapping of a statement from its header.

use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use crate::schema::statement_mappings;
use crate::tables::{Column, RowErrors, TableFile, count_known_columns};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Bank {
    Mufg,
    JapanPost,
    Rakuten,
}

/// The header labels of one bank's file.
struct BankFormat {
    bank: Bank,
    date: &'static str,
    amount: &'static str,
    payer: &'static str,
    balance: &'static str,
    row_id: Option<&'static str>,
}

const BANK_FORMATS: [BankFormat; 4] = [
    BankFormat {
        bank: Bank::Mufg,
        date: "日付",
        amount: "預かり金額",
        payer: "摘要内容",
        balance: "差引残高",
        row_id: None,
    },
    BankFormat {
        bank: Bank::JapanPost,
        date: "取引日",
        amount: "受入金額（円）",
        payer: "詳細２",
        balance: "現在（貸付）高",
        row_id: Some("入出金明細ＩＤ"),
    },
    // Rakuten Bank's files have either of two headers.
    BankFormat {
        bank: Bank::Rakuten,
        date: "取引日",
        amount: "入出金(円)",
        payer: "入出金先内容",
        balance: "残高(円)",
        row_id: None,
    },
    BankFormat {
        bank: Bank::Rakuten,
        date: "取引日",
        amount: "入出金(円)",
        payer: "入出金内容",
        balance: "取引後残高(円)",
        row_id: None,
    },
];

impl BankFormat {
    fn build_mapping(&self) -> StatementMapping {
        StatementMapping {
            date_column: self.date.to_owned(),
            amount_column: self.amount.to_owned(),
            payer_column: self.payer.to_owned(),
            balance_column: Some(self.balance.to_owned()),
            row_id_column: self.row_id.map(str::to_owned),
            account_column: None,
        }
    }
}

/// The header label of each column that an import reads.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = statement_mappings, treat_none_as_null = true)]
#[serde(rename_all = "camelCase")]
pub struct StatementMapping {
    pub date_column: String,
    pub amount_column: String,
    pub payer_column: String,
    pub balance_column: Option<String>,
    pub row_id_column: Option<String>,
    pub account_column: Option<String>,
}

impl StatementMapping {
    pub fn list_columns(&self) -> Vec<Column<'_>> {
        let optional_labels = [&self.balance_column, &self.row_id_column, &self.account_column];
        [&self.date_column, &self.amount_column, &self.payer_column]
            .into_iter()
            .chain(optional_labels.into_iter().flatten())
            .map(|label| build_column(label))
            .collect()
    }

    pub fn is_built_in(&self) -> bool {
        BANK_FORMATS.iter().any(|format| format.build_mapping() == *self)
    }

    fn fits_header(&self, labels: &[String]) -> bool {
        let columns = self.list_columns();
        count_known_columns(labels, &columns) == columns.len()
    }
}

pub fn build_column(label: &str) -> Column<'_> {
    Column::required(label, &[])
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementPreview {
    /// The cells of the detected header row.
    pub headers: Vec<String>,
    /// The first five rows below it. A row can have fewer cells than the header.
    pub sample_rows: Vec<Vec<String>>,
    /// The bank whose layout the file has, if it is a built-in one.
    pub bank: Option<Bank>,
    /// The organizer's saved mapping if it fits the file, else the bank's. If null, the organizer has to choose.
    pub mapping: Option<StatementMapping>,
}

pub fn build_preview(
    file: &TableFile,
    saved_mapping: Option<StatementMapping>,
) -> Result<StatementPreview, RowErrors> {
    let known_mappings: Vec<_> =
        saved_mapping.into_iter().chain(BANK_FORMATS.iter().map(BankFormat::build_mapping)).collect();
    let find_mapping = |labels: &[String]| known_mappings.iter().find(|mapping| mapping.fits_header(labels));
    let header = file
        .find_header(&|cells| if find_mapping(cells).is_some() { usize::MAX } else { count_labels(cells) })?;
    let bank_format = BANK_FORMATS.iter().find(|format| format.build_mapping().fits_header(&header.labels));
    Ok(StatementPreview {
        bank: bank_format.map(|format| format.bank),
        mapping: find_mapping(&header.labels).cloned(),
        headers: header.labels,
        sample_rows: header.sample_rows,
    })
}

/// An unknown header has more cells that start with a letter than a row with a date and an amount has.
fn count_labels(cells: &[String]) -> usize {
    cells.iter().filter(|cell| cell.starts_with(char::is_alphabetic)).count()
}
