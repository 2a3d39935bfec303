import { createContext } from 'react';

import { MAX_FONT_SCALE } from '@/design-system';

/** The largest system font scale for `Text`. Bars that do not scroll provide a lower one. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);
