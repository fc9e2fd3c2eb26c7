import { DataError } from '../utils/dataError';

/**
 * Returns the body of `response` if it has each of `arrayNames`. A Wi-Fi sign-in page or a truncated download
 * also arrives with status 200, and must not replace stored data or acknowledge an edit.
 */
export function requireArrays(response, arrayNames) {
  const isValid = arrayNames.every((name) => Array.isArray(response.data?.[name]));
  if (!isValid) throw new DataError('invalid_response');
  return response.data;
}
