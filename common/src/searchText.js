const SPACING_VOICING_MARKS = /[゛゜]/g;
const COMBINING_VOICING_MARKS = { '゛': '\u3099', '゜': '\u309a' };
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const FOLDED_CHARACTERS = /[\u30a1-\u30f6ヽヾ〜]/g;
const IGNORED_CHARACTERS = /[\s・]/g;

// A Japanese keyboard types ー for the hyphen key.
const DASHES = /[‐‑–—―−]|ー(?=\d)/g;
// A hyphen between two digits stays, so that block 1, table 12 differs from block 11, table 2.
const HYPHEN_AFTER_LETTER = /(\D)-/g;
const LEADING_ZEROS = /(^|\D)0+(?=\d)/g;

function foldCharacter(character) {
  if (character === '〜') return '~';
  return String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/** Folds width, case and kana script, and removes white space and ・. Voicing, small kana and ー stay distinct. */
export function normalizeSearchText(text) {
  // NFKC alone turns ゛ and ゜ into a space and a mark, which would not combine with the preceding kana.
  return text
    .replace(SPACING_VOICING_MARKS, (mark) => COMBINING_VOICING_MARKS[mark])
    .normalize('NFKC')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, foldCharacter)
    .replace(IGNORED_CHARACTERS, '');
}

/** Normalizes `texts` in one pass, which costs less than one each. The server's text never contains NUL. */
export function normalizeSearchTexts(texts) {
  return normalizeSearchText(texts.join('\0')).split('\0');
}

/** Reduces `Ａ－０１ａ` to `A1a`. Script and case stay: あ and ア, or A and a, are different blocks. */
export function compactSpaceCode(text) {
  return text
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(HYPHEN_AFTER_LETTER, '$1')
    .replace(LEADING_ZEROS, '$1');
}

/** Like `compactSpaceCode`, but also folds script and case. */
export function normalizeSpaceCode(text) {
  return normalizeSearchText(compactSpaceCode(text));
}
