import { submitDialog } from '../../support/console.mjs';
import { expect, NARROW_VIEWPORT, test, TEST_LOGINS } from '../../support/consoleScreenshotFixtures.mjs';

test('a rejection', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/applications');
  await page.getByRole('checkbox').first().check();
  await page.setViewportSize(NARROW_VIEWPORT);
  await steps.capturePage('applications-selected-narrow');
  await steps.pressButton('applications.reject.action');
  await steps.capturePage('rejection-narrow');
});

test('an unsaved artwork', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/circles');
  await steps.pressButton('artworks.title');
  await steps.pressButton('artworks.add');
  await page.getByLabel(steps.t('artworks.description')).fill('夜の街を描いた画集です。');
  await steps.pressButton('common.save');
  await expect(page.getByText(steps.t('artworks.imageRequired'))).toBeVisible();
  await steps.capturePage('new-artwork-errors');
  await steps.closeDialog();
  await steps.capturePage('discard');
});

test('a renamed circle', async ({ server, steps }) => {
  const event = await server.importEvent({ event: { name: 'Winter Zine Market' } });
  await steps.openAs(TEST_LOGINS.administrator, `/events/${event.id}`);
  await steps.capturePage('overview-imported');
  await steps.openPath(`/events/${event.id}/circles`);
  await steps.pressButton('circles.import');
  await steps.chooseFile(
    ['name,day,space_code', '星屑ランプ,1,A-01a', 'さくら堂書房,1,A-06b', '山と紅茶,1,B-03ab'],
    'circles.csv',
  );
  await steps.capturePage('circle-import-rename');
});

test('a renamed circle of two days', async ({ server, page, steps }) => {
  const event = await server.importEvent({
    event: { name: 'Winter Zine Market' },
    circles: [{ name: '山と珈琲', day: '1, 2', space_code: 'B-03ab' }],
  });
  await steps.openAs(TEST_LOGINS.administrator, `/events/${event.id}/circles`);
  await steps.pressButton('circles.import');
  await steps.chooseFile(['name,day,space_code', '山と紅茶,"1, 2",B-03ab'], 'circles.csv');
  await page.getByLabel(steps.t('circles.sameCircle')).first().check();
  await expect(page.getByText(steps.t('circles.keptWithOtherDay'))).toBeVisible();
  await steps.capturePage('circle-import-rename-two-days');
});

test('a cleared placement', async ({ server, steps }) => {
  const event = await server.importEvent({ event: { name: 'Winter Zine Market' } });
  await steps.openAs(TEST_LOGINS.administrator, `/events/${event.id}/circles`);
  await steps.pressButton('circles.import');
  await steps.chooseFile(['name,day,space_code', '星屑ランプ,1,A-01a', 'さくら堂書房,1,'], 'circles.csv');
  await steps.capturePage('circle-import-cleared-placement');
});

test('publishing a draft', async ({ server, steps }) => {
  const { api } = await server.signIn(TEST_LOGINS.administrator);
  const { id } = await api.post('/admin/events', {
    name: 'Winter Zine Market',
    venueName: 'Harbor Hall',
    startDate: '2099-12-05',
    endDate: '2099-12-05',
    applicationsEnabled: false,
  });
  await steps.openAs(TEST_LOGINS.administrator, `/events/${id}`);
  await steps.pressButton('overview.publish.action');
  await steps.capturePage('event-publication');
});

test('finishing an event and publishing it again', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1');
  await steps.pressButton('overview.finish.action');
  await steps.capturePage('event-finish');
  await submitDialog(page, steps.t('overview.finish.action'));
  await steps.pressButton('overview.publish.action');
  await steps.capturePage('event-republication');
});
