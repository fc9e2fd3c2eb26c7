import { AxiosError } from 'axios';

export function createSuccess(data, status = 200) {
  return { status, data };
}

export function createRefusal(status, code, message) {
  return { status, data: { code, message } };
}

export const NOT_FOUND = createRefusal(
  404,
  'not_found',
  'This is not part of the fake API. Start the real server with "npm run dev".',
);

/** Returns or throws `{status, data}` as an axios adapter does. */
export function settleResponse(config, { status, data }) {
  const response = { config, status, headers: {}, data: JSON.stringify(data) };
  if (config.validateStatus(status)) return response;
  throw new AxiosError(
    `Request failed with status code ${status}`,
    AxiosError.ERR_BAD_REQUEST,
    config,
    null,
    response,
  );
}
