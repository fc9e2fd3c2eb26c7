use anyhow::{Context, anyhow};
use diesel::prelude::*;
use itertools::Itertools;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value, json};
use validator::Validate;

use super::directory::EVENT_FILE_NAME;
use crate::error::{ApiError, ApiResult};
use crate::events::queries::{
    find_event_input, find_last_used_day, insert_event, lock_event, update_event, update_event_status,
};
use crate::events::{EventChanges, EventInput, EventRow, EventStatus, require_publishable};
use crate::ids::EventId;
use crate::schema::events;
use crate::validation::parse_input;

const STATUS_FIELD: &str = "status";

#[derive(Deserialize, Validate)]
struct StatusInput {
    status: Option<EventStatus>,
}

/// Creates or updates the event. Returns it, locked, with the names of the unknown `fields`.
pub fn upsert_event(
    connection: &mut PgConnection,
    fields: &Map<String, Value>,
    event_id: Option<EventId>,
) -> ApiResult<(EventRow, Vec<String>)> {
    let input: EventInput = parse_fields(json!(fields))?;
    let StatusInput { status } = parse_fields(json!(fields))?;
    let event_id = if event_id.is_some() { event_id } else { find_event_id(connection, &input)? };
    let mut event = match event_id {
        Some(event_id) => update_fields(connection, event_id, fields)?,
        None => insert_event(connection, &input, None)?,
    };
    if let Some(status) = status.filter(|&status| status != event.status) {
        event = change_status(connection, event.id, status)?;
    }
    if event.status == EventStatus::Published {
        require_publishable(&find_event_input(connection, event.id)?).map_err(add_file_name)?;
    }
    let known_fields = json!(input);
    let unknown_fields =
        fields.keys().filter(|&name| name != STATUS_FIELD && known_fields.get(name).is_none());
    Ok((event, unknown_fields.cloned().collect()))
}

fn parse_fields<T: DeserializeOwned + Validate>(fields: Value) -> anyhow::Result<T> {
    parse_input(fields).map_err(add_file_name)
}

fn add_file_name(error: ApiError) -> anyhow::Error {
    anyhow!("{EVENT_FILE_NAME}: {error}")
}

/// As in the back office, an event never returns to draft: attendees' checks and applications refer to it.
fn change_status(
    connection: &mut PgConnection,
    event_id: EventId,
    status: EventStatus,
) -> ApiResult<EventRow> {
    if status == EventStatus::Draft {
        return Err(anyhow!(
            "{EVENT_FILE_NAME}: status: event {event_id} is public and cannot become a draft"
        )
        .into());
    }
    update_event_status(connection, event_id, status)
}

fn find_event_id(connection: &mut PgConnection, input: &EventInput) -> ApiResult<Option<EventId>> {
    let event_ids: Vec<EventId> = events::table
        .filter(events::name.eq(&input.name))
        .filter(events::start_date.eq(input.start_date))
        .order(events::id)
        .select(events::id)
        .load(connection)?;
    if event_ids.len() > 1 {
        let id_list = event_ids.iter().join(", ");
        return Err(
            anyhow!("events {id_list} have this name and start date; choose one with --event-id").into()
        );
    }
    Ok(event_ids.into_iter().next())
}

/// Keeps the stored value of each field that `fields` omits, such as fees set in the back office.
fn update_fields(
    connection: &mut PgConnection,
    event_id: EventId,
    fields: &Map<String, Value>,
) -> ApiResult<EventRow> {
    let event = lock_event(connection, event_id).with_context(|| format!("cannot load event {event_id}"))?;
    let stored_input = find_event_input(connection, event_id)?;
    let input = EventChanges::new(fields.clone()).merge_into(&stored_input).map_err(add_file_name)?;
    if input == stored_input { Ok(event) } else { update_event(connection, event_id, &input) }
}

/// Fails if the event was shortened while circles still take part on a removed day.
pub fn check_participation_days(connection: &mut PgConnection, event: &EventRow) -> ApiResult<()> {
    match find_last_used_day(connection, event.id)?.filter(|&day| day > event.count_days()) {
        Some(day) => {
            Err(anyhow!("{EVENT_FILE_NAME}: endDate removes day {day}, which still has circles").into())
        }
        None => Ok(()),
    }
}
