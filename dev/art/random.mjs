import seedrandom from 'seedrandom';

/** Returns a random source that yields the same sequence for the same `seed` string. */
export function createRandom(seed) {
  const getFraction = seedrandom.alea(seed);
  const getNumber = (minimum, maximum) => minimum + getFraction() * (maximum - minimum);
  const getInteger = (minimum, maximum) => Math.floor(getNumber(minimum, maximum + 1));
  return {
    getNumber,
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: getFraction() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}
