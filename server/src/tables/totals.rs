//! Recognizes the totals that people and banks add to a table.

use itertools::Itertools;

use super::values::{fold_width, parse_integer};

const TOTAL_LABELS: [&str; 7] = ["total", "subtotal", "grandtotal", "計", "合計", "小計", "総計"];

/// Ignores case, width and spaces, and a number after the label, as in `合計：600件`.
pub fn is_total_label(text: &str) -> bool {
    let folded_text = fold_width(text).to_lowercase().replace([' ', ':'], "");
    folded_text.split(char::is_numeric).next().is_some_and(|label| TOTAL_LABELS.contains(&label))
}

/// True if `cells` hold only a label and counts. Without a label, which can be in a column that is not read, they must
/// hold only `expected_count`, which is `None` if a label is required.
pub(super) fn is_totals_row(cells: &[String], expected_count: Option<usize>) -> bool {
    let (labels, values): (Vec<_>, Vec<_>) =
        cells.iter().filter(|text| !text.is_empty()).partition(|text| is_total_label(text));
    let counts = values.into_iter().map(|text| parse_count(text)).collect_vec();
    if labels.is_empty() {
        expected_count.is_some() && counts == [expected_count]
    } else {
        counts.iter().all(Option::is_some)
    }
}

/// Ignores a unit, as in `600件`.
fn parse_count(text: &str) -> Option<usize> {
    parse_integer(text.trim_end_matches(|character: char| !character.is_numeric()), 0..=usize::MAX).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_total_of_600_rows(cells: [&str; 2]) -> bool {
        is_totals_row(&cells.map(str::to_owned), Some(600))
    }

    #[test]
    fn label_with_nothing_but_counts_is_a_total() {
        for cells in [["合　計", ""], ["計", "1,200 sp"], ["６００件", "Grand Total"], ["Total: 600", ""]]
        {
            assert!(is_total_of_600_rows(cells), "{cells:?}");
        }
    }

    #[test]
    fn label_with_another_detail_is_not_a_total() {
        for cells in [["合計", "A-01a"], ["Total", "Manga"], ["Total Eclipse", ""]] {
            assert!(!is_total_of_600_rows(cells), "{cells:?}");
        }
    }

    #[test]
    fn number_without_a_label_is_a_total_only_if_it_is_the_row_count() {
        assert!(is_total_of_600_rows(["600サークル", ""]));
        assert!(!is_total_of_600_rows(["1984", ""]));
    }
}
