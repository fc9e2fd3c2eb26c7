import { useMutation } from '@tanstack/react-query';
import {
  confirmPasswordReset,
  exchangeSocialCode,
  requestPasswordReset,
  revokeSession,
  signIn,
  signUp,
} from '@meguri/common/api/auth';
import { useApi, useSession } from '../context/SessionContext';
import { runInBackground } from '../services/backgroundTask';
import { clearImageCaches } from '../services/imageCache';
import { authorizeWithProvider } from '../services/socialAuthorization';
import { useUserData } from './useUserData';

function useSessionMutation(requestSession) {
  const api = useApi();
  const { startSession } = useSession();
  return useMutation({ mutationFn: async (values) => startSession(await requestSession(api, values)) });
}

export function useSignIn() {
  return useSessionMutation(signIn);
}

export function useSignUp() {
  return useSessionMutation(signUp);
}

export function useSocialAuthorization() {
  const api = useApi();
  return useMutation({ mutationFn: (providerId) => authorizeWithProvider(api, providerId) });
}

export function useExchangeSocialCode() {
  return useSessionMutation(exchangeSocialCode);
}

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({ mutationFn: (values) => requestPasswordReset(api, values) });
}

export function useConfirmPasswordReset() {
  return useSessionMutation(confirmPasswordReset);
}

/** Erases the user's data from the device, unsent changes included, and ends the session. It works offline. */
export function useSignOut() {
  const api = useApi();
  const { endSession } = useSession();
  const { eraseUserData } = useUserData();

  async function signOut() {
    await clearImageCaches();
    await eraseUserData();
    await endSession();
    runInBackground(revokeSession(api));
  }

  return useMutation({ mutationFn: signOut });
}
