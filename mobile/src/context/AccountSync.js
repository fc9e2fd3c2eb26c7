import { useAccountRefresh, useErasureOnExpiry } from '../hooks/useAccount';
import { useLiveMessages } from '../hooks/useMessages';

/** Keeps the signed-in user's account and messages current on every screen. */
export default function AccountSync() {
  useAccountRefresh();
  useErasureOnExpiry();
  useLiveMessages();
  return null;
}
