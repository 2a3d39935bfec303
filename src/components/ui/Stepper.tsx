import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  spacing,
  type ColorName,
} from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type StepState = 'done' | 'current' | 'upcoming' | 'failed';

export interface Step {
  label: string;
  caption?: string;
  state: StepState;
}

const STEP_ICONS: Record<StepState, { name: IconName; color: ColorName }> = {
  done: { name: 'checkmark-circle', color: 'primary' },
  current: { name: 'radio-button-on', color: 'primary' },
  upcoming: { name: 'ellipse-outline', color: 'textSecondary' },
  failed: { name: 'close-circle', color: 'danger' },
};

/** A horizontal timeline. */
export function Stepper({ steps }: { steps: readonly Step[] }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {steps.map(({ label, caption, state }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={label} accessible aria-valuetext={t(`stepState.${state}`)} style={styles.step}>
            <View style={styles.track}>
              <Icon {...STEP_ICONS[state]} />
              {nextStep && (
                <View style={[styles.line, nextStep.state !== 'upcoming' && styles.reachedLine]} />
              )}
            </View>
            <Text
              variant="captionStrong"
              color={state === 'upcoming' ? 'textSecondary' : 'textPrimary'}
              // A word that is wider than its column shrinks instead of breaking.
              numberOfLines={label.split(' ').length}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
            {caption ? (
              <Text
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {caption}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row' },
  step: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  line: { flex: 1, height: 2, marginHorizontal: spacing.xs, backgroundColor: colors.border },
  reachedLine: { backgroundColor: colors.primary },
}));
