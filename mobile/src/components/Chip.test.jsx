import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import Chip from './Chip';

// The label variant has a `fontSize` of 14.
beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

test('by default, the label grows to 130%', async () => {
  await renderComponent(<Chip label="Day 1" />);

  expect(await screen.findByText('Day 1')).toHaveStyle({ fontSize: 18.2 });
});

test('maxFontSizeMultiplier replaces the default limit', async () => {
  await renderComponent(<Chip label="Day 1" maxFontSizeMultiplier={1} />);

  expect(await screen.findByText('Day 1')).toHaveStyle({ fontSize: 14 });
});
