export const drafts = {
  notice: {
    changed: {
      title: 'Changed on another phone',
      message: '{{name}} was edited on another phone, and shows those edits.',
    },
    submitted: {
      title: 'Submitted on another phone',
      message: '{{name}} was already submitted. Check it, so that no order goes out twice.',
    },
    cancelled: {
      title: 'Cancelled on another phone',
      message: '{{name}} was cancelled on another phone.',
    },
    deleted: {
      title: 'Deleted on another phone',
      message: '{{name}} was deleted on another phone.',
    },
    damaged: {
      title: 'A draft couldn’t be read',
      message:
        'Part of this phone’s storage is damaged. Your other drafts are safe, and any stops we could read are kept as a new draft. If the draft had synced, it’s still under Batches.',
    },
    unnamed: 'This draft',
    editsKept: 'What you added on this phone is kept as a new draft.',
    nothingLost: 'You had no other changes on this phone.',
    dismiss: 'Got it',
  },
} as const;
