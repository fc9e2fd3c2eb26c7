import { startOidcProvider } from '../oidc/provider.mjs';

/**
 * Starts the local identity provider, and returns the server `environment` that enables it.
 * `appBaseUrls` are the apps that may receive the redirect, each with its trailing slash.
 */
export async function startSocialSignIn({ port, publicUrl, appBaseUrls }) {
  const { settings, stopProvider } = await startOidcProvider({ port, publicUrl });
  const environment = {
    OIDC_PROVIDERS: JSON.stringify([settings]),
    OIDC_REDIRECT_URIS: appBaseUrls.map((baseUrl) => `${baseUrl}social-sign-in`).join(','),
  };
  return { environment, stopProvider };
}
