use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use diesel::PgConnection;
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;

use super::DryRunQuery;
use crate::auth::CurrentUser;
use crate::database::Database;
use crate::error::ApiResult;
use crate::events::queries::lock_event;
use crate::events::{EventRow, require_organizer};
use crate::ids::EventId;
use crate::state::AppState;

/// Extracts an organizer's permission to change the event `{eventId}`, and the `dryRun` parameter.
pub struct EventEditor {
    database: Database,
    event_id: EventId,
    query: DryRunQuery,
}

impl EventEditor {
    pub fn is_dry_run(&self) -> bool {
        self.query.dry_run
    }

    /// Runs `change` in one transaction that holds the event's row lock.
    pub async fn apply_change<T: Send + 'static>(
        self,
        change: impl FnOnce(&mut PgConnection, &EventRow) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<web::Json<T>> {
        let Self { database, event_id, query } = self;
        let run_locked = move |connection: &mut PgConnection| {
            let event = lock_event(connection, event_id)?;
            query.run_change(connection, |connection| change(connection, &event))
        };
        database.write(run_locked).await.map(web::Json)
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct EventPath {
    event_id: EventId,
}

impl FromRequest for EventEditor {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let user = CurrentUser::extract(&request).await?;
            let EventPath { event_id } = web::Path::<EventPath>::extract(&request).await?.into_inner();
            let query = web::Query::<DryRunQuery>::extract(&request).await?.into_inner();
            let database = web::Data::<AppState>::extract(&request).await?.database.clone();
            database.read(move |connection| require_organizer(connection, &user, event_id)).await?;
            Ok(Self { database, event_id, query })
        })
    }
}
