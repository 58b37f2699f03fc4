import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastMessage } from '@/components/feedback/Toast';
import { useAdapters } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SHORT_TIMEOUT_MS = 2500;
const LONG_TIMEOUT_MS = 8000;

interface ToastControls {
  showToast: (message: ToastMessage) => void;
  hideToast: () => void;
}

const ToastContext = createContext<ToastControls | null>(null);

/** Shows one toast at a time. A success toast also gives haptic feedback. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { haptics } = useAdapters();
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const controls = useMemo(
    () => ({ showToast: setMessage, hideToast: () => setMessage(null) }),
    []
  );

  useEffect(() => {
    if (message === null) return undefined;
    const { status, title, detail, action } = message;

    AccessibilityInfo.announceForAccessibility(
      detail ? `${title}. ${detail}` : title
    );
    if (status === 'success') haptics.playSuccess();

    const timeoutMs =
      status === 'success' && !action ? SHORT_TIMEOUT_MS : LONG_TIMEOUT_MS;
    const timer = setTimeout(() => setMessage(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [message, haptics]);

  return (
    <ToastContext value={controls}>
      {children}
      {message && <Toast message={message} onDismiss={controls.hideToast} />}
    </ToastContext>
  );
}

export function useShowToast(): ToastControls['showToast'] {
  return useRequiredContext(ToastContext, 'ToastProvider').showToast;
}

export function useHideToast(): ToastControls['hideToast'] {
  return useRequiredContext(ToastContext, 'ToastProvider').hideToast;
}
