import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createCatalogResponse, createChecksResponse } from '../../../../test/catalogFixtures';
import { changeAppState } from '../../../../test/deviceEvents';
import { listRequestBodies } from '../../../../test/httpStub';
import { listImageUris } from '../../../../test/images';
import { fillField, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';

const CATALOG = createCatalogResponse([
  {
    name: '星屑ランプ',
    spaceCodes: ['East B-09a', 'East B-09b'],
    products: [{ title: '夜灯り画集', priceYen: 1200, hasSample: true }],
  },
  { name: '山と珈琲', spaceCodes: ['East B-10a'] },
]);
const DETAIL = {
  id: 1,
  ownerUserId: null,
  bio: '夜の街を描いています。',
  links: ['https://example.com/lamp'],
  iconUrl: null,
  products: [{ id: 100, participationId: 1, imageUrl: '/media/cover.png', artworkId: 7 }],
  artworks: [
    {
      id: 7,
      title: '試し読み',
      description: '',
      imageUrls: ['/media/page.png'],
      videoUrl: '/media/clip.mp4',
      adult: false,
    },
  ],
  withheldAdultCount: 0,
};

function renderDetail({ circleId = 1, checks = [], routes } = {}) {
  return renderApp({
    path: `events/1/circles/${circleId}`,
    user: TEST_USER,
    routes: { 'GET /events/1/catalog': CATALOG, 'GET /checks': createChecksResponse(checks), ...routes },
  });
}

async function openVideo() {
  await renderDetail({ routes: { 'GET /circles/1': DETAIL } });
  await pressButton('試し読み');
  await pressControl('radio', 'Video sample');
  return screen.getByTestId('video-sample');
}

function listSentMemos(requests) {
  const edits = listRequestBodies(requests, 'PUT /checks').flatMap((body) => body.edits);
  return edits.map((edit) => edit.memo);
}

test('a link opens the circle', async () => {
  await renderDetail();

  expect(await screen.findByRole('heading', { name: '星屑ランプ' })).toBeVisible();
});

test('a link to a circle outside the catalog says so', async () => {
  await renderDetail({ circleId: 99 });

  expect(await screen.findByText('Not in the catalog')).toBeVisible();
});

test('product prices show without a connection', async () => {
  await renderDetail();

  await screen.findByText('The profile and images need a connection.');
  expect(await screen.findByText('¥1,200')).toBeVisible();
});

test('a circle is not described as having no products while they load', async () => {
  await renderDetail({ circleId: 2 });
  await screen.findByText('No products listed yet.');

  await pressButton('Previous circle');

  expect(screen.queryByText('No products listed yet.')).toBeNull();
});

test('an external link is shown as text', async () => {
  await renderDetail({ routes: { 'GET /circles/1': DETAIL } });

  expect(await screen.findByText('https://example.com/lamp')).toBeVisible();
  expect(screen.queryByRole('link')).toBeNull();
});

test('the icon is shown without a profile text or links', async () => {
  const detail = { ...DETAIL, bio: '', links: [], iconUrl: '/media/icon.png' };
  await renderDetail({ routes: { 'GET /circles/1': detail } });
  await screen.findByText('Artworks');

  expect(listImageUris()).toContain('https://api.example.com/media/thumbnails/icon.jpg');
});

test('choosing a color checks the circle in that color', async () => {
  await renderDetail();

  await pressControl('radio', 'Blue');

  expect(await screen.findByRole('checkbox', { name: 'Checked' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('a memo is saved when the user leaves right after typing', async () => {
  const { requests } = await renderDetail({ checks: [{ participationId: 1 }] });

  await fillField('Memo', 'Sells out before noon');
  await pressButton('Next circle');

  await waitFor(() => expect(listSentMemos(requests)).toContain('Sells out before noon'));
});

test('a memo from another phone replaces one that was saved after a pause in typing', async () => {
  const check = { participationId: 1 };
  const routes = {
    'GET /checks': () => createChecksResponse([check]),
    'PUT /checks': ({ body }) => {
      check.memo = body.edits[0].memo;
      return { rejections: [] };
    },
  };
  const { sendLiveUpdate } = await renderDetail({ routes });
  await fillField('Memo', 'New book');
  await waitFor(() => expect(check.memo).toBe('New book'));

  check.memo = 'Two copies';
  await sendLiveUpdate({ type: 'checks', eventId: 1 });

  expect(await screen.findByDisplayValue('Two copies')).toBeVisible();
});

test('a memo of 201 characters is refused with the limit', async () => {
  await renderDetail({ checks: [{ participationId: 1 }] });

  await fillField('Memo', '𠮷'.repeat(201));

  expect(screen.getByText('Not saved yet. Shorten the memo to 200 characters.')).toBeVisible();
});

test('a refused memo is announced to the screen reader', async () => {
  await renderDetail({ checks: [{ participationId: 1 }] });

  await fillField('Memo', 'a'.repeat(201));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Not saved yet. Shorten the memo to 200 characters.',
    ),
  );
});

test('"Next circle" opens the next space', async () => {
  await renderDetail();

  await pressButton('Next circle');

  expect(await screen.findByRole('heading', { name: '山と珈琲' })).toBeVisible();
});

test('a product opens its image followed by its sample pages', async () => {
  await renderDetail({ routes: { 'GET /circles/1': DETAIL } });
  await screen.findByText(DETAIL.bio);

  await fireEventAsync.press(await screen.findByText('夜灯り画集'));

  expect(await screen.findByText('Page 1 of 2')).toBeVisible();
});

test('an artwork with a video offers the player', async () => {
  expect(await openVideo()).toBeVisible();
});

test('a buffering video is paused when the app enters the background', async () => {
  const { player } = (await openVideo()).props;

  await changeAppState('background');

  expect(player.pause).toHaveBeenCalledTimes(1);
});

test('full screen is offered on iOS only', async () => {
  const video = await openVideo();

  expect(video).toHaveProp('fullscreenOptions', { enable: Platform.select({ ios: true, android: false }) });
});
