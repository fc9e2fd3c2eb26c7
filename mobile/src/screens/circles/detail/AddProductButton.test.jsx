import { screen } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from '../../../../test/catalogFixtures';
import { pressButton, submitSignInForm } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';

jest.mock('expo-crypto', () => jest.requireActual('../../../../test/mocks/expoCrypto'));

function renderProduct({ user, checks = [{ participationId: 1 }], status = 'planned' } = {}) {
  const item = { participationId: 1, productId: 100, title: 'Zine', quantity: 2, status };
  return renderApp({
    path: 'events/1/circles/1',
    user,
    routes: {
      'GET /events/1/catalog': createCatalogResponse([{ products: [{ title: 'Zine' }] }]),
      'GET /checks': createChecksResponse(checks, [item]),
      'POST /auth/login': { token: 'new-token', user: TEST_USER },
    },
  });
}

test("a product added while signed out increases the quantity on the account's list", async () => {
  await renderProduct();

  await pressButton('Add Zine to the shopping list');
  await submitSignInForm();

  expect(await screen.findByRole('button', { name: 'Add another Zine (3 on the list)' })).toBeVisible();
});

test('increasing the quantity checks an unchecked circle', async () => {
  await renderProduct({ user: TEST_USER, checks: [] });

  await pressButton('Add another Zine (2 on the list)');

  expect(await screen.findByRole('checkbox', { name: 'Checked' })).toBeChecked();
});

test('a bought product is added as a new item', async () => {
  await renderProduct({ user: TEST_USER, status: 'bought' });
  await screen.findByRole('checkbox', { name: 'Bought Zine' });

  await pressButton('Add Zine to the shopping list');

  expect(await screen.findByRole('button', { name: 'Add another Zine (1 on the list)' })).toBeVisible();
});
