import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { showKeyboard } from '../../test/deviceEvents';
import KeyboardAwareScrollView from './KeyboardAwareScrollView';

const { scrollTo } = ScrollView.prototype;

function resizeViewport(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

function focusInputAt(top) {
  const target = { measureLayout: (_, onSuccess) => onSuccess(0, top, 390, 56) };
  fireEvent(screen.getByTestId('form'), 'focus', { target, stopPropagation: jest.fn() });
}

beforeEach(() => {
  scrollTo.mockClear();
  render(
    <KeyboardAwareScrollView testID="form">
      <TextInput />
    </KeyboardAwareScrollView>,
  );
  resizeViewport(700);
});

test('the focused input is revealed when the keyboard event follows the resize', async () => {
  focusInputAt(500);

  resizeViewport(400);
  await showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 200 }]]);
});

test('the focused input is revealed when the keyboard event precedes the resize', async () => {
  focusInputAt(500);

  await showKeyboard();
  resizeViewport(400);

  expect(scrollTo.mock.calls).toEqual([[{ y: 200 }]]);
});

test('an input that receives focus while the keyboard is open is revealed', async () => {
  await showKeyboard();

  focusInputAt(900);

  expect(scrollTo.mock.calls).toEqual([[{ y: 300 }]]);
});
