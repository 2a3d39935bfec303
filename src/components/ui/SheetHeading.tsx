import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/design-system';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface SheetHeadingProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone: Tone;
}

/** The first child of a `ModalSheet` that asks a question or reports an event. */
export function SheetHeading({ title, message, icon, tone }: SheetHeadingProps): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
