use itertools::Itertools;
use proptest::collection::{btree_set, vec};
use proptest::prelude::*;
use proptest::sample::{Index, select, subsequence};
use proptest::test_runner::RngSeed;

use super::SpaceIndex;
use crate::spaces::fixtures::build_spaces;
use crate::spaces::{Space, format_space_codes};

/// Width-folded, as the layout stores them. Many differ only in a separator or a number.
const HALLS: &str = "East|East 2|East 1~3|東|東1|東1-3|東13|西1・2|西1・2・3|1|11|1-1|1/2|A|A&B|センター";
const BLOCKS: &str = "A|a|x|AA|A1|A-1|A 1|A/B|a,b|1|11|1-1|1-11|11-1|1/2|1~3|あ|ア|ア・イ|カ|カー|東A|East";

/// Generates up to four halls of up to five blocks. Each block has three tables.
fn generate_layout() -> impl Strategy<Value = Vec<Space>> {
    let halls = subsequence(HALLS.split('|').collect_vec(), 1..=4).prop_shuffle();
    let blocks = subsequence(BLOCKS.split('|').collect_vec(), 1..=5).prop_shuffle();
    (halls, vec((blocks, select(&["", "ab", "lr"][..])), 4)).prop_map(|(halls, hall_contents)| {
        let blocks = halls
            .into_iter()
            .zip(hall_contents)
            .flat_map(|(hall, (labels, sides))| labels.into_iter().map(move |label| (hall, label, 3, sides)));
        build_spaces(&blocks.collect_vec())
    })
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 1000, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn displayed_code_resolves_to_the_same_spaces(
        layout in generate_layout(),
        hall_index in any::<Index>(),
        space_indexes in btree_set(0..30_usize, 1..=12),
    ) {
        prop_assume!(layout.iter().map(|space| &space.code).all_unique());
        let halls = layout.chunk_by(|first, second| first.hall == second.hall).collect_vec();
        let hall_spaces = hall_index.get(&halls);
        let held_indexes = space_indexes.iter().map(|index| index % hall_spaces.len()).sorted().dedup();
        let held_spaces = held_indexes.map(|index| hall_spaces[index].clone()).collect_vec();
        let code = format_space_codes(&held_spaces);

        let resolved_spaces = SpaceIndex::new(&layout).resolve_code(&code, "", 1);

        prop_assert_eq!(resolved_spaces, Ok(held_spaces.iter().collect()), "{}", code);
    }
}
