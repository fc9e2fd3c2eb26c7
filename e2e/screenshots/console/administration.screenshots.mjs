import { submitDialog } from '../../support/console.mjs';
import { expect, NARROW_VIEWPORT, test, TEST_LOGINS } from '../../support/consoleScreenshotFixtures.mjs';
import { eraseAccount } from '../../support/erasure.mjs';

/** Reports an artwork that has a video, and resolves to it. */
async function reportArtwork(server) {
  const representative = await server.signIn(TEST_LOGINS.representative);
  const { artworks } = await representative.api.get('/me/artworks');
  const artwork = artworks.find(({ videoUrl }) => videoUrl);
  const reporter = await server.signIn(TEST_LOGINS.attendee);
  await reporter.api.post('/reports', {
    targetType: 'artwork',
    targetId: artwork.id,
    reason: 'copyright',
    details: '別のサークルの既刊と同じ絵が使われています。',
  });
  return artwork;
}

test('a reported artwork', async ({ server, page, steps }) => {
  await reportArtwork(server);
  await steps.openAs(TEST_LOGINS.administrator, '/reports');
  await expect(page.locator('video')).not.toHaveJSProperty('videoWidth', 0);
  await steps.capturePage('report-media');
  await page
    .getByRole('button', { name: steps.t('reports.takeDown.action') })
    .last()
    .click();
  await steps.capturePage('report-take-down');
  await submitDialog(page, steps.t('reports.takeDown.action'));
  await steps.openPath('/reports?status=taken_down');
  await steps.capturePage('reports-taken-down');
  await steps.openPath('/reports?status=dismissed');
  await steps.capturePage('reports-empty');
});

test('a reported video that cannot be decoded', async ({ server, page, steps }) => {
  const { videoUrl } = await reportArtwork(server);
  await page.route(`**${videoUrl}`, (route) => route.fulfill({ body: 'unsupported codec' }));
  await steps.openAs(TEST_LOGINS.administrator, '/reports');
  const notice = page.getByText(steps.t('reports.mediaUnavailable'));
  await expect(notice).toBeVisible();
  await steps.capturePage('report-media-unavailable');
  await page.setViewportSize(NARROW_VIEWPORT);
  await notice.scrollIntoViewIfNeeded();
  await steps.capturePage('report-media-unavailable-narrow');
});

test('a completed deletion request', async ({ server, page, steps }) => {
  const { api } = await server.createAdministrator({ displayName: 'Meguri Trust and Safety Team' });
  await eraseAccount(api, await server.signUp());
  await page.setViewportSize(NARROW_VIEWPORT);
  await steps.openAs(TEST_LOGINS.administrator, '/deletion-requests');
  await steps.capturePage('deletion-requests-narrow');
  await steps.openPath('/deletion-requests?status=done');
  await steps.capturePage('deletion-requests-completed-narrow');
});
