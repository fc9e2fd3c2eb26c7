import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Unlike React Native's own mock, this one calls `onDismiss` after closing, on iOS only, as a device does. */
export default function Modal({ visible, onDismiss, onRequestClose, children }) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisibleRef.current = visible;
  });

  return visible ? (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  ) : null;
}
