import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { createRandom } from '../../art/random.mjs';
import { GENRES, GOODS } from './genres.mjs';
import { BIO_CLOSINGS } from './texts.mjs';
import { FAMILY_NAMES, GIVEN_NAMES, NAME_SUFFIXES, parseWords } from './words.mjs';

/** A theme ties a motif to the words, titles and introduction that suit it. */
const THEMES = parse(readFileSync(new URL('themes.csv', import.meta.url)), { columns: true });

function listPairs(firstItems, secondItems) {
  return firstItems.flatMap((first) => secondItems.map((second) => [first, second]));
}

export function createProduct(motifName, { format, ...product }) {
  return {
    motifName,
    ...product,
    details: [format, '会場限定の価格です。数に限りがあります。', 'おひとりさま二点まででお願いします。'],
  };
}

function createProducts({ motifName, genre, titles }, random) {
  const { publication } = GENRES[genre];
  const publications = random
    .shuffleItems(titles.split(' ').map((title, layoutIndex) => ({ title, layoutIndex })))
    .slice(0, random.getInteger(2, 3))
    .map((cover, index) => ({
      ...publication,
      ...cover,
      priceYen: publication.priceYen + random.getInteger(-2, 2) * 100,
      soldOut: index > 0 && random.getBoolean(0.15),
    }));
  return [...publications, random.pickItem(GOODS)].map((product) => createProduct(motifName, product));
}

function createCircle(theme, nameWords, representativeWords) {
  const joinField = (words, field) => words.map((word) => word[field]).join('');
  const name = joinField(nameWords, 'text');
  const random = createRandom(name);
  const products = createProducts(theme, random);
  return {
    name,
    nameParts: nameWords.map((word) => word.text),
    nameKana: joinField(nameWords, 'reading'),
    repName: joinField(representativeWords, 'text'),
    repNameKana: joinField(representativeWords, 'reading'),
    genre: theme.genre,
    motifName: theme.motifName,
    bio: `${theme.introduction}新作は『${products[0].title}』です。${random.pickItem(BIO_CLOSINGS)}`,
    links: [`https://example.com/${theme.motifName.toLowerCase()}-${random.getInteger(10, 99)}`],
    products,
  };
}

/** Returns the fields of `circle` that `PUT /me/circle` takes. */
export function getProfileFields({ name, nameKana, repName, repNameKana, genre, bio, links }) {
  return { name, nameKana, repName, repNameKana, genre, bio, links };
}

/** Returns `generateCircles(count, genres)`. No two circles from one generator share a name or a representative. */
export function createCircleGenerator() {
  const random = createRandom('circles');
  const unusedRepresentatives = random.shuffleItems(listPairs(FAMILY_NAMES, GIVEN_NAMES));
  const themes = THEMES.map((theme) => {
    const suffixes = [...NAME_SUFFIXES, ...GENRES[theme.genre].suffixes];
    return { ...theme, unusedNames: random.shuffleItems(listPairs(parseWords(theme.words), suffixes)) };
  });

  return function generateCircles(count, genres) {
    const candidates = themes.filter((theme) => genres.includes(theme.genre));
    // The halves are shuffled separately, which keeps two uses of a motif at least half a cycle apart.
    const halves = [candidates.slice(0, candidates.length / 2), candidates.slice(candidates.length / 2)];
    const sequence = [...candidates];
    while (sequence.length < count) sequence.push(...halves.flatMap(random.shuffleItems));
    return sequence
      .slice(0, count)
      .map((theme) => createCircle(theme, theme.unusedNames.pop(), unusedRepresentatives.pop()));
  };
}
