import { readClockOffset, saveClockOffset } from '../../database/clockOffset';

/** Smaller changes are network latency, and are not stored. */
const MIN_SAVED_CHANGE_MS = 1000;

/**
 * The server's time, estimated as the device's clock plus a stored offset.
 * @param {import('../../database/createDatabase').Database} userDatabase
 * @param {() => number} [getDeviceNow]
 */
export function createServerClock(userDatabase, getDeviceNow = () => Date.now()) {
  let savedOffsetMs = null;
  let measuredOffsetMs = null;

  async function loadOffset() {
    savedOffsetMs ??= await readClockOffset(userDatabase);
  }

  /** @param {string} serverTime From a response that has just arrived. */
  async function updateOffset(serverTime) {
    const offsetMs = Date.parse(serverTime) - getDeviceNow();
    measuredOffsetMs = offsetMs;
    await loadOffset();
    if (Math.abs(offsetMs - savedOffsetMs) < MIN_SAVED_CHANGE_MS) return;

    await saveClockOffset(userDatabase, offsetMs);
    savedOffsetMs = offsetMs;
  }

  function getServerNow() {
    return getDeviceNow() + (measuredOffsetMs ?? savedOffsetMs ?? 0);
  }

  return { loadOffset, updateOffset, getServerNow };
}
