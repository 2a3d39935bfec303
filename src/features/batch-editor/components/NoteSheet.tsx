import { countCharacters, TEXT_LIMITS } from '@domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, TextField } from '@/components/ui';
import { useAppDispatch } from '@/store/hooks';
import { draftActions, type Draft } from '@/store/slices/drafts';

interface NoteSheetProps {
  visible: boolean;
  draft: Draft;
  onClose: () => void;
}

/** The note is saved as it is typed, so closing the sheet in any way loses nothing. */
export function NoteSheet({ visible, draft, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const { max } = TEXT_LIMITS.note;

  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <TextField
        autoFocus
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        hint={t('note.length', { length: countCharacters(draft.note), max })}
        maxLength={max}
        value={draft.note}
        onChangeText={(note) => dispatch(draftActions.setNote({ draftId: draft.id, note }))}
      />
    </ModalSheet>
  );
}
