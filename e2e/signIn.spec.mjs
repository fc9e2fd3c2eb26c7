import { fillField, getButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { waitForMail } from './support/mail.mjs';
import { cancelAtProvider, signInAtProvider } from './support/socialSignIn.mjs';

async function openSignIn(openApp) {
  const page = await openApp({ path: '/settings' });
  await getButton(page, 'Sign in').click();
  return page;
}

test('signing up creates an account with its display name', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await page.getByRole('link', { name: 'Create an account' }).click();

  await fillField(page, 'Display name', 'あおい');
  await fillField(page, 'Email', 'aoi@example.com');
  await fillField(page, 'Password', 'correct-password');
  await getButton(page, 'Sign up').click();

  await expect(page.getByText('あおい')).toBeVisible();
});

test('a mailed code sets a new password', async ({ server, openApp }) => {
  const { email } = await server.signUp();
  const page = await openSignIn(openApp);
  await fillField(page, 'Email', email);
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await getButton(page, 'Send code').click();
  const mail = await waitForMail(server, { to: email, subject: /reset code/ });

  await fillField(page, '8-digit code', mail.text.match(/\d{8}/)[0]);
  await fillField(page, 'New password', 'another-password');
  await getButton(page, 'Set password and sign in').click();

  await expect(getButton(page, 'Sign out')).toBeVisible();
  expect((await server.signIn({ email, password: 'another-password' })).user.email).toBe(email);
});

test.describe('social sign-in', () => {
  test.use({ hasSocialSignIn: true });

  test('the display name is asked on first use only', async ({ openApp, openAppOnSecondPhone }) => {
    const page = await openSignIn(openApp);
    await signInAtProvider(getButton(page, 'Continue with Local ID'), 'aoi@example.com');
    await fillField(page, 'Display name', 'あおい');
    await getButton(page, 'Sign up').click();
    await expect(getButton(page, 'Sign out')).toBeVisible();

    const secondPage = await openSignIn(openAppOnSecondPhone);
    await signInAtProvider(getButton(secondPage, 'Continue with Local ID'), 'aoi@example.com');

    await expect(secondPage.getByText('あおい')).toBeVisible();
  });

  test('the address of a password account does not open that account', async ({ server, openApp }) => {
    const { email } = await server.signUp();
    const page = await openSignIn(openApp);

    await signInAtProvider(getButton(page, 'Continue with Local ID'), email);

    await expect(page.getByRole('heading', { name: 'One last step' })).toBeVisible();
  });

  test('cancelling at the provider offers a retry', async ({ openApp }) => {
    const page = await openSignIn(openApp);
    await cancelAtProvider(getButton(page, 'Continue with Local ID'));
    await expect(page.getByText('Sign-in was cancelled.')).toBeVisible();

    await signInAtProvider(getButton(page, 'Try again'), 'aoi@example.com');

    await expect(page.getByRole('heading', { name: 'One last step' })).toBeVisible();
  });
});
