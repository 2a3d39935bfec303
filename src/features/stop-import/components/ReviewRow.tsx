import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { createThemedStyles, sizes, spacing, type Tone } from '@/design-system';
import { formatAmount, joinDetails } from '@/utils/format';

import { getPin, type ReviewedRow } from '../review/reviewRows';
import { getRowAction, type RowAction } from '../review/rowActions';
import {
  describePin,
  describeProblem,
  formatCod,
  formatContact,
  formatLine,
  formatRowTitle,
} from '../review/rowText';

const STATUS_ICONS: Record<RowAction | 'ready', { name: IconName; tone: Tone }> = {
  edit: { name: 'alert-circle', tone: 'danger' },
  number: { name: 'help-circle', tone: 'warning' },
  place: { name: 'location', tone: 'warning' },
  map: { name: 'location', tone: 'warning' },
  repeat: { name: 'copy', tone: 'warning' },
  ready: { name: 'checkmark-circle', tone: 'success' },
};

/** At the normal text size. */
const MIN_LABEL_WIDTH = 96;

interface ReviewRowProps {
  reviewedRow: ReviewedRow;
  onOpen: (rowId: string, action: RowAction) => void;
}

function ReadyDetails({ reviewedRow: { row, price } }: { reviewedRow: ReviewedRow }): ReactElement {
  const { t } = useTranslation('stopImport');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const labelStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH * fontScale };
  const pin = getPin(row);
  const extras = joinDetails([row.itemDescription, row.instructions]);
  return (
    <>
      <View style={styles.line}>
        <Text variant="bodyStrong" numberOfLines={1} style={labelStyle}>
          {row.recipientName}
        </Text>
        <Text variant="bodyStrong" tabular>
          {price && formatAmount(price.cost)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={labelStyle}>
          {formatContact(row)}
        </Text>
        <Text
          variant="caption"
          color={row.codStatus === 'missing' ? 'warning' : 'textSecondary'}
          tabular
        >
          {formatCod(t, row)}
        </Text>
      </View>
      {extras ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {extras}
        </Text>
      ) : null}
      <Text variant="captionStrong" color="success" numberOfLines={2}>
        {pin && describePin(t, pin)}
      </Text>
    </>
  );
}

function ProblemDetails({
  reviewedRow,
  tone,
}: {
  reviewedRow: ReviewedRow;
  tone: Tone;
}): ReactElement {
  const { t } = useTranslation('stopImport');
  const { row, problems } = reviewedRow;
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={1}>
        {formatRowTitle(t, row)}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {formatContact(row) || row.sourceText}
      </Text>
      {problems.map((problem) => (
        <Text key={problem} variant="captionStrong" color={tone}>
          {describeProblem(t, reviewedRow, problem)}
        </Text>
      ))}
    </>
  );
}

export const ReviewRow = memo(function ReviewRow({
  reviewedRow,
  onOpen,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const styles = useStyles();
  const { row } = reviewedRow;
  const action = getRowAction(reviewedRow);
  const { name, tone } = STATUS_ICONS[action ?? 'ready'];

  return (
    <View style={styles.row} testID="review-row">
      <Touchable
        accessibilityHint={t('row.openHint')}
        style={styles.summary}
        onPress={() => onOpen(row.id, 'edit')}
      >
        <Icon name={name} color={tone} size={22} />
        <View style={styles.details}>
          {action ? (
            <ProblemDetails reviewedRow={reviewedRow} tone={tone} />
          ) : (
            <ReadyDetails reviewedRow={reviewedRow} />
          )}
        </View>
      </Touchable>
      {action && (
        <Button
          variant="tinted"
          size="small"
          label={t(`action.${action}`)}
          aria-label={`${t(`action.${action}`)}, ${formatLine(t, row)}`}
          style={styles.action}
          onPress={() => onOpen(row.id, action)}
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
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
  // With large text the amount wraps below the label instead of squeezing it out.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  action: { marginTop: spacing.md },
}));
