export { BatchEditorScreen } from './screens/BatchEditorScreen';
export { MoveStopsScreen } from './screens/MoveStopsScreen';
export { SplitScreen } from './screens/SplitScreen';
export { StopFormScreen } from './screens/StopFormScreen';
