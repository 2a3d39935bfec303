import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListItem, Text } from '@/components/ui';
import { sizes } from '@/design-system';
import { createCountOptions } from '@/utils/format';

import { getMaxGroupCount, MIN_GROUP_COUNT } from '../splitPlan';

interface GroupCountStepperProps {
  groupCount: number;
  stopCount: number;
  onChange: (groupCount: number) => void;
}

export function GroupCountStepper({
  groupCount,
  stopCount,
  onChange,
}: GroupCountStepperProps): ReactElement {
  const { t } = useTranslation('editor');
  const groupSize = Math.round(stopCount / groupCount);
  return (
    <ListItem
      title={t('split.draftCount')}
      subtitle={t('split.groupSize', { stops: t('stopCount', createCountOptions(groupSize)) })}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            variant="tinted"
            icon="remove"
            label={t('split.fewer')}
            disabled={groupCount <= MIN_GROUP_COUNT}
            onPress={() => onChange(groupCount - 1)}
          />
          <Text variant="title" align="center" tabular aria-live="polite" style={styles.count}>
            {groupCount}
          </Text>
          <IconButton
            variant="tinted"
            icon="add"
            label={t('split.more')}
            disabled={groupCount >= getMaxGroupCount(stopCount)}
            onPress={() => onChange(groupCount + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: sizes.touchTarget },
});
