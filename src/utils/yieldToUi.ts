/** Resolves in a later macrotask, so that touches and frames are handled during long work. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
