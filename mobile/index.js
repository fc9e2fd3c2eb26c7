import { registerRootComponent } from 'expo';
import App from './App';
import { deviceAdapters } from './src/adapters';

registerRootComponent(() => <App adapters={deviceAdapters} />);
