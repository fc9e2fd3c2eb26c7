import { useContext, useRef } from 'react';
import { View } from 'react-native';
import { spacing } from '../constants/theme';
import { RevealViewContext } from './KeyboardAwareScrollView';

/** A view that the enclosing `KeyboardAwareScrollView` reveals when it mounts and when its layout changes. */
export default function ScrollIntoView(viewProps) {
  const viewRef = useRef(null);
  const revealView = useContext(RevealViewContext);
  return <View {...viewProps} ref={viewRef} onLayout={() => revealView(viewRef.current, spacing.sm)} />;
}
