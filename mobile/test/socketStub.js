import { act } from '@testing-library/react-native';

/** Creates an `openSocket` adapter whose socket never opens. `sendLiveUpdate` delivers a server message. */
export function createSocketStub() {
  let socket;
  return {
    openSocket() {
      socket = { send: jest.fn(), close: jest.fn() };
      return socket;
    },
    sendLiveUpdate: (update) => act(async () => socket.onmessage({ data: JSON.stringify(update) })),
  };
}
