import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, FormScrollView } from '@/components/layout';
import { Button, ButtonRow, Card, Notice, Text, TextField } from '@/components/ui';
import { spacing } from '@/design-system';
import { formatCount } from '@/utils/format';

import type { ListImport } from '../hooks/useListImport';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT, type ImportErrorCode } from '../importLimits';

const LIMITS = { megabytes: MAX_IMPORT_MEGABYTES, rowCount: formatCount(MAX_IMPORT_ROW_COUNT) };

interface ListInputProps {
  text: string;
  /** Why the last list or file was not imported. */
  refusal: ImportErrorCode | null;
  listImport: ListImport;
  onChangeText: (text: string) => void;
}

export function ListInput({
  text,
  refusal,
  listImport,
  onChangeText,
}: ListInputProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const [hasTriedEmpty, setHasTriedEmpty] = useState(false);
  const isEmpty = text.trim() === '';

  return (
    <>
      <FormScrollView>
        {refusal && (
          <Notice
            tone={refusal === 'empty_clipboard' ? 'info' : 'danger'}
            title={t(`refusal.${refusal}.title`, LIMITS)}
            message={t(`refusal.${refusal}.message`)}
          />
        )}
        <TextField
          multiline
          label={t('input.label')}
          placeholder={t('input.placeholder')}
          value={text}
          error={hasTriedEmpty && isEmpty ? t('input.empty') : undefined}
          autoCorrect={false}
          inputStyle={styles.input}
          onChangeText={onChangeText}
        />
        <ButtonRow
          buttons={[
            {
              variant: 'tinted',
              icon: 'clipboard-outline',
              label: t('input.paste'),
              onPress: listImport.importClipboard,
            },
            {
              variant: 'tinted',
              icon: 'document-outline',
              label: t('openFile'),
              onPress: () => void listImport.importFile(),
            },
          ]}
        />
        <Card style={styles.example}>
          <Text variant="bodyStrong">{t('input.exampleTitle')}</Text>
          <Text variant="caption">{t('input.example')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('input.exampleHint')}
          </Text>
        </Card>
      </FormScrollView>
      <ActionBar>
        <Button
          label={t('input.check')}
          onPress={() => (isEmpty ? setHasTriedEmpty(true) : listImport.importText(text))}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 140 },
  example: { gap: spacing.sm },
});
