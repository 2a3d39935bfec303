export const live = {
  stopFailed: 'Delivery to {{recipientName}} failed: {{reason}}',
  batchCompleted: '{{reference}} is complete: {{deliveredCount}} delivered',
  batchCompletedWithFailures:
    '{{reference}} is complete: {{deliveredCount}} delivered, {{failedCount}} failed',
  pushMessage: '{{title}}\n{{body}}',
  openBatch: 'View',
} as const;
