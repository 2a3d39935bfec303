import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/layout';
import { useToday } from '@/hooks/useToday';

import { DateRangeSheet } from '../components/DateRangeSheet';
import { RangeChips } from '../components/RangeChips';
import { StatementContent } from '../components/StatementContent';
import { parseRangePreset, resolveDateRange, type RangeSelection } from '../dateRanges';

export function CashStatementScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const params = useLocalSearchParams<{ range?: string }>();
  const today = useToday();
  const [selection, setSelection] = useState<RangeSelection>(parseRangePreset(params.range));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <Screen testID="cash-statement">
      <Header title={t('title')} />
      <StatementContent
        range={resolveDateRange(selection, today)}
        today={today}
        rangeChips={
          <RangeChips
            selection={selection}
            onSelectPreset={setSelection}
            onOpenPicker={openPicker}
          />
        }
        onOpenPicker={openPicker}
      />
      <DateRangeSheet
        visible={isPickerOpen}
        today={today}
        onConfirm={(range) => {
          setSelection(range);
          setIsPickerOpen(false);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
