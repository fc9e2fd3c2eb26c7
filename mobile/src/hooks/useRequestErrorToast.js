import { useRequireSignIn } from '../context/SignInPromptContext';
import { useToast } from '../context/ToastContext';

/** Returns `showErrorToast` for a control that stays on screen after the session has expired: a 401 also opens Sign in. */
export function useRequestErrorToast() {
  const { showErrorToast } = useToast();
  const requireSignIn = useRequireSignIn();

  return function showRequestErrorToast(error) {
    showErrorToast(error);
    if (error.code === 'unauthorized') requireSignIn();
  };
}
