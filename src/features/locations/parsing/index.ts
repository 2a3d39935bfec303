export { findLocationInText } from './parseLocationText';
export type { ParsedLocation } from './types';
