import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchServiceInfo } from '../services/serviceInfo';

/** Queries the operator's contact address and the social sign-in providers. */
export function useServiceInfo() {
  const api = useApi();
  return useQuery({ queryKey: ['serviceInfo'], queryFn: () => fetchServiceInfo(api) });
}
