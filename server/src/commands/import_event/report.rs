use crate::circle_lists::CircleListReport;
use crate::events::EventRow;
use crate::layouts::{SpaceChanges, SpaceOverlap};
use crate::placements::ParticipationSummary;
use crate::spaces::Landmark;

const ABSENT_FILE_TEXT: &str = "no file, unchanged";

pub struct ImportReport {
    pub event: EventRow,
    pub ignored_fields: Vec<String>,
    pub space_changes: Option<SpaceChanges>,
    pub overlaps: Vec<SpaceOverlap>,
    pub landmark_count: Option<usize>,
    /// The landmarks of the halls that the layout removed. Empty if a landmarks file replaced them all.
    pub removed_landmarks: Vec<Landmark>,
    pub circle_list: Option<CircleListReport>,
}

impl ImportReport {
    pub fn new(event: EventRow, ignored_fields: Vec<String>) -> Self {
        Self {
            event,
            ignored_fields,
            space_changes: None,
            overlaps: Vec::new(),
            landmark_count: None,
            removed_landmarks: Vec::new(),
            circle_list: None,
        }
    }

    /// Returns one line for each change that needs `--allow-withdrawals`.
    pub fn describe_destructive_changes(&self) -> Vec<String> {
        let mut lines = Vec::new();
        for circle in self.space_changes.iter().flat_map(|changes| &changes.displaced_circles) {
            lines.push(format!("Space removed: {}", describe_participation(circle)));
        }
        for landmark in &self.removed_landmarks {
            lines.push(format!("Landmark removed: {}", describe_landmark(landmark)));
        }
        for circle in self.circle_list.iter().flat_map(|list| &list.cleared_placements) {
            lines.push(format!("Placement cleared: {}", describe_participation(circle)));
        }
        for circle in self.circle_list.iter().flat_map(|list| &list.withdrawals) {
            lines.push(format!("Withdrawal: {}", describe_participation(circle)));
        }
        for rename in self.circle_list.iter().flat_map(|list| &list.suspected_renames) {
            lines.push(format!(
                "Suspected rename: {} to {}",
                describe_participation(&rename.previous),
                rename.new_name
            ));
        }
        lines
    }

    pub fn describe_result(&self) -> Vec<String> {
        let space_text = self.space_changes.as_ref().map(describe_space_changes);
        let landmark_text = match (self.landmark_count, self.removed_landmarks.len()) {
            (Some(count), _) => count.to_string(),
            (None, 0) => ABSENT_FILE_TEXT.to_owned(),
            (None, removed_count) => format!("no file, {removed_count} removed"),
        };
        let participation_text = self.circle_list.as_ref().map(describe_circle_list);
        let mut lines = vec![
            format!("Event: {} ({:?})", self.event.name, self.event.status),
            format!("Spaces: {}", space_text.as_deref().unwrap_or(ABSENT_FILE_TEXT)),
            format!("Landmarks: {landmark_text}"),
            format!("Participations: {}", participation_text.as_deref().unwrap_or(ABSENT_FILE_TEXT)),
        ];
        lines.extend(
            self.circle_list.iter().map(|list| format!("Sample names: {}", list.sample_names.join(", "))),
        );
        lines.extend(self.describe_destructive_changes());
        lines.extend(
            self.overlaps.iter().map(|overlap| format!("Overlap: {}", overlap.space_codes.join(" and "))),
        );
        lines.extend(self.ignored_fields.iter().map(|name| format!("Ignored event field: {name}")));
        lines
    }
}

fn describe_space_changes(changes: &SpaceChanges) -> String {
    format!("{} added, {} moved, {} removed", changes.added_count, changes.moved_count, changes.removed_count)
}

fn describe_circle_list(list: &CircleListReport) -> String {
    let CircleListReport { added_count, updated_count, unchanged_count, withdrawals, .. } = list;
    format!(
        "{added_count} added, {updated_count} updated, {unchanged_count} unchanged, {} withdrawn",
        withdrawals.len()
    )
}

fn describe_landmark(Landmark { hall, kind, label, .. }: &Landmark) -> String {
    if label.is_empty() { format!("{kind:?} ({hall})") } else { format!("{label} ({hall})") }
}

fn describe_participation(summary: &ParticipationSummary) -> String {
    let space_code = summary.space_code.as_deref().unwrap_or("unplaced");
    format!("{} (day {}, {space_code})", summary.circle_name, summary.day)
}
