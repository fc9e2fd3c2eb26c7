import mitt from 'mitt';
import { getBackoffDelay } from '../utils/backoff';

/** Emitted when a new socket's first subscription is confirmed: updates sent before that are lost. */
export const LIVE_CONNECTED = 'connected';

function parseUpdate(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/**
 * The client of `GET /live`. An update only says what changed, so a lost one delays a refresh and no more.
 * @param {{openSocket: (url: string) => WebSocket, apiUrl: string, token: string | null}} options
 */
export function createLiveConnection({ openSocket, apiUrl, token }) {
  const emitter = mitt();
  let socket = null;
  let isOpen = false;
  let isSubscribed = false;
  let eventIds = [];
  let failureCount = 0;
  let reconnectTimer = null;

  function sendSubscription() {
    if (isOpen) socket.send(JSON.stringify({ token, eventIds }));
  }

  function handleOpen() {
    isOpen = true;
    isSubscribed = false;
    sendSubscription();
  }

  function handleSubscribed() {
    if (isSubscribed) return;
    isSubscribed = true;
    failureCount = 0;
    emitter.emit(LIVE_CONNECTED);
  }

  function handleMessage({ data }) {
    const update = parseUpdate(data);
    if (update?.type === 'subscribed') handleSubscribed();
    else if (update?.type) emitter.emit(update.type, update);
  }

  function handleClose() {
    socket = null;
    isOpen = false;
    failureCount += 1;
    reconnectTimer = setTimeout(openConnection, getBackoffDelay(failureCount));
  }

  function openConnection() {
    clearTimeout(reconnectTimer);
    if (socket) return;

    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function closeConnection() {
    clearTimeout(reconnectTimer);
    if (!socket) return;

    // On Android, `close` has no effect while the socket is connecting, so it is repeated if the socket opens.
    const closingSocket = socket;
    socket.onopen = () => closingSocket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
    isOpen = false;
  }

  function setEventIds(newEventIds) {
    eventIds = newEventIds;
    sendSubscription();
  }

  /** @returns {() => void} A function that removes `listener`. */
  function addListener(type, listener) {
    emitter.on(type, listener);
    return () => emitter.off(type, listener);
  }

  return { openConnection, closeConnection, setEventIds, addListener };
}
