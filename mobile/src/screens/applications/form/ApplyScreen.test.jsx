import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_EVENT } from '../../../../test/catalogFixtures';
import { createRepresentativeRoutes, createSubmittedApplication } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { openDeepLink } from '../../../../test/deviceEvents';
import { pressButton } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';
import { renderApplicationForm } from '../../../../test/renderApplicationForm';

test('a submitted application opens instead of the form', async () => {
  await renderApplicationForm({ applications: [createSubmittedApplication()] });

  expect(await screen.findByText('Cancel application')).toBeVisible();
});

describe('a submitted application that loads behind a deep link', () => {
  async function loadBehindDeepLink() {
    const response = createDeferred();
    const routes = { ...createRepresentativeRoutes(), 'GET /applications': () => response.promise };
    await renderApp({ path: 'events/1/apply', user: TEST_USER, routes });
    await screen.findByRole('heading', { name: 'Apply as circle' });
    await openDeepLink('privacy');

    await act(async () => response.resolve({ applications: [createSubmittedApplication()] }));
    await waitFor(() =>
      expect(screen.queryByText('Apply as circle', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
  }

  test('does not replace the linked screen', async () => {
    await loadBehindDeepLink();

    expect(screen.getByRole('heading', { name: 'Privacy notice' })).toBeVisible();
  });

  test('opens when the linked screen closes', async () => {
    await loadBehindDeepLink();

    await pressButton('Back');

    expect(await screen.findByText('Cancel application')).toBeVisible();
  });
});

test('an event that takes no applications shows no form', async () => {
  await renderApplicationForm({ event: TEST_EVENT });

  expect(await screen.findByText('Applications are closed')).toBeVisible();
});

test('an event that takes no applications links to its circles', async () => {
  await renderApplicationForm({ event: TEST_EVENT });

  await pressButton('Browse circles');

  expect(await screen.findByRole('tab', { name: 'Circles' })).toBeSelected();
});

test('the form opens when applications were enabled after the event list was loaded', async () => {
  const routes = createRepresentativeRoutes({ event: TEST_EVENT });
  await renderApp({ user: TEST_USER, routes });
  await screen.findByText('Coming up');
  Object.assign(routes, createRepresentativeRoutes());

  await openDeepLink('events/1/apply');

  expect(await screen.findByLabelText('Circle name')).toBeVisible();
});
