import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  /** Replaces the current toast. It survives navigation: the focused `Screen` draws it. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export const CurrentToastContext = createContext<Toast | null>(null);
export const ToastControlsContext = createContext<ToastControls | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({ showToast: setToast, hideToast: () => setToast(null) }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(controls.hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}
