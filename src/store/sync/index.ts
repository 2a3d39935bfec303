export { discardDraftIfBlank } from './discardDraftIfBlank';
export { openServerDraft } from './openServerDraft';
export { refreshDraft, submitDraft, syncDraft } from './queuedSync';
export type { SyncOutcome } from './types';
