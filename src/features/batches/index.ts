export { PERIODS, type Period } from './batchFilters';
export { mergeBatchRows } from './batchRows';
export { BatchRowCard } from './components/BatchRowCard';
export { useLocalDrafts } from './hooks/useLocalDrafts';
export { BatchesScreen } from './screens/BatchesScreen';
