import { act, waitFor } from '@testing-library/react-native';
import { createHangingRoutes, createRoutes, expectData, openEvent, restartApp } from '../../test/eventData';

describe('after a restart while every request hangs', () => {
  test('search finds a stored circle', async () => {
    const { result } = await restartApp(await openEvent(), createHangingRoutes());

    await waitFor(() => expect(result.current.catalog?.searchParticipations({ query: 'ber' })).toEqual([2]));
  });

  test('the hall layout is available', async () => {
    const { result } = await restartApp(await openEvent(), createHangingRoutes());

    await waitFor(() => expect(result.current.catalog?.getHallLayout('East', 1).spaces).toHaveLength(3));
  });

  test('a check is added to the stored checks', async () => {
    const app = await restartApp(await openEvent(), createHangingRoutes());

    await act(() => app.result.current.checkCircle(2));

    await expectData(app, { checks: [{ memo: 'New book' }, { participationId: 2 }], pendingCount: 1 });
  });

  test('a blocked circle is still blocked', async () => {
    await expectData(await restartApp(await openEvent(), createHangingRoutes()), {
      blockedCircleIds: new Set([3]),
    });
  });
});

describe('after a restart with an unreadable catalog.db', () => {
  let restartedApp;

  beforeEach(async () => {
    const app = await openEvent();
    await act(() => app.result.current.checkCircle(2));
    // Background tasks log the unreadable file.
    jest.spyOn(console, 'warn').mockImplementation();
    await app.adapters.sqlite.corruptDatabase('catalog.db');
    restartedApp = await restartApp(app, createRoutes());
  });

  afterEach(() => console.warn.mockRestore());

  test('the catalog is downloaded again', async () => {
    await expectData(restartedApp, { catalog: { participationCount: 3 }, products: [{ title: 'Zine' }] });
  });

  test('checks and their queued edits are kept', async () => {
    await expectData(restartedApp, {
      checks: [{ participationId: 1 }, { participationId: 2 }],
      pendingCount: 1,
    });
  });
});
