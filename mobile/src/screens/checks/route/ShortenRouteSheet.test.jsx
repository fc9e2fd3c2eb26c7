import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { listRowNames, renderMyChecks } from '../../../../test/renderMyChecks';
import { shortenDays } from '../../../utils/shortenDays';

jest.mock('../../../utils/shortenDays', () => ({ shortenDays: jest.fn() }));

function reportProgressUntilAborted({ signal, onProgress }) {
  onProgress(0.5);
  const abortError = Object.assign(new Error('Aborted'), { name: 'AbortError' });
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(abortError)));
}

async function startShortening() {
  await renderMyChecks({ checks: [{ participationId: 1 }, { participationId: 2 }] });
  await pressButton('More');
  await pressButton('Shorten my route');
  await pressButton('Reorder 2 stops');
}

test('shows the progress of a long computation', async () => {
  shortenDays.mockImplementation(reportProgressUntilAborted);

  await startShortening();

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
});

test('Cancel returns to the options without an error', async () => {
  shortenDays.mockImplementation(reportProgressUntilAborted);
  await startShortening();

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Reorder 2 stops' });
  expect(screen.queryByText(/^Something went wrong/)).toBeNull();
});

describe('while the clock does not advance', () => {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime()));
  afterEach(() => Date.now.mockRestore());

  test('a second tap on Reorder cannot press Cancel', async () => {
    shortenDays.mockImplementation(reportProgressUntilAborted);

    await startShortening();

    expect(await screen.findByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  test.each(['Done', 'Undo'])('a second tap on Reorder cannot press %s', async (name) => {
    shortenDays.mockResolvedValue({ participationIds: [2, 1], lengthRatio: 0.5 });

    await startShortening();

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test('a second tap on Cancel cannot press Reorder', async () => {
    shortenDays.mockImplementation(reportProgressUntilAborted);
    await startShortening();
    await screen.findByRole('button', { name: 'Cancel' });
    Date.now.mockReturnValue(Date.now() + 1000);

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Reorder 2 stops' })).toBeDisabled();
  });
});

test('keeps the order when the new one is no shorter', async () => {
  shortenDays.mockResolvedValue({ participationIds: [2, 1], lengthRatio: 1 });

  await startShortening();
  await screen.findByText('Your route is already short');
  await pressButton('Done');

  expect(listRowNames()).toEqual(['Lamp', 'Books']);
});
