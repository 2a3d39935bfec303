export { UnavailableView } from './components/UnavailableView';
export { useBatch, useBatchStops } from './hooks/useBatch';
export { useBatchWrite } from './hooks/useBatchWrite';
export { BatchDetailScreen } from './screens/BatchDetailScreen';
export { StopDetailScreen } from './screens/StopDetailScreen';
