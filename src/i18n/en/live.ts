export const live = {
  approved: 'Your business is approved. You can send batches now.',
  stopFailed: 'Delivery to {{recipientName}} failed: {{reason}}',
  batchCompleted: '{{reference}} is complete: {{deliveredCount}} delivered',
  batchCompletedWithFailures:
    '{{reference}} is complete: {{deliveredCount}} delivered, {{failedCount}} failed',
  pushMessage: '{{title}}\n{{body}}',
  openBatch: 'View',
} as const;
