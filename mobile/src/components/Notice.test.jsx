import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import Notice from './Notice';

// Jest computes no layout, and a browser wraps the action with or without `flexShrink`.
test('the message has a flex basis that Yoga keeps, so a long action wraps below it', async () => {
  await renderComponent(<Notice message="No access" actionLabel="Open Settings" onAction={jest.fn()} />);

  const message = await screen.findByText('No access');

  expect(message).toHaveStyle({ flexBasis: '70%' });
  expect(message).not.toHaveStyle({ flexShrink: 1 });
});
