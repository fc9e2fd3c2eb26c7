import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import AppText from './AppText';

/** The body variant has a `fontSize` of 14 and a `lineHeight` of 22. */
async function renderBodyText(fontScale, textProps) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderComponent(
    <AppText maxFontSizeMultiplier={1.5} {...textProps}>
      East A-12a
    </AppText>,
  );
  return screen.findByText('East A-12a');
}

test('above maxFontSizeMultiplier, the line height has the same limit as the font size', async () => {
  const text = await renderBodyText(2);

  expect(text).toHaveStyle({ fontSize: 21, lineHeight: 33 });
  expect(text).toHaveProp('allowFontScaling', false);
});

test('below maxFontSizeMultiplier, the line height has the same scale as the font size', async () => {
  const text = await renderBodyText(1.25);

  expect(text).toHaveStyle({ fontSize: 17.5, lineHeight: 27.5 });
  expect(text).toHaveProp('allowFontScaling', false);
});

test('below a fontScale of 1, the system scales the text', async () => {
  const text = await renderBodyText(0.85);

  expect(text).toHaveStyle({ fontSize: 14, lineHeight: 22 });
  expect(text).toHaveProp('allowFontScaling', true);
});

test('without allowFontScaling, the text keeps its size', async () => {
  const text = await renderBodyText(2, { allowFontScaling: false });

  expect(text).toHaveStyle({ fontSize: 14, lineHeight: 22 });
  expect(text).toHaveProp('allowFontScaling', false);
});
