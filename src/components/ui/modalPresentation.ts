import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS ignores a presentation that starts while another modal's dismissal is animating. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 450 : 0;

/** iOS also ignores one that starts while another modal is open. The first entry is the open one. */
const presentationQueue: (() => void)[] = [];

let lastDismissalTime = 0;

function getRemainingDismissalMs(): number {
  const elapsedMs = Math.abs(Date.now() - lastDismissalTime);
  return Math.max(0, DISMISSAL_DURATION_MS - elapsedMs);
}

/** Call it between closing a sheet and opening a system picker or the share sheet. */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}

/**
 * Returns the `visible` prop for a `Modal`: `isRequested`, delayed until every modal that was
 * requested earlier has closed. A modal must therefore not be opened from inside an open one.
 */
export function useModalPresentation(isRequested: boolean): boolean {
  const [isPresented, setIsPresented] = useState(false);

  useLayoutEffect(() => {
    if (!isRequested) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function presentModal(): void {
      const delayMs = getRemainingDismissalMs();
      if (delayMs > 0) timer = setTimeout(() => setIsPresented(true), delayMs);
      else setIsPresented(true);
    }

    presentationQueue.push(presentModal);
    if (presentationQueue.length === 1) presentModal();

    return () => {
      clearTimeout(timer);
      setIsPresented(false);
      const queueIndex = presentationQueue.indexOf(presentModal);
      presentationQueue.splice(queueIndex, 1);
      if (queueIndex > 0) return;
      lastDismissalTime = Date.now();
      presentationQueue[0]?.();
    };
  }, [isRequested]);

  return isRequested && isPresented;
}
