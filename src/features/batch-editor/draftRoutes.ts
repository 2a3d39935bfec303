import { router } from 'expo-router';

// `navigate`, unlike `push`, opens a screen only once on a double tap.

export function openStopForm(draftId: string, stopId?: string): void {
  const params = stopId ? { draftId, stopId } : { draftId };
  router.navigate({ pathname: '/drafts/[draftId]/stop', params });
}

export function openImport(draftId: string, source?: 'clipboard'): void {
  const params = source ? { draftId, source } : { draftId };
  router.navigate({ pathname: '/drafts/[draftId]/import', params });
}

export function openSplit(draftId: string): void {
  router.navigate(`/drafts/${draftId}/split`);
}

export function openMoveStops(draftId: string): void {
  router.navigate(`/drafts/${draftId}/move`);
}

export function replaceWithHeroPicker(batchId: string): void {
  router.replace(`/batches/${batchId}/heroes?submitted=1`);
}
