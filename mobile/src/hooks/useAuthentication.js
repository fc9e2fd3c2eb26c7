import { useMutation } from '@tanstack/react-query';
import { useApi, useSession } from '../context/SessionContext';
import { signIn, signUp } from '../services/authService';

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
