mod consent;
mod cuts;
mod decisions;
mod drafts;
mod export;
mod migration;
mod payments;
mod reminders;
mod submission;
mod table;
mod transfer_reports;

use crate::support::TestApp;
use crate::support::applications::TestApplication;

fn get_table_path(application: &TestApplication) -> String {
    format!("/admin/events/{}/applications", application.event_id)
}

async fn count_mails(app: &TestApp, application: &TestApplication, subject: &str) -> usize {
    app.list_mails(application.applicant.id).await.iter().filter(|mail| mail.subject == subject).count()
}
