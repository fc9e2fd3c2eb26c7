import { AxiosError, CanceledError } from 'axios';
import { createRefusal, settleResponse } from './responses';

export const SLOW_DELAY_MS = 4000;
const REFUSAL = createRefusal(422, 'simulated_refusal', 'The development panel refused this request.');

function waitForDelay(signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, SLOW_DELAY_MS);
    signal?.addEventListener('abort', () => reject(new CanceledError()));
  });
}

/**
 * Wraps an axios adapter, fake or real. `switches` is read on every request.
 * @param {{isSlow?: boolean, isOffline?: boolean, refusesRequests?: boolean}} switches
 */
export function applyNetworkSwitches(httpAdapter, switches) {
  return async function sendRequest(config) {
    if (switches.isSlow) await waitForDelay(config.signal);
    if (switches.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (switches.refusesRequests) return settleResponse(config, REFUSAL);
    return httpAdapter(config);
  };
}
