import { useIsOffline } from '../hooks/useSyncStatus';
import Notice from './Notice';

/** While offline, shows `message`, which names what needs a connection. */
export default function ConnectionNotice({ message, style }) {
  return useIsOffline() ? <Notice icon="wifi-off" message={message} style={style} /> : null;
}
