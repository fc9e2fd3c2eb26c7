import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { useRequireSignIn } from '../context/SignInPromptContext';
import { createReport } from '../services/reports';

export function useCreateReport() {
  const api = useApi();
  return useMutation({ mutationFn: (report) => createReport(api, report) });
}

/** Returns a function that opens the report form, after Sign in if necessary. */
export function useOpenReport() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return async function openReport(targetType, targetId, targetName) {
    if (await requireSignIn()) navigation.navigate('Report', { targetType, targetId, targetName });
  };
}
