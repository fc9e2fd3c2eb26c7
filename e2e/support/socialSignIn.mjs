import { getButton } from './controls.mjs';

/** Presses `control`, and resolves to the window in which the identity provider opens. */
async function openProviderWindow(control) {
  const [popup] = await Promise.all([control.page().waitForEvent('popup'), control.click()]);
  return popup;
}

export async function signInAtProvider(control, email) {
  const popup = await openProviderWindow(control);
  await popup.getByLabel('Email address').fill(email);
  await getButton(popup, 'Continue').click({ noWaitAfter: true });
}

export async function cancelAtProvider(control) {
  const popup = await openProviderWindow(control);
  await getButton(popup, 'Cancel').click({ noWaitAfter: true });
}
