import { createBoundsReserver } from '@meguri/common/map/labels';
import Papa from 'papaparse';
import { createChecksResponse, createTestCatalog } from '../../../test/catalogFixtures';
import { i18n } from '../../locales';
import { formatChecklistCsv } from './checklistCsv';
import { renderChecklistDocument } from './checklistDocument';
import { createFileName } from './fileName';
import { fitHallToPage, reserveMarkerCenter } from './paperLayout';

const LISTINGS = [
  { spaceCodes: ['East A-01a'] },
  { spaceCodes: ['West B-01a'] },
  { spaceCodes: ['South C-01a'] },
  {},
];

function createSource(checks, items, catalog = createTestCatalog(LISTINGS)) {
  return { ...createChecksResponse(checks, items), catalog, t: i18n.t, language: 'en' };
}

describe('CSV', () => {
  function exportAndReadMemo(memo) {
    const text = formatChecklistCsv(createSource([{ participationId: 1, memo }]));
    return Papa.parse(text, { header: true }).data[0].Memo;
  }

  test('has a record per item, and one for a check without items', () => {
    const checks = [
      { participationId: 1, circleName: 'Lamp', visited: true },
      { participationId: 2, circleName: 'Books', memo: 'Say hello' },
    ];
    const items = [
      { participationId: 1, title: 'Zine', quantity: 2, status: 'bought' },
      { participationId: 1, title: 'Pin' },
    ];

    expect(formatChecklistCsv(createSource(checks, items)).split('\r\n')).toEqual([
      '\uFEFFDay,Stop,Space,Circle,Color,Visited,Memo,Item,Price (yen),Quantity,Total (yen),Status',
      '1,,East A-01a,Lamp,Red,Visited,,Zine,500,2,1000,Bought',
      '1,,East A-01a,Lamp,Red,Visited,,Pin,500,1,500,To buy',
      '1,1,West B-01a,Books,Red,,Say hello,,,,,',
    ]);
  });

  test('keeps commas, quotes and line breaks', () => {
    expect(exportAndReadMemo('新刊, "𠮷"\n2冊')).toBe('新刊, "𠮷"\n2冊');
  });

  test.each(['=1+1', '+1', '-1', '@name', ' =1', '＝1', '=1\n+2'])('%j cannot run as a formula', (memo) => {
    expect(exportAndReadMemo(memo)).toBe(`'${memo}`);
  });
});

describe('printable document', () => {
  test('has a map only for the halls with a check', async () => {
    const html = await renderChecklistDocument(
      createSource([{ participationId: 2 }, { participationId: 1 }]),
    );

    expect(html.match(/(?<=<h2>)\w+/g)).toEqual(['West', 'East', 'Checklist']);
  });

  test('numbers a stop in its color on the map and in the table', async () => {
    const html = await renderChecklistDocument(
      createSource([{ participationId: 2 }, { participationId: 1, colorLabel: 'blue' }]),
    );

    expect(html.match(/<circle class="marker blue"[^>]*><text[^>]*>2</g)).toHaveLength(2);
  });

  test('lists unplaced and withdrawn circles', async () => {
    const html = await renderChecklistDocument(
      createSource([{ participationId: 4 }, { participationId: 9 }]),
    );

    expect(html).toMatch(/No space yet.*Withdrawn/s);
  });

  test('escapes the text of users and organizers', async () => {
    const text = '<script>';
    const catalog = createTestCatalog([{ spaceCodes: [`${text} ${text}-01a`] }], {
      event: { name: text, venueName: text },
    });
    const source = createSource(
      [{ participationId: 1, circleName: text, memo: text }],
      [{ participationId: 1, title: text }],
      catalog,
    );

    expect(await renderChecklistDocument(source)).not.toContain(text);
  });
});

describe('paper layout', () => {
  test.each([
    [40, 30, 1],
    [120, 30, 2],
  ])('a hall of %d by %d tables has a strip count of %d', (maxX, maxY, stripCount) => {
    expect(fitHallToPage({ bounds: { minX: 0, minY: 0, maxX, maxY }, tableSize: 1 }).strips).toHaveLength(
      stripCount,
    );
  });

  test('a second marker at one point moves beside the first', () => {
    const context = {
      canvasBounds: { minX: 0, minY: 0, maxX: 100, maxY: 100 },
      reserveBounds: createBoundsReserver(),
    };
    reserveMarkerCenter({ x: 50, y: 50 }, context);

    expect(reserveMarkerCenter({ x: 50, y: 50 }, context)).toEqual({ x: 64, y: 50 });
  });
});

test.each([
  ['コミック　マーケット１０８', 'Meguri-コミック-マーケット108.pdf'],
  ['../A/B: 100%?', 'Meguri-A-B-100.pdf'],
  ['★', 'Meguri.pdf'],
])('the file name for %j is %j', (eventName, expected) => {
  expect(createFileName(eventName, 'pdf')).toBe(expected);
});
