import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Hero } from '@/store/api';

import { isAssignable } from '../heroRanking';
import { HeroSummary, type HeroSummaryProps } from './HeroSummary';

interface HeroRowProps extends HeroSummaryProps {
  isRecommended: boolean;
  hasDivider: boolean;
  onAssign: (hero: Hero) => void;
}

export const HeroRow = memo(function HeroRow(props: HeroRowProps): ReactElement {
  const { isRecommended, hasDivider, onAssign, ...summaryProps } = props;
  const { hero, batch } = summaryProps;
  const { t } = useTranslation('heroes');
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <View testID="hero-row" style={[styles.row, hasDivider && styles.divider]}>
      <HeroSummary {...summaryProps} />
      {hero.id === batch.heroId ? (
        <Badge tone="info" icon="checkmark" label={t('current')} />
      ) : (
        <Button
          size="small"
          variant={isRecommended ? 'primary' : 'tinted'}
          label={t('assign')}
          aria-label={t('assignHero', { name: hero.fullName })}
          disabled={!isOnline || !isAssignable(hero, batch.cityId)}
          onPress={() => onAssign(hero)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginHorizontal: sizes.screenPadding,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
