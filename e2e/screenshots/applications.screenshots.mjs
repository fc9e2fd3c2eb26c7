import { confirmPayment, createDraft, decideApplication } from '../../dev/support/applicationSteps.mjs';
import { getButton, getVisibleText } from '../support/controls.mjs';
import { findDemoApplication } from '../support/demo.mjs';
import { createImageFile, pickFiles } from '../support/files.mjs';
import { createRepresentative, createSubmittedApplication, OWN_CIRCLE } from '../support/representative.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

test('application form', async ({ server, openApp, captureScreen, locale }) => {
  test.slow();
  const t = createTranslator(locale);
  const { account, event } = await findDemoApplication(server, 'draft');
  const page = await openApp({ account, path: `/events/${event.id}/apply` });

  async function finishStep(stepName) {
    const button = getButton(page, t(`apply.steps.${stepName}.action`));
    await button.click();
    await expect(button).toBeHidden();
  }

  await expect(getButton(page, t('apply.copyFromPast'))).toBeVisible();
  await captureScreen('apply-1-circle');
  await getButton(page, t('apply.copyFromPast')).click();
  await captureScreen('apply-1-copy');
  await getButton(page, t('common.close')).click();
  await finishStep('circle');

  for (const day of await page.getByRole('checkbox').all()) await day.check();
  await captureScreen('apply-2-space');
  await finishStep('space');

  await captureScreen('apply-3-cut');
  await pickFiles(getButton(page, t('apply.fromPhotos')), await createImageFile({ width: 600, height: 900 }));
  const cropButton = getButton(
    page,
    t('apply.offerCrop', { width: event.cutWidth, height: event.cutHeight }),
  );
  await expect(cropButton).toBeVisible();
  await captureScreen('apply-3-cut-rejected');
  await cropButton.click();
  await expect(getButton(page, t('apply.useCrop'))).toBeEnabled();
  await captureScreen('apply-3-cut-crop');
  await getButton(page, t('apply.useCrop')).click();
  await expect(getVisibleText(page, t('apply.cutAdded'))).toBeVisible();
  await captureScreen('apply-3-cut-added');
  await finishStep('cut');

  await page.getByRole('button', { name: t('apply.genre') }).click();
  await page.getByRole('radio').first().click();
  await page.getByRole('checkbox').check();
  await captureScreen('apply-4-details');
  await finishStep('details');

  await captureScreen('apply-5-review');
  await finishStep('review');
  await expect(getButton(page, t('payment.reportTransfer'))).toBeVisible();
  await captureScreen('apply-5-transfer');
  await getButton(page, t('payment.reportTransfer')).click();
  await expect(page.getByText(t('apply.doneTitle'))).toBeVisible();
  await captureScreen('apply-6-done');
});

/** Opens step 4 of a draft that lacks only the consent. */
async function openDetailsStep({ server, openApp }, t) {
  const { account, application, event } = await findDemoApplication(server, 'draft');
  const { buffer } = await createImageFile({ width: event.cutWidth, height: event.cutHeight });
  const cutUrl = await account.api.uploadMedia(buffer, { purpose: 'cut', eventId: event.id });
  const fields = { cutUrl, days: [1], genre: event.genres[0], termsAccepted: false };
  await account.api.patch(`/applications/${application.id}`, fields);
  const page = await openApp({ account, path: `/events/${event.id}/apply` });
  for (const stepName of ['circle', 'space', 'cut']) {
    await getButton(page, t(`apply.steps.${stepName}.action`)).click();
  }
  return { page, event };
}

test('a missing consent', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { page } = await openDetailsStep({ server, openApp }, t);
  await getButton(page, t('apply.steps.details.action')).click();
  await expect(getVisibleText(page, t('apply.consentRequired'))).toBeInViewport();
  await captureScreen('apply-4-invalid');
});

test('terms that change before the consent is saved', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { page, event } = await openDetailsStep({ server, openApp }, t);
  await page.getByRole('checkbox', { name: t('apply.consent') }).check();

  const { api } = await server.signIn(TEST_LOGINS.administrator);
  await api.patch(`/admin/events/${event.id}`, { terms: `搬入は9時までです。\n${event.terms}` });
  await getButton(page, t('apply.steps.details.action')).click();
  await expect(page.getByRole('alert')).toContainText(/changed the terms|参加規約を変更/);
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await captureScreen('apply-4-terms-changed');
});

