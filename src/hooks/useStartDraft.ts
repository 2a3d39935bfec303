import { router, useNavigation } from 'expo-router';

import { useAppDispatch } from '@/store/hooks';
import { draftActions, getPickup, type NewDraft } from '@/store/slices/drafts';

import { useVendor } from './useVendor';

/** Returns a function that creates a draft, by default at the profile's pickup, and opens it. */
export function useStartDraft(): (content?: Partial<NewDraft>) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const vendor = useVendor();

  return (content) => {
    // The second tap of a double tap would stack another blank editor on the first.
    const isRepeatedTap = !content && !navigation.isFocused();
    if (!vendor || isRepeatedTap) return;
    const pickup = getPickup(vendor);
    const { payload: draft } = dispatch(draftActions.createDraft({ pickup, ...content }));
    router.push(`/drafts/${draft.id}`);
  };
}
