import { createThemedStyles } from '@/design-system';

/** A shadow alone does not separate a floating control from the dark map. */
export const useOutlineStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: 1, borderColor: colors.border },
}));
