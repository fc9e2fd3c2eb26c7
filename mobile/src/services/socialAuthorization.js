import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DataError } from '../utils/dataError';

/** The server's `OIDC_REDIRECT_URIS` must list `meguri://social-sign-in`. */
const REDIRECT_PATH = 'social-sign-in';
const VERIFIER_BYTE_COUNT = 32;

async function generateCodeVerifier() {
  const bytes = await Crypto.getRandomBytesAsync(VERIFIER_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the S256 challenge of RFC 7636: the SHA-256 of `codeVerifier` in base64url without padding. */
async function computeCodeChallenge(codeVerifier) {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/**
 * Opens the provider's page in the system browser. Another app that intercepts the redirect cannot use its
 * `code`, because `codeVerifier` never enters the browser.
 * @returns {Promise<{code: string, codeVerifier: string}>} The grant that `POST /auth/social` exchanges.
 */
export async function authorizeWithProvider(api, providerId) {
  const redirectUri = Linking.createURL(REDIRECT_PATH);
  const codeVerifier = await generateCodeVerifier();
  const codeChallenge = await computeCodeChallenge(codeVerifier);
  const response = await api.post('/auth/social/start', { providerId, redirectUri, codeChallenge });

  const result = await openAuthSessionAsync(response.data.authorizationUrl, redirectUri);
  if (result.type !== 'success') throw new DataError('social_cancelled');
  const { code, error = 'sign_in_failed' } = Linking.parse(result.url).queryParams;
  if (!code) throw new DataError(`social_${error}`);
  return { code, codeVerifier };
}
