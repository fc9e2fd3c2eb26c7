import { dispatchVisibilityChange, EVENT_PAGE_NAMES, getTopDialog } from '../../support/console.mjs';
import {
  expect,
  NARROW_VIEWPORT,
  TABLET_VIEWPORT,
  test,
  TEST_LOGINS,
} from '../../support/consoleScreenshotFixtures.mjs';
import { RAKUTEN_HEADER } from '../../support/deposits.mjs';

function openCalendar(page, { t }, labelKey) {
  return page.getByRole('button', { name: t(labelKey) }).click();
}

async function captureEventPages(steps, eventId, suffix) {
  await steps.capturePage(`overview${suffix}`);
  for (const pageName of EVENT_PAGE_NAMES) {
    await steps.openPath(`/events/${eventId}/${pageName}`);
    await steps.capturePage(pageName + suffix);
  }
}

test('pages', async ({ steps }) => {
  await steps.openPath('/');
  await steps.capturePage('sign-in');
  await steps.openPath('/reset-password');
  await steps.pressButton('passwordReset.sendCode');
  await steps.capturePage('reset-password');
  await steps.openAs(TEST_LOGINS.organizer, '/events/1');
  await captureEventPages(steps, 1, '');
});

test('administration', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.administrator, '/');
  await steps.capturePage('events');
  await steps.pressButton('events.new');
  await steps.capturePage('new-event');
  await openCalendar(page, steps, 'settings.startDate');
  await steps.capturePage('new-event-calendar');
  await steps.openPath('/reports');
  await steps.capturePage('reports');
  await steps.openPath('/deletion-requests');
  await steps.capturePage('deletion-requests');
  await steps.pressButton('deletionRequests.complete.action');
  await steps.capturePage('deletion-confirmation');
});

test('settings', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/settings');
  await openCalendar(page, steps, 'settings.closesAt');
  await steps.capturePage('settings-calendar');
  await steps.closeDialog();
  await page.getByRole('textbox', { name: steps.t('settings.paymentDeadline') }).fill('2099/02/30');
  await page.getByLabel(steps.t('settings.branchName')).clear();
  await steps.pressButton('common.save');
  await page.getByLabel(steps.t('settings.accountType')).click();
  await steps.capturePage('settings-errors');
});

test('applications and payments', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/applications');
  await page.getByRole('checkbox').first().check();
  await steps.capturePage('applications-selected');
  await page
    .getByRole('row')
    .filter({ has: page.getByRole('checkbox') })
    .getByRole('button')
    .first()
    .click();
  await steps.capturePage('application');

  await steps.openPath('/events/1/payments?view=unpaid');
  await steps.capturePage('payments-unpaid');
  await steps.openPath('/events/1/payments?view=refunds');
  await steps.capturePage('payments-refunds');
  await steps.openPath('/events/1/payments');
  await steps.pressButton('deposits.match');
  await steps.capturePage('deposit-match');
  await steps.closeDialog();
  await steps.pressButton('payments.import');
  await steps.capturePage('import-start');
  await steps.chooseFile(
    [RAKUTEN_HEADER, '20270110,7000,107000,ヤマモト アオイ', '20270111,-3300,103700,インサツダイ'],
    'rakuten.csv',
  );
  await steps.capturePage('statement-import');
  await steps.chooseFile(['日付,金額,振込人', '2027/01/10,7000,ヤマモト アオイ'], 'other-bank.csv');
  await steps.capturePage('statement-mapping');
});

