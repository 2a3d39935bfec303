export { ActionBar } from './ActionBar';
export { FormScrollView } from './FormScrollView';
export { Header } from './Header';
export { NotFoundScreen } from './NotFoundScreen';
export { OfflineBanner } from './OfflineBanner';
export { Screen } from './Screen';
export { TabBar } from './TabBar';
