import { createLiveConnection, LIVE_CONNECTED } from './liveConnection';

let sockets;
let connection;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  const openSocket = (url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  connection = createLiveConnection({ openSocket, apiUrl: 'https://api.example.com', token: 'test-token' });
  connection.openConnection();
});

afterEach(() => jest.useRealTimers());

test('the token is not part of the URL', () => {
  expect(sockets[0].url).toBe('wss://api.example.com/live');
});

test('a closed socket is replaced and subscribes again', () => {
  connection.setEventIds([7]);
  sockets[0].onclose();

  jest.runOnlyPendingTimers();
  sockets[1].onopen();

  expect(sockets[1].send.mock.calls).toEqual([['{"token":"test-token","eventIds":[7]}']]);
});

test('closing the connection cancels the reconnect', () => {
  sockets[0].onclose();

  connection.closeConnection();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

test('a socket that opens after the connection was closed is closed again', () => {
  connection.closeConnection();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
});

test("only a socket's first confirmed subscription counts as connecting", () => {
  const listener = jest.fn();
  connection.addListener(LIVE_CONNECTED, listener);

  sockets[0].onopen();
  sockets[0].onmessage({ data: '{"type":"subscribed"}' });
  sockets[0].onmessage({ data: '{"type":"subscribed"}' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a listener gets the well-formed updates of its type', () => {
  const listener = jest.fn();
  connection.addListener('checks', listener);

  for (const data of ['{"type":"catalog"}', 'not JSON', '{"type":"checks","eventId":7}'])
    sockets[0].onmessage({ data });

  expect(listener.mock.calls).toEqual([[{ type: 'checks', eventId: 7 }]]);
});
