import { darkColors } from '@meguri/common/colors';
import { createQueryClient } from '@meguri/mobile/src/api/queryClient';
import BottomSheet from '@meguri/mobile/src/components/BottomSheet';
import { ThemeProvider } from '@meguri/mobile/src/context/ThemeContext';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import NetworkSection from './NetworkSection';
import OrganizerSection from './OrganizerSection';
import TestLoginSection from './TestLoginSection';

/** The panel is outside the app's tree, so it has its own instance of what the app's components need. */
function PanelProviders({ children }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>{children}</ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

/** A handle on the right edge of the screen, which turns amber while a network switch is on, and its sheet. */
export default function DevelopmentPanel({ adapters, usesFakeApi, onSwitchesChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const [switches, setSwitches] = useState({});
  const isAnySwitchOn = Object.values(switches).includes(true);

  function changeSwitches(newSwitches) {
    setSwitches(newSwitches);
    onSwitchesChange(newSwitches);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Development panel"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <View style={[styles.indicator, isAnySwitchOn && styles.activeIndicator]} />
      </Pressable>
    );
  }
  return (
    <PanelProviders>
      <BottomSheet isVisible title="Development" onClose={() => setIsOpen(false)}>
        {!usesFakeApi && <OrganizerSection adapters={adapters} />}
        <NetworkSection switches={switches} onChange={changeSwitches} />
        <TestLoginSection />
      </BottomSheet>
    </PanelProviders>
  );
}

const styles = StyleSheet.create({
  // The handle stays within the 16 pt screen margin, so that it covers none of the app's controls.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 72,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  indicator: {
    width: 6,
    height: 44,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: darkColors.textSecondary,
    opacity: 0.6,
  },
  activeIndicator: { backgroundColor: darkColors.warning, opacity: 1 },
});
