import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

let presentedModalCount = 0;

/**
 * Unlike React Native's own mock, this one has two behaviors of iOS: it calls `onDismiss` after closing, and a modal
 * that opens while another is presented or closing never shows.
 */
export default function Modal({ visible, onDismiss, ...contentProps }) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisibleRef.current = visible;
  });

  return visible ? <ModalContent {...contentProps} /> : null;
}

function ModalContent({ onShow, onRequestClose, children }) {
  const [isRefused] = useState(() => Platform.OS === 'ios' && presentedModalCount > 0);
  const emitShow = useEffectEvent(() => onShow?.());

  useEffect(() => {
    if (isRefused) return undefined;
    presentedModalCount += 1;
    emitShow();
    return () => {
      presentedModalCount -= 1;
    };
  }, [isRefused]);

  return isRefused ? null : (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}
