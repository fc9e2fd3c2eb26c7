import { act, screen } from '@testing-library/react-native';
import { createCatalogResponse } from '../../../../test/catalogFixtures';
import {
  CIRCLE_DETAIL,
  CIRCLE_PATH,
  createCirclePageRoutes,
  REPRESENTATIVE_BLOCK,
  REPRESENTATIVE_ID,
} from '../../../../test/circlePageFixtures';
import { createDeferred } from '../../../../test/deferred';
import { failWithNetworkError, listRequestBodies } from '../../../../test/httpStub';
import { fillField, pressButton, pressControl, submitSignInForm } from '../../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../../test/renderApp';
import { renderCircle } from '../../../../test/renderCircle';

const BLOCKED_TITLE = 'You blocked this circle’s representative';
const CIRCLE_CONTENT = /We draw cities|Art book|Lanterns|postcards/;

async function openMenu() {
  await screen.findByText('We draw cities at night.');
  await pressButton('More');
}

async function sendReport(reasonName) {
  await pressControl('radio', reasonName);
  await pressButton('Send report');
  await screen.findByText('Report sent. Thank you.');
}

test('blocking the representative hides the content of the circle', async () => {
  const blocks = [];
  const addBlock = ({ body }) => blocks.push({ ...REPRESENTATIVE_BLOCK, userId: body.blockedUserId });
  await renderCircle({ 'GET /blocks': { blocks }, 'POST /blocks': addBlock });
  await openMenu();

  await pressButton('Block the representative');
  await pressButton('Block');

  await screen.findByText(BLOCKED_TITLE);
  expect(screen.queryAllByText(CIRCLE_CONTENT)).toHaveLength(0);
});

test('a block shows before the list of blocks has been downloaded again', async () => {
  const routes = createCirclePageRoutes({ 'POST /blocks': null });
  await renderApp({ path: CIRCLE_PATH, user: TEST_USER, routes });
  await openMenu();
  routes['GET /blocks'] = failWithNetworkError;

  await pressButton('Block the representative');
  await pressButton('Block');

  expect(await screen.findByText(BLOCKED_TITLE)).toBeVisible();
});

test('the confirmation says that the public listing stays visible', async () => {
  await renderCircle();
  await openMenu();

  await pressButton('Block the representative');

  expect(await screen.findByText(/public catalog listing stays visible/)).toBeOnTheScreen();
});

describe('a block that needs a sign-in', () => {
  /** The request for the signed-in user's circle detail stays pending. */
  async function signInFromBlockAction(user) {
    const routes = createCirclePageRoutes({
      'GET /events/1/catalog': createCatalogResponse([
        { name: '星屑ランプ', spaceCodes: ['East B-09a'] },
        { name: 'Saturn Records', spaceCodes: ['East B-09b'] },
      ]),
      'POST /auth/login': { token: 'new-token', user },
      'POST /blocks': null,
    });
    const { requests } = await renderApp({ path: CIRCLE_PATH, routes });
    await openMenu();
    await pressButton('Block the representative');
    routes['GET /circles/1'] = () => createDeferred().promise;
    await submitSignInForm();
    return requests;
  }

  test('names the representative before the circle detail has loaded again', async () => {
    const requests = await signInFromBlockAction(TEST_USER);

    await pressButton('Block');

    expect(listRequestBodies(requests, 'POST /blocks')).toEqual([{ blockedUserId: REPRESENTATIVE_ID }]);
  });

  test('is not offered for the next circle if the representative signs in', async () => {
    await signInFromBlockAction({ ...TEST_USER, id: REPRESENTATIVE_ID });

    await pressButton('Next circle');

    await screen.findByRole('heading', { name: 'Saturn Records' });
    expect(screen.queryByRole('button', { name: 'Block' })).not.toBeOnTheScreen();
  });
});

