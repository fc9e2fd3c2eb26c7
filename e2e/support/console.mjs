import { expect } from '@playwright/test';
import { getButton } from './controls.mjs';
import { pickFiles } from './files.mjs';

/** The last path segment of each page of an event, besides its overview. */
export const EVENT_PAGE_NAMES = [
  'applications',
  'payments',
  'layout',
  'placement',
  'circles',
  'organizers',
  'settings',
];

export async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.locator('[role=progressbar], [aria-busy=true]')).toHaveCount(0);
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

/** Presses the button `name`, such as Profile, in the row of 星屑ランプ on the Circles page. */
export function openCircleEditor(page, name) {
  return page.getByRole('row', { name: '星屑ランプ' }).getByRole('button', { name }).click();
}

export function followSidebarLink(page, name) {
  return page.getByRole('navigation', { name: 'Menu' }).getByRole('link', { name }).click();
}

/** Clicks the map's only space whose code ends with `label`, such as `02b`. */
export async function clickSpace(page, label) {
  const labels = page.getByRole('application').getByText(new RegExp(`${label}$`));
  await expect(labels).toHaveCount(1);
  await labels.click();
}

/** The server handles the next request to `urlPattern`, and the browser gets a network error. */
export function dropNextResponse(page, urlPattern) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  return page.route(urlPattern, dropResponse, { times: 1 });
}

/** Refreshes the page's data, as a return from another tab does. */
export function dispatchVisibilityChange(page) {
  return page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
}
