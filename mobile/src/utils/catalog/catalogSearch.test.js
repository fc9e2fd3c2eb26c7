import fc from 'fast-check';
import { normalizeSearchText } from '@meguri/common/searchText';
import { createTestCatalog } from '../../../test/catalogFixtures';

function searchNames(listings, query) {
  const catalog = createTestCatalog(listings);
  return catalog.searchParticipations({ query }).map((id) => catalog.getEntry(id).name);
}

function searchSpaceCodes(spaceCodeLists, query) {
  const catalog = createTestCatalog(
    spaceCodeLists.map((codes) => ({ name: '-', spaceCodes: [codes].flat() })),
  );
  return catalog.searchParticipations({ query }).map((id) => catalog.getEntry(id).spaceCode);
}

describe('names', () => {
  test.each(['name', 'nameKana', 'repName', 'repNameKana'])('katakana finds hiragana in %s', (field) => {
    expect(createTestCatalog([{}, { [field]: 'やまだ' }]).searchParticipations({ query: 'ヤマダ' })).toEqual([
      2,
    ]);
  });

  test.each([
    ['ヤマダ タロウ', 'ﾔﾏﾀﾞ'],
    ['ヤマダ タロウ', 'やまだたろう'],
    ['ヤマダ タロウ', 'やまた゛'],
    ['パン', 'は゜ん'],
    ['げーむ', 'ｹﾞｰﾑ'],
    ['ABC', 'ａｂｃ'],
    ['カニエ・ナハ', 'かにえ　なは'],
    ['いすゞ', 'イスヾ'],
    ['あ〜', 'あ～'],
    ['𠮷田', '𠮷'],
  ])('%s is found by %s', (name, query) => {
    expect(searchNames([{ name }], query)).toEqual([name]);
  });

  test.each([
    ['ヤマダ タロウ', 'やまた'],
    ['きって', 'きつて'],
    ['げーむ', 'げむ'],
  ])('%s is not found by %s', (name, query) => {
    expect(searchNames([{ name }], query)).toEqual([]);
  });

  test.each([
    ['%', ['100%']],
    ['_', []],
    ['(', []],
    ['.*', []],
  ])('%s matches literally', (query, expectedNames) => {
    expect(searchNames([{ name: 'ABC' }, { name: '100%' }], query)).toEqual(expectedNames);
  });

  test('a query never matches across two fields', () => {
    expect(searchNames([{ name: 'あい', nameKana: 'あい', repName: 'うえ' }], 'いう')).toEqual([]);
  });

  test('exact matches rank before prefixes, and prefixes before substrings', () => {
    const listings = [{ name: 'こねこ' }, { name: 'ねこじた' }, { name: 'くろねこ', repName: 'ネコ' }];
    expect(searchNames(listings, 'ねこ')).toEqual(['くろねこ', 'ねこじた', 'こねこ']);
  });

  test('matches that are many rows apart are each found', () => {
    const listings = Array.from({ length: 200 }, () => ({ name: 'いぬ' }));
    for (const rowIndex of [31, 32, 64, 161, 199]) listings[rowIndex] = { name: 'ねこ' };

    expect(createTestCatalog(listings).searchParticipations({ query: 'ねこ' })).toEqual([
      32, 33, 65, 162, 200,
    ]);
  });

  test('results equal a scan of every field, for any names', () => {
    const text = fc.string({ unit: fc.constantFrom(...'あアｱかがカ゛ーaA 　・%𠮷'), maxLength: 4 });
    const listing = fc.record({ name: text, nameKana: text, repName: text, repNameKana: text });
    const query = text.filter((value) => normalizeSearchText(value) !== '');

    const property = fc.property(fc.array(listing), query, (listings, typedQuery) => {
      const normalizedQuery = normalizeSearchText(typedQuery);
      const scanEntries = (isMatch) =>
        listings.flatMap((fields, index) =>
          Object.values(fields).map(normalizeSearchText).some(isMatch) ? index + 1 : [],
        );
      const expectedIds = new Set([
        ...scanEntries((key) => key === normalizedQuery),
        ...scanEntries((key) => key.startsWith(normalizedQuery)),
        ...scanEntries((key) => key.includes(normalizedQuery)),
      ]);
      expect(createTestCatalog(listings).searchParticipations({ query: typedQuery })).toEqual([
        ...expectedIds,
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('space codes', () => {
  test.each(['A12a', 'a-12', 'Ａ－１２ａ', 'East A-12a', 'east a 12', 'Aー12'])(
    '%s finds East A-12a',
    (query) => {
      expect(searchSpaceCodes(['East A-11a', 'East A-12a', 'East B-12a'], query)).toEqual(['East A-12a']);
    },
  );

  test.each(['東メ 44b', '東4-6 メ-44b', '東5メ44b'])('%s finds the space in that hall only', (query) => {
    expect(searchSpaceCodes(['東4-6 メ-44a', '東4-6 メ-44b', '西1-2 め-44b'], query)).toEqual([
      '東4-6 メ-44b',
    ]);
  });

  test('a full hall name excludes halls with the same first letters', () => {
    expect(searchSpaceCodes(['東7 A-01', '東8 A-01'], '東8 A1')).toEqual(['東8 A-01']);
  });

  test('the typed table ranks before tables whose number starts with it', () => {
    const codes = ['東 ア-50a', '西 ア-05a', '西 ア-05b', '西 ア-15a'];
    expect(searchSpaceCodes(codes, 'ア5')).toEqual(['西 ア-05a', '西 ア-05b', '東 ア-50a']);
  });

  test.each([
    ['ｱ2a', ['東 ア-02a', '東 あ-02a']],
    ['あ2a', ['東 あ-02a', '東 ア-02a']],
    ['東ｱ2a', ['東 ア-02a', '東 あ-02a']],
    ['a2', ['東 a-02a', '東 A-02a']],
  ])('%s ranks the exact block first', (query, expectedCodes) => {
    const codes = ['東 あ-2a', '東 あ-10a', '東 ア-2a', '東 A-2a', '東 a-2a'];
    expect(searchSpaceCodes(codes, query)).toEqual(expectedCodes);
  });

  test.each([
    [['East A-12a', 'East A-12b'], 'A12b', 'East A-12ab'],
    [['East A-12a', 'East A-12b'], 'East A-12ab', 'East A-12ab'],
    [['西 A-09', '西 A-10'], 'A10', '西 A-09〜10'],
    [['西 A-09', '西 A-10'], '西 A-09〜10', '西 A-09〜10'],
  ])('the spaces %j are found once by %s', (codes, query, expectedCode) => {
    expect(searchSpaceCodes([codes], query)).toEqual([expectedCode]);
  });

  test('numeric blocks are distinguished by the hyphen', () => {
    expect(searchSpaceCodes(['Main 1-12', 'Main 11-02'], '11-2')).toEqual(['Main 11-02']);
  });

  test('a block label without a number searches names only', () => {
    expect(searchSpaceCodes(['東 あ-01a'], 'あ')).toEqual([]);
  });
});

describe('filters', () => {
  const catalog = createTestCatalog(
    [
      { day: 1, genre: 'Comics' },
      { day: 1, genre: 'Poetry', spaceCodes: ['East A-10'] },
      { day: 2, genre: 'Comics', spaceCodes: ['East A-2'] },
      { day: 2, genre: 'Poetry', spaceCodes: ['West A-1'] },
    ],
    { spaceCodes: ['West A-1', 'East A-2', 'East A-10'] },
  );

  test.each([undefined, '', ' ・'])(
    'the query %j lists everything in space order, unplaced last',
    (query) => {
      expect(catalog.searchParticipations({ query })).toEqual([4, 3, 2, 1]);
    },
  );

  test.each([
    [{ day: 2 }, [4, 3]],
    [{ hall: 'East' }, [3, 2]],
    [{ genre: 'Poetry' }, [4, 2]],
    [{ participationIds: new Set([1, 3]) }, [3, 1]],
    [{ day: 1, hall: 'East', genre: null }, [2]],
  ])('%j selects %j', (options, expectedIds) => {
    expect(catalog.searchParticipations(options)).toEqual(expectedIds);
  });
});
