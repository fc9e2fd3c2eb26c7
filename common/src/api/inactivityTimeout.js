import { ApiError } from './errors.js';

const INACTIVITY_TIMEOUT_MS = 15_000;

/**
 * Sends a request through `httpAdapter` and aborts it after `config.inactivityTimeoutMs` without progress.
 * The `timeout` option of axios limits the total duration, which would abort a slow but steady transfer.
 */
export async function sendWithInactivityTimeout(httpAdapter, config) {
  const { inactivityTimeoutMs = INACTIVITY_TIMEOUT_MS } = config;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer;
  let isSettled = false;

  function restartTimer() {
    clearTimeout(timer);
    if (!isSettled) timer = setTimeout(abortRequest, inactivityTimeoutMs);
  }

  function observeProgress(listener) {
    return (progressEvent) => {
      restartTimer();
      listener?.(progressEvent);
    };
  }

  config.signal?.addEventListener('abort', abortRequest);
  restartTimer();
  try {
    return await httpAdapter({
      ...config,
      signal: controller.signal,
      onUploadProgress: config.data ? observeProgress(config.onUploadProgress) : undefined,
      onDownloadProgress: observeProgress(config.onDownloadProgress),
    });
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !config.signal?.aborted;
    if (!hasTimedOut) throw error;
    const message = `${config.url} made no progress for ${inactivityTimeoutMs} ms`;
    throw new ApiError({ code: 'timeout', message });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    config.signal?.removeEventListener('abort', abortRequest);
  }
}
