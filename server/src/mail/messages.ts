import type { ApprovalStatus } from '../domain/statuses.ts';
import type { Vendor } from '../modules/vendors/schemas.ts';
import type { Mail } from './mailer.ts';

function joinParagraphs(...paragraphs: (string | null)[]): string {
  return `${[...paragraphs, 'The Soma team'].filter(Boolean).join('\n\n')}\n`;
}

export function createResetCodeMail(email: string, code: string, lifetimeMinutes: number): Mail {
  return {
    to: email,
    subject: 'Your Soma password reset code',
    text: joinParagraphs(
      `Your code is ${code}`,
      `Enter it in the Soma app within ${lifetimeMinutes} minutes to choose a new password. Never share it with anyone, not even with us.`,
      'If you didn’t ask for a code, you can ignore this mail. Your password stays the same.',
    ),
  };
}

const APPROVAL_WORDING: Record<ApprovalStatus, { subject: string; result: string; next: string }> =
  {
    approved: {
      subject: 'You’re approved on Soma',
      result: 'is approved',
      next: 'Open the app and tap “New batch” to send your first orders.',
    },
    rejected: {
      subject: 'We couldn’t approve your business yet',
      result: 'isn’t approved yet',
      next: 'Update your profile in the app, and we’ll look at it again.',
    },
    suspended: {
      subject: 'Your Soma account is suspended',
      result: 'is suspended and can’t send new batches',
      next: 'You can still see your history. To reach us, open “About Soma” in the app.',
    },
    pending: {
      subject: 'We’re reviewing your business',
      result: 'is being reviewed',
      next: 'We’ll write again when the review is done.',
    },
  };

export function createApprovalMail(vendor: Vendor): Mail {
  const { subject, result, next } = APPROVAL_WORDING[vendor.approvalStatus];
  return {
    to: vendor.email,
    subject,
    text: joinParagraphs(
      `Hello ${vendor.contactName},`,
      `${vendor.businessName} ${result}.`,
      vendor.rejectionNote && `Reason: ${vendor.rejectionNote}`,
      next,
    ),
  };
}
