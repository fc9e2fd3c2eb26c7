//! Applications to take part in an event: draft, submission, payment and the organizer's decision.

mod admin;
mod cancellation;
mod consent;
mod cut_handlers;
mod cuts;
mod draft_handlers;
mod drafts;
mod erasure;
mod errors;
mod handlers;
mod mail_layout;
mod mails;
mod model;
mod notifications;
mod payment_handlers;
mod payment_mails;
mod payment_reference;
mod payments;
mod queries;
mod refunds;
mod reminders;
mod response;
mod rules;
mod status;
mod submission;
mod transfer_reports;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::admin::find_submitted_application;
pub use self::cancellation::cancel_circle_applications;
pub use self::consent::clear_draft_consents;
pub use self::cuts::remove_taken_down_cuts;
pub use self::erasure::erase_applications;
pub use self::model::{ApplicationRow, SpaceType, is_refund_due};
pub use self::payment_reference::is_valid_payment_reference;
pub use self::payments::{MatchedDeposit, record_exact_deposits, record_matched_deposit};
pub use self::reminders::send_payment_reminders;
pub use self::status::ApplicationStatus;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_applications)
        .service(handlers::get_application)
        .service(handlers::submit_application)
        .service(handlers::cancel_application)
        .service(draft_handlers::create_application)
        .service(draft_handlers::update_draft)
        .service(draft_handlers::copy_past_application)
        .service(cut_handlers::replace_application_cut)
        .service(payment_handlers::get_payment_instructions)
        .service(payment_handlers::report_transfer)
        .service(payment_handlers::retract_transfer_report)
        .configure(admin::configure_routes);
}
