export {
  calculateTotalCod,
  calculateTotalCost,
  getPickup,
  getStopFields,
  hasLocalOnlyWork,
  hasUnsyncedContent,
  isBlankDraft,
  type NewDraft,
} from './draft';
export { draftActions } from './draftsSlice';
export type * from './importRow';
export * from './selectors';
export * from './types';
