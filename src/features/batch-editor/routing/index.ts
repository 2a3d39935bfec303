export { calculatePathDistanceKm } from './calculatePathDistanceKm';
export { optimizeStopOrder } from './optimizeStopOrder';
export { splitStopsByArea } from './splitStopsByArea';
