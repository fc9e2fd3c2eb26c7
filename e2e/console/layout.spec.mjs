import {
  dispatchVisibilityChange,
  followSidebarLink,
  getCount,
  getTopDialog,
  previewImport,
  submitDialog,
} from '../support/console.mjs';
import { expect, test as base } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createCsvFile } from '../support/files.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

const HEADER = 'hall,block,number,side,x,y,w,h';

const test = base.extend({
  fetchCatalog: [
    async ({ server, openConsole }, provide) => {
      const { event, organizer } = await createOrganizedEvent(server);
      await openConsole({ account: organizer, path: `/events/${event.id}/layout` });
      await provide(() => server.api.get(`/events/${event.id}/catalog`));
    },
    { auto: true },
  ],
});

test.describe('a file with an invalid cell', () => {
  test.beforeEach(async ({ page }) => {
    const file = createCsvFile([HEADER, 'West,C,1,a,0,0,90,45', 'West,C,1,b,left,0,90,45']);
    await previewImport(page, 'Import layout', file);
    await expect(getTopDialog(page).getByRole('table')).toBeVisible();
  });

  test('names the row, column and value', async ({ page }) => {
    await expect(page.getByRole('row', { name: '3 x left' })).toBeVisible();
  });

  test('cannot be imported', async ({ page }) => {
    await expect(getButton(page, 'Import')).toBeDisabled();
  });
});

test('a file with 1,001 errors says that the list is limited', async ({ page }) => {
  const rows = Array.from({ length: 1001 }, (_, index) => `West,C,${index},a,left,0,90,45`);

  await previewImport(page, 'Import layout', createCsvFile([HEADER, ...rows]));

  await expect(page.getByText('Only the first 1,000 problems are listed.')).toBeVisible();
});

test('a file over 20 MB is refused at once', async ({ page }) => {
  await previewImport(page, 'Import layout', {
    name: 'large.csv',
    mimeType: 'text/csv',
    buffer: Buffer.alloc(20 * 1_048_576 + 1),
  });

  await expect(page.getByRole('alert')).toHaveText('Choose a file of at most 20 MB.');
});

test('overlapping spaces are reported before the import', async ({ page }) => {
  await previewImport(
    page,
    'Import layout',
    createCsvFile([HEADER, 'West,C,1,a,0,0,90,45', 'West,C,1,b,30,0,90,45']),
  );

  await expect(getTopDialog(page).getByText('West C-01a / West C-01b')).toBeVisible();
});

test('the zoom buttons stay in view below the list of overlaps', async ({ page }) => {
  await previewImport(
    page,
    'Import layout',
    createCsvFile([HEADER, 'West,C,1,a,0,0,90,45', 'West,C,1,b,30,0,90,45']),
  );

  await submitDialog(page, 'Import');

  await expect(page.getByText('West C-01a / West C-01b')).toBeVisible();
  await expect(getButton(page, 'Zoom in')).toBeInViewport({ ratio: 1 });
});

test('a file with 210 overlaps says that the list is limited', async ({ page }) => {
  const rows = Array.from({ length: 21 }, (_, index) => `West,C,${index},a,0,0,90,45`);

  await previewImport(page, 'Import layout', createCsvFile([HEADER, ...rows]));

  await expect(page.getByText('Only the first 200 overlaps are listed and marked.')).toBeVisible();
});

test('the generator refuses a hall name of 31 characters at its field', async ({ page }) => {
  await getButton(page, 'Generate a hall').click();

  await page.getByLabel('Hall name').fill('西'.repeat(31));

  await expect(page.getByLabel('Hall name')).toHaveAccessibleDescription('Use at most 30 characters.');
});

test('the generator refuses a block label of 11 characters at its field', async ({ page }) => {
  await getButton(page, 'Generate a hall').click();

  await page.getByLabel('Block labels').fill('ABCDEFGHIJK');

  await expect(page.getByLabel('Block labels')).toHaveAccessibleDescription(
    'Use at most 10 characters for each label, and separate labels with commas.',
  );
});

test.describe('a generated hall with 101 blocks in two groups', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Generate a hall').click();
    await page.getByLabel('Hall name').fill('West');
    await page.getByLabel('Block labels').fill(Array.from({ length: 100 }, (_, index) => `A${index}`).join());
    await getButton(page, 'Add blocks of another size').click();
    await page.getByLabel('Block labels').last().fill('B');
  });

  test('is refused with the block limit', async ({ page }) => {
    await expect(page.getByRole('alert')).toHaveText(
      'A generated hall can have at most 100 blocks. You entered 101.',
    );
  });

  test('is previewed after the second group is removed', async ({ page }) => {
    await getButton(page, 'Remove these blocks').last().click();

    await expect(getCount(page, 'Spaces added')).toHaveText('4,000');
  });
});

