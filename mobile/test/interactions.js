import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** `userEvent` holds a press for real time, which a busy machine can extend to a long press. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // `fireEventAsync` would await the handler, and one that opens Sign in resolves only after that closes.
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses twice before the screen can render, as on a phone whose JavaScript thread is busy. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignInForm() {
  await fillField('Email', 'attendee@example.com');
  await fillField('Password', 'test password');
  await pressButton('Sign in');
}

/** Closes the Sign in screen that an expired session has opened. */
export async function dismissSignIn() {
  await screen.findByText(/Your session has ended/);
  await pressButton('Back');
  await waitFor(() => expect(screen.queryByText(/Your session has ended/)).toBeNull());
}
