import { getButton, getVisibleText } from '../support/controls.mjs';
import { findDemoApplication } from '../support/demo.mjs';
import { createImageFile, pickFiles } from '../support/files.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { takeDownCircle } from '../support/takeDown.mjs';
import { createTranslator } from '../support/translations.mjs';

/** Opens `pathSuffix` of the test representative's newest application with `status`. */
async function openDemoApplication({ server, openApp }, status, pathSuffix = '') {
  const { account, application } = await findDemoApplication(server, status);
  return {
    application,
    page: await openApp({ account, path: `/applications/${application.id}${pathSuffix}` }),
  };
}

test('cut replacement', async ({ server, openApp, captureScreen, context, locale }) => {
  const t = createTranslator(locale);
  const { application, page } = await openDemoApplication({ server, openApp }, 'accepted');
  const { cutWidth: width, cutHeight: height } = application.event;

  await getButton(page, t('cutEditor.replace')).scrollIntoViewIfNeeded();
  await captureScreen('cut-application');
  await getButton(page, t('cutEditor.replace')).click();
  await captureScreen('cut-editor');
  await pickFiles(getButton(page, t('apply.fromPhotos')), await createImageFile({ width: 600, height: 900 }));
  const cropButton = getButton(page, t('apply.offerCrop', { width, height }));
  await expect(cropButton).toBeVisible();
  await captureScreen('cut-editor-rejected');
  await cropButton.click();
  await getButton(page, t('apply.useCrop')).click();
  await expect(getButton(page, t('common.save'))).toBeEnabled();
  await captureScreen('cut-editor-uploaded');
  await context.setOffline(true);
  await expect(getVisibleText(page, t('forms.offline'))).toBeVisible();
  await captureScreen('cut-editor-offline');
});

test('a cut that was taken down', async ({ server, openApp, captureScreen, request, locale }) => {
  const t = createTranslator(locale);
  const { application, page } = await openDemoApplication({ server, openApp }, 'accepted');
  const buffer = await (await request.get(server.url + application.cutUrl)).body();
  await takeDownCircle(server, await server.signIn(TEST_LOGINS.administrator), application.circleId);

  await getButton(page, t('cutEditor.add')).scrollIntoViewIfNeeded();
  await captureScreen('cut-application-removed');
  await getButton(page, t('cutEditor.add')).click();
  await captureScreen('cut-editor-removed');
  await pickFiles(getButton(page, t('apply.fromPhotos')), {
    name: 'cut.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(getVisibleText(page, t('uploads.failed'))).toBeVisible();
  await captureScreen('cut-editor-removed-again');
});

test('a cut that cannot be replaced', async ({ server, openApp, captureScreen, locale }) => {
  const { page } = await openDemoApplication({ server, openApp }, 'submitted_unpaid', '/cut');
  await expect(page.getByText(createTranslator(locale)('cutEditor.lockedTitle'))).toBeVisible();
  await captureScreen('cut-editor-locked');
});
