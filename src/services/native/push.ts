import type { PushService } from '../types';

/** Soma has no push provider, so a release registers no token and receives no messages. */
export const disabledPush: PushService = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
};
