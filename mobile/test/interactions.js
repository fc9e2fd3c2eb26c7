import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
