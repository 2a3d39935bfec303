export { PERIODS, type Period } from './batchFilters';
export { mergeBatchRows, type BatchRow } from './batchRows';
export { BatchRowCard } from './components/BatchRowCard';
export { BatchesScreen } from './screens/BatchesScreen';