test('the preview opens on the hall that the file adds', async ({ page }) => {
  await previewImport(page, 'Import layout', createCsvFile([HEADER, 'West,C,1,a,0,0,90,45']));

  await expect(getTopDialog(page).getByRole('application', { name: 'Map of West' })).toBeVisible();
});

test('a layout that displaces circles is imported only after confirmation', async ({
  page,
  fetchCatalog,
}) => {
  await previewImport(page, 'Import layout', createCsvFile([HEADER, 'East,A,1,a,0,0,90,45']));
  await expect(page.getByRole('row', { name: '山と珈琲 Day 1 East B-03ab' })).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();

  await page.getByLabel('Take spaces away from 2 circles').check();
  await submitDialog(page, 'Import');

  expect((await fetchCatalog()).spaces).toHaveLength(1);
});

test('removing the only hall leaves an empty layout', async ({ page }) => {
  await getButton(page, 'Remove hall').click();
  await expect(getCount(page, 'Spaces removed')).toHaveText('32');

  await page.getByLabel('Take spaces away from 3 circles').check();
  await submitDialog(page, 'Remove hall');

  await expect(page.getByText('No halls yet')).toBeVisible();
});

test('an added landmark reaches the catalog beside the existing ones', async ({ page, fetchCatalog }) => {
  const previousLabels = (await fetchCatalog()).landmarks.map(({ label }) => label);

  await getButton(page, 'Add landmark').click();
  await page.getByLabel('Kind').selectOption('Desk');
  await page.getByLabel('Label').fill('Lost and found');
  await getTopDialog(page)
    .getByRole('application')
    .click({ position: { x: 60, y: 60 } });
  await submitDialog(page, 'Save');

  await expect(getButton(page, 'Edit Lost and found')).toBeVisible();
  expect((await fetchCatalog()).landmarks.map(({ label }) => label)).toEqual([
    ...previousLabels,
    'Lost and found',
  ]);
});

test('removing a landmark keeps one that another organizer added after the page loaded', async ({
  server,
  page,
  fetchCatalog,
}) => {
  await getButton(page, 'Remove 入場口').click();
  const { event, landmarks } = await fetchCatalog();
  const entrance = landmarks.find(({ kind }) => kind === 'entrance');
  const { api } = await server.createAdministrator();
  await api.post(`/admin/events/${event.id}/landmarks`, { ...entrance, label: 'North gate', y: -40 });

  await submitDialog(page, 'Remove');

  const entrances = (await fetchCatalog()).landmarks.filter(({ kind }) => kind === 'entrance');
  expect(entrances).toMatchObject([{ label: 'North gate' }]);
});

test('the dialog for a new landmark closes when another organizer removes its hall', async ({
  server,
  page,
  fetchCatalog,
}) => {
  await getButton(page, 'Add landmark').click();
  const { event } = await fetchCatalog();
  const { api } = await server.createAdministrator();
  const hallsPath = `/admin/events/${event.id}/halls`;
  await api.post(hallsPath, {
    hall: 'West',
    blocks: [{ label: 'C', tableCount: 2 }],
    blocksPerRow: 1,
    aisleWidth: 300,
    crossAisleWidth: 400,
    hasSides: true,
  });
  await api.delete(`${hallsPath}?hall=East&allowDisplacement=true`);

  await dispatchVisibilityChange(page);

  await expect(page.getByRole('radio', { name: 'West' })).toBeChecked();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('after another organizer removed the landmarks', () => {
  test.beforeEach(async ({ server, page, fetchCatalog }) => {
    await expect(getButton(page, 'Remove 入場口')).toBeVisible();
    const { event } = await fetchCatalog();
    const { api } = await server.createAdministrator();
    await api.put(`/admin/events/${event.id}/landmarks`, { landmarks: [] });
  });

  test('returning from another page shows the current layout', async ({ page }) => {
    await followSidebarLink(page, 'Circles');
    await expect(page.getByRole('row', { name: '星屑ランプ' })).toBeVisible();

    await followSidebarLink(page, 'Layout');

    await expect(getButton(page, 'Add landmark')).toBeVisible();
    await expect(getButton(page, 'Remove 入場口')).toBeHidden();
  });

  test('saving an edit of one shows the refusal', async ({ page }) => {
    await getButton(page, 'Edit 入場口').click();

    await submitDialog(page, 'Save');

    await expect(page.getByText('It may have been removed.')).toBeVisible();
  });

  test('removing one again refreshes the list', async ({ page }) => {
    await getButton(page, 'Remove 入場口').click();

    await submitDialog(page, 'Remove');

    await expect(getButton(page, 'Remove 入場口')).toBeHidden();
  });
});
