use unicode_normalization::UnicodeNormalization;

/// Returns whether `text` is a phonetic reading: at least one kana letter, and otherwise only ー, ・,
/// iteration marks, voicing marks and spaces. NFKC folds half-width katakana and the ideographic space.
pub fn is_kana_reading(text: &str) -> bool {
    let normalized: String = text.nfkc().collect();
    normalized.chars().any(is_kana_letter)
        && normalized.chars().all(|character| is_kana_letter(character) || is_reading_mark(character))
}

fn is_kana_letter(character: char) -> bool {
    matches!(character, 'ぁ'..='ゖ' | 'ァ'..='ヺ')
}

fn is_reading_mark(character: char) -> bool {
    matches!(character, 'ー' | '・' | 'ゝ' | 'ゞ' | 'ヽ' | 'ヾ' | '\u{3099}' | '\u{309A}' | ' ')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_hiragana_katakana_and_their_marks() {
        for reading in ["ヴァー・ミリオン", "やまだ　たろう", "ﾔﾏﾀﾞ", "いすゞ", "あ゛"]
        {
            assert!(is_kana_reading(reading), "{reading}");
        }
    }

    #[test]
    fn rejects_other_scripts() {
        for reading in ["山田", "yamada", "やまだ2", "やま\nだ"] {
            assert!(!is_kana_reading(reading), "{reading}");
        }
    }

    #[test]
    fn rejects_text_without_a_kana_letter() {
        for reading in ["・ー", "　", ""] {
            assert!(!is_kana_reading(reading), "{reading}");
        }
    }
}
