import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Divider, Icon, Notice, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useDurationText } from '@/hooks/useDurationText';
import { useNow } from '@/hooks/useNow';
import type { Batch, BatchHero } from '@/store/api';
import { formatPhoneNumber } from '@/utils/format';

import { useDateTimeText } from '../hooks/useDateTimeText';
import { CallButton } from './CallButton';

/** After this long without acceptance, the card suggests calling or reassigning. */
const ACCEPTANCE_WARNING_MS = 10 * 60_000;

function Acceptance({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('batches');
  const getDurationText = useDurationText();
  const getDateTimeText = useDateTimeText();
  const waitMs = useNow() - Date.parse(batch.assignedAt ?? batch.updatedAt);

  if (batch.acceptedAt) {
    return (
      <View style={styles.acceptance}>
        <Icon name="checkmark-circle" size={18} color="success" />
        <Text weight="medium" color="success" style={styles.labels}>
          {t('detail.acceptedAt', { dateTime: getDateTimeText(batch.acceptedAt) })}
        </Text>
      </View>
    );
  }

  const isOverdue = waitMs >= ACCEPTANCE_WARNING_MS;
  const color = isOverdue ? 'warning' : 'textSecondary';
  return (
    <View style={styles.acceptance}>
      <Icon name={isOverdue ? 'warning' : 'time-outline'} size={18} color={color} />
      <View style={styles.labels}>
        <Text weight="medium" color={color}>
          {t('detail.notAccepted', { duration: getDurationText(waitMs) })}
        </Text>
        {isOverdue && (
          <Text variant="caption" color="textSecondary">
            {t('detail.notAcceptedAdvice')}
          </Text>
        )}
      </View>
    </View>
  );
}

export function NoHeroNotice({ submittedAt }: { submittedAt: string }): ReactElement {
  const { t } = useTranslation('batches');
  const duration = useDurationText()(useNow() - Date.parse(submittedAt));
  return (
    <Notice
      tone="warning"
      icon="person-add"
      title={t('detail.noHeroTitle')}
      message={t('detail.noHeroMessage', { duration })}
    />
  );
}

export function HeroCard({ batch, hero }: { batch: Batch; hero: BatchHero }): ReactElement {
  return (
    <Card testID="hero-card" style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={hero.fullName} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{hero.fullName}</Text>
          <Text variant="caption" color="textSecondary">
            {hero.heroCode} · {formatPhoneNumber(hero.phone)}
          </Text>
        </View>
        <CallButton name={hero.fullName} phone={hero.phone} />
      </View>
      {batch.status === 'assigned' && (
        <>
          <Divider />
          <Acceptance batch={batch} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
  acceptance: { flexDirection: 'row', gap: spacing.sm },
});
