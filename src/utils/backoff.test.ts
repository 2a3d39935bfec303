import { calculateBackoffMs } from './backoff';

describe('calculateBackoffMs', () => {
  it('doubles with each failure, up to 30 s', () => {
    const delays = [0, 1, 2, 5, 5_000].map((failureCount) => calculateBackoffMs(failureCount, 1));

    expect(delays).toEqual([1_000, 2_000, 4_000, 30_000, 30_000]);
  });

  it('shortens a delay by at most half', () => {
    expect(calculateBackoffMs(5, 0)).toBe(15_000);
  });
});
