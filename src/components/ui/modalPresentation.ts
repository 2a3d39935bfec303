import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS ignores a presentation that starts while another modal's dismissal is animating. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 450 : 0;

let lastDismissalTime = 0;

function getRemainingDismissalMs(): number {
  const elapsedMs = Math.abs(Date.now() - lastDismissalTime);
  return Math.max(0, DISMISSAL_DURATION_MS - elapsedMs);
}

/** Call it between closing a sheet and opening a system picker or the share sheet. */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}

/** Returns the `visible` prop for a `Modal`: `isRequested`, delayed while another one closes. */
export function useModalPresentation(isRequested: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);

  useLayoutEffect(() => {
    if (!isRequested) return undefined;
    const presentModal = (): void => setIsPresented(true);
    const delayMs = getRemainingDismissalMs();
    const timer = delayMs > 0 ? setTimeout(presentModal, delayMs) : undefined;
    if (timer === undefined) presentModal();

    return () => {
      clearTimeout(timer);
      setIsPresented(false);
      lastDismissalTime = Date.now();
    };
  }, [isRequested]);

  return isRequested && isPresented;
}
