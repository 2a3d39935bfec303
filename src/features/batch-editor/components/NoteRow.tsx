import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/design-system';

interface NoteRowProps {
  note: string;
  disabled: boolean;
  onPress: () => void;
}

export function NoteRow({ note, disabled, onPress }: NoteRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const shownNote = note.trim();
  const emptyColor = disabled ? 'textDisabled' : 'textSecondary';

  return (
    <Touchable
      aria-label={shownNote ? t('note.edit', { note: shownNote }) : undefined}
      disabled={disabled}
      style={styles.row}
      onPress={onPress}
    >
      <Icon name="document-text-outline" size={18} color={emptyColor} />
      <Text color={shownNote ? 'textPrimary' : emptyColor} numberOfLines={1} style={styles.text}>
        {shownNote || t('note.add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.screenPadding,
  },
  text: { flex: 1 },
});
