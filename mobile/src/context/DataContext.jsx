import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createDatabases } from '../database/schema';
import { createEventTaskQueues } from '../services/offline/eventTaskQueue';
import { createImageStore } from '../services/offline/imageStore';
import { createServerClock } from '../services/sync/serverClock';
import { useAdapters } from './AdaptersContext';
import { startBackgroundSync } from './data/backgroundSync';
import { connectNetInfo, trackReachability } from './data/connectivity';
import { createDataServices } from './data/createDataServices';
import { useApi, useSession } from './SessionContext';

const ServicesContext = createContext(null);
const ServicesGetterContext = createContext(null);

function createDeviceStorage({ sqlite, fileStorage, apiUrl }) {
  const databases = createDatabases(sqlite);
  return {
    ...databases,
    // A catalog is the same for every viewer, so its download outlasts the session that started it.
    catalogTaskQueues: createEventTaskQueues(),
    clock: createServerClock(databases.userDatabase),
    imageStore: createImageStore({ catalogDatabase: databases.catalogDatabase, fileStorage, apiUrl }),
  };
}

/** Provides the device's databases, and syncs them for the current session. */
export function DataProvider({ children }) {
  const adapters = useAdapters();
  const api = useApi();
  const queryClient = useQueryClient();
  const { user, token } = useSession();
  const userId = user?.id ?? null;

  const [deviceStorage] = useState(() => createDeviceStorage(adapters));
  const services = useMemo(
    () => createDataServices({ api, token, userId, adapters, deviceStorage, queryClient }),
    [api, token, userId, adapters, deviceStorage, queryClient],
  );
  const servicesRef = useRef(services);
  const getServices = useCallback(() => servicesRef.current, []);

  useEffect(() => connectNetInfo(adapters.apiUrl), [adapters.apiUrl]);
  // A recreated Android activity mounts a new provider, whose catalog an old download would overwrite.
  useEffect(() => () => deviceStorage.catalogTaskQueues.abortAllTasks(), [deviceStorage]);
  // Layout effects run before the effects in which screens start their requests.
  useLayoutEffect(() => trackReachability(api, queryClient), [api, queryClient]);
  useLayoutEffect(() => {
    servicesRef.current = services;
    return startBackgroundSync(services);
  }, [services]);

  return (
    <ServicesGetterContext value={getServices}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </ServicesGetterContext>
  );
}

/** @returns {import('./data/createDataServices').DataServices} It changes with the session. */
export function useDataServices() {
  return useContext(ServicesContext);
}

/**
 * For stable callbacks, and for actions that continue after a sign-in.
 * @returns {() => import('./data/createDataServices').DataServices}
 */
export function useDataServicesGetter() {
  return useContext(ServicesGetterContext);
}
