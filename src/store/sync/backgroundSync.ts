import { calculateBackoffMs } from '@/utils/backoff';

import { api } from '../api';
import { selectIsOnline } from '../slices/connectivitySlice';
import { hasUnsyncedContent } from '../slices/drafts/draft';
import type { Draft } from '../slices/drafts/types';
import { selectToken } from '../slices/sessionSlice';
import type { AppStore, RootState } from '../types';
import { refreshDraft, syncDraft } from './queuedSync';

export const SYNC_DEBOUNCE_MS = 1_000;

const selectVendorQuery = api.endpoints.getVendor.select();

function needsSync(draft: Draft): boolean {
  if (draft.isDeleted || draft.pendingSubmit) return true;
  return hasUnsyncedContent(draft) && draft.rejection?.revision !== draft.revision;
}

/**
 * Null while nothing can be sent. It changes at sign-in, on a reconnect, on a return to the
 * foreground and with the vendor's approval or city, when every draft is checked again.
 */
function selectSyncContext(state: RootState): string | null {
  const token = selectToken(state);
  if (!token || !selectIsOnline(state)) return null;
  const vendor = selectVendorQuery(state).data;
  return [token, state.connectivity.foregroundCount, vendor?.approvalStatus, vendor?.cityId].join();
}

/** Syncs drafts after each burst of edits, and retries with backoff. Returns a stop function. */
export function startBackgroundSync(store: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isRunning = false;
  let isRerunDue = false;
  let failureCount = 0;
  let isRefreshDue = false;
  let context: string | null = null;
  let draftsById = store.getState().drafts.byId;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (context && !isStopped) timer = setTimeout(() => void syncDrafts(), delayMs);
  }

  async function syncDrafts(): Promise<void> {
    // Attempts that queued up behind a hanging request would each delay Submit by a timeout.
    isRerunDue = isRunning;
    if (isRunning) return;

    const drafts = Object.values(draftsById);
    const isRefresh = isRefreshDue;
    isRefreshDue = false;
    isRunning = true;
    const outcomes = await Promise.all(
      isRefresh
        ? drafts.map(({ id }) => store.dispatch(refreshDraft(id)))
        : drafts.filter(needsSync).map(({ id }) => store.dispatch(syncDraft(id))),
    );
    isRunning = false;

    if (outcomes.some(({ status }) => status === 'failed')) {
      isRefreshDue ||= isRefresh;
      scheduleSync(calculateBackoffMs(failureCount++));
    } else {
      failureCount = 0;
      if (isRerunDue) scheduleSync(SYNC_DEBOUNCE_MS);
    }
  }

  function handleStateChange(): void {
    const state = store.getState();
    const [previousContext, previousDraftsById] = [context, draftsById];
    context = selectSyncContext(state);
    draftsById = state.drafts.byId;

    if (context !== previousContext) {
      isRefreshDue = true;
      failureCount = 0;
      scheduleSync(SYNC_DEBOUNCE_MS);
    } else if (draftsById !== previousDraftsById && Object.values(draftsById).some(needsSync)) {
      scheduleSync(SYNC_DEBOUNCE_MS);
    }
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
