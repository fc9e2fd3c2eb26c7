import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 } };

/** React Native's mocks of `AppState` and `Linking` never call a listener. */
export function connectDeviceEvents() {
  AppState.addEventListener = (type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener);
  Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
}

function emitDeviceEvent(type, payload) {
  return act(async () => DeviceEventEmitter.emit(type, payload));
}

export function showKeyboard() {
  return emitDeviceEvent('keyboardDidShow', KEYBOARD_EVENT);
}

export function resetKeyboard() {
  DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT);
}

/** @param {'active' | 'inactive' | 'background'} appState */
export function changeAppState(appState) {
  return emitDeviceEvent('appState.change', appState);
}

/** Moves the app to the background and back to the foreground. */
export async function resumeApp() {
  await changeAppState('background');
  await changeAppState('active');
}

/** Delivers a deep link to the running app. */
export function openDeepLink(path) {
  return emitDeviceEvent('url', { url: `meguri://${path}` });
}
