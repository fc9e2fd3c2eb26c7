use std::collections::{HashMap, HashSet};

use diesel::PgConnection;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::changes::{CircleListChanges, build_changes};
use super::file::{CircleList, parse_circle_list};
use super::matching::{Identity, Matching};
use super::queries::write_changes;
use crate::error::ApiResult;
use crate::events::EventRow;
use crate::ids::ParticipationId;
use crate::imports::PlanDigest;
use crate::imports::columns::build_name_key;
use crate::placements::{
    ParticipationRecord, ParticipationSummary, RecordScope, SpaceClaims, load_participation_records,
};
use crate::spaces::list_spaces;
use crate::tables::TableFile;
use crate::tables::values::strip_leading_zeros;

const SAMPLE_NAME_COUNT: usize = 5;

/// What a circle list changes. Except for `circleCount`, the counts are of participations: one circle on one day.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CircleListReport {
    pub circle_count: usize,
    pub added_count: usize,
    pub updated_count: usize,
    pub unchanged_count: usize,
    /// The columns that were recognized, by their English names. Other columns were ignored.
    pub column_names: Vec<&'static str>,
    /// Five names for the organizer to verify, because a wrong encoding does not always fail.
    pub sample_names: Vec<String>,
    /// Each is also in `withdrawals` unless a rename of its circle was confirmed.
    pub suspected_renames: Vec<SuspectedRename>,
    /// Imported circles that the file no longer lists.
    pub withdrawals: Vec<ParticipationSummary>,
    /// Placed circles that the file still lists but leaves without a space, with their previous space codes.
    pub cleared_placements: Vec<ParticipationSummary>,
    pub plan_digest: PlanDigest,
}

/// A new name on the space of a circle that the file no longer lists.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SuspectedRename {
    pub previous: ParticipationSummary,
    pub new_name: String,
}

/// Makes the event's imported participations equal to `file`, leaving those of applications alone.
/// The suspected renames in `renamed_ids` keep their participations. The caller holds the event's row lock.
pub fn import_circle_list(
    connection: &mut PgConnection,
    event: &EventRow,
    file: &TableFile,
    renamed_ids: &HashSet<ParticipationId>,
) -> ApiResult<CircleListReport> {
    let spaces = list_spaces(connection, event.id)?;
    let (applied_records, imported_records): (Vec<_>, Vec<_>) =
        load_participation_records(connection, event.id, RecordScope::IncludingWithdrawn)?
            .into_iter()
            .partition(|record| record.participation.application_id.is_some());
    let list = parse_circle_list(file, event.into(), SpaceClaims::new(&spaces, &applied_records))?;

    let listed_identities = build_listed_identities(&list);
    let stored_identities = build_stored_identities(&imported_records);
    let mut matching = Matching::new(&listed_identities, &stored_identities);
    let mut suspected_renames = Vec::new();
    for (listed_index, stored_index) in matching.find_suspected_renames() {
        let previous = ParticipationSummary::from(&imported_records[stored_index]);
        if renamed_ids.contains(&previous.participation_id) {
            matching.add_match(listed_index, stored_index);
        }
        let new_name = list.circles[list.participations[listed_index].circle_index].name.clone();
        suspected_renames.push(SuspectedRename { previous, new_name });
    }
    matching.match_other_days();

    let matched_records = (0..list.participations.len())
        .map(|listed_index| matching.get_stored_index(listed_index).map(|index| &imported_records[index]))
        .collect_vec();
    let missing_records = matching.list_missing_indexes().into_iter().map(|index| &imported_records[index]);
    let withdrawals = missing_records.map(ParticipationSummary::from).collect_vec();
    let withdrawn_ids = withdrawals.iter().map(|withdrawal| withdrawal.participation_id).collect_vec();
    let changes = build_changes(connection, event.id, &list, &matched_records, &imported_records)?;
    write_changes(connection, event.id, &changes, &withdrawn_ids)?;

    let added_count = matched_records.iter().filter(|record| record.is_none()).count();
    Ok(CircleListReport {
        circle_count: list.circles.len(),
        added_count,
        updated_count: changes.participations.len() - added_count,
        unchanged_count: list.participations.len() - changes.participations.len(),
        column_names: list.column_names.clone(),
        sample_names: select_sample_names(&list),
        suspected_renames,
        withdrawals,
        plan_digest: compute_plan_digest(&list, &matched_records, &changes, &withdrawn_ids)?,
        cleared_placements: changes.cleared_placements,
    })
}

/// Covers the list, the stored participation that each entry continues, whether that changes, the withdrawals and
/// the cleared placements.
fn compute_plan_digest(
    list: &CircleList,
    matched_records: &[Option<&ParticipationRecord>],
    changes: &CircleListChanges,
    withdrawn_ids: &[ParticipationId],
) -> ApiResult<PlanDigest> {
    let changed_ids: HashSet<_> =
        changes.participations.iter().map(|participation| participation.id).collect();
    let matched_ids =
        matched_records.iter().map(|record| record.map(|record| record.participation.id)).collect_vec();
    let updated_ids = matched_ids.iter().flatten().filter(|id| changed_ids.contains(id)).collect_vec();
    PlanDigest::new((list, &matched_ids, updated_ids, withdrawn_ids, &changes.cleared_placements))
}

fn build_listed_identities(list: &CircleList) -> Vec<Identity<'_>> {
    let identities = list.participations.iter().map(|participation| {
        let circle = &list.circles[participation.circle_index];
        Identity {
            circle_key: participation.circle_index,
            external_id: circle.external_id.as_deref(),
            day: participation.day,
            name_key: build_name_key(&circle.name),
            rep_name: circle.rep_name.as_deref().unwrap_or_default(),
            space_ids: participation.space_ids.clone().unwrap_or_default(),
            is_withdrawn: false,
        }
    });
    identities.collect()
}

/// Gives each circle's external ID one spelling, preferably that of an active participation. A withdrawn one still
/// stores `0012` after a list has changed the ID to `12`.
fn build_stored_identities<'a>(records: &'a [ParticipationRecord]) -> Vec<Identity<'a>> {
    let build_id_entry = |record: &'a ParticipationRecord| {
        let external_id = record.participation.external_id.as_deref()?;
        Some(((record.participation.circle_id, strip_leading_zeros(external_id)), external_id))
    };
    let ids_by_key: HashMap<_, _> =
        records.iter().sorted_by_key(|record| record.is_active()).filter_map(build_id_entry).collect();
    let identities = records.iter().map(|record| Identity {
        circle_key: record.participation.circle_id.0 as usize,
        external_id: build_id_entry(record).map(|(key, _)| ids_by_key[&key]),
        day: record.participation.day,
        name_key: build_name_key(&record.circle.name),
        rep_name: &record.circle.rep_name,
        space_ids: record.collect_space_ids(),
        is_withdrawn: !record.is_active(),
    });
    identities.collect()
}

/// Prefers names outside ASCII, because only those reveal a wrong encoding.
fn select_sample_names(list: &CircleList) -> Vec<String> {
    let names = list.circles.iter().map(|circle| &circle.name);
    names.sorted_by_key(|name| name.is_ascii()).take(SAMPLE_NAME_COUNT).cloned().collect()
}
