import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { formatAmount, UNKNOWN_VALUE } from '@/utils/format';

/** At the normal text size. */
const MIN_LABEL_WIDTH = 96;

interface PricedLabelsProps {
  title: string;
  subtitle: string;
  /** Undefined while the tariff is unknown. */
  cost: number | undefined;
  codAmount: number;
  children?: ReactNode;
}

/** The two lines of a stop or a group of stops: its name and cost, then its place and COD. */
export function PricedLabels({
  title,
  subtitle,
  cost,
  codAmount,
  children,
}: PricedLabelsProps): ReactElement {
  const { t } = useTranslation('editor');
  const { fontScale } = useWindowDimensions();
  const leadingTextStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH * fontScale };
  return (
    <View style={styles.labels}>
      <View style={styles.line}>
        <Text variant="bodyStrong" numberOfLines={1} style={leadingTextStyle}>
          {title}
        </Text>
        <Text variant="bodyStrong" tabular>
          {cost === undefined ? UNKNOWN_VALUE : formatAmount(cost)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={leadingTextStyle}>
          {subtitle}
        </Text>
        <Text variant="caption" color="textSecondary" tabular>
          {codAmount > 0 ? t('stop.cod', { amount: formatAmount(codAmount) }) : t('stop.noCod')}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: spacing.xxs },
  // With large text the amount wraps below the name instead of squeezing it out.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
