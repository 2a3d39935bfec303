import { countCharacters, TEXT_LIMITS } from '@domain/text';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button, ModalSheet, TextField } from '@/components/ui';
import { durationsMs } from '@/design-system';
import { useAppDispatch } from '@/store/hooks';
import { draftActions, type Draft } from '@/store/slices/drafts';

function NoteField({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const { max } = TEXT_LIMITS.note;

  // With `autoFocus`, Android opens no keyboard, because the modal's window has no focus yet.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), durationsMs.medium);
    return () => clearTimeout(timer);
  }, []);

  return (
    <TextField
      ref={inputRef}
      multiline
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      hint={t('note.length', { length: countCharacters(draft.note), max })}
      maxLength={max}
      value={draft.note}
      onChangeText={(note) => dispatch(draftActions.setNote({ draftId: draft.id, note }))}
    />
  );
}

interface NoteSheetProps {
  visible: boolean;
  draft: Draft;
  onClose: () => void;
}

/** The note is saved as it is typed, so closing the sheet in any way loses nothing. */
export function NoteSheet({ visible, draft, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      <NoteField draft={draft} />
    </ModalSheet>
  );
}
