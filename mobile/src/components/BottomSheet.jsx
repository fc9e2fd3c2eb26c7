import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { usePresentationRetry } from '../hooks/usePresentationRetry';
import SheetPanel from './SheetPanel';

/** Inside a sheet, its value sets the props of a panel that replaces the sheet's own. */
const NestedPanelContext = createContext(null);

/**
 * A modal sheet with a `title`, scrolling `children` and a fixed `footer`. The backdrop, the close button and
 * Android's back button call `onClose`. It covers toasts, so show errors inside it. `onDismiss` fires on iOS only,
 * and not for a sheet inside another sheet.
 */
export default function BottomSheet({ isVisible, onDismiss, ...panelProps }) {
  const isNested = useContext(NestedPanelContext) !== null;
  if (!isNested) return <ModalSheet isVisible={isVisible} panelProps={panelProps} onDismiss={onDismiss} />;
  return isVisible ? <NestedSheet panelProps={panelProps} /> : null;
}

/** Uses the enclosing sheet's modal. If two nested modals close at once, iOS dismisses only the inner one. */
function NestedSheet({ panelProps }) {
  const setNestedPanelProps = useContext(NestedPanelContext);

  useLayoutEffect(() => {
    setNestedPanelProps(panelProps);
    return () => setNestedPanelProps(null);
  }, [setNestedPanelProps, panelProps]);

  return null;
}

function ModalSheet({ isVisible, panelProps, onDismiss }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A modal would also cover a screen that a deep link or an expired session opens.
  const isScreenFocused = useIsScreenFocused();
  const isModalVisible = isVisible && isScreenFocused;
  const { modalKey, onShow } = usePresentationRetry(isModalVisible);
  const [nestedPanelProps, setNestedPanelProps] = useState(null);
  const { title, onClose } = nestedPanelProps ?? panelProps;

  return (
    <Modal
      key={modalKey}
      aria-label={title}
      visible={isModalVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onShow={onShow}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <NestedPanelContext value={setNestedPanelProps}>
          <SheetPanel {...panelProps} isHidden={nestedPanelProps !== null} />
        </NestedPanelContext>
        {nestedPanelProps && <SheetPanel {...nestedPanelProps} />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.backdrop,
    },
  });
