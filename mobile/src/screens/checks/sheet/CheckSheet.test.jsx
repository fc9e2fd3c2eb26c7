import { screen, within } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderMyChecks } from '../../../../test/renderMyChecks';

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
