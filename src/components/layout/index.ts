export { ActionBar } from './ActionBar';
export { FormScrollView } from './FormScrollView';
export { Header } from './Header';
export { OfflineBanner } from './OfflineBanner';
export { Screen } from './Screen';
