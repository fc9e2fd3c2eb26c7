//! Decides whether a deposit confirms a payment.

use std::collections::{HashMap, HashSet};

use chrono::NaiveDate;
use diesel::Queryable;
use itertools::Itertools;

use super::file::Deposit;
use super::model::ReviewReason;
use crate::applications::{ApplicationStatus, is_valid_payment_reference};
use crate::ids::ApplicationId;

#[derive(Queryable)]
pub struct ReferencedApplication {
    pub id: ApplicationId,
    pub status: ApplicationStatus,
    /// The fee minus what has arrived.
    pub outstanding_yen: i32,
}

#[derive(PartialEq, Eq, Hash, Queryable)]
pub struct CreditedDeposit {
    application_id: ApplicationId,
    date: NaiveDate,
    amount_yen: i64,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Decision {
    Confirm(ApplicationId),
    Review(ReviewReason, Option<ApplicationId>),
}

/// Returns each distinct number in `payer` that is a valid reference. Part of a longer number never is.
pub fn find_references(payer: &str) -> Vec<&str> {
    let numbers = payer.split(|character: char| !character.is_ascii_digit());
    numbers.filter(|number| is_valid_payment_reference(number)).unique().collect()
}

/// Marks a confirmed application as paid in `applications_by_reference`, so that a second transfer goes to review.
pub fn decide_deposit(
    deposit: &Deposit,
    applications_by_reference: &mut HashMap<String, ReferencedApplication>,
    credited_deposits: &HashSet<CreditedDeposit>,
) -> Decision {
    let reference = match find_references(&deposit.payer)[..] {
        [] => return Decision::Review(ReviewReason::NoReference, None),
        [reference] => reference,
        _ => return Decision::Review(ReviewReason::MultipleReferences, None),
    };
    let Some(application) = applications_by_reference.get_mut(reference) else {
        return Decision::Review(ReviewReason::UnknownReference, None);
    };
    if let Some(reason) = find_review_reason(application, deposit.amount_yen) {
        return Decision::Review(reason, Some(application.id));
    }
    // In a file with other columns, a deposit of half the fee has a new fingerprint and equals the remainder.
    let equal_deposit = CreditedDeposit {
        application_id: application.id,
        date: deposit.date,
        amount_yen: deposit.amount_yen,
    };
    if credited_deposits.contains(&equal_deposit) {
        return Decision::Review(ReviewReason::AlreadyPaid, Some(application.id));
    }
    application.status = ApplicationStatus::Paid;
    Decision::Confirm(application.id)
}

fn find_review_reason(application: &ReferencedApplication, amount_yen: i64) -> Option<ReviewReason> {
    match application.status {
        ApplicationStatus::SubmittedUnpaid => {
            (amount_yen != i64::from(application.outstanding_yen)).then_some(ReviewReason::AmountMismatch)
        }
        ApplicationStatus::Cancelled => Some(ReviewReason::Cancelled),
        _ => Some(ReviewReason::AlreadyPaid),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const APPLICATION_ID: ApplicationId = ApplicationId(1);

    fn decide_deposit_for_unpaid_application(payer: &str, amount_yen: i64) -> Decision {
        let application = ReferencedApplication {
            id: APPLICATION_ID,
            status: ApplicationStatus::SubmittedUnpaid,
            outstanding_yen: 7000,
        };
        let deposit = Deposit {
            date: NaiveDate::default(),
            amount_yen,
            payer: payer.to_owned(),
            fingerprint: Vec::new(),
            padded_fingerprint: Vec::new(),
        };
        decide_deposit(&deposit, &mut [("12345674".to_owned(), application)].into(), &HashSet::new())
    }

    #[test]
    fn reference_confirms_at_any_position_in_the_payer_text() {
        for payer in
            ["12345674 ヤマダ", "12345674ヤマダ", "ヤマダ 12345674", "普通 7654321 ヤマダ(依頼人名:12345674)"]
        {
            assert_eq!(
                decide_deposit_for_unpaid_application(payer, 7000),
                Decision::Confirm(APPLICATION_ID),
                "{payer}"
            );
        }
    }

    #[test]
    fn mistyped_or_embedded_number_is_not_a_reference() {
        for payer in ["12345675 ヤマダ", "912345674 ヤマダ", "ヤマダ"] {
            let decision = decide_deposit_for_unpaid_application(payer, 7000);

            assert_eq!(decision, Decision::Review(ReviewReason::NoReference, None), "{payer}");
        }
    }

    #[test]
    fn two_references_go_to_review() {
        let decision = decide_deposit_for_unpaid_application("12345674 87654323", 7000);

        assert_eq!(decision, Decision::Review(ReviewReason::MultipleReferences, None));
    }

    #[test]
    fn amount_other_than_the_outstanding_one_goes_to_review() {
        for amount_yen in [6999, 7001] {
            let decision = decide_deposit_for_unpaid_application("12345674 ヤマダ", amount_yen);

            assert_eq!(decision, Decision::Review(ReviewReason::AmountMismatch, Some(APPLICATION_ID)));
        }
    }
}
