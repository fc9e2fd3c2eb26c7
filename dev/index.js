import App from '@meguri/mobile/App';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';
import { developmentAdapters } from './adapters';
import { createFakeApiAdapters } from './fake-api';
import { applyNetworkSwitches } from './fake-api/networkSwitches';
import DevelopmentPanel from './panel/DevelopmentPanel';

const usesFakeApi = process.env.EXPO_PUBLIC_FAKE_API === 'true';
const networkSwitches = {};
const baseAdapters = { ...developmentAdapters, ...(usesFakeApi && createFakeApiAdapters()) };
const adapters = {
  ...baseAdapters,
  httpAdapter: applyNetworkSwitches(baseAdapters.httpAdapter, networkSwitches),
};

function DevelopmentApp() {
  return (
    <View style={styles.root}>
      <App adapters={adapters} />
      {!globalThis.MEGURI_HIDE_DEVELOPMENT_PANEL && (
        <DevelopmentPanel
          adapters={adapters}
          usesFakeApi={usesFakeApi}
          onSwitchesChange={(switches) => Object.assign(networkSwitches, switches)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

// In a browser, social sign-in redirects its popup to this page, which passes the result to the opener.
const isAuthPopup = maybeCompleteAuthSession().type === 'success';
if (!isAuthPopup) registerRootComponent(DevelopmentApp);
