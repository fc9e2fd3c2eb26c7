import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Makes the status bar's icons light while the banner is behind them: until `scrollOffset` reaches `maxOffset`. */
export default function BannerStatusBar({ scrollOffset, maxOffset }) {
  const isFocused = useIsFocused();
  const [isOverBanner, setIsOverBanner] = useState(true);

  useAnimatedReaction(
    () => scrollOffset.get() < maxOffset,
    (value, previousValue) => {
      if (previousValue !== null && value !== previousValue) scheduleOnRN(setIsOverBanner, value);
    },
  );

  return isFocused && isOverBanner ? <StatusBar style="light" /> : null;
}
