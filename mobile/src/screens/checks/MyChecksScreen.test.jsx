import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from '../../../test/catalogFixtures';
import { createDeferred } from '../../../test/deferred';
import { failWithNetworkError, refuseWith } from '../../../test/httpStub';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';
import { LISTINGS, listRowNames, renderMyChecks } from '../../../test/renderMyChecks';
import CutImage from '../../components/CutImage';

// Each row renders one cut, so its calls count the renders of rows.
jest.mock('../../components/CutImage', () => jest.fn(() => null));

const THREE_CHECKS = [
  { participationId: 1 },
  { participationId: 2 },
  { participationId: 3, colorLabel: 'blue' },
];

function expectRowNames(names) {
  return waitFor(() => expect(listRowNames()).toEqual(names));
}

describe('states', () => {
  test('offers Sign in when signed out', async () => {
    await renderApp({ path: 'events/1/checks' });

    expect(await screen.findByText('Plan your rounds')).toBeOnTheScreen();
  });

  test('offers a retry when the catalog cannot be downloaded', async () => {
    await renderApp({ path: 'events/1/checks', user: TEST_USER });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('says that nothing is checked yet', async () => {
    await renderMyChecks();

    expect(await screen.findByText('Nothing checked yet')).toBeOnTheScreen();
  });

  test('says that nothing is checked yet after an offline restart', async () => {
    const { adapters } = await renderMyChecks();
    await screen.findByText('Nothing checked yet');

    await restartApp(adapters, { path: 'events/1/checks' });

    expect(await screen.findByText('Nothing checked yet')).toBeOnTheScreen();
  });
});

describe('the day filter', () => {
  test('hides the checks of other days', async () => {
    await renderMyChecks({ checks: [{ participationId: 1 }, { participationId: 4 }] });

    await pressButton('Day');
    await pressControl('radio', 'Day 2');

    await expectRowNames(['Records']);
  });

  test('is cleared when the organizer removes its day', async () => {
    const { routes, sendLiveUpdate } = await renderMyChecks({ checks: [{ participationId: 1 }] });
    await pressButton('Day');
    await pressControl('radio', 'Day 2');
    await screen.findByText('Nothing checked for day 2');

    routes['GET /events/1/catalog'] = createCatalogResponse([LISTINGS[0]], {
      catalogVersion: 2,
      event: { endDate: '2037-08-14' },
    });
    await sendLiveUpdate({ type: 'catalog', eventId: 1 });

    await expectRowNames(['Lamp']);
  });
});

describe('before the checks have been downloaded', () => {
  async function renderWithChecksRoute(checksRoute) {
    const routes = { 'GET /events/1/catalog': createCatalogResponse(LISTINGS), 'GET /checks': checksRoute };
    await renderApp({ path: 'events/1/checks', routes, user: TEST_USER });
    await screen.findByText('Summer Market');
    return routes;
  }

  test('shows that they are loading', async () => {
    await renderWithChecksRoute(() => createDeferred().promise);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the reason of a failure', async () => {
    await renderWithChecksRoute(refuseWith(429, { code: 'rate_limited', message: 'Wait a minute.' }));

    expect(await screen.findByText('Wait a minute.')).toBeOnTheScreen();
  });

  test('Try again downloads them', async () => {
    const routes = await renderWithChecksRoute(failWithNetworkError);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    routes['GET /checks'] = createChecksResponse([{ participationId: 1 }]);

    await fireEventAsync.press(retryButton);

    await expectRowNames(['Lamp']);
  });
});

describe('visits', () => {
  test('the check after a visited one becomes stop 1', async () => {
    await renderMyChecks({ checks: THREE_CHECKS });

    await pressControl('checkbox', 'Visited Lamp');

    await waitFor(() => expect(screen.getAllByTestId('check-row')[1]).toHaveTextContent(/Stop 1/));
  });

  test('a visit re-renders only its own row', async () => {
    await renderMyChecks({ checks: THREE_CHECKS });
    await pressControl('checkbox', 'Visited Coffee');
    await screen.findByLabelText('Visited: 1 / 3');
    CutImage.mockClear();

    await pressControl('checkbox', 'Visited Lamp');
    await screen.findByLabelText('Visited: 2 / 3');

    expect(CutImage.mock.calls.map(([props]) => props.name)).toEqual(['Lamp']);
  });
});

describe('order', () => {
  test('Move to top puts a check before the other colors', async () => {
    await renderMyChecks({ checks: THREE_CHECKS });

    await pressButton('Coffee');
    await pressButton('Move to top');
    await pressButton('Close');

    await expectRowNames(['Coffee', 'Lamp', 'Books']);
  });

  test('Sort by space can be undone', async () => {
    await renderMyChecks({ checks: [{ participationId: 3 }, { participationId: 1 }] });
    await pressButton('More');
    await pressButton('Sort by space');
    await expectRowNames(['Lamp', 'Coffee']);

    await pressButton('Undo');

    await expectRowNames(['Coffee', 'Lamp']);
  });

  test('shortening says that a priority color made the walk longer', async () => {
    await renderMyChecks({
      checks: [{ participationId: 1 }, { participationId: 2, colorLabel: 'blue' }, { participationId: 3 }],
    });
    await pressButton('More');
    await pressButton('Shorten my route');

    await pressControl('checkbox', 'Blue');
    await pressButton('Reorder 3 stops');

    expect(await screen.findByText(/^\d+% longer$/)).toBeOnTheScreen();
  });
});

describe('the drag handle', () => {
  afterEach(() => jest.useRealTimers());

  test("opens the check's sheet on a press of 130 ms", async () => {
    await renderMyChecks({ checks: [{ participationId: 1 }] });
    const handle = await screen.findByRole('button', { name: /^Drag to reorder/ });
    jest.useFakeTimers();

    await userEvent.longPress(handle, { duration: 130 });

    expect(screen.getByRole('button', { name: 'Show on map' })).toBeOnTheScreen();
  });
});

test('removing the last check can be undone', async () => {
  await renderMyChecks({ checks: [{ participationId: 1 }] });
  await pressButton('Lamp');
  await pressButton('Remove check');
  await screen.findByText('Nothing checked yet');

  await pressButton('Undo');

  await expectRowNames(['Lamp']);
});

describe('flags', () => {
  test('a withdrawn circle stays listed with its memo', async () => {
    await renderMyChecks({
      checks: [
        {
          participationId: 9,
          circleName: 'Gone Press',
          memo: 'Volume 2',
          withdrawnAt: '2020-01-01T00:00:00Z',
        },
      ],
    });

    expect(await screen.findByTestId('check-row')).toHaveTextContent(/Gone Press.*Volume 2.*Withdrawn/);
  });

  test('a circle that returns to the catalog is a stop again', async () => {
    const { routes, sendLiveUpdate } = await renderMyChecks({
      checks: [{ participationId: 9, withdrawnAt: '2020-01-01T00:00:00Z' }],
    });
    await screen.findByText('Withdrawn');
    routes['GET /checks'] = createChecksResponse([{ participationId: 9 }]);
    routes['GET /events/1/catalog'] = createCatalogResponse([{ id: 9, spaceCodes: ['East B-09a'] }], {
      catalogVersion: 2,
    });

    await sendLiveUpdate({ type: 'catalog', eventId: 1 });

    await waitFor(() => expect(screen.getByTestId('check-row')).toHaveTextContent(/East B-09a.*Stop 1/));
  });

  test('a blocked circle keeps its check', async () => {
    await renderMyChecks({ checks: [{ participationId: 1 }], blocks: [{ userId: 'owner', circleId: 1 }] });

    await waitFor(() => expect(screen.getByTestId('check-row')).toHaveTextContent(/Lamp.*Blocked/));
  });

  test('a circle that moved names its previous space', async () => {
    const { routes, sendLiveUpdate } = await renderMyChecks({ checks: [{ participationId: 1 }] });
    await screen.findByText('East A-01a');

    routes['GET /events/1/catalog'] = createCatalogResponse(
      [{ ...LISTINGS[0], spaceCodes: ['East B-09a'] }],
      { catalogVersion: 2 },
    );
    await sendLiveUpdate({ type: 'catalog', eventId: 1 });
    await pressButton('Moved');

    expect(await screen.findByText('This circle has moved from East A-01a.')).toBeOnTheScreen();
  });

  test('Try again clears Not synced once the server accepts the edit', async () => {
    const { routes } = await renderMyChecks({ checks: [{ participationId: 1 }] });
    const serverTime = new Date().toISOString();
    routes['PUT /checks'] = {
      serverTime,
      rejections: [{ index: 0, code: 'invalid_edit', message: 'Refused.' }],
    };
    await pressControl('checkbox', 'Visited Lamp');
    await screen.findByText('Not synced. Refused.');

    routes['PUT /checks'] = jest.fn(() => ({ serverTime, rejections: [] }));
    await pressButton('Try again');

    await waitFor(() => expect(routes['PUT /checks']).toHaveBeenCalledTimes(1));
    expect(screen.queryByText('Not synced. Refused.')).toBeNull();
  });
});

describe('export', () => {
  test('shares the CSV file under the name of the event', async () => {
    const { adapters } = await renderMyChecks({ checks: THREE_CHECKS });

    await pressButton('More');
    await pressButton('Share CSV');

    await waitFor(() =>
      expect(adapters.documents.shareTextFile).toHaveBeenCalledWith({
        fileName: 'Meguri-Summer-Market.csv',
        mimeType: 'text/csv',
        text: expect.stringContaining('1,3,East A-03a,Coffee,Blue'),
      }),
    );
  });

  test('reports a failure to print', async () => {
    const { adapters } = await renderMyChecks({ checks: THREE_CHECKS });
    adapters.documents.printHtml.mockRejectedValue(new Error('Rendering failed'));

    await pressButton('More');
    await pressButton('Print');

    expect(await screen.findByText(/^The document could not be created/)).toBeOnTheScreen();
  });
});
