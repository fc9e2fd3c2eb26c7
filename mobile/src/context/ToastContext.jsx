import { getErrorMessage } from '@meguri/common/errorMessages';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../components/Toast';
import { i18n } from '../locales';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

const ToastContext = createContext(null);
const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showToast: setToast,
      closeToast: () => setToast(null),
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
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      {toast && <Toast key={toast.message} {...toast} onClose={actions.closeToast} />}
    </ToastContext>
  );
}

/**
 * @returns {{
 *   showToast: (toast: {message: string, isError?: boolean, actionLabel?: string, onAction?: () => void,
 *     edge?: 'top' | 'bottom'}) => void,
 *   showErrorToast: (error: Error) => void,
 *   closeToast: () => void,
 * }} The functions are stable.
 */
export function useToast() {
  return useContext(ToastContext);
}

/** For a modal, which covers toasts: returns the current one if it was shown after the caller mounted, else null. */
export function useCoveredToast() {
  const toast = useContext(CurrentToastContext);
  const [toastAtMount] = useState(toast);
  return toast === toastAtMount ? null : toast;
}
