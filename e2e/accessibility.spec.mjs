import { findWcagViolations } from './support/accessibility.mjs';
import { checkCircles, OPEN_APPLICATIONS } from './support/builders.mjs';
import { expect, test } from './support/fixtures.mjs';

/** A screen shows its `loadedText` once its data has arrived. */
function listScreens(event) {
  const { circleId } = event.findParticipation('星屑ランプ');
  return [
    { path: '/', loadedText: 'Coming up' },
    { path: '/my-circle', loadedText: 'No circle yet' },
    { path: '/applications', loadedText: 'No applications yet' },
    { path: '/settings', loadedText: 'Sign out' },
    { path: `/events/${event.id}/apply`, loadedText: 'Circle name' },
    { path: `/events/${event.id}/circles`, loadedText: '3 circles' },
    { path: `/events/${event.id}/circles/${circleId}`, loadedText: 'No products listed yet.' },
    { path: `/events/${event.id}/map`, loadedText: 'Route' },
    { path: `/events/${event.id}/checks`, loadedText: 'Postcards' },
  ];
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('the main screens meet WCAG AA', async ({ server, page, openApp }) => {
      const event = await server.importEvent({ event: OPEN_APPLICATIONS });
      const account = await server.signUp();
      await checkCircles(account, event, [
        { name: '星屑ランプ' },
        { name: '山と珈琲', memo: 'Postcards', visited: true },
      ]);

      // Each screen gets its own page load: axe-core skips the contrast of text above an inactive tab's content.
      for (const { path, loadedText } of listScreens(event)) {
        await openApp({ account, path });
        await expect(page.getByText(loadedText, { exact: true })).toBeVisible();
        expect.soft(await findWcagViolations(page), path).toEqual([]);
      }
    });
  });
}
