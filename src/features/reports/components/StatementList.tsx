import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type RefreshControlProps } from 'react-native';

import { Notice, SectionHeader } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import type { CashStatement, HeroCash, PaymentDifference } from '@/store/api';

import { DifferenceRow } from './DifferenceRow';
import { HeroCashCard } from './HeroCashCard';

type StatementRow = { key: string } & (
  | { kind: 'heading'; section: 'heroes' | 'differences' }
  | { kind: 'hero'; hero: HeroCash }
  | { kind: 'difference'; difference: PaymentDifference; heroName: string | null | undefined }
  | { kind: 'noDifferences' }
);

function buildRows({ totals, heroes, differences }: CashStatement): StatementRow[] {
  const heroNamesById = new Map(heroes.map(({ heroId, heroName }) => [heroId, heroName]));
  const rows: StatementRow[] = [{ kind: 'heading', key: 'heroes', section: 'heroes' }];
  for (const hero of heroes) rows.push({ kind: 'hero', key: hero.heroId ?? 'unassigned', hero });
  if (totals.deliveredCount === 0) return rows;

  rows.push({ kind: 'heading', key: 'differences', section: 'differences' });
  if (differences.length === 0) rows.push({ kind: 'noDifferences', key: 'noDifferences' });
  for (const difference of differences) {
    const heroName = heroNamesById.get(difference.heroId);
    rows.push({ kind: 'difference', key: difference.stopId, difference, heroName });
  }
  return rows;
}

interface StatementListProps {
  statement: CashStatement;
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** Virtualized, because a long range can have thousands of differences. */
export function StatementList({
  statement,
  header,
  refreshControl,
}: StatementListProps): ReactElement {
  const rows = useMemo(() => buildRows(statement), [statement]);
  return (
    <FlashList
      testID="statement-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <RowContent row={item} />}
      ListHeaderComponent={header}
      // With it on, a notice that appears in the header would push the summary off the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function RowContent({ row }: { row: StatementRow }): ReactElement {
  const { t } = useTranslation('reports');
  switch (row.kind) {
    case 'heading':
      return <SectionHeader title={t(`${row.section}.title`)} style={styles.heading} />;
    case 'hero':
      return <HeroCashCard hero={row.hero} />;
    case 'difference':
      return <DifferenceRow difference={row.difference} heroName={row.heroName} />;
    case 'noDifferences':
      return <Notice tone="success" message={t('differences.none')} />;
  }
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xl },
  heading: { paddingTop: spacing.md, paddingBottom: 10 },
});
