//! The state machine of an application.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, diesel::types::Enum)]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ApplicationStatus {
    Draft,
    SubmittedUnpaid,
    Paid,
    Accepted,
    Rejected,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ApplicationAction {
    Edit,
    Submit,
    Cancel,
    ChangeTransferReport,
    ConfirmPayment,
    Accept,
    Reject,
}

/// Returns the status after `action`, or `None` if `status` does not allow it.
pub fn get_next_status(status: ApplicationStatus, action: ApplicationAction) -> Option<ApplicationStatus> {
    use ApplicationAction::*;
    use ApplicationStatus::*;

    match (status, action) {
        (Draft, Edit) => Some(Draft),
        (Draft, Submit) => Some(SubmittedUnpaid),
        (Draft | SubmittedUnpaid, Cancel) => Some(Cancelled),
        (SubmittedUnpaid, ChangeTransferReport) => Some(SubmittedUnpaid),
        (SubmittedUnpaid, ConfirmPayment) => Some(Paid),
        (Paid, Accept) => Some(Accepted),
        (Paid, Reject) => Some(Rejected),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::ApplicationAction::*;
    use super::ApplicationStatus::*;
    use super::*;

    fn list_transitions(status: ApplicationStatus) -> Vec<(ApplicationAction, ApplicationStatus)> {
        [Edit, Submit, Cancel, ChangeTransferReport, ConfirmPayment, Accept, Reject]
            .into_iter()
            .filter_map(|action| Some((action, get_next_status(status, action)?)))
            .collect()
    }

    #[test]
    fn a_draft_can_be_edited_submitted_or_cancelled() {
        assert_eq!(list_transitions(Draft), [(Edit, Draft), (Submit, SubmittedUnpaid), (Cancel, Cancelled)]);
    }

    #[test]
    fn an_unpaid_application_becomes_paid_only_by_confirmation() {
        assert_eq!(
            list_transitions(SubmittedUnpaid),
            [(Cancel, Cancelled), (ChangeTransferReport, SubmittedUnpaid), (ConfirmPayment, Paid)]
        );
    }

    #[test]
    fn a_paid_application_can_only_be_decided() {
        assert_eq!(list_transitions(Paid), [(Accept, Accepted), (Reject, Rejected)]);
    }

    #[test]
    fn accepted_rejected_and_cancelled_are_final() {
        for status in [Accepted, Rejected, Cancelled] {
            assert_eq!(list_transitions(status), []);
        }
    }
}
