import { expect } from '@playwright/test';
import {
  confirmPayment,
  createDraft,
  decideApplication,
  submitDraft,
} from '../../dev/support/applicationSteps.mjs';
import { OPEN_APPLICATIONS } from './builders.mjs';
import { createImageFile, pickFiles } from './files.mjs';

/** Imports an event that takes applications, and appoints a new organizer. `options` go to `importEvent`. */
export async function createOrganizedEvent(server, options) {
  const event = await server.importEvent({ event: OPEN_APPLICATIONS, ...options });
  const administrator = await server.createAdministrator();
  const organizer = await server.signUp({ displayName: 'Fair Office' });
  await administrator.api.post(`/admin/events/${event.id}/organizers`, { email: organizer.email });
  return { event, administrator, organizer };
}

/** Submits an application for a new account's circle `name`. Resolves to it, with its `account`. */
export async function submitApplication(server, event, { name, ...fields }) {
  const account = await server.signUp();
  const { api } = account;
  await api.put('/me/circle', {
    name,
    nameKana: 'さーくる',
    repName: '山田',
    repNameKana: 'やまだ',
    genre: 'Manga',
  });
  const cutUrl = await api.uploadMedia((await createImageFile()).buffer, {
    purpose: 'cut',
    eventId: event.id,
  });
  const draft = await createDraft(api, event.id, { cutUrl, genre: 'Manga', ...fields });
  await submitDraft(api, draft);
  return { ...(await api.get(`/applications/${draft.id}`)), account };
}

export async function createPaidApplication(server, { event, organizer }, fields) {
  const application = await submitApplication(server, event, fields);
  await confirmPayment(organizer.api, application);
  return application;
}

export async function createAcceptedApplication(server, { event, organizer }, fields) {
  const application = await createPaidApplication(server, { event, organizer }, fields);
  await decideApplication(organizer.api, application, 'accept');
  return application;
}

/** Returns a UTF-8 file with a BOM, as Excel saves it, in the form that Playwright's `setFiles` takes. */
export function createCsvFile(lines, name = 'table.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(`\uFEFF${lines.join('\r\n')}`) };
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTopDialog(page) {
  return page.getByRole('dialog').last();
}

/** Returns the figure labeled `name` in a dry run. */
export function getCount(page, name) {
  return getTopDialog(page).getByRole('group', { name }).getByRole('paragraph');
}

/** Presses the top dialog's button `name`, and waits until that dialog has closed. */
export async function submitDialog(page, name) {
  await expect(getButton(getTopDialog(page), name)).toBeEnabled();
  const dialogCount = await page.getByRole('dialog').count();
  await getButton(getTopDialog(page), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(dialogCount - 1);
}

/** Presses the button `name` in the locator `scope`, and then the same button in its confirmation. */
export async function confirmAction(scope, name) {
  await getButton(scope, name).click();
  await submitDialog(scope.page(), name);
}

export async function previewImport(page, buttonName, file) {
  await getButton(page, buttonName).click();
  await pickFiles(getButton(page, 'Choose file'), file);
}

export function followSidebarLink(page, name) {
  return page.getByRole('navigation', { name: 'Menu' }).getByRole('link', { name }).click();
}

/** Clicks the map's label of a space of the first block, such as `02b`. */
export async function clickSpace(page, label) {
  const labels = page.getByRole('application').getByText(label, { exact: true });
  await expect(labels).toHaveCount(1);
  await labels.click();
}
