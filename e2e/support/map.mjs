import { expect } from '@playwright/test';

/** Searches on the Map tab and jumps to the first result. */
export async function jumpToResult(page, query) {
  const searchBox = page.getByTestId('map-viewport').getByRole('searchbox');
  await searchBox.fill(query);
  await searchBox.press('Enter');
  await expect(page.getByTestId('map-selection')).toBeVisible();
}
