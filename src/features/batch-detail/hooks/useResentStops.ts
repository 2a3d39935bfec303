import { api, type Stop } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectListedDrafts } from '@/store/slices/drafts';

/** Returns the `failedStops` whose recipient is in a draft, or in a batch submitted since the failure. */
export function useResentStops(failedStops: readonly Stop[]): Stop[] {
  // Without stops the selection is constant, so edits in the editor cause no render here.
  const drafts = useAppSelector((state) =>
    failedStops.length > 0 ? selectListedDrafts(state) : null,
  );
  const { currentData: recipients } = api.endpoints.listRecipients.useQueryState();
  if (!drafts) return [];

  const draftPhones = new Set(
    drafts.flatMap(({ stops }) => stops.map(({ recipientPhone }) => recipientPhone)),
  );
  const lastUsedAtByPhone = new Map(
    recipients?.items.map(({ recipientPhone, lastUsedAt }) => [recipientPhone, lastUsedAt]),
  );
  return failedStops.filter(
    ({ recipientPhone, statusUpdatedAt }) =>
      draftPhones.has(recipientPhone) ||
      (lastUsedAtByPhone.get(recipientPhone) ?? '') > statusUpdatedAt,
  );
}
