import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Icon, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/design-system';
import type { Recipient } from '@/store/api';
import { formatPhoneNumber } from '@/utils/format';

interface RecipientSuggestionsProps {
  recipients: readonly Recipient[];
  heading?: string;
  onSelect: (recipient: Recipient) => void;
}

export function RecipientSuggestions({
  recipients,
  heading,
  onSelect,
}: RecipientSuggestionsProps): ReactElement | null {
  if (recipients.length === 0) return null;
  return (
    <Card padded={false} testID="recipient-suggestions" style={styles.list}>
      {heading ? (
        <Text variant="caption" color="textSecondary" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      {recipients.map((recipient) => (
        <Touchable
          key={recipient.recipientPhone}
          style={styles.suggestion}
          onPress={() => onSelect(recipient)}
        >
          <Avatar name={recipient.recipientName} size={32} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {recipient.recipientName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {`${formatPhoneNumber(recipient.recipientPhone)} · ${recipient.addressText}`}
            </Text>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

/** Says whose past delivery filled the form. */
export function FilledRecipientNote({ recipient }: { recipient: Recipient }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Card variant="tinted" padded={false} style={styles.note}>
      <Icon name="time-outline" size={18} color="primary" />
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{recipient.recipientName}</Text>
          {` · ${t('recipients.filled', { count: recipient.deliveryCount })}`}
        </Text>
        {recipient.lat === null && (
          <Text variant="captionStrong" color="warning">
            {t('recipients.pinMissing')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md, borderRadius: radii.control },
  heading: { paddingTop: 6 },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
  },
  labels: { flex: 1 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
