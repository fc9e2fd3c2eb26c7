import { getDateInDays } from '../../dev/support/dates.mjs';
import {
  clickSpace,
  confirmAction,
  followSidebarLink,
  getCount,
  previewImport,
  submitDialog,
} from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { RAKUTEN_HEADER } from '../support/deposits.mjs';
import { createCsvFile } from '../support/files.mjs';
import { listMail } from '../support/mail.mjs';
import { jumpToResult } from '../support/map.mjs';
import { createUnpaidApplication } from '../support/organizer.mjs';

const SETTINGS = {
  'Applications open': `${getDateInDays(-2)} 10:00`,
  'Applications close': `${getDateInDays(20)} 00:00`,
  Genres: 'Illustration\nManga',
  Terms: 'Sell only your own work.',
  'Single space, per day': '7,000',
  'Double space, per day': '１４０００',
  'Bank name': 'Harbor Bank',
  'Branch name': 'Main Branch',
  'Account number': '1234567',
  'Account holder': 'フユノイチ',
};

test('an event made in the back office shows its placed circle on the phone’s map', async ({
  server,
  page,
  openConsole,
  openAppOnSecondPhone,
}) => {
  test.slow();
  const main = page.getByRole('main');
  await openConsole({ account: await server.createAdministrator() });

  await test.step('create the event', async () => {
    await getButton(page, 'New event').click();
    await page.getByLabel('Event name').fill('Winter Market');
    await page.getByLabel('Venue').fill('Harbor Hall');
    await page.getByRole('textbox', { name: 'First day' }).fill(getDateInDays(60));
    await page.getByRole('textbox', { name: 'Last day' }).fill(getDateInDays(60));
    await submitDialog(page, 'Create event');
    await expect(page.getByText('Set when applications open and close.')).toBeVisible();
    await expect(getButton(page, 'Publish event')).toBeDisabled();
  });

  await test.step('complete the settings and publish', async () => {
    await main.getByRole('link', { name: 'Settings' }).click();
    for (const [name, value] of Object.entries(SETTINGS)) {
      await page.getByRole('textbox', { name }).fill(value);
    }
    await getButton(page, 'Save').click();
    await expect(page.getByText('Everything is saved.')).toBeVisible();
    await followSidebarLink(page, 'Overview');
    await confirmAction(main, 'Publish event');
  });

  const [event] = (await server.api.get('/events')).events;
  const application = await createUnpaidApplication(server, event, { name: '月夜工房', spaceType: 'double' });

  await test.step('confirm the payment from a statement', async () => {
    await followSidebarLink(page, 'Payments');
    await previewImport(
      page,
      'Import statement',
      createCsvFile([RAKUTEN_HEADER, `20270110,14000,14000,${application.paymentRef} ヤマダ`]),
    );
    await expect(getCount(page, 'Confirmed, ¥14,000')).toHaveText('1');
    await submitDialog(page, 'Import');
  });

  await test.step('accept the application', async () => {
    await followSidebarLink(page, 'Applications');
    await page.getByRole('checkbox', { name: '月夜工房' }).check();
    await confirmAction(main, 'Accept');
  });

  await test.step('generate a hall', async () => {
    await followSidebarLink(page, 'Layout');
    await getButton(page, 'Generate a hall').click();
    await page.getByLabel('Hall name').fill('East');
    await page.getByLabel('Block labels').fill('A');
    await page.getByLabel('Tables each').fill('4');
    await expect(getCount(page, 'Spaces added')).toHaveText('8');
    await submitDialog(page, 'Save hall');
  });

  await test.step('place the circle on the map and publish', async () => {
    await followSidebarLink(page, 'Placement');
    await page.getByRole('button', { name: '月夜工房' }).click();
    await clickSpace(page, '02b');
    await expect(page.getByText('月夜工房 is at East A-02ab')).toBeVisible();
    await getButton(page, 'Publish placements').click();
    await expect(getCount(page, 'Circle emailed')).toHaveText('1');
    await submitDialog(page, 'Publish and email');
  });

  await expect
    .poll(() => listMail(server))
    .toContainEqual(
      expect.objectContaining({
        to: application.account.email,
        text: expect.stringContaining('East A-02ab'),
      }),
    );
  const phone = await openAppOnSecondPhone({ path: `/events/${event.id}/map` });
  await jumpToResult(phone, '月夜工房');
  await expect(phone.getByTestId('map-card')).toContainText('A-02ab');
});
