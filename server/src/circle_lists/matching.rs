//! Decides which stored participation each listed one continues, so that attendees' checks follow their circles.

use std::collections::{HashMap, HashSet, VecDeque};
use std::hash::Hash;

use itertools::Itertools;

use crate::placements::SpaceIdSet;
use crate::tables::values::strip_leading_zeros;

/// What identifies a listed or a stored participation.
#[derive(Default)]
pub struct Identity<'a> {
    /// Equal for the participations of one circle. Listed and stored values are unrelated.
    pub circle_key: usize,
    pub external_id: Option<&'a str>,
    pub day: i32,
    pub name_key: String,
    pub rep_name: &'a str,
    pub space_ids: SpaceIdSet,
    pub is_withdrawn: bool,
}

impl<'a> Identity<'a> {
    fn get_unpadded_id(&self) -> Option<&'a str> {
        self.external_id.map(strip_leading_zeros)
    }
}

pub struct Matching<'a> {
    listed: &'a [Identity<'a>],
    stored: &'a [Identity<'a>],
    /// Parallel to `listed`.
    stored_indexes: Vec<Option<usize>>,
    /// Parallel to `stored`.
    is_matched: Vec<bool>,
    /// The external IDs that are both listed and stored with exactly this spelling.
    unchanged_ids: HashSet<&'a str>,
}

