import { act } from '@testing-library/react-native';

/** Runs the timers that are due within `durationMs`, and the renders and requests that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each step lets React commit, which starts the requests that depend on the previous responses. */
export async function flushRequests(): Promise<void> {
  const stepCount = 5;
  const frameDurationMs = 16;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await advanceTime(frameDurationMs);
  }
}
