import { registerRootComponent } from 'expo';
import App from './App';
import { deviceAdapters } from './src/adapters';

if (!deviceAdapters.apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built.');

registerRootComponent(() => <App adapters={deviceAdapters} />);
