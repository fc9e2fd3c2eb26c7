import { createTestCatalog } from '../../../test/catalogFixtures';
import { createExportSource } from '../../../test/exportFixtures';
import { renderChecklistDocument } from './checklistDocument';

test('has a map only for the halls with a check', async () => {
  const html = await renderChecklistDocument(
    createExportSource([{ participationId: 2 }, { participationId: 1 }]),
  );

  expect(html.match(/(?<=<h2>)\w+/g)).toEqual(['West', 'East', 'Checklist']);
});

test('numbers a stop in its color on the map and in the table', async () => {
  const html = await renderChecklistDocument(
    createExportSource([{ participationId: 2 }, { participationId: 1, colorLabel: 'blue' }]),
  );

  expect(html.match(/<circle class="marker blue"[^>]*><text[^>]*>2</g)).toHaveLength(2);
});

test('lists unplaced and withdrawn circles', async () => {
  const html = await renderChecklistDocument(
    createExportSource([{ participationId: 4 }, { participationId: 9 }]),
  );

  expect(html).toMatch(/No space yet.*Withdrawn/s);
});

test('escapes the text of users and organizers', async () => {
  const text = '<script>';
  const catalog = createTestCatalog([{ spaceCodes: [`${text} ${text}-01a`] }], {
    event: { name: text, venueName: text },
  });
  const source = createExportSource(
    [{ participationId: 1, circleName: text, memo: text }],
    [{ participationId: 1, title: text }],
    catalog,
  );

  expect(await renderChecklistDocument(source)).not.toContain(text);
});

test('names a landmark without a label by its kind', async () => {
  const restroom = { id: 1, hall: 'East', kind: 'restroom', label: '', x: 0, y: 30, w: 20, h: 10 };
  const catalog = createTestCatalog([{ spaceCodes: ['East A-01a'] }], { landmarks: [restroom] });

  const html = await renderChecklistDocument(createExportSource([{ participationId: 1 }], [], catalog));

  expect(html).toContain('>Restroom</text>');
});
