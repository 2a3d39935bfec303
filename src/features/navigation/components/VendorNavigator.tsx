import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LiveUpdates } from '@/features/live';
import { useServiceArea } from '@/hooks/useServiceArea';
import { useVendor } from '@/hooks/useVendor';
import { useListRecipientsQuery } from '@/store/api';

import { useStackOptions } from '../hooks/useStackOptions';
import { DraftNoticeSheet } from './DraftNoticeSheet';

/** Keeps what an offline batch needs loaded, and so saved on the phone. */
function OfflineDataLoader(): null {
  useServiceArea(useVendor()?.cityId);
  useListRecipientsQuery(undefined, { refetchOnFocus: false });
  return null;
}

export function VendorNavigator(): ReactElement {
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <OfflineDataLoader />
      <LiveUpdates />
      <DraftNoticeSheet />
    </>
  );
}
