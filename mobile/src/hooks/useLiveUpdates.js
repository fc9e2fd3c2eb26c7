import { useEffect, useEffectEvent } from 'react';
import { useDataServices } from '../context/DataContext';
import { LIVE_CONNECTED } from '../services/liveConnection';

/**
 * Calls `listener` with each live update of `type`. After a reconnect it gets `{type}` alone, because updates
 * may have been missed.
 * @param {'application' | 'messages' | 'catalog' | 'checks'} type
 */
export function useLiveUpdates(type, listener) {
  const { liveConnection } = useDataServices();
  const handleUpdate = useEffectEvent(listener);
  useEffect(() => liveConnection.addListener(type, (update) => handleUpdate(update)), [liveConnection, type]);
  useEffect(
    () => liveConnection.addListener(LIVE_CONNECTED, () => handleUpdate({ type })),
    [liveConnection, type],
  );
}

/** Keeps an event's catalog and checks current while the calling component is mounted. */
export function useEventSubscription(eventId) {
  const { watchEvent } = useDataServices();
  useEffect(() => watchEvent(eventId), [watchEvent, eventId]);
}