impl<'a> Matching<'a> {
    /// Matches by one key after another, from the most to the least specific.
    pub fn new(listed: &'a [Identity<'a>], stored: &'a [Identity<'a>]) -> Self {
        let [listed_ids, stored_ids]: [HashSet<&str>; 2] = [listed, stored]
            .map(|identities| identities.iter().filter_map(|identity| identity.external_id).collect());
        let mut matching = Self {
            listed,
            stored,
            stored_indexes: vec![None; listed.len()],
            is_matched: vec![false; stored.len()],
            unchanged_ids: &listed_ids & &stored_ids,
        };
        matching.match_by_key(|identity| Some((identity.external_id?, identity.day)));
        matching.match_by_key(|identity| identity.external_id);
        matching.match_by_key(|identity| Some((identity.get_unpadded_id()?, identity.day)));
        matching.match_by_key(Identity::get_unpadded_id);
        matching.match_by_key(|identity| {
            Some((identity.day, &identity.name_key, identity.rep_name, identity.space_ids.first()?))
        });
        matching.match_by_key(|identity| {
            (!identity.rep_name.is_empty()).then_some((identity.day, &identity.name_key, identity.rep_name))
        });
        matching
            .match_by_key(|identity| Some((identity.day, &identity.name_key, identity.space_ids.first()?)));
        matching.match_by_key(|identity| Some((identity.day, &identity.name_key)));
        matching.match_other_days();
        matching
    }

    pub fn get_stored_index(&self, listed_index: usize) -> Option<usize> {
        self.stored_indexes[listed_index]
    }

    pub fn add_match(&mut self, listed_index: usize, stored_index: usize) {
        self.stored_indexes[listed_index] = Some(stored_index);
        self.is_matched[stored_index] = true;
    }

    /// Pairs each unmatched listed participation with the unmatched one of its day in a stored circle that another
    /// day of its circle continues.
    pub fn match_other_days(&mut self) {
        let Self { listed, stored, .. } = *self;
        let stored_keys_by_listed_key = listed
            .iter()
            .zip(&self.stored_indexes)
            .filter_map(|(identity, &index)| Some((identity.circle_key, stored[index?].circle_key)))
            .into_group_map();
        let mut unmatched_indexes_by_circle_and_day: HashMap<_, _> = self
            .is_matched
            .iter()
            .positions(|is_matched| !is_matched)
            .map(|index| ((stored[index].circle_key, stored[index].day), index))
            .collect();
        for listed_index in self.stored_indexes.iter().positions(Option::is_none).collect_vec() {
            let Identity { circle_key, day, .. } = listed[listed_index];
            let mut stored_keys = stored_keys_by_listed_key.get(&circle_key).into_iter().flatten();
            if let Some(stored_index) =
                stored_keys.find_map(|&key| unmatched_indexes_by_circle_and_day.remove(&(key, day)))
            {
                self.add_match(listed_index, stored_index);
            }
        }
    }

    /// Returns the indexes of the stored participations that the list would withdraw.
    pub fn list_missing_indexes(&self) -> Vec<usize> {
        (0..self.stored.len())
            .filter(|&index| !self.is_matched[index] && !self.stored[index].is_withdrawn)
            .collect()
    }

    /// Returns `(listed_index, stored_index)` for each new participation on a space of a missing one.
    pub fn find_suspected_renames(&self) -> Vec<(usize, usize)> {
        let mut missing_indexes_by_space = HashMap::new();
        for stored_index in self.list_missing_indexes() {
            let Identity { day, space_ids, .. } = &self.stored[stored_index];
            missing_indexes_by_space.extend(space_ids.iter().map(|space_id| ((day, space_id), stored_index)));
        }
        let find_previous_holder = |listed_index: usize| {
            let Identity { day, space_ids, .. } = &self.listed[listed_index];
            let stored_index =
                space_ids.iter().find_map(|space_id| missing_indexes_by_space.get(&(day, space_id)))?;
            Some((listed_index, *stored_index))
        };
        let new_indexes = self.stored_indexes.iter().positions(Option::is_none);
        new_indexes.filter_map(find_previous_holder).unique_by(|&(_, stored_index)| stored_index).collect()
    }

    /// Pairs unmatched participations that have equal keys, in order. Withdrawn ones are considered last.
    fn match_by_key<Key: Eq + Hash>(&mut self, get_key: impl Fn(&'a Identity<'a>) -> Option<Key>) {
        let Self { listed, stored, .. } = *self;
        let mut candidates_by_key: HashMap<Key, VecDeque<usize>> = HashMap::new();
        let unmatched_indexes = self.is_matched.iter().positions(|is_matched| !is_matched);
        for stored_index in unmatched_indexes.sorted_by_key(|&index| stored[index].is_withdrawn) {
            if let Some(key) = get_key(&stored[stored_index]) {
                candidates_by_key.entry(key).or_default().push_back(stored_index);
            }
        }
        for listed_index in self.stored_indexes.iter().positions(Option::is_none).collect_vec() {
            let identity = &listed[listed_index];
            if let Some(candidates) = get_key(identity).and_then(|key| candidates_by_key.get_mut(&key))
                && let Some(position) =
                    candidates.iter().position(|&index| !self.has_other_id(identity, &stored[index]))
                && let Some(stored_index) = candidates.remove(position)
            {
                self.add_match(listed_index, stored_index);
            }
        }
    }

    /// Two external IDs mean two circles, even if their names are equal. `012` and `12` are one ID only if the list
    /// has replaced one with the other.
    fn has_other_id(&self, listed: &Identity, stored: &Identity) -> bool {
        let (Some(listed_id), Some(stored_id)) = (listed.external_id, stored.external_id) else {
            return false;
        };
        if self.unchanged_ids.contains(listed_id) || self.unchanged_ids.contains(stored_id) {
            return listed_id != stored_id;
        }
        listed.get_unpadded_id() != stored.get_unpadded_id()
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ids::SpaceId;
    use crate::imports::columns::build_name_key;

    fn build_identity(name: &str, space_id: i32) -> Identity<'static> {
        Identity {
            day: 1,
            name_key: build_name_key(name),
            space_ids: [SpaceId(space_id)].into(),
            ..Identity::default()
        }
    }

    fn match_identities(listed: &[Identity], stored: &[Identity]) -> Vec<Option<usize>> {
        Matching::new(listed, stored).stored_indexes
    }

    #[test]
    fn name_matches_despite_width_spaces_and_tilde_variants() {
        let matches =
            match_identities(&[build_identity("ＡＢＣ　ｹﾞｰﾑ～", 1)], &[build_identity("ABCゲーム〜", 2)]);

        assert_eq!(matches, [Some(0)]);
    }

    #[test]
    fn name_matches_despite_curly_quotes() {
        let matches =
            match_identities(&[build_identity("Tom’s “Den”", 1)], &[build_identity("Tom's \"Den\"", 2)]);

        assert_eq!(matches, [Some(0)]);
    }

    #[test]
    fn name_on_another_day_does_not_match() {
        let listed = [Identity { day: 2, ..build_identity("Moon", 1) }];

        assert_eq!(match_identities(&listed, &[build_identity("Moon", 1)]), [None]);
    }

    #[test]
    fn equal_names_match_by_space() {
        let stored = [build_identity("Moon", 1), build_identity("Moon", 2)];
        let listed = [build_identity("Moon", 3), build_identity("Moon", 1)];

        assert_eq!(match_identities(&listed, &stored), [Some(1), Some(0)]);
    }

    #[test]
    fn equal_names_that_swap_spaces_match_by_representative() {
        let build_moon = |rep_name, space_id| Identity { rep_name, ..build_identity("Moon", space_id) };
        let stored = [build_moon("Aoi", 1), build_moon("Ren", 2)];
        let listed = [build_moon("Ren", 1), build_moon("Aoi", 2)];

        assert_eq!(match_identities(&listed, &stored), [Some(1), Some(0)]);
    }

    #[test]
    fn external_id_takes_precedence_over_the_name() {
        let stored =
            [build_identity("Moon", 1), Identity { external_id: Some("C2"), ..build_identity("Sun", 2) }];
        let listed = [Identity { external_id: Some("C2"), ..build_identity("Moon", 1) }];

        assert_eq!(match_identities(&listed, &stored), [Some(1)]);
    }

    #[test]
    fn equal_names_with_different_external_ids_do_not_match() {
        let build_moon =
            |external_id| Identity { external_id: Some(external_id), ..build_identity("Moon", 1) };

        assert_eq!(match_identities(&[build_moon("C2")], &[build_moon("C1")]), [None]);
    }

    #[test]
    fn external_id_matches_without_its_leading_zeros() {
        let stored = [Identity { external_id: Some("0012"), ..build_identity("Moon", 1) }];
        let listed = [Identity { external_id: Some("12"), ..build_identity("Sun", 2) }];

        assert_eq!(match_identities(&listed, &stored), [Some(0)]);
    }

    #[test]
    fn exact_external_id_takes_precedence_over_one_with_leading_zeros() {
        let build_moon =
            |external_id| Identity { external_id: Some(external_id), ..build_identity("Moon", 1) };

        assert_eq!(match_identities(&[build_moon("1")], &[build_moon("01"), build_moon("1")]), [Some(1)]);
    }

    #[test]
    fn stored_id_that_is_still_listed_does_not_match_another_padding() {
        let build_moon =
            |external_id, day| Identity { external_id: Some(external_id), day, ..build_identity("Moon", 1) };
        let stored = [build_moon("012", 1), build_moon("012", 2)];
        let listed = [build_moon("012", 1), Identity { circle_key: 1, ..build_moon("12", 2) }];

        assert_eq!(match_identities(&listed, &stored), [Some(0), None]);
    }

    #[test]
    fn listed_id_that_is_already_stored_does_not_match_another_padding() {
        let build_moon =
            |external_id, day| Identity { external_id: Some(external_id), day, ..build_identity("Moon", 1) };
        let stored = [build_moon("12", 1), Identity { circle_key: 1, ..build_moon("012", 2) }];

        assert_eq!(match_identities(&[build_moon("12", 1), build_moon("12", 2)], &stored), [Some(0), None]);
    }

    #[test]
    fn active_participation_matches_before_a_withdrawn_one() {
        let stored =
            [Identity { is_withdrawn: true, ..build_identity("Moon", 1) }, build_identity("Moon", 2)];

        assert_eq!(match_identities(&[build_identity("Moon", 3)], &stored), [Some(1)]);
    }
}
