import { createContext, type ReactElement, type ReactNode } from 'react';

import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/design-system';

/** The largest system font scale that `Text` follows. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits the text in a part that does not scroll, so that it leaves room for the content. */
export function CompactFontScale({ children }: { children: ReactNode }): ReactElement {
  return <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>{children}</FontScaleLimitContext>;
}
