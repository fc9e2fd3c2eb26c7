import { decideApplication } from '../../dev/support/applicationSteps.mjs';
import { confirmAction, followSidebarLink } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createOrganizedEvent, createPaidApplication } from '../support/organizer.mjs';

async function createReportedCircle(server) {
  const { event, administrator } = await createOrganizedEvent(server);
  const { circleId } = event.findParticipation('星屑ランプ');
  await administrator.api.put(`/admin/circles/${circleId}/profile`, { bio: 'Buy followers here' });
  const reporter = await server.signUp();
  await reporter.api.post('/reports', { targetType: 'circle', targetId: circleId, reason: 'spam' });
  return { administrator, circleId };
}

async function mockArtworkReport(page, { imageUrls = [], videoUrl = null }) {
  const content = { title: '', text: '', imageUrls, videoUrl };
  const report = { id: 1, status: 'open', targetType: 'artwork', reason: 'spam', content };
  await page.route('**/admin/reports?*', (route) =>
    route.fulfill({ json: { reports: [{ ...report, createdAt: '2027-01-09T00:00:00Z' }], totalCount: 1 } }),
  );
}

test('taking reported content down removes it from the app', async ({ server, page, openConsole }) => {
  const { administrator, circleId } = await createReportedCircle(server);
  await openConsole({ account: administrator, path: '/reports' });

  await confirmAction(page.getByRole('article').filter({ hasText: 'Buy followers here' }), 'Take down');

  expect((await server.api.get(`/circles/${circleId}`)).bio).toBe('');
});

test('dismissing a report keeps the content', async ({ server, page, openConsole }) => {
  const { administrator, circleId } = await createReportedCircle(server);
  await openConsole({ account: administrator, path: '/reports' });

  await confirmAction(page.getByRole('article'), 'Dismiss');

  await expect(page.getByText('No reports here')).toBeVisible();
  expect((await server.api.get(`/circles/${circleId}`)).bio).toBe('Buy followers here');
});

test('a report whose image was deleted shows a notice', async ({ server, page, openConsole }) => {
  await mockArtworkReport(page, { imageUrls: ['/media/deleted.jpg'] });

  await openConsole({ account: await server.createAdministrator(), path: '/reports' });

  await expect(page.getByRole('article').getByRole('status')).toHaveText(
    'Some images or videos cannot be shown. Their author may have deleted them, or this browser may not support their format.',
  );
});

test('a reported video that cannot be decoded has a download link', async ({ server, page, openConsole }) => {
  await mockArtworkReport(page, { videoUrl: '/media/sample.mov' });
  await page.route('**/media/sample.mov', (route) => route.fulfill({ body: 'unsupported codec' }));

  await openConsole({ account: await server.createAdministrator(), path: '/reports' });
  await page.getByText('cannot be shown').waitFor();

  await expect(page.getByRole('link', { name: 'Download video' })).toHaveAttribute(
    'href',
    '/media/sample.mov',
  );
});

test('opening a page updates the count of open reports', async ({ server, page, openConsole }) => {
  const { administrator } = await createReportedCircle(server);
  await openConsole({ account: administrator });
  await expect(page.getByRole('link', { name: 'Reports' })).toHaveText('Reports1');
  const [report] = (await administrator.api.get('/admin/reports')).reports;
  await administrator.api.post(`/admin/reports/${report.id}/dismiss`);

  await followSidebarLink(page, 'Reports');

  await expect(page.getByRole('link', { name: 'Reports' })).toHaveText('Reports');
});

test('a report that another administrator resolved shows the refusal', async ({
  server,
  page,
  openConsole,
}) => {
  const { administrator } = await createReportedCircle(server);
  await openConsole({ account: administrator, path: '/reports' });
  await expect(page.getByRole('article')).toBeVisible();
  const [report] = (await administrator.api.get('/admin/reports')).reports;
  await administrator.api.post(`/admin/reports/${report.id}/dismiss`);

  await confirmAction(page.getByRole('article'), 'Take down');

  await expect(page.getByText('This report has already been handled.')).toBeVisible();
});

test('completing a deletion request revokes the account’s session', async ({ server, page, openConsole }) => {
  const user = await server.signUp({ displayName: 'Mika' });
  await user.api.post('/deletion-requests');
  await openConsole({ account: await server.createAdministrator(), path: '/deletion-requests' });

  await confirmAction(page.getByRole('row', { name: 'Mika' }), 'Erase account');

  await expect(page.getByText('No requests here')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('returned 401');
});

test('a refund due prevents completing a deletion request', async ({ server, page, openConsole }) => {
  const { event, organizer, administrator } = await createOrganizedEvent(server);
  const application = await createPaidApplication(server, { event, organizer }, { name: '月夜工房' });
  await decideApplication(organizer.api, application, 'reject');
  await application.account.api.post('/deletion-requests');

  await openConsole({ account: administrator, path: '/deletion-requests' });

  await expect(
    getButton(page.getByRole('row', { name: 'Refund ¥7,000 first' }), 'Erase account'),
  ).toBeDisabled();
});
