import { act, screen } from '@testing-library/react-native';
import { getLoadAttempt, MAX_FIRST_RETRY_DELAY_MS } from '../../../../test/images';
import { renderDataHook } from '../../../../test/renderDataHook';
import { useApi } from '../../../context/SessionContext';
import GalleryImage from './GalleryImage';

function renderPage() {
  const children = (
    <GalleryImage url="/media/page.png" label="Sample" viewportSize={{ width: 390, height: 600 }} />
  );
  return renderDataHook(useApi, { routes: {}, children });
}

test('a loading page has a labelled spinner', async () => {
  await renderPage();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a loaded page has a white background behind its transparent pixels', async () => {
  await renderPage();

  await act(async () => getLoadAttempt().props.onLoad({ source: { width: 700, height: 1000 } }));

  expect(screen.getByTestId('page-background')).toHaveStyle({ backgroundColor: '#FFFFFF' });
});

describe('a page that failed to load', () => {
  let failedAttempt;

  beforeEach(async () => {
    await renderPage();
    jest.useFakeTimers();
    failedAttempt = getLoadAttempt();
    await act(async () => failedAttempt.props.onError());
    await act(() => jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS));
  });

  afterEach(() => jest.useRealTimers());

  test('is loaded again after a delay', () => {
    expect(getLoadAttempt() === failedAttempt).toBe(false);
  });

  test('keeps its notice during the retry', () => {
    expect(screen.getByText(/could not be loaded/)).toBeVisible();
  });

  test('removes its notice once it has loaded', async () => {
    await act(async () => getLoadAttempt().props.onLoad({ source: { width: 700, height: 1000 } }));

    expect(screen.queryByText(/could not be loaded/)).toBeNull();
  });
});
