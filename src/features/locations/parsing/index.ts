export { findLocationInText, parseLocationText } from './parseLocationText';
export type { LocationSpan, ParsedLocation } from './types';
