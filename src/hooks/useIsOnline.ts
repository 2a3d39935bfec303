import { useSelector } from 'react-redux';

import { selectIsOnline } from '@/store/slices/connectivitySlice';

export function useIsOnline(): boolean {
  return useSelector(selectIsOnline);
}
