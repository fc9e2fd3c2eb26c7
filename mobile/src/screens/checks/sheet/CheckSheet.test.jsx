import { screen, waitFor, within } from '@testing-library/react-native';
import { createChecksResponse } from '../../../../test/catalogFixtures';
import { pressButton, pressControl } from '../../../../test/interactions';
import { listRowNames, renderMyChecks } from '../../../../test/renderMyChecks';

const CHECKS = [{ participationId: 1 }, { participationId: 2 }];

test('a failed save is shown inside the sheet', async () => {
  const { adapters } = await renderMyChecks({ checks: CHECKS });
  await pressButton('Lamp');
  adapters.sqlite.setDiskFull(true);

  await pressControl('radio', 'Blue');

  expect(await within(screen.getByTestId('modal')).findByText(/out of storage/)).toBeOnTheScreen();
});

test("the sheet does not offer to undo another circle's action", async () => {
  await renderMyChecks({ checks: CHECKS });
  await pressButton('Books');
  await pressButton('Remove check');
  await screen.findByText('Undo');

  await pressButton('Lamp');

  expect(within(screen.getByTestId('modal')).queryByText('Undo')).toBeNull();
});

test("Move down is disabled when it would pass only another day's checks", async () => {
  await renderMyChecks({
    checks: [
      { participationId: 1 },
      { participationId: 2, colorLabel: 'blue' },
      { participationId: 3 },
      { participationId: 4 },
    ],
  });
  await pressButton('Day');
  await pressControl('radio', 'Day 1');

  await pressButton('Coffee');

  expect(await screen.findByRole('button', { name: 'Move down' })).toBeDisabled();
});

test('the sheet stays closed when another phone unchecks its circle and checks it again', async () => {
  const { routes, sendLiveUpdate } = await renderMyChecks({ checks: CHECKS });
  await pressButton('Lamp');
  await screen.findByText('Remove check');
  routes['GET /checks'] = createChecksResponse([
    { participationId: 1, checked: false },
    { participationId: 2 },
  ]);
  await sendLiveUpdate({ type: 'checks', eventId: 1 });
  await waitFor(() => expect(listRowNames()).toEqual(['Books']));

  routes['GET /checks'] = createChecksResponse(CHECKS);
  await sendLiveUpdate({ type: 'checks', eventId: 1 });

  await waitFor(() => expect(listRowNames()).toEqual(['Lamp', 'Books']));
  expect(screen.queryByText('Remove check')).not.toBeOnTheScreen();
});
