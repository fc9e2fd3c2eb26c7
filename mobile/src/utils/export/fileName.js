/** Anything but ASCII letters and digits, kana and kanji. Some of it is not valid in a path or a file URI. */
const UNSAFE_CHARACTERS = /[^\w々ぁ-ヿ一-鿿]+/;
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name such as `Meguri-Summer-Market.pdf`. */
export function createFileName(eventName, extension) {
  const words = eventName.normalize('NFKC').split(UNSAFE_CHARACTERS).filter(Boolean);
  return `${['Meguri', ...words].join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