test('layout and placement', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/layout');
  await steps.pressButton('landmarks.add');
  await steps.capturePage('landmark');
  await steps.closeDialog();
  await steps.pressButton('layout.import');
  await steps.chooseFile(
    ['hall,block,number,x,y,w,h', 'South,A,one,0,0,90,45', 'South,A,2,90,0,0,45'],
    'errors.csv',
  );
  await steps.capturePage('import-errors');
  await steps.chooseFile(
    ['hall,block,number,x,y,w,h', 'East,A,1,0,0,90,45', 'East,A,2,40,0,90,45'],
    'layout.csv',
  );
  await steps.capturePage('layout-displacement');
  await steps.closeDialog();
  await steps.pressButton('generator.title');
  await page.getByLabel(steps.t('generator.hall')).fill('South');
  await expect(getTopDialog(page).getByRole('application')).toBeVisible();
  await steps.capturePage('hall-generator');

  await steps.openPath('/events/1/placement');
  await page
    .getByRole('radiogroup')
    .first()
    .getByRole('radio', { name: steps.t('placement.scopes.all').slice(0, 3) })
    .check();
  await page.getByRole('button', { name: 'East' }).nth(4).click();
  await steps.capturePage('placement-selected');
  await steps.pressButton('placement.automatic');
  await steps.capturePage('placement-automatic');
  await steps.closeDialog();
  await steps.pressButton('placement.publish');
  await steps.capturePage('placement-publication');
});

test('circles', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/circles');
  for (const [key, name] of [
    ['circles.cut', 'cut'],
    ['circles.profile', 'profile'],
    ['artworks.title', 'artworks'],
    ['products.title', 'products'],
  ]) {
    await page
      .getByRole('button', { name: steps.t(key) })
      .first()
      .click();
    await steps.capturePage(`circle-${name}`);
    await steps.closeDialog();
  }
  await steps.pressButton('circles.import');
  await steps.chooseFile(
    ['name,day,hall,space_code', '月夜工房,1,East,C-01a', '海猫通信,1,East,C-02a'],
    'circles.csv',
  );
  await steps.capturePage('circle-import');
  await steps.openPath('/events/1/circles?query=zzz');
  await steps.capturePage('no-results');
});

test('a new event with the longest name', async ({ server, steps }) => {
  const { api } = await server.signIn(TEST_LOGINS.administrator);
  const { id } = await api.post('/admin/events', {
    name: '冬の創作同人誌即売会'.repeat(10),
    venueName: 'W'.repeat(100),
    startDate: '2099-12-05',
    endDate: '2099-12-06',
    applicationsEnabled: true,
    singleFeeYen: 5000,
  });
  await steps.openAs(TEST_LOGINS.administrator, `/events/${id}`);
  await captureEventPages(steps, id, '-empty');
});

test('narrow screen', async ({ page, steps }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await steps.openAs(TEST_LOGINS.organizer, '/events/1');
  await captureEventPages(steps, 1, '-narrow');
  await openCalendar(page, steps, 'settings.endDate');
  await steps.capturePage('settings-calendar-narrow');
  await steps.closeDialog();
  await steps.pressButton('navigation.menu');
  await steps.capturePage('menu-narrow');
  await steps.openPath('/events/1/circles');
  await page
    .getByRole('button', { name: steps.t('products.title') })
    .first()
    .click();
  await steps.capturePage('circle-products-narrow');
});

test('tablet', async ({ page, steps }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await steps.openAs(TEST_LOGINS.administrator, '/events/1');
  await captureEventPages(steps, 1, '-tablet');
});

test('loading and errors', async ({ page, steps, captureScreen }) => {
  const pendingRoute = new Promise((resolve) => page.route('**/admin/events', resolve));
  await steps.openAs(TEST_LOGINS.organizer, '/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('loading');
  await (await pendingRoute).abort();
  await steps.capturePage('error');
  await steps.openPath('/reports');
  await steps.capturePage('not-found');
});

test('a render error', async ({ page, steps }) => {
  await page.route('**/admin/events/1/overview', (route) => route.fulfill({ json: {} }));
  await steps.openAs(TEST_LOGINS.organizer, '/events/1');
  await expect(page.getByText(steps.t('errors.unknown'))).toBeVisible();
  await steps.capturePage('render-error');
});

test('a failed refresh', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/applications');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await page.route('**/admin/events/**', (route) => route.abort());
  await dispatchVisibilityChange(page);
  await expect(page.getByText(steps.t('common.refreshFailed'))).toBeVisible();
  await steps.capturePage('refresh-failed');

  await page.setViewportSize(NARROW_VIEWPORT);
  await page.mouse.wheel(0, 400);
  await steps.capturePage('refresh-failed-narrow');
});
