import { countCharacters, TEXT_LIMITS } from '@domain/text';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, ModalSheet, Text, TextField, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useAppDispatch } from '@/store/hooks';
import { draftActions } from '@/store/slices/drafts';

interface NoteRowProps {
  draftId: string;
  note: string;
  disabled: boolean;
}

/** The note is saved as it is typed, so closing its sheet in any way loses nothing. */
export const NoteRow = memo(function NoteRow({
  draftId,
  note,
  disabled,
}: NoteRowProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const shownNote = note.trim();
  const emptyColor = disabled ? 'textDisabled' : 'textSecondary';

  return (
    <>
      <Touchable
        aria-label={shownNote ? t('note.edit', { note: shownNote }) : undefined}
        disabled={disabled}
        style={styles.row}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="document-text-outline" size={18} color={emptyColor} />
        <Text color={shownNote ? 'textPrimary' : emptyColor} numberOfLines={1} style={styles.text}>
          {shownNote || t('note.add')}
        </Text>
      </Touchable>
      <ModalSheet
        visible={isSheetOpen && !disabled}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <TextField
          autoFocus
          multiline
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          hint={t('note.length', { length: countCharacters(note), max: TEXT_LIMITS.note.max })}
          maxLength={TEXT_LIMITS.note.max}
          value={note}
          onChangeText={(text) => dispatch(draftActions.setNote({ draftId, note: text }))}
        />
      </ModalSheet>
    </>
  );
});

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
