import { OPEN_APPLICATIONS } from '../../support/builders.mjs';
import { submitDialog } from '../../support/console.mjs';
import { expect, TABLET_VIEWPORT, test, TEST_LOGINS } from '../../support/consoleScreenshotFixtures.mjs';

test('overlaps, landmarks and hall removal', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.organizer, '/events/1/layout');
  await steps.pressButton('layout.removeHall');
  await steps.capturePage('hall-removal');
  await steps.closeDialog();
  await steps.pressButton('landmarks.import');
  await steps.chooseFile(
    ['hall,kind,label,x,y,w,h', 'East,entrance,正面入口,0,-300,400,100'],
    'landmarks.csv',
  );
  await steps.capturePage('landmark-import');
  await steps.closeDialog();
  await steps.pressButton('layout.import');
  await steps.chooseFile(
    ['hall,block,number,x,y,w,h', 'South,A,1,0,0,90,45', 'South,A,2,40,0,90,45'],
    'layout.csv',
  );
  await submitDialog(page, steps.t('imports.apply'));
  await page.getByRole('radio', { name: 'South' }).check();
  await steps.capturePage('layout-overlaps');
  await steps.pressButton('generator.title');
  await steps.pressButton('generator.addGroup');
  await steps.capturePage('hall-generator-incomplete');
});

test('manual placement', async ({ server, page, steps }) => {
  const event = await server.importEvent({
    event: { ...OPEN_APPLICATIONS, name: 'Winter Zine Market' },
    circles: [
      { name: '月夜工房', genre: 'Manga', space_code: 'A-01a' },
      { name: '海猫通信', genre: 'Travel' },
    ],
  });
  await steps.openAs(TEST_LOGINS.administrator, `/events/${event.id}/placement`);
  await page.getByRole('button', { name: '海猫通信' }).click();
  await steps.capturePage('placement-unplaced');
  await page.getByLabel(steps.t('placement.spaceCode')).fill('A-03a');
  await steps.pressButton('placement.assign');
  await expect(page.getByRole('button', { name: steps.t('common.undo') })).toBeVisible();
  await steps.capturePage('placement-undo');
  await page.getByRole('application').getByText('01a').first().click();
  await page.getByRole('application').getByText('02b').first().click();
  await steps.capturePage('placement-move');
  await steps.closeDialog();
  await steps.pressButton('placement.import');
  await steps.chooseFile(['name,day,hall,space_code', '月夜工房,1,East,B-02a'], 'placements.csv');
  await steps.capturePage('placement-import');
  await steps.closeDialog();
  await page.setViewportSize(TABLET_VIEWPORT);
  await steps.capturePage('placement-selected-tablet');
});
