import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { EVENT_ID, expectData, openEvent } from '../../test/eventData';
import { refuseWith } from '../../test/httpStub';
import { pressButton } from '../../test/interactions';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { useCheckActions } from '../hooks/useCheckActions';
import { useCheck } from '../hooks/useChecks';
import { useUserData } from '../hooks/useUserData';

// Otherwise a retry would send the queue, whichever trigger a test is about.
jest.mock('../utils/backoff', () => ({ getBackoffDelay: () => 3_600_000 }));

describe('a queued edit is sent', () => {
  let app;

  beforeEach(async () => {
    app = await openEvent();
    await act(() => app.result.current.checkCircle(2));
    await expectData(app, { isOffline: true, pendingCount: 1 });
    app.routes['PUT /checks'] = { rejections: [] };
  });

  test('at the next launch, although its event is not open', async () => {
    await app.unmountAsync();

    const { requests } = await renderDataHook(useUserData, {
      routes: app.routes,
      user: TEST_USER,
      adapters: { sqlite: app.adapters.sqlite },
    });

    await waitFor(() => expect(requests.map((request) => request.route)).toContain('PUT /checks'));
  });

  test('on returning to the foreground', async () => {
    await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

    await expectData(app, { isOffline: false, pendingCount: 0 });
  });

  test('on reconnect', async () => {
    const [reportState] = NetInfo.addEventListener.mock.lastCall;

    await act(async () => [false, true].forEach((isConnected) => reportState({ isConnected })));

    await expectData(app, { pendingCount: 0 });
  });

  test('by syncAllEvents', async () => {
    expect(await act(() => app.result.current.syncAllEvents())).toBe(0);
  });
});

test('a 503 shows the queued edit as waiting, like a network error', async () => {
  const app = await openEvent();
  const refusal = refuseWith(503, { code: 'unavailable', message: 'Temporarily unavailable.' });
  for (const route of Object.keys(app.routes)) app.routes[route] = refusal;

  await act(() => app.result.current.checkCircle(2));

  await expectData(app, { isOffline: true, pendingCount: 1 });
});

test('an edit that a full disk refuses does not show as stored', async () => {
  const app = await openEvent();
  app.adapters.sqlite.setDiskFull(true);

  const isStored = await act(() => app.result.current.updateCheck(1, { memo: 'Changed' }));

  expect(isStored).toBe(false);
  expect(app.result.current.checks).toMatchObject([{ memo: 'New book' }]);
});

test('Undo restores an unchecked circle at its position, with its color and memo', async () => {
  const app = await openEvent();
  await act(() => app.result.current.checkCircle(2));
  await act(() => app.result.current.uncheckCircle(1));

  await pressButton('Undo');

  await expectData(app, {
    checks: [{ participationId: 1, colorLabel: 'blue', memo: 'New book' }, { participationId: 2 }],
    pendingCount: 3,
  });
});

test('toggling a check re-renders only its row', async () => {
  function Row({ participationId }) {
    useCheck(EVENT_ID, participationId);
    useCheckActions(EVENT_ID);
    return null;
  }
  const onRender = jest.fn();
  const children = [1, 2, 3].map((participationId) => (
    <Profiler key={participationId} id={`row ${participationId}`} onRender={onRender}>
      <Row participationId={participationId} />
    </Profiler>
  ));
  const app = await openEvent({ children });
  onRender.mockClear();

  await act(() => app.result.current.checkCircle(2));
  await expectData(app, { isOffline: true, pendingCount: 1 });

  expect(onRender.mock.calls.map(([profilerId]) => profilerId)).toEqual(['row 2']);
});

test("NetInfo probes the app's own server", async () => {
  await openEvent();

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});
