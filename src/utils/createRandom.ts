/** Returns a Park-Miller generator of numbers in (0, 1), so that inputs repeat between runs. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
