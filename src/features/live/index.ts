export { LiveUpdates } from './components/LiveUpdates';
