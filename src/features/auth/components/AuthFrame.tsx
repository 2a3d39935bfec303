import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FormScrollView, Screen } from '@/components/layout';
import { BrandGradient, Logo, Text } from '@/components/ui';
import { brandColors, createThemedStyles, radii, spacing } from '@/design-system';

/** From the email field's caret to the bottom of the main button, which the keyboard must not cover. */
const FORM_CLEARANCE = 230;
const COMPACT_WINDOW_HEIGHT = 720;

interface AuthFrameProps {
  title: string;
  children: ReactNode;
}

export function AuthFrame({ title, children }: AuthFrameProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <Screen hasBrandHeader>
      <FormScrollView
        bounces={false}
        clearance={FORM_CLEARANCE}
        contentContainerStyle={styles.page}
      >
        <BrandGradient end={{ x: 0, y: 1 }} style={[styles.hero, isCompact && styles.compactHero]}>
          <RouteDecoration />
          <View style={styles.brand}>
            <Logo />
            <Text variant="headline" color="onGradient">
              {t('common:appName')}
            </Text>
          </View>
          <View style={styles.tagline}>
            <Text variant={isCompact ? 'headline' : 'display'} color="onGradient">
              {t('tagline')}
            </Text>
            <Text variant={isCompact ? 'body' : 'bodyLarge'} color="onGradientSecondary">
              {t('taglineDetail')}
            </Text>
          </View>
        </BrandGradient>
        <View style={styles.form}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {children}
        </View>
      </FormScrollView>
    </Screen>
  );
}

function RouteDecoration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.decoration}>
      <Svg width={184} height={160}>
        <Path
          d="M4 14c26-4 40 8 52 22s20 36 46 38c18 1 30 2 40 16s22 40 44 62"
          fill="none"
          stroke={brandColors.accent}
          strokeOpacity={0.7}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="2 8"
        />
        <Circle
          cx={56}
          cy={36}
          r={7}
          fill={brandColors.gradientStart}
          stroke={brandColors.accent}
          strokeWidth={3}
        />
        <Circle cx={142} cy={90} r={7} fill={brandColors.accent} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { gap: 0, padding: 0, paddingTop: 0 },
  hero: {
    gap: spacing.xxl,
    padding: spacing.xl,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xxl + radii.sheet,
  },
  compactHero: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.lg + radii.sheet },
  decoration: { position: 'absolute', top: 0, right: 0 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagline: { gap: spacing.xs },
  form: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
