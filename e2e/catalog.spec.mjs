import { getTimestampInDays } from '../dev/support/dates.mjs';
import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { expect, test } from './support/fixtures.mjs';

test('a fresh install with no published event shows "No events yet"', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('a katakana search finds a representative whose reading is hiragana', async ({ server, openApp }) => {
  const event = await server.importEvent();
  const page = await openApp();
  await page.getByRole('button', { name: event.name }).first().click();

  await page.getByRole('searchbox').fill('ヤマダ');

  await expect(page.getByText('1 circle', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /星屑ランプ/ })).toBeVisible();
});

test('an event has "Apply as circle" while its window is open', async ({ server, openApp }) => {
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });

  const page = await openApp({ path: `/events/${event.id}/circles` });

  await expect(page.getByRole('button', { name: 'Apply as circle' })).toBeVisible();
});

test('an event has no "Apply as circle" after its window closes', async ({ server, openApp }) => {
  const event = await server.importEvent({
    event: { ...OPEN_APPLICATIONS, applyClosesAt: getTimestampInDays(-1) },
  });

  const page = await openApp({ path: `/events/${event.id}/circles` });

  await expect(page.getByText('3 circles', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply as circle' })).toHaveCount(0);
});

test('the circle list stays virtualized behind an open circle', async ({ server, openApp }) => {
  const circles = Array.from({ length: 300 }, (_, index) => ({ name: `Circle ${index}` }));
  const event = await server.importEvent({ circles });
  const page = await openApp({ path: `/events/${event.id}/circles` });

  await page.getByRole('button', { name: /^Circle 0/ }).click();
  await expect(page.getByText('No products listed yet.')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  expect(await page.getByRole('checkbox', { includeHidden: true }).count()).toBeLessThan(50);
});

test('a star pressed while signed out is checked after signing up', async ({ server, openApp }) => {
  const event = await server.importEvent();
  const page = await openApp({ path: `/events/${event.id}/circles` });
  const star = page.getByRole('checkbox', { name: 'Check 星屑ランプ' });
  await star.click();

  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Attendee');
  await page.getByRole('textbox', { name: 'Email' }).fill('new@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct-password');
  await page.getByRole('button', { name: 'Sign up' }).click();

  await expect(star).toBeChecked();
});
