import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { interactionPolicy, Provider } from 'oidc-provider';

import { LOOPBACK_ADDRESS } from '../support/ports.mjs';
import { PROVIDER_NAME, renderErrorPage, renderLoginPage } from './pages.mjs';

const CLIENT_ID = 'meguri';
const INTERACTION_PATH = '/interaction/';
const TTL_SECONDS = 600;

function generateSigningKey() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ format: 'jwk' });
}

/** Shows the login page on every authorization request, so that one browser can switch accounts. */
function createInteractionPolicy() {
  const policy = interactionPolicy.base();
  const isLoginMissing = (context) => !context.oidc.result?.login;
  policy.get('login').checks.add(new interactionPolicy.Check('always', 'login is required', isLoginMissing));
  return policy;
}

function findAccount(_context, email) {
  return {
    accountId: email,
    claims: () => ({ sub: email, email, email_verified: true, name: email.split('@')[0] }),
  };
}

function renderError(context, details) {
  console.error(`OIDC provider: ${details.error}: ${details.error_description}`);
  context.type = 'html';
  context.body = renderErrorPage();
}

function createProvider({ issuer, clientSecret, redirectUri }) {
  return new Provider(issuer, {
    clients: [{ client_id: CLIENT_ID, client_secret: clientSecret, redirect_uris: [redirectUri] }],
    claims: { openid: ['sub'], email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomBytes(32).toString('hex')] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    findAccount,
    interactions: {
      policy: createInteractionPolicy(),
      url: (_context, interaction) => `${INTERACTION_PATH}${interaction.uid}`,
    },
    jwks: { keys: [generateSigningKey()] },
    renderError,
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
  });
}

async function createInteractionResult(provider, interaction, form) {
  const email = form.get('email')?.trim().toLowerCase();
  if (form.get('action') === 'cancel' || !email) return { error: 'access_denied' };

  const grant = new provider.Grant({ accountId: email, clientId: CLIENT_ID });
  grant.addOIDCScope(interaction.params.scope);
  return { login: { accountId: email }, consent: { grantId: await grant.save() } };
}

function sendPage(response, status, html) {
  response.writeHead(status, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' });
  response.end(html);
}

async function handleInteraction(provider, request, response) {
  try {
    const interaction = await provider.interactionDetails(request, response);
    if (request.method !== 'POST') return sendPage(response, 200, renderLoginPage());

    const form = new URLSearchParams(await text(request));
    const result = await createInteractionResult(provider, interaction, form);
    return await provider.interactionFinished(request, response, result, { mergeWithLastSubmission: false });
  } catch (error) {
    console.error(`OIDC provider: ${error.error_description ?? error.message}`);
    return sendPage(response, error.status ?? 500, renderErrorPage());
  }
}

/**
 * Starts an OpenID Connect provider on loopback. An identity is issuer plus subject, so `port` has to stay
 * the same for accounts to survive a restart; 0 selects a free port.
 *
 * @param {{port: number, publicUrl: string}} options `publicUrl` is the Meguri server's PUBLIC_URL.
 * @returns {Promise<{settings: object, stopProvider: () => Promise<void>}>} `settings` is one entry of OIDC_PROVIDERS.
 */
export async function startOidcProvider({ port, publicUrl }) {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  const issuer = `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
  const clientSecret = randomBytes(32).toString('hex');
  const provider = createProvider({ issuer, clientSecret, redirectUri: `${publicUrl}/auth/social/callback` });
  const handleProtocolRequest = provider.callback();
  server.on('request', (request, response) => {
    if (request.url.startsWith(INTERACTION_PATH)) return handleInteraction(provider, request, response);
    return handleProtocolRequest(request, response);
  });

  async function stopProvider() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return {
    settings: { id: 'local', name: PROVIDER_NAME, issuer, clientId: CLIENT_ID, clientSecret },
    stopProvider,
  };
}
