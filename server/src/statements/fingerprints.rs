//! Identifies a transaction across overlapping statements. Fingerprints are stored, so their input cannot change.

use std::collections::HashMap;

use chrono::NaiveDate;
use serde_json::json;
use sha2::{Digest, Sha256};

use crate::tables::values::strip_leading_zeros;

#[derive(Clone, Copy)]
pub struct TransactionIdentity<'a> {
    pub account: Option<&'a str>,
    pub row_id: Option<&'a str>,
    pub date: NaiveDate,
    pub amount_yen: i64,
    pub payer: &'a str,
    pub balance_yen: Option<i64>,
}

/// Computes the fingerprints of one file's transactions, in file order.
#[derive(Default)]
pub struct FingerprintBuilder {
    occurrence_counts: HashMap<String, usize>,
    padded_occurrence_counts: HashMap<String, usize>,
}

impl FingerprintBuilder {
    /// Ignores the leading zeros of the account and the row ID, which a spreadsheet drops.
    pub fn compute_fingerprint(&mut self, identity: TransactionIdentity) -> Vec<u8> {
        let [account, row_id] = [identity.account, identity.row_id].map(|id| id.map(strip_leading_zeros));
        hash_identity(TransactionIdentity { account, row_id, ..identity }, &mut self.occurrence_counts)
    }

    /// Includes the leading zeros, as the fingerprints stored by version 0.3.0 or earlier do.
    pub fn compute_padded_fingerprint(&mut self, identity: TransactionIdentity) -> Vec<u8> {
        hash_identity(identity, &mut self.padded_occurrence_counts)
    }
}

fn hash_identity(identity: TransactionIdentity, occurrence_counts: &mut HashMap<String, usize>) -> Vec<u8> {
    let TransactionIdentity { account, row_id, date, amount_yen, payer, balance_yen } = identity;
    let text = match row_id {
        // Banks number rows per account, and most files do not name the account. The other values keep
        // equal IDs of two accounts apart.
        Some(row_id) => json!([account, row_id, date, amount_yen, balance_yen]).to_string(),
        None => {
            let values = json!([account, date, amount_yen, payer, balance_yen]).to_string();
            let occurrence_count = occurrence_counts.entry(values.clone()).or_default();
            *occurrence_count += 1;
            format!("{values}{occurrence_count}")
        }
    };
    Sha256::digest(text).to_vec()
}
