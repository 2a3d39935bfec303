import type { HeroAvailability } from '@domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Text } from '@/components/ui';
import { spacing, type Tone } from '@/design-system';
import { useDurationText } from '@/hooks/useDurationText';
import type { Batch, Hero } from '@/store/api';
import { formatCount } from '@/utils/format';

import { getInactiveMs } from '../heroRanking';

const AVAILABILITY_TONES: Record<HeroAvailability, Tone> = {
  available: 'success',
  busy: 'warning',
  offline: 'neutral',
};

export interface HeroSummaryProps {
  hero: Hero;
  batch: Batch;
  coveredCount: number;
  now: number;
}

export function HeroSummary({ hero, batch, coveredCount, now }: HeroSummaryProps): ReactElement {
  const { t } = useTranslation('heroes');
  const getDurationText = useDurationText();
  const tone = AVAILABILITY_TONES[hero.availability];
  const inactiveMs = getInactiveMs(hero, now);
  const count = hero.activeBatchCount;
  const details = [
    count > 0 && t('activeBatches', { count }),
    count === 0 && hero.availability !== 'offline' && t('noActiveBatches'),
    inactiveMs !== null && t('lastSeen', { duration: getDurationText(inactiveMs) }),
  ].filter(Boolean);

  return (
    <View accessible style={styles.summary}>
      <Avatar name={hero.fullName} statusTone={tone} />
      <View style={styles.labels}>
        <View style={styles.name}>
          <Text variant="bodyStrong">{hero.fullName}</Text>
          <Text variant="caption" color="textSecondary">
            {hero.heroCode}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong" color={tone}>
            {t(`availability.${hero.availability}`)}
          </Text>
          {details.map((detail) => ` · ${detail}`).join('')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {hero.cityId === batch.cityId
            ? hero.zoneNames.join(', ') || t('noZones')
            : t('otherCity', { cityName: hero.cityName })}
        </Text>
        {coveredCount > 0 && (
          <Badge
            tone="success"
            icon="location"
            label={t('coverage', {
              count: batch.stopCount,
              covered: formatCount(coveredCount),
              total: formatCount(batch.stopCount),
            })}
            style={styles.coverage}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  labels: { flex: 1, gap: spacing.xxs },
  coverage: { marginTop: spacing.xs },
});
