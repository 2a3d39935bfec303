export { getBundledPlaces } from './bundledPlaces';
