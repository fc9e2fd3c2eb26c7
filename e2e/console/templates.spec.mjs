import { submitDialog } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { downloadFile, pickFiles } from '../support/files.mjs';
import { createConsoleTranslator } from '../support/translations.mjs';

const IMPORTS = [
  { pageName: 'layout', buttonKey: 'layout.import' },
  { pageName: 'layout', buttonKey: 'landmarks.import' },
  { pageName: 'circles', buttonKey: 'circles.import' },
  { pageName: 'placement', buttonKey: 'placement.import' },
];

for (const { locale, expectedCodes } of [
  { locale: 'en', expectedCodes: ['East A-01ab', 'East A-02a'] },
  { locale: 'ja', expectedCodes: ['東 A-01ab', '東 A-02a'] },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the downloaded templates import unchanged', async ({ server, page, openConsole }) => {
      const t = createConsoleTranslator(locale);
      const account = await server.createAdministrator();
      const event = await account.api.post('/admin/events', {
        name: 'Winter Market',
        venueName: 'Harbor Hall',
        startDate: '2099-12-05',
        endDate: '2099-12-05',
      });

      for (const { pageName, buttonKey } of IMPORTS) {
        await openConsole({ account, path: `/events/${event.id}/${pageName}` });
        await getButton(page, t(buttonKey)).click();
        const path = await downloadFile(page.getByRole('link', { name: t('imports.downloadTemplate') }));
        await pickFiles(getButton(page, t('imports.chooseFile')), path);
        await submitDialog(page, t('imports.apply'));
      }

      const { placements } = await account.api.get(`/admin/events/${event.id}/placements?day=1`);
      expect(placements.map(({ spaceCode }) => spaceCode).sort()).toEqual(expectedCodes);
    });
  });
}
