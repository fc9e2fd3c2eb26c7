// The pages load no font, script or image, so they work without internet access.
const STYLES = `
  :root { color-scheme: light dark; font-family: system-ui, sans-serif; line-height: 1.5; }
  * { box-sizing: border-box; }
  body {
    display: grid; place-items: center; min-height: 100vh; margin: 0; padding: 16px;
    background: light-dark(#f4f4f7, #14141c); color: light-dark(#1b1b26, #f1f1f6);
  }
  main {
    width: 100%; max-width: 380px; padding: 32px 24px 16px; border-radius: 16px;
    border: 1px solid light-dark(#e2e2ea, #32323f); background: light-dark(#fff, #1e1e29);
  }
  .provider { margin: 0; font-size: 14px; font-weight: 700; color: light-dark(#4338ca, #a5b4fc); }
  h1 { margin: 4px 0 8px; font-size: 22px; line-height: 1.3; }
  p { margin: 0 0 24px; font-size: 14px; color: light-dark(#585868, #a9a9ba); overflow-wrap: anywhere; }
  label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; border-radius: 10px; font: inherit; }
  input { margin-bottom: 16px; padding: 0 14px; border: 1px solid #8a8a9b; background: none; }
  button { margin-bottom: 8px; border: 0; font-weight: 600; background: #4f46e5; color: #fff; cursor: pointer; }
  button.secondary { background: none; color: inherit; }
  button:active { opacity: 0.7; }
`;

export const PROVIDER_NAME = 'Local ID';

function renderPage(title, content) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${title} · ${PROVIDER_NAME}</title>
  <style>${STYLES}</style>
  <main>
    <p class="provider">${PROVIDER_NAME}</p>
    <h1>${title}</h1>
    ${content}
  </main>
</html>`;
}

export function renderLoginPage() {
  return renderPage(
    'Sign in to Meguri',
    `<p>This provider is for development. Any email address works, and each one is its own account.</p>
    <form method="post">
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" placeholder="you@example.com" required autofocus>
      <button name="action" value="continue">Continue</button>
      <button name="action" value="cancel" class="secondary" formnovalidate>Cancel</button>
    </form>`,
  );
}

export function renderErrorPage() {
  return renderPage(
    'Sign-in could not continue',
    '<p>The request has expired or is not valid. Close this window and start again from the app.</p>',
  );
}
