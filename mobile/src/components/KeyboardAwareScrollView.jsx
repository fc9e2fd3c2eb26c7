import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { getRevealingOffset } from '../utils/scrollOffset';

/** Includes the label above an input, and the error or hint below it. */
const INPUT_MARGIN = 44;

/** Its value is `revealView(view, margin)` of the nearest scroll view. */
export const RevealViewContext = createContext(null);

/**
 * Scrolls its focused input into view while the keyboard is open. An enclosing `KeyboardAvoidingView` only makes a
 * scroll view shorter, which can leave that input behind the footer or the keyboard.
 */
export default function KeyboardAwareScrollView(scrollProps) {
  const scrollViewRef = useRef(null);
  const focusedInputRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback((view, margin) => {
    const scrollView = scrollViewRef.current;
    if (!scrollView) return;
    view?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const range = { top: top - margin, bottom: top + height + margin };
      const offset = getRevealingOffset(range, viewportRef.current);
      if (offset !== viewportRef.current.offset) scrollView.scrollTo({ y: offset });
    });
  }, []);

  const revealFocusedInput = useCallback(() => {
    if (Keyboard.isVisible()) revealView(focusedInputRef.current, INPUT_MARGIN);
  }, [revealView]);

  // On iOS this event follows the change of layout. On Android it precedes it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function handleFocus(event) {
    // The event would also bubble from a sheet to the screen that renders it.
    event.stopPropagation();
    focusedInputRef.current = event.target;
    revealFocusedInput();
  }

  function handleBlur(event) {
    if (focusedInputRef.current === event.target) focusedInputRef.current = null;
  }

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onFocus={handleFocus}
        onBlur={handleBlur}
        onLayout={handleLayout}
        onScroll={handleScroll}
      />
    </RevealViewContext>
  );
}
