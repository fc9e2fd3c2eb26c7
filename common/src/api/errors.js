const NOT_FOUND = 404;
const CONFLICT = 409;
const SERVICE_UNAVAILABLE = 503;

/** A failed request. `status` is null when no usable response arrived. */
export class ApiError extends Error {
  /** @param {import('../../schema').ErrorBody & {status?: number | null}} details */
  constructor({ status = null, code, message, field = null, rowErrors = null }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
    this.rowErrors = rowErrors;
    this.isNotFound = status === NOT_FOUND;
    this.isConflict = status === CONFLICT;
    this.isNetworkError = code === 'network' || code === 'timeout';
    /** The server is unreachable, overloaded or without its database: the same request can succeed later. */
    this.isRetryable = this.isNetworkError || status === SERVICE_UNAVAILABLE;
  }
}

/** Converts an axios failure to an `ApiError`. */
export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.code === 'ERR_CANCELED') return new ApiError({ code: 'cancelled', message: error.message });

  const { status, data } = error.response ?? {};
  if (data?.code && data.message) return new ApiError({ ...data, status });
  // A response without the API's error body comes from a proxy or a captive portal.
  return new ApiError({ code: 'network', message: error.message });
}
