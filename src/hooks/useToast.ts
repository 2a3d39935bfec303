import { use } from 'react';

import { ToastControlsContext, type ToastControls } from '@/providers/ToastProvider';

export function useToast(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor.');
  return controls;
}
