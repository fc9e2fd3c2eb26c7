import { fillField, getButton } from '../support/controls.mjs';
import { findDemoCircle } from '../support/demo.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

const LONGEST_NAME = '夜間飛行社'.repeat(8);

test('messages, reports and blocks', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { circle } = await findDemoCircle(server);
  const page = await openApp({
    account: await server.signIn(TEST_LOGINS.attendee),
    path: `/events/1/circles/${circle.id}`,
  });
  await getButton(page, t('messages.seeAll')).scrollIntoViewIfNeeded();
  await captureScreen('circle-detail-messages');

  await getButton(page, t('messages.seeAll')).click();
  await captureScreen('messages');
  await getButton(page, t('messages.write')).click();
  await captureScreen('message-editor');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();

  await getButton(page, t('common.more')).click();
  await captureScreen('circle-menu');
  await getButton(page, t('reports.targets.circle')).click();
  await page.getByRole('radio', { name: t('reports.reasons.copyright') }).click();
  await captureScreen('report');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('forms.discard')).click();

  await getButton(page, t('common.more')).click();
  await getButton(page, t('blocks.blockRepresentative')).click();
  await captureScreen('block-confirmation');
  await getButton(page, t('blocks.block')).click();
  await expect(page.getByText(t('blocks.circleTitle'))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen('circle-detail-blocked');
});

test('blocked users', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.attendee);
  const blockedAccounts = [
    await server.signUp({ displayName: LONGEST_NAME }),
    await server.signIn(TEST_LOGINS.representative),
  ];
  for (const { user } of blockedAccounts) await account.api.post('/blocks', { blockedUserId: user.id });
  const page = await openApp({ account, path: '/settings/blocked-users' });
  await expect(page.getByText(t('blocks.explanation'))).toBeVisible();
  await captureScreen('blocked-users');
});

test('inbox', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { account, circle } = await findDemoCircle(server);
  const page = await openApp({ account, path: '/my-circle' });
  const unreadBadge = page.getByText(t('inbox.unreadCount', { unreadCount: 2 }));
  await unreadBadge.scrollIntoViewIfNeeded();
  await captureScreen('my-circle-unread');

  await unreadBadge.click();
  await expect(page.getByText(t('messages.circleReply')).first()).toBeVisible();
  await captureScreen('inbox');

  const author = await server.signUp({ displayName: LONGEST_NAME });
  await author.api.post(`/circles/${circle.id}/messages`, { body: '新刊が楽しみです！！'.repeat(30) });
  const menuButton = getButton(page, t('messages.options', { name: LONGEST_NAME }));
  await menuButton.scrollIntoViewIfNeeded();
  await captureScreen('inbox-longest');

  await getButton(page, t('messages.replyTo', { name: LONGEST_NAME })).click();
  await fillField(page, t('messages.replyBody'), 'ありがとうございます！');
  await captureScreen('reply-editor');
  await getButton(page, t('messages.send')).click();

  await menuButton.click();
  await expect(getButton(page, t('messages.deleteReply.action'))).toBeVisible();
  await captureScreen('message-menu');
  await getButton(page, t('messages.deleteMessage.action')).click();
  await captureScreen('message-deletion');
});

test('inbox states', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const inboxUrl = `${server.url}/me/messages`;
  const pendingRoute = new Promise((resolve) => page.route(inboxUrl, resolve, { times: 1 }));
  await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: '/my-circle/messages' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('inbox-loading');

  await (await pendingRoute).abort();
  await expect(page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await captureScreen('inbox-error');

  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('inbox.emptyMessage'))).toBeVisible();
  await captureScreen('inbox-empty');
});
