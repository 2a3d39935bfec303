import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

interface DiscardGuard {
  isAsking: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Holds a back button press or gesture while `hasChanges`, until the vendor answers. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setHeldAction(data.action));

  return {
    isAsking: heldAction !== null,
    confirmDiscard: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancelDiscard: () => setHeldAction(null),
  };
}
