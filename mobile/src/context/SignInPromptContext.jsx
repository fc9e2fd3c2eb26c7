import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useSession } from './SessionContext';

const SignInPromptContext = createContext(null);

/** Opens Sign in, through `onPrompt`, when an action needs an account or the session expires. */
export function SignInPromptProvider({ onPrompt, children }) {
  const { user, hasExpired } = useSession();
  const userRef = useRef(user);
  const resolvePromptRef = useRef(null);

  useLayoutEffect(() => {
    userRef.current = user;
  }, [user]);

  useEffect(() => {
    if (hasExpired) onPrompt();
  }, [hasExpired, onPrompt]);

  const value = useMemo(() => {
    function finishPrompt() {
      resolvePromptRef.current?.(userRef.current);
      resolvePromptRef.current = null;
    }

    function requireSignIn() {
      if (userRef.current) return Promise.resolve(userRef.current);
      finishPrompt();
      onPrompt();
      return new Promise((resolve) => {
        resolvePromptRef.current = resolve;
      });
    }

    return { requireSignIn, finishPrompt };
  }, [onPrompt]);

  return <SignInPromptContext value={value}>{children}</SignInPromptContext>;
}

/**
 * @returns {() => Promise<import('@meguri/common/schema').User | null>} A stable function that resolves to the
 *   signed-in user, after opening Sign in if necessary. It resolves to null when Sign in is dismissed.
 */
export function useRequireSignIn() {
  return useContext(SignInPromptContext).requireSignIn;
}

/** Resolves the pending `requireSignIn` call when the calling component unmounts. */
export function useFinishPromptOnUnmount() {
  const { finishPrompt } = useContext(SignInPromptContext);
  useEffect(() => finishPrompt, [finishPrompt]);
}
