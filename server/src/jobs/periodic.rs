//! Tasks that run at an interval. Every server process runs them, so they have to be safe concurrently.

use std::time::Duration;

use actix_web::web::Data;
use tokio::time::sleep;

use crate::error::ApiResult;
use crate::state::AppState;

const INTERVAL: Duration = Duration::from_secs(10 * 60);

/// Runs every task at startup and then after each `INTERVAL`. Never returns.
pub async fn run_periodic_tasks(state: Data<AppState>) {
    loop {
        run_task("delete_expired_resets", crate::passwords::delete_expired_resets(&state)).await;
        run_task("delete_expired_sessions", crate::auth::sessions::delete_expired_sessions(&state)).await;
        run_task("delete_expired_sign_ins", crate::social::delete_expired_sign_ins(&state)).await;
        run_task("delete_finished_jobs", super::delete_finished_jobs(&state)).await;
        run_task("delete_undelivered_mails", crate::mail::delete_undelivered_mails(&state)).await;
        run_task("delete_unused_media", crate::media::delete_unused_media(&state)).await;
        run_task("erase_expired_payer_names", crate::statements::erase_expired_payer_names(&state)).await;
        run_task("send_payment_reminders", crate::applications::send_payment_reminders(&state)).await;
        sleep(INTERVAL).await;
    }
}

async fn run_task(name: &str, task: impl Future<Output = ApiResult<()>>) {
    if let Err(error) = task.await {
        tracing::warn!("periodic task {name} failed: {error:#}");
    }
}
