import { createHall } from '../dev/seed/layouts.mjs';
import { checkCircles } from './support/builders.mjs';
import { expect, test } from './support/fixtures.mjs';
import { measureStableBox } from './support/gestures.mjs';
import { jumpToResult } from './support/map.mjs';

test('a circle checked in blue fills its space in blue', async ({ server, page, openApp }) => {
  const event = await server.importEvent();
  const { circleId } = event.findParticipation('星屑ランプ');
  await openApp({ account: await server.signUp(), path: `/events/${event.id}/circles/${circleId}` });

  await page.getByText('Check', { exact: true }).click();
  await page.getByRole('radio', { name: 'Blue' }).click();
  await page.getByRole('button', { name: 'Show on map' }).click();

  const filledSpace = page.getByTestId('map-checks-blue');
  await expect(filledSpace).toHaveAttribute('fill', '#3B82F6');
  await measureStableBox(filledSpace);
  await expect(page.getByTestId('map-selection')).toHaveAttribute('d', await filledSpace.getAttribute('d'));
});

test('a check made on the map while offline reaches a second phone after reconnecting', async ({
  server,
  page,
  context,
  openApp,
  openAppOnSecondPhone,
}) => {
  const event = await server.importEvent();
  const account = await server.signUp();
  await openApp({ account, path: `/events/${event.id}/circles` });
  await expect(page.getByText('East A-01a')).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Map' }).click();
  await jumpToResult(page, '星屑');
  await page.getByTestId('map-card').getByRole('checkbox').click();
  await expect(page.getByTestId('map-checks-red')).toBeVisible();
  const banner = page.getByTestId('map-viewport').getByText('Waiting to send 1 change.');
  await expect(banner).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await account.api.get(`/checks?eventId=${event.id}`)).checks)
    .toHaveLength(1);
  const secondPhone = await openAppOnSecondPhone({ account, path: `/events/${event.id}/map` });
  await jumpToResult(secondPhone, '星屑');
  await expect(secondPhone.getByRole('checkbox', { name: 'Check 星屑ランプ' })).toBeChecked();
});

test('tapping a rotated wall space shows its own circle', async ({ server, page, openApp }) => {
  const event = await server.importEvent({
    hall: createHall({ hall: 'East', blocks: ['A', 'B'], wallBlock: 'W', rowCount: 4 }),
    circles: [
      { name: '星屑ランプ', space_code: 'W-04a' },
      { name: '山と珈琲', space_code: 'W-04b' },
    ],
  });
  const account = await server.signUp();
  await checkCircles(account, event, [{ name: '山と珈琲' }]);
  await openApp({ account, path: `/events/${event.id}/map` });

  const { x, y } = await measureStableBox(page.getByTestId('map-checks-red'));
  await page.touchscreen.tap(x, y);

  await expect(page.getByTestId('map-card')).toContainText('East W-04b');
});

test('the card opens the detail of its circle', async ({ server, page, openApp }) => {
  const event = await server.importEvent();
  await openApp({ path: `/events/${event.id}/map` });
  await jumpToResult(page, 'B3a');

  await page.getByRole('button', { name: /East B-03ab/ }).click();

  await expect(page.getByText('峰まこと')).toBeVisible();
});

test('the route stays on and at its next stop after a restart', async ({ server, page, openApp }) => {
  const event = await server.importEvent();
  const account = await server.signUp();
  await checkCircles(account, event, [{ name: '山と珈琲' }, { name: '星屑ランプ' }]);
  await openApp({ account, path: `/events/${event.id}/map` });
  await page.getByRole('switch', { name: 'Route' }).click();
  await page.getByRole('button', { name: 'Visited' }).click();
  await expect(page.getByTestId('map-checks-red-dimmed')).toBeVisible();

  await page.reload();

  await expect(page.getByTestId('map-card')).toContainText('East A-01a');
});
