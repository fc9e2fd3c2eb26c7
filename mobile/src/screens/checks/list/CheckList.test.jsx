import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { State } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { pressControl } from '../../../../test/interactions';
import { renderMyChecks } from '../../../../test/renderMyChecks';

/** Worklets react to an event in the next frame, and their callbacks run in the one after. */
async function waitForWorklets() {
  await act(() => new Promise(requestAnimationFrame));
  await act(() => new Promise(requestAnimationFrame));
}

/** `fireGestureHandler` always sends a whole gesture, so a long press could not occur between its events. */
async function sendPanEvent(callbackName, state) {
  const { panGesture } = screen.UNSAFE_getByType(ReorderableList).props;
  await act(async () => panGesture.handlers[callbackName]({ state, y: 0, translationY: 0 }));
  await waitForWorklets();
}

async function startDrag() {
  await fireEventAsync(screen.getByRole('button', { name: 'Drag to reorder Lamp' }), 'longPress');
  await waitForWorklets();
}

beforeEach(async () => {
  await renderMyChecks({ checks: [{ participationId: 1 }, { participationId: 2 }] });
  await screen.findByRole('button', { name: 'Drag to reorder Lamp' });
  await sendPanEvent('onBegin', State.BEGAN);
});

test('rows update after the system cancels a drag', async () => {
  await startDrag();
  await sendPanEvent('onFinalize', State.CANCELLED);

  await pressControl('checkbox', 'Visited Books');

  expect(await screen.findByRole('checkbox', { name: 'Visited Books', checked: true })).toBeOnTheScreen();
});

test('scrolling is enabled again after a drag whose touch had already ended', async () => {
  const setNativeProps = jest.spyOn(FlatList.prototype, 'setNativeProps');
  await sendPanEvent('onFinalize', State.FAILED);

  await startDrag();

  await waitFor(() => expect(setNativeProps).toHaveBeenLastCalledWith({ scrollEnabled: true }));
});
