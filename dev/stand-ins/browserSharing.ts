import type { SharingService } from '@/services/types';

/** A desktop browser has no share sheet, so text goes to the clipboard and a file is downloaded. */
export const browserSharing: SharingService = {
  shareText: (text) => navigator.clipboard.writeText(text),

  shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};
