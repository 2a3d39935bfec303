/** @public */
export { findLocationInText, parseLocationText } from './parseLocationText';
export type { ParsedLocation } from './types';
