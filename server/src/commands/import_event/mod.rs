//! Creates or updates an event from a directory of files, in one transaction.

mod directory;
mod event_file;
mod report;

use std::collections::HashSet;
use std::path::PathBuf;

use anyhow::anyhow;
use clap::Args;
use diesel::PgConnection;

use self::directory::EventDirectory;
use self::event_file::{check_participation_days, upsert_event};
use self::report::ImportReport;
use crate::circle_lists::{CircleListReport, import_circle_list};
use crate::config::DatabaseConfig;
use crate::database::Database;
use crate::database::migrations::require_current_schema;
use crate::error::ApiResult;
use crate::ids::EventId;
use crate::imports::columns::SPACE_CODE;
use crate::layouts::{
    HallNames, HallScope, find_overlaps, import_landmark_file, parse_layout_file, replace_spaces,
};
use crate::placements::{ParticipationSummary, RecordScope, load_participation_records};
use crate::spaces::{list_landmarks, list_spaces};
use crate::tables::TextEncoding;

#[derive(Args)]
pub struct ImportEventArguments {
    #[command(flatten)]
    database: DatabaseConfig,

    /// Holds event.json, and layout, landmarks and circles as .csv or .xlsx files.
    directory: PathBuf,

    /// Text encoding of the CSV files.
    #[arg(long, value_name = "LABEL", value_enum, default_value_t, ignore_case = true)]
    encoding: TextEncoding,

    /// Event to update. By default, the one with the same name and start date, or a new one.
    #[arg(long, value_name = "ID")]
    event_id: Option<EventId>,

    /// Apply the files although they withdraw circles, take spaces from placed circles or, without a landmarks
    /// file, remove a hall that has landmarks.
    #[arg(long)]
    allow_withdrawals: bool,
}

pub async fn import_event(arguments: ImportEventArguments) -> anyhow::Result<()> {
    let ImportEventArguments { database, directory, encoding, event_id, allow_withdrawals } = arguments;
    let directory = EventDirectory::read_files(&directory, encoding)?;
    require_current_schema(&database.database_url)?;
    let import = move |connection: &mut PgConnection| {
        let report = import_directory(connection, &directory, event_id)?;
        let destructive_changes = report.describe_destructive_changes();
        if !destructive_changes.is_empty() && !allow_withdrawals {
            let hint = "nothing was imported; pass --allow-withdrawals to apply these changes";
            return Err(anyhow!("{hint}:\n{}", destructive_changes.join("\n")).into());
        }
        Ok(report)
    };
    let report = Database::new(&database).write(import).await?;
    eprintln!("{}", report.describe_result().join("\n"));
    println!("{}", report.event.id);
    Ok(())
}

fn import_directory(
    connection: &mut PgConnection,
    directory: &EventDirectory,
    event_id: Option<EventId>,
) -> ApiResult<ImportReport> {
    let (event, ignored_fields) = upsert_event(connection, &directory.event_fields, event_id)?;
    let mut report = ImportReport::new(event.clone(), ignored_fields);
    let previous_landmarks = list_landmarks(connection, event.id)?;
    if let Some(file) = &directory.layout {
        let spaces =
            parse_layout_file(file, (&event).into(), HallNames::load_stored_names(connection, event.id)?)?;
        report.space_changes = Some(replace_spaces(connection, event.id, &spaces, &HallScope::WholeEvent)?);
        report.overlaps = find_overlaps(&list_spaces(connection, event.id)?);
    }
    if let Some(file) = &directory.landmarks {
        report.landmark_count = Some(import_landmark_file(connection, event.id, file)?.len());
    } else {
        let kept_ids: HashSet<_> =
            list_landmarks(connection, event.id)?.iter().map(|landmark| landmark.id).collect();
        report.removed_landmarks =
            previous_landmarks.into_iter().filter(|landmark| !kept_ids.contains(&landmark.id)).collect();
    }
    if let Some(file) = &directory.circles {
        report.circle_list = Some(import_circle_list(connection, &event, file, &HashSet::new())?);
    }
    if let Some(changes) = &mut report.space_changes {
        discard_relocated_circles(connection, event.id, &mut changes.displaced_circles, &report.circle_list)?;
    }
    check_participation_days(connection, &event)?;
    Ok(report)
}

/// A circle whose space left the layout loses nothing if `circle_list` has given it another one.
fn discard_relocated_circles(
    connection: &mut PgConnection,
    event_id: EventId,
    displaced_circles: &mut Vec<ParticipationSummary>,
    circle_list: &Option<CircleListReport>,
) -> ApiResult<()> {
    if !circle_list.as_ref().is_some_and(|list| list.column_names.contains(&SPACE_CODE.name)) {
        return Ok(());
    }
    let displaced_ids: Vec<_> = displaced_circles.iter().map(|circle| circle.participation_id).collect();
    let relocated_ids: HashSet<_> =
        load_participation_records(connection, event_id, RecordScope::ActiveWithIds(&displaced_ids))?
            .into_iter()
            .filter(|record| record.application.is_none() && !record.spaces.is_empty())
            .map(|record| record.participation.id)
            .collect();
    displaced_circles.retain(|circle| !relocated_ids.contains(&circle.participation_id));
    Ok(())
}
