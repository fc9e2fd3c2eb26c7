import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

/**
 * Reads and writes one small string setting of this device.
 * @returns {[string | undefined, (value: string) => void]} The value is undefined until it has been read.
 */
export function useStoredSetting(name, defaultValue) {
  const queryClient = useQueryClient();
  const storageKey = `setting.${name}`;
  const queryKey = [storageKey];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => AsyncStorage.getItem(storageKey),
    staleTime: Infinity,
  });
  const { mutate: setValue } = useMutation({
    onMutate: (value) => queryClient.setQueryData(queryKey, value),
    mutationFn: (value) => AsyncStorage.setItem(storageKey, value),
  });

  return [isPending ? undefined : (data ?? defaultValue), setValue];
}
