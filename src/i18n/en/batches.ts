export const batches = {
  status: {
    draft: 'Draft',
    submitted: 'Submitted',
    assigned: 'Assigned',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  stopStatus: {
    pending: 'Pending',
    in_transit: 'In transit',
    delivered: 'Delivered',
    failed: 'Failed',
  },
  failureReason: {
    recipient_absent: 'Recipient wasn’t there',
    wrong_address: 'Wrong address',
    refused: 'Refused the parcel',
    unreachable: 'Couldn’t be reached',
    other: 'Another reason',
  },
  stopCount_one: '{{count}} stop',
  stopCount_other: '{{count}} stops',
  progress:
    '{{deliveredCount}} delivered, {{failedCount}} failed, {{inTransitCount}} in transit, {{pendingCount}} pending',
} as const;
