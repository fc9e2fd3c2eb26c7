import { screen } from '@testing-library/react-native';
import { showKeyboard } from '../../test/deviceEvents';
import { renderComponent } from '../../test/renderComponent';
import Toast from './Toast';

test('a toast shows at the top while the keyboard is open', async () => {
  await showKeyboard();

  await renderComponent(<Toast message="Saved" />);

  await screen.findByText('Saved');
  expect(screen.root).toHaveStyle({ top: 8 });
});
