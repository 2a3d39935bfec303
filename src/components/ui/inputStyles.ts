import {
  createThemedStyles,
  fontFamilies,
  radii,
  sizes,
  spacing,
  textStyles,
} from '@/design-system';

export const useInputStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.foreground },
  readOnly: { backgroundColor: colors.surfaceDisabled },
  // No lineHeight: iOS misaligns single-line inputs that have one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.bodyLarge.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailingButton: { marginRight: -spacing.md },
}));
