import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui';

import { SuggestionRow } from './SuggestionRow';

export interface SearchShortcutsProps {
  onPaste: (text: string) => void;
  onLocate: () => void;
  onChooseOnMap: () => void;
}

/** The other ways to set the pin, offered while the query is empty. */
export function SearchShortcuts(props: SearchShortcutsProps): ReactElement {
  const { onPaste, onLocate, onChooseOnMap } = props;
  const { t } = useTranslation('locations');
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);

  async function pasteClipboard(): Promise<void> {
    // A refused read counts as an empty clipboard, which is how iOS reports one too.
    const text = (await Clipboard.getStringAsync().catch(() => '')).trim();
    setIsClipboardEmpty(text === '');
    if (text) onPaste(text);
  }

  return (
    <>
      <SuggestionRow
        icon="clipboard-outline"
        tone="success"
        title={t('search.paste')}
        subtitle={t('search.pasteHint')}
        onPress={pasteClipboard}
      />
      {isClipboardEmpty && <FieldError message={t('search.clipboardEmpty')} />}
      <SuggestionRow
        icon="locate"
        tone="success"
        title={t('currentLocation.action')}
        onPress={onLocate}
      />
      <SuggestionRow
        icon="map-outline"
        tone="success"
        title={t('search.chooseOnMap')}
        onPress={onChooseOnMap}
      />
    </>
  );
}
