import App from '@meguri/mobile/App';
import { registerRootComponent } from 'expo';
import { developmentAdapters } from './adapters';

registerRootComponent(() => <App adapters={developmentAdapters} />);