describe('a blocked circle after an offline restart', () => {
  beforeEach(async () => {
    const { adapters } = await renderCircle({ 'GET /blocks': { blocks: [REPRESENTATIVE_BLOCK] } });
    await screen.findByText(BLOCKED_TITLE);
    await screen.findByRole('checkbox', { name: 'Checked' });
    await restartApp(adapters, { path: CIRCLE_PATH });
    await screen.findByText(BLOCKED_TITLE);
  });

  test('shows none of its content', () => {
    expect(screen.queryAllByText(CIRCLE_CONTENT)).toHaveLength(0);
  });

  test('keeps its check', async () => {
    expect(await screen.findByRole('checkbox', { name: 'Checked' })).toBeChecked();
  });
});

test('unblocking downloads the content that the server withheld', async () => {
  const blocks = [REPRESENTATIVE_BLOCK];
  await renderCircle({
    'GET /blocks': { blocks },
    'GET /circles/1': () => (blocks.length > 0 ? { ...CIRCLE_DETAIL, bio: '' } : CIRCLE_DETAIL),
    [`DELETE /blocks/${REPRESENTATIVE_ID}`]: () => blocks.pop(),
  });

  await pressButton('Unblock Yamada');

  expect(await screen.findByText('We draw cities at night.')).toBeVisible();
});

test('unblocking during the first download shows the content that it lacks', async () => {
  const blocks = [REPRESENTATIVE_BLOCK];
  const withheldResponse = createDeferred();
  await renderCircle({
    'GET /blocks': { blocks },
    'GET /circles/1': () => (blocks.length > 0 ? withheldResponse.promise : CIRCLE_DETAIL),
    [`DELETE /blocks/${REPRESENTATIVE_ID}`]: () => blocks.pop(),
  });

  await pressButton('Unblock Yamada');
  await screen.findByText('Unblocked Yamada');
  await act(async () => withheldResponse.resolve({ ...CIRCLE_DETAIL, bio: '' }));

  expect(await screen.findByText('We draw cities at night.')).toBeVisible();
});

test('a circle without an account cannot be blocked', async () => {
  await renderCircle({ 'GET /circles/1': { ...CIRCLE_DETAIL, ownerUserId: null } });

  await openMenu();

  expect(await screen.findByRole('button', { name: /Block the representative/ })).toBeDisabled();
});

test('a representative has no menu to block their own circle', async () => {
  await renderCircle({}, { ...TEST_USER, id: REPRESENTATIVE_ID });

  await screen.findByText('We draw cities at night.');
  expect(screen.queryByRole('button', { name: 'More' })).not.toBeOnTheScreen();
});

test('a circle is reported with its reason and details', async () => {
  const { requests } = await renderCircle({ 'POST /reports': null });
  await openMenu();
  await pressButton('Report circle');

  await fillField('Details (optional)', 'The cut is traced.');
  await sendReport('Copyright infringement');

  expect(listRequestBodies(requests, 'POST /reports')).toEqual([
    { targetType: 'circle', targetId: 1, reason: 'copyright', details: 'The cut is traced.' },
  ]);
});

test('an artwork is reported from the sample viewer', async () => {
  const { requests } = await renderCircle({ 'POST /reports': null });
  await pressButton('Lanterns');
  await pressButton('Report artwork');

  await sendReport('Inappropriate content');

  expect(listRequestBodies(requests, 'POST /reports')).toMatchObject([
    { targetType: 'artwork', targetId: 7 },
  ]);
});

test("the report of a product's sample names the artwork", async () => {
  const products = [{ id: 100, participationId: 1, imageUrl: null, artworkId: 7 }];
  await renderCircle({ 'GET /circles/1': { ...CIRCLE_DETAIL, products } });
  await screen.findByText('We draw cities at night.');
  await pressButton(/^Art book/);

  await pressButton('Report artwork');

  await screen.findByText('What is the problem?');
  expect(screen.getByText('Lanterns')).toBeVisible();
});
