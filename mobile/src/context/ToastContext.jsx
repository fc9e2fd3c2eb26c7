import { getErrorMessage } from '@meguri/common/errorMessages';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../components/Toast';
import { i18n } from '../locales';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showToast: setToast,
      showErrorToast: (error) => setToast({ message: getErrorMessage(error, i18n.t), isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

/**
 * @returns {{
 *   showToast: (toast: {message: string, isError?: boolean, actionLabel?: string, onAction?: () => void,
 *     edge?: 'top' | 'bottom'}) => void,
 *   showErrorToast: (error: Error) => void,
 * }} Both functions are stable.
 */
export function useToast() {
  return useContext(ToastContext);
}
