import { checkCircles, DEFAULT_CIRCLES } from './support/builders.mjs';
import { expect, test } from './support/fixtures.mjs';

const [FIRST_CIRCLE, SECOND_CIRCLE, THIRD_CIRCLE] = DEFAULT_CIRCLES;

function getStar(page, circle) {
  return page.getByRole('checkbox', { name: `Check ${circle.name}` });
}

/** Opens the Circles tab with the first circle checked, and waits until both are stored. */
async function openEvent({ server, openApp }) {
  const event = await server.importEvent();
  const account = await server.signUp();
  await checkCircles(account, event, [{ name: FIRST_CIRCLE.name }]);
  const page = await openApp({ account, path: `/events/${event.id}` });
  await expect(getStar(page, FIRST_CIRCLE)).toBeChecked();
  return { event, account, page };
}

test.describe('after a restart while every request hangs', () => {
  test.beforeEach(async ({ server, openApp }) => {
    const { page } = await openEvent({ server, openApp });
    await page.route(`${server.url}/**`, () => {});
    await page.reload();
  });

  test('search finds a circle', async ({ page }) => {
    await page.getByRole('searchbox').fill('ｂ－３');

    await expect(page.getByText('1 circle', { exact: true })).toBeVisible();
    await expect(getStar(page, THIRD_CIRCLE)).toBeVisible();
  });

  test('the map shows the stored check', async ({ page }) => {
    await page.getByRole('tab', { name: 'Map' }).click();

    await expect(page.getByTestId('map-checks-red')).toBeVisible();
  });

  test('a circle can be checked', async ({ page }) => {
    await getStar(page, THIRD_CIRCLE).click();

    await expect(getStar(page, THIRD_CIRCLE)).toBeChecked();
  });
});

test('a check made on another phone appears without a refresh', async ({ server, openApp }) => {
  const { event, account, page } = await openEvent({ server, openApp });

  await checkCircles(account, event, [{ name: SECOND_CIRCLE.name }]);

  await expect(getStar(page, SECOND_CIRCLE)).toBeChecked();
});

test('a check follows its circle when the organizer swaps two spaces', async ({ server, openApp }) => {
  const { page } = await openEvent({ server, openApp });

  await server.importEvent({
    circles: [
      { ...FIRST_CIRCLE, space_code: SECOND_CIRCLE.space_code },
      { ...SECOND_CIRCLE, space_code: FIRST_CIRCLE.space_code },
      THIRD_CIRCLE,
    ],
  });
  await page.getByRole('searchbox').fill(SECOND_CIRCLE.space_code);

  await expect(getStar(page, SECOND_CIRCLE)).toBeHidden();
  await expect(getStar(page, FIRST_CIRCLE)).toBeChecked();
});
