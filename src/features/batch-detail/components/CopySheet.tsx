import { sumAmounts } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ModalSheet, Notice, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { Stop } from '@/store/api';
import { createCountOptions, formatAmount } from '@/utils/format';

import { hasWrongPin } from '../stopCopies';

const MAX_NAMED_RECIPIENTS = 3;

function WrongPinNotice({ stops }: { stops: readonly Stop[] }): ReactElement | null {
  const { t } = useTranslation('batches');
  const recipientNames = stops.filter(hasWrongPin).map(({ recipientName }) => recipientName);
  const count = recipientNames.length;
  if (count === 0) return null;

  const firstNames = recipientNames.slice(0, MAX_NAMED_RECIPIENTS).join(', ');
  const names =
    count > MAX_NAMED_RECIPIENTS
      ? t('copy.moreNames', { names: firstNames, count: count - MAX_NAMED_RECIPIENTS })
      : firstNames;
  return (
    <Notice
      tone="warning"
      icon="location"
      title={t('copy.wrongPinTitle', { count })}
      message={t('copy.wrongPinMessage', { count, names })}
    />
  );
}

interface CopySheetProps {
  isVisible: boolean;
  /** A retry keeps the COD amounts without asking, since the failed stops collected nothing. */
  purpose: 'repeat' | 'retry';
  stops: readonly Stop[];
  onCopy: (stops: readonly Stop[], keepsCod: boolean) => void;
  onClose: () => void;
}

export function CopySheet(props: CopySheetProps): ReactElement {
  const { isVisible, purpose, stops, onCopy, onClose } = props;
  const { t } = useTranslation(['batches', 'common']);
  const totalCod = sumAmounts(stops.map(({ codAmount }) => codAmount));
  const asksAboutCod = purpose === 'repeat' && totalCod > 0;

  function createDraft(keepsCod: boolean): void {
    // The sheet still takes a second tap while it fades out.
    if (!isVisible) return;
    onClose();
    onCopy(stops, keepsCod);
  }

  const footer = (
    <>
      <Button
        label={t(asksAboutCod ? 'copy.keepCod' : 'copy.create')}
        onPress={() => createDraft(true)}
      />
      {asksAboutCod && (
        <Button variant="tinted" label={t('copy.clearCod')} onPress={() => createDraft(false)} />
      )}
      <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
    </>
  );

  return (
    <ModalSheet visible={isVisible} footer={footer} onClose={onClose}>
      <IconTile icon={purpose === 'repeat' ? 'repeat' : 'refresh'} tone="success" />
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {t(`copy.${purpose}Title`)}
        </Text>
        <Text color="textSecondary">
          {t('copy.message', createCountOptions(stops.length))}
          {asksAboutCod && ` ${t('copy.codQuestion', { amount: formatAmount(totalCod) })}`}
        </Text>
      </View>
      <WrongPinNotice stops={stops} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