test('an event that takes no applications', async ({ server, openApp, captureScreen, locale }) => {
  const { events } = await server.api.get('/events');
  const { id } = events.find(({ status }) => status === 'finished');
  const page = await openApp({ account: await server.signUp(), path: `/events/${id}/apply` });
  await expect(page.getByText(createTranslator(locale)('apply.closedTitle'))).toBeVisible();
  await captureScreen('apply-closed');
});

test('applications list', async ({ server, openApp, captureScreen, context, locale }) => {
  const t = createTranslator(locale);
  const { account, event } = await findDemoApplication(server, 'accepted');
  const page = await openApp({ account, path: '/applications' });
  await expect(getButton(page, t('payment.payNow'))).toBeVisible();
  await captureScreen('applications');
  await page.getByRole('button', { name: event.name }).click();
  await captureScreen('application-accepted');
  await getButton(page, t('common.back')).click();
  for (const stage of ['draft', 'cancelled']) {
    await getVisibleText(page, t(`applications.stages.${stage}`)).click();
    await captureScreen(`application-${stage}`);
    await getButton(page, t('common.back')).click();
  }

  await context.setOffline(true);
  await getButton(page, t('payment.payNow')).click();
  await expect(page.getByText(t('payment.failedTitle'))).toBeVisible();
  await captureScreen('application-payment-failed');
  await getButton(page, t('common.back')).click();
  await captureScreen('applications-offline');
});

test('an application from payment to refund', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { account, application } = await findDemoApplication(server, 'submitted_unpaid');
  const { api } = await server.signIn(TEST_LOGINS.administrator);
  const page = await openApp({ account, path: `/applications/${application.id}` });

  async function captureStage(stage, name = stage) {
    await getVisibleText(page, t(`applications.stages.${stage}`))
      .first()
      .scrollIntoViewIfNeeded();
    await captureScreen(`application-${name}`);
  }

  await captureStage('unpaid');
  await getButton(page, t('applications.cancel')).click();
  await captureScreen('application-cancel');
  await getButton(page, t('applications.keep')).click();
  await account.api.post(`/applications/${application.id}/transfer-report`);
  await captureStage('waiting');
  await api.post(`/admin/applications/${application.id}/not-received`);
  await captureStage('unpaid', 'not-received');
  await confirmPayment(api, application);
  await captureStage('paid');
  await decideApplication(api, application, 'reject');
  await captureStage('rejected');
});

test('a cancelled draft', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { event } = await findDemoApplication(server, 'draft');
  const account = await createRepresentative(server);
  const { id } = await createDraft(account.api, event.id, {});
  await account.api.post(`/applications/${id}/cancel`);
  const page = await openApp({ account, path: '/applications' });
  const stageBadge = getVisibleText(page, t('applications.stages.cancelled'));
  await expect(stageBadge).toBeVisible();
  await captureScreen('applications-cancelled-draft');

  await stageBadge.click();
  await getVisibleText(page, t('applications.cancelledDraft')).last().scrollIntoViewIfNeeded();
  await captureScreen('application-cancelled-draft');
});

test('an application with the longest text', async ({ server, openApp, captureScreen, locale }) => {
  const { account, event } = await findDemoApplication(server, 'draft');
  const { api } = await server.signIn(TEST_LOGINS.administrator);
  const snapshot = { ...OWN_CIRCLE, name: 'とても長い名前の見本'.repeat(6) };
  const application = await createSubmittedApplication(account, event, {
    snapshot,
    notes: '連絡事項'.repeat(250),
  });
  await confirmPayment(api, application);
  await decideApplication(api, application, 'accept');

  const page = await openApp({ account, path: `/applications/${application.id}` });
  await expect(page.getByText(createTranslator(locale)('applications.spacePending'))).toBeVisible();
  await captureScreen('application-long-text');
});

test('an application that loads and is not found', async ({
  page,
  server,
  openApp,
  captureScreen,
  locale,
}) => {
  const pendingRoute = new Promise((resolve) =>
    page.route(`${server.url}/applications`, resolve, { times: 1 }),
  );
  await openApp({ account: await server.signUp(), path: '/applications/1' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('application-loading');

  await (await pendingRoute).continue();
  await expect(page.getByText(createTranslator(locale)('forms.missingTitle'))).toBeVisible();
  await captureScreen('application-not-found');
});
