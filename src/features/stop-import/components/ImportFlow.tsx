import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/layout';
import {
  ActionSheet,
  DiscardSheet,
  ErrorView,
  IconButton,
  type SheetAction,
} from '@/components/ui';
import { spacing } from '@/design-system';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import type { Draft } from '@/store/slices/drafts';
import { createCountOptions } from '@/utils/format';

import { useImportContext } from '../hooks/useImportContext';
import { useListImport } from '../hooks/useListImport';
import { useRowEdits } from '../hooks/useRowEdits';
import type { ImportErrorCode } from '../importLimits';
import { ImportProgress } from './ImportProgress';
import { ListInput } from './ListInput';
import { ListReview } from './ListReview';
import { ReviewSkeleton } from './ReviewSkeleton';

interface ImportFlowProps {
  draft: Draft;
  startsWithClipboard: boolean;
}

/** Switches between the text box, the progress of an import and the review of its rows. */
export function ImportFlow({ draft, startsWithClipboard }: ImportFlowProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const goBack = useGoBack();
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const edits = useRowEdits(draft.id);
  const { context, isLoadingPins, error, refetch } = useImportContext(draft.pickup);
  const [view, setView] = useState<'review' | 'input' | 'leaving'>('review');
  const [typedText, setTypedText] = useState('');
  const [refusal, setRefusal] = useState<ImportErrorCode | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const discardGuard = useDiscardGuard(typedText.trim() !== '');
  const hasRows = draft.importRows.length > 0;

  function showInput(code: ImportErrorCode | null): void {
    setRefusal(code);
    setView('input');
  }

  const listImport = useListImport({
    context: isLoadingPins ? null : context,
    nextListNumber: draft.importRows.reduce(
      (number, row) => Math.max(number, row.listNumber + 1),
      1,
    ),
    startsWithClipboard,
    onStart: () => setRefusal(null),
    onImport(rows, origin) {
      edits.saveRows(rows);
      if (hasRows)
        showToast({
          message: t('listAdded', createCountOptions(rows.length)),
        });
      if (origin === 'typed') setTypedText('');
      setView('review');
    },
    onRefuse: showInput,
  });

  function finishReview(): void {
    // The emptied review would show the text box while the screen slides away.
    if (typedText.trim() === '') setView('leaving');
    goBack();
  }

  const isImporting = listImport.progress !== null;
  const isInputShown = !isImporting && view !== 'leaving' && (view === 'input' || !hasRows);
  const menuActions: SheetAction[] = [
    { icon: 'document-outline', label: t('openFile'), onPress: () => void listImport.importFile() },
    { icon: 'create-outline', label: t('typeList'), onPress: () => showInput(null) },
    {
      icon: 'trash-outline',
      label: t('removeAll'),
      destructive: true,
      onPress: () => edits.removeRows(draft.importRows),
    },
  ];

  function renderContent(): ReactElement | null {
    if (view === 'leaving') return null;
    if (error)
      return (
        <ErrorView title={t('areaError')} message={getErrorMessage(error)} onRetry={refetch} />
      );
    if (listImport.progress !== null) {
      return (
        <ImportProgress
          fraction={listImport.progress}
          isWaiting={!context || isLoadingPins}
          onCancel={listImport.cancelImport}
        />
      );
    }
    if (isInputShown)
      return (
        <ListInput
          text={typedText}
          refusal={refusal}
          listImport={listImport}
          onChangeText={setTypedText}
        />
      );
    if (!context) return <ReviewSkeleton />;
    return (
      <ListReview
        draft={draft}
        context={context}
        onPasteAnother={listImport.importClipboard}
        onDone={finishReview}
      />
    );
  }

  return (
    <>
      <Header
        title={t(isInputShown ? 'inputTitle' : 'reviewTitle')}
        onBack={isInputShown && hasRows ? () => setView('review') : undefined}
        trailing={
          hasRows &&
          !isInputShown &&
          !isImporting && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('moreOptions')}
              style={styles.menuButton}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {renderContent()}
      <ActionSheet
        visible={isMenuOpen}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
      <ActionSheet
        visible={listImport.sheets.length > 0}
        title={t('sheetChoice')}
        actions={listImport.sheets.map((sheet) => ({
          icon: 'grid-outline',
          label: sheet.name,
          onPress: () => listImport.importSheet(sheet),
        }))}
        onClose={listImport.cancelImport}
      />
      <DiscardSheet
        visible={discardGuard.isAsking}
        onConfirm={discardGuard.confirmDiscard}
        onCancel={discardGuard.cancelDiscard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.md },
});
